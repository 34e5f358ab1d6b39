import { DAY_MS } from '../localTime';

/** When this device first heard of each lesson that was published after its first sync. */
export type Arrivals = Record<string, number>;

/** A visit of a few seconds should not use the mark up. */
const NEW_FOR_MS = 7 * DAY_MS;

export function isRecent(arrivedAt: number | undefined, now: number): boolean {
  return arrivedAt !== undefined && now - arrivedAt < NEW_FOR_MS;
}

export function withArrivals(
  earlier: Arrivals,
  known: ReadonlyMap<string, unknown>,
  changed: ReadonlyMap<string, unknown>,
  now: number,
): Arrivals {
  const kept = Object.entries(earlier).filter(([, arrivedAt]) => isRecent(arrivedAt, now));
  const added = [...changed].filter(([id, lesson]) => lesson && !known.has(id));
  return Object.fromEntries([...kept, ...added.map(([id]) => [id, now] as const)]);
}
