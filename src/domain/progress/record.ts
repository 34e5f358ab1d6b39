import { z } from 'zod';

const second = z.int().nonnegative();

/** `sec` seconds of listening that ended at `at`. */
const sittingSchema = z.object({ at: z.iso.datetime(), sec: z.number().nonnegative() });

export const lessonProgressSchema = z.object({
  lessonId: z.string(),
  positionSec: second,
  /** The version that `positionSec` is a second of. Without it, `updatedAt` dates the record. */
  version: z.string().optional(),
  /** The furthest second reached while audio played. */
  maxPositionSec: second,
  maxVersion: z.string().optional(),
  completed: z.boolean(),
  completedAt: z.iso.datetime().nullable(),
  manual: z.boolean(),
  /** The last minute of listening, by which a restore tells study from a glance. */
  sittings: z.array(sittingSchema).optional(),
  updatedAt: z.iso.datetime(),
});

/** A lesson's progress as it stood at `stamp`, to go back to. */
export const returnPointSchema = z.object({
  lessonId: z.string(),
  timeSec: second,
  furthestSec: second.optional(),
  /** The recording that `timeSec` and `furthestSec` are seconds of. */
  version: z.string().optional(),
  stamp: z.iso.datetime().optional(),
  /** The lesson is being visited for a note, and gets this place back when it is left. */
  visited: z.boolean().optional(),
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;
export type Sitting = z.infer<typeof sittingSchema>;
export type ReturnPoint = z.infer<typeof returnPointSchema>;
