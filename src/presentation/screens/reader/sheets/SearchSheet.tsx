import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { createMatcher, MAX_QUERY_LENGTH } from '@/domain/search/matching/matcher';
import { findInText, type PageResult } from '@/domain/search/results';
import type { TextIndex } from '@/domain/search/textIndex';

import { SearchField } from '../../../components/common/controls/SearchField';
import { AppText } from '../../../components/common/display/AppText';
import { Notice } from '../../../components/common/feedback/Notice';
import { NoResultsView, StateView } from '../../../components/common/feedback/StateView';
import { NO_ANCHOR } from '../../../components/common/layout/listAnchor';
import { LIST_PADDING } from '../../../components/common/layout/Screen';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { PageHitCard } from '../../../components/search/PageHitCard';
import { useReader } from '../../../hooks/reader/useReader';
import { useSliced } from '../../../hooks/search/useSliced';
import { useTextIndex } from '../../../hooks/search/useTextIndexes';
import { useServices } from '../../../hooks/useServices';
import { FileGate } from './FileGate';

const words = strings.reader.search;
/** The list lays out every item that it is given, so a keystroke hands it only the first. */
const FIRST_SHOWN = 30;

interface Props {
  /** What was searched for last, so that another hit is two taps away. */
  lastQuery: string;
  onClose(query: string): void;
}

export function SearchSheet({ lastQuery, onClose }: Props) {
  const { search } = useServices();
  const [first] = useState(() => search.trail.get().current?.query ?? lastQuery);
  // Not state, so that a keystroke does not draw the whole sheet again.
  const typed = useRef(first);
  return (
    <Sheet tall title={words.title} onClose={() => onClose(typed.current)}>
      <BookSearch {...{ first, onClose }} onType={(text) => (typed.current = text)} />
    </Sheet>
  );
}

interface BookSearchProps extends Pick<Props, 'onClose'> {
  first: string;
  onType(text: string): void;
}

function BookSearch({ first, onType, onClose }: BookSearchProps) {
  const { book } = useReader();
  const [query, setQuery] = useState(first);
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus={first === ''}
          placeholder={words.field}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            onType(text);
          }}
          testID="reader-search-input"
        />
      </View>
      <FileGate file={useTextIndex(book)}>
        {(index) => <Hits {...{ index, query, onClose }} />}
      </FileGate>
    </>
  );
}

interface HitsProps extends Pick<Props, 'onClose'> {
  index: TextIndex;
  query: string;
}

function Hits({ index, query, onClose }: HitsProps) {
  const { book } = useReader();
  const pages = useMemo(() => index.countPages(), [index]);
  const { value: results, isWorking } = useSliced(
    useMemo(() => {
      const matcher = createMatcher(query);
      return matcher && (() => findInText(book, index, matcher));
    }, [book, index, query]),
  );
  if (pages.withText === 0 && !results?.length) {
    return <StateView icon="image" tint="muted" title={words.none} hint={words.noneHint} />;
  }
  const origin = pages.quotable * 2 > pages.withText ? words.layer : words.ocr;
  const lacking = book.pages - pages.withText;
  const coverage = lacking > 0 ? `${origin} ${words.without(lacking)}` : origin;
  return (
    <View className="flex-1" aria-busy={isWorking} testID="search-hits">
      <HitList {...{ results, coverage, onClose }} />
    </View>
  );
}

interface ListProps extends Pick<Props, 'onClose'> {
  /** Undefined until something has been searched for. */
  results: PageResult[] | undefined;
  coverage: string;
}

const HitList = memo(function HitList({ results, coverage, onClose }: ListProps) {
  const { search } = useServices();
  const { book, jumpTo } = useReader();
  const list = useRef<FlashListRef<PageResult>>(null);
  const [wholeOf, showWhole] = useState<PageResult[]>();
  const shown = useMemo(
    () => (wholeOf === results ? results : results?.slice(0, FIRST_SHOWN)),
    [results, wholeOf],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [results]);

  function open(result: PageResult) {
    onClose(result.query);
    search.stepThrough(results ?? [], result);
    jumpTo({ page: result.hit().page });
  }

  return (
    <FlashList
      ref={list}
      // Each keystroke draws every row anew, those out of view too.
      drawDistance={60}
      data={shown}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={LIST_PADDING}
      onEndReached={() => showWhole(results)}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Notice message={coverage} testID="search-coverage" />
          {results?.[0] && (
            <AppText variant="label" tone="secondary" aria-live="polite" className="px-1">
              {words.found(results.filter(({ match }) => match.exact).length, results.length)}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        results ? (
          <NoResultsView />
        ) : (
          <StateView icon="search" title={words.prompt} hint={words.promptHint} />
        )
      }
      renderItem={({ item }) => (
        <PageHitCard inBook book={book} result={item} onPress={() => open(item)} />
      )}
    />
  );
});
