import { groupBy } from '@/core/groupBy';
import type { Range } from '@/core/text/spelling';
import { GRAM_LETTERS, gramsIn, gramsOf, likeliestWindows } from '@/domain/search/grams';
import { matchPassage, rankFindings, toHit, type SearchReply } from '@/domain/search/hits';
import { createMatcher, type Matcher } from '@/domain/search/matching/matcher';
import { windowsOf } from '@/domain/search/passages/passage';

import { tokensOf } from './indexFile';
import type { IndexReader, StoredPassage } from './indexReader';

const MOST_HITS = 100;
/** Of the windows that have every gram. A page may have several, in each of its readings. */
const MOST_WHOLE_WINDOWS = 300;
/** Enough for a library of 15,000 pages to lose under 3 in 100 of what a scan of it all would find. */
const WINDOWS_TRIED = 112;
const MOST_POSTINGS = 60_000;

const tokenOf = (gram: number) => tokensOf([gram]);

/** One from each group in turn, so that a common word is not answered from one long book alone. */
function fairShare<T>(groups: T[][], most: number): Set<T> {
  const taken = new Set<T>();
  for (let turn = 0, left = groups; left.length > 0; turn++) {
    left = left.filter((group) => turn < group.length);
    for (const group of left) if (taken.add(group[turn]!).size === most) return taken;
  }
  return taken;
}

/** Both lists are in ascending order. */
function splitAt(starts: number[], windows: number[]): number[][] {
  let next = 0;
  const sourceOf = (window: number) => {
    while (window >= (starts[next] ?? Infinity)) next++;
    return next;
  };
  return [...groupBy(windows, sourceOf).values()];
}

/** What any window with these letters has. A word that is one letter short of a gram begins one. */
function termsOf(letters: string): string[] {
  const grams = gramsIn(letters);
  if (grams.length === GRAM_LETTERS - 1) return [`${tokenOf(grams.at(-1) ?? 0).slice(1)}*`];
  return gramsOf(letters).map(tokenOf);
}

/** The windows that have all of the phrase's letters, and those that have all of its words. */
function wholeWindows(index: IndexReader, { query, cores }: Matcher): number[][] {
  const phrase = termsOf(query);
  if (phrase.length === 0) return [index.windowsHolding(query, MOST_WHOLE_WINDOWS + 1)];
  return [phrase, cores.flatMap(termsOf)].map(index.windowsWithAll);
}

/** The rarest grams tell the most, so reading stops at a fixed amount however large the library. */
function nearWindows(index: IndexReader, { query }: Matcher): number[] {
  let read = 0;
  const windowsByGram = gramsOf(query)
    .map((gram) => ({ token: tokenOf(gram), count: index.countOf(tokenOf(gram)) }))
    .sort((a, b) => a.count - b.count)
    .filter(({ count }) => count > 0 && (read += count) <= MOST_POSTINGS)
    .map(({ token }) => index.windowsWithAll([token]));
  return likeliestWindows(windowsByGram, index.windowCount, WINDOWS_TRIED);
}

/** The index only proposes passages: the app's own matcher decides what is a hit. */
export function searchIndex(index: IndexReader, typed: string): SearchReply {
  const matcher = createMatcher(typed);
  if (!matcher) return { hits: [], more: false, indexed: true };

  const candidates = new Map<number, StoredPassage & { near: Range[] }>();
  function propose(window: number) {
    const stored = index.passageAt(window);
    const candidate = candidates.get(stored.firstWindow) ?? { ...stored, near: [] };
    candidates.set(stored.firstWindow, candidate);
    return candidate;
  }
  for (const window of nearWindows(index, matcher)) {
    const { near, passage, firstWindow } = propose(window);
    near.push(windowsOf(passage)[window - firstWindow]!);
  }
  const whole = wholeWindows(index, matcher);
  const shares = whole.map((all) =>
    fairShare(splitAt(index.sourceStarts, all), MOST_WHOLE_WINDOWS),
  );
  new Set(shares.flatMap((share) => [...share])).forEach(propose);

  const ranked = rankFindings(
    [...candidates.values()].flatMap(({ source, passage, near }) => {
      const match = matchPassage(matcher, passage, near);
      return match ? [{ id: source, passage, match }] : [];
    }),
  );
  const shown = fairShare([...groupBy(ranked, ({ id }) => id).values()], MOST_HITS);
  const wasCut = ranked.length > 0 && whole.some(({ length }) => length > MOST_WHOLE_WINDOWS);
  return {
    hits: ranked.filter((finding) => shown.has(finding)).map(toHit),
    more: wasCut || ranked.length > MOST_HITS,
    indexed: true,
  };
}
