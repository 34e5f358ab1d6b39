import { z } from 'zod';

export const certificateSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  trackTitle: z.string(),
  /** The track's lessons at the time, by which it is found again. 1.0.0 kept none. */
  lessonIds: z.array(z.string()).optional(),
  name: z.string(),
  issuedAt: z.iso.datetime(),
  /** The local date on which the last lesson was finished. Without it, the is shown. */
  completedOn: z.iso.date().optional(),
  number: z.string(),
  totalSec: z.int().nonnegative(),
  /** Always null: the file is made afresh for each save, and the app keeps no copy. */
  filePath: z.string().nullable(),
});

export type Certificate = z.infer<typeof certificateSchema>;
