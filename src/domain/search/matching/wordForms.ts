import { PARTICLES, type Range } from '@/core/text/spelling';

import { DISTANCE, wordEnd, wordStart, type Finder } from './match';

const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
const NAME_OF_GOD = /^[وف]?(?:[بت]?ا)?لله$/;
/** Of the five nouns, those that stand in names: أبو، أبي، أبا. */
const DECLINED = /^[وف]?[بل]?(اب|اخ|ذ)[ويا]$/;
const SON = /^[وف]?(?:[بل]?ا)?بن$/;
const SOUND_PLURAL = /^(.{3,})[وي]ن$/;
const PRONOUN = '(?:ه|ها|هم|هما|هن|ك|كم|كما|نا|ي)';
const ENDING = `(?:ا|ه|[اوي]ن|ات)?${PRONOUN}?`;
/** A word of fewer letters is a particle, or lies inside too many others. */
export const TELLING_LETTERS = 3;

export interface WordForms {
  /** Letters that every form has. */
  core: string;
  /** Matches a whole word. */
  pattern: RegExp;
}

const forms = (core: string, stem: string, before = PARTICLES): WordForms => ({
  core,
  pattern: new RegExp(`^${before}${stem}$`),
});

/** The same word with other particles, in another case, or with a pronoun. */
export function formsOf(word: string): WordForms {
  if (/^\d|^له$/.test(word)) return forms(word, word, '[وف]?');
  if (NAME_OF_GOD.test(word)) return forms('لله', '(?:ت?ا)?لله');
  if (SON.test(word)) return forms('بن', 'ا?بن');
  const [, declined] = DECLINED.exec(word) ?? [];
  if (declined) return forms(declined, `${declined}[ويا]`);

  const stem = word.replace(ARTICLE, '');
  if (stem.length < TELLING_LETTERS) return forms(stem, stem === word ? stem : `${stem}ا?`);
  const [, singular] = SOUND_PLURAL.exec(stem) ?? [];
  if (singular) return forms(singular, `${singular}[وي]ن${ENDING}`);
  if (!stem.endsWith('ه')) return forms(stem, stem + ENDING);
  const beforeTa = stem.slice(0, -1);
  return forms(beforeTa, `${beforeTa}(?:ه${ENDING}|ت${PRONOUN})`);
}

/** Those forms, and any word that has it inside: «توح» is enough to find a title. */
export function looseFormsOf(word: string): WordForms {
  const { core, pattern } = formsOf(word);
  const isInside = word.length >= TELLING_LETTERS && !DECLINED.test(word);
  return { core, pattern: isInside ? new RegExp(`${pattern.source}|${word}`) : pattern };
}

function placesOf({ core, pattern }: WordForms, spelled: string): Range[] {
  const places: Range[] = [];
  for (let at = spelled.indexOf(core); at >= 0;) {
    const [start, end] = [wordStart(spelled, at), wordEnd(spelled, at)];
    if (pattern.test(spelled.slice(start, end))) places.push({ start, end });
    at = spelled.indexOf(core, end);
  }
  return places;
}

/** For each word in turn, its place that is nearest to the one before and not yet taken. */
function gather(first: Range, others: Range[][]): [Range, ...Range[]] | undefined {
  const parts: [Range, ...Range[]] = [first];
  let last = first;
  for (const places of others) {
    const gapTo = ({ start }: Range) => Math.abs(start - last.end);
    const free = places.filter(({ start }) => parts.every((part) => part.start !== start));
    if (free.length === 0) return undefined;
    last = free.reduce((nearest, place) => (gapTo(place) < gapTo(nearest) ? place : nearest));
    parts.push(last);
  }
  return parts;
}

/**
 * Finds every word in some form, in any order with fewer than `reach` other letters among them.
 * With no reach at all they must stand as a phrase.
 */
export function wordsFinder(words: WordForms[], reach: number): Finder {
  const longestFirst = words.map(({ core }) => core).sort((a, b) => b.length - a.length);
  return (spelled) => {
    if (!longestFirst.every((core) => spelled.includes(core))) return undefined;
    const [firsts = [], ...others] = words.map((word) => placesOf(word, spelled));
    let best: ReturnType<Finder>;
    for (const first of firsts) {
      const typed = gather(first, others);
      if (!typed) continue;
      const parts = ([...typed] as typeof typed).sort((a, b) => a.start - b.start);
      const gap = parts.reduce(
        (sum, { start }, n) => sum + start - (parts[n - 1]?.end ?? start),
        1,
      );
      const between = gap - parts.length;
      const isPhrase = between === 0 && parts.every((part, n) => part === typed[n]);
      if (!isPhrase && between >= reach) continue;
      const distance = isPhrase ? DISTANCE.otherForms : DISTANCE.apart + between / 1000;
      if (distance < (best?.distance ?? Infinity)) best = { parts, exact: false, distance };
      if (isPhrase) break;
    }
    return best;
  };
}
