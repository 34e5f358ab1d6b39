import type { AudioEngine } from './audioEngine';
import { PlaybackService, type PlaybackDeps } from './playbackService';

export interface PlaybackDevices {
  audioEngine: AudioEngine;
}

export function createPlaybackServices(deps: PlaybackDeps) {
  return { playback: new PlaybackService(deps) };
}
