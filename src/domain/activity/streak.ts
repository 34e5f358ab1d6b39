import { utcOffsetMin } from '../localTime';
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

/** A later date comes from a clock that was wrong, unless the learner has since flown west. */
function hasBeenLived(day: Day, today: Day): boolean {
  const flewWest = day.utcOffsetMin > today.utcOffsetMin;
  return dayNumber(day.date) - dayNumber(today.date) <= (flewWest ? 1 : 0);
}

/** A day with no study yet does not break the current streak. */
export function streaks(days: DailyStat[], nowMs: number): { current: number; longest: number } {
  const today = { date: localDate(nowMs), utcOffsetMin: utcOffsetMin(nowMs) };
  const studied = days
    .filter((day) => hasBeenLived(day, today))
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
  return { current: last && follows(last, today) ? run : 0, longest };
}
