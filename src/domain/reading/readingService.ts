import type { Book } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Unsubscribe } from '../observable';
import {
  afterJump,
  afterRead,
  afterStaying,
  afterStudying,
  afterTurn,
  type OpenPlace,
  type PageOf,
} from './place';
import { pageWithin, ReadingIn, withVersions } from './readingIn';
import type { BookLook, ReadingState } from './record';
import type { PagePlace } from './spreads';

const READ_AFTER_MS = 2000;

type Deps = Pick<
  Foundation,
  'records' | 'storage' | 'catalog' | 'activity' | 'clock' | 'lifecycle'
>;

/** Keeps the learner's place in each book, and the pages read. A `book` is the copy that is open. */
export class ReadingService {
  constructor(private readonly deps: Deps) {}

  /** Undefined for a book that was never opened. */
  of(book: Book): ReadingIn | undefined {
    const stored = this.deps.records.reading.find(book.id);
    return stored && new ReadingIn(stored, this.latest(book), book);
  }

  resumePage(book: Book): number | undefined {
    return this.of(book)?.resume.page;
  }

  /** Makes it the book to continue. Its place stays as it is. */
  open(book: Book): Promise<boolean> {
    return this.change(book, (state) => state);
  }

  /** Also for a move within the page. */
  turnTo(book: Book, to: PagePlace): Promise<boolean> {
    return this.change(book, (state, pageOf) => afterTurn(state, placeIn(book, to), pageOf));
  }

  jump(book: Book, to: PagePlace): Promise<boolean> {
    return this.change(book, (state, pageOf) => afterJump(state, placeIn(book, to), pageOf));
  }

  dismissReturn(book: Book): Promise<boolean> {
    return this.change(book, afterStaying);
  }

  setLook(book: Book, look: BookLook): Promise<boolean> {
    return this.change(book, (state) => ({
      ...state,
      ...look,
      zoom: look.zoom ? { ...state.zoom, ...look.zoom } : state.zoom,
    }));
  }

  /** Says which printed page `page` is, or forgets it. */
  setPrintedPage(book: Book, page: number, printed: number | undefined): Promise<boolean> {
    const known = printed !== undefined;
    return this.change(book, (state) => ({
      ...state,
      printedOffset: known ? printed - page : undefined,
      printedOn: known ? { page, version: book.pdfUrl } : undefined,
      numbering: undefined,
    }));
  }

  /**
   * Call while a page is on screen. It counts after 2 s on end with the app in front. One that a
   * lesson `guided` the learner to does not make them settle.
   */
  watchPage(book: Book, page: number, { inForeground = true, guided = false } = {}): Unsubscribe {
    const { clock, lifecycle, storage } = this.deps;
    let stopTimer: Unsubscribe | undefined;
    const restart = (visible: boolean) => {
      stopTimer?.();
      if (visible) stopTimer = clock.after(READ_AFTER_MS, () => this.countPage(book, page, guided));
    };
    const stop = () => {
      stopTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
    const subscriptions = [
      lifecycle.onChange((state) => restart(state === 'foreground')),
      storage.erasing.subscribe(stop),
    ];
    restart(inForeground);
    return stop;
  }

  lastReadFirst(books: readonly Book[]): Book[] {
    const usedAt = (book: Book) => this.deps.records.reading.find(book.id)?.updatedAt ?? '';
    const [last] = [...books].sort((a, b) => usedAt(b).localeCompare(usedAt(a)));
    return last ? [last, ...books.filter((book) => book !== last)] : [];
  }

  private countPage(book: Book, page: number, guided: boolean): void {
    this.deps.activity.addPage(book.id, page);
    void this.change(book, (state, pageOf) => {
      const read = afterRead(state, placeIn(book, { page }));
      return guided ? read : afterStudying(read, page, pageOf);
    });
  }

  private latest(book: Book): Book {
    return this.deps.catalog.state.get().catalog?.book(book.id) ?? book;
  }

  private change(book: Book, change: (state: ReadingState, pageOf: PageOf) => ReadingState) {
    const updatedAt = new Date(this.deps.clock.now()).toISOString();
    const latest = this.latest(book);
    const unread = { bookId: book.id, version: book.pdfUrl, lastPage: 1, pagesRead: [], updatedAt };
    return this.deps.records.reading.update(book.id, (stored = unread) => {
      const shown = new ReadingIn(stored, latest, book);
      const state = { ...withVersions(stored, latest), updatedAt };
      return change(state, (place) => shown.placeOf(place).page);
    });
  }
}

function placeIn(book: Book, { page, spot }: PagePlace): OpenPlace {
  return { page: pageWithin(book, page), spot, version: book.pdfUrl };
}
