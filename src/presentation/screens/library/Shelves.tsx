import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Book, Video } from '@/domain/catalog/schema';
import { titleSearch } from '@/domain/library/shelf';

import { Segmented } from '../../components/common/controls/Segmented';
import { NoResultsView, StateView } from '../../components/common/feedback/StateView';
import { NO_ANCHOR } from '../../components/common/layout/listAnchor';
import { LIST_PADDING } from '../../components/common/layout/Screen';
import { ContinueReadingHero } from '../../components/library/ContinueReading';
import { ClipRow } from '../../components/video/ClipRow';
import { useRefresh } from '../../hooks/useRefresh';
import { BookRow } from './BookRow';

const SHELVES = ['book', 'transcript', 'video'] as const;
const ICONS = { book: 'book', transcript: 'file-alt', video: 'film' } as const;

export function Shelves({ catalog, query }: { catalog: Catalog; query: string }) {
  const refresh = useRefresh();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('book');
  const searches = useMemo(
    () => ({
      book: titleSearch(catalog.books.filter(({ kind }) => kind === 'book')),
      transcript: titleSearch(catalog.books.filter(({ kind }) => kind === 'transcript')),
      video: titleSearch(catalog.videos),
    }),
    [catalog],
  );
  const options = SHELVES.map((value) => {
    const name = strings.library.shelves[value];
    // The counts show where else a search has found something.
    const label = query ? `${name} (${searches[value](query).length})` : name;
    return { value, label, testID: `shelf-${value}` };
  });
  return (
    <FlashList<Book | Video>
      data={searches[shelf](query)}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('pages' in item ? 'book' : 'video')}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {!query && <ContinueReadingHero />}
          <Segmented
            label={strings.tabs.library}
            options={options}
            value={shelf}
            onChange={setShelf}
          />
        </View>
      }
      ListEmptyComponent={
        query ? (
          <NoResultsView />
        ) : (
          <StateView
            icon={ICONS[shelf]}
            title={strings.library.empty[shelf]}
            hint={strings.library.emptyHint}
          />
        )
      }
      {...refresh}
    />
  );
}

function renderItem({ item }: { item: Book | Video }) {
  return (
    <View className="pb-2.5">
      {'pages' in item ? <BookRow book={item} /> : <ClipRow video={item} />}
    </View>
  );
}
