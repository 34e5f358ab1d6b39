import { WHOLE_SHEET, type BookLayout, type Box } from './bookFiles';

/** What is shown as one page: a sheet of the file, or half of a sheet that holds two. */
export interface Leaf {
  page: number;
  /** 1 for the left half of a sheet. */
  half: number;
  /** The part of the sheet that is shown. */
  window: Box;
  /** The whole sheet's width ÷ height. */
  aspect: number;
}

/** A4, for a sheet whose shape is not known. */
export const USUAL_ASPECT = Math.SQRT1_2;

/** A book's leaves in reading order. With no layout, each is a whole sheet. */
export function leavesOf(pages: number, aspects: number[] = [], layout?: BookLayout): Leaf[] {
  return Array.from({ length: pages }, (_, index) => {
    const { crop = WHOLE_SHEET, halves } = layout?.pages[index] ?? {};
    const [page, aspect] = [index + 1, aspects[index] ?? USUAL_ASPECT];
    return (halves ?? [crop]).map((window, half) => ({ page, half, window, aspect }));
  }).flat();
}

/** Width ÷ height of what is shown of it. */
export function shapeOf({ window, aspect }: Leaf): number {
  return (window.width * aspect) / window.height;
}
