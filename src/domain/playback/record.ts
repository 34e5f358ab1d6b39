import { z } from 'zod';

/** What the player holds between launches. */
export const listeningSchema = z.object({
  lessonId: z.string().nullable(),
});

export type Listening = z.infer<typeof listeningSchema>;

export const NOT_LISTENING: Listening = { lessonId: null };
