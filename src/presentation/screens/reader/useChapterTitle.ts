import type { Book } from '@/domain/catalog/schema';

export function useChapterTitle(_book: Book, _page: number): string | undefined {
  return undefined;
}
