import type { Blot } from './blots';
import type { Ink } from './ink';
import { heightOf, middleX, middleY, rectAround, widthOf, type Rect } from './rect';

/** A blank strip down the print, which no line crosses. */
export interface Gutter {
  x: number;
  top: number;
  bottom: number;
}

const SPREAD_ASPECT = { least: 1.12, most: 1.9 };
const FEWEST_LETTERS_A_SIDE = 60;

/** The tallest blank strip of this width whose middle lies between `from` and `to`. */
function tallestGap(print: Blot[], from: number, to: number, width: number): Gutter {
  const all = rectAround(print);
  const fromTop = [...print].sort((a, b) => a.top - b.top);
  const gaps: Gutter[] = [];
  for (let x = from; x <= to; x += width / 4) {
    let top = all.top;
    let tallest = { x, top, bottom: top };
    const crossing = fromTop.filter((it) => it.left < x + width / 2 && it.right > x - width / 2);
    for (const next of [...crossing, { top: all.bottom, bottom: all.bottom }]) {
      if (next.top - top > tallest.bottom - tallest.top) tallest = { x, top, bottom: next.top };
      top = Math.max(top, next.bottom);
    }
    gaps.push(tallest);
  }
  const height = Math.max(...gaps.map(({ top, bottom }) => bottom - top));
  const best = gaps.filter(({ top, bottom }) => bottom - top === height);
  const offMiddle = ({ x }: Gutter) => Math.abs(x - (from + to) / 2);
  return best.reduce((a, b) => (offMiddle(b) < offMiddle(a) ? b : a));
}

function hasPrintOnBothSides(print: Blot[], { x, top, bottom }: Gutter): boolean {
  const beside = print.filter((blot) => middleY(blot) > top && middleY(blot) < bottom);
  const onLeft = beside.filter((blot) => middleX(blot) < x).length;
  return Math.min(onLeft, beside.length - onLeft) >= FEWEST_LETTERS_A_SIDE;
}

/** Where a wide sheet could be folded without touching print. One side may be blank. */
export function findFold(print: Blot[], { width, height }: Ink): number | undefined {
  const aspect = width / height;
  if (aspect < SPREAD_ASPECT.least || aspect > SPREAD_ASPECT.most) return undefined;
  if (print.length === 0) return width / 2;
  const { x, top, bottom } = tallestGap(print, 0.43 * width, 0.57 * width, 0.02 * width);
  return bottom - top === heightOf(rectAround(print)) ? x : undefined;
}

/** The gutter between two columns, or between the halves of verses. */
function findGutter(print: Blot[], { letter }: Ink): Gutter | undefined {
  const letters = print.filter((blot) => heightOf(blot) < 5 * letter);
  if (letters.length < 2 * FEWEST_LETTERS_A_SIDE) return undefined;
  const all = rectAround(letters);
  const [middle, play] = [middleX(all), 0.08 * widthOf(all)];
  const gutter = tallestGap(letters, middle - play, middle + play, 0.7 * letter);
  const isTall = gutter.bottom - gutter.top > 14 * letter;
  return isTall && hasPrintOnBothSides(letters, gutter) ? gutter : undefined;
}

/** Parts of a sheet that are read one after another. */
export interface Block extends Rect {
  /** It is the second of two columns, and may prove to hold the second halves of verses. */
  isLeftColumn?: boolean;
}

/** The sheet's blocks in Arabic reading order. Together they cover it. */
export function findBlocks(print: Blot[], ink: Ink): Block[] {
  const sheet = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  const fold = findFold(print, ink);
  const pages = fold
    ? [
        { ...sheet, left: fold },
        { ...sheet, right: fold },
      ]
    : [sheet];
  return pages.flatMap((page) => {
    const own = print.filter((blot) => middleX(blot) >= page.left && middleX(blot) < page.right);
    const gutter = findGutter(own, ink);
    if (!gutter) return [page];
    const { x, top, bottom } = gutter;
    return [
      { ...page, bottom: top },
      { ...page, top, bottom, left: x },
      { ...page, top, bottom, right: x, isLeftColumn: true },
      { ...page, top: bottom },
    ];
  });
}
