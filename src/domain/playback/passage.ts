import type { Moment } from '../moment';
import { STATUS_EVERY_MS } from './audioEngine';

/** In a list, a mark with no end plays for this long. */
const PLAIN_MARK_SEC = 45;
const SHORTEST_SEC = 1;
/** How far past its end a passage may sound. The rest of the half second is for the seek. */
const OVERRUN_SEC = 0.25;

/** A stretch of a lesson, in the seconds of the recording that plays. */
export interface Passage extends Moment {
  endSec: number;
  /** The bookmark that it comes from. */
  markId?: string;
}

export interface Repeat {
  /** Null repeats until it is stopped. */
  times: number | null;
  /** Each hearing is followed by a silence of the same length, to recite it in. */
  withSilence: boolean;
}

export const REPEAT_TIMES = [null, 3, 5, 7, 10] as const;

export function passageOf(mark: Moment & { id: string; endSec?: number | null }): Passage {
  const { id: markId, lessonId, timeSec, endSec } = mark;
  return { markId, lessonId, timeSec, endSec: endSec ?? timeSec + PLAIN_MARK_SEC };
}

/** Inside the recording, and long enough to be heard. */
export function fitted(passage: Passage, durationSec: number): Passage {
  const timeSec = Math.max(0, Math.min(passage.timeSec, durationSec - SHORTEST_SEC));
  const endSec = Math.min(durationSec, Math.max(passage.endSec, timeSec + SHORTEST_SEC));
  return { ...passage, timeSec, endSec };
}

/** Whether to turn now, because the next status would come too long after the end. */
export function isAtEnd({ endSec }: Passage, sec: number, rate: number): boolean {
  const nextSec = sec + (STATUS_EVERY_MS / 1000) * rate;
  return sec >= endSec || nextSec > endSec + OVERRUN_SEC;
}
