import { useState, type ReactNode } from 'react';

import { strings } from '@/core/strings';
import type { Mark } from '@/domain/bookmarks/mark';
import type { Book } from '@/domain/catalog/schema';

import { useBookToRead } from '../../hooks/downloads/useBookToRead';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useCatalog } from '../../hooks/useCatalog';
import { Button } from '../common/controls/Button';
import { PageLines } from '../reader/PageLines';
import { QuoteSheet } from '../reader/quote/QuoteSheet';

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

interface LinesProps {
  mark: Mark;
  /** Offers to share them as a card. */
  quotable?: boolean;
}

/** The picture of the mark's lines, if it has any. */
export function MarkedLines(props: LinesProps) {
  const book = useCatalog()?.book(props.mark.bookId ?? '');
  return book && props.mark.area ? <LinesOfCopy book={book} {...props} /> : null;
}

function LinesOfCopy({ book, mark, quotable }: LinesProps & { book: Book }) {
  const [quoting, setQuoting] = useState(false);
  const lines = { book: useBookToRead(book), page: mark.page ?? 1, boxes: mark.area ?? [] };
  return (
    <>
      <PageLines {...lines} />
      {quotable && (
        <Button
          testID="bookmark-quote"
          look="tinted"
          icon="quote-right"
          label={strings.bookmarks.sheet.quote}
          onPress={() => setQuoting(true)}
        />
      )}
      {quoting && <QuoteSheet {...lines} onClose={() => setQuoting(false)} />}
    </>
  );
}
