import { spell, type Range } from '@/core/text/spelling';

import { exactFinder } from './exact';
import { DISTANCE, type Match } from './match';
import { nearFinder } from './near';
import { isStockWord } from './stockWords';
import { formsOf, looseFormsOf, TELLING_LETTERS, wordsFinder } from './wordForms';

export const MAX_QUERY_LENGTH = 200;
/** Words that lie further apart on a page, in letters, are not about one thing. */
const REACH_IN_PROSE = 30;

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
  // One word and a stock one stand near each other on almost any page.
  const telling = query
    .split(' ')
    .filter((word) => word.length >= TELLING_LETTERS && !isStockWord(word));
  const together = wordsFinder(words, telling.length > 1 ? REACH_IN_PROSE : 0);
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
