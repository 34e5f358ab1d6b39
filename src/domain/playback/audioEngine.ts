import type { Unsubscribe } from '../observable';

/** Close enough to turn a passage within half a second of its end, at twice the speed. */
export const STATUS_EVERY_MS = 250;

export interface EngineStatus {
  /** `buffering` wants to play and cannot yet. After `failed`, only `load` helps. */
  activity: 'paused' | 'buffering' | 'playing' | 'ended' | 'failed';
  positionSec: number;
}

/** What the lock screen shows. */
export interface NowPlaying {
  title: string;
  /** The teacher, or the series where none is named. */
  by: string;
  /** The series, or its track where the series is named above. */
  from: string;
  coverUri?: string;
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
  /** Falls silent for another source, and does not stop: a locked phone suspends a paused app. */
  standBy(): void;
  play(): void;
  pause(): void;
  seek(toSec: number): void;
  setRate(rate: number): void;
  setVolume(volume: number): void;
  describe(nowPlaying: NowPlaying | undefined): void;
  /** Comes every `STATUS_EVERY_MS` while audio plays, also while timers are stopped. */
  onStatus(listener: (status: EngineStatus) => void): Unsubscribe;
  onCommand(listener: (command: RemoteCommand) => void): Unsubscribe;
}
