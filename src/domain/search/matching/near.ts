import type { Range } from '@/core/text/spelling';

import { WRONG_LETTER } from './confusions';
import { closestStretch } from './editDistance';
import { DISTANCE, type Match } from './match';
import { isStockWord } from './stockWords';

/** In wrong letters, what a query earns by each of these. */
const EARNED = { letter: 0.22, stockLetter: 0.05, word: 0.4 };
/** So much of any query is like too many others. */
const UNEARNED = 1.7;

/**
 * What a query may differ by. «هريرة قال قال رسول» shares most of its letters with «مليكة قال قال
 * رسول» and is no misreading of it, so stock words earn little.
 */
function allowance(words: string[]): number {
  const earned = (word: string) =>
    EARNED.word + word.length * (isStockWord(word) ? EARNED.stockLetter : EARNED.letter);
  return Math.round(WRONG_LETTER * words.reduce((sum, word) => sum + earned(word), -UNEARNED));
}

export type NearFinder = (spelled: string, within: Range) => Match | undefined;

/** Finds what may be a misreading of `query`. Undefined for one too short to be allowed any. */
export function nearFinder(query: string): NearFinder | undefined {
  const words = query.split(' ');
  const allowed = allowance(words);
  if (allowed <= 0) return undefined;
  const letters = words.join('').length;
  // The spaces around it make a match that begins or ends inside a word cost more.
  const closest = closestStretch(` ${query} `, allowed);
  return (spelled, within) => {
    const found = closest(spelled, within);
    if (!found) return undefined;
    const { start, end, cost } = found;
    const distance = DISTANCE.nearest + cost / WRONG_LETTER / letters;
    return { parts: [{ start, end }], exact: false, distance };
  };
}
