import { z } from 'zod';

import type { Moment } from '../moment';

/** A moment in a lesson, a page of a book, or both. The titles let it outlive either. */
export const bookmarkSchema = z
  .object({
    id: z.string(),
    lessonId: z.string().nullable(),
    timeSec: z.int().nonnegative().nullable(),
    bookId: z.string().nullable(),
    page: z.int().positive().nullable(),
    note: z.string(),
    titles: z.object({
      track: z.string().optional(),
      section: z.string().optional(),
      lesson: z.string().optional(),
      book: z.string().optional(),
    }),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    ({ lessonId, timeSec, bookId, page }) =>
      (lessonId === null) === (timeSec === null) &&
      (bookId === null) === (page === null) &&
      (lessonId !== null || bookId !== null),
  );

export type Bookmark = z.infer<typeof bookmarkSchema>;

export interface BookmarkAnchor {
  moment?: Moment;
  page?: { bookId: string; page: number };
}
