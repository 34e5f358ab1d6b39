import { foldArabic } from '@/core/text/fold';
import {
  pageRangesOf,
  turnAt,
  type LessonChapter,
  type LessonMap,
} from '@/domain/following/lessonMap';
import type { BookOutline, Line } from '@/domain/reading/bookFiles';

import { toLetters } from './align/letters';
import type { TypedLine } from './typedChapters';
import { ANNOUNCED_SEC } from './typedPages';

type Entry = BookOutline['chapters'][number];

export interface Heading {
  title: string;
  page: number;
  /** How far down the sheet it is printed, where other text comes first. */
  top?: number;
}

const GRAM = 3;
/** A running head and a page number come before a heading that opens its page. */
const LINES_ABOVE_THE_TEXT = 2;
/** A scanner's outline is a few entries such as «بداية الكتاب», or one «Page 7» for each page. */
const POOR_OUTLINE = { entries: 3, pagesAnEntry: 25 };

export const namesAChapter = ({ title }: Entry) =>
  /\p{Script=Arabic}{2}/u.test(title.replace(/(ال)?صفحة|\p{N}/gu, ''));

export function locateHeading({ title, page }: Entry, lines: readonly Line[]): Heading {
  const letters = toLetters(title).slice(0, 20);
  const grams = Array.from(letters.slice(GRAM - 1), (_, at) => letters.slice(at, at + GRAM));
  const found = lines.findIndex(({ text }) => {
    const line = toLetters(text);
    return grams.filter((gram) => line.includes(gram)).length > grams.length * 0.7;
  });
  return { title, page, top: found > LINES_ABOVE_THE_TEXT ? lines[found]?.box.y : undefined };
}

/** The headings of one book that a lesson passes, each at the moment when it first does. */
export function headingsPassed(
  { turns: allTurns, lines }: Pick<LessonMap, 'turns' | 'lines'>,
  bookId: string,
  headings: readonly Heading[],
): LessonChapter[] {
  const turns = allTurns.filter((turn) => turn.bookId === bookId);
  return headings.flatMap(({ title, page, top }) => {
    const onPage = lines.filter((line) => line.bookId === bookId && line.page === page);
    const reached =
      top === undefined || onPage.length === 0
        ? turns.find((turn) => turn.page === page)
        : onPage.find(({ box }) => box.y + box.height / 2 >= top);
    const stepped = turns.find(
      (turn, at) => turn.page === page + 1 && turns[at - 1]?.page === page,
    );
    const second = Math.min(reached?.second ?? Infinity, stepped?.second ?? Infinity);
    return second < Infinity ? { second, title } : [];
  });
}

/** The page of each chapter that a lesson names, where the teacher is plainly on one by then. */
export function pagesOfChapters(
  { turns, lines, chapters }: LessonMap,
  typed: readonly TypedLine[],
) {
  const ranges = pageRangesOf(turns);
  const sightings = [...turns, ...lines].sort((a, b) => a.second - b.second);
  return chapters.flatMap(({ second, title }, at) => {
    const until = Math.min(second + ANNOUNCED_SEC, chapters[at + 1]?.second ?? Infinity);
    const seen = typed.some((line) => line.page && line.second === second)
      ? turnAt({ turns }, second)
      : sightings.find((it) => it.second >= second && it.second < until);
    const range = ranges.find(({ bookId }) => bookId === seen?.bookId);
    return seen && range
      ? { title, bookId: seen.bookId, page: seen.page, lastPage: range.last }
      : [];
  });
}

/** A poor outline with the chapters that lessons name. Undefined where it gains nothing. */
export function enrichedOutline(
  outline: BookOutline,
  named: Omit<Entry, 'depth'>[],
): BookOutline | undefined {
  const own = outline.chapters;
  const enough = Math.max(POOR_OUTLINE.entries, outline.aspects.length / POOR_OUTLINE.pagesAnEntry);
  if (own.filter(namesAChapter).length >= enough) return undefined;

  const known = new Set(own.map(({ title }) => foldArabic(title)));
  const added: Entry[] = [];
  for (const { title, page, lastPage } of named) {
    const before = added.at(-1);
    // A chapter that takes two lessons is named in both.
    if (before && foldArabic(before.title) === foldArabic(title)) before.lastPage = lastPage;
    else if (!known.has(foldArabic(title))) {
      // Beside the entry before it, so that none of the book's own becomes its child.
      const depth = own.filter((entry) => entry.page <= page).at(-1)?.depth ?? 0;
      added.push({ title, page, depth, lastPage });
    }
  }
  if (added.length === 0) return undefined;
  return { ...outline, chapters: [...own, ...added].sort((a, b) => a.page - b.page) };
}
