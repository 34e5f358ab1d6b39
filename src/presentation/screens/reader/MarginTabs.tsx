import { View, type PressableProps } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import type { Bookmark } from '@/domain/bookmarks/record';
import type { Book } from '@/domain/catalog/schema';
import type { Point } from '@/domain/reading/viewport';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Icon, type IconName } from '../../components/common/display/Icon';
import { useEditBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useBookBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useCatalog } from '../../hooks/useCatalog';
import { useToast } from '../../hooks/useToast';
import { usePlayMark } from './usePlayMark';

const words = strings.reader.margin;
const MOST_TABS = 4;
const TAB_WIDTH = 84;

interface Props {
  book: Book;
  page: number;
  /** The page's top left corner on the stage. */
  corner: Point;
  onMore(): void;
}

/** The page's bookmarks, as tabs at its outer edge. They stand beside it where there is room. */
export function MarginTabs({ book, page, corner, onMore }: Props) {
  const marks = useBookBookmarks(book.id).filter((mark) => mark.page === page);
  const shown = marks.length > MOST_TABS ? marks.slice(0, MOST_TABS - 1) : marks;
  const hidden = marks.length - shown.length;
  const beside = corner.x >= TAB_WIDTH;
  return (
    <View
      pointerEvents="box-none"
      className={`absolute ${beside ? 'items-start' : 'items-end'}`}
      style={{ top: corner.y + 12, end: beside ? corner.x - TAB_WIDTH : 0, minWidth: TAB_WIDTH }}
    >
      {shown.map((mark) => (
        <MarkTab key={mark.id} mark={mark} beside={beside} />
      ))}
      {hidden > 0 && (
        <Tab
          icon="plus"
          text={`${hidden}`}
          beside={beside}
          aria-label={words.more(hidden)}
          onPress={onMore}
        />
      )}
    </View>
  );
}

function MarkTab({ mark, beside }: { mark: Bookmark; beside: boolean }) {
  const play = usePlayMark();
  const edit = useEditBookmark();
  const toast = useToast();
  const { moment } = anchorOf(mark);
  const lesson = useCatalog()?.lesson(moment?.lessonId ?? '');
  const time = moment && lesson && formatClock(moment.timeSec);
  const openNote = () => edit(mark.id);

  function open() {
    if (!time) return openNote();
    const message = play(mark) ? mark.note.trim() : strings.requiresConnection;
    if (message) toast({ message, action: { label: words.open, onPress: openNote } });
  }

  return (
    <Tab
      testID="margin-mark"
      icon={time ? 'play' : 'bookmark'}
      text={time}
      beside={beside}
      aria-label={[time ? words.play(time) : words.open, mark.note].filter(Boolean).join('، ')}
      onPress={open}
      onLongPress={openNote}
    />
  );
}

interface TabProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  text?: string;
  beside: boolean;
}

function Tab({ icon, text, beside, ...press }: TabProps) {
  return (
    <Touchable className="min-h-[44px] min-w-[44px] justify-center" {...press}>
      <View
        className={`min-h-[36px] flex-row items-center justify-center gap-1.5 bg-mark-tint px-2.5 ${beside ? 'rounded-e-full' : 'rounded-s-full'}`}
      >
        <Icon name={icon} size={12} tone="mark" />
        {text && (
          <AppText variant="label" tone="mark">
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
