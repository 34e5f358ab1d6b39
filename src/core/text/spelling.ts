import { foldArabic } from './fold';

type Rule = readonly [RegExp, string];

// Ranges are spelled out, since Unicode properties make a pattern several times slower.
const HARAKAT = '\\u064B-\\u0653\\u0656-\\u065F\\u06D6-\\u06E4\\u06EA-\\u06ED\\u08D3-\\u08FF';
const FATHA = '\\u064E';
const DAGGER_ALEF = '\\u0670';
const HAMZA_MARK = '[\\u0654\\u0655]';
const SUKUN = '[\\u0652\\u06E1]';
const VOWELS = `[${HARAKAT}\\u0640]*`;
/** What may be joined to the front of a word: a conjunction, a preposition and the article. */
export const PARTICLES = '[وف]?(?:[بك]?ال|لل|[بكل])?';

const rule = (pattern: string, replacement: string): Rule => [
  new RegExp(pattern, 'g'),
  replacement,
];

/** The Mushaf writes some letters as marks. These need the harakat, so they come first. */
const MUSHAF_MARKS = [
  // صَلَوٰة، ٱلرِّبَوٰاْ. A waw that is sounded has a fatha of its own: سَمَٰوَٰت.
  rule(`(${FATHA})و${DAGGER_ALEF}${VOWELS}ا?|${DAGGER_ALEF}و(?=ة)`, '$1ا'),
  // أَدۡرَىٰكَ, but مُوسَىٰ and عَلٰى.
  rule(`ى${DAGGER_ALEF}(?=${VOWELS}[ء-ي])`, 'ا'),
  rule(`(ى${VOWELS})${DAGGER_ALEF}|${DAGGER_ALEF}(?=${VOWELS}[ىی]${VOWELS}$)`, '$1'),
  // إِلَٰه، ٱللّٰه
  rule(`([اإٱل]${VOWELS}ل${VOWELS})${DAGGER_ALEF}(?=${VOWELS}ه)`, '$1'),
  rule(DAGGER_ALEF, 'ا'),
  // A small waw or ya only lengthens a pronoun in بِهِۦ, but is a letter in إِبۡرَٰهِـۧمَ.
  rule(`(ه${VOWELS})[\\u06E5\\u06E6]${VOWELS}$`, '$1'),
  rule('[\\u06E6\\u06E7]', 'ي'),
  // A hamza with no seat takes the one that its vowel asks for: بِـَٔايَٰت، يَسۡـَٔلُ، شَيۡـٔٗا، ٱلرُّءۡيَا.
  rule(`([يى]${VOWELS}\\u0640${VOWELS}|ى${VOWELS})${HAMZA_MARK}`, '$1ئ'),
  rule(`\\u0640${FATHA}${HAMZA_MARK}${VOWELS}ا?`, 'ا'),
  rule(`\\u0640${VOWELS}${HAMZA_MARK}`, 'ئ'),
  rule(`ء${SUKUN}(?=ي)`, 'ؤ'),
  rule(`${FATHA}ء${FATHA}(?=[ب-ي])`, 'أ'),
];

