import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { counted } from '@/core/format/count';
import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Book } from '@/domain/catalog/schema';
import { downloadBytesOf } from '@/domain/downloads/copy';
import { shareRead } from '@/domain/library/shelf';

import { ProgressBar } from '../../components/common/display/ProgressBar';
import { Row } from '../../components/common/layout/Row';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { BookCover } from '../../components/library/BookCover';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';

export const BookRow = memo(function BookRow({ book }: { book: Book }) {
  const navigation = useNavigation();
  const canOpen = useCanOpen(book.id);
  const percent = shareRead(
    book,
    useAppSelector((state) => state.reading.get(book.id)),
  );
  // Sixty transcripts may share a title, as their lessons do.
  const located = useCatalog()?.locate(book.lessonId ?? '');
  const source = located
    ? strings.library.lessonOf(located.section.title, located.number)
    : [book.author, book.edition].filter(Boolean).join(' · ');
  const facts = [
    counted(book.pages, nouns.page),
    canOpen ? formatSize(downloadBytesOf(book)) : strings.requiresConnection,
    ...(percent > 0 ? [strings.library.shareRead(strings.percent(percent))] : []),
  ].join(' · ');
  return (
    <Row
      testID={`book-${book.id}`}
      title={book.title}
      caption={[source, facts].filter(Boolean).join('\n')}
      leading={<BookCover book={book} />}
      trailing={<DownloadButton type="book" id={book.id} />}
      disabled={!canOpen}
      onPress={() => navigation.navigate('Reader', { id: book.id })}
    >
      {percent > 0 && <ProgressBar percent={percent} className="mt-1.5" />}
    </Row>
  );
});
