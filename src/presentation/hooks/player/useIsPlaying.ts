import { useAppSelector } from '../useAppSelector';

export function useIsPlaying(lessonId: string): boolean {
  return useAppSelector(({ playback }) => playback.playing && playback.lessonId === lessonId);
}
