import { z } from 'zod';

import { recentStudySchema, withPagesRead } from './recentStudy';

const page = z.int().positive();
/** The PDF whose pages are meant. Records of 1.0.0 have none, and are dated by `updatedAt`. */
const version = z.string().optional();
const zoom = z.number().min(1).optional();

/** The point of the sheet, in fractions of it, that lay at the top right of the screen. */
const spotSchema = z.object({ x: z.number(), y: z.number() });
const keptPlaceSchema = z.object({ page, spot: spotSchema.optional(), version });

export const readingStateSchema = z.object({
  bookId: z.string(),
  /** The PDF that `lastPage` and `pagesRead` count in. */
  version,
  lastPage: page,
  spot: spotSchema.optional(),
  pagesRead: z.array(page),
  /** The pages read in each other version. */
  readElsewhere: z.record(z.string(), z.array(page)).optional(),
  /** The place that a jump left. While it is `held` the learner has not settled, and jumps keep it. */
  returnTo: keptPlaceSchema.extend({ held: z.boolean() }).optional(),
  /** The places that are offered after that one, the latest first. */
  returnLater: z.array(keptPlaceSchema).optional(),
  /** The pages read since the last jump, until they are enough to settle. */
  readSinceJump: z.array(page).optional(),
  recentStudy: recentStudySchema.optional(),
  /** A page that is read twice running counts once as study. */
  lastStudied: page.optional(),
  /** The printed number minus the page's number in the file, as the learner gave it for a scan. */
  printedOffset: z.int().optional(),
  /** The page on which the learner set `printedOffset`. */
  printedOn: z.object({ page, version }).optional(),
  numbering: z.enum(['file', 'printed']).optional(),
  /** A phone on its side has large print already, so it keeps a zoom of its own. */
  zoom: z.object({ upright: zoom, sideways: zoom }).optional(),
  /** Pages are shown with their margins. */
  wholePage: z.boolean().optional(),
  updatedAt: z.iso.datetime(),
});

export type ReadingState = z.infer<typeof readingStateSchema>;
export const readingMigrations = [
  (old: ReadingState): ReadingState => ({
    ...old,
    // Version 1 kept only one stamp, so all of its pages are taken to be that recent.
    recentStudy: withPagesRead([], old.updatedAt, old.pagesRead.length),
  }),
];

export type Spot = z.infer<typeof spotSchema>;
export type KeptPlace = z.infer<typeof keptPlaceSchema>;
export type Numbering = NonNullable<ReadingState['numbering']>;
export type BookLook = Pick<ReadingState, 'numbering' | 'zoom' | 'wholePage'>;
