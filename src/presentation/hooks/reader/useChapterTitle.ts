import type { Book } from '@/domain/catalog/schema';
import { chapterAt } from '@/domain/reading/chapters';

import { useOutline } from './useBookFiles';
import { useBookToRead } from '../downloads/useBookToRead';

export function useChapterTitle(book: Book, page: number): string | undefined {
  const outline = useOutline(useBookToRead(book)).data;
  return outline && chapterAt(outline.chapters, page)?.title;
}
