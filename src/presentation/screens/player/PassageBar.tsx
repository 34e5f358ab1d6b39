import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Passage } from '@/domain/playback/passage';

import { IconButton } from '../../components/common/controls/IconButton';
import { TapShield } from '../../components/common/controls/TapShield';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { RepeatControls, repeatStatus } from '../../components/player/RepeatControls';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const words = strings.player.passage;

/** Shown while a passage is held: its repeating, and the two ways out of it. */
export function PassageBar({ passage }: { passage: Passage }) {
  const { playback } = useServices();
  const status = useAppSelector(({ revision }) => repeatStatus(revision));
  const goOn = () => playback.play(passage.lessonId, { atSec: playback.positionSec() });
  return (
    <View testID="passage-bar" className="rounded-2xl border border-border bg-card px-3 pb-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 py-1">
          <AppText variant="label" tone="mark">
            {words.span(formatClock(passage.timeSec), formatClock(passage.endSec))}
          </AppText>
          <AppText testID="passage-status" variant="caption" tone="secondary" aria-live="polite">
            {status ?? words.placeKept}
          </AppText>
        </View>
        <Touchable testID="passage-go-on" onPress={goOn} className="min-h-[44px] justify-center">
          <AppText variant="label" tone="primary">
            {words.goOn}
          </AppText>
        </Touchable>
        <IconButton
          testID="passage-leave"
          icon="times"
          size={15}
          tone="secondary"
          label={words.leave}
          className="-me-2"
          onPress={() => playback.leavePassages()}
        />
      </View>
      <RepeatControls />
      <TapShield />
    </View>
  );
}
