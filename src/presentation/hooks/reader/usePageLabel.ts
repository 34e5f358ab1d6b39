import { useMemo } from 'react';

import type { Book } from '@/domain/catalog/schema';
import { PrintedPages } from '@/domain/reading/printedPages';

import { useAppSelector } from '../useAppSelector';
import { useLayout, useOutline } from './useBookFiles';
import { useReading } from './useReading';

/** `book` is the copy that is read. */
export function usePrintedPages(book: Book): PrintedPages {
  const labels = useOutline(book).data?.labels;
  const { printedOffset: published, pages: sheets } = useLayout(book).data ?? {};
  const learnersPage = useReading(book, (reading) => reading.printedOn);
  const learners = useReading(book, (reading) => reading.printedOffset);
  const numbering = useAppSelector((state) => state.reading.get(book.id)?.numbering);
  return useMemo(
    () =>
      new PrintedPages(book.pages, {
        labels,
        published,
        learners,
        learnersPage,
        sheets,
        numbering,
      }),
    [book.pages, labels, published, learners, learnersPage, sheets, numbering],
  );
}

/** Gives what to write after «ص» for a page of the file: its printed number, once that is known. */
export function usePageLabel(book: Book): (page: number) => string {
  const printed = usePrintedPages(book);
  return useMemo(() => (page) => printed.labelOf(page), [printed]);
}
