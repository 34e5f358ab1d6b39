import { toWesternDigits } from '@/core/text/fold';

import { outlineOfNumber } from '../ink/numerals';

/** What might be the number printed on a page. */
export interface NumberSigns {
  numbers: number[];
  outlines: string[];
}

const FEWEST_PAGES = 4;
const HIGHEST_FIRST_NUMBER = 3000;
/** So many pages in a row with another numbering mean that leaves are missing, or were added. */
const OTHER_NUMBERING = 3;
const STRETCH = 20;

/** The numbers in a page's first and last lines. */
export function numbersAtEnds(lines: string[]): number[] {
  const ends = [...lines.slice(0, 2), ...lines.slice(-2)];
  const words = toWesternDigits(ends.join(' ')).split(' ');
  return [
    ...new Set(words.flatMap((word) => /^\P{L}*?(\d{1,4})[^\p{L}\d]*$/u.exec(word)?.[1] ?? [])),
  ].map(Number);
}

function offsetOfNumbers(pages: NumberSigns[]): number | 'several' | undefined {
  const offsets = pages.map(({ numbers }, index) =>
    [...new Set(numbers)].map((number) => index + 1 - number),
  );
  const votes = new Map<number, number>();
  for (const offset of offsets.flat()) votes.set(offset, (votes.get(offset) ?? 0) + 1);
  const [best, count = 0] = [...votes].sort((a, b) => b[1] - a[1])[0] ?? [];
  if (best === undefined || count < Math.max(FEWEST_PAGES, pages.length / 3)) return undefined;

  const others = offsets.filter((own, index) => index >= best && own.length > 0);
  const startsAnother = (own: number[], index: number) => {
    const run = others.slice(index, index + OTHER_NUMBERING);
    const allHave = (offset: number) =>
      run.every((it) => it.includes(offset) && !it.includes(best));
    return run.length === OTHER_NUMBERING && own.some(allHave);
  };
  // Numbered chapters, one to a page, count up as steadily as pages do.
  const hasTwin = [...votes].some(([offset, other]) => offset !== best && other > 0.9 * count);
  return hasTwin || others.some(startsAnother) ? 'several' : best;
}

function offsetOfOutlines(pages: NumberSigns[]): number | undefined {
  const fits = (offset: number) =>
    pages.map(
      ({ outlines }, at) => at >= offset && outlines.includes(outlineOfNumber(at + 1 - offset)),
    );
  const countOf = (fitting: boolean[]) => fitting.filter(Boolean).length;
  // A hundred pages on, the outlines repeat: those that fit the first pages are enough to try.
  const lowest = pages.length > 1000 ? -100 : -HIGHEST_FIRST_NUMBER;
  const offsets = Array.from({ length: 100 - lowest }, (_, index) => lowest + index);
  const [best, ...rivals] = offsets
    .map((offset) => ({ offset, count: countOf(fits(offset)) }))
    .sort((a, b) => b.count - a.count);
  if (!best || best.count < Math.max(STRETCH, 0.6 * pages.length)) return undefined;

  const fitting = fits(best.offset);
  const isClearlyWorse = ({ offset }: { offset: number }) => {
    const other = fits(offset);
    const lost = countOf(fitting.map((fit, at) => fit && !other[at]));
    const won = countOf(other.map((fit, at) => fit && !fitting[at]));
    return lost >= Math.max(6, 3 * won);
  };
  // Past a missing leaf most outlines still fit, but no longer those of numbers that end in ٠ or ١.
  const telling = fitting.filter(
    (_, at) =>
      at >= best.offset && (at + 1 - best.offset) % 10 <= 1 && pages[at]!.outlines.length > 0,
  );
  const breaksOff = telling.some(
    (_, at) => at + 3 <= telling.length && countOf(telling.slice(at, at + 3)) === 0,
  );
  return rivals.slice(0, 50).every(isClearlyWorse) && !breaksOff ? best.offset : undefined;
}

/** The file's page minus its printed number, where one offset surely holds for the whole book. */
export function findPrintedOffset(pages: NumberSigns[]): number | null {
  const read = offsetOfNumbers(pages);
  return read === 'several' ? null : (read ?? offsetOfOutlines(pages) ?? null);
}
