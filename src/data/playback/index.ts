import type { PlaybackDevices } from '@/domain/playback';

export function createPlaybackDevices(): PlaybackDevices {
  return {};
}
