import { createContext, use, useCallback } from 'react';

import type { BookmarkAnchor, MarkedPage } from '@/domain/bookmarks/record';
import type { Book } from '@/domain/catalog/schema';
import type { Moment } from '@/domain/moment';

import { useServices } from '../useServices';

export interface Editing {
  id: string;
  isNew?: boolean;
  /** A moment that the page was not tied to. The learner may link it. */
  offeredMoment?: Moment;
}

export const OpenEditorContext = createContext<(editing: Editing) => void>(() => {
  throw new Error('Editing a bookmark needs a BookmarkEditorProvider above it.');
});

/** Saves at once, then opens the note sheet. */
export function useAddBookmark() {
  const { bookmarks } = useServices();
  const open = use(OpenEditorContext);
  return useCallback(
    (anchor: BookmarkAnchor, options?: Pick<Editing, 'offeredMoment'>): void => {
      const { id, isNew } = bookmarks.add(anchor);
      open({ id, isNew, ...options });
    },
    [bookmarks, open],
  );
}

/** Marks a page, or some of its lines, with the lesson's moment if the teacher is explaining it. */
export function useAddPageBookmark() {
  const { pageMoment } = useServices();
  const add = useAddBookmark();
  return useCallback(
    (book: Book, page: number, area?: MarkedPage['area']): void => {
      const { tied, offered } = pageMoment.of(book);
      add({ page: { bookId: book.id, page, area }, moment: tied }, { offeredMoment: offered });
    },
    [add, pageMoment],
  );
}

export function useEditBookmark(): (id: string) => void {
  const open = use(OpenEditorContext);
  return useCallback((id) => open({ id }), [open]);
}
