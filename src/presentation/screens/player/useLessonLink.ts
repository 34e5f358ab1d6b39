import { useEffect } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';

/** Keeps the player's address and the lesson that it holds the same, whichever of them changes. */
export function useLessonLink({ route, navigation }: ScreenProps<'Player'>): void {
  const { id, t } = route.params;
  const { playback } = useServices();
  const published = useAppSelector(({ catalog }) => catalog.catalog?.lesson(id) !== undefined);

  useEffect(() => {
    if (!published) return;
    if (t !== undefined || playback.state.get().lessonId !== id) playback.play(id, { atSec: t });
    if (t !== undefined) navigation.setParams({ t: undefined });
    return playback.state.subscribe(({ lessonId }) => {
      if (lessonId !== null && lessonId !== id) navigation.setParams({ id: lessonId });
    });
  }, [id, t, published, playback, navigation]);
}
