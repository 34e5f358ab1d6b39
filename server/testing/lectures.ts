import type { Cue } from '@/domain/following/timedWords';

import type { PrintedPage } from '../publish/following/align/textIndex';

const LETTERS = 'بتجحدرسشعفقكلمنهوي';
const WORDS_A_LINE = 9;
const WORDS_A_CUE = 12;
export const SECONDS_A_WORD = 0.5;

type Random = () => number;

const pick = <T>(items: ArrayLike<T>, random: Random) =>
  items[Math.floor(random() * items.length)]!;

/** As a recogniser or OCR gives it: `rate` of the words are dropped, changed or run together. */
export function garbled(words: string[], rate: number, random: Random): string[] {
  return words.flatMap((word) => {
    if (random() >= rate) return word;
    const at = Math.floor(random() * word.length);
    const misread = word.slice(0, at) + pick(LETTERS, random) + word.slice(at + 1);
    return pick(
      [[], [misread], [misread], [word.slice(0, at), word.slice(at)], [word, word]],
      random,
    );
  });
}

export function printedPage(words: string[], page: number, volume = 0): PrintedPage {
  const count = Math.ceil(words.length / WORDS_A_LINE);
  const lines = Array.from({ length: count }, (_, line) => ({
    text: words.slice(line * WORDS_A_LINE, (line + 1) * WORDS_A_LINE).join(' '),
    box: { x: 0.1, y: line / count, width: 0.8, height: 1 / count },
  }));
  return { volume, page, lines };
}

/** Speech at a steady pace, and the second at which each of its parts begins. */
export function spoken(parts: string[][]): { cues: Cue[]; starts: number[]; endSec: number } {
  const words = parts.flat();
  let said = 0;
  const starts = parts.map(({ length }) => ((said += length) - length) * SECONDS_A_WORD);
  const cues = Array.from({ length: Math.ceil(words.length / WORDS_A_CUE) }, (_, cue) => {
    const [first, last] = [cue * WORDS_A_CUE, Math.min(words.length, (cue + 1) * WORDS_A_CUE)];
    const text = words.slice(first, last).join(' ');
    return { second: first * SECONDS_A_WORD, endSec: last * SECONDS_A_WORD, text };
  });
  return { cues, starts, endSec: words.length * SECONDS_A_WORD };
}

/** Words of a text in no order: a teacher's own talk, in the book's vocabulary. */
export function talk(vocabulary: string[], count: number, random: Random): string[] {
  return Array.from({ length: count }, () => pick(vocabulary, random));
}
