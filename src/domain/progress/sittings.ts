import type { LessonProgress, Sitting } from './record';

/** Less listening than this is a glance. */
const STUDY_SEC = 60;
/** A longer break begins another sitting. */
const BREAK_SEC = 60;

const secondsBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / 1000;
const total = (sittings: Sitting[]) => sittings.reduce((sum, { sec }) => sum + sec, 0);

/** Release 1.0.0 kept no sittings, and its furthest second is the nearest thing to them. */
export function sittingsOf({ sittings, updatedAt, maxPositionSec }: LessonProgress): Sitting[] {
  return sittings ?? [{ at: updatedAt, sec: maxPositionSec }];
}

/** Adds listening that has just ended, and forgets what came before the last minute of it. */
export function withSitting(progress: LessonProgress, { at, sec }: Sitting): Sitting[] {
  const sittings = sittingsOf(progress);
  const last = sittings.at(-1);
  const goesOn = last && secondsBetween(last.at, at) - sec < BREAK_SEC;
  const all = goesOn
    ? [...sittings.slice(0, -1), { at, sec: Math.min(STUDY_SEC, last.sec + sec) }]
    : [...sittings, { at, sec }];
  return all.filter((_, index) => total(all.slice(index + 1)) < STUDY_SEC);
}

/** Whether the lesson has had a minute of listening since `stamp`. */
export function hasStudiedSince(progress: LessonProgress | undefined, stamp: string): boolean {
  if (!progress) return false;
  const since = sittingsOf(progress).map(({ at, sec }) => ({
    at,
    sec: Math.max(0, Math.min(sec, secondsBetween(stamp, at))),
  }));
  return total(since) >= STUDY_SEC;
}
