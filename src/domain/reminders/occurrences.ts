import { localDate } from '../activity/dates';
import { addDays, instantAt, timeZoneName, weekdayOf } from '../localTime';
import { dawnOn } from './dawn';
import type { Coordinates } from './ports';
import type { FajrSettings, Reminder } from './record';

const DAYS_AHEAD = 7;
/** An offset or a far-off place can move a time into a neighbouring date. */
const SPARE_DAYS = 2;

/** Where Fajr is calculated for. Undefined means that the entered time is used. */
export function coordinatesInUse({ mode, lat, lng }: FajrSettings): Coordinates | undefined {
  return mode === 'calculated' && lat !== null && lng !== null ? { lat, lng } : undefined;
}

/** Fajr is calculated for a place in another time zone than the one that the learner is now in. */
export function hasTravelled(fajr: FajrSettings): boolean {
  const { timeZone } = fajr;
  return Boolean(coordinatesInUse(fajr) && timeZone && timeZone !== timeZoneName());
}

/** The instants at which a reminder falls in the seven days after `afterMs`, in order. */
export function occurrences(reminder: Reminder, fajr: FajrSettings, afterMs: number): number[] {
  const today = localDate(afterMs);
  return Array.from({ length: DAYS_AHEAD + 2 * SPARE_DAYS }, (_, i) => {
    const date = addDays(today, i - SPARE_DAYS);
    return { weekday: weekdayOf(date), at: instantOn(date, reminder, fajr) };
  })
    .filter(({ at }) => at > afterMs)
    .slice(0, DAYS_AHEAD)
    .filter(({ weekday }) => reminder.weekdays.includes(weekday))
    .map(({ at }) => at);
}

function instantOn(date: string, { kind, time }: Reminder, fajr: FajrSettings): number {
  const entered = instantAt(date, time);
  if (kind === 'study') return entered;
  const coordinates = coordinatesInUse(fajr);
  const day = new Date(`${date}T12:00`);
  return (coordinates ? dawnOn(day, coordinates, fajr.method) : entered) + fajr.offsetMin * 60_000;
}
