import { useCallback, useSyncExternalStore } from 'react';

import { formatClock } from '@/core/format/time';

import { usePositionSec } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { AppText, type AppTextProps } from '../common/display/AppText';

export function useSleepTimerIsOn(): boolean {
  return useAppSelector(({ sleepTimer }) => sleepTimer.endOfLesson || sleepTimer.endsAtMs !== null);
}

/** The time until the sleep timer stops the lesson. */
export function SleepRemaining(props: Pick<AppTextProps, 'variant' | 'tone'>) {
  const { playback, records } = useServices();
  const { sleepTimer } = playback;
  // It follows the clock or the lesson at its speed, whichever the timer does.
  useNow(1000);
  usePositionSec();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [sleepTimer.state.subscribe(redraw), records.settings.subscribe(redraw)];
      return () => stops.forEach((stop) => stop());
    },
    [sleepTimer, records],
  );
  const seconds = useSyncExternalStore(subscribe, () => Math.ceil(sleepTimer.remainingSec() ?? 0));
  return (
    <AppText testID={useFocusedTestID('sleep-remaining')} align="center" {...props}>
      {formatClock(seconds)}
    </AppText>
  );
}
