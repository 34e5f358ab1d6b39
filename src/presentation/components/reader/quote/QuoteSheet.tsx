import { setStringAsync } from 'expo-clipboard';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { carry } from '@/domain/catalog/versions';
import { pageLink } from '@/domain/links';
import type { Box } from '@/domain/reading/bookFiles';
import { citationText, citedPage } from '@/domain/reading/citation';
import { textWithin } from '@/domain/reading/marking';

import { useSendDocument } from '../../../hooks/backup/useSendDocument';
import { useQuotableLines } from '../../../hooks/reader/useBookFiles';
import { usePrintedPages } from '../../../hooks/reader/usePageLabel';
import { useCatalog } from '../../../hooks/useCatalog';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { Button } from '../../common/controls/Button';
import { Sheet } from '../../common/sheets/Sheet';
import { PageLines } from '../PageLines';
import { capture } from './capture';
import { QuoteCard } from './QuoteCard';

const words = strings.reader.quote;

interface Props {
  /** The copy that is read. */
  book: Book;
  page: number;
  boxes: readonly Box[];
  onClose(): void;
}

/** Shares some lines as a picture. Their text is offered only where it is the book's own. */
export function QuoteSheet({ book, page, boxes, onClose }: Props) {
  const { serverUrl } = useServices();
  const toast = useToast();
  const latest = useCatalog()?.book(book.id) ?? book;
  const printed = usePrintedPages(book);
  const text = textWithin(useQuotableLines(book, page) ?? [], boxes);
  const citation = {
    ...book,
    page: citedPage(page, printed.known ? printed.printedOn(page) : undefined),
    // Whoever follows the link gets the catalog's version, not this copy.
    link: pageLink(serverUrl, book.id, carry(latest, page, { version: book.pdfUrl }).at),
  };

  const card = useRef<View>(null);
  const [drawn, setDrawn] = useState(false);
  const { sending, send } = useSendDocument(async () => ({
    name: `${book.title} ${citation.page}.png`,
    mimeType: 'image/png',
    content: await capture(card.current!),
  }));

  async function copy() {
    const source = citationText(citation);
    const copied = await setStringAsync(text ? `«${text}»\n${source}` : source).catch(() => false);
    toast({ message: copied ? words.copied : words.notCopied });
  }

  return (
    <Sheet title={words.title} onClose={onClose}>
      <View className="overflow-hidden rounded-2xl">
        <QuoteCard ref={card} citation={citation}>
          <PageLines plain {...{ book, page, boxes }} onDrawn={() => setDrawn(true)} />
        </QuoteCard>
      </View>
      <Button
        icon="share-alt"
        label={words.sharePicture}
        disabled={!drawn}
        busy={sending !== undefined}
        onPress={() => void send('share')}
        testID="quote-share"
      />
      <Button
        look="tinted"
        icon={text ? 'copy' : 'link'}
        label={text ? words.copyText : words.copySource}
        onPress={() => void copy()}
        testID={text ? 'quote-copy' : 'quote-copy-source'}
      />
    </Sheet>
  );
}
