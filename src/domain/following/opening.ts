import type { Bookmark } from '../bookmarks/record';
import type { Book } from '../catalog/schema';
import { turnAt, type Turn } from './lessonMap';

export interface Opening {
  bookId: string;
  page: number;
  /** Its pages are to turn with the teacher. */
  guided: boolean;
}

/** Before the teacher has begun to read, the page at which he will. */
export function teachersPage(turns: Turn[], second: number): Turn | undefined {
  return turnAt({ turns }, Math.max(second, turns[0]?.second ?? 0));
}

/**
 * Where one of `books` opens from a moment of a lesson: at the teacher's page, or else at that of
 * the learner's nearest bookmark. Undefined leaves it to the learner's own place.
 */
export function openingOf(
  books: readonly Pick<Book, 'id'>[],
  second: number,
  { turns = [], marks }: { turns?: Turn[]; marks: readonly Bookmark[] },
): Opening | undefined {
  const isAmong = (bookId: string | null) => books.some(({ id }) => id === bookId);
  const turn = teachersPage(turns, second);
  if (turn && isAmong(turn.bookId)) return { bookId: turn.bookId, page: turn.page, guided: true };

  const distance = ({ timeSec }: Bookmark) => Math.abs((timeSec ?? 0) - second);
  const [mark] = marks
    .filter(({ bookId }) => isAmong(bookId))
    .sort((a, b) => distance(a) - distance(b));
  return mark?.bookId && mark.page
    ? { bookId: mark.bookId, page: mark.page, guided: false }
    : undefined;
}
