import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { BookmarkAnchor } from '@/domain/bookmarks/record';
import type { Lesson } from '@/domain/catalog/schema';

import { useMarkButton } from '../../hooks/player/useMarkMoment';
import { useHeldLesson, usePositionSec } from '../../hooks/player/usePlayback';
import { useRecording } from '../../hooks/player/useRecording';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { PlayButton } from './PlayButton';
import { PLAYER_CONTROLS } from './playerControls';
import { repeatStatus } from './RepeatControls';
import { SkipButton } from './SkipButton';

const words = strings.player;

interface Props {
  /** The page being read, which its bookmark button then marks too. */
  page?: BookmarkAnchor['page'];
}

export function MiniPlayer({ page }: Props) {
  const lesson = useHeldLesson();
  return lesson ? <Bar lesson={lesson} page={page} /> : null;
}

function Bar({ lesson, page }: Props & { lesson: Lesson }) {
  const navigation = useNavigation();
  const { playback } = useServices();
  const markButton = useMarkButton(page);
  const { durationSec } = useRecording(lesson);
  const revising = useAppSelector((state) => state.playback.revising);
  return (
    <View testID="mini-player" className="border-t border-border bg-card" {...PLAYER_CONTROLS}>
      <View className="w-full max-w-column self-center">
        <PlayedStrip durationSec={durationSec} />
        <View className="flex-row items-center px-1">
          <PlayButton look="mini" />
          <Touchable
            testID="player-open"
            aria-label={words.open(lesson.title)}
            onPress={() => navigation.navigate('Player', { id: lesson.id }, { pop: true })}
            className="min-h-[52px] flex-1 justify-center"
          >
            <AppText variant="label" numberOfLines={1}>
              {lesson.title}
            </AppText>
            <Caption durationSec={durationSec} />
          </Touchable>
          <IconButton
            testID="mini-bookmark"
            icon="bookmark"
            tone="mark"
            label={words.addBookmark}
            {...markButton}
          />
          <SkipButton way="back" look="mini" />
          <IconButton
            testID="mini-close"
            icon="times"
            size={15}
            tone="secondary"
            label={revising ? words.passage.leave : words.close}
            onPress={() => (revising ? playback.leavePassages() : playback.stop())}
          />
        </View>
      </View>
    </View>
  );
}

function PlayedStrip({ durationSec }: { durationSec: number }) {
  const percent = Math.min(100, percentOf(usePositionSec(), durationSec));
  return <View className="h-[3px] bg-brand" style={{ width: `${percent}%` }} />;
}

function Caption({ durationSec }: { durationSec: number }) {
  const interrupted = useAppSelector(({ playback }) => playback.interrupted);
  const place = strings.outOf(formatClock(usePositionSec()), formatClock(durationSec));
  const ofPassage = useAppSelector(
    ({ revision }) => revision.passage && (repeatStatus(revision) ?? words.passage.name),
  );
  return (
    <AppText variant="caption" tone={interrupted ? 'error' : 'secondary'} numberOfLines={1}>
      {interrupted ? words.interrupted : (ofPassage ?? place)}
    </AppText>
  );
}
