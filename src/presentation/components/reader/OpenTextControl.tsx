import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { counted } from '@/core/format/count';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Book, Lesson } from '@/domain/catalog/schema';

import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenText } from '../../hooks/following/useOpenText';
import { usePrintedPages } from '../../hooks/reader/usePageLabel';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { Row } from '../common/layout/Row';
import { Sheet } from '../common/sheets/Sheet';
import { BookCover } from '../library/BookCover';

interface Props {
  lesson: Lesson;
  /** `openText` opens the book, or else the transcript; `openTranscript` is for a lesson with both. */
  children(openText?: () => void, openTranscript?: () => void): ReactNode;
}

/** Opens a lesson's text, with a choice only where nothing says which volume is meant. */
export function OpenTextControl({ lesson, children }: Props) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { reading } = useServices();
  const openText = useOpenText(lesson);
  const [choices, setChoices] = useState<Book[]>();
  const kinds = [catalog?.volumesOf(lesson.sectionId), catalog?.transcriptsOf(lesson.id)];
  const openers = kinds.flatMap((books = []) =>
    books.length > 0 ? () => openText(books) || setChoices(reading.lastReadFirst(books)) : [],
  );

  const read = (book: Book) => {
    setChoices(undefined);
    navigation.navigate('Reader', { id: book.id }, { pop: true });
  };

  return (
    <>
      {children(...openers)}
      {choices && (
        <Sheet title={strings.reader.texts.title} onClose={() => setChoices(undefined)}>
          {choices.map((book) => (
            <TextChoice key={book.id} book={book} onPress={() => read(book)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

function TextChoice({ book, onPress }: { book: Book; onPress(): void }) {
  const canOpen = useCanOpen(book.id);
  const page = useServices().reading.resumePage(book);
  const printed = usePrintedPages(book);
  const place = page ? printed.placeOf(page) : counted(book.pages, nouns.page);
  const detail = canOpen ? place : strings.requiresConnection;
  return (
    <Row
      title={book.title}
      caption={`${strings.reader.texts.kinds[book.kind]} · ${detail}`}
      leading={<BookCover book={book} />}
      disabled={!canOpen}
      onPress={onPress}
      testID={`text-${book.id}`}
    />
  );
}
