import { useCallback, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { formatClock } from '@/core/format/time';
import { clamp } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { AppText } from '../../components/common/display/AppText';
import { LeftToRight } from '../../components/common/layout/LeftToRight';
import { usePositionSec } from '../../hooks/player/usePlayback';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { Waveform } from './Waveform';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const BUBBLE_WIDTH = 68;

/** The large clock and the waveform. During a drag both show the second under the finger. */
export function Timeline({ lesson, compact }: { lesson: Lesson; compact: boolean }) {
  const { playback } = useServices();
  const { durationSec } = lesson;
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
      <AppText
        testID={useFocusedTestID('position')}
        variant={compact ? 'title' : 'timer'}
        tone="primary"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {shown}
      </AppText>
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
        <Waveform lesson={lesson} width={width} onDrag={setDragged} onScrub={scrub} />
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
      <View aria-hidden className="flex-row justify-between">
        {[0, durationSec].map((sec, end) => (
          <AppText key={end} variant="caption" tone="secondary">
            {formatClock(sec)}
          </AppText>
        ))}
      </View>
    </LeftToRight>
  );
}
