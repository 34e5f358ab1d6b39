import { z } from 'zod';

export const lessonProgressSchema = z.object({
  lessonId: z.string(),
  positionSec: z.int().nonnegative(),
  /** The furthest second reached while audio played. */
  maxPositionSec: z.int().nonnegative(),
  completed: z.boolean(),
  completedAt: z.iso.datetime().nullable(),
  manual: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;
