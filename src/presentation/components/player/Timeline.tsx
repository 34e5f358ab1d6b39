import { useCallback, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { formatClock } from '@/core/format/time';
import { clamp } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Recording } from '@/domain/playback/recording';

import { AppText } from '../common/display/AppText';
import { LeftToRight } from '../common/layout/LeftToRight';
import { usePositionSec } from '../../hooks/player/usePlayback';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { LessonStatus } from './LessonStatus';
import { Waveform } from './Waveform';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const BUBBLE_WIDTH = 68;

/** The waveform and its clock. During a drag both show the second under the finger. */
export function Timeline({ recording }: { recording: Recording }) {
  const { playback } = useServices();
  const { durationSec } = recording;
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<number>();
  const positionSec = usePositionSec();
  const shown = formatClock(dragged === undefined ? positionSec : dragged * durationSec);
  const scrub = useCallback(
    (fraction: number) => playback.scrubTo(Math.floor(fraction * durationSec)),
    [playback, durationSec],
  );
  const adjust = ({ nativeEvent }: AccessibilityActionEvent) =>
    playback.skip(nativeEvent.actionName === 'increment' ? 'forward' : 'back');

  return (
    <LeftToRight>
      <View
        testID={useFocusedTestID('waveform')}
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={adjust}
        tabIndex={0}
        aria-label={strings.player.position}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.min(positionSec, durationSec)}
        aria-valuetext={strings.outOf(formatClock(positionSec), formatClock(durationSec))}
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
      >
        <Waveform recording={recording} width={width} onDrag={setDragged} onScrub={scrub} />
        {dragged !== undefined && (
          <View
            testID="scrub-time"
            pointerEvents="none"
            className="absolute -top-2 rounded-lg bg-ink"
            style={{
              width: BUBBLE_WIDTH,
              transform: [
                { translateX: clamp(dragged * width - BUBBLE_WIDTH / 2, 0, width - BUBBLE_WIDTH) },
              ],
            }}
          >
            <AppText variant="label" tone="card" align="center" allowFontScaling={false}>
              {shown}
            </AppText>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <AppText
          testID={useFocusedTestID('position')}
          variant="heading"
          tone="primary"
          maxFontSizeMultiplier={1.4}
        >
          {shown}
        </AppText>
        <LessonStatus recording={recording} />
        <AppText aria-hidden variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
          {formatClock(durationSec)}
        </AppText>
      </View>
    </LeftToRight>
  );
}
