import dayjs from 'dayjs';

import { localDate } from './dates';
import type { DailyStat } from './record';

const HISTORY_DAYS = 30;

export interface DayMinutes {
  date: string;
  minutes: number;
}

/** Whole minutes of listening on each of the last 30 dates, oldest first and today last. */
export function recentMinutes(
  days: { get(date: string): DailyStat | undefined },
  nowMs: number,
): DayMinutes[] {
  const noon = dayjs(nowMs).hour(12);
  return Array.from({ length: HISTORY_DAYS }, (_, i) => {
    const date = localDate(noon.subtract(HISTORY_DAYS - 1 - i, 'day').valueOf());
    return { date, minutes: Math.floor((days.get(date)?.listenSec ?? 0) / 60) };
  });
}
