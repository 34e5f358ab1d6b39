import { z } from 'zod';

import { bookSchema, lessonSchema } from '../catalog/schema';

const failureSchema = z.enum([
  'connection',
  'server',
  'wrong-file',
  'no-space',
  'storage',
  'missing',
]);

const bytes = z.int().nonnegative();

const lessonFilesSchema = lessonSchema.pick({ mapUrl: true, wordsUrl: true, soundUrl: true });

/** What a download holds: the media files of an item, as it was published at one time. */
const copySchema = z.object({
  /** The audio, PDF or video. */
  path: z.string(),
  sizeBytes: bytes,
  /** The small files beside it, such as a cover. */
  extras: z.array(z.string()),
  /** A book's folders of pictures and of boxes, whose files are too many to list here. */
  folders: z.array(z.string()),
  /** All of it together: as the catalog says, and as measured once it has arrived. */
  totalBytes: bytes,
  book: bookSchema.optional(),
  lessonFiles: lessonFilesSchema.optional(),
});

export const downloadSchema = z.object({
  itemId: z.string(),
  itemType: z.enum(['lesson', 'book', 'video']),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  /** 1 when done, else 0: a running download's progress is not stored. */
  progress: z.number().min(0).max(1),
  /** A file name: the folder's path changes when iOS updates the app. */
  localPath: z.string().nullable(),
  sizeBytes: bytes,
  error: failureSchema.nullable(),
  /** Kept here, since a download outlives an item that the catalog removes. */
  title: z.string(),
  /** Its place in the queue. */
  order: z.int(),
  /** It does not wait for Wi-Fi. */
  anyNetwork: z.boolean(),
  wanted: copySchema,
  /** The whole copy that stays in use until `wanted` has arrived. */
  previous: copySchema.optional(),
});

const firstCopySchema = copySchema
  .omit({ folders: true, totalBytes: true })
  .transform((copy) => ({ ...copy, folders: [], totalBytes: copy.sizeBytes }));

/** Version 1 called the wanted copy `edition`, and held no pictures of pages. */
export function downloadFromVersion1(stored: unknown): unknown {
  const { edition, ...rest } = z
    .looseObject({ edition: firstCopySchema, previous: firstCopySchema.optional() })
    .parse(stored);
  return { ...rest, wanted: edition };
}

export type Download = z.infer<typeof downloadSchema>;
export type Copy = z.infer<typeof copySchema>;
export type LessonFiles = z.infer<typeof lessonFilesSchema>;
export type Failure = z.infer<typeof failureSchema>;
export type ItemType = Download['itemType'];
