import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Moment } from '@/domain/bookmarks/record';

import { AppText } from '../../components/AppText';
import { LeftToRight } from '../../components/LeftToRight';
import { Touchable } from '../../components/Touchable';

const words = strings.bookmarks.sheet;

interface Props {
  moment: Moment;
  onNudge(bySec: number): void;
}

/** Runs left to right, as the waveform does. */
export function NudgeBar({ moment, onNudge }: Props) {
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
    <LeftToRight className="flex-row items-center gap-1.5 rounded-2xl bg-mark-tint p-1.5">
      {step(-5)}
      {step(-1)}
      <AppText
        testID="bookmark-time"
        aria-live="polite"
        variant="title"
        tone="mark"
        align="center"
        className="flex-1"
      >
        {formatClock(moment.timeSec)}
      </AppText>
      {step(1)}
      {step(5)}
    </LeftToRight>
  );
}
