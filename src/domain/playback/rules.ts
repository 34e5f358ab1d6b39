import { clamp } from '@/core/numbers';

import { placeIn } from '../progress/place';
import type { LessonProgress } from '../progress/record';
import { SPEEDS, type Speed } from '../settings/record';
import type { Recording } from './recording';

export const SKIP_SEC = { back: 15, forward: 30 };
/** A mark made without looking is late: the learner first had to hear that it was worth one. */
export const QUICK_MARK_BACK_SEC = 10;
const RESUME_REWIND_SEC = 3;

export function nextSpeed(speed: Speed): Speed {
  return SPEEDS[SPEEDS.indexOf(speed) + 1] ?? SPEEDS[0];
}

export function resumeSecond(recording: Recording, progress: LessonProgress | undefined): number {
  return Math.max(0, placeIn(recording, progress) - RESUME_REWIND_SEC);
}

/** A seek leaves the last second to be heard, so that a lesson ends only by playing. */
export function seekable({ durationSec }: Recording, seconds: number): number {
  return clamp(seconds, 0, Math.max(0, durationSec - 1));
}
