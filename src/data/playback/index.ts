import type { PlaybackDevices } from '@/domain/playback';

import { createAudioEngine } from './audioEngine';

export function createPlaybackDevices(): PlaybackDevices {
  return { audioEngine: createAudioEngine() };
}