/** Words that books and people write in more than one way. These see bare letters. */
const VARIANTS = [
  // The seats of the hamza: ءامن، مسئول، رءوف، شيء، مائة، هيأة، مسئلة (but سئل).
  rule('(^|[^او])ء(?=[اآ])', '$1'),
  rule('(.)[ءئؤ](?=و)|(..)أ(?=و[ان]$)|(ي)ء$', '$1$2$3'),
  rule('ء(?=ي)', 'ئ'),
  rule('مائ(?=ة|ه$|ت[اي])', 'مئ'),
  rule('([هي]ي)أ', '$1ئ'),
  rule(`^(?!${PARTICLES}.ئ)(.+[سشجرطز])ئ(?=[^اوي])`, '$1أ'),
  // داوود
  rule('(.و)و', '$1'),
  // An alef that is heard and not written.
  rule('رحمان', 'رحمن'),
  rule(`^([اأ]?${PARTICLES}ه)ا(?=ذ|كذا|ؤل)|(ذ)ا(?=لك)|^([وف]?ل)ا(?=كن)|(ول)ا(?=ئك)`, '$1$2$3$4'),
  rule(`^(${PARTICLES})(?:(سم)(وات)|([اإ]سح)(ق)|([اإ]سم)(عيل)|(ه)(رون))$`, '$1$2$4$6$8ا$3$5$7$9'),
  // The Mushaf's waw for an alef, its one lam for two, and the nouns that it ends with an open ta.
  rule(`^(${PARTICLES}(?:صل|زك|حي|مشك))و(?=[ةه]$)`, '$1ا'),
  rule('^([وف]?ب?ا)ليل$', '$1لليل'),
  rule(
    `^(${PARTICLES}(?:رحم|نعم|امر[أا]|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن|مرضا|غياب))ت$`,
    '$1ة',
  ),
];

const PUNCTUATION =
  '\\s\\x00-\\x2F\\x3A-\\x40\\x5B-\\x60\\x7B-\\xBF\\u060C\\u060D\\u061B\\u061E\\u061F\\u066A-\\u066D\\u06D4\\u06DD\\u06DE\\u06E9\\u2010-\\u2029\\u202F-\\u2065\\u2070-\\u2BFF\\uFD3E\\uFD3F';
const DIGITS = '0-9٠-٩۰-۹';
const WORD = new RegExp(`[${DIGITS}]+|[^${PUNCTUATION}${DIGITS}]+`, 'g');
// Most words need few of the rules, and without a JIT each rule that is tried counts.
const ORDINARY_WORD = /^[آ-ي\u064B-\u0652]+$/;
const ORDINARY_MARKS = /[\u0640\u064B-\u0652]/g;
const HAS_VARIANT = new RegExp(VARIANTS.map(([{ source }]) => source).join('|'));
const NOT_FOLDED = /[^ءابت-غف-وي]/;
const NOT_A_LETTER = /[^\p{L}\p{N} ]|[\u0640\u06E5\u06E6]/gu;
const MOST_REMEMBERED = 100_000;

const applying = (rules: readonly Rule[], word: string) =>
  rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);

// A book repeats its words, so the rules run once for each.
const remembered = new Map<string, string>();

function bareLetters(written: string): string {
  if (ORDINARY_WORD.test(written)) return written.replace(ORDINARY_MARKS, '');
  return applying(MUSHAF_MARKS, written.normalize('NFKC'))
    .replace(NOT_A_LETTER, '')
    .replace(/ٱ/g, 'ا');
}

/** Empty for a stray mark, and several words for a ligature such as ﷺ. */
function spellWord(written: string): string {
  const bare = bareLetters(written);
  const settled = HAS_VARIANT.test(bare) ? applying(VARIANTS, bare) : bare;
  const spelled = NOT_FOLDED.test(settled) ? foldArabic(settled) : settled;
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(written, spelled);
  return spelled;
}

/**
 * The form in which text is searched: its words, each in one spelling however it was written,
 * with one space between them. Unlike `foldArabic`, nothing lasting is named by it.
 */
export function spell(text: string): string {
  const words: string[] = [];
  for (const written of text.match(WORD) ?? []) {
    const word = remembered.get(written) ?? spellWord(written);
    if (word !== '') words.push(word);
  }
  return words.join(' ');
}

export interface Range {
  start: number;
  end: number;
}

/** Where each word of `spell(text)` stands in `text`. */
export function wordRanges(text: string): Range[] {
  const ranges: Range[] = [];
  for (const { 0: written, index } of text.matchAll(WORD)) {
    const word = remembered.get(written) ?? spellWord(written);
    const range = { start: index, end: index + written.length };
    if (word !== '') word.split(' ').forEach(() => ranges.push(range));
  }
  return ranges;
}
