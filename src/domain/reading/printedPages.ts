import { parseWholeNumber } from '@/core/numbers';
import { strings } from '@/core/strings';
import { foldArabic, toWesternDigits } from '@/core/text/fold';

import type { PageLayout } from './bookFiles';
import type { Numbering } from './record';
import { spotOf, type PagePlace } from './spreads';

interface Sources {
  /** The PDF's own labels. */
  labels?: string[] | null;
  /** The file's page minus the printed number, as the publisher worked it out. */
  published?: number | null;
  /** The printed number minus the file's page, as the learner gave it. */
  learners?: number;
  /** The page on which the learner set that offset. */
  learnersPage?: number;
  /** Where a sheet has halves, it holds two printed pages. */
  sheets?: readonly PageLayout[];
  numbering?: Numbering;
}

/** A book's printed page numbers: the learner's own setting, else the PDF's, else the publisher's. */
export class PrintedPages {
  private readonly labels?: string[];
  private readonly offset: number;
  private readonly sheets: readonly PageLayout[];
  /** By page: how many more printed pages than sheets lie before it, from where the offset holds. */
  private readonly halves: number[] = [0];
  /** False where the printed numbers are only taken to be the file's. */
  readonly known: boolean;
  readonly setByLearner: boolean;
  /** The printed one wherever it is known, unless the learner chose otherwise. */
  readonly numbering: Numbering;

  constructor(
    private readonly pages: number,
    {
      labels,
      published,
      learners,
      learnersPage = 1,
      sheets = [],
      numbering = 'printed',
    }: Sources = {},
  ) {
    const western = labels?.map(toWesternDigits);
    // Scanners label the pages 1, 2, 3, whatever is printed on them.
    const labelled = western?.some((label, index) => label !== '' && label !== `${index + 1}`);
    this.sheets = sheets;
    this.setByLearner = learners !== undefined;
    this.labels = labelled && !this.setByLearner ? western : undefined;
    this.offset = learners ?? -(published ?? 0);
    this.known = this.fromFile || this.setByLearner || typeof published === 'number';
    if (this.setByLearner) {
      for (const { halves } of sheets) this.halves.push(this.halves.at(-1)! + (halves ? 1 : 0));
      const before = this.halves[learnersPage - 1] ?? 0;
      this.halves = this.halves.map((count) => count - before);
    }
    this.numbering = this.differ ? numbering : 'file';
  }

  get fromFile(): boolean {
    return this.labels !== undefined;
  }

  get differ(): boolean {
    return this.fromFile || this.offset !== 0 || this.halves.some(Boolean);
  }

  /** What to call a page. One with no printed number says that its number is the file's. */
  labelOf(page: number): string {
    if (this.numbering === 'file') return `${page}`;
    return this.printedOn(page) ?? strings.reader.ofFile(page);
  }

  /** A place in the book, in words. Only the file's numbers have a known last one. */
  placeOf(page: number): string {
    return this.numbering === 'file'
      ? strings.library.pageOf(page, this.pages)
      : strings.reader.page(this.labelOf(page));
  }

  /** The page, or half of a sheet, that the learner means, if the book has it. Letters can only be a printed label. */
  find(typed: string, numbering = this.numbering): PagePlace | undefined {
    const number = parseWholeNumber(typed);
    if (number !== undefined && numbering === 'file') {
      return number >= 1 && number <= this.pages ? { page: number } : undefined;
    }
    const wanted = foldArabic(`${number ?? typed}`);
    for (let page = 1; page <= this.pages; page++) {
      const half = this.numbersOn(page).findIndex((label) => foldArabic(label) === wanted);
      const left = half === 1 && this.sheets[page - 1]?.halves?.[1];
      if (half >= 0) return left ? { page, spot: spotOf({ window: left }) } : { page };
    }
    return undefined;
  }

  printedOn(page: number): string | undefined {
    return this.numbersOn(page).join('–') || undefined;
  }

  /** The right page's comes first. */
  numbersOn(page: number): string[] {
    if (this.labels) return this.labels.slice(page - 1, page).filter(Boolean);
    const [before = 0, after = before] = this.halves.slice(page - 1, page + 1);
    const first = page + this.offset + before;
    return (after > before ? [first, first + 1] : [first]).filter((n) => n >= 1).map(String);
  }
}
