import type { ReactNode } from 'react';

import type { Mark } from '@/domain/bookmarks/mark';
import type { Book } from '@/domain/catalog/schema';

import { useBookToRead } from '../../hooks/downloads/useBookToRead';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useCatalog } from '../../hooks/useCatalog';
import { PageLines } from '../reader/PageLines';

interface LabelProps {
  mark: Mark;
  children(label: string): ReactNode;
}

/** Gives what to call the mark's page: its printed number, where its book is there to tell. */
export function WithPageLabel({ mark, children }: LabelProps) {
  const book = useCatalog()?.book(mark.bookId ?? '');
  if (!book) return children(`${mark.page ?? ''}`);
  return (
    <PrintedLabel book={book} mark={mark}>
      {children}
    </PrintedLabel>
  );
}

function PrintedLabel({ book, mark, children }: LabelProps & { book: Book }) {
  return children(usePageLabel(useBookToRead(book))(mark.page ?? 1));
}

/** The picture of the mark's lines, if it has any. */
export function MarkedLines({ mark }: { mark: Mark }) {
  const book = useCatalog()?.book(mark.bookId ?? '');
  return book && mark.area ? <LinesOfCopy book={book} mark={mark} /> : null;
}

function LinesOfCopy({ book, mark }: { book: Book; mark: Mark }) {
  return <PageLines book={useBookToRead(book)} page={mark.page ?? 1} boxes={mark.area ?? []} />;
}
