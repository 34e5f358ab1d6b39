import { dawnOn } from './dawn';
import type { Coordinates } from './ports';
import type { FajrSettings, Reminder } from './record';
import { atTime } from './timeOfDay';

const DAYS_AHEAD = 7;
/** An offset or a far-off place can move a time into a neighbouring date. */
const SPARE_DAYS = 2;

/** Where Fajr is calculated for. Undefined means that the entered time is used. */
export function coordinatesInUse({ mode, lat, lng }: FajrSettings): Coordinates | undefined {
  return mode === 'calculated' && lat !== null && lng !== null ? { lat, lng } : undefined;
}

/** The instants at which a reminder falls in the seven days after `afterMs`, in order. */
export function occurrences(reminder: Reminder, fajr: FajrSettings, afterMs: number): number[] {
  const today = new Date(afterMs);
  return Array.from({ length: DAYS_AHEAD + 2 * SPARE_DAYS }, (_, i) => {
    const day = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + i - SPARE_DAYS,
      12,
    );
    return { weekday: day.getDay(), at: instantOn(day, reminder, fajr) };
  })
    .filter(({ at }) => at > afterMs)
    .slice(0, DAYS_AHEAD)
    .filter(({ weekday }) => reminder.weekdays.includes(weekday))
    .map(({ at }) => at);
}

function instantOn(day: Date, { kind, time }: Reminder, fajr: FajrSettings): number {
  const entered = atTime(day, time).getTime();
  if (kind === 'study') return entered;
  const coordinates = coordinatesInUse(fajr);
  return (coordinates ? dawnOn(day, coordinates, fajr.method) : entered) + fajr.offsetMin * 60_000;
}
