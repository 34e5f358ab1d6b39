import { parseWholeNumber } from '@/core/numbers';
import { foldArabic, toWesternDigits } from '@/core/text/fold';

/** Whether a typed number is a page's place in the file, or the number printed on it. */
export type Numbering = 'file' | 'printed';

/** A book's printed page numbers: the PDF's own labels, or else the learner's offset. */
export class PrintedPages {
  private readonly labels?: string[];

  constructor(
    private readonly pages: number,
    labels: string[] | null | undefined,
    private readonly offset: number | undefined,
  ) {
    const western = labels?.map(toWesternDigits);
    // Scanners label the pages 1, 2, 3, whatever is printed on them.
    if (western?.some((label, index) => label !== '' && label !== `${index + 1}`)) {
      this.labels = western;
    }
  }

  get fromFile(): boolean {
    return this.labels !== undefined;
  }

  get differ(): boolean {
    return this.fromFile || Boolean(this.offset);
  }

  /** Undefined where it is unknown, or the same as the page's number. */
  labelOf(page: number): string | undefined {
    const label = this.printedOn(page);
    return label === `${page}` ? undefined : label;
  }

  /** The page that the learner means, if the book has it. Letters can only be a printed label. */
  find(typed: string, numbering: Numbering): number | undefined {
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

  private printedOn(page: number): string | undefined {
    if (this.labels) return this.labels[page - 1] || undefined;
    const printed = page + (this.offset ?? 0);
    return printed >= 1 ? `${printed}` : undefined;
  }
}
