import type { LessonInTrack } from '@/domain/catalog/catalog';
import { offerOf } from '@/domain/playback/detours';
import { recordingOf } from '@/domain/playback/recording';
import { pointIn } from '@/domain/progress/place';

import { useAppSelector } from '../useAppSelector';
import { useCatalog } from '../useCatalog';

export interface WayBack {
  located: LessonInTrack;
  timeSec: number;
  /** It is where the sleep timer began to fade. */
  afterSleep: boolean;
}

/** The place that `playback.goBack` leads to. */
export function useWayBack(): WayBack | undefined {
  const catalog = useCatalog();
  const listening = useAppSelector((state) => state.listening);
  const fading = useAppSelector((state) => state.sleepTimer.fading);
  const { point, detour } = offerOf(listening, catalog) ?? {};
  const download = useAppSelector(({ downloads }) => point && downloads.get(point.lessonId));
  const located = point && catalog?.locate(point.lessonId);
  if (!point || !located || fading) return undefined;
  const timeSec = pointIn(recordingOf(located.lesson, download), point);
  return { located, timeSec, afterSleep: detour?.kind === 'sleep' };
}
