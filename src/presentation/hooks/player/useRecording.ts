import { useMemo } from 'react';

import type { Lesson } from '@/domain/catalog/schema';
import { recordingOf, type Recording } from '@/domain/playback/recording';
import { positionIn } from '@/domain/progress/place';

import { useAppSelector } from '../useAppSelector';

/** The version and length of the audio that a lesson plays from, which may be an older download. */
export function useRecording(lesson: Lesson): Recording {
  const download = useAppSelector(({ downloads }) => downloads.get(lesson.id));
  return useMemo(() => recordingOf(lesson, download), [lesson, download]);
}

/** Where the learner stopped in a lesson, in the seconds of the audio that would play. */
export function useSavedPosition(lesson: Lesson): { positionSec: number; durationSec: number } {
  const recording = useRecording(lesson);
  const positionSec = useAppSelector(({ progress }) =>
    positionIn(recording, progress.get(lesson.id)),
  );
  return { positionSec, durationSec: recording.durationSec };
}
