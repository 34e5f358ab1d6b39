import type { Unsubscribe } from '../observable';

export interface EngineStatus {
  /** `buffering` wants to play and cannot yet. After `failed`, only `load` helps. */
  activity: 'paused' | 'buffering' | 'playing' | 'ended' | 'failed';
  positionSec: number;
}

/** What the lock screen shows. */
export interface NowPlaying {
  title: string;
  section: string;
  track: string;
}

/** A lock-screen button. On a phone most act on the engine itself, and show only in its status. */
export type RemoteCommand =
  | { type: 'play' | 'pause' | 'back' | 'forward' | 'previous' | 'next' }
  | { type: 'seek'; toSec: number };

/**
 * One device player. Any call may follow any other at once, and a status never tells of an
 * earlier source or of the place before a seek. Rate and volume outlast a change of source.
 */
export interface AudioEngine {
  /** Makes a source ready at a second, paused. */
  load(uri: string, atSec: number): void;
  unload(): void;
  play(): void;
  pause(): void;
  seek(toSec: number): void;
  setRate(rate: number): void;
  setVolume(volume: number): void;
  describe(nowPlaying: NowPlaying | undefined): void;
  /** Comes about twice a second while audio plays, also while timers are stopped. */
  onStatus(listener: (status: EngineStatus) => void): Unsubscribe;
  onCommand(listener: (command: RemoteCommand) => void): Unsubscribe;
}
