import dayjs from 'dayjs';

/** YYYY-MM-DD where the learner is. */
export function localDate(instant: number | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Counts calendar dates, so a day of 23 or 25 hours is still one. */
export function dayNumber(date: string): number {
  return Date.parse(date) / 86_400_000;
}

/** Cuts a stretch of time at each local midnight. */
export function splitAtMidnight(fromMs: number, toMs: number): { startMs: number; sec: number }[] {
  const parts = [];
  for (let startMs = fromMs; startMs < toMs;) {
    // Not a day added to the start: tomorrow may lack this hour, as in Greenland in spring.
    const midnight = dayjs(startMs).hour(12).add(1, 'day').startOf('day').valueOf();
    const endMs = Math.min(toMs, midnight);
    parts.push({ startMs, sec: (endMs - startMs) / 1000 });
    startMs = endMs;
  }
  return parts;
}
