import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Matcher } from '@/domain/search/matching/matcher';
import {
  groupResults,
  seriesAmong,
  type KindFilter,
  type Narrowing,
} from '@/domain/search/grouping';
import { resultsOfHits } from '@/domain/search/results';

import { Chips } from '../../components/common/controls/Chips';
import { Notice } from '../../components/common/feedback/Notice';
import { NoResultsView, StateView } from '../../components/common/feedback/StateView';
import { useAppSelector } from '../../hooks/useAppSelector';
import { Coverage } from './Coverage';
import { ResultList } from './ResultList';
import { useDeviceSearch } from './useDeviceSearch';
import type { Answer } from './useLibrarySearch';

const words = strings.search;
const KINDS = (['all', 'notes', 'books', 'lessons', 'terms'] as const).map((name) => ({
  value: name === 'all' ? undefined : name,
  label: words.kinds[name],
  testID: `search-kind-${name}`,
}));

interface Props {
  catalog: Catalog;
  matcher: Matcher | undefined;
  answer: Answer;
  onAsk(): void;
}

export function Results({ catalog, matcher, answer, onAsk }: Props) {
  const [{ kind, sectionId }, narrow] = useState<Narrowing>({});
  const downloads = useAppSelector((state) => state.downloads);
  const device = useDeviceSearch(catalog, matcher);
  const results = useMemo(() => {
    if (typeof answer !== 'object' || !matcher) return device.results;
    const served = resultsOfHits(catalog, answer.hits, matcher.typed, downloads);
    return [...device.results, ...served.filter(({ item }) => !device.covered.has(item.id))];
  }, [catalog, matcher, answer, downloads, device.results, device.covered]);
  const groups = useMemo(
    () => groupResults(catalog, results, { kind, sectionId }),
    [catalog, results, kind, sectionId],
  );
  const series = useMemo(
    () => seriesAmong(catalog, results, sectionId),
    [catalog, results, sectionId],
  );

  if (!matcher) return <StateView icon="search" title={words.prompt} hint={words.promptHint} />;

  function whenEmpty() {
    if (results.length > 0) {
      const action = { label: words.showAll, onPress: () => narrow({}) };
      return <StateView icon="filter" tint="muted" title={words.noneNarrowed} action={action} />;
    }
    if (device.isWorking || device.isOpening || answer === 'waiting') return null;
    if (typeof answer === 'object' && answer.indexed) return <NoResultsView />;
    return (
      <StateView
        icon="search"
        tint="muted"
        title={words.noneOnDevice}
        hint={strings.noResultsHint}
      />
    );
  }

  return (
    <>
      <Chips<KindFilter | undefined>
        label={words.byKind}
        options={KINDS}
        value={kind}
        onChange={(chosen) => narrow({ kind: chosen, sectionId })}
      />
      {(series.length > 1 || sectionId !== undefined) && (
        <Chips<string | undefined>
          quiet
          label={words.bySeries}
          options={[
            { value: undefined, label: words.allSeries },
            ...series.map(({ id, title }) => ({
              value: id,
              label: title,
              testID: `search-series-${id}`,
            })),
          ]}
          value={sectionId}
          onChange={(chosen) => narrow({ kind, sectionId: chosen })}
        />
      )}
      <ResultList
        {...{ catalog, groups }}
        searchKey={[matcher.query, kind, sectionId].join()}
        header={
          <View className="gap-2">
            <Coverage {...{ catalog, answer, onAsk }} downloaded={device.downloaded} />
            {device.isOpening && <Notice icon="hourglass-half" message={words.preparing} />}
            {device.unsearched > 0 && typeof answer !== 'object' && (
              <Notice message={words.tooMany(device.unsearched)} />
            )}
            {device.failed > 0 && <Notice tint="error" message={words.unread(device.failed)} />}
          </View>
        }
        empty={whenEmpty()}
      />
    </>
  );
}
