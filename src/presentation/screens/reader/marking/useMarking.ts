import { useState } from 'react';

import type { Book } from '@/domain/catalog/schema';
import type { Box } from '@/domain/reading/bookFiles';
import { holdsPoint, markBetween } from '@/domain/reading/marking';
import type { Point } from '@/domain/reading/viewport';

import { useBookBookmarks } from '../../../hooks/bookmarks/useBookmarks';
import { usePageBoxes } from '../../../hooks/reader/useBookFiles';

/** A long press on a leaf, and where the finger is now, in fractions of the sheet. */
export interface Press {
  page: number;
  window: Box;
  from: Point;
  to: Point;
  lifted: boolean;
}

export type MarkingControls = ReturnType<typeof useMarking>;

/** The lines under the learner's finger. Until the page's boxes have come, they are a band. */
export function useMarking(book: Book, isShown: (page: number) => boolean) {
  const [press, setPress] = useState<Press>();
  if (press && !isShown(press.page)) setPress(undefined);
  const lines = usePageBoxes(book, press?.page ?? 1, press !== undefined)?.lines ?? [];
  const marks = useBookBookmarks(book.id);

  function markingOf({ page, window, from, to }: Press) {
    const marking = markBetween(lines, window, from, to);
    // A press on a mark takes all of it, so that it can be shared later too.
    const under = marks.find((mark) => mark.page === page && holdsPoint(mark.area ?? [], from));
    return { ...marking, page, boxes: (marking.pressed && under?.area) || marking.boxes };
  }
  const marked = press && markingOf(press);

  return {
    marked,
    /** The finger has been lifted, and the learner is to choose what to do with the lines. */
    choosing: Boolean(press?.lifted),
    clear: () => setPress(undefined),
    onPress(next: Press) {
      const same = JSON.stringify(markingOf(next)) === JSON.stringify(marked);
      if (next.lifted || press?.lifted || !same) setPress(next);
    },
  };
}
