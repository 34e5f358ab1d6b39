import { z } from 'zod';

import { indexAt } from './timeline';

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

/** A learner marks what has just been said, and a recogniser's cue may be a single word. */
const AROUND = { beforeSec: 2, afterSec: 4, silenceSec: 20 };

/** The words spoken at about this moment; empty in a long silence. */
export function wordsAround(cues: readonly Cue[], second: number): string {
  const last = indexAt(cues, second + AROUND.afterSec);
  const first = Math.max(0, indexAt(cues, second - AROUND.beforeSec));
  return cues
    .slice(first, last + 1)
    .filter(({ endSec }) => endSec > second - AROUND.silenceSec)
    .map(({ text }) => text)
    .join(' ');
}
