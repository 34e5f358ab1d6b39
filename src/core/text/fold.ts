// Harakat, Qur'anic marks, tatweel, and invisible joiners and direction marks.
const IGNORED = /[\p{M}\u0640\u06E5\u06E6\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

// Decomposition takes the hamza off alef, waw and ya, but leaves these letters alone.
const SAME_LETTER: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ھ: 'ه', ک: 'ك' };
const VARIANT_LETTER = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');

/** Turns ٠–٩ and ۰–۹ into 0–9. */
export function toWesternDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** The form in which text is searched and compared: one spelling for what a reader takes as the same. */
export function foldArabic(text: string): string {
  return toWesternDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT_LETTER, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
