import { spell } from '@/core/text/spelling';

import type { Term } from '../catalog/schema';
import { createMatcher } from '../search/matching/matcher';

const ARTICLE = 'ال';
// An alef with a hamza belongs to the word: إلحاد، آلة، أَلَم.
const WRITTEN_ARTICLE = /^[اٱ][\p{M}\u0640]*ل/u;
// Only their harakat tell these from a word with the article: اِلتزام، الْتفات.
const SOUNDED_LAM = /^[اٱ](\u0650|ل\u0652ت)/;
const NAME_OF_GOD = /^(الله|اللهم)( |$)/;

interface Entry {
  term: Term;
  /** Spelled, as it is written. */
  name: string;
  /** Spelled, less its article. */
  stem: string;
}

function entryOf(term: Term): Entry {
  const written = term.term.normalize('NFKC').replace(/^[^\p{L}\p{N}]+/u, '');
  const name = spell(written);
  const hasArticle =
    WRITTEN_ARTICLE.test(written) &&
    !SOUNDED_LAM.test(written) &&
    !NAME_OF_GOD.test(name) &&
    name.length > ARTICLE.length + 1;
  return { term, name, stem: hasArticle ? name.slice(ARTICLE.length) : name };
}

// Once spelled, the Arabic letters stand in Unicode in the order of the alphabet.
const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Terms in Arabic order, ignoring a leading ال, and the search among them. */
export class Glossary {
  readonly terms: readonly Term[];
  private readonly entries: Entry[];

  constructor(terms: Iterable<Term>) {
    this.entries = [...terms]
      .map(entryOf)
      .sort((a, b) => compare(a.stem, b.stem) || compare(a.term.term, b.term.term));
    this.terms = this.entries.map(({ term }) => term);
  }

  /**
   * Best first: the term itself, then those that begin with the query, have a word that does,
   * hold it anywhere, or have its words in some form. An article on either side does not count.
   */
  search(typed: string): readonly Term[] {
    if (typed.trim() === '') return this.terms;
    const matcher = createMatcher(typed);
    if (!matcher) return [];
    const { query } = matcher;
    const bare = query.startsWith(ARTICLE) ? query.slice(ARTICLE.length) || query : query;
    const wordStarts = [` ${bare}`, ` ${ARTICLE}${bare}`];
    const ranks: Term[][] = [[], [], [], [], [], []];
    const rankOf = ({ name, stem }: Entry) => {
      if (name === query || stem === query) return 0;
      if (stem === bare) return 1;
      if (name.startsWith(query) || stem.startsWith(query) || stem.startsWith(bare)) return 2;
      if (wordStarts.some((start) => name.includes(start))) return 3;
      const match = matcher.inWriting(name);
      return match ? 5 - Number(match.exact) : -1;
    };
    for (const entry of this.entries) ranks[rankOf(entry)]?.push(entry.term);
    return ([] as Term[]).concat(...ranks);
  }
}
