import { useEffect } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';

/** Keeps the player's address and the lesson that it holds the same, whichever of them changes. */
export function useLessonLink({ route, navigation }: ScreenProps<'Player'>): void {
  const { id, t, end } = route.params;
  const { playback, catalog } = useServices();
  const published = useAppSelector((state) => state.catalog.catalog?.lesson(id) !== undefined);

  useEffect(() => {
    if (!published) return;
    if (t !== undefined || playback.state.get().lessonId !== id) {
      playback.play(id, { atSec: t, endSec: end });
    }
    if ((t ?? end) !== undefined) navigation.setParams({ t: undefined, end: undefined });
    let shownId: string | null = id;
    return playback.state.subscribe(({ lessonId }) => {
      if (lessonId === shownId) return;
      shownId = lessonId;
      if (lessonId !== null) navigation.setParams({ id: lessonId });
      // The player was emptied from elsewhere, as when another tab erases all data.
      else if (catalog.current?.lesson(id)) navigation.navigate('Tabs', undefined, { pop: true });
    });
  }, [id, t, end, published, playback, catalog, navigation]);
}
