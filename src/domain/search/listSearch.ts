import { spell } from '@/core/text/spelling';

import type { Match } from './matching/match';
import { createMatcher } from './matching/matcher';

export interface Found<T> {
  item: T;
  match: Match;
}

/**
 * Searches what people wrote, such as titles and notes. Gives the best first, and equals in their
 * order; or undefined while nothing has been typed.
 */
export function listSearch<T>(items: readonly T[], textOf: (item: T) => string) {
  let texts: string[] | undefined;
  return (typed: string): Found<T>[] | undefined => {
    const matcher = createMatcher(typed);
    if (!matcher) return undefined;
    texts ??= items.map((item) => spell(textOf(item)));
    const found: Found<T>[] = [];
    items.forEach((item, index) => {
      const match = matcher.inWriting(texts?.[index] ?? '');
      if (match) found.push({ item, match });
    });
    return found.sort((a, b) => a.match.distance - b.match.distance);
  };
}
