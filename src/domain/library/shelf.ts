import { percentOf } from '@/core/numbers';

import type { Catalog } from '../catalog/catalog';
import type { Book } from '../catalog/schema';
import { ReadingIn } from '../reading/readingIn';
import type { ReadingState } from '../reading/record';
import { listSearch } from '../search/listSearch';

/** Pages that a shorter version no longer has do not count. */
export function shareRead(book: Book, reading: ReadingState | undefined): number {
  return percentOf(reading ? new ReadingIn(reading, book).pagesRead.size : 0, book.pages);
}

/** The book read last, of those that the catalog still has. */
export function lastRead(catalog: Catalog, readings: ReadingState[]) {
  let last: { book: Book; page: number } | undefined;
  let latest = '';
  for (const reading of readings) {
    const { bookId, updatedAt } = reading;
    const book = catalog.book(bookId);
    if (!book || (last && latest >= updatedAt)) continue;
    const inBook = new ReadingIn(reading, book);
    if (!inBook.isOnlyFollowed) [last, latest] = [{ book, page: inBook.resume.page }, updatedAt];
  }
  return last;
}

/** By title or author, the best first. */
export function titleSearch<T extends { title: string; author?: string }>(items: readonly T[]) {
  const search = listSearch(items, ({ title, author = '' }) => `${title} ${author}`);
  return (query: string): readonly T[] => search(query)?.map(({ item }) => item) ?? items;
}
