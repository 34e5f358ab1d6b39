import type { Book } from '@/domain/catalog/schema';

import { CatalogGate } from '../../components/CatalogGate';
import { NotFoundView } from '../../components/NotFoundView';
import { Screen } from '../../components/Screen';
import { useCatalog } from '../../hooks/useCatalog';
import type { ScreenProps } from '../../routes';
import { BookReader } from './BookReader';
import { useEdition } from './useEdition';

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>) {
  const book = useCatalog()?.book(params.id);
  if (book) return <Edition book={book} linkedPage={params.page} />;
  return (
    <Screen>
      <CatalogGate>{() => <NotFoundView />}</CatalogGate>
    </Screen>
  );
}

function Edition({ book, linkedPage }: { book: Book; linkedPage: number | undefined }) {
  const edition = useEdition(book);
  return <BookReader key={`${book.id} ${edition.pdfUrl}`} book={edition} linkedPage={linkedPage} />;
}
