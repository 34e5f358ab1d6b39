import { reverse, type Layer } from './textLayer';

const ARTICLE = /^[وف]?[بك]?ال/;
/** What is left of لازم or كلامه once their start has been taken for the article. */
const TOO_SHORT_FOR_A_NOUN = /^(?!له$).{1,2}(?:ه|ها|هم|ك|كم|نا)?$/;
// Shorter words too often spell another word backwards.
const REVERSIBLE_WORD = /[ء-ي]{4,}/g;

/** The word as it was printed, if its ligature was swapped. */
function unswapped(word: string): string {
  const article = ARTICLE.exec(word)?.[0] ?? '';
  const rest = word.slice(article.length);
  // «رجلا» never takes the article, so it is not in «الرجال».
  const mended = article + rest.replace(article ? /ال(?=.)/ : /ال/, 'لا');
  const startsSwapped = mended === word && TOO_SHORT_FOR_A_NOUN.test(rest);
  return startsSwapped ? word.replace('ال', 'لا') : mended;
}

/**
 * The spelled readings of a layer: the likeliest, and another where its damage leaves a doubt.
 * «سلام» and «سالم» are one in a swapped layer, so the page's OCR decides where it can.
 */
export function layerReadings(layer: Layer, spelled: string, spelledOcr: string): string[] {
  if (layer.swapped) {
    const seen = new Set(spelledOcr.split(' '));
    const choices = spelled.split(' ').map((word) => {
      const other = word.includes('ال') ? unswapped(word) : word;
      if (seen.has(word) === seen.has(other)) return [word, other];
      return seen.has(word) ? [word, word] : [other, other];
    });
    return [...new Set([0, 1].map((side) => choices.map((pair) => pair[side]).join(' ')))];
  }
  if (!layer.maybeReversed) return [spelled];
  return [...new Set([spelled, spelled.replace(REVERSIBLE_WORD, reverse)])];
}
