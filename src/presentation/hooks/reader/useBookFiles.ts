import type { Book } from '@/domain/catalog/schema';
import {
  bookBoxesSchema,
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  boxesPath,
} from '@/domain/reading/bookFiles';

import { useMediaJson } from '../useMediaJson';

export function useOutline(book: Book, wanted = true) {
  return useMediaJson(book.outlineUrl, (json) => bookOutlineSchema.parse(json), wanted);
}

/** Stays undefined for a book that 1.0.0 published. */
export function useLayout({ layoutUrl = '' }: Book) {
  return useMediaJson(layoutUrl, (json) => bookLayoutSchema.parse(json), layoutUrl !== '');
}

/** The file that holds a page's boxes, with those of a few pages near it. */
export function useBoxesFile({ boxesUrl }: Book, page: number, wanted = true) {
  const path = boxesUrl && boxesPath(boxesUrl, page);
  return useMediaJson(path, (json) => bookBoxesSchema.parse(json), wanted);
}

/** The lines and words of one page. Stays undefined for a book that 1.0.0 published. */
export function usePageBoxes(book: Book, page: number, wanted = true) {
  return useBoxesFile(book, page, wanted).data?.pages.find((boxes) => boxes.page === page);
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
