import { clamp } from '@/core/numbers';
import { BOX_PARTS, type Box } from '@/domain/reading/bookFiles';

export interface Size {
  width: number;
  height: number;
}

/** In pixels; `right` and `bottom` lie just outside. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** How far a sheet must be turned clockwise, in degrees, for its print to stand upright. */
export type Turn = 0 | 90 | 180 | 270;

export const widthOf = ({ left, right }: Rect) => right - left;
export const heightOf = ({ top, bottom }: Rect) => bottom - top;
export const middleX = ({ left, right }: Rect) => (left + right) / 2;
export const middleY = ({ top, bottom }: Rect) => (top + bottom) / 2;

export function rectAround(rects: readonly Rect[]): Rect {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of rects) {
    all.left = Math.min(all.left, left);
    all.top = Math.min(all.top, top);
    all.right = Math.max(all.right, right);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

/** Negative where they overlap. */
export const gapX = (a: Rect, b: Rect) => Math.max(a.left - b.right, b.left - a.right);
export const gapY = (a: Rect, b: Rect) => Math.max(a.top - b.bottom, b.top - a.bottom);
export const gap = (a: Rect, b: Rect) => Math.max(gapX(a, b), gapY(a, b));

export function holdsMiddleOf(outer: Rect, inner: Rect): boolean {
  const [x, y] = [middleX(inner), middleY(inner)];
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}

/** Where a rect lies once its sheet, of this size until then, has been turned. */
export function turned({ left, top, right, bottom }: Rect, turn: Turn, size: Size): Rect {
  const { width, height } = size;
  if (turn === 90) return { left: height - bottom, top: left, right: height - top, bottom: right };
  if (turn === 270) return { left: top, top: width - right, right: bottom, bottom: width - left };
  if (turn === 0) return { left, top, right, bottom };
  return { left: width - right, top: height - bottom, right: width - left, bottom: height - top };
}

export const undoing = (turn: Turn) => ((360 - turn) % 360) as Turn;

/** `[x, y, width, height]` in parts of the sheet, as the boxes files store it. */
export function toParts(rect: Rect, size: Size): [number, number, number, number] {
  const parts = (pixels: number, whole: number) =>
    Math.round(clamp(pixels / whole, 0, 1) * BOX_PARTS);
  const [x, y] = [parts(rect.left, size.width), parts(rect.top, size.height)];
  return [x, y, parts(rect.right, size.width) - x, parts(rect.bottom, size.height) - y];
}

export function toBox(rect: Rect, size: Size): Box {
  const [x, y, width, height] = toParts(rect, size);
  return {
    x: x / BOX_PARTS,
    y: y / BOX_PARTS,
    width: width / BOX_PARTS,
    height: height / BOX_PARTS,
  };
}
