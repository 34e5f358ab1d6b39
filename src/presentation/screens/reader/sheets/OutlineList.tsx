import { FlashList } from '@shopify/flash-list';

import { clamp } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';

import { Touchable } from '../../../components/common/controls/Touchable';
import { AppText } from '../../../components/common/display/AppText';
import { StateView } from '../../../components/common/feedback/StateView';
import { LIST_PADDING } from '../../../components/common/layout/Screen';
import { useOutline } from '../../../hooks/reader/useBookFiles';
import { usePageLabel } from '../../../hooks/reader/usePageLabel';
import { FileGate } from './FileGate';

const words = strings.reader.contents;
/** The list opens this many entries above the current one. */
const CONTEXT_ROWS = 3;
const INDENT = 18;
const DEEPEST = 4;

interface Props {
  book: Book;
  page: number;
  onOpen(page: number): void;
}

export function OutlineList({ book, page, onOpen }: Props) {
  const labelOf = usePageLabel(book);
  return (
    <FileGate file={useOutline(book)}>
      {({ chapters }) => {
        if (chapters.length === 0) {
          return (
            <StateView
              icon="list-ul"
              tint="muted"
              title={words.noOutline}
              hint={words.noOutlineHint}
            />
          );
        }
        const current = chapterAt(chapters, page);
        const first = (current ? chapters.indexOf(current) : 0) - CONTEXT_ROWS;
        return (
          <FlashList
            data={chapters}
            initialScrollIndex={first > 0 ? first : undefined}
            contentContainerStyle={LIST_PADDING}
            renderItem={({ item }) => (
              <Entry
                chapter={item}
                page={labelOf(item.page)}
                current={item === current}
                onPress={() => onOpen(item.page)}
              />
            )}
          />
        );
      }}
    </FileGate>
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
