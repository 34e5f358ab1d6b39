import type { AudioStatus } from 'expo-audio';

import type { EngineStatus } from '@/domain/playback/audioEngine';

export type Activity = EngineStatus['activity'];

export const wantsSound = (activity: Activity) =>
  activity === 'playing' || activity === 'buffering';

const AT_END_SEC = 0.25;

/** What an expo-audio status means, given whether the player was last meant to play. */
export function activityOf(status: AudioStatus, wantsToPlay: boolean): Activity {
  const { playing, isBuffering, playbackState, currentTime, duration } = status;
  // A failure and an ending are each told by one event, which a plain stop may come before.
  if (playbackState === 'idle' || playbackState === 'failed') return 'failed';
  if (status.didJustFinish) return 'ended';
  if (playing && !isBuffering) return 'playing';
  if (wantsToPlay && duration > 0 && duration - currentTime < AT_END_SEC) return 'ended';
  // While it buffers, Android goes on saying `playing`, even after a pause; iOS never says it.
  const waiting = status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
  return waiting || (isBuffering && wantsToPlay) ? 'buffering' : 'paused';
}
