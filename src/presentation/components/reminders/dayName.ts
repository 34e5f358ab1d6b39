import { strings } from '@/core/strings';
import { dayNumber, localDate } from '@/domain/activity/dates';
import { weekdayOf } from '@/domain/localTime';

/** Today, tomorrow, or the weekday of an instant in the coming week. */
export function dayName(instant: number, nowMs: number): string {
  const date = localDate(instant);
  const daysAhead = dayNumber(date) - dayNumber(localDate(nowMs));
  const { today, tomorrow } = strings.reminders;
  return [today, tomorrow][daysAhead] ?? strings.calendar.weekdays[weekdayOf(date)] ?? '';
}
