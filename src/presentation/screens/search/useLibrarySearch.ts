import { useCallback, useRef, useState } from 'react';

import { createMatcher, type Matcher } from '@/domain/search/matching/matcher';
import type { LibraryAnswer } from '@/domain/search/searchService';

import { useServices } from '../../hooks/useServices';

export type Answer = LibraryAnswer | 'waiting' | undefined;

/** Asks the server only when told to. Its answer holds for as long as the words stay the same. */
export function useLibrarySearch(matcher: Matcher | undefined) {
  const { search } = useServices();
  const [last, setLast] = useState<{ query: string; answer: Answer }>();
  const awaited = useRef<string>(undefined);

  const ask = useCallback(
    async (typed: string) => {
      const query = createMatcher(typed)?.query;
      if (!query || query === awaited.current) return;
      awaited.current = query;
      setLast((shown) =>
        shown?.query === query && typeof shown.answer === 'object'
          ? shown
          : { query, answer: 'waiting' },
      );
      const answer = await search.askLibrary(typed);
      if (awaited.current !== query) return;
      awaited.current = undefined;
      setLast({ query, answer });
    },
    [search],
  );
  return { ask, answer: last?.query === matcher?.query ? last?.answer : undefined };
}
