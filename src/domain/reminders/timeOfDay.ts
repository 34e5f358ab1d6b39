import { toWesternDigits } from '@/core/text/fold';

import { wallClock } from '../localTime';

/** HH:mm where the learner is. */
export function timeOfDay(instant: number | Date): string {
  return wallClock(instant.valueOf()).slice(11);
}

/** HH:mm from a 24-hour time as typed: 4:30, ٠٤:٣٠, 4.30, or 0430 on a keypad with no colon. */
export function parseTimeOfDay(text: string): string | undefined {
  const [, hours, minutes] =
    /^([01]?\d|2[0-3])[:.,٫ ]?([0-5]\d)$/.exec(toWesternDigits(text).trim()) ?? [];
  return hours && `${hours.padStart(2, '0')}:${minutes}`;
}
