import { parseWholeNumber } from '@/core/numbers';
import { strings } from '@/core/strings';
import { foldArabic, toWesternDigits } from '@/core/text/fold';

import type { Numbering } from './record';

interface Sources {
  /** The PDF's own labels. */
  labels?: string[] | null;
  /** The file's page minus the printed number, as the publisher worked it out. */
  published?: number | null;
  /** The printed number minus the file's page, as the learner gave it. */
  learners?: number;
  numbering?: Numbering;
}

/** A book's printed page numbers: the learner's own setting, else the PDF's, else the publisher's. */
export class PrintedPages {
  private readonly labels?: string[];
  private readonly offset: number;
  readonly setByLearner: boolean;
  /** The printed one wherever it is known, unless the learner chose otherwise. */
  readonly numbering: Numbering;

  constructor(
    private readonly pages: number,
    { labels, published, learners, numbering = 'printed' }: Sources = {},
  ) {
    const western = labels?.map(toWesternDigits);
    // Scanners label the pages 1, 2, 3, whatever is printed on them.
    const labelled = western?.some((label, index) => label !== '' && label !== `${index + 1}`);
    this.setByLearner = learners !== undefined;
    this.labels = labelled && !this.setByLearner ? western : undefined;
    this.offset = learners ?? -(published ?? 0);
    this.numbering = this.differ ? numbering : 'file';
  }

  get fromFile(): boolean {
    return this.labels !== undefined;
  }

  get differ(): boolean {
    return this.fromFile || this.offset !== 0;
  }

  /** What to call a page. One with no printed number says that its number is the file's. */
  labelOf(page: number): string {
    if (this.numbering === 'file') return `${page}`;
    return this.printedOn(page) ?? strings.reader.ofFile(page);
  }

  /** The page that the learner means, if the book has it. Letters can only be a printed label. */
  find(typed: string, numbering = this.numbering): number | undefined {
    const number = parseWholeNumber(typed);
    if (number !== undefined && numbering === 'file') {
      return number >= 1 && number <= this.pages ? number : undefined;
    }
    const wanted = foldArabic(`${number ?? typed}`);
    for (let page = 1; page <= this.pages; page++) {
      const label = this.printedOn(page);
      if (label && foldArabic(label) === wanted) return page;
    }
    return undefined;
  }

  printedOn(page: number): string | undefined {
    if (this.labels) return this.labels[page - 1] || undefined;
    const printed = page + this.offset;
    return printed >= 1 ? `${printed}` : undefined;
  }
}
