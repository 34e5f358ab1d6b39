import { useMemo } from 'react';

import type { Lesson } from '@/domain/catalog/schema';
import { lessonsNear } from '@/domain/following/explanations';

import { useHeldLesson } from '../player/usePlayback';
import { useReader } from '../reader/useReader';
import { useCatalog } from '../useCatalog';
import { useLessonMap, useLessonMaps } from './useLessonMap';

/** The lesson in the player, if the open book is its text or transcript, and its map. */
export function useLessonOfBook() {
  const { book } = useReader();
  const catalog = useCatalog();
  const held = useHeldLesson();
  const lesson = held && catalog?.isTextOf(held, book) ? held : undefined;
  const { map } = useLessonMap(lesson);
  const leads = map?.turns.some(({ bookId, lacking }) => bookId === book.id && !lacking);
  return { lesson, map, leads: Boolean(leads) };
}

/** The lessons that may explain these pages of the open book, with their maps. */
export function useLessonsOnPages(pages: readonly number[]) {
  const { book } = useReader();
  const catalog = useCatalog();
  const lessons = useMemo((): Lesson[] => {
    const published = catalog?.book(book.id);
    if (!catalog || !published) return [];
    const all = catalog.lessonsOfBook(published);
    const near = pages.flatMap((page) =>
      lessonsNear(all, published, { page, version: book.pdfUrl }),
    );
    return all.filter((lesson) => near.includes(lesson));
  }, [catalog, book, pages]);
  return useLessonMaps(lessons);
}
