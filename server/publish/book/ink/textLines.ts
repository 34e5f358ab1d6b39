import { quantile } from '../quantile';
import type { Blot } from './blots';
import { gapX, heightOf, middleX, middleY, rectAround, widthOf } from './rect';

/** Up to three degrees either way, in pixels down for each one across. */
const SLOPES = Array.from({ length: 41 }, (_, index) => (index - 20) * 0.0026);
const ROOM_FOR_SLOPE = 256;

interface Row {
  baseline: number;
  /** The height of its taller letters. */
  height: number;
  blots: Blot[];
}

/** How much ink lies along each line of this slope. */
function addInk(profile: Float64Array, blots: Blot[], slope: number, sign = 1): Float64Array {
  for (const blot of blots) {
    const shift = ROOM_FOR_SLOPE - Math.round(slope * middleX(blot));
    for (const { y, from, to } of blot.runs) profile[y + shift]! += sign * (to - from);
  }
  return profile;
}

/**
 * Parts a column's blots into its lines, each with its dots and harakat. Arabic letters join along
 * the baseline, so that is where a line has most ink.
 */
export function findTextLines(blots: Blot[], letter: number): Blot[][] {
  let unplaced = blots.filter((it) => heightOf(it) > 0.55 * letter || widthOf(it) > 0.7 * letter);
  if (unplaced.length === 0) return [];
  const length = rectAround(unplaced).bottom + 2 * ROOM_FOR_SLOPE;
  const { slope, profile } = SLOPES.map((slope) => {
    const profile = addInk(new Float64Array(length), unplaced, slope);
    return { slope, profile, sharpness: profile.reduce((sum, ink) => sum + ink * ink, 0) };
  }).reduce((best, next) => (next.sharpness > best.sharpness ? next : best));
  const below = (baseline: number, blot: Blot) => middleY(blot) - slope * middleX(blot) - baseline;

  const rows: Row[] = [];
  while (unplaced.length > 0) {
    const baseline = profile.indexOf(Math.max(...profile)) - ROOM_FOR_SLOPE;
    const isOnIt = (it: Blot) => Math.abs(below(baseline, it)) <= heightOf(it) / 2 + 0.2 * letter;
    const own = unplaced.filter(isOnIt);
    unplaced = unplaced.filter((blot) => !isOnIt(blot));
    addInk(profile, own, slope, -1);
    // A large heading's harakat are as big as letters.
    const isMarksOf = (row: Row) =>
      Math.abs(row.baseline - baseline) < 1.1 * row.height &&
      gapX(rectAround(row.blots), rectAround(own)) < 0;
    if (rows.some(isMarksOf)) continue;
    rows.push({ baseline, height: quantile(own.map(heightOf), 0.75), blots: own });
  }

  const placed = new Set(rows.flatMap((row) => row.blots));
  const extents = rows.map((row) => rectAround(row.blots));
  for (const blot of blots.filter((it) => !placed.has(it))) {
    const distances = rows.map(({ baseline, height }, index) =>
      gapX(extents[index]!, blot) > 3 * letter
        ? Infinity
        : Math.abs(below(baseline - 0.25 * height, blot)),
    );
    const least = Math.min(...distances);
    const row = rows[distances.indexOf(least)]!;
    if (least < 1.3 * Math.max(letter, row.height)) row.blots.push(blot);
  }
  return rows.sort((a, b) => a.baseline - b.baseline).map((row) => row.blots);
}
