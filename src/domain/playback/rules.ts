import { clamp } from '@/core/numbers';

import type { Lesson } from '../catalog/schema';
import type { LessonProgress } from '../progress/record';
import { SPEEDS, type Speed } from '../settings/record';

export const SKIP_SEC = { back: 15, forward: 30 };
const RESUME_REWIND_SEC = 3;

export interface Moment {
  lessonId: string;
  positionSec: number;
}

export function nextSpeed(speed: Speed): Speed {
  return SPEEDS[SPEEDS.indexOf(speed) + 1] ?? SPEEDS[0];
}

/** The learner's place. A lesson heard to its end has none, and starts again. */
export function savedPlace(lesson: Lesson, progress: LessonProgress | undefined): number {
  return progress && progress.positionSec < lesson.durationSec ? progress.positionSec : 0;
}

export function resumeSecond(lesson: Lesson, progress: LessonProgress | undefined): number {
  return Math.max(0, savedPlace(lesson, progress) - RESUME_REWIND_SEC);
}

/** A seek leaves the last second to be heard, so that a lesson ends only by playing. */
export function seekable(lesson: Lesson, seconds: number): number {
  return clamp(seconds, 0, Math.max(0, lesson.durationSec - 1));
}
