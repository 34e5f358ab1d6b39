import { useQuery } from '@tanstack/react-query';

import type { Book } from '@/domain/catalog/schema';
import {
  bookBoxesSchema,
  bookLayoutSchema,
  bookOutlineSchema,
  bookTextSchema,
  boxesPath,
} from '@/domain/reading/bookFiles';
import { createBookSearch } from '@/domain/reading/search/bookSearch';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** A book's text runs to megabytes, so it is not kept for long after its sheet has closed. */
const KEPT_MS = 60_000;

function useBookFile<T>(path: string, read: (json: unknown) => T, wanted: boolean) {
  const { media } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  return useQuery({
    queryKey: ['book-file', path],
    queryFn: async () => read(await media.readJson(path)),
    // Switched off after a failure offline, and so tried again when the server is back.
    enabled: (query) => wanted && (online || query.state.status !== 'error'),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: KEPT_MS,
    structuralSharing: false,
  });
}

export function useOutline(book: Book, wanted = true) {
  return useBookFile(book.outlineUrl, (json) => bookOutlineSchema.parse(json), wanted);
}

/** Stays undefined for a book that 1.0.0 published. */
export function useLayout({ layoutUrl = '' }: Book) {
  return useBookFile(layoutUrl, (json) => bookLayoutSchema.parse(json), layoutUrl !== '');
}

/** The lines and words of one page. Stays undefined for a book that 1.0.0 published. */
export function usePageBoxes({ boxesUrl }: Book, page: number, wanted = true) {
  const path = boxesUrl ? boxesPath(boxesUrl, page) : '';
  const { data } = useBookFile(path, (json) => bookBoxesSchema.parse(json), wanted && path !== '');
  return data?.pages.find((boxes) => boxes.page === page);
}

function readText(json: unknown) {
  const text = bookTextSchema.parse(json);
  return { text, search: createBookSearch(text) };
}

export function useBookText(book: Book) {
  return useBookFile(book.textUrl, readText, true);
}
