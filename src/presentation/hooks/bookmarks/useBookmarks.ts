import type { Bookmark } from '@/domain/bookmarks/record';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

// The index is brought up to date before the store hears of a change.

/** By time. The list keeps its identity until one of them changes. */
export function useLessonBookmarks(lessonId: string): readonly Bookmark[] {
  const { index } = useServices().bookmarks;
  return useAppSelector(() => index.lessons.of(lessonId));
}

/** By page, then time. The list keeps its identity until one of them changes. */
export function useBookBookmarks(bookId: string): readonly Bookmark[] {
  const { index } = useServices().bookmarks;
  return useAppSelector(() => index.books.of(bookId));
}
