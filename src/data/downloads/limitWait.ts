import { AppState } from 'react-native';

import type { Unsubscribe } from '@/domain/observable';

import { clock } from '../system/clock';
import { lifecycle } from '../system/lifecycle';

const FIRST_BYTE_MS = 30_000;

/**
 * Gives up a transfer that does not begin, since iOS retries a silent server for days. Only time
 * in the foreground counts: in the background, iOS holds new transfers back on purpose.
 */
export function limitWait(giveUp: () => void): Unsubscribe {
  const start = () => clock.after(FIRST_BYTE_MS, giveUp);
  let stopTimer = AppState.currentState === 'background' ? undefined : start();
  const stopFollowing = lifecycle.onChange((state) => {
    stopTimer?.();
    if (state === 'foreground') stopTimer = start();
  });
  return () => {
    stopTimer?.();
    stopFollowing();
  };
}
