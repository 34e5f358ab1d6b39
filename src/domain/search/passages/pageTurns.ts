import { spell } from '@/core/text/spelling';

const LINES_A_SIDE = 2;
/** «(1)», as it is printed and as OCR garbles it. */
const FOOTNOTE_START = /^[^\p{L}]{0,4}[([][^\s]{0,2}[)\]([]|^[^\p{L}]{0,3}[\d٠-٩][)\]]/u;
/** A numbered heading may come before the first footnote, and look like one. */
const FOOTNOTE_GUESSES = 2;

/** The lines of a page that have words. */
export const linesOf = (text: string) => text.split('\n').filter((line) => /\p{L}{2}/u.test(line));

/** A running head or foot shares most of its words with that of a page nearby. */
function isRunning(line: string | undefined, nearby: (string | undefined)[]): boolean {
  const words = spell(line ?? '').match(/[^ \d]{3,}/g) ?? [];
  return nearby.some((other) => {
    const spelled = spell(other ?? '');
    return words.filter((word) => spelled.includes(word)).length * 2 > words.length;
  });
}

/**
 * The ways in which the page at `index` may run on into the next: from its last lines, or from
 * those above its footnotes. `linesAt` gives the lines of any page.
 */
export function turnsAfter(linesAt: (index: number) => string[], index: number) {
  const around = (page: number) => [-2, -1, 1, 2].map((step) => linesAt(page + step));
  const [page, next] = [linesAt(index), linesAt(index + 1)];
  const hasHead = isRunning(
    next[0],
    around(index + 1).map((lines) => lines[0]),
  );
  const hasFoot = isRunning(
    page.at(-1),
    around(index).map((lines) => lines.at(-1)),
  );
  const head = next.slice(Number(hasHead)).slice(0, LINES_A_SIDE).join('\n');
  if (head === '') return [];

  const footnotes = page.flatMap((line, n) => (FOOTNOTE_START.test(line) ? [n] : []));
  return [...new Set([...footnotes.slice(0, FOOTNOTE_GUESSES), page.length - Number(hasFoot)])]
    .filter((end) => end > 0)
    .map((end) => ({ tail: page.slice(0, end).slice(-LINES_A_SIDE).join('\n'), head }));
}
