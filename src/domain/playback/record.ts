import { z } from 'zod';

import { returnPointSchema } from '../progress/record';

/** What has happened since the learner left the place where they were studying. */
const detourSchema = z.object({
  /**
   * `firm`: a seek or a note took them from a real place, and further ones do not replace it.
   * `loose`: they changed lessons, or had hardly begun, so the next seek may replace it.
   * `sleep`: the sleep timer began to fade.
   */
  kind: z.enum(['firm', 'loose', 'sleep']),
  from: returnPointSchema,
  /** The other lessons that it has touched, as they were before. */
  touched: z.array(returnPointSchema),
});

/** What the player holds between launches. */
export const listeningSchema = z.object({
  /** The lesson being studied. Playing a passage does not change it. */
  lessonId: z.string().nullable(),
  /** The learner closed the mini player. */
  closed: z.boolean().optional(),
  /** One at most, and above it one for sleep. */
  detours: z.array(detourSchema),
  /** Places that finished detours left behind, which no lesson would resume at. */
  returnPoints: z.array(returnPointSchema),
  /** Listening since the last long move, counted until the learner has settled. */
  heardSec: z.number().nonnegative(),
});

export type Detour = z.infer<typeof detourSchema>;
export type Listening = z.infer<typeof listeningSchema>;

export const NOT_LISTENING: Listening = {
  lessonId: null,
  detours: [],
  returnPoints: [],
  heardSec: 0,
};

const version1Schema = z.object({
  lessonId: z.string().nullable(),
  returnPoints: z
    .array(z.object({ reason: z.string(), lessonId: z.string(), positionSec: z.number() }))
    .default([]),
});

/** Version 1 kept one list of places, each with its reason, and offered the last. */
export function listeningFromVersion1(stored: unknown): Listening {
  const { lessonId, returnPoints } = version1Schema.parse(stored);
  const points = returnPoints.map(({ lessonId, positionSec }) => ({
    lessonId,
    timeSec: positionSec,
  }));
  // The place left for a note is the one really studied, unless the learner has slept since.
  const slept = returnPoints.at(-1)?.reason === 'sleep';
  const jump = returnPoints.findIndex(({ reason }) => reason === 'jump');
  const from = slept || jump < 0 ? points.at(-1) : points[jump];
  return {
    lessonId,
    detours: from ? [{ kind: slept ? 'sleep' : 'firm', from, touched: [] }] : [],
    returnPoints: points.filter((point) => point !== from),
    heardSec: 0,
  };
}
