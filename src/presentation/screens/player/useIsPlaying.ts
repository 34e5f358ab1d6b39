export function useIsPlaying(lessonId: string): boolean {
  return lessonId === '';
}
