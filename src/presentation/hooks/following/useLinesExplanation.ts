import { useMemo } from 'react';

import { explanationOfLine } from '@/domain/following/explanations';

import { useReader, type PageArea } from '../reader/useReader';
import { useLessonsOnPages } from './useLessonsOfBook';

/** Where the teacher reads the first of these lines, or the one nearest to it. */
export function useLinesExplanation({ page, boxes: [box] = [] }: PageArea) {
  const { book } = useReader();
  const lessons = useLessonsOnPages(useMemo(() => [page], [page]));
  const y = box ? box.y + box.height / 2 : 0;
  return explanationOfLine(lessons, { bookId: book.id, page, y });
}
