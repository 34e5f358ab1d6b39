import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { arrangeNotebook } from '@/domain/notebook/arrange';
import {
  countMarks,
  filterNotebook,
  prepareSearch,
  type NotebookFilter,
} from '@/domain/notebook/filter';

import { IconButton } from '../../components/common/controls/IconButton';
import { LoadingView, NoResultsView, StateView } from '../../components/common/feedback/StateView';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchList, useSearchWindow } from '../../components/common/layout/SearchList';
import { useSendDocument } from '../../hooks/backup/useSendDocument';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';
import { DeletedMarksChip } from './DeletedMarks';
import { FilterChips } from './FilterChips';
import { ListActions } from './ListActions';
import { notebookLines, renderNotebookLine } from './notebookLines';

const words = strings.bookmarks.notebook;

/** Needs no catalog and no connection: a bookmark carries its own titles. */
export function NotebookScreen({ route }: ScreenProps<'Notebook'>) {
  // Keyed by its params, so that opening it on another series or book resets the filters.
  return <Notebook key={JSON.stringify(route.params)} opening={route.params ?? {}} />;
}

function Notebook({ opening }: { opening: NotebookFilter }) {
  const { notebook, clock } = useServices();
  const catalog = useCatalog();
  // A keystroke in the note sheet is drawn before the list behind it is.
  const marks = useDeferredValue(useAppSelector((state) => state.marks));
  const [filter, setFilter] = useState(opening);
  const search = useSearchWindow();
  const { query: typed, limit } = search;
  const { sectionId, lessonId, bookId } = filter;

  const groups = useMemo(
    () => (marks.loaded ? arrangeNotebook(marks, catalog) : []),
    [catalog, marks],
  );
  useEffect(() => prepareSearch(groups, clock), [groups, clock]);
  const counts = useMemo(
    () => countMarks(groups, { sectionId, lessonId, bookId }),
    [groups, sectionId, lessonId, bookId],
  );
  const lines = useMemo(
    () => notebookLines(filterNotebook(groups, { ...filter, typed }, limit)),
    [groups, filter, typed, limit],
  );
  const whole = () => filterNotebook(groups, { ...filter, typed });
  const { send } = useSendDocument(() => notebook.text(whole()));
  const reach = typed.trim() || Object.values(filter).some(Boolean) ? 'found' : 'all';

  function changeFilter(changed: NotebookFilter) {
    setFilter(changed);
    search.setQuery(typed);
  }

  const showAll = { label: words.showAll, onPress: () => changeFilter({}) };
  return (
    <Screen>
      <ScreenHeader back title={strings.bookmarks.titleWithCount(counts.all)}>
        {groups.length > 0 &&
          (['save', 'share'] as const).map((way) => (
            <IconButton
              key={way}
              testID={`notebook-${way}`}
              icon={way === 'save' ? 'file-download' : 'share-alt'}
              tone="primary"
              className="bg-tint"
              label={words[way][reach]}
              disabled={lines.length === 0}
              onPress={() => send(way)}
            />
          ))}
      </ScreenHeader>
      {groups.length > 0 ? (
        <SearchList
          search={search}
          searchTestID="notebook-search"
          placeholder={words.search}
          data={lines}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderNotebookLine}
          ListHeaderComponent={
            <>
              <FilterChips
                groups={groups}
                filter={filter}
                unwritten={counts.unwritten}
                onChange={changeFilter}
              />
              {lines.length > 0 && <ListActions whole={whole} />}
            </>
          }
          ListEmptyComponent={
            typed.trim() ? (
              <NoResultsView />
            ) : (
              <StateView
                icon="bookmark"
                tint="mark"
                title={words.noneHere}
                hint={words.emptyHint}
                action={showAll}
              />
            )
          }
        />
      ) : (
        <>
          <View className="items-start px-4">
            <DeletedMarksChip />
          </View>
          <NothingToList loaded={marks.loaded} />
        </>
      )}
    </Screen>
  );
}

function NothingToList({ loaded }: { loaded: boolean }) {
  const navigation = useNavigation();
  const { storage } = useServices();
  const failed = useAppSelector((state) => state.storage.unloaded);
  if (loaded) {
    const browse = () => navigation.navigate('Tabs', { screen: 'Tracks' }, { pop: true });
    return (
      <StateView
        icon="bookmark"
        tint="mark"
        title={words.empty}
        hint={words.emptyHint}
        action={{ label: words.browse, onPress: browse }}
      />
    );
  }
  if (!failed) return <LoadingView />;
  return (
    <StateView
      icon="exclamation-triangle"
      tint="error"
      title={words.unreadable}
      hint={words.unreadableHint}
      action={{ label: strings.retry, onPress: () => void storage.catchUp(), testID: 'retry' }}
    />
  );
}
