import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { clamp } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';
import { listSearch } from '@/domain/search/listSearch';

import { SearchField } from '../../../components/common/controls/SearchField';
import { Touchable } from '../../../components/common/controls/Touchable';
import { AppText } from '../../../components/common/display/AppText';
import { NoResultsView, StateView } from '../../../components/common/feedback/StateView';
import { NO_ANCHOR } from '../../../components/common/layout/listAnchor';
import { LIST_PADDING } from '../../../components/common/layout/Screen';
import { useOutline } from '../../../hooks/reader/useBookFiles';
import { usePageLabel } from '../../../hooks/reader/usePageLabel';
import { FileGate } from './FileGate';

const words = strings.reader.contents;
/** The list opens this many entries above the current one. */
const CONTEXT_ROWS = 3;
/** About a screenful. */
const FILTERED_FROM = 12;
const INDENT = 18;
const DEEPEST = 4;

interface Props {
  book: Book;
  page: number;
  onOpen(page: number): void;
}

export function OutlineList(props: Props) {
  return (
    <FileGate file={useOutline(props.book)}>
      {({ chapters }) =>
        chapters.length > 0 ? (
          <Entries {...props} chapters={chapters} />
        ) : (
          <StateView
            icon="list-ul"
            tint="muted"
            title={words.noOutline}
            hint={words.noOutlineHint}
          />
        )
      }
    </FileGate>
  );
}

function Entries({ book, page, chapters, onOpen }: Props & { chapters: readonly Chapter[] }) {
  const labelOf = usePageLabel(book);
  const [typed, setTyped] = useState('');
  const search = useMemo(() => listSearch(chapters, ({ title }) => title), [chapters]);
  const found = useMemo(() => search(typed)?.map(({ item }) => item), [search, typed]);
  const current = chapterAt(chapters, page);
  const first = (current && !found ? chapters.indexOf(current) : 0) - CONTEXT_ROWS;
  return (
    <>
      {chapters.length >= FILTERED_FROM && (
        <View className="px-4 pb-2">
          <SearchField
            placeholder={words.filter}
            initialText={typed}
            onChangeText={setTyped}
            testID="outline-filter"
          />
        </View>
      )}
      <FlashList
        key={found ? 'found' : 'all'}
        data={found ?? chapters}
        initialScrollIndex={first > 0 ? first : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={NoResultsView}
        renderItem={({ item }) => (
          <Entry
            chapter={item}
            page={labelOf(item.page)}
            current={item === current}
            onPress={() => onOpen(item.page)}
          />
        )}
      />
    </>
  );
}

function Entry(props: { chapter: Chapter; page: string; current: boolean; onPress(): void }) {
  const { chapter, page, current } = props;
  const label = [chapter.title, strings.reader.page(page), current && words.current];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join('، ')}
      onPress={props.onPress}
      testID={current ? 'chapter-current' : 'chapter'}
      className={`min-h-[48px] flex-row items-center gap-3 rounded-xl px-3 py-1.5 ${current ? 'bg-tint' : 'bg-transparent'}`}
    >
      <AppText
        variant={chapter.depth === 0 || current ? 'strong' : 'body'}
        tone={current ? 'primary' : 'ink'}
        numberOfLines={3}
        className="flex-1"
        style={{ paddingStart: clamp(chapter.depth, 0, DEEPEST) * INDENT }}
      >
        {chapter.title}
      </AppText>
      <AppText variant="caption" tone={current ? 'primary' : 'secondary'}>
        {page}
      </AppText>
    </Touchable>
  );
}
