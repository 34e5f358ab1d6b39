import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import { groupResults, seriesAmong, type Narrowing } from '@/domain/search/grouping';
import { resultsOfHits } from '@/domain/search/results';

import { Notice } from '../../components/common/feedback/Notice';
import { NoResultsView, StateView } from '../../components/common/feedback/StateView';
import { useAppSelector } from '../../hooks/useAppSelector';
import { Coverage } from './Coverage';
import { KindChips, SeriesChips } from './NarrowingChips';
import { ResultList } from './ResultList';
import type { DeviceSearch } from './useDeviceSearch';
import type { Answer } from './useLibrarySearch';

const words = strings.search;

interface Props extends DeviceSearch {
  catalog: Catalog;
  answer: Answer;
  onAsk(): void;
}

export const Results = memo(function Results({ catalog, answer, onAsk, found, ...device }: Props) {
  const [narrowing, narrow] = useState<Narrowing>({});
  const downloads = useAppSelector((state) => state.downloads);
  const results = useMemo(() => {
    if (typeof answer !== 'object' || !found) return found?.results ?? [];
    const served = resultsOfHits(catalog, answer.hits, found.matcher.typed, downloads);
    return [...found.results, ...served.filter(({ item }) => !found.covered.has(item.id))];
  }, [catalog, answer, downloads, found]);
  const groups = useMemo(
    () => groupResults(catalog, results, narrowing),
    [catalog, results, narrowing],
  );
  const series = useMemo(
    () => seriesAmong(catalog, results, narrowing.sectionId),
    [catalog, results, narrowing.sectionId],
  );

  function whenEmpty() {
    if (!found) return <StateView icon="search" title={words.prompt} hint={words.promptHint} />;
    if (results.length > 0) {
      const action = { label: words.showAll, onPress: () => narrow({}) };
      return <StateView icon="filter" tint="muted" title={words.noneNarrowed} action={action} />;
    }
    if (device.isOpening || answer === 'waiting') return null;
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
      <KindChips kind={narrowing.kind} onChange={narrow} />
      <SeriesChips series={series} sectionId={narrowing.sectionId} onChange={narrow} />
      <ResultList
        {...{ catalog, groups }}
        searchKey={[found?.matcher.query, narrowing.kind, narrowing.sectionId].join()}
        header={
          <View className="gap-2">
            {found && <Coverage {...{ catalog, answer, onAsk }} downloaded={device.downloaded} />}
            {found && device.isOpening && (
              <Notice icon="hourglass-half" message={words.preparing} />
            )}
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
});
