import { addDays, DAY_MS, instantAt, wallClock } from '../localTime';

/** YYYY-MM-DD where the learner is. */
export function localDate(instant: number | string): string {
  return wallClock(new Date(instant).getTime()).slice(0, 10);
}

/** Counts calendar dates, so a day of 23 or 25 hours is still one. */
export function dayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Cuts a stretch of time at each local midnight. */
export function splitAtMidnight(fromMs: number, toMs: number): { startMs: number; sec: number }[] {
  const parts = [];
  for (let startMs = fromMs; startMs < toMs;) {
    const midnight = instantAt(addDays(localDate(startMs), 1), '00:00');
    const endMs = midnight > startMs ? Math.min(toMs, midnight) : toMs;
    parts.push({ startMs, sec: (endMs - startMs) / 1000 });
    startMs = endMs;
  }
  return parts;
}
