import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Book } from '@/domain/catalog/schema';

import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { Screen } from '../../components/common/layout/Screen';
import { useBookToRead, useLacksPictures } from '../../hooks/downloads/useBookToRead';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import type { ScreenProps } from '../../routes';
import { BookReader } from './BookReader';
import type { Link } from './usePlace';

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>) {
  const book = useCatalog()?.book(params.id);
  if (book) return <Copy latest={book} link={params} />;
  return (
    <Screen>
      <CatalogGate>{() => <NotFoundView />}</CatalogGate>
    </Screen>
  );
}

function Copy({ latest, link }: { latest: Book; link: Link }) {
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const inFront = useIsFocused();
  const book = useBookToRead(latest);
  const online = useAppSelector((state) => state.connection.online);
  const onlyPdf = useLacksPictures(book.id) && !online;
  useEffect(() => {
    if (onlyPdf && inFront) navigation.replace('Original', { id: book.id, page: link.page });
  }, [onlyPdf, inFront, navigation, book.id, link.page]);
  return <BookReader key={`${book.id} ${book.pdfUrl}`} book={book} link={link} />;
}
