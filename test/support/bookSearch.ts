import { toHit, type PageHit } from '@/domain/search/hits';
import { createMatcher } from '@/domain/search/matching/matcher';
import { bookPassages, type BookWords } from '@/domain/search/passages/bookPassages';
import type { Passage } from '@/domain/search/passages/passage';
import { TextIndex } from '@/domain/search/textIndex';

import { runAtOnce } from './runAtOnce';

/** Searches as the app does, but without its pauses. */
export function searchOf<Found>(passages: Iterable<Passage[]>) {
  const index = runAtOnce(TextIndex.build('id', passages));
  return (query: string) => {
    const matcher = createMatcher(query);
    return (matcher ? runAtOnce(index.find(matcher)).map(toHit) : []) as Found[];
  };
}

export const bookSearch = (words: BookWords) => searchOf<PageHit>(bookPassages(words));
