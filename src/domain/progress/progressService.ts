import { clamp } from '@/core/numbers';

import type { ActivityService } from '../activity/activityService';
import type { Lesson } from '../catalog/schema';
import type { LearnerRecords } from '../learnerRecords';
import { Signal } from '../observable';
import type { Clock, Haptics } from '../ports';
import type { LessonProgress } from './record';
import { isPastCompletion } from './rules';

interface Deps {
  records: LearnerRecords;
  activity: ActivityService;
  clock: Clock;
  haptics: Haptics;
}

type ProgressChange = (progress: LessonProgress, now: string) => Partial<LessonProgress>;

/** Keeps the learner's place in each lesson, and whether it is complete. */
export class ProgressService {
  readonly completed = new Signal<Lesson>();
  readonly unmarked = new Signal<Lesson>();

  constructor(private readonly deps: Deps) {}

  /** `heard` is false for a place reached without playing, which completes nothing. */
  savePosition(lesson: Lesson, seconds: number, { heard }: { heard: boolean }): Promise<boolean> {
    const positionSec = clamp(Math.floor(seconds), 0, lesson.durationSec);
    return this.change(lesson, (progress, now) => {
      if (!heard) return { positionSec };
      const maxPositionSec = Math.max(progress.maxPositionSec, positionSec);
      const completes = !progress.completed && isPastCompletion(maxPositionSec, lesson.durationSec);
      return {
        positionSec,
        maxPositionSec,
        ...(completes && { completed: true, completedAt: now }),
      };
    });
  }

  /** Marks or unmarks a lesson by hand. Returns the way to undo it. */
  toggleCompleted(lesson: Lesson): () => void {
    const before = this.deps.records.progress.find(lesson.id) ?? untouched(lesson);
    if (before.completed) {
      // Otherwise the lesson would complete itself again at its next second.
      void this.change(lesson, ({ positionSec }) => ({
        completed: false,
        completedAt: null,
        manual: false,
        maxPositionSec: 0,
        positionSec: isPastCompletion(positionSec, lesson.durationSec) ? 0 : positionSec,
      }));
      this.unmarked.emit(lesson);
    } else {
      void this.change(lesson, (_, now) => ({ completed: true, completedAt: now, manual: true }));
    }
    return () =>
      void this.change(lesson, ({ positionSec, maxPositionSec }) => ({
        ...before,
        positionSec: positionSec || before.positionSec,
        maxPositionSec: Math.max(maxPositionSec, before.maxPositionSec),
      }));
  }

  private change(lesson: Lesson, change: ProgressChange): Promise<boolean> {
    const { records, clock, activity, haptics } = this.deps;
    const now = new Date(clock.now()).toISOString();
    const wasCompletedAt = records.progress.find(lesson.id)?.completedAt;
    const saved = records.progress.update(lesson.id, (progress = untouched(lesson)) => ({
      ...progress,
      ...change(progress, now),
      updatedAt: now,
    }));
    const completedAt = records.progress.find(lesson.id)?.completedAt;
    if (wasCompletedAt && !completedAt) activity.countCompletion(Date.parse(wasCompletedAt), -1);
    if (completedAt && !wasCompletedAt) {
      activity.countCompletion(Date.parse(completedAt), 1);
      haptics.light();
      this.completed.emit(lesson);
    }
    return saved;
  }
}

function untouched(lesson: Lesson): LessonProgress {
  return {
    lessonId: lesson.id,
    positionSec: 0,
    maxPositionSec: 0,
    completed: false,
    completedAt: null,
    manual: false,
    updatedAt: lesson.updatedAt,
  };
}
