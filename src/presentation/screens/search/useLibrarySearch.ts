import { useCallback, useRef, useState } from 'react';

import { createMatcher } from '@/domain/search/matching/matcher';
import type { LibraryAnswer } from '@/domain/search/searchService';

import { useServices } from '../../hooks/useServices';

export type Answer = LibraryAnswer | 'waiting' | undefined;

/** An answer holds for as long as the words, as they are spelled, stay the same. */
export interface Asked {
  query: string;
  answer: Answer;
}

/** Asks the server only when told to. */
export function useLibrarySearch() {
  const { search } = useServices();
  const [asked, setAsked] = useState<Asked>();
  const awaited = useRef<string>(undefined);

  const ask = useCallback(
    async (typed: string) => {
      const query = createMatcher(typed)?.query;
      if (!query || query === awaited.current) return;
      awaited.current = query;
      setAsked((shown) =>
        shown?.query === query && typeof shown.answer === 'object'
          ? shown
          : { query, answer: 'waiting' },
      );
      const answer = await search.askLibrary(typed);
      if (awaited.current !== query) return;
      awaited.current = undefined;
      setAsked({ query, answer });
    },
    [search],
  );
  return { ask, asked };
}
