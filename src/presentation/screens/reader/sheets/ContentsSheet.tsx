import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { BookmarkEditorProvider } from '../../../components/bookmarks/BookmarkEditorProvider';
import { BookmarkRow } from '../../../components/bookmarks/BookmarkRow';
import { Button } from '../../../components/common/controls/Button';
import { Segmented } from '../../../components/common/controls/Segmented';
import { StateView } from '../../../components/common/feedback/StateView';
import { LIST_PADDING } from '../../../components/common/layout/Screen';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { useBookBookmarks } from '../../../hooks/bookmarks/useBookmarks';
import { useReader, type PageArea } from '../../../hooks/reader/useReader';
import { usePlayMark } from '../usePlayMark';
import { OutlineList } from './OutlineList';
import { PageText } from './PageText';

const words = strings.reader.contents;
const PARTS = (['outline', 'bookmarks', 'text'] as const).map((value) => ({
  value,
  label: words.parts[value],
  testID: `contents-${value}`,
}));

export function ContentsSheet({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const { book, page, jumpTo } = useReader();
  const open = (area: PageArea) => {
    onClose();
    jumpTo(area);
  };
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('outline');
  return (
    <Sheet tall title={book.title} onClose={onClose}>
      <View className="px-4 pb-2">
        <Segmented label={words.title} options={PARTS} value={part} onChange={setPart} />
      </View>
      {part === 'outline' && (
        <OutlineList book={book} page={page} onOpen={(to) => open({ page: to })} />
      )}
      {part === 'bookmarks' && (
        <BookmarkEditorProvider>
          <Bookmarks book={book} onOpen={open} onLeave={onClose} />
        </BookmarkEditorProvider>
      )}
      {part === 'text' && <PageText book={book} page={page} />}
      <Button
        look="plain"
        icon="file-pdf"
        label={strings.reader.original.title}
        onPress={() => navigation.navigate('Original', { id: book.id, page })}
        testID="original-open"
      />
    </Sheet>
  );
}

function Bookmarks(props: { book: Book; onOpen(area: PageArea): void; onLeave(): void }) {
  const play = usePlayMark();
  return (
    <FlashList
      data={useBookBookmarks(props.book.id)}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_PADDING}
      ListEmptyComponent={
        <StateView
          icon="bookmark"
          tint="mark"
          title={words.noBookmarks}
          hint={words.noBookmarksHint}
        />
      }
      renderItem={({ item }) => (
        <BookmarkRow
          bookmark={item}
          onOpen={(mark) => {
            play(mark);
            if (mark.page) props.onOpen({ page: mark.page, boxes: mark.area });
          }}
          onLeave={props.onLeave}
        />
      )}
    />
  );
}
