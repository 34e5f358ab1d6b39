import { clamp } from '@/core/numbers';

import { boxAround, type Box, type PageLayout } from './bookFiles';

/** Room for the harakat above and below a line, in fractions of the sheet's height. */
const AIR = 0.003;

/** The part of a sheet that shows these boxes in their whole lines: one part to a half. */
export function excerptWindows(boxes: readonly Box[], layout?: PageLayout): Box[] {
  const [right, left] = layout?.halves ?? [layout?.crop];
  const onRight = (box: Box) => !left || !right || box.x + box.width / 2 >= right.x;
  const parts = [
    { column: right, inside: boxes.filter(onRight) },
    { column: left, inside: boxes.filter((box) => !onRight(box)) },
  ];
  return parts.flatMap(({ column = { x: 0, width: 1 }, inside }) => {
    if (inside.length === 0) return [];
    const around = boxAround(inside);
    const y = clamp(around.y - AIR, 0, 1);
    const height = Math.min(1 - y, around.height + 2 * AIR);
    return boxAround([around, { x: column.x, width: column.width, y, height }]);
  });
}
