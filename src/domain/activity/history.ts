import { addDays } from '../localTime';
import { localDate } from './dates';
import type { DailyStat } from './record';

const HISTORY_DAYS = 30;

export interface DayMinutes {
  date: string;
  seconds: number;
  /** Whole ones. Add up the seconds, not these. */
  minutes: number;
}

/** The listening on each of the last 30 dates, oldest first and today last. */
export function recentMinutes(
  days: { get(date: string): DailyStat | undefined },
  nowMs: number,
): DayMinutes[] {
  const today = localDate(nowMs);
  return Array.from({ length: HISTORY_DAYS }, (_, i) => {
    const date = addDays(today, i + 1 - HISTORY_DAYS);
    const seconds = days.get(date)?.listenSec ?? 0;
    return { date, seconds, minutes: Math.floor(seconds / 60) };
  });
}

/** The whole minutes of all these days together, and how many of the days had any listening. */
export function totalOf(history: DayMinutes[]): { minutes: number; days: number } {
  const seconds = history.reduce((sum, day) => sum + day.seconds, 0);
  return {
    minutes: Math.floor(seconds / 60),
    days: history.filter((day) => day.seconds > 0).length,
  };
}
