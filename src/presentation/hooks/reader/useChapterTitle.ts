import type { Book } from '@/domain/catalog/schema';
import { chapterAt } from '@/domain/reading/chapters';

import { useOutline } from './useBookFiles';
import { useEdition } from './useEdition';

export function useChapterTitle(book: Book, page: number): string | undefined {
  const outline = useOutline(useEdition(book)).data;
  return outline && chapterAt(outline.chapters, page)?.title;
}
