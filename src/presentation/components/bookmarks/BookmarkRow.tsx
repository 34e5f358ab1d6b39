import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import { noteLength } from '@/domain/bookmarks/note';
import type { Bookmark } from '@/domain/bookmarks/record';

import { useEditBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useCatalog } from '../../hooks/useCatalog';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Pill } from '../common/display/Pill';
import { Card } from '../common/layout/Card';

const words = strings.bookmarks;
/** A longer note goes under the pills, where it has the row's whole width. */
const BESIDE_PILLS = 40;

interface Props {
  bookmark: Bookmark;
  /** What a tap does, in place of opening the player or the page. */
  onOpen?(bookmark: Bookmark): void;
  /** Called before the row opens a screen, so that the sheet that holds it can close. */
  onLeave?(): void;
  /** Under an open sheet that lists the same bookmarks. */
  covered?: boolean;
  /** Cuts a long note short. */
  lines?: number;
}

export const BookmarkRow = memo(function BookmarkRow(props: Props) {
  const { bookmark, onOpen, onLeave, covered, lines } = props;
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const edit = useEditBookmark();
  const inFront = useIsFocused() && !covered;
  const named = (testID: string) => (inFront ? testID : undefined);
  const { moment, page } = anchorOf(bookmark);
  const { lessonObstacle, bookObstacle } = useObstacles(bookmark);
  const obstacle = onOpen ? undefined : moment ? lessonObstacle : bookObstacle;
  const place = moment ? formatClock(moment.timeSec) : words.shortPage(page?.page ?? 1);
  const action = moment ? words.playFrom(place) : words.openPage(page?.page ?? 1);
  const note = bookmark.note.trim();
  const stacked = lines === undefined && noteLength(note) > BESIDE_PILLS;

  function openPage() {
    onLeave?.();
    if (page) navigation.navigate('Reader', { id: page.bookId, page: page.page }, { pop: true });
  }

  function open() {
    if (onOpen) return onOpen(bookmark);
    if (!moment) return openPage();
    onLeave?.();
    openLesson(moment.lessonId, moment.timeSec);
  }

  return (
    <Card className="mb-2.5 flex-row items-center">
      <Touchable
        testID={named('bookmark-row')}
        aria-label={[action, note, obstacle].filter(Boolean).join('، ')}
        disabled={obstacle !== undefined}
        onPress={open}
        className={`min-h-[56px] flex-1 rounded-2xl ps-3 ${stacked ? 'items-start gap-2 py-3 pe-3' : 'flex-row items-center gap-3 py-2'}`}
      >
        <Pill icon="bookmark" tint={obstacle ? 'muted' : 'mark'} label={place} />
        <View className={stacked ? 'self-stretch' : 'flex-1'}>
          <AppText tone={note ? 'ink' : 'secondary'} numberOfLines={lines}>
            {note || words.noNote}
          </AppText>
          {obstacle && (
            <AppText variant="caption" tone="secondary">
              {obstacle}
            </AppText>
          )}
        </View>
      </Touchable>
      <View className={`flex-row items-center ${stacked ? 'absolute end-0 top-[5px]' : ''}`}>
        {moment && page && (
          <Touchable
            testID={named('bookmark-page')}
            aria-label={[words.openPage(page.page), bookObstacle].filter(Boolean).join('، ')}
            disabled={bookObstacle !== undefined}
            onPress={openPage}
            className="min-h-[44px] justify-center ps-2"
          >
            <Pill tint={bookObstacle ? 'muted' : 'primary'} label={words.shortPage(page.page)} />
          </Touchable>
        )}
        <IconButton
          testID={named('bookmark-edit')}
          icon="pen"
          size={13}
          tone="secondary"
          label={words.edit(place)}
          onPress={() => edit(bookmark.id)}
        />
      </View>
    </Card>
  );
});

/** Why the lesson or the book cannot be opened now, if it cannot. */
function useObstacles({ lessonId, bookId }: Bookmark) {
  const catalog = useCatalog();
  const offline = (canOpen: boolean) => (canOpen ? undefined : strings.requiresConnection);
  const lesson = offline(useCanOpen(lessonId ?? ''));
  const book = offline(useCanOpen(bookId ?? ''));
  return {
    lessonObstacle: catalog && !catalog.lesson(lessonId ?? '') ? words.lessonGone : lesson,
    bookObstacle: catalog && !catalog.book(bookId ?? '') ? words.bookGone : book,
  };
}
