import { useEffect, useState } from 'react';

import { strings } from '@/core/strings';
import { marksIn, type NotebookGroup } from '@/domain/notebook/arrange';
import {
  BOOKLET_LIMITS,
  bookletTitle,
  isTooLongToPrint,
  type BookletOrder,
} from '@/domain/notebook/booklet';

import { Button } from '../../components/common/controls/Button';
import { Segmented } from '../../components/common/controls/Segmented';
import { IconChip } from '../../components/common/display/IconChip';
import { Notice } from '../../components/common/feedback/Notice';
import { Row } from '../../components/common/layout/Row';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useSendDocument } from '../../hooks/backup/useSendDocument';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

const words = strings.bookmarks.booklet;
const ORDERS: BookletOrder[] = ['lesson', 'page'];

interface Props {
  groups: readonly NotebookGroup[];
  onClose(): void;
}

/** Prints the list that the notebook shows. */
export function BookletSheet({ groups, onClose }: Props) {
  const { notebook, bookletPress } = useServices();
  const [order, setOrder] = useState<BookletOrder>('lesson');
  const [lacksPictures, setLacksPictures] = useState(false);
  const { title, byline } = bookletTitle(groups, useCatalog());
  const marks = marksIn(groups);
  const tooLong = isTooLongToPrint(groups);
  const { send, sending } = useSendDocument(async () => {
    const printed = await notebook.printBooklet(groups, order);
    setLacksPictures(printed.lacksPictures);
    return printed.pdf;
  });
  // A browser's dialog may outlast the call that opened it.
  useEffect(() => () => notebook.clearBooklet(), [notebook]);

  return (
    <Sheet title={words.title} onClose={onClose}>
      <Row
        leading={<IconChip icon="book" />}
        title={title}
        caption={[byline, words.count(marks.length)].filter(Boolean).join(' · ')}
      />
      {marks.some(({ bookId }) => bookId !== null) && (
        <Segmented
          label={words.order}
          options={ORDERS.map((value) => ({
            value,
            label: words.orders[value],
            testID: `booklet-by-${value}`,
          }))}
          value={order}
          onChange={setOrder}
        />
      )}
      {tooLong && <Notice tint="error" message={words.tooLong(BOOKLET_LIMITS)} />}
      {lacksPictures && <Notice tint="mark" icon="image" message={words.lacksPictures} />}
      <Button
        testID="booklet-save"
        icon={bookletPress.givesFile ? 'file-download' : 'print'}
        label={bookletPress.givesFile ? words.save : words.print}
        disabled={tooLong}
        busy={sending === 'save'}
        onPress={() => void send('save')}
      />
      {bookletPress.givesFile && (
        <Button
          testID="booklet-share"
          look="tinted"
          icon="share-alt"
          label={words.share}
          disabled={tooLong}
          busy={sending === 'share'}
          onPress={() => void send('share')}
        />
      )}
    </Sheet>
  );
}
