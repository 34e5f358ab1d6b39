import { useCallback, useEffect } from 'react';

import { strings } from '@/core/strings';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Gives what to call at each touch, and says so when one has cancelled the sleep timer. */
export function useFadeCancelling(): () => void {
  const { sleepTimer } = useServices().playback;
  const toast = useToast();
  useEffect(
    () => sleepTimer.woken.subscribe(() => toast({ message: strings.player.night.cancelled })),
    [sleepTimer, toast],
  );
  return useCallback(() => sleepTimer.noticeLearner(), [sleepTimer]);
}
