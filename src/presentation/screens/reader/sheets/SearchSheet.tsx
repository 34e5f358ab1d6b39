import { memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { State } from '@/domain/observable';
import { MAX_QUERY_LENGTH } from '@/domain/search/matching/matcher';
import { findInText, type PageResult } from '@/domain/search/results';
import type { TextIndex } from '@/domain/search/textIndex';

import { SearchField } from '../../../components/common/controls/SearchField';
import { AppText } from '../../../components/common/display/AppText';
import { Notice } from '../../../components/common/feedback/Notice';
import { NoResultsView, StateView } from '../../../components/common/feedback/StateView';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { HitList } from '../../../components/search/HitList';
import { PageHitCard } from '../../../components/search/PageHitCard';
import { useReader } from '../../../hooks/reader/useReader';
import { useMatcher, type Typed } from '../../../hooks/search/useMatcher';
import { useSliced } from '../../../hooks/search/useSliced';
import { useTextIndex } from '../../../hooks/search/useTextIndexes';
import { useServices } from '../../../hooks/useServices';
import { FileGate } from './FileGate';

const words = strings.reader.search;
const NO_RESULTS: PageResult[] = [];

interface Props {
  /** What was searched for last, so that another hit is two taps away. */
  lastQuery: string;
  onClose(query: string): void;
}

export function SearchSheet({ lastQuery, onClose }: Props) {
  const { search } = useServices();
  // Not React's state, so that a keystroke draws nothing but the hits.
  const [typed] = useState(
    () => new State({ text: search.trail.get().current?.query ?? lastQuery }),
  );
  return (
    <Sheet tall title={words.title} onClose={() => onClose(typed.get().text)}>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus={typed.get().text === ''}
          placeholder={words.field}
          maxLength={MAX_QUERY_LENGTH}
          initialText={typed.get().text}
          onChangeText={(text) => typed.patch({ text })}
          testID="reader-search-input"
        />
      </View>
      <FileGate file={useTextIndex(useReader().book)}>
        {(index) => <Hits {...{ index, typed, onClose }} />}
      </FileGate>
    </Sheet>
  );
}

interface HitsProps extends Pick<Props, 'onClose'> {
  index: TextIndex;
  typed: Typed;
}

function Hits({ index, typed, onClose }: HitsProps) {
  const { book } = useReader();
  const matcher = useMatcher(typed);
  const pages = useMemo(() => index.countPages(), [index]);
  const { value: results, isWorking } = useSliced(
    useMemo(() => matcher && (() => findInText(book, index, matcher)), [book, index, matcher]),
  );
  if (pages.withText === 0 && !results?.length) {
    return <StateView icon="image" tint="muted" title={words.none} hint={words.noneHint} />;
  }
  const origin = pages.quotable * 2 > pages.withText ? words.layer : words.ocr;
  const lacking = book.pages - pages.withText;
  const coverage = lacking > 0 ? `${origin} ${words.without(lacking)}` : origin;
  return (
    <View className="flex-1" aria-busy={isWorking} testID="search-hits">
      <PageHits {...{ results, coverage, onClose }} />
    </View>
  );
}

interface ListProps extends Pick<Props, 'onClose'> {
  /** Undefined until something has been searched for. */
  results: PageResult[] | undefined;
  coverage: string;
}

const PageHits = memo(function PageHits({ results, coverage, onClose }: ListProps) {
  const { search } = useServices();
  const { book, jumpTo } = useReader();
  const renderRow = useCallback(
    (result: PageResult) => {
      function open() {
        onClose(result.query);
        search.stepThrough(results ?? [], result);
        jumpTo({ page: result.hit().page });
      }
      return <PageHitCard inBook book={book} result={result} onPress={open} />;
    },
    [book, results, search, jumpTo, onClose],
  );
  return (
    <HitList
      items={results ?? NO_RESULTS}
      renderRow={renderRow}
      searchKey={results}
      header={
        <View className="gap-2 pb-2">
          <Notice message={coverage} testID="search-coverage" />
          {results?.[0] && (
            <AppText variant="label" tone="secondary" aria-live="polite" className="px-1">
              {words.found(results.filter(({ match }) => match.exact).length, results.length)}
            </AppText>
          )}
        </View>
      }
      empty={
        results ? (
          <NoResultsView />
        ) : (
          <StateView icon="search" title={words.prompt} hint={words.promptHint} />
        )
      }
    />
  );
});
