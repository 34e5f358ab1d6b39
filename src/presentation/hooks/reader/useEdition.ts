import type { Book } from '@/domain/catalog/schema';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** The edition to read: the downloaded one, until the catalog's is whole on the device. */
export function useEdition(book: Book): Book {
  const { media } = useServices();
  return useAppSelector(() => media.editionOf(book));
}
