import { useNavigation } from '@react-navigation/native';

import type { Book, Lesson } from '@/domain/catalog/schema';
import { openingOf } from '@/domain/following/opening';

import { useLessonBookmarks } from '../bookmarks/useBookmarks';
import { useServices } from '../useServices';
import { useLessonMap } from './useLessonMap';

/**
 * Gives a function that opens one of `books` from the lesson in the player. It returns false where
 * nothing says which of several volumes is meant.
 */
export function useOpenText(lesson: Lesson): (books: readonly Book[]) => boolean {
  const navigation = useNavigation();
  const { playback } = useServices();
  const { map, isLoading } = useLessonMap(lesson);
  const marks = useLessonBookmarks(lesson.id);
  // The reader goes on from the lesson's first page as soon as the map has come.
  const firstPages = lesson.pageRanges?.map(({ bookId, first }) => ({
    second: 0,
    bookId,
    page: first,
  }));

  return (books) => {
    const turns = isLoading ? firstPages?.slice(0, 1) : map?.turns;
    const opening = openingOf(books, playback.positionSec(), { turns, marks });
    const id = opening?.bookId ?? (books.length === 1 ? books[0]?.id : undefined);
    if (!id) return false;
    const guided = opening?.guided || undefined;
    navigation.navigate('Reader', { id, page: opening?.page, guided }, { pop: true });
    return true;
  };
}
