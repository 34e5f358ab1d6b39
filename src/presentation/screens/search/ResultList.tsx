import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { GroupName, ResultGroup } from '@/domain/search/grouping';
import type { PageResult, Result } from '@/domain/search/results';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { HitList } from '../../components/search/HitList';
import { useServices } from '../../hooks/useServices';
import { ResultRow } from './ResultRow';

const words = strings.search;
/** The rows that a group shows at first: few among others, so that those stay within reach. */
const FIRST_SHOWN = { amongOthers: 4, alone: 30 };
const MORE_SHOWN = 50;

type Line = Result | { kind: 'heading' | 'more'; name: GroupName; count: number };

interface Props {
  catalog: Catalog;
  groups: ResultGroup[];
  /** When it changes, the list starts again from its top. */
  searchKey: string;
  header: ReactElement;
  empty: ReactElement | null;
}

export function ResultList({ catalog, groups, searchKey, header, empty }: Props) {
  const navigation = useNavigation();
  const { search } = useServices();
  const [widened, setWidened] = useState({ searchKey, names: [] as GroupName[] });
  if (widened.searchKey !== searchKey) setWidened({ searchKey, names: [] });

  const lines = useMemo(() => linesOf(groups, widened.names), [groups, widened.names]);
  const openPage = useCallback(
    (result: PageResult) => {
      Keyboard.dismiss();
      const pages = groups.flatMap(({ results }) => results).filter((each) => each.kind === 'page');
      search.stepThrough(
        pages.filter(({ item }) => item === result.item),
        result,
      );
      navigation.navigate('Reader', { id: result.item.id, page: result.hit().page });
    },
    [groups, search, navigation],
  );

  const renderLine = useCallback(
    (line: Line) => {
      if ('item' in line)
        return <ResultRow result={line} catalog={catalog} onOpenPage={openPage} />;
      if (line.kind === 'more') {
        const widen = () =>
          setWidened((shown) => ({ ...shown, names: [...shown.names, line.name] }));
        return (
          <Button
            look="plain"
            label={words.showMore(line.count)}
            testID="search-more"
            onPress={widen}
          />
        );
      }
      return (
        <SectionTitle title={words.groups[line.name]}>
          <AppText variant="caption" tone="secondary">
            {words.found(line.count)}
          </AppText>
        </SectionTitle>
      );
    },
    [catalog, openPage],
  );

  return (
    <HitList items={lines} renderRow={renderLine} best={1} {...{ searchKey, header, empty }} />
  );
}

/** `widened` names a group once for each time that more of it was asked for. */
function linesOf(groups: ResultGroup[], widened: GroupName[]): Line[] {
  const first = groups.length > 1 ? FIRST_SHOWN.amongOthers : FIRST_SHOWN.alone;
  return groups.flatMap(({ name, results }): Line[] => {
    const limit = first + MORE_SHOWN * widened.filter((each) => each === name).length;
    const left = results.length - limit;
    // A button that stands for one row saves no room.
    if (left <= 1) return [{ kind: 'heading', name, count: results.length }, ...results];
    return [
      { kind: 'heading', name, count: results.length },
      ...results.slice(0, limit),
      { kind: 'more', name, count: left },
    ];
  });
}
