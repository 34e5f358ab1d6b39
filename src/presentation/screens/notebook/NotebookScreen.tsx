import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo } from 'react';

import { strings } from '@/core/strings';
import { arrangeNotebook, prepareSearch, searchNotebook } from '@/domain/bookmarks/notebook';
import { notebookDocument } from '@/domain/bookmarks/notebookText';

import { IconButton } from '../../components/common/controls/IconButton';
import { LoadingView, StateView } from '../../components/common/feedback/StateView';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SearchList, useSearchWindow } from '../../components/common/layout/SearchList';
import { useSendDocument } from '../../hooks/backup/useSendDocument';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { notebookLines, renderNotebookLine } from './notebookLines';

const words = strings.bookmarks.notebook;

/** Needs no catalog and no connection: a bookmark carries its own titles. */
export function NotebookScreen() {
  const { bookmarks, clock, serverUrl } = useServices();
  const catalog = useCatalog();
  // A keystroke in the note sheet is drawn before the list behind it is.
  const stored = useDeferredValue(useAppSelector((state) => state.bookmarks));
  const search = useSearchWindow();
  const { query, limit } = search;

  const groups = useMemo(
    () => (stored.loaded ? arrangeNotebook(bookmarks.index, catalog) : []),
    [bookmarks, catalog, stored],
  );
  useEffect(() => prepareSearch(groups, clock), [groups, clock]);
  const lines = useMemo(
    () => notebookLines(searchNotebook(groups, query, limit)),
    [groups, query, limit],
  );
  const { send } = useSendDocument(() =>
    notebookDocument(searchNotebook(groups, query), serverUrl),
  );
  const scope = query.trim() ? 'found' : 'all';

  return (
    <Screen>
      <ScreenHeader back title={strings.bookmarks.titleWithCount(stored.size)}>
        {groups.length > 0 &&
          (['save', 'share'] as const).map((way) => (
            <IconButton
              key={way}
              testID={`notebook-${way}`}
              icon={way === 'save' ? 'file-download' : 'share-alt'}
              tone="primary"
              className="bg-tint"
              label={words[way][scope]}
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
        />
      ) : (
        <NothingToList loaded={stored.loaded} />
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
