import { z } from 'zod';

import type { Book } from '../catalog/schema';

/** The file at a book's `outlineUrl`. */
export const bookOutlineSchema = z.object({
  v: z.literal(1),
  /** In reading order; `depth` counts from 0 and `page` from 1. */
  chapters: z.array(
    z.object({
      title: z.string(),
      page: z.int().positive(),
      depth: z.int(),
      /** Only for a chapter that a lesson names: the last page that the lesson reaches. */
      lastPage: z.int().optional(),
    }),
  ),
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

/** The file at a book's `secondTextUrl`. It serves to find and to follow, and is never shown. */
export const secondTextSchema = z.object({ v: z.literal(1), pages: z.array(z.string()) });

const fraction = z.number().min(0).max(1);

/** In fractions of the whole sheet as `<N>.webp` shows it, from its top left corner. */
export const boxSchema = z.object({ x: fraction, y: fraction, width: fraction, height: fraction });

const pageLayoutSchema = z.object({
  /** All of the sheet's print, with a little air around it. */
  crop: boxSchema,
  /** The crops of a sheet that holds two pages, the right one first. */
  halves: z.tuple([boxSchema, boxSchema]).optional(),
  /** Its picture is heavy, and has a lighter one to show first. */
  light: z.boolean().optional(),
});

/** The file at a book's `layoutUrl`. */
export const bookLayoutSchema = z.object({
  v: z.literal(1),
  pages: z.array(pageLayoutSchema),
  /** The file's page minus the number printed on it, or null where that is not certain. */
  printedOffset: z.int().nullable(),
  /** The text layer spells what the pages show, so it may be quoted. */
  soundText: z.boolean(),
});

/** Boxes are stored as whole numbers of this many parts of the sheet, which weighs less. */
export const BOX_PARTS = 10_000;
export const PAGES_IN_A_BOXES_FILE = 4;

const parts = z.int().min(0).max(BOX_PARTS);

/** `[text, x, y, width, height]` */
const wordSchema = z
  .tuple([z.string(), parts, parts, parts, parts])
  .transform(([text, x, y, width, height]) => ({
    text,
    box: {
      x: x / BOX_PARTS,
      y: y / BOX_PARTS,
      width: width / BOX_PARTS,
      height: height / BOX_PARTS,
    },
  }));

const lineSchema = z
  .object({
    /** In reading order: the rightmost first, in Arabic. */
    words: z.array(wordSchema).min(1),
    /** Another reading of the same line, where there is one that differs. */
    second: z.string().optional(),
  })
  .transform((line) => ({
    ...line,
    text: line.words.map(({ text }) => text).join(' '),
    box: boxAround(line.words.map(({ box }) => box)),
  }));

export const pageBoxesSchema = z.object({
  page: z.int().positive(),
  /** Words may be quoted only where this is `layer` and the layout says `soundText`. */
  source: z.enum(['layer', 'ocr']),
  /** The page's best single reading, in order. */
  lines: z.array(lineSchema),
});

/** A file in the folder at a book's `boxesUrl`: see `boxesPath`. */
export const bookBoxesSchema = z.object({ v: z.literal(1), pages: z.array(pageBoxesSchema) });

/** The same with its pages left unchecked, since all their words take more than a frame. */
export const unreadBoxesSchema = bookBoxesSchema.extend({
  pages: z.array(pageBoxesSchema.pick({ page: true }).loose()),
});

export type BookOutline = z.infer<typeof bookOutlineSchema>;
export type BookText = z.infer<typeof bookTextSchema>;
export type SecondText = z.infer<typeof secondTextSchema>;
export type Box = z.infer<typeof boxSchema>;
export type PageLayout = z.infer<typeof pageLayoutSchema>;
export type BookLayout = z.infer<typeof bookLayoutSchema>;
export type StoredBoxes = z.input<typeof bookBoxesSchema>;
export type BookBoxes = z.infer<typeof bookBoxesSchema>;
export type UnreadBoxes = z.infer<typeof unreadBoxesSchema>;
export type PageBoxes = BookBoxes['pages'][number];
export type Line = PageBoxes['lines'][number];
export type Word = Line['words'][number];

export const WHOLE_SHEET: Box = { x: 0, y: 0, width: 1, height: 1 };

/** The smallest box that holds all of these, of which there must be one at least. */
export function boxAround(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function pagePicturePath(book: Pick<Book, 'pagesUrl'>, page: number): string {
  return `${book.pagesUrl}/${page}.webp`;
}

/** The whole sheet too, but smaller. Only pages whose layout says `light` have one. */
export function lightPicturePath(book: Pick<Book, 'pagesUrl'>, page: number): string {
  return `${book.pagesUrl}/${page}-light.webp`;
}

/** The file that holds this page's boxes, named after the first of its pages. */
export function boxesPath(boxesUrl: string, page: number): string {
  return `${boxesUrl}/${page - ((page - 1) % PAGES_IN_A_BOXES_FILE)}.json`;
}

type BookFiles = Pick<Book, 'pages' | Extract<keyof Book, `${string}Url`>>;

/** Every file that reading and searching need offline. Together they weigh `downloadBytes`. */
export function bookFilePaths(book: BookFiles): string[] {
  const { pdfUrl, coverUrl, outlineUrl, textUrl, secondTextUrl, layoutUrl, boxesUrl } = book;
  const pages = Array.from({ length: book.pages }, (_, index) => index + 1);
  return [
    ...[pdfUrl, coverUrl, outlineUrl, textUrl, secondTextUrl ?? [], layoutUrl ?? []].flat(),
    ...pages.map((page) => pagePicturePath(book, page)),
    ...new Set(boxesUrl ? pages.map((page) => boxesPath(boxesUrl, page)) : []),
  ];
}
