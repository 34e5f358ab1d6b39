import { useState, type ReactNode } from 'react';

import { OpenEditorContext, type Editing } from '../../hooks/bookmarks/useBookmarkEditor';
import { useAppSelector } from '../../hooks/useAppSelector';
import { NoteSheet } from './NoteSheet';

/**
 * Shows the note sheet for what is inside it. The app has one; a sheet that lists bookmarks needs
 * its own, since iOS shows a second sheet only if it is rendered inside the first.
 */
export function BookmarkEditorProvider({ children }: { children: ReactNode }) {
  const [editing, setEditing] = useState<Editing>();
  const bookmark = useAppSelector((state) => editing && state.marks.byId.get(editing.id));
  // It was deleted or erased, perhaps in another tab.
  if (editing && !bookmark) setEditing(undefined);
  return (
    <OpenEditorContext value={setEditing}>
      {children}
      {editing && bookmark && (
        <NoteSheet
          key={editing.id}
          {...editing}
          mark={bookmark}
          onClose={() => setEditing(undefined)}
        />
      )}
    </OpenEditorContext>
  );
}
