import { boxAround, type Box, type Line } from './bookFiles';
import type { Point } from './viewport';

/** What a long press and drag has taken in. */
export interface Marking {
  /** One to a line, in reading order. */
  boxes: Box[];
  /** For a press with no drag: its line as the machine read it, and where the word begins. */
  pressed?: { text: string; at: number };
}

/** In fractions of the sheet's height. */
const BAND_STEP = 0.01;
const LEAST_HALF_BAND = 2 * BAND_STEP;

const gap = (at: number, start: number, length: number) =>
  Math.max(0, start - at, at - start - length);

function nearest<T>(items: readonly T[], distanceOf: (item: T) => number): number {
  const distances = items.map(distanceOf);
  return distances.indexOf(Math.min(...distances));
}

/** Harakat make the boxes of lines overlap, so a line is found by its middle. */
function wordNear(lines: readonly Line[], { x, y }: Point) {
  const line = nearest(
    lines,
    ({ box }) => Math.abs(box.y + box.height / 2 - y) + gap(x, box.x, box.width) / 50,
  );
  return { line, word: nearest(lines[line]!.words, ({ box }) => gap(x, box.x, box.width)) };
}

/** Stored to a ten-thousandth, so that the same lines make the same mark. */
function rounded({ x, y, width, height }: Box): Box {
  const round = (fraction: number) => Math.round(fraction * 10_000) / 10_000;
  return { x: round(x), y: round(y), width: round(width), height: round(height) };
}

function bandBetween({ x, width }: Box, from: Point, to: Point): Marking {
  const snap = (y: number) => Math.round(y / BAND_STEP) * BAND_STEP;
  const top = Math.max(0, snap(Math.min(from.y, to.y)) - LEAST_HALF_BAND);
  const bottom = Math.min(1, snap(Math.max(from.y, to.y)) + LEAST_HALF_BAND);
  return { boxes: [rounded({ x, y: top, width, height: bottom - top })] };
}

const textOf = (words: Line['words']) => words.map(({ text }) => text).join(' ');

/**
 * The words from one point of a sheet to another, within the `window` that is shown. A press alone
 * takes its whole line. Where no line was read, it is a band across the window.
 */
export function markBetween(all: readonly Line[], window: Box, from: Point, to: Point): Marking {
  const lines = all.filter(({ box }) => gap(box.x + box.width / 2, window.x, window.width) === 0);
  if (!lines.some(({ box }) => gap(from.y, box.y, box.height) < box.height)) {
    return bandBetween(window, from, to);
  }
  const [one, other] = [wordNear(lines, from), wordNear(lines, to)];
  const order = one.line - other.line || one.word - other.word;
  if (order === 0) {
    const { box, text, words } = lines[one.line]!;
    const at = one.word === 0 ? 0 : textOf(words.slice(0, one.word)).length + 1;
    return { boxes: [rounded(box)], pressed: { text, at } };
  }

  const [start, end] = order < 0 ? [one, other] : [other, one];
  const boxes = lines.slice(start.line, end.line + 1).map(({ box, words }, at, { length }) => {
    const part = words.slice(
      at === 0 ? start.word : 0,
      at === length - 1 ? end.word + 1 : undefined,
    );
    const { x, width } = boxAround(part.map((word) => word.box));
    return rounded({ ...box, x, width });
  });
  return { boxes };
}

export function holdsPoint(boxes: readonly Box[], { x, y }: Point): boolean {
  return boxes.some((box) => gap(x, box.x, box.width) + gap(y, box.y, box.height) === 0);
}

/** The words that lie in some boxes, in reading order. */
export function textWithin(lines: readonly Line[], boxes: readonly Box[]): string {
  const middleOf = ({ x, y, width, height }: Box) => ({ x: x + width / 2, y: y + height / 2 });
  const inside = lines.flatMap(({ box, words }) =>
    words.filter((word) => holdsPoint(boxes, { x: middleOf(word.box).x, y: middleOf(box).y })),
  );
  return textOf(inside);
}
