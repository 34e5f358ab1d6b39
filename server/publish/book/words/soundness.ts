import { foldArabic } from '@/core/text/fold';
import { readLayers } from '@/domain/search/passages/textLayer';

/** A page's text layer beside what OCR saw there. */
export interface LayerCheck {
  text: string;
  isOverScan: boolean;
  /** The words of which OCR is sure, and how many of them the layer has. */
  sure: number;
  agreed: number;
  /** OCR saw one word where the layer has two. */
  hasSplitWord: boolean;
}

/** What a font's own codes turn into: controls, private and unknown letters, and glyph numbers. */
const JUNK = /[\p{Co}\p{Cn}\uFFFD\u0080-\u009F\uFB50-\uFDEF]|[ء-ي][À-ɏ]|[À-ɏ][ء-ي]|[À-ÿ]{4}/u;
/** A haraka with no letter before it, two vowels on one letter, or a letter that cannot be there. */
const MISPLACED = /(?:^|[^\p{L}\p{M}])\p{M}|[\u064B-\u0650]{2}|ة\p{M}*[ء-ي]|[ٱ-ۓ]{2}/u;
/** Arabic has next to no words of one letter, so these are pieces of broken ones. */
const FRAGMENT = /(?<=[ء-ي]\p{M}* )[ء-هي]\p{M}*(?= [ء-ي])/u;

/** Were harakat a letter early, as poppler leaves some, none would end a word. */
const FINAL_HARAKA = /\p{M}(?![\p{L}\p{M}])|\u064B\p{M}*[اى](?!\p{L})/u;
/** poppler may take the gap after these for a space. */
const WORDS_AT_A_GAP = /([\p{L}\p{M}]*[رزو\p{M}]) (?=([\p{L}\p{M}]+))/gu;

const AGREEMENT = { usable: 0.6, soundPage: 0.85, soundBook: 0.94 };
const SOUND_PAGES_NEEDED = 0.8;

export function wordsOf(text: string): string[] {
  return foldArabic(text).match(/[\p{L}]+/gu) ?? [];
}

export function checkLayer(
  text: string,
  isOverScan: boolean,
  sureWords: string[],
  seen = '',
): LayerCheck {
  const seenWords = new Set(wordsOf(seen));
  const hasSplitWord = [...text.matchAll(WORDS_AT_A_GAP)].some(([, first, next]) =>
    seenWords.has(foldArabic(`${first}${next}`)),
  );
  const own = new Set(wordsOf(text));
  const sure = sureWords.flatMap(wordsOf);
  return {
    text,
    isOverScan,
    hasSplitWord,
    sure: sure.length,
    agreed: sure.filter((it) => own.has(it)).length,
  };
}

/** One word is forgiven, since OCR can be sure and wrong. */
const agrees = ({ sure, agreed }: Pick<LayerCheck, 'sure' | 'agreed'>, share: number) =>
  agreed + (agreed > 0 ? 1 : 0) >= share * sure;

/** Whether the layer, flaws and all, is a better reading of the page than OCR's. */
export const isUsable = (page: LayerCheck) => page.text !== '' && agrees(page, AGREEMENT.usable);

function isFlawless(page: LayerCheck): boolean {
  const hasFlaw = [JUNK, MISPLACED, FRAGMENT].some((flaw) => flaw.test(page.text));
  return page.text !== '' && !page.isOverScan && !hasFlaw && agrees(page, AGREEMENT.soundPage);
}

/** Whether a page of a sound book is beyond doubt. */
export function isQuotable(page: LayerCheck): boolean {
  const harakatAreSure = !/\p{M}/u.test(page.text) || FINAL_HARAKA.test(page.text);
  return isFlawless(page) && harakatAreSure && !page.hasSplitWord;
}

/**
 * Whether a book's flawless pages may be quoted. Wrong letters can spell likely words, so a layer
 * that OCR has not confirmed is not sound; nor is one whose many flaws suggest unseen ones.
 */
export function isSoundLayer(pages: LayerCheck[], wasReadByOcr: boolean): boolean {
  const written = pages.filter(({ text }) => text !== '');
  const flawless = written.filter(isFlawless);
  const total = (of: 'sure' | 'agreed') => flawless.reduce((sum, page) => sum + page[of], 0);
  return (
    wasReadByOcr &&
    flawless.length > 0 &&
    flawless.length >= SOUND_PAGES_NEEDED * written.length &&
    agrees({ sure: total('sure'), agreed: total('agreed') }, AGREEMENT.soundBook) &&
    !readLayers(written.map(({ text }) => text)).some(({ damaged }) => damaged)
  );
}
