import { z } from 'zod';

import { bookSchema } from '../catalog/schema';

const failureSchema = z.enum([
  'connection',
  'server',
  'wrong-file',
  'no-space',
  'storage',
  'missing',
]);

/** One published version of an item, as the media files that it is made of. */
const editionSchema = z.object({
  /** The audio, PDF or video. */
  path: z.string(),
  sizeBytes: z.int().nonnegative(),
  /** A book's cover, outline and text, or a clip's thumbnail. */
  extras: z.array(z.string()),
  book: bookSchema.optional(),
});

export const downloadSchema = z.object({
  itemId: z.string(),
  itemType: z.enum(['lesson', 'book', 'video']),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  /** 1 when done, else 0: a running download's progress is not stored. */
  progress: z.number().min(0).max(1),
  /** A file name: the folder's path changes when iOS updates the app. */
  localPath: z.string().nullable(),
  sizeBytes: z.int().nonnegative(),
  error: failureSchema.nullable(),
  /** Kept here, since a download outlives an item that the catalog removes. */
  title: z.string(),
  /** Its place in the queue. */
  order: z.int(),
  /** The learner chose not to wait for Wi-Fi. */
  anyNetwork: z.boolean(),
  edition: editionSchema,
  /** The whole copy that stays in use until `edition` has arrived. */
  previous: editionSchema.optional(),
});

export type Download = z.infer<typeof downloadSchema>;
export type Edition = z.infer<typeof editionSchema>;
export type Failure = z.infer<typeof failureSchema>;
export type ItemType = Download['itemType'];
