import { clamp, percentOf } from '@/core/numbers';
import { foldArabic } from '@/core/text/fold';

import type { Catalog } from '../catalog/catalog';
import type { Book } from '../catalog/schema';
import type { ReadingState } from '../reading/record';

/** Pages that a shorter edition no longer has do not count. */
export function shareRead(book: Book, reading: ReadingState | undefined): number {
  return percentOf(reading?.pagesRead.filter((page) => page <= book.pages).length ?? 0, book.pages);
}

/** The book read last, of those that the catalog still has. */
export function lastRead(catalog: Catalog, readings: ReadingState[]) {
  let last: { book: Book; page: number; updatedAt: string } | undefined;
  for (const { bookId, lastPage, updatedAt } of readings) {
    const book = catalog.book(bookId);
    if (!book || (last && last.updatedAt >= updatedAt)) continue;
    last = { book, page: clamp(lastPage, 1, book.pages), updatedAt };
  }
  return last;
}

/** Folds the titles once, and finds those that hold every word of a query. */
export function titleSearch<T extends { title: string }>(items: readonly T[]) {
  let titles: string[] | undefined;
  return (query: string): readonly T[] => {
    const words = foldArabic(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    titles ??= items.map(({ title }) => foldArabic(title));
    return items.filter((_, i) => words.every((word) => titles?.[i]?.includes(word)));
  };
}
