import { percentOf } from '@/core/numbers';

import type { Lesson } from '../catalog/schema';
import type { LessonProgress } from './record';

export type LessonStatus = 'not-started' | 'in-progress' | 'completed';

export interface TrackProgress {
  completed: number;
  total: number;
  percent: number;
}

export function isPastCompletion(seconds: number, durationSec: number): boolean {
  return seconds > 0 && seconds * 10 >= durationSec * 9;
}

export function lessonStatus(progress: LessonProgress | undefined): LessonStatus {
  if (progress?.completed) return 'completed';
  return progress && progress.positionSec > 0 ? 'in-progress' : 'not-started';
}

export interface ProgressLookup {
  size: number;
  get(lessonId: string): LessonProgress | undefined;
}

export function trackProgress(lessons: readonly Lesson[], progress: ProgressLookup): TrackProgress {
  let completed = 0;
  for (const { id } of lessons) if (progress.get(id)?.completed) completed++;
  return { completed, total: lessons.length, percent: percentOf(completed, lessons.length) };
}

/** Where the learner is in a track: the lesson last touched or, if done, the next unfinished one. */
export function currentLesson(
  lessons: readonly Lesson[],
  progress: ProgressLookup,
): Lesson | undefined {
  let latest = { index: 0, updatedAt: '' };
  lessons.forEach(({ id }, index) => {
    const updatedAt = progress.get(id)?.updatedAt ?? '';
    if (updatedAt > latest.updatedAt) latest = { index, updatedAt };
  });
  const unfinished = ({ id }: Lesson) => !progress.get(id)?.completed;
  return lessons.slice(latest.index).find(unfinished) ?? lessons.find(unfinished);
}
