import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { counted } from '@/core/format/count';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Book, Lesson } from '@/domain/catalog/schema';

import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { Row } from '../common/layout/Row';
import { Sheet } from '../common/sheets/Sheet';
import { BookCover } from '../library/BookCover';

interface Props {
  lesson: Lesson;
  /** `open` is undefined where the lesson has no text. */
  children(open: (() => void) | undefined): ReactNode;
}

/** Opens a lesson's text, with a choice where it has several. */
export function OpenTextControl({ lesson, children }: Props) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { reading } = useServices();
  const [choices, setChoices] = useState<Book[]>();
  const hasText = useMemo(() => Boolean(catalog?.textsOf(lesson).length), [catalog, lesson]);

  const read = (book: Book) => {
    setChoices(undefined);
    navigation.navigate('Reader', { id: book.id }, { pop: true });
  };
  const open = () => {
    const texts = reading.textsFor(lesson);
    if (texts.length > 1) setChoices(texts);
    else if (texts[0]) read(texts[0]);
  };

  return (
    <>
      {children(hasText ? open : undefined)}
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
  const place = page ? strings.library.pageOf(page, book.pages) : counted(book.pages, nouns.page);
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
