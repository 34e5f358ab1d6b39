import type { Range } from '@/core/text/spelling';

import { costOfExtra, costOfMissing, costOfReading } from './confusions';

/** A cell holds a cost above these bits, and in them where its match began. */
const START_BITS = 16;
const LONGEST_STRETCH = 2 ** START_BITS - 2;
const SPACE = 32;

export type StretchFinder = (
  spelled: string,
  within: Range,
) => (Range & { cost: number }) | undefined;

/** Finds the stretch that differs least from `typed`, if by no more than `allowed`. */
export function closestStretch(typed: string, allowed: number): StretchFinder {
  const rows = typed.length;
  const tooCostly = (allowed + 1) << START_BITS;
  const missing = Int32Array.from(typed, (_, at) => costOfMissing(typed, at) << START_BITS);
  const column = new Int32Array(rows + 1);

  /** For a letter of the text: its cost against each typed letter, and then as an extra one. */
  const costsByCode = new Map<number, Int32Array>();
  function learnCosts(code: number): Int32Array {
    const found = String.fromCharCode(code);
    const costs = new Int32Array(rows + 1);
    for (let at = 0; at < rows; at++) costs[at] = costOfReading(typed, at, found) << START_BITS;
    costs[rows] = costOfExtra(typed, found) << START_BITS;
    costsByCode.set(code, costs);
    return costs;
  }

  return (spelled, within) => {
    const from = Math.max(0, within.start) - 1;
    const to = Math.min(spelled.length, within.end, from + LONGEST_STRETCH);
    let [best, bestEnd] = [tooCostly, 0];
    // Only the rows up to `live` can still be within the allowance (Ukkonen's cut-off).
    let live = 0;
    column.fill(tooCostly)[0] = 0;
    for (let at = from; at <= to; at++) {
      const code = at < 0 || at === spelled.length ? SPACE : spelled.charCodeAt(at);
      const costs = costsByCode.get(code) ?? learnCosts(code);
      const extra = costs[rows]!;
      let diagonal = column[0]!;
      let above = (column[0] = at + 1 - from);
      const reached = live;
      live = 0;
      for (let row = 0; row < rows && (row <= reached || above < tooCostly); row++) {
        const left = column[row + 1]!;
        let cell = diagonal + costs[row]!;
        if (left + extra < cell) cell = left + extra;
        above += missing[row]!;
        if (cell < above) above = cell;
        if (above < tooCostly) live = row + 1;
        else above = tooCostly;
        column[row + 1] = above;
        diagonal = left;
      }
      if (live === rows && above < best) [best, bestEnd] = [above, at + 1];
    }
    if (best === tooCostly) return undefined;

    let start = Math.max(0, from + (best % 2 ** START_BITS));
    let end = Math.min(bestEnd, spelled.length);
    if (spelled[start] === ' ') start++;
    if (spelled[end - 1] === ' ') end--;
    return { start, end, cost: best >> START_BITS };
  };
}
