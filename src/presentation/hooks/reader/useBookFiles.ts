import type { Book } from '@/domain/catalog/schema';
import {
  bookBoxesSchema,
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  boxesPath,
} from '@/domain/reading/bookFiles';
import { createBookSearch } from '@/domain/reading/search/bookSearch';

import { useMediaJson } from '../useMediaJson';

export function useOutline(book: Book, wanted = true) {
  return useMediaJson(book.outlineUrl, (json) => bookOutlineSchema.parse(json), wanted);
}

/** Stays undefined for a book that 1.0.0 published. */
export function useLayout({ layoutUrl = '' }: Book) {
  return useMediaJson(layoutUrl, (json) => bookLayoutSchema.parse(json), layoutUrl !== '');
}

/** The lines and words of one page. Stays undefined for a book that 1.0.0 published. */
export function usePageBoxes({ boxesUrl }: Book, page: number, wanted = true) {
  const path = boxesUrl ? boxesPath(boxesUrl, page) : '';
  const { data } = useMediaJson(path, (json) => bookBoxesSchema.parse(json), wanted && path !== '');
  return data?.pages.find((boxes) => boxes.page === page);
}

function readText(json: unknown) {
  const text = bookTextSchema.parse(json);
  return { text, search: createBookSearch(text) };
}

export function useBookText(book: Book) {
  return useMediaJson(book.textUrl, readText, true);
}
