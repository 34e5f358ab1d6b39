import { z } from 'zod';

import type { Book } from '../catalog/schema';

/** The file at a book's `outlineUrl`. */
export const bookOutlineSchema = z.object({
  v: z.literal(1),
  /** In reading order; `depth` counts from 0 and `page` from 1. */
  chapters: z.array(z.object({ title: z.string(), page: z.int().positive(), depth: z.int() })),
  /** The printed label of each page, or null where the PDF has none. */
  labels: z.array(z.string()).nullable(),
  /** Width ÷ height of each page as displayed, after its rotation. */
  aspects: z.array(z.number().positive()),
});

/** The file at a book's `textUrl`. */
export const bookTextSchema = z.object({
  v: z.literal(1),
  /** Whether the pages were also read by OCR. */
  ocr: z.boolean(),
  pages: z.array(z.object({ layer: z.string(), ocr: z.string() })),
});

export type BookOutline = z.infer<typeof bookOutlineSchema>;
export type BookText = z.infer<typeof bookTextSchema>;

export function pagePicturePath(book: Pick<Book, 'pagesUrl'>, page: number): string {
  return `${book.pagesUrl}/${page}.webp`;
}
