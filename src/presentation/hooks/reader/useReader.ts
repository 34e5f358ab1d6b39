import { createContext, use } from 'react';

import type { Book } from '@/domain/catalog/schema';
import type { Box } from '@/domain/reading/bookFiles';

/** A page of the file, and some boxes on its sheet. */
export interface PageArea {
  page: number;
  boxes?: readonly Box[];
}

/** A search hit, or the lines that a teacher is reading. */
export type HighlightKind = 'hit' | 'spoken';

/** The open book, for the parts that are shown with it. Its functions keep their identity. */
export interface Reader {
  /** The copy that is open. Every page here is one of its own. */
  book: Book;
  page: number;
  /** `page`, and the one beside it on a wide window. */
  pagesShown: readonly number[];
  /** The page came from `guideTo`, and the learner has not turned or jumped since. */
  guided: boolean;
  /** Goes there, with the boxes in view at the learner's zoom, and keeps the way back. */
  jumpTo(area: PageArea): void;
  /** Shows it in the same way, but leaves the learner's resume page where it is. */
  guideTo(area: PageArea): void;
  /** Replaces or clears the one highlight of that kind. */
  highlight(kind: HighlightKind, area: PageArea | undefined): void;
}

export const ReaderContext = createContext<Reader | undefined>(undefined);

export function useReader(): Reader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('This belongs inside the reader.');
  return reader;
}
