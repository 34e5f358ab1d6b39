import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Book } from '@/domain/catalog/schema';
import {
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  boxesPath,
  pageBoxesSchema,
  unreadBoxesSchema,
  type UnreadBoxes,
} from '@/domain/reading/bookFiles';

import { useMediaJson, useMediaJsonQuery } from '../useMediaJson';

export function useOutline(book: Book, wanted = true) {
  return useMediaJson(book.outlineUrl, (json) => bookOutlineSchema.parse(json), wanted);
}

/** Stays undefined for a book that 1.0.0 published. */
export function useLayout({ layoutUrl = '' }: Book) {
  return useMediaJson(layoutUrl, (json) => bookLayoutSchema.parse(json), layoutUrl !== '');
}

/** A page's boxes, from the file that it shares with a few pages near it. Null if that lacks it. */
export function useBoxesFile({ boxesUrl }: Book, page: number, wanted = true) {
  const path = boxesUrl && boxesPath(boxesUrl, page);
  const file = useMediaJsonQuery()(path, (json) => unreadBoxesSchema.parse(json), wanted);
  const select = useCallback(
    ({ pages }: UnreadBoxes) => {
      const boxes = pages.find((each) => each.page === page);
      return wanted && boxes ? pageBoxesSchema.parse(boxes) : null;
    },
    [page, wanted],
  );
  return useQuery({ ...file, select });
}

/** The lines and words of one page. Stays undefined for a book that 1.0.0 published. */
export function usePageBoxes(book: Book, page: number, wanted = true) {
  return useBoxesFile(book, page, wanted).data ?? undefined;
}

/** A page's lines, only if their words are the book's own and not a machine's reading. */
export function useQuotableLines(book: Book, page: number) {
  const sound = useLayout(book).data?.soundText ?? false;
  const boxes = usePageBoxes(book, page, sound);
  return sound && boxes?.source === 'layer' ? boxes.lines : undefined;
}

export function useBookText(book: Book) {
  return useMediaJson(book.textUrl, (json) => bookTextSchema.parse(json), true);
}
