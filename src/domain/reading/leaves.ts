import { clamp } from '@/core/numbers';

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

/** Crops this much larger than most still share their scale. Larger ones take their own. */
const STEADY_WITHIN = 1.04;

const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;

function usualLength(lengths: number[]): number {
  const limit = quantile(lengths, 0.7) * STEADY_WITHIN;
  return lengths.reduce((most, length) => (length <= limit ? Math.max(most, length) : most), 0);
}

/** Grows each crop to the book's usual size, between `left` and `right`. It never cuts one. */
function steadying(crops: Box[]) {
  const usualWidth = usualLength(crops.map(({ width }) => width));
  const usualHeight = usualLength(crops.map(({ height }) => height));
  const usualTop = quantile(
    crops.map(({ y }) => y),
    0.5,
  );
  return (crop: Box, left = 0, right = 1): Box => {
    const width = Math.max(crop.width, Math.min(usualWidth, right - left));
    const height = Math.max(crop.height, usualHeight);
    const x = clamp(crop.x + (crop.width - width) / 2, left, right - width);
    const y = Math.min(clamp(usualTop, crop.y + crop.height - height, crop.y), 1 - height);
    return { x, y, width, height };
  };
}

/** A book's leaves in reading order. With no layout, each is a whole sheet. */
export function leavesOf(pages: number, aspects: number[] = [], layout?: BookLayout): Leaf[] {
  const sheets = layout?.pages ?? [];
  const steadySheet = steadying(sheets.flatMap(({ crop, halves }) => (halves ? [] : [crop])));
  const steadyHalf = steadying(sheets.flatMap(({ halves }) => halves ?? []));

  function windowsOf(page: number): Box[] {
    const sheet = sheets[page - 1];
    if (!sheet?.halves) return [sheet ? steadySheet(sheet.crop) : WHOLE_SHEET];
    const [right, left] = sheet.halves;
    const leftEnd = left.x + left.width;
    const fold = (leftEnd + right.x) / 2;
    return [
      steadyHalf(right, Math.min(fold, right.x)),
      steadyHalf(left, 0, Math.max(fold, leftEnd)),
    ];
  }

  return Array.from({ length: pages }, (_, index) => {
    const [page, aspect] = [index + 1, aspects[index] ?? USUAL_ASPECT];
    return windowsOf(page).map((window, half) => ({ page, half, window, aspect }));
  }).flat();
}

/** Width ÷ height of what is shown of it. */
export function shapeOf({ window, aspect }: Leaf): number {
  return (window.width * aspect) / window.height;
}
