import { z } from 'zod';

const returnPointSchema = z.object({
  /**
   * `jump`: left for a note or link. `displaced`: the saved place of a lesson that a jump went
   * into. `scrub`: left by a scrub. `sleep`: where the sleep timer began to fade.
   */
  reason: z.enum(['jump', 'displaced', 'scrub', 'sleep']),
  lessonId: z.string(),
  positionSec: z.int().nonnegative(),
  /** Where the jump that displaced it landed. */
  landedSec: z.int().nonnegative().optional(),
});

/** What the player holds between launches. */
export const listeningSchema = z.object({
  lessonId: z.string().nullable(),
  /** Places to go back to. The last is offered first. */
  returnPoints: z.array(returnPointSchema).default([]),
});

export type ReturnPoint = z.infer<typeof returnPointSchema>;
export type Listening = z.infer<typeof listeningSchema>;

export const NOT_LISTENING: Listening = { lessonId: null, returnPoints: [] };
