import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { BookmarkAnchor } from '@/domain/bookmarks/record';
import type { Lesson } from '@/domain/catalog/schema';
import { SKIP_SEC } from '@/domain/playback/rules';

import { useHeldLesson, useMarkMoment, usePositionSec } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { PlayButton } from './PlayButton';
import { PLAYER_CONTROLS } from './playerControls';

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
  const markMoment = useMarkMoment(lesson.id, page);
  return (
    <View testID="mini-player" className="border-t border-border bg-card" {...PLAYER_CONTROLS}>
      <View className="w-full max-w-column self-center">
        <PlayedStrip lesson={lesson} />
        <View className="flex-row items-center gap-1 px-2">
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
            <Caption lesson={lesson} />
          </Touchable>
          <IconButton
            testID="mini-bookmark"
            icon="bookmark"
            tone="mark"
            label={words.addBookmark}
            onPress={markMoment}
          />
          <IconButton
            testID="skip-back"
            icon="undo"
            label={words.back(SKIP_SEC.back)}
            onPress={() => playback.skip('back')}
          />
        </View>
      </View>
    </View>
  );
}

function PlayedStrip({ lesson }: { lesson: Lesson }) {
  const percent = Math.min(100, percentOf(usePositionSec(), lesson.durationSec));
  return <View className="h-[3px] bg-brand" style={{ width: `${percent}%` }} />;
}

function Caption({ lesson }: { lesson: Lesson }) {
  const interrupted = useAppSelector(({ playback }) => playback.interrupted);
  const place = strings.outOf(formatClock(usePositionSec()), formatClock(lesson.durationSec));
  return (
    <AppText variant="caption" tone={interrupted ? 'error' : 'secondary'} numberOfLines={1}>
      {interrupted ? words.interruptedPaused : place}
    </AppText>
  );
}
