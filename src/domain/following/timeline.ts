export interface Timed {
  second: number;
}

/** The last entry that has begun by `second`, in a list that is in order of time; else -1. */
export function indexAt(entries: readonly Timed[], second: number): number {
  let [begun, ahead] = [-1, entries.length];
  while (ahead - begun > 1) {
    const middle = (begun + ahead) >> 1;
    if ((entries[middle]?.second ?? Infinity) <= second) begun = middle;
    else ahead = middle;
  }
  return begun;
}

export function entryAt<T extends Timed>(entries: readonly T[], second: number): T | undefined {
  return entries[indexAt(entries, second)];
}
