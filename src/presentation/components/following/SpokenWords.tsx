import { useCallback } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import type { Cue } from '@/domain/following/timedWords';

import { useAddBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useTimedWords } from '../../hooks/following/useLessonMap';
import { useTermFinder } from '../../hooks/following/useTermFinder';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/display/AppText';
import { Notice } from '../common/feedback/Notice';
import { LoadingView } from '../common/feedback/StateView';
import { CueRow } from './CueRow';
import { FollowingList } from './FollowingList';

const words = strings.following;

/** The timed words of the lesson that the player holds. */
export function SpokenWords({ lesson }: { lesson: Lesson }) {
  const { playback } = useServices();
  const addBookmark = useAddBookmark();
  const { cues, isError, refetch } = useTimedWords(lesson);
  const terms = useTermFinder();
  const testID = useFocusedTestID('cue-row');
  const lessonId = lesson.id;

  const onPlay = useCallback(
    ({ second }: Cue) => playback.play(lessonId, { atSec: second }),
    [playback, lessonId],
  );
  const onMark = useCallback(
    ({ second }: Cue) => addBookmark({ moment: { lessonId, timeSec: Math.floor(second) } }),
    [addBookmark, lessonId],
  );
  const renderRow = useCallback(
    (cue: Cue, isCurrent: boolean) => (
      <CueRow {...{ cue, isCurrent, terms, testID, onPlay, onMark }} />
    ),
    [terms, testID, onPlay, onMark],
  );

  if (!cues && !isError) return <LoadingView />;
  if (!cues) {
    const retry = { label: strings.retry, onPress: () => void refetch() };
    return <Notice icon="wifi" message={words.wordsFailed} action={retry} />;
  }
  return (
    <View className="flex-1">
      <AppText variant="tiny" tone="secondary" align="center" className="pb-1">
        {words.machineMadeNotice}
      </AppText>
      <FollowingList key={lessonId} entries={cues} renderRow={renderRow} />
    </View>
  );
}
