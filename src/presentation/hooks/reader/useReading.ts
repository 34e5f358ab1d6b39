import type { Book } from '@/domain/catalog/schema';
import { ReadingIn } from '@/domain/reading/readingIn';

import { useAppSelector } from '../useAppSelector';
import { useCatalog } from '../useCatalog';

/** One value of a book's reading record, in the pages of this copy. Undefined if never opened. */
export function useReading<T extends number | boolean | undefined>(
  book: Book,
  pick: (reading: ReadingIn) => T,
): T | undefined {
  const latest = useCatalog()?.book(book.id) ?? book;
  return useAppSelector(({ reading }) => {
    const stored = reading.get(book.id);
    return stored && pick(new ReadingIn(stored, latest, book));
  });
}
