import { groupBy } from '@/core/groupBy';
import { clamp } from '@/core/numbers';
import { boxAround, WHOLE_SHEET, type Box, type PageLayout } from '@/domain/reading/bookFiles';

import { median, quantile } from '../quantile';
import type { PageStudy } from '../studyPage';

export type SheetPrint = Pick<PageStudy, 'print' | 'spread'> & { aspect: number };

/** A stretch of the sheet, across or down, in fractions of it. */
interface Span {
  from: number;
  to: number;
}

/** One page of the book: a sheet, or half of one. */
interface Leaf {
  print?: Box;
  within: Box;
  /** Odd and even pages have their margins on opposite sides. */
  side: number;
}

/** The air on each side of the print, as a share of the print's usual width. */
const AIR = 0.018;
/** Print this much larger than the usual has a note in its margin, and gets a crop of its own. */
const STEADY_WITHIN = 1.05;
/** A book of a few words a page is not blown up beyond this share of its sheet. */
const SMALLEST_CROP = 0.5;

const lengthOf = ({ from, to }: Span) => to - from;
const middleOf = ({ from, to }: Span) => (from + to) / 2;
const across = ({ x, width }: Box): Span => ({ from: x, to: x + width });
const down = ({ y, height }: Box): Span => ({ from: y, to: y + height });
const rounded = (fraction: number) => Math.round(fraction * 1e4) / 1e4;

/** The least length that holds the print of nearly every ordinary page. */
function steadyLength(lengths: number[]): number {
  const usual = quantile(lengths, 0.65);
  return quantile(
    lengths.filter((length) => length <= usual * STEADY_WITHIN),
    0.95,
  );
}

/** Each leaf's crop in one direction. `air` is a share of the sheet. */
function steadySpans(leaves: Leaf[], spanOf: (box: Box) => Span, air: number): Span[] {
  const printed = leaves.flatMap(({ print, side }) => (print ? [{ ...spanOf(print), side }] : []));
  const steady = steadyLength(printed.map(lengthOf));
  const isFull = (span: Span) => lengthOf(span) > 0.85 * steady;
  const full = printed.filter(isFull);
  const usualMiddles = [0, 1].map((side) =>
    median(full.filter((span) => span.side === side).map(middleOf)),
  );

  return leaves.map(({ print, within, side }) => {
    const room = spanOf(within);
    const own = print && spanOf(print);
    // Print a little larger than usual gives up half its air before the scale changes.
    const wanted = Math.max(steady + air, own ? lengthOf(own) : 0) + air;
    const length = clamp(wanted, SMALLEST_CROP * lengthOf(room), lengthOf(room));
    // A short page keeps its place on the sheet, where a full one is centred.
    const middle = own && isFull(own) ? middleOf(own) : usualMiddles[side] || middleOf(room);
    let from = middle - length / 2;
    if (own) from = clamp(from, own.to + air / 2 - length, own.from - air / 2);
    from = clamp(from, room.from, room.to - length);
    return { from, to: from + length };
  });
}

function steadyCrops(leaves: Leaf[], aspect: number): Box[] {
  const widths = leaves.flatMap(({ print }) => print?.width ?? []);
  if (widths.length === 0) return leaves.map(({ within }) => within);
  const air = AIR * steadyLength(widths);
  const downs = steadySpans(leaves, down, air * aspect);
  return steadySpans(leaves, across, air).map((x, index) => ({
    x: rounded(x.from),
    y: rounded(downs[index]!.from),
    width: rounded(lengthOf(x)),
    height: rounded(lengthOf(downs[index]!)),
  }));
}

function cropSheets(sheets: (SheetPrint & { index: number })[]): PageLayout[] {
  const crops = steadyCrops(
    sheets.map(({ print, index }) => ({ print, within: WHOLE_SHEET, side: index % 2 })),
    sheets[0]!.aspect,
  );
  return crops.map((crop) => ({ crop }));
}

/** A spread with a blank half shows the other alone. */
function cropSpreads(sheets: SheetPrint[]): PageLayout[] {
  const leaves = sheets.flatMap(({ spread }): Leaf[] => {
    const { fold, right, left } = spread!;
    return [
      { print: right, within: { ...WHOLE_SHEET, x: fold, width: 1 - fold }, side: 0 },
      { print: left, within: { ...WHOLE_SHEET, width: fold }, side: 1 },
    ];
  });
  const crops = steadyCrops(leaves, sheets[0]!.aspect);
  return sheets.map(({ spread }, index) => {
    const [right, left] = [crops[2 * index]!, crops[2 * index + 1]!];
    if (!spread?.right || !spread.left) return { crop: spread?.left ? left : right };
    const { x, y, width, height } = boxAround([right, left]);
    return {
      crop: { x, y, width: rounded(width), height: rounded(height) },
      halves: [right, left],
    };
  });
}

/** Crops that hold all the print, at one scale for all the sheets of one shape. */
export function cropBook(sheets: SheetPrint[]): PageLayout[] {
  const wide = sheets.filter(({ aspect, print }) => aspect > 1 && print);
  // One slide among many may happen to be blank down its middle.
  const hasSpreads =
    2 * wide.filter(({ spread }) => spread?.right && spread.left).length >= wide.length;
  const isSpread = ({ spread }: SheetPrint) => hasSpreads && spread !== undefined;

  const shapes: number[] = [];
  const shapeOf = ({ aspect }: SheetPrint) => {
    const known = shapes.findIndex((shape) => Math.abs(shape / aspect - 1) < 0.08);
    return known >= 0 ? known : shapes.push(aspect) - 1;
  };

  const layouts: PageLayout[] = [];
  const numbered = sheets.map((sheet, index) => ({ ...sheet, index }));
  for (const alike of groupBy(numbered, (it) => `${shapeOf(it)} ${isSpread(it)}`).values()) {
    const cropped = isSpread(alike[0]!) ? cropSpreads(alike) : cropSheets(alike);
    alike.forEach(({ index }, at) => (layouts[index] = cropped[at]!));
  }
  return layouts;
}
