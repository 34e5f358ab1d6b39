import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { BookmarkAnchor } from '@/domain/bookmarks/record';
import { QUICK_MARK_BACK_SEC } from '@/domain/playback/rules';

import { useAddBookmark } from '../bookmarks/useBookmarkEditor';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Saves a mark a little way back, opens nothing, and gives the words that confirm it. */
export function useQuickMark(page?: BookmarkAnchor['page']): () => string | undefined {
  const { playback, bookmarks, haptics, pageMoment } = useServices();
  return () => {
    const moment = playback.moment();
    if (!moment) return undefined;
    const timeSec = Math.max(0, moment.timeSec - QUICK_MARK_BACK_SEC);
    const isStale = page && !pageMoment.isFresh;
    const { isNew } = bookmarks.add({ moment: isStale ? undefined : { ...moment, timeSec }, page });
    // A new mark buzzes by itself, and someone who is not looking needs to feel this one too.
    if (!isNew) haptics.light();
    return isStale ? strings.bookmarks.sheet.added : strings.player.marked(formatClock(timeSec));
  };
}

/** A bookmark button's handlers: a tap marks this second and opens its note, a hold marks quickly. */
export function useMarkButton(page?: BookmarkAnchor['page']) {
  const { playback, pageMoment } = useServices();
  const addBookmark = useAddBookmark();
  const quickMark = useQuickMark(page);
  const toast = useToast();
  return {
    accessibilityHint: strings.player.holdToMark(QUICK_MARK_BACK_SEC),
    onPress() {
      const moment = playback.moment();
      if (page && !pageMoment.isFresh) addBookmark({ page }, { offeredMoment: moment });
      else if (moment) addBookmark({ moment, page });
    },
    onLongPress() {
      const message = quickMark();
      if (message) toast({ message });
    },
  };
}
