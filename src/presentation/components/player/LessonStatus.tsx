import { View } from 'react-native';

import { formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Recording } from '@/domain/playback/recording';

import { useIsBuffering, usePositionSec } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { AppText } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';

const words = strings.player;

/** The time left at the chosen speed, with a tick once the lesson counts as complete. */
export function LessonStatus({ recording: { lesson, durationSec } }: { recording: Recording }) {
  const buffering = useIsBuffering();
  const speed = useAppSelector(({ settings }) => settings.speed);
  const completed = useAppSelector(({ progress }) => progress.get(lesson.id)?.completed);
  const left = words.left(formatLength(Math.max(1, durationSec - usePositionSec()) / speed));
  const status = completed ? `${strings.tracks.status.completed} · ${left}` : left;
  return (
    <View className="flex-1 flex-row items-center justify-center gap-1.5">
      <AppText
        testID="time-left"
        variant="caption"
        tone={completed ? 'primary' : 'secondary'}
        align="center"
        numberOfLines={1}
        className="shrink"
      >
        {buffering ? words.buffering : status}
      </AppText>
      {completed && <Icon name="check" size={11} tone="primary" />}
    </View>
  );
}
