import { addTo } from '@/core/groupBy';
import { foldArabic } from '@/core/text/fold';

/** Where a term stands in a text, with whatever is joined to its first word. */
export interface Mention<T> {
  term: T;
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Shorter words are mostly particles, whatever a glossary says of them. */
const SHORTEST_TERM = 3;

/**
 * «وبالتوكل» may be «التوكل» or «توكل». A bare «ورد» is never taken for «الورد», nor is a lone
 * letter taken off a word without the article: «كتاب» is not «تاب».
 */
function readingsOf(word: string): string[] {
  const [, stem] = /^[وف]?(?:[بك]?ال|لل)(.{2,})/.exec(word) ?? [];
  return stem ? [word, `ال${stem}`, stem] : [word];
}

/** Finds a glossary's terms in running speech, the longest where several begin at one word. */
export class TermFinder<T extends { term: string }> {
  private readonly byFirstWord = new Map<string, { term: T; rest: string[] }[]>();

  constructor(terms: Iterable<T>) {
    for (const term of terms) {
      const [first, ...rest] = foldArabic(term.term).match(WORD) ?? [];
      if (first && (first.length >= SHORTEST_TERM || rest.length > 0)) {
        addTo(this.byFirstWord, first, { term, rest });
      }
    }
  }

  find(text: string): Mention<T>[] {
    if (this.byFirstWord.size === 0) return [];
    const words = [...text.matchAll(WORD)].map(({ 0: word, index: start }) => ({
      folded: foldArabic(word),
      start,
      end: start + word.length,
    }));
    const mentions: Mention<T>[] = [];
    words.forEach(({ folded, start }, at) => {
      if (start < (mentions.at(-1)?.end ?? 0)) return;
      const [best] = readingsOf(folded)
        .flatMap((reading) => this.byFirstWord.get(reading) ?? [])
        .filter(({ rest }) => rest.every((word, next) => word === words[at + 1 + next]?.folded))
        .sort((a, b) => b.rest.length - a.rest.length);
      if (best) mentions.push({ term: best.term, start, end: words[at + best.rest.length]!.end });
    });
    return mentions;
  }
}
