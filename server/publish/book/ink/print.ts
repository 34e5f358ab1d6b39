import type { Blot } from './blots';
import { fillOf, type Ink } from './ink';
import { gap, heightOf, rectAround, widthOf, type Rect } from './rect';

/** Shares of the sheet's shorter side. */
const RIM = 0.012;
const BORDER = 0.06;

const longSide = (rect: Rect) => Math.max(widthOf(rect), heightOf(rect));
const shortSide = (rect: Rect) => Math.min(widthOf(rect), heightOf(rect));

/** Whether a blot is the edge of the paper, the scanner's lid or a streak, by its shape and place. */
function isScannerMark(blot: Blot, { width, height, letter }: Ink): boolean {
  const side = Math.min(width, height);
  const { left, top, right, bottom } = blot;
  const fromEdge = Math.min(left, top, width - right, height - bottom) / side;
  const reach = Math.min(right, bottom, width - left, height - top) / side;
  const thickness = blot.area / longSide(blot);
  const isLong = longSide(blot) > 5 * letter;
  const isThin = thickness < letter / 6 && longSide(blot) > 4 * shortSide(blot);

  if (reach < RIM) return true;
  if (fromEdge < RIM && (isLong || (fillOf(blot) > 0.7 && shortSide(blot) > letter))) {
    return !isPicture(blot, side);
  }
  if (reach < BORDER && isLong && longSide(blot) > 8 * shortSide(blot)) return true;
  return isThin && heightOf(blot) > Math.max(2.5 * letter, widthOf(blot));
}

/** A picture that runs off the sheet is ragged, where a scanner's border is one band or two. */
function isPicture(blot: Blot, side: number): boolean {
  return blot.area > side ** 2 / 20 && blot.runs.length > 6 * heightOf(blot);
}

/** Finds the blots within `distance` of a rect without looking at them all. */
function neighbourFinder(blots: Blot[], distance: number): (rect: Rect) => Blot[] {
  const cells = new Map<number, Blot[]>();
  const cell = 2 * distance;
  function* cellsOf({ left, top, right, bottom }: Rect, margin: number) {
    for (let y = Math.floor((top - margin) / cell); y * cell <= bottom + margin; y++) {
      for (let x = Math.floor((left - margin) / cell); x * cell <= right + margin; x++) {
        yield y * 4096 + x;
      }
    }
  }
  for (const blot of blots) {
    for (const key of cellsOf(blot, 0)) cells.get(key)?.push(blot) ?? cells.set(key, [blot]);
  }
  return (rect) => {
    const near = new Set([...cellsOf(rect, distance)].flatMap((key) => cells.get(key) ?? []));
    return [...near].filter((blot) => gap(blot, rect) <= distance);
  };
}

/** The blots that were printed or written, without specks and what the scanner added. */
export function printOf(ink: Ink): Blot[] {
  const { width, height } = ink;
  const side = Math.min(width, height);
  // Notes in the margin are small, also beside a large title.
  const unit = Math.min(ink.letter, side / 45);
  const blots = ink.blots.filter((blot) => blot.area > 3 && !isScannerMark(blot, ink));
  const isHair = (blot: Blot) => widthOf(blot) <= unit / 12 || blot.area < longSide(blot) * 1.5;
  const isSpeck = (blot: Blot) => fillOf(blot) > 0.65 && longSide(blot) < 1.6 * shortSide(blot);
  const shapes = blots.filter(
    (blot) => longSide(blot) > 0.3 * unit && !isHair(blot) && !isSpeck(blot),
  );
  const inBorder = ({ left, top, right, bottom }: Rect) =>
    Math.min(right, bottom, width - left, height - top) < (BORDER / 2) * side;
  const isLine = (blot: Blot) => longSide(blot) > 4 * shortSide(blot);

  const shapesNear = neighbourFinder(shapes, 0.7 * unit);
  const isLetter = (blot: Blot) => {
    // One shape alone may be a page's number, but not at the very edge.
    if (!inBorder(blot) && (heightOf(blot) > 0.45 * unit || widthOf(blot) > 2 * unit)) return true;
    const company = shapesNear(blot);
    return company.length > 1 && !company.every(isLine);
  };
  const isRule = (blot: Blot) => widthOf(blot) > 5 * unit && !inBorder(blot);
  const isFigure = (blot: Blot) => shortSide(blot) > 3.5 * unit;
  const letters = new Set([
    ...shapes.filter(isLetter),
    ...blots.filter((blot) => isRule(blot) || isFigure(blot)),
  ]);

  // Dots, harakat and full stops belong to the letters beside them.
  const lettersNear = neighbourFinder([...letters], 0.6 * unit);
  return blots.filter((blot) => letters.has(blot) || lettersNear(blot).length > 0);
}

export function extentOf(print: Blot[]): Rect | undefined {
  return print.length > 0 ? rectAround(print) : undefined;
}
