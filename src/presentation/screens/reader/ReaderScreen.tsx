import type { Book } from '@/domain/catalog/schema';

import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { Screen } from '../../components/common/layout/Screen';
import { useBookToRead } from '../../hooks/downloads/useBookToRead';
import { useCatalog } from '../../hooks/useCatalog';
import type { ScreenProps } from '../../routes';
import { BookReader } from './BookReader';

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
  const edition = useBookToRead(book);
  return <BookReader key={`${book.id} ${edition.pdfUrl}`} book={edition} linkedPage={linkedPage} />;
}
