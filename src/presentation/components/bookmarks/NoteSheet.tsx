import { View } from 'react-native';

import { strings } from '@/core/strings';
import { anchorOf, titlesOf } from '@/domain/bookmarks/anchor';
import type { Undo } from '@/domain/bookmarks/bookmarkService';
import type { Mark } from '@/domain/bookmarks/mark';
import { cautionOf } from '@/domain/notebook/entry';

import type { Editing } from '../../hooks/bookmarks/useBookmarkEditor';
import { useShareMark } from '../../hooks/bookmarks/useShareMark';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/controls/Button';
import { IconButton } from '../common/controls/IconButton';
import { AppText } from '../common/display/AppText';
import { Notice } from '../common/feedback/Notice';
import { Sheet } from '../common/sheets/Sheet';
import { SpokenThere } from '../following/SpokenThere';
import { KindPicker } from './KindPicker';
import { MarkedLines, WithPageLabel } from './MarkedPage';
import { MomentLink } from './MomentLink';
import { NoteField } from './NoteField';
import { NudgeBar } from './NudgeBar';
import { PassageRow } from './passage/PassageRow';

const words = strings.bookmarks.sheet;

interface Props extends Editing {
  mark: Mark;
  onClose(): void;
}

export function NoteSheet({ id, mark, isNew, offeredMoment, onClose }: Props) {
  const { bookmarks, storage } = useServices();
  const toast = useToast();
  const share = useShareMark();
  const { moment, page } = anchorOf(mark);
  const titles = titlesOf(mark, useCatalog(), mark.titles);
  const caution = cautionOf(mark);

  const offerUndo = (message: string, undo: Undo) =>
    toast({ message, action: { label: strings.undo, onPress: undo } });

  function finish(confirmed: boolean) {
    const finished = bookmarks.finishEditing(id, { confirmed });
    if (finished) offerUndo(words[finished.outcome], finished.undo);
    onClose();
  }

  return (
    <Sheet title={isNew ? words.added : words.editing} onClose={() => finish(false)}>
      <WithPageLabel mark={mark}>
        {(label) => (
          <AppText variant="caption" tone="secondary" numberOfLines={1} className="-mt-1 px-1">
            {(page ? [strings.reader.page(label), titles.book] : [titles.lesson])
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        )}
      </WithPageLabel>
      <NoteField mark={mark} autoFocus={isNew} />
      <KindPicker mark={mark} />
      <View className="flex-row gap-2">
        <Button
          testID="bookmark-save"
          className="flex-1"
          label={strings.save}
          onPress={() => void storage.save().then(() => finish(true))}
        />
        <IconButton
          testID="bookmark-share"
          icon="share-alt"
          tone="primary"
          className="min-h-[52px] min-w-[52px] bg-tint"
          label={words.share}
          onPress={() => share(mark)}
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
      {mark.previousNote && mark.previousNote !== mark.note ? (
        <Notice
          icon="undo"
          message={words.previous(mark.previousNote)}
          action={{
            label: words.bringBack,
            testID: 'bookmark-previous',
            onPress: () => bookmarks.swapNotes(id),
          }}
        />
      ) : null}
      {caution && <Notice tint="mark" icon="history" message={caution} />}
      {page && (
        <MomentLink
          bookmark={mark}
          offered={offeredMoment}
          onChange={(linked) => bookmarks.setMoment(id, linked)}
        />
      )}
      {moment && moment.endSec === undefined && (
        <NudgeBar moment={moment} onNudge={(bySec) => bookmarks.nudge(id, bySec)} />
      )}
      {moment && <PassageRow mark={mark} moment={moment} />}
      {moment && !mark.momentIsEarlier && (
        <SpokenThere steady moment={moment} withoutPage={Boolean(page)} className="px-1" />
      )}
      <MarkedLines mark={mark} quotable />
    </Sheet>
  );
}
