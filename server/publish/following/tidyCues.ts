import { foldArabic } from '@/core/text/fold';
import type { Cue } from '@/domain/following/timedWords';

import { tidyName } from '../names/parseName';

/** A teacher may say a thing three times, and the call to prayer has a phrase four times. */
const LOOPS = { cues: { repeats: 4, longest: 4 }, words: { repeats: 5, longest: 12 } };
/** YouTube shows the line that has just ended for a hundredth of a second. */
const FLASH_SEC = 0.05;
const LONGEST_REPEAT_WORDS = 60;
/** About four lines of a phone's screen. */
const LONGEST_CUE_WORDS = 40;

interface Spoken {
  second: number;
  endSec: number;
  words: string[];
  /** How many words its first and its last line have. */
  lineLengths: [number, number];
}

const wordsOf = (text: string) => tidyName(text).split(' ').filter(Boolean);
const keyOf = (text: string) => foldArabic(text).replace(/\p{P}/gu, '');
const hundredths = (second: number) => Math.round(second * 100) / 100;

function toSpoken({ second, endSec, text }: Cue): Spoken {
  const lines = text.split('\n').map(wordsOf);
  const lineLengths: Spoken['lineLengths'] = [lines[0]?.length ?? 0, lines.at(-1)?.length ?? 0];
  return { second, endSec, words: lines.flat(), lineLengths };
}

/** How many words end one cue and begin the next. */
function overlap(before: string[], after: string[]): number {
  let count = Math.min(before.length, after.length, LONGEST_REPEAT_WORDS);
  while (count > 0 && before.slice(-count).some((word, at) => word !== after[at])) count--;
  return count;
}

/** Rolling captions show each line again above the next. */
function withoutRolling(cues: Spoken[]): Spoken[] {
  const repeats = cues.map(({ words }, at) => overlap(cues[at - 1]?.words ?? [], words));
  const allRoll = repeats.filter(Boolean).length > cues.length * 0.7;
  return cues.flatMap((cue, at) => {
    const [count, before] = [repeats[at] ?? 0, cues[at - 1]];
    const isWholeLine = count >= cue.lineLengths[0] && count >= (before?.lineLengths[1] ?? 0);
    const isAllOfBoth = count === cue.words.length && count === before?.words.length;
    const rolls = allRoll || cue.endSec - cue.second < FLASH_SEC || (isWholeLine && !isAllOfBoth);
    const words = rolls ? cue.words.slice(count) : cue.words;
    return words.length > 0 ? [{ ...cue, words }] : [];
  });
}

/** A recogniser that loses its way says the same thing over and over. One of each is kept. */
function withoutLoops<T>(items: T[], keys: string[], { repeats, longest }: typeof LOOPS.cues): T[] {
  const kept: T[] = [];
  for (let at = 0; at < items.length;) {
    let [period, length] = [1, 1];
    for (let tried = 1; tried <= longest && length === 1; tried++) {
      let end = at + tried;
      while (end < keys.length && keys[end] === keys[end - tried]) end++;
      if (end - at >= tried * repeats) [period, length] = [tried, end - at];
    }
    kept.push(...items.slice(at, at + period));
    at += length;
  }
  return kept;
}

/** A cue of a whole minute becomes several, which share its time. */
function inLines({ second, endSec, words }: Spoken): Cue[] {
  const parts = Math.ceil(words.length / LONGEST_CUE_WORDS);
  const timeAt = (part: number) => hundredths(second + ((endSec - second) * part) / parts);
  const wordAt = (part: number) => Math.round((words.length * part) / parts);
  return Array.from({ length: parts }, (_, part) => ({
    second: timeAt(part),
    endSec: timeAt(part + 1),
    text: words.slice(wordAt(part), wordAt(part + 1)).join(' '),
  }));
}

/** What was said, once: in order, without overlaps, and each cue on one line. */
export function tidyCues(cues: Cue[]): Cue[] {
  const inOrder = cues
    .map(toSpoken)
    .filter(({ words }) => words.length > 0)
    .sort((a, b) => a.second - b.second);
  const unrolled = withoutRolling(inOrder).map((cue) => ({
    ...cue,
    words: withoutLoops(cue.words, cue.words.map(keyOf), LOOPS.words),
  }));
  const keys = unrolled.map(({ words }) => keyOf(words.join(' ')));
  return withoutLoops(unrolled, keys, LOOPS.cues).flatMap((cue, at, all) => {
    const endSec = Math.min(Math.max(cue.endSec, cue.second), all[at + 1]?.second ?? Infinity);
    return inLines({ ...cue, endSec });
  });
}
