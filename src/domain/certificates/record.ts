import { z } from 'zod';

export const certificateSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  trackTitle: z.string(),
  name: z.string(),
  issuedAt: z.iso.datetime(),
  number: z.string(),
  totalSec: z.int().nonnegative(),
  filePath: z.string().nullable(),
});

export type Certificate = z.infer<typeof certificateSchema>;
