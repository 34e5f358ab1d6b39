import dayjs from 'dayjs';

import { dayNumber, localDate } from './dates';
import { pagesReadOn, type DailyStat } from './record';

const STUDY_DAY_SEC = 60;
/** A clock that jumps this far ahead has crossed the date line, and a date was never lived. */
const DATE_LINE_JUMP_MIN = 12 * 60;

type Day = Pick<DailyStat, 'date' | 'utcOffsetMin'>;

function follows(earlier: Day, later: Day): boolean {
  const skipped = later.utcOffsetMin - earlier.utcOffsetMin >= DATE_LINE_JUMP_MIN ? 1 : 0;
  return dayNumber(later.date) - dayNumber(earlier.date) <= 1 + skipped;
}

/** A day with no study yet does not break the current streak. */
export function streaks(days: DailyStat[], nowMs: number): { current: number; longest: number } {
  const studied = days
    .filter((day) => day.listenSec >= STUDY_DAY_SEC || pagesReadOn(day) > 0)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  let run = 0;
  let longest = 0;
  let last: Day | undefined;
  for (const day of studied) {
    run = last && follows(last, day) ? run + 1 : 1;
    longest = Math.max(longest, run);
    last = day;
  }
  const today = { date: localDate(nowMs), utcOffsetMin: dayjs(nowMs).utcOffset() };
  return { current: last && follows(last, today) ? run : 0, longest };
}
