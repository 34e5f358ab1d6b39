import { z } from 'zod';

import type { Version } from '../catalog/versions';
import type { Moment } from '../moment';
import { boxSchema, type Box } from '../reading/bookFiles';

/** فائدة, تعريف, دليل and إشكال. The first is the default. */
export const MARK_KINDS = ['benefit', 'definition', 'evidence', 'question'] as const;

/** A moment or a passage of a lesson, a page of a book or some of its lines, or both. */
export const bookmarkSchema = z
  .object({
    id: z.string(),
    lessonId: z.string().nullable(),
    /** A whole second, or for a passage a tenth, since its ends lie in short pauses. */
    timeSec: z.number().nonnegative().nullable(),
    endSec: z.number().optional(),
    /** The recording that the seconds are of. A mark of 1.0.0 is dated by `createdAt` instead. */
    lessonVersion: z.string().optional(),
    bookId: z.string().nullable(),
    page: z.int().positive().nullable(),
    /** The marked lines, on the whole sheet, so that no crop moves them. */
    area: z.array(boxSchema).min(1).optional(),
    bookVersion: z.string().optional(),
    note: z.string(),
    /** What the note said before an edit that the learner has not confirmed. */
    previousNote: z.string().optional(),
    kind: z.enum(MARK_KINDS).optional(),
    /** Only for a mark whose kind is a question. */
    answered: z.boolean().optional(),
    /** The ids of the marks that it has taken in, by which a backup may still know them. */
    mergedIds: z.array(z.string()).optional(),
    /** They let it outlive its lesson and its book. */
    titles: z.object({
      track: z.string().optional(),
      section: z.string().optional(),
      teacher: z.string().optional(),
      lesson: z.string().optional(),
      book: z.string().optional(),
    }),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    ({ lessonId, timeSec, endSec, bookId, page, area }) =>
      (lessonId === null) === (timeSec === null) &&
      (bookId === null) === (page === null) &&
      (lessonId !== null || bookId !== null) &&
      (endSec === undefined || (timeSec !== null && endSec > timeSec)) &&
      (area === undefined || page !== null),
  );

/** A change to the bookmark's format needs a migration of this kind too. */
export const deletedMarkSchema = z.object({
  bookmark: bookmarkSchema,
  deletedAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type DeletedMark = z.infer<typeof deletedMarkSchema>;
export type MarkKind = (typeof MARK_KINDS)[number];

/** With an end, a passage. */
export interface MarkedMoment extends Moment {
  endSec?: number;
}

export interface MarkedPage {
  bookId: string;
  page: number;
  area?: Box[];
  /** The PDF that the page is of. Without it, the one in use. */
  version?: Version;
}

export interface BookmarkAnchor {
  moment?: MarkedMoment;
  page?: MarkedPage;
}

export function kindOf({ kind }: Bookmark): MarkKind {
  return kind ?? 'benefit';
}

export function isUnwritten({ note }: Bookmark): boolean {
  return note.trim() === '';
}
