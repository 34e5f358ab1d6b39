import { z } from 'zod';

import { bookSchema } from '@/domain/catalog/schema';

/** The catalog fields that come from a PDF itself. */
export const preparedBookSchema = bookSchema
  .pick({
    ...{ pages: true, sizeBytes: true, downloadBytes: true, pdfUrl: true, coverUrl: true },
    ...{ pagesUrl: true, outlineUrl: true, textUrl: true, secondTextUrl: true },
    ...{ layoutUrl: true, boxesUrl: true },
  } as const)
  .extend({ lacksOcr: z.boolean() });

export type PreparedBook = z.infer<typeof preparedBookSchema>;
