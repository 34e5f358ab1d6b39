import { z } from 'zod';

export const dailyStatSchema = z.object({
  /** The learner's local date. */
  date: z.iso.date(),
  listenSec: z.number().nonnegative(),
  /** The distinct pages read that day, by book. */
  pages: z.record(z.string(), z.array(z.int().positive())),
  lessonsCompleted: z.int().nonnegative(),
  /** Where the clock stood that day, so that a date skipped by crossing the date line is known. */
  utcOffsetMin: z.int(),
  /** Names this device's share of the day, so that a restore counts it once. */
  origin: z.string().optional(),
  /** The part of `listenSec` that restores brought in, by origin. */
  restoredSec: z.record(z.string(), z.number().nonnegative()).optional(),
});

export type DailyStat = z.infer<typeof dailyStatSchema>;

export function pagesReadOn(day: DailyStat): number {
  return Object.values(day.pages).reduce((sum, pages) => sum + pages.length, 0);
}
