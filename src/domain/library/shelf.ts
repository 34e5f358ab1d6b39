import { percentOf } from '@/core/numbers';
import { foldArabic } from '@/core/text/fold';

import type { Catalog } from '../catalog/catalog';
import type { Book } from '../catalog/schema';
import { ReadingIn } from '../reading/readingIn';
import type { ReadingState } from '../reading/record';

/** Pages that a shorter version no longer has do not count. */
export function shareRead(book: Book, reading: ReadingState | undefined): number {
  return percentOf(reading ? new ReadingIn(reading, book).pagesRead.size : 0, book.pages);
}

/** The book read last, of those that the catalog still has. */
export function lastRead(catalog: Catalog, readings: ReadingState[]) {
  let last: { book: Book; page: number; updatedAt: string } | undefined;
  for (const reading of readings) {
    const { bookId, updatedAt } = reading;
    const book = catalog.book(bookId);
    if (!book || (last && last.updatedAt >= updatedAt)) continue;
    last = { book, page: new ReadingIn(reading, book).resume.page, updatedAt };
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
