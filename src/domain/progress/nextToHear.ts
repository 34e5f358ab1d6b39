import type { Catalog, LessonInTrack } from '../catalog/catalog';
import { recordingOf } from '../playback/recording';
import { positionIn } from './place';
import { currentLesson, type ProgressLookup } from './rules';

/** A lesson counts as complete at 90%, but the learner may still want its end. */
const HEARD_OUT_SEC = 5;

export interface NextToHear {
  located: LessonInTrack;
  reason: 'resume' | 'next' | 'first' | 'again';
}

/** What Home offers: the last lesson or, once it is over, the one after it. */
export function nextToHear(
  catalog: Catalog,
  progress: ProgressLookup,
  lastLessonId: string | null,
): NextToHear | undefined {
  const last = lastLessonId === null ? undefined : catalog.locate(lastLessonId);
  if (last) {
    const record = progress.get(last.lesson.id);
    const positionSec = positionIn(recordingOf(last.lesson), record);
    const midway = positionSec > 0 && positionSec < last.lesson.durationSec - HEARD_OUT_SEC;
    if (!record?.completed || midway) return { located: last, reason: 'resume' };
  }
  for (const track of last ? [last.track, ...catalog.tracks] : catalog.tracks) {
    const lesson = currentLesson(catalog.lessonsOfTrack(track.id), progress);
    const located = lesson && catalog.locate(lesson.id);
    if (!located) continue;
    if (progress.get(lesson.id)?.positionSec) return { located, reason: 'resume' };
    return { located, reason: progress.size > 0 ? 'next' : 'first' };
  }
  const first = catalog.tracks.flatMap(({ id }) => catalog.lessonsOfTrack(id).slice(0, 1))[0];
  const located = last ?? (first && catalog.locate(first.id));
  return located && { located, reason: 'again' };
}
