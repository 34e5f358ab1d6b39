import type { Mark } from '@/domain/bookmarks/mark';

import { useAppSelector } from '../useAppSelector';

/** By time, in the seconds of the recording in use. The list changes only when one of them does. */
export function useLessonBookmarks(lessonId: string): readonly Mark[] {
  return useAppSelector((state) => state.marks.lessons.of(lessonId));
}

/** By page, in the pages of the PDF in use. The list changes only when one of them does. */
export function useBookBookmarks(bookId: string): readonly Mark[] {
  return useAppSelector((state) => state.marks.books.of(bookId));
}
