import { createContext, use, useCallback } from 'react';

import type { BookmarkAnchor } from '@/domain/bookmarks/record';
import type { Moment } from '@/domain/moment';

import { useServices } from '../useServices';

export interface Editing {
  id: string;
  isNew?: boolean;
  /** The moment of a lesson that has nothing to do with the book: the learner may link it. */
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

export function useEditBookmark(): (id: string) => void {
  const open = use(OpenEditorContext);
  return useCallback((id) => open({ id }), [open]);
}
