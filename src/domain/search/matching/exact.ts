import { PARTICLES } from '@/core/text/spelling';

import { DISTANCE, wordEnd, wordStart, type Finder, type Match } from './match';

const FOOTNOTE_MARKS = ' ?(?:\\d+ )*';
const ONLY_PARTICLES = new RegExp(`^${PARTICLES}$`);
const WAW_OR_ARTICLE = /^(?:و|[وف]?(?:[بك]?ال|لل))?$/;
/** Fewer letters than this often run by chance from one word into the next. */
const TELLING_LENGTH = 7;

/** Finds the letters of `query` in their order, wherever the spaces fall: عبدالله is عبد الله. */
export function exactFinder(query: string): Finder {
  // A spelled query holds only letters and digits, so it needs no escaping.
  const words = query.split(' ').map((word) => [...word].join(/^\d/.test(word) ? '' : ' ?'));
  const pattern = new RegExp(words.join(FOOTNOTE_MARKS), 'g');
  const mayBeJoinedTo = query.startsWith('ال') ? /^و?$/ : WAW_OR_ARTICLE;

  function distanceOf(before: string, found: string, after: string): number | undefined {
    if (/\d$/.test(before)) return undefined;
    const isSpacedAlike = found === query || found.replace(/ \d+/g, '') === query;
    const endsWell = after === '' || query.length >= TELLING_LENGTH;
    if (!isSpacedAlike && !(mayBeJoinedTo.test(before) && endsWell)) return undefined;
    if (before === '' && after === '') return DISTANCE.wholeWords;
    return ONLY_PARTICLES.test(before) ? DISTANCE.afterParticle : DISTANCE.insideWord;
  }

  return (spelled) => {
    let best: Match | undefined;
    pattern.lastIndex = 0;
    for (let found = pattern.exec(spelled); found; found = pattern.exec(spelled)) {
      const [start, end] = [found.index, pattern.lastIndex];
      const before = spelled.slice(wordStart(spelled, start), start);
      const distance = distanceOf(before, found[0], spelled.slice(end, wordEnd(spelled, end)));
      if (distance !== undefined && distance < (best?.distance ?? Infinity)) {
        best = { parts: [{ start, end }], exact: true, distance };
        if (distance === DISTANCE.wholeWords) break;
      }
      pattern.lastIndex = start + 1;
    }
    return best;
  };
}
