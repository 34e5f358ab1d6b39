import type { Book } from '@/domain/catalog/schema';
import { isTextOf } from '@/domain/reading/margin';

import { useAddBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

/** Marks a page, with the moment of the lesson at hand if that lesson is about this book. */
export function useMarkPage(book: Book, page: number) {
  const { playback } = useServices();
  const addBookmark = useAddBookmark();
  const lessonId = useAppSelector((state) => state.playback.lessonId);
  const lesson = useCatalog()?.lesson(lessonId ?? '');
  const related = lesson !== undefined && isTextOf(lesson, book);
  const here = { bookId: book.id, page };
  return {
    /** For the mini player, whose bookmark takes the page under the same condition. */
    sharedPage: related ? here : undefined,
    mark() {
      const moment = lesson && { lessonId: lesson.id, timeSec: Math.floor(playback.positionSec()) };
      if (related) addBookmark({ page: here, moment });
      else addBookmark({ page: here }, { offeredMoment: moment });
    },
  };
}
