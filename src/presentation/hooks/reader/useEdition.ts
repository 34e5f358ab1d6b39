import type { Book } from '@/domain/catalog/schema';
import { bookToRead } from '@/domain/downloads/rules';

import { useAppSelector } from '../useAppSelector';

/** The edition to read: the downloaded one, until the catalog's is whole on the device. */
export function useEdition(book: Book): Book {
  return useAppSelector(({ downloads }) => bookToRead(book, downloads.get(book.id)));
}
