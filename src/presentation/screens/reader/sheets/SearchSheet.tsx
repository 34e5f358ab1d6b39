import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { Text, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';
import type { BookSearch, SearchCoverage, SearchHit } from '@/domain/reading/search/bookSearch';

import { SearchField } from '../../../components/common/controls/SearchField';
import { Touchable } from '../../../components/common/controls/Touchable';
import { AppText } from '../../../components/common/display/AppText';
import { Notice } from '../../../components/common/feedback/Notice';
import { NoResultsView, StateView } from '../../../components/common/feedback/StateView';
import { Card } from '../../../components/common/layout/Card';
import { NO_ANCHOR } from '../../../components/common/layout/listAnchor';
import { LIST_PADDING } from '../../../components/common/layout/Screen';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { useBookText } from '../../../hooks/reader/useBookFiles';
import { FileGate } from './FileGate';

const words = strings.reader.search;

interface Props {
  book: Book;
  chapters: readonly Chapter[];
  /** What was searched for last, so that the next hit is two taps away. */
  lastQuery: string;
  onClose(query: string, page?: number): void;
}

export function SearchSheet({ book, chapters, lastQuery, onClose }: Props) {
  const file = useBookText(book);
  const [query, setQuery] = useState(lastQuery);
  const searched = useDeferredValue(query);
  return (
    <Sheet tall title={words.title} onClose={() => onClose(query)}>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus={lastQuery === ''}
          placeholder={words.field}
          value={query}
          onChangeText={setQuery}
          testID="reader-search-input"
        />
      </View>
      <FileGate file={file}>
        {({ search }) =>
          search.coverage.source === 'none' ? (
            <StateView icon="image" tint="muted" title={words.none} hint={words.noneHint} />
          ) : (
            <Hits {...{ search, chapters }} query={searched} onOpen={(to) => onClose(query, to)} />
          )
        }
      </FileGate>
    </Sheet>
  );
}

function describe({ source, pagesWithoutText }: SearchCoverage): string {
  const origin = source === 'layer' ? words.layer : words.ocr;
  return pagesWithoutText > 0 ? `${origin} ${words.without(pagesWithoutText)}` : origin;
}

interface HitsProps {
  search: BookSearch;
  query: string;
  chapters: readonly Chapter[];
  onOpen(page: number): void;
}

function Hits({ search, query, chapters, onOpen }: HitsProps) {
  const hits = useMemo(() => search.find(query), [search, query]);
  return (
    <FlashList
      data={hits}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Notice message={describe(search.coverage)} testID="search-coverage" />
          {hits.length > 0 && (
            <AppText variant="label" tone="secondary" aria-live="polite" className="px-1">
              {words.found(hits.length)}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        query.trim() === '' ? (
          <StateView icon="search" title={words.prompt} hint={words.promptHint} />
        ) : (
          <NoResultsView />
        )
      }
      renderItem={({ item }) => (
        <HitRow
          hit={item}
          chapter={chapterAt(chapters, item.page)?.title}
          onPress={() => onOpen(item.page)}
        />
      )}
    />
  );
}

function HitRow({ hit, chapter, onPress }: { hit: SearchHit; chapter?: string; onPress(): void }) {
  return (
    <Card className="mb-2">
      <Touchable onPress={onPress} testID="search-hit" className="rounded-2xl px-4 py-2.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" tone="primary">
            {strings.reader.page(hit.page)}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1} className="flex-1">
            {` ${chapter ?? ''} `}
          </AppText>
          {hit.fromOcr && (
            <AppText variant="tiny" tone="secondary">
              {words.fromOcr}
            </AppText>
          )}
        </View>
        <AppText numberOfLines={3}>
          {hit.before}
          <Text className="bg-mark-tint font-strong text-mark">{hit.match}</Text>
          {hit.after}
        </AppText>
      </Touchable>
    </Card>
  );
}
