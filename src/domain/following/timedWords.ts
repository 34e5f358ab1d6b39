import { z } from 'zod';

const second = z.number().nonnegative();

/** The file at a lesson's `wordsUrl`: what a machine heard, never to be quoted as the teacher's. */
export const timedWordsSchema = z.object({
  v: z.literal(1),
  /** In order of time, without overlaps; each is about a line long. */
  cues: z.array(z.object({ second, endSec: second, text: z.string() })),
  /** The version of the recording that its seconds are in. */
  recording: z.string().optional(),
});

export type TimedWords = z.infer<typeof timedWordsSchema>;
export type Cue = TimedWords['cues'][number];
