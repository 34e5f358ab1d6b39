import { useMemo } from 'react';

import type { Book } from '@/domain/catalog/schema';
import { hitBoxes, type HitArea } from '@/domain/search/hitBoxes';
import type { PageResult } from '@/domain/search/results';

import { usePageBoxes } from '../reader/useBookFiles';
import { useSliced } from './useSliced';

/** Where a hit lies on `page`, one of its own. Undefined until that is known. */
export function useHitBoxes(
  book: Book,
  page: number,
  result: PageResult | undefined,
): HitArea | undefined {
  const boxes = usePageBoxes(book, page, result !== undefined);
  const { value } = useSliced(
    useMemo(
      () => result && boxes && (() => hitBoxes(boxes, result.hit(), result.query)),
      [boxes, result],
    ),
  );
  return value?.page === page ? value : undefined;
}
