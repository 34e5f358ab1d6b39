import { z } from 'zod';

export const downloadSchema = z.object({
  itemId: z.string(),
  itemType: z.enum(['lesson', 'book', 'video']),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  progress: z.number().min(0).max(1),
  /** A file name: the folder's path changes when iOS updates the app. */
  localPath: z.string().nullable(),
  sizeBytes: z.int().nonnegative(),
  error: z.string().nullable(),
});

export type Download = z.infer<typeof downloadSchema>;
export type ItemType = Download['itemType'];
