/** An index knows a text by its runs of this many letters, spaces and numbers left out. */
export const GRAM_LETTERS = 4;
export const LETTER_BITS = 5;
const GRAM_MASK = 2 ** (GRAM_LETTERS * LETTER_BITS) - 1;
const LAST_DIGIT = 0x39;
const ARABIC_BLOCK = 0x600;

const ALPHABET = 'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي';
const arabicCodes = new Uint8Array(0x100);
[...ALPHABET].forEach((letter, n) => (arabicCodes[letter.charCodeAt(0) - ARABIC_BLOCK] = n + 1));

/** The grams of spelled text, in order. Each letter of it ends one, the first few too. */
export function gramsIn(spelled: string): number[] {
  const grams: number[] = [];
  let gram = 0;
  for (let at = 0; at < spelled.length; at++) {
    const code = spelled.charCodeAt(at);
    if (code <= LAST_DIGIT) continue;
    // The letters of other scripts share the codes, which costs only a wasted look.
    gram =
      ((gram << LETTER_BITS) | (arabicCodes[code - ARABIC_BLOCK] || (code % 31) + 1)) & GRAM_MASK;
    grams.push(gram);
  }
  return grams;
}

/** Those that any text with these words has. */
export function gramsOf(spelled: string): number[] {
  return [...new Set(gramsIn(spelled).slice(GRAM_LETTERS - 1))];
}

/** The windows that share the most with a query, where a rare gram counts for more. */
export function likeliestWindows(
  windowsByGram: readonly (readonly number[])[],
  windowCount: number,
  most: number,
): number[] {
  const scores = new Uint16Array(windowCount);
  const touched: number[] = [];
  let highest = 0;
  for (const windows of windowsByGram) {
    const weight = Math.round(4 * Math.log(2 + windowCount / Math.max(1, windows.length)));
    for (let n = 0; n < windows.length; n++) {
      const window = windows[n]!;
      if (scores[window] === 0) touched.push(window);
      const score = (scores[window]! += weight);
      if (score > highest) highest = score;
    }
  }
  // Counting finds the lowest score worth keeping, where sorting them all would take far longer.
  const counts = new Uint32Array(highest + 1);
  for (let n = 0; n < touched.length; n++) counts[scores[touched[n]!]!]!++;
  let lowest = highest;
  for (let kept = counts[lowest]!; lowest > 0 && kept < most;) kept += counts[--lowest]!;
  return touched
    .filter((window) => scores[window]! >= lowest)
    .sort((a, b) => scores[b]! - scores[a]!)
    .slice(0, most);
}
