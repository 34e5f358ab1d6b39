import { clamp } from '@/core/numbers';

import type { ActivityService } from '../activity/activityService';
import type { Lesson } from '../catalog/schema';
import { currentVersion, lengthOf, versionAt, type Version } from '../catalog/versions';
import type { LearnerRecords } from '../learnerRecords';
import { Signal } from '../observable';
import type { Clock, Haptics } from '../ports';
import { furthestIn } from './place';
import type { LessonProgress, ReturnPoint } from './record';
import { isPastCompletion } from './rules';
import { sittingsOf, withSitting } from './sittings';

interface Deps {
  records: LearnerRecords;
  activity: ActivityService;
  clock: Clock;
  haptics: Haptics;
}

interface Arrival {
  /** False for a place reached without playing, which completes nothing. */
  heard: boolean;
  /** Of the audio that was playing. */
  version?: Version;
  /** Wall-clock listening since the last save. */
  listenedSec?: number;
}

type DatedProgress = LessonProgress & { version: Version; maxVersion: Version };
type ProgressChange = (progress: DatedProgress, now: string) => Partial<LessonProgress>;

const INCOMPLETE = { completed: false, completedAt: null, manual: false };

/** Keeps the learner's place in each lesson, and whether it is complete. */
export class ProgressService {
  readonly completed = new Signal<Lesson>();
  readonly unmarked = new Signal<Lesson>();

  constructor(private readonly deps: Deps) {}

  savePosition(lesson: Lesson, seconds: number, arrival: Arrival): Promise<boolean> {
    const { heard, version = currentVersion(lesson), listenedSec = 0 } = arrival;
    const durationSec = lengthOf(lesson, version);
    const positionSec = clamp(Math.floor(seconds), 0, durationSec);
    return this.change(lesson, (progress, now) => {
      if (!heard) return { positionSec, version };
      const furthestSec = furthestIn(lesson, progress, version);
      const completes =
        !progress.completed && isPastCompletion(Math.max(furthestSec, positionSec), durationSec);
      return {
        positionSec,
        version,
        sittings: withSitting(progress, { at: now, sec: listenedSec }),
        ...(positionSec > furthestSec && { maxPositionSec: positionSec, maxVersion: version }),
        ...(completes && { completed: true, completedAt: now }),
      };
    });
  }

  /** Marks or unmarks a lesson by hand. Returns the way to undo it. */
  toggleCompleted(lesson: Lesson): () => void {
    const before = dated(lesson, this.deps.records.progress.find(lesson.id));
    if (before.completed) {
      // Otherwise the lesson would complete itself again at its next second.
      void this.change(lesson, ({ positionSec, version }) => ({
        ...INCOMPLETE,
        maxPositionSec: 0,
        positionSec: isPastCompletion(positionSec, lengthOf(lesson, version)) ? 0 : positionSec,
      }));
      this.unmarked.emit(lesson);
    } else {
      void this.change(lesson, (_, now) => ({ completed: true, completedAt: now, manual: true }));
    }
    return () =>
      void this.change(lesson, ({ positionSec, version, maxPositionSec, maxVersion }, now) => ({
        ...before,
        ...(positionSec > 0 && { positionSec, version }),
        ...(maxPositionSec > before.maxPositionSec && { maxPositionSec, maxVersion }),
        updatedAt: now,
      }));
  }

  /** The lesson as it stands now. */
  pointOf(lesson: Lesson): ReturnPoint {
    const progress = dated(lesson, this.deps.records.progress.find(lesson.id));
    const { positionSec: timeSec, version } = progress;
    const furthestSec = furthestIn(lesson, progress, version);
    return { lessonId: lesson.id, timeSec, furthestSec, version, stamp: this.now() };
  }

  /** Puts the place back. That is no use of the lesson, so its stamp stays. */
  restorePlace(lesson: Lesson, point: ReturnPoint): void {
    void this.change(lesson, ({ updatedAt }) => ({
      positionSec: point.timeSec,
      version: versionOf(lesson, point),
      updatedAt,
    }));
  }

  /** Takes back what playing has earned since the point. A mark made by hand stands. */
  unhearSince(lesson: Lesson, point: ReturnPoint): void {
    const { furthestSec, stamp } = point;
    if (furthestSec === undefined || stamp === undefined) return;
    void this.change(lesson, ({ completed, completedAt, manual, maxPositionSec, updatedAt }) => {
      const earnedSince = !manual && completedAt !== null && completedAt > stamp;
      if (completed && !earnedSince) return { updatedAt };
      return {
        ...INCOMPLETE,
        maxPositionSec: Math.min(furthestSec, maxPositionSec),
        maxVersion: versionOf(lesson, point),
        updatedAt,
      };
    });
  }

  private now(): string {
    return new Date(this.deps.clock.now()).toISOString();
  }

  private change(lesson: Lesson, change: ProgressChange): Promise<boolean> {
    const { records, activity, haptics } = this.deps;
    const now = this.now();
    const wasCompletedAt = records.progress.find(lesson.id)?.completedAt;
    const saved = records.progress.update(lesson.id, (stored) => {
      const progress = dated(lesson, stored);
      return { ...progress, updatedAt: now, ...change(progress, now) };
    });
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

function versionOf(lesson: Lesson, { version, stamp }: ReturnPoint): Version {
  return version ?? (stamp ? versionAt(lesson, stamp) : currentVersion(lesson));
}

/** A record of 1.0.0 names no version, and must be dated by its stamp before that changes. */
function dated(lesson: Lesson, progress = untouched(lesson)): DatedProgress {
  const then = versionAt(lesson, progress.updatedAt);
  const { version = then, maxVersion = then } = progress;
  return { ...progress, version, maxVersion, sittings: sittingsOf(progress) };
}

function untouched(lesson: Lesson): LessonProgress {
  return {
    ...INCOMPLETE,
    lessonId: lesson.id,
    positionSec: 0,
    maxPositionSec: 0,
    sittings: [],
    updatedAt: lesson.updatedAt,
  };
}
