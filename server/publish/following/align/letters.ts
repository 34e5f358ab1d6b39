import { foldArabic } from '@/core/text/fold';

/** Books print these as one sign, or not at all, and teachers say them after every name. */
const BLESSINGS = /صليللهعليه(?:وله)?وسلم|رضيللهعنه?[مه]?|رحمهلله|تعلي|عزوجل/g;
/** Letters that a recogniser cannot tell apart by ear. */
const SOUNDS_LIKE: Record<string, string> = { ظ: 'ض', ذ: 'ز', ث: 'س', ص: 'س', ط: 'ت' };

/**
 * What print and speech have in common. Spaces go, since OCR joins and splits words; alef and
 * hamza go, since the Qur'an's spelling and a recogniser's differ in them.
 */
export function toLetters(text: string): string {
  return foldArabic(text)
    .replace(/[\P{L}اء]/gu, '')
    .replace(BLESSINGS, '')
    .replace(/[ظذثصط]/g, (letter) => SOUNDS_LIKE[letter] ?? letter);
}

export function gramAt(letters: string, at: number, length: number): number {
  let hash = 0;
  for (let step = 0; step < length; step++) {
    hash = Math.imul(hash ^ letters.charCodeAt(at + step), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash;
}
