import type { Book, Lesson } from '../catalog/schema';
import { carry, type Version } from '../catalog/versions';
import type { LessonMap } from './lessonMap';

/** One stretch of a lesson that is spent on a page. */
export interface Explanation {
  lesson: Lesson;
  second: number;
  endSec: number;
}

export interface MappedLesson {
  lesson: Lesson;
  map: LessonMap;
}

/** Beside a stretch three times as long, a short one is only the page being read through. */
const READ_THROUGH_SHARE = 1 / 3;
/** A pause for breath comes before a line, and its first word is often misheard. */
const BEFORE_A_LINE_SEC = 1;

const lengthOf = ({ second, endSec }: Explanation) => endSec - second;

/** Those whose maps are worth fetching for a page of one version of the book. */
export function lessonsNear(
  lessons: readonly Lesson[],
  book: Book,
  { page, version }: { page: number; version: Version },
): Lesson[] {
  const { at } = carry(book, page, { version });
  return lessons.filter(({ pageRanges }) =>
    pageRanges?.some(({ bookId, first, last }) => bookId === book.id && first <= at && at <= last),
  );
}

/** In the order of the lessons, then of time. */
export function explanationsOf(
  lessons: readonly MappedLesson[],
  place: { bookId: string; page: number },
): Explanation[] {
  return lessons.flatMap(({ lesson, map: { turns } }) =>
    turns.flatMap(({ second, bookId, page, lacking }, at) =>
      bookId === place.bookId && page === place.page && !lacking
        ? { lesson, second, endSec: turns[at + 1]?.second ?? Math.max(second, lesson.durationSec) }
        : [],
    ),
  );
}

/** Where the explaining begins. */
export function mainExplanation<T extends Explanation>(explanations: readonly T[]): T | undefined {
  const longest = Math.max(...explanations.map(lengthOf));
  return explanations.find((it) => lengthOf(it) >= longest * READ_THROUGH_SHARE);
}

/**
 * The reading of the line nearest to `y`, a fraction of the sheet's height. Of several readings,
 * the one in the longest stretch is the one that he stops to explain.
 */
export function explanationOfLine(
  lessons: readonly MappedLesson[],
  place: { bookId: string; page: number; y: number },
): Explanation | undefined {
  const explanations = explanationsOf(lessons, place);
  const readings = explanations.flatMap((within) => {
    const lines = lessons.find(({ lesson }) => lesson === within.lesson)?.map.lines ?? [];
    return lines
      .filter(({ second }) => second >= within.second && second < within.endSec)
      .map(({ second, box }) => {
        const distance = Math.abs(box.y + box.height / 2 - place.y);
        return { within, second, distance };
      });
  });
  const [nearest] = readings.sort(
    (a, b) => a.distance - b.distance || lengthOf(b.within) - lengthOf(a.within),
  );
  if (!nearest) return mainExplanation(explanations);
  const { within, second } = nearest;
  return { ...within, second: Math.max(within.second, second - BEFORE_A_LINE_SEC) };
}
