import type { Cue } from '@/domain/following/timedWords';

import { toLetters } from './letters';

/** A lesson as one row of letters, with the moment of each. */
export interface Speech {
  letters: string;
  /** One longer than `letters`. Within a cue, letters are taken to be evenly spaced. */
  seconds: number[];
}

export function toSpeech(cues: readonly Cue[]): Speech {
  const speech: Speech = { letters: '', seconds: [] };
  for (const { second, endSec, text } of cues) {
    const letters = toLetters(text);
    speech.letters += letters;
    for (let at = 0; at < letters.length; at++) {
      speech.seconds.push(second + ((endSec - second) * at) / letters.length);
    }
  }
  speech.seconds.push(cues.at(-1)?.endSec ?? 0);
  return speech;
}
