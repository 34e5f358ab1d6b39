import { anchorOf } from '@/domain/bookmarks/anchor';
import type { Bookmark } from '@/domain/bookmarks/record';

import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

/** Plays a bookmark's moment or passage without leaving the book. False if it has none that can be played. */
export function usePlayMark(): (mark: Bookmark) => boolean {
  const { playback, media } = useServices();
  const catalog = useCatalog();
  return (mark) => {
    const { moment } = anchorOf(mark);
    if (!moment || !catalog?.lesson(moment.lessonId) || !media.canOpen(moment.lessonId))
      return false;
    playback.play(moment.lessonId, { atSec: moment.timeSec, endSec: moment.endSec });
    return true;
  };
}
