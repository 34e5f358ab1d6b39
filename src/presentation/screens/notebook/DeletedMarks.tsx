import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import { daysLeft, DELETED_KEPT_DAYS } from '@/domain/bookmarks/deletedMarks';
import type { DeletedMark } from '@/domain/bookmarks/record';
import { formatMoment } from '@/domain/notebook/entry';

import { WithPageLabel } from '../../components/bookmarks/MarkedPage';
import { Chip } from '../../components/common/controls/Chip';
import { AppText } from '../../components/common/display/AppText';
import { Row } from '../../components/common/layout/Row';
import { LIST_PADDING } from '../../components/common/layout/Screen';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const words = strings.bookmarks.deleted;

/** The way to the deleted marks, while there are any. */
export function DeletedMarksChip() {
  const count = useAppSelector((state) => state.deletedMarks.size);
  const [listing, setListing] = useState(false);
  if (listing && count === 0) setListing(false);
  if (count === 0) return null;
  return (
    <>
      <Chip
        testID="notebook-deleted"
        icon="trash-restore"
        look="quiet"
        label={words.chip(count)}
        onPress={() => setListing(true)}
      />
      {listing && <DeletedMarksSheet onClose={() => setListing(false)} />}
    </>
  );
}

function DeletedMarksSheet({ onClose }: { onClose(): void }) {
  const deleted = useAppSelector((state) => state.deletedMarks).values();
  return (
    <Sheet tall title={words.title} onClose={onClose}>
      <AppText variant="caption" tone="secondary" className="px-5 pb-2">
        {words.hint(DELETED_KEPT_DAYS)}
      </AppText>
      <FlashList
        data={deleted.sort((a, b) => b.deletedAt.localeCompare(a.deletedAt))}
        keyExtractor={({ bookmark }) => bookmark.id}
        contentContainerStyle={LIST_PADDING}
        renderItem={({ item }) => <DeletedRow deleted={item} />}
      />
    </Sheet>
  );
}

function DeletedRow({ deleted }: { deleted: DeletedMark }) {
  const { bookmarks, clock } = useServices();
  const toast = useToast();
  const mark = bookmarks.index.markOf(deleted.bookmark);
  const { moment } = anchorOf(mark);
  const left = words.left(daysLeft(deleted, clock.now()));

  function putBack() {
    bookmarks.putBack(mark.id);
    toast({ message: words.restored });
  }

  return (
    <WithPageLabel mark={mark}>
      {(label) => (
        <Row
          testID="deleted-row"
          className="mb-2.5"
          title={mark.note.trim() || strings.bookmarks.noNote}
          caption={(moment
            ? [mark.titles.lesson, formatMoment(moment), left]
            : [mark.titles.book, strings.reader.shortPage(label), left]
          )
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Chip
              testID="deleted-restore"
              className="ms-2"
              label={words.restore}
              onPress={putBack}
            />
          }
        />
      )}
    </WithPageLabel>
  );
}
