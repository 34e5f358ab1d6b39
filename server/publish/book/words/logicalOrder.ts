import { gapX, heightOf, rectAround } from '../ink/rect';
import type { PlacedWord } from './lines';

const ARABIC = /(?=\p{L})\p{Script_Extensions=Arabic}/u;
const LATIN = /\p{Script=Latin}/u;
const LEFT_TO_RIGHT_RUN = /[\p{Script=Latin}\p{Nd}]+(?:[.,:/@_-]+[\p{Script=Latin}\p{Nd}]+)*/u;
const UNITS = {
  marksFirst: new RegExp(`${LEFT_TO_RIGHT_RUN.source}|.`, 'gsu'),
  marksLast: new RegExp(`${LEFT_TO_RIGHT_RUN.source}|.\\p{M}*`, 'gsu'),
};
/** As drawn, where harakat could only belong to the first letter, or to the last but its alef. */
const SIGNS = {
  marksFirst: /^\P{L}*\p{M}|^\P{L}*[اى]\p{M}*\u064B/u,
  marksLast: /\p{M}\P{L}*$|^\P{L}*[اى]\p{L}\p{M}*\u064B/u,
};
const PRESENTATION_FORMS = /[\uFB50-\uFDEF\uFE70-\uFEFC]+/g;
const [OPENING, CLOSING] = ['([{«', ')]}»'];
/** A gap narrower than this share of a line's height is not a space. */
const NO_SPACE = 0.05;

const count = (words: PlacedWord[], pattern: RegExp) =>
  words.filter(({ text }) => pattern.test(text)).length;

/** Only harakat and punctuation join a neighbour: kerning can close the gap between two words. */
function joinBrokenWords(words: PlacedWord[]): PlacedWord[] {
  const whole: PlacedWord[] = [];
  for (const word of words) {
    const last = whole.at(-1);
    if (last && count([last, word], /\p{L}/u) < 2 && gapX(last, word) < NO_SPACE * heightOf(word)) {
      whole[whole.length - 1] = { ...rectAround([last, word]), text: last.text + word.text };
    } else whole.push(word);
  }
  return whole;
}

/** Reverses each run of words that are written against the line's direction. */
function reverseRuns(words: PlacedWord[], against: RegExp, along: RegExp): PlacedWord[] {
  const ordered = [...words];
  const isAgainst = ({ text }: PlacedWord) => against.test(text) && !along.test(text);
  for (let first = 0; first < words.length; first++) {
    if (!isAgainst(words[first]!)) continue;
    let last = first;
    for (let next = first; next < words.length && !along.test(words[next]!.text); next++) {
      if (isAgainst(words[next]!)) last = next;
    }
    ordered.splice(first, last - first + 1, ...words.slice(first, last + 1).reverse());
    first = last;
  }
  return ordered;
}

/**
 * A function that turns a line from the order in which it is drawn into that in which it is read.
 * Programs differ in where they put harakat and which bracket they name, so it learns from `page`.
 */
export function inLogicalOrder(page: PlacedWord[][]): (line: PlacedWord[]) => PlacedWord[] {
  const arabic = page.flat().filter(({ text }) => ARABIC.test(text));
  const marksLast = count(arabic, SIGNS.marksLast) > count(arabic, SIGNS.marksFirst);
  const units = marksLast ? UNITS.marksLast : UNITS.marksFirst;
  const mirrored = [0, 1, 2, 3].filter((pair) => {
    const onRight = (bracket = '') => arabic.filter(({ text }) => text.endsWith(bracket)).length;
    return onRight(CLOSING[pair]) > onRight(OPENING[pair]);
  });
  const mirrors = new Map(
    mirrored.flatMap((pair) => [
      [OPENING[pair], CLOSING[pair]],
      [CLOSING[pair], OPENING[pair]],
    ]),
  );

  const respelled = (word: PlacedWord): PlacedWord => {
    const text = (word.text.match(units) ?? [])
      .reverse()
      .map((unit) => mirrors.get(unit) ?? unit)
      .join('')
      .replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC').replaceAll(' ', ''));
    return { ...word, text };
  };

  const pageIsArabic = arabic.length >= count(page.flat(), LATIN);
  return (line) => {
    const words = joinBrokenWords(line);
    const [inArabic, inLatin] = [count(words, ARABIC), count(words, LATIN)];
    if (inArabic > inLatin || (pageIsArabic && (inArabic > 0 || inLatin === 0))) {
      return reverseRuns(words.map(respelled).reverse(), LATIN, ARABIC);
    }
    const mixed = words.map((word) => (ARABIC.test(word.text) ? respelled(word) : word));
    return reverseRuns(mixed, ARABIC, LATIN);
  };
}
