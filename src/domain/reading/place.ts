import { clamp } from '@/core/numbers';

import type { Book } from '../catalog/schema';
import type { ReadingState } from './record';

/** `revise` goes to a bookmark, search hit or link; `browse` uses the slider, outline or number. */
export type JumpReason = 'revise' | 'browse';

type ReadingPlace = Pick<ReadingState, 'lastPage' | 'returnTo'>;

/** A shorter edition is clamped to when it is shown, never in storage. */
export function pageWithin(book: Pick<Book, 'pages'>, page: number): number {
  return clamp(page, 1, book.pages);
}

export function afterTurn({ returnTo }: ReadingPlace, page: number): ReadingPlace {
  return { lastPage: page, returnTo: returnTo?.page === page ? undefined : returnTo };
}

export function afterJump(
  place: ReadingPlace,
  from: number,
  to: number,
  reason: JumpReason,
): ReadingPlace {
  if (from === to || place.returnTo?.held) return afterTurn(place, to);
  return { lastPage: to, returnTo: { page: from, held: reason === 'revise' } };
}
