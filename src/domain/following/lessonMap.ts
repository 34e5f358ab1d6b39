import { z } from 'zod';

import type { Lesson } from '../catalog/schema';
import { boxSchema } from '../reading/bookFiles';
import { entryAt, indexAt } from './timeline';

const second = z.number().nonnegative();
const onPage = { bookId: z.string(), page: z.int().positive() };

/** The file at a lesson's `mapUrl`. Each list is in order of time. */
export const lessonMapSchema = z.object({
  v: z.literal(1),
  /** A turn holds until the next. Before the first, the teacher is on no page. */
  turns: z.array(z.object({ second, ...onPage })),
  chapters: z.array(z.object({ second, title: z.string() })),
  /** The lines that are surely being read aloud. */
  lines: z.array(z.object({ second, endSec: second, ...onPage, box: boxSchema })).default([]),
  /** The version of the recording that its seconds are in. */
  recording: z.string().optional(),
  /** The version of each book that its pages are in, by id. */
  books: z.record(z.string(), z.string()).optional(),
});

type PublishedMap = z.infer<typeof lessonMapSchema>;

/** `lacking` marks a page that the learner's copy of the book does not have. */
export type Turn = PublishedMap['turns'][number] & { lacking?: boolean };
export type LessonMap = Omit<PublishedMap, 'turns'> & { turns: Turn[] };
export type LessonChapter = LessonMap['chapters'][number];
export type ReadLine = LessonMap['lines'][number];
export type PageRange = NonNullable<Lesson['pageRanges']>[number];

export function turnAt(map: Pick<LessonMap, 'turns'>, second: number): Turn | undefined {
  const turn = entryAt(map.turns, second);
  return turn?.lacking ? undefined : turn;
}

/** A line's time is estimated, so it stays marked a little while its neighbour is. */
const LINE_MARGIN_SEC = { before: 0.5, after: 2 };

/** The lines being read at a moment: none while the teacher explains. */
export function linesAt(map: LessonMap, second: number): ReadLine[] {
  const turn = turnAt(map, second);
  const begun = indexAt(map.lines, second + LINE_MARGIN_SEC.before) + 1;
  return map.lines
    .slice(Math.max(0, begun - 3), begun)
    .filter(({ endSec }) => second < endSec + LINE_MARGIN_SEC.after)
    .filter(({ bookId, page }) => bookId === turn?.bookId && page === turn.page);
}

/** The first and last page of each book, in the order in which the lesson comes to them. */
export function pageRangesOf(turns: readonly Turn[]): PageRange[] {
  const ranges = new Map<string, PageRange>();
  for (const { bookId, page } of turns) {
    const { first = page, last = page } = ranges.get(bookId) ?? {};
    ranges.set(bookId, { bookId, first: Math.min(first, page), last: Math.max(last, page) });
  }
  return [...ranges.values()];
}
