import type { Foundation } from '../foundation';

export type PlaybackDevices = object;

export function createPlaybackServices(deps: Foundation & PlaybackDevices) {
  return {};
}

export type PlaybackServices = ReturnType<typeof createPlaybackServices>;
