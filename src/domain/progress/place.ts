import { carry, lengthOf, versionAt, type Version } from '../catalog/versions';
import type { Recording } from '../playback/recording';
import type { LessonProgress, ReturnPoint } from './record';

/** Where the learner stopped, in the recording's seconds. One that was heard out stays so. */
export function positionIn(recording: Recording, progress: LessonProgress | undefined): number {
  if (!progress?.positionSec) return 0;
  const { lesson, durationSec } = recording;
  const { positionSec, updatedAt: stamp, version = versionAt(lesson, stamp) } = progress;
  if (positionSec >= lengthOf(lesson, version)) return durationSec;
  return carry(lesson, positionSec, { version, stamp }, recording.version).at;
}

/** The learner's place. A lesson heard to its end has none, and starts again. */
export function placeIn(recording: Recording, progress: LessonProgress | undefined): number {
  const sec = positionIn(recording, progress);
  return sec < recording.durationSec ? sec : 0;
}

/** The furthest second heard. What was heard of another recording counts for nothing in this. */
export function furthestIn(
  lesson: Recording['lesson'],
  progress: LessonProgress,
  to: Version,
): number {
  const { maxPositionSec, maxVersion: version, updatedAt: stamp } = progress;
  const { at, fits } = carry(lesson, maxPositionSec, { version, stamp }, to);
  return maxPositionSec > 0 && fits && at <= lengthOf(lesson, to) ? at : 0;
}

export function pointIn({ lesson, version }: Recording, point: ReturnPoint): number {
  return point.timeSec && carry(lesson, point.timeSec, point, version).at;
}
