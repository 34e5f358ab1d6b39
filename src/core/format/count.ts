import { ar as pluralCategory } from 'make-plural/cardinals';

/** A noun as Arabic counts it: لا دروس، درس واحد، درسان، 3 دروس، 11 درسًا، 100 درس. */
export interface CountedNoun {
  one: string;
  two: string;
  /** The dual after a preposition or as an object: درسين. */
  twoOblique: string;
  few: string;
  many: string;
  other: string;
}

export function counted(count: number, noun: CountedNoun, position?: 'oblique'): string {
  const category = pluralCategory(count);
  if (category === 'zero') return `لا ${noun.few}`;
  if (category === 'one') return noun.one;
  if (category === 'two') return position ? noun.twoOblique : noun.two;
  return `${count} ${noun[category]}`;
}
