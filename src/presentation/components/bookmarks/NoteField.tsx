import { useRef, useState } from 'react';

import { strings } from '@/core/strings';
import { caretAfterCut, fitNote, NOTE_LIMIT, noteLength } from '@/domain/bookmarks/note';
import type { Bookmark } from '@/domain/bookmarks/record';

import { useServices } from '../../hooks/useServices';
import { TextField } from '../common/controls/TextField';

const words = strings.bookmarks.sheet;

/** Holds no draft: every keystroke is stored, so there is no way to leave it and lose the note. */
export function NoteField({ mark, autoFocus }: { mark: Bookmark; autoFocus?: boolean }) {
  const { id, note } = mark;
  const { bookmarks } = useServices();
  const [overflowed, setOverflowed] = useState(false);
  // A field whose text is put back sends its caret to the end, unless it is told otherwise.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const caret = useRef(note.length);

  function write(edited: string) {
    const isCut = fitNote(note, edited) !== edited;
    const at = isCut ? caretAfterCut(note, edited, caret.current) : undefined;
    setOverflowed(isCut);
    setSelection(at === undefined ? undefined : { start: at, end: at });
    void bookmarks.setNote(id, edited);
  }

  return (
    <TextField
      testID="bookmark-note"
      multiline
      autoFocus={autoFocus}
      label={words.note}
      aside={strings.outOf(noteLength(note), NOTE_LIMIT)}
      placeholder={words.placeholder}
      error={overflowed ? words.full(NOTE_LIMIT) : undefined}
      className="h-[6.25rem] leading-[1.625rem]"
      value={note}
      selection={selection}
      onSelectionChange={({ nativeEvent }) => {
        caret.current = nativeEvent.selection.end;
        setSelection(undefined);
      }}
      onChangeText={write}
    />
  );
}
