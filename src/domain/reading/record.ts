import { z } from 'zod';

export const readingStateSchema = z.object({
  bookId: z.string(),
  lastPage: z.int().positive(),
  pagesRead: z.array(z.int().positive()),
  updatedAt: z.iso.datetime(),
});

export type ReadingState = z.infer<typeof readingStateSchema>;
