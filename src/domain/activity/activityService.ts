import type { LearnerRecords } from '../learnerRecords';
import { utcOffsetMin } from '../localTime';
import type { Clock } from '../ports';
import { localDate, splitAtMidnight } from './dates';
import type { DailyStat } from './record';

/** Keeps each day's figures. */
export class ActivityService {
  constructor(private readonly deps: { records: LearnerRecords; clock: Clock; newId(): string }) {}

  /** Counts a stretch of wall-clock time during which audio played. */
  addListening(fromMs: number, toMs: number): void {
    for (const { startMs, sec } of splitAtMidnight(fromMs, toMs)) {
      this.changeDay(startMs, (day) => ({
        listenSec: Math.round((day.listenSec + sec) * 1000) / 1000,
      }));
    }
  }

  addPage(bookId: string, page: number): void {
    this.changeDay(this.deps.clock.now(), ({ pages }) => ({
      pages: { ...pages, [bookId]: [...new Set([...(pages[bookId] ?? []), page])] },
    }));
  }

  countCompletion(atMs: number, by: 1 | -1): void {
    this.changeDay(atMs, (day) => ({ lessonsCompleted: Math.max(0, day.lessonsCompleted + by) }));
  }

  private changeDay(atMs: number, change: (day: DailyStat) => Partial<DailyStat>): void {
    const date = localDate(atMs);
    const origin = this.deps.newId();
    const empty = {
      date,
      listenSec: 0,
      pages: {},
      lessonsCompleted: 0,
      utcOffsetMin: utcOffsetMin(atMs),
      origin,
    };
    void this.deps.records.days.update(date, (day = empty) => ({ ...day, ...change(day) }));
  }
}
