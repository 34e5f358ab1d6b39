import type { Book } from '@/domain/catalog/schema';
import { bookToRead, lacksPictures } from '@/domain/downloads/rules';

import { useAppSelector } from '../useAppSelector';

/** The book as it was downloaded, until the catalog's is whole on the device. */
export function useBookToRead(book: Book): Book {
  return useAppSelector(({ downloads, connection }) =>
    bookToRead(book, downloads.get(book.id), connection.online),
  );
}

/** Whether the book was downloaded without the pictures of its pages, and still waits for them. */
export function useLacksPictures(bookId: string): boolean {
  return useAppSelector(({ downloads }) => lacksPictures(downloads.get(bookId)));
}
