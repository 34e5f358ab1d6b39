import { foldArabic } from '@/core/text/fold';

import { MARKS, SEPARATORS } from './characters';

const MAX_QUERY_LENGTH = 200;
const SEPARATOR_RUN = new RegExp(`[${SEPARATORS}]+`, 'g');
/** Latin, Greek, Cyrillic and Arabic, and the letters of scholarly transliteration. */
const LETTER_RANGES = [
  [0x41, 0x4ff],
  [0x620, 0x6ff],
  [0x1e00, 0x1eff],
] as const;

let spellings: Map<string, string> | undefined;

/** Folding in reverse: a pattern for every character that folds to `letter`. */
function anySpelling(letter: string): string {
  if (!spellings) {
    spellings = new Map();
    for (const [first, last] of LETTER_RANGES) {
      for (let code = first; code <= last; code++) {
        const character = String.fromCharCode(code);
        const folded = foldArabic(character);
        spellings.set(folded, (spellings.get(folded) ?? '') + character);
      }
    }
  }
  return letter.length > 1 ? letter : `[${letter}${spellings.get(letter) ?? ''}]`;
}

/** Folded words with one space between them; punctuation counts as a space. */
export function toWords(text: string): string {
  return foldArabic(text).replace(SEPARATOR_RUN, ' ').trim();
}

export function readQuery(typed: string): string {
  return toWords(typed.slice(0, MAX_QUERY_LENGTH));
}

/**
 * Matches the words in unfolded text, whatever their marks and spaces. Folding the query into a
 * pattern, and not the book into an index, leaves nothing to wait for at the first keystroke.
 */
export function toPattern(words: string, { swapped = false } = {}): RegExp {
  const inWord = `[\\s${MARKS}]*`;
  const spell = (letters: string) => [...letters].map(anySpelling).join(inWord);
  const spellWord = (word: string) =>
    (word.match(/لا|./gu) ?? [])
      .map((part) => (swapped && part === 'لا' ? `(?:${spell('لا')}|${spell('ال')})` : spell(part)))
      .join(inWord);
  return new RegExp(words.split(' ').map(spellWord).join(`[${SEPARATORS}${MARKS}]*`), 'g');
}
