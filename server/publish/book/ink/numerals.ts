import type { Blot } from './blots';
import { gapX, gapY, heightOf, rectAround, widthOf } from './rect';

const MOST_DIGITS = 4;

/**
 * What ١٢٠ looks like in any typeface: `1x0`. OCR misreads these digits, but ٠ is always small
 * and ١ always thin, and over a run of pages that is enough to tell their numbers.
 */
export const outlineOfNumber = (number: number) => `${number}`.replace(/[2-9]/g, 'x');

function outlineOf(digits: Blot[]): string {
  const tallest = Math.max(...digits.map(heightOf));
  const kindOf = (digit: Blot) => {
    if (heightOf(digit) < 0.55 * tallest) return '0';
    return widthOf(digit) < 0.4 * heightOf(digit) ? '1' : 'x';
  };
  return digits.map(kindOf).join('');
}

/** Groups blots that stand side by side, each group from the left. */
function sideBySide(blots: Blot[], space: number): Blot[][] {
  const groups: Blot[][] = [];
  for (const blot of [...blots].sort((a, b) => a.left - b.left)) {
    const group = groups.find((group) =>
      group.some((other) => gapX(other, blot) < space && gapY(other, blot) < 0),
    );
    if (group) group.push(blot);
    else groups.push([blot]);
  }
  return groups;
}

/** The outlines of whatever stands alone, like a number, at the head or foot of the print. */
export function numberOutlines(print: Blot[], letter: number): string[] {
  const small = print.filter(
    (blot) => blot.area > letter ** 2 / 100 && Math.max(widthOf(blot), heightOf(blot)) < 4 * letter,
  );
  const { top, bottom } = rectAround(small);
  const ends = small.filter((it) => it.top < top + 2 * letter || it.bottom > bottom - 1.5 * letter);
  const isDigit = (blot: Blot, index: number, group: Blot[]) =>
    widthOf(blot) < 1.5 * heightOf(blot) && (index === 0 || gapX(group[index - 1]!, blot) > -2);
  const outlines = sideBySide(ends, 0.55 * letter)
    .filter((group) => group.length <= MOST_DIGITS && group.every(isDigit))
    .filter((group) => heightOf(rectAround(group)) > 0.35 * letter)
    .map(outlineOf);
  return [...new Set(outlines)];
}
