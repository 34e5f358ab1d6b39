import { strings } from '@/core/strings';
import { dayNumber, localDate } from '@/domain/activity/dates';

/** Today, tomorrow, or the weekday of an instant in the coming week. */
export function dayName(instant: number, nowMs: number): string {
  const daysAhead = dayNumber(localDate(instant)) - dayNumber(localDate(nowMs));
  const { today, tomorrow } = strings.reminders;
  return (
    [today, tomorrow][daysAhead] ?? strings.calendar.weekdays[new Date(instant).getDay()] ?? ''
  );
}
