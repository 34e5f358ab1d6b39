import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Moment } from '@/domain/moment';

import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';
import { LeftToRight } from '../common/layout/LeftToRight';

const words = strings.bookmarks.sheet;

interface Props {
  moment: Moment;
  onNudge(bySec: number): void;
}

/** Runs left to right, as the waveform does. The time plays, so that a nudge can be heard. */
export function NudgeBar({ moment, onNudge }: Props) {
  const { playback } = useServices();
  const listed = useCatalog()?.lesson(moment.lessonId) !== undefined;
  const canPlay = useCanOpen(moment.lessonId) && listed;
  const time = formatClock(moment.timeSec);
  const step = (bySec: number) => (
    <Touchable
      testID={`bookmark-nudge${bySec < 0 ? '-back' : '-forward'}-${Math.abs(bySec)}`}
      aria-label={bySec < 0 ? words.earlier(-bySec) : words.later(bySec)}
      onPress={() => onNudge(bySec)}
      className="min-h-[44px] min-w-[44px] items-center justify-center rounded-xl bg-card px-2"
    >
      <AppText variant="strong" align="center">
        {`\u2066${bySec < 0 ? '−' : '+'}${Math.abs(bySec)}\u2069`}
      </AppText>
    </Touchable>
  );
  return (
    <View className="gap-1">
      <AppText variant="label" tone="secondary" className="px-1">
        {words.nudge}
      </AppText>
      <LeftToRight className="flex-row items-center gap-1.5 rounded-2xl bg-mark-tint p-1.5">
        {step(-5)}
        {step(-1)}
        <Touchable
          testID="bookmark-time"
          aria-label={strings.bookmarks.playFrom(time)}
          disabled={!canPlay}
          onPress={() => playback.play(moment.lessonId, { atSec: moment.timeSec })}
          className="min-h-[44px] flex-1 flex-row items-center justify-center gap-2"
        >
          {canPlay && <Icon name="play" size={12} tone="mark" />}
          <AppText
            aria-live="polite"
            variant="heading"
            tone="mark"
            align="center"
            className="shrink"
          >
            {time}
          </AppText>
        </Touchable>
        {step(1)}
        {step(5)}
      </LeftToRight>
    </View>
  );
}
