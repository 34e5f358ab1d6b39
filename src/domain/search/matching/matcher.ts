import { spell, type Range } from '@/core/text/spelling';

import { exactFinder } from './exact';
import { DISTANCE, type Match } from './match';
import { nearFinder } from './near';
import { isStockWord } from './stockWords';
import { formsOf, looseFormsOf, TELLING_LETTERS, wordsFinder } from './wordForms';

export const MAX_QUERY_LENGTH = 200;

/** How many letters may lie among a query's words on a page, for them still to be about one thing. */
function reachOf(words: string[]): number {
  // One word and a particle stand near each other on almost any page.
  if (words.filter((word) => word.length >= TELLING_LETTERS).length < 2) return 0;
  // Stock words are typed as part of a phrase, which may lack one short word.
  return words.some(isStockWord) ? 8 : 30;
}

/** One query, ready to be tried on any number of texts that `spell` made. */
export interface Matcher {
  typed: string;
  /** What was typed, spelled. */
  query: string;
  /** For each of its words, letters that every form of the word has. */
  cores: string[];
  /** For what a person wrote, such as a title or a note: the phrase, or else all of its words. */
  inWriting(spelled: string): Match | undefined;
  /** For a page or speech, which also matches nearly, within the ranges given. */
  inProse(spelled: string, nearWithin?: readonly Range[]): Match | undefined;
}

/** Undefined for a query without a letter or a digit. */
export function createMatcher(typed: string): Matcher | undefined {
  const query = spell(typed.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_LENGTH).trim();
  if (query === '') return undefined;
  const words = query.split(' ').map(formsOf);
  const exact = exactFinder(query);
  const anywhere = wordsFinder(query.split(' ').map(looseFormsOf), Infinity);
  const together = wordsFinder(words, reachOf(query.split(' ')));
  const near = nearFinder(query);

  return {
    typed,
    query,
    cores: words.map(({ core }) => core),
    inWriting: (spelled) => exact(spelled) ?? anywhere(spelled),
    inProse(spelled, nearWithin = [{ start: 0, end: spelled.length }]) {
      let best = exact(spelled) ?? together(spelled);
      if (!near || (best && best.distance < DISTANCE.nearest)) return best;
      for (const range of nearWithin) {
        const match = near(spelled, range);
        if (match && match.distance < (best?.distance ?? Infinity)) best = match;
      }
      return best;
    },
  };
}
