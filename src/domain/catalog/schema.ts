import { z } from 'zod';

export const WAVEFORM_PEAKS = 200;

const id = z.string().regex(/^[\w-]{1,64}$/);
const count = z.int().nonnegative();
const page = z.int().positive();
const stamp = z.iso.datetime();
// Root-relative, so that a catalog can never send the app to another host.
const mediaPath = z.string().regex(/^\/media(\/[\w-][\w.-]*)+$/);

const item = { id, updatedAt: stamp };
const orderedItem = { ...item, title: z.string().min(1), order: count };

/** The seconds or pages `first` to `last` of one version lie `by` later in the next. */
const stretchSchema = z.object({ first: z.number(), last: z.number(), by: z.number() });

const earlierVersionSchema = z.object({
  /** The media path of its audio or PDF, which may no longer be served. */
  version: z.string(),
  /** Its seconds or pages. */
  length: count,
  /** When the next version took its place. */
  until: stamp,
  /** What the next version still has of it. Empty if no shift fits. */
  kept: z.array(stretchSchema),
});

/** Oldest first. Missing from an item whose audio or PDF has never changed. */
const earlier = z.array(earlierVersionSchema).optional();

export const trackSchema = z.object({ ...orderedItem, description: z.string() });

export const sectionSchema = z.object({
  ...orderedItem,
  trackId: id,
  teacher: z.string().optional(),
  description: z.string().optional(),
  coverUrl: mediaPath.optional(),
  /** More lessons are coming. */
  ongoing: z.boolean().optional(),
});

export const lessonSchema = z.object({
  ...orderedItem,
  sectionId: id,
  durationSec: count,
  audioUrl: mediaPath,
  sizeBytes: count,
  waveform: z.array(z.number().min(0).max(1)).length(WAVEFORM_PEAKS),
  termIds: z.array(id),
  /** JSON: its chapters, and the page that it is on at each moment. */
  mapUrl: mediaPath.optional(),
  /** JSON: its timed words. */
  wordsUrl: mediaPath.optional(),
  /** JSON: its fine peaks and its pauses. */
  soundUrl: mediaPath.optional(),
  /** The pages that it explains, in each volume. */
  pageRanges: z.array(z.object({ bookId: id, first: page, last: page })).optional(),
  earlier,
});

export const bookSchema = z.object({
  ...orderedItem,
  kind: z.enum(['book', 'transcript']).catch('book'),
  pdfUrl: mediaPath,
  pages: z.int().positive(),
  sizeBytes: count,
  /** The lesson that this is a transcript of. */
  lessonId: id.optional(),
  /** The section that explains this text. */
  sectionId: id.optional(),
  author: z.string().optional(),
  /** The printed edition, in the publisher's words. */
  edition: z.string().optional(),
  coverUrl: mediaPath,
  /** A folder: the picture of page N is `<pagesUrl>/<N>.webp`. */
  pagesUrl: mediaPath,
  /** JSON: the outline, printed page labels and page shapes. */
  outlineUrl: mediaPath,
  /** JSON: the searchable text of each page. */
  textUrl: mediaPath,
  /** JSON: a second OCR reading of each page. */
  secondTextUrl: mediaPath.optional(),
  /** JSON: each page's crop, the printed numbering, and whether the text may be quoted. */
  layoutUrl: mediaPath.optional(),
  /** A folder: the boxes of lines and words, a few pages to a file. */
  boxesUrl: mediaPath.optional(),
  /** All that a download holds; `sizeBytes` is the PDF alone. */
  downloadBytes: count.optional(),
  earlier,
});

export const videoSchema = z.object({
  ...orderedItem,
  videoUrl: mediaPath,
  thumbUrl: mediaPath,
  durationSec: count,
  sizeBytes: count,
});

export const termSchema = z.object({
  ...item,
  term: z.string().min(1),
  normalized: z.string(),
  definition: z.string(),
});

/** Each kind as `removed` names it, with the reply's field that lists it. */
export const CATALOG_LISTS = {
  track: 'tracks',
  section: 'sections',
  lesson: 'lessons',
  book: 'books',
  video: 'videos',
  term: 'terms',
} as const;

const CATALOG_KINDS = Object.keys(CATALOG_LISTS) as CatalogKind[];

export const catalogReplySchema = z.object({
  catalogId: id,
  syncedAt: stamp,
  /** The publish that these changes follow. If it is not the one asked for, a restore lost that one. */
  changesAfter: stamp.optional(),
  /** True for the bundled sample, which the app labels as such. */
  sample: z.boolean().default(false),
  tracks: z.array(trackSchema),
  sections: z.array(sectionSchema),
  lessons: z.array(lessonSchema),
  books: z.array(bookSchema),
  videos: z.array(videoSchema),
  terms: z.array(termSchema),
  // A later server may remove kinds that this app has never held.
  removed: z
    .array(z.looseObject({ kind: z.string() }))
    .transform((all) => all.filter(({ kind }) => Object.hasOwn(CATALOG_LISTS, kind)))
    .pipe(z.array(z.looseObject({ kind: z.enum(CATALOG_KINDS), id }))),
});

/** The catalog without its glossary and waveforms, which are most of its size. */
export const briefReplySchema = catalogReplySchema.omit({ terms: true }).extend({
  brief: z.literal(true),
  lessons: z.array(lessonSchema.omit({ waveform: true })),
});

export type CatalogKind = keyof typeof CATALOG_LISTS;
export type CatalogReply = z.infer<typeof catalogReplySchema>;
export type BriefReply = z.infer<typeof briefReplySchema>;
export type Track = z.infer<typeof trackSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type PublishedLesson = z.infer<typeof lessonSchema>;
/** A lesson as the app holds it: its waveform is read only when needed. */
export type Lesson = Omit<PublishedLesson, 'waveform'>;
export type Book = z.infer<typeof bookSchema>;
export type Video = z.infer<typeof videoSchema>;
export type Term = z.infer<typeof termSchema>;
export type Stretch = z.infer<typeof stretchSchema>;
export type EarlierVersion = z.infer<typeof earlierVersionSchema>;
