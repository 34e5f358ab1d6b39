import { ScrollView } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import type { Bookmark } from '@/domain/bookmarks/record';

import { Touchable } from '../../components/common/controls/Touchable';
import { Pill } from '../../components/common/display/Pill';
import { useEditBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useCatalog } from '../../hooks/useCatalog';
import { useToast } from '../../hooks/useToast';
import { usePlayMark } from './usePlayMark';

const words = strings.reader.margin;
const FIRST_WORDS = 4;

/** The page's bookmarks, in a row under it, where they cover none of its print. */
export function MarginMarks({ marks }: { marks: readonly Bookmark[] }) {
  if (marks.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink grow-0"
      contentContainerClassName="gap-2 px-1"
    >
      {marks.map((mark) => (
        <MarginMark key={mark.id} mark={mark} />
      ))}
    </ScrollView>
  );
}

function firstWords(note: string): string {
  const all = note.trim().split(/\s+/);
  return all.slice(0, FIRST_WORDS).join(' ') + (all.length > FIRST_WORDS ? '…' : '');
}

function MarginMark({ mark }: { mark: Bookmark }) {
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
    <Touchable
      testID="margin-mark"
      aria-label={[time ? words.play(time) : words.open, mark.note].filter(Boolean).join('، ')}
      onPress={open}
      onLongPress={openNote}
      className="min-h-[44px] justify-center"
    >
      <Pill
        tint="mark"
        icon={time ? 'play' : 'bookmark'}
        label={[time, firstWords(mark.note)].filter(Boolean).join(' · ') || words.unnamed}
      />
    </Touchable>
  );
}
