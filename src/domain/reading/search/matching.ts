import { ALEFS, MARKS, SEPARATORS, withoutMarks } from './characters';
import { toWords } from './query';

/** A match from `start` to `end`, within whole words that run from `from` to `to`. */
export interface Span {
  from: number;
  start: number;
  end: number;
  to: number;
}

const SEPARATOR = new RegExp(`[${SEPARATORS}]`);
const LONGEST_WORD = 40;
// Extraction often puts a space before a haraka, which no real word begins with.
const SPACE_BEFORE_MARK = new RegExp(`\\s+[${MARKS}]+(?=[^\\s${MARKS}])`, 'g');
const ARTICLE_OR_WAW = /^(?:و|[وف]?(?:[بك]?ال|لل))?$/;
const PARTICLES = /^[وف]?[بكل]?$/;
const PARTICLES_OR_ARTICLE = /^[وف]?(?:[بك]?(?:ال)?|لل?)$/;
const PRONOUN = /^(?:ه|ها|هم|هما|هن|ك|كم|نا|ي|ا)?$/;
const ALEF_LAM = new RegExp(`([${ALEFS}])([\\s${MARKS}]*)ل`, 'y');

function toSpan(text: string, start: number, end: number): Span {
  let from = start;
  let to = end;
  while (from > 0 && start - from < LONGEST_WORD && !SEPARATOR.test(text.charAt(from - 1))) from--;
  while (to < text.length && to - end < LONGEST_WORD && !SEPARATOR.test(text.charAt(to))) to++;
  return { from, start, end, to };
}

const lettersOf = (words: string) => words.replaceAll(' ', '');
// Not folded, so that the start of «إلى» does not pass for the article.
const prefixOf = (text: string, span: Span) => withoutMarks(text.slice(span.from, span.start));
const suffixOf = (text: string, span: Span) => toWords(text.slice(span.end, span.to));

/** Where the spaces differ from the query's, the end of one word and the start of the next are no hit. */
function respectsWords(text: string, span: Span, words: string): boolean {
  const found = text.slice(span.start, span.end);
  if (!words.includes(' ') && !/\s/.test(found)) return true;
  const shape = (phrase: string) => phrase.replace(/\S/g, '-');
  if (shape(toWords(found)) === shape(words)) return true;
  if (!ARTICLE_OR_WAW.test(prefixOf(text, span))) return false;
  const splitAtMarks = shape(toWords(found.replace(SPACE_BEFORE_MARK, ''))) === shape(words);
  return splitAtMarks || suffixOf(text, span) === '';
}

/** Most alef-lams are what they seem, so one is read as lam-alef only where the word bears it out. */
function isLikelySwap(text: string, span: Span, words: string): boolean {
  const found = lettersOf(toWords(text.slice(span.start, span.end)));
  const wanted = lettersOf(words);
  if (found === wanted) return true;
  const swapAt = [...found].findIndex((letter, index) => letter !== wanted[index]);
  const endsInSwap = swapAt + 2 === wanted.length;
  const prefix = prefixOf(text, span);
  // «رجلا» never takes the article, so it is not in «الرجال».
  if (!(endsInSwap ? PARTICLES : PARTICLES_OR_ARTICLE).test(prefix)) return false;
  const couldBeArticle = PARTICLES.test(prefix + found.slice(0, swapAt));
  if (!couldBeArticle) return true;
  return endsInSwap ? suffixOf(text, span) === '' : PRONOUN.test(suffixOf(text, span));
}

export function isWholeWord(text: string, span: Span): boolean {
  return !/[ء-ي]/.test(prefixOf(text, span) + suffixOf(text, span));
}

/** The first true match; 'near' if the pattern matched only falsely, as a longer query still may match. */
export function findSpan(
  text: string,
  pattern: RegExp,
  words: string,
  accept: (span: Span) => boolean = () => true,
): Span | 'near' | null {
  let result: 'near' | null = null;
  pattern.lastIndex = 0;
  for (let found = pattern.exec(text); found; found = pattern.exec(text)) {
    const span = toSpan(text, found.index, pattern.lastIndex);
    const isTrue =
      respectsWords(text, span, words) &&
      (!words.includes('لا') || isLikelySwap(text, span, words));
    if (isTrue && accept(span)) return span;
    result = 'near';
    pattern.lastIndex = found.index + 1;
  }
  return result;
}

/** The matched text, with lam and alef put back in the order that the query has them. */
export function unswap(found: string, words: string): string {
  const wanted = lettersOf(words);
  let repaired = found;
  for (let index = 0; index < repaired.length; index++) {
    ALEF_LAM.lastIndex = index;
    if (!ALEF_LAM.test(repaired)) continue;
    if (wanted[lettersOf(toWords(repaired.slice(0, index))).length] !== 'ل') continue;
    ALEF_LAM.lastIndex = index;
    repaired = repaired.replace(ALEF_LAM, 'ل$2$1');
  }
  return repaired;
}
