import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { pageWithin } from '@/domain/reading/readingIn';

import { CatalogGate } from '../../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../../components/common/feedback/NotFoundView';
import { ScreenHeader } from '../../../components/common/layout/ScreenHeader';
import { useBookToRead } from '../../../hooks/downloads/useBookToRead';
import { useCatalog } from '../../../hooks/useCatalog';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../routes';
import { OriginalFile } from './OriginalFile';

/** The PDF itself, in the system's own viewer. */
export function OriginalScreen({ route: { params } }: ScreenProps<'Original'>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const book = useCatalog()?.book(params.id);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
    >
      <ScreenHeader back title={strings.reader.original.title} />
      {book ? (
        <Copy latest={book} page={params.page} />
      ) : (
        <CatalogGate>{() => <NotFoundView />}</CatalogGate>
      )}
    </View>
  );
}

function Copy({ latest, page }: { latest: Book; page: number | undefined }) {
  const { reading } = useServices();
  const [book] = useState(useBookToRead(latest));
  const [opening] = useState(() => pageWithin(book, page ?? reading.resumePage(book) ?? 1));
  return <OriginalFile book={book} page={opening} />;
}
