// The bodies of character classes. Patterns that run over a whole book spell out their ranges,
// since Unicode properties make them several times slower.

/** Harakat, Qur'anic marks, accents and tatweel: part of a word, but not of its spelling. */
export const MARKS =
  '\\u0300-\\u036F\\u0610-\\u061A\\u0640\\u064B-\\u065F\\u0670\\u06D6-\\u06DC\\u06DF-\\u06E8\\u06EA-\\u06ED\\u08D3-\\u08FF';

/** White space and punctuation. */
export const SEPARATORS =
  '\\s\\x00-\\x2F\\x3A-\\x40\\x5B-\\x60\\x7B-\\xBF\\u060C\\u060D\\u061B\\u061E\\u061F\\u066A-\\u066D\\u06D4\\u06DD\\u06DE\\u06E9\\u2010-\\u2BFF\\uFD3E\\uFD3F';

export const ALEFS = 'اأإآ';

const MARK = new RegExp(`[${MARKS}]`, 'g');

export function withoutMarks(text: string): string {
  return text.replace(MARK, '');
}
