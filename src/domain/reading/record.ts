import { z } from 'zod';

const page = z.int().positive();

export const readingStateSchema = z.object({
  bookId: z.string(),
  lastPage: page,
  pagesRead: z.array(page),
  /** The page that a jump left. `held` is set by a jump to revise, and later jumps keep it. */
  returnTo: z.object({ page, held: z.boolean() }).optional(),
  /** The printed number minus the page's number in the file, as the learner gave it for a scan. */
  printedOffset: z.int().optional(),
  updatedAt: z.iso.datetime(),
});

export type ReadingState = z.infer<typeof readingStateSchema>;
