import type { DailyStat } from '../activity/record';

export function isSame(a: unknown, b: unknown): boolean {
  return canonical(a) === canonical(b);
}

/** Two devices' listening adds up, and one device's counts once however often it arrives. */
export function mergeDay(own: DailyStat, other: DailyStat): DailyStat {
  const shares = sharesOf(own);
  for (const [origin, sec] of sharesOf(other)) {
    shares.set(origin, Math.max(sec, shares.get(origin) ?? 0));
  }
  const listenSec = toMillisecond(sum(shares.values()));
  shares.delete(own.origin ?? '');
  const restored = [...shares].filter(([, sec]) => sec > 0);

  const pages = new Map(Object.entries(own.pages));
  for (const [bookId, read] of Object.entries(other.pages)) {
    pages.set(bookId, union(pages.get(bookId) ?? [], read));
  }
  return {
    ...own,
    listenSec,
    restoredSec: restored.length > 0 ? Object.fromEntries(restored) : undefined,
    pages: Object.fromEntries(pages),
    // Both sides may have completed the same lesson.
    lessonsCompleted: Math.max(own.lessonsCompleted, other.lessonsCompleted),
  };
}

/** What the learner chose on this device stands. The backup fills in what is still the default. */
export function mergeChoices<T extends object>(own: T, other: T, defaults: T): T {
  const merged = { ...own };
  for (const name of Object.keys(other) as (keyof T)[]) {
    if (isSame(own[name], defaults[name])) merged[name] = other[name];
  }
  return merged;
}

function sharesOf({ origin = '', listenSec, restoredSec = {} }: DailyStat): Map<string, number> {
  const ownSec = Math.max(0, toMillisecond(listenSec - sum(Object.values(restoredSec))));
  return new Map([...Object.entries(restoredSec), [origin, ownSec]]);
}

/** The first list, untouched, where it already has them all. */
function union(a: number[], b: number[]): number[] {
  const all = new Set([...a, ...b]);
  return all.size === new Set(a).size ? a : [...all].sort((x, y) => x - y);
}

function canonical(value: unknown): string {
  return JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => (a < b ? -1 : 1)))
      : part,
  );
}

const sum = (values: Iterable<number>) => [...values].reduce((total, value) => total + value, 0);
const toMillisecond = (sec: number) => Math.round(sec * 1000) / 1000;
