import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Bookmark } from '@/domain/bookmarks/record';

import { useLessonBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { SectionTitle } from '../common/display/SectionTitle';
import { StateView } from '../common/feedback/StateView';
import { LIST_PADDING } from '../common/layout/Screen';
import { Sheet } from '../common/sheets/Sheet';
import { BookmarkEditorProvider } from './BookmarkEditorProvider';
import { BookmarkRow } from './BookmarkRow';

const words = strings.bookmarks;
const FIRST_ROWS = 3;

/** The player's section: the lesson's first bookmarks, and the sheet that lists them all. */
export const LessonBookmarks = memo(function LessonBookmarks({ lessonId }: { lessonId: string }) {
  const openLesson = useOpenLesson();
  const bookmarks = useLessonBookmarks(lessonId);
  const [listing, setListing] = useState(false);
  const title = words.titleWithCount(bookmarks.length);
  const close = useCallback(() => setListing(false), []);
  const play = useCallback(
    ({ timeSec, endSec }: Bookmark) => {
      close();
      openLesson(lessonId, timeSec ?? 0, endSec);
    },
    [close, openLesson, lessonId],
  );

  return (
    <View>
      <SectionTitle title={title}>
        <Touchable
          testID={useFocusedTestID('bookmarks-open')}
          onPress={() => setListing(true)}
          className="min-h-[44px] justify-center ps-4"
        >
          <AppText variant="label" tone="primary">
            {words.showAll}
          </AppText>
        </Touchable>
      </SectionTitle>
      {bookmarks.length === 0 && (
        <AppText variant="caption" tone="secondary">
          {words.noneInLessonHint}
        </AppText>
      )}
      {bookmarks.slice(0, FIRST_ROWS).map((bookmark) => (
        <BookmarkRow
          key={bookmark.id}
          bookmark={bookmark}
          onOpen={play}
          covered={listing}
          lines={2}
        />
      ))}
      {listing && (
        <Sheet tall title={title} onClose={close}>
          <BookmarkEditorProvider>
            <FlashList
              data={bookmarks}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <BookmarkRow bookmark={item} onOpen={play} onLeave={close} />
              )}
              contentContainerStyle={LIST_PADDING}
              ListEmptyComponent={
                <StateView
                  icon="bookmark"
                  tint="mark"
                  title={words.noneInLesson}
                  hint={words.noneInLessonHint}
                />
              }
            />
          </BookmarkEditorProvider>
        </Sheet>
      )}
    </View>
  );
});
