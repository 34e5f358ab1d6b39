import { clamp } from '@/core/numbers';

import type { Book } from '../catalog/schema';
import { carry, versionAt, type Version } from '../catalog/versions';
import type { KeptPlace, ReadingState } from './record';
import type { PagePlace } from './spreads';

/** A shorter version is clamped to when it is shown, never in storage. */
export function pageWithin(book: Pick<Book, 'pages'>, page: number): number {
  return clamp(page, 1, book.pages);
}

/** Writes down the versions that a record of 1.0.0 has only by its stamp, which is about to change. */
export function withVersions(state: ReadingState, latest: Book): ReadingState {
  if (state.version) return state;
  const version = versionAt(latest, state.updatedAt);
  const { returnTo, printedOffset, lastPage } = state;
  return {
    ...state,
    version,
    returnTo: returnTo && { version, ...returnTo },
    printedOn: printedOffset === undefined ? undefined : { page: lastPage, version },
  };
}

/**
 * A reading record, in the pages of the version that is open. `latest` is the catalog's book, which
 * has the history; `open` may be an older downloaded copy.
 */
export class ReadingIn {
  private readonly state: ReadingState;

  constructor(
    state: ReadingState,
    private readonly latest: Book,
    private readonly open: Book = latest,
  ) {
    this.state = withVersions(state, latest);
  }

  /** `fits` is false where that page was cut, or no shift between the versions is known. */
  get resume(): PagePlace & { fits: boolean } {
    const { lastPage: page, spot, version } = this.state;
    return this.placeOf({ page, spot, version });
  }

  /** Lessons have led through its pages, and the learner's own place is still the unread cover. */
  get isOnlyFollowed(): boolean {
    const { lastPage, spot, lastStudied, readSinceJump, returnTo } = this.state;
    return lastPage === 1 && lastStudied !== undefined && !spot && !readSinceJump && !returnTo;
  }

  get returnTo(): PagePlace | undefined {
    return this.state.returnTo && this.placeOf(this.state.returnTo);
  }

  /** Pages that this version no longer has do not count. */
  get pagesRead(): Set<number> {
    const { readElsewhere, version = '', pagesRead } = this.state;
    const carried = Object.entries({ ...readElsewhere, [version]: pagesRead }).flatMap(
      ([version, pages]) => pages.map((page) => this.carried(page, version)),
    );
    return new Set(carried.flatMap(({ at, fits }) => (fits && at <= this.open.pages ? at : [])));
  }

  /** Undefined where the page that it was set on has no match in this version. */
  get printedOffset(): number | undefined {
    const { printedOffset, printedOn } = this.state;
    if (printedOffset === undefined || !printedOn) return printedOffset;
    const { at, fits } = this.carried(printedOn.page, printedOn.version);
    return fits ? printedOffset + printedOn.page - at : undefined;
  }

  get printedOn(): number | undefined {
    return this.state.printedOn && this.placeOf(this.state.printedOn).page;
  }

  placeOf({ page, spot, version }: KeptPlace): PagePlace & { fits: boolean } {
    const { at, fits } = this.carried(page, version);
    return { page: pageWithin(this.open, at), spot: fits ? spot : undefined, fits };
  }

  private carried(page: number, version: Version | undefined) {
    return carry(this.latest, page, { version, stamp: this.state.updatedAt }, this.open.pdfUrl);
  }
}
