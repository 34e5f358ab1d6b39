import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { anchorOf, titlesOf } from '@/domain/bookmarks/anchor';
import type { Undo } from '@/domain/bookmarks/bookmarkService';
import { fitNote, NOTE_LIMIT, noteLength } from '@/domain/bookmarks/note';
import type { Bookmark } from '@/domain/bookmarks/record';

import type { Editing } from '../../hooks/bookmarks/useBookmarkEditor';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/controls/Button';
import { TextField } from '../common/controls/TextField';
import { AppText } from '../common/display/AppText';
import { Sheet } from '../common/sheets/Sheet';
import { MomentLink } from './MomentLink';
import { NudgeBar } from './NudgeBar';

const words = strings.bookmarks.sheet;

interface Props extends Editing {
  bookmark: Bookmark;
  onClose(): void;
}

/** Holds no draft: every keystroke is stored, so there is no way to leave it and lose the note. */
export function NoteSheet({ id, bookmark, isNew, offeredMoment, onClose }: Props) {
  const { bookmarks, storage } = useServices();
  const toast = useToast();
  const [overflowed, setOverflowed] = useState(false);
  const { moment, page } = anchorOf(bookmark);
  const { note } = bookmark;
  const titles = titlesOf(bookmark, useCatalog(), bookmark.titles);
  const where = page ? [strings.bookmarks.page(page.page), titles.book] : [titles.lesson];

  const offerUndo = (message: string, undo: Undo | undefined) =>
    undo && toast({ message, action: { label: strings.undo, onPress: undo } });

  function finish(confirmed: boolean) {
    const finished = bookmarks.finishEditing(id, { confirmed });
    if (finished) offerUndo(words[finished.outcome], finished.undo);
    onClose();
  }

  function write(edited: string) {
    setOverflowed(fitNote(note, edited) !== edited);
    void bookmarks.setNote(id, edited);
  }

  return (
    <Sheet title={isNew ? words.added : words.editing} onClose={() => finish(false)}>
      <AppText variant="caption" tone="secondary" numberOfLines={1} className="-mt-1 px-1">
        {where.filter(Boolean).join(' · ')}
      </AppText>
      <TextField
        testID="bookmark-note"
        multiline
        autoFocus={isNew}
        label={words.note}
        aside={strings.outOf(noteLength(note), NOTE_LIMIT)}
        placeholder={words.placeholder}
        error={overflowed ? words.full(NOTE_LIMIT) : undefined}
        className="h-[6.25rem] leading-[1.625rem]"
        value={note}
        onChangeText={write}
      />
      {page && (
        <MomentLink
          bookmark={bookmark}
          offered={offeredMoment}
          onChange={(linked) => bookmarks.setMoment(id, linked)}
        />
      )}
      <View className="flex-row gap-3">
        <Button
          testID="bookmark-save"
          className="flex-1"
          label={strings.save}
          onPress={() => void storage.save().then(() => finish(true))}
        />
        <Button
          testID="bookmark-delete"
          look="danger"
          icon="trash-alt"
          label={strings.delete}
          onPress={() => offerUndo(words.deleted, bookmarks.remove(id))}
        />
      </View>
      {/* Last, so that the note and its buttons fit above a small phone's keyboard. */}
      {moment && <NudgeBar moment={moment} onNudge={(bySec) => bookmarks.nudge(id, bySec)} />}
    </Sheet>
  );
}
