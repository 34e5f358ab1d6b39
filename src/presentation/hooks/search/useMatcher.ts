import { startTransition, useEffect, useMemo, useState } from 'react';

import type { Observable } from '@/domain/observable';
import { createMatcher } from '@/domain/search/matching/matcher';

import { useServices } from '../useServices';

export type Typed = Observable<{ text: string }>;

/** Follows what is typed. Undefined while that has no letter. */
export function useMatcher(typed: Typed) {
  const { drawing } = useServices().search;
  const [query, setQuery] = useState(() => typed.get().text.trim());
  useEffect(() => {
    const follow = () => startTransition(() => setQuery(typed.get().text.trim()));
    follow();
    return typed.subscribe(() => {
      drawing.noteKeystroke();
      // The letter's own frame comes first.
      requestAnimationFrame(follow);
    });
  }, [typed, drawing]);
  return useMemo(() => createMatcher(query), [query]);
}
