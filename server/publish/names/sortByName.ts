import { foldArabic } from '@/core/text/fold';

import { ordinalsToDigits } from './ordinals';
import { DATE, parseName } from './parseName';

/** A number, or the text between numbers. */
type Token = bigint | string;

const ANY_DATE = new RegExp(String.raw`(?<!\d)(?:${DATE})`, 'g');
const OPENING = /^(?:ال)?(?:مقدمه|تمهيد)(?!\p{L})/u;
const CLOSING = /^(?:ال)?خاتمه(?!\p{L})/u;
const RANK = { numbered: 0, opening: 1, series: 2, other: 3, closing: 4 };

const collator = new Intl.Collator('ar');

/** A date as the one number that sorts it: 12-3-1445 becomes 14450312. */
function dateToNumber(date: string): string {
  const parts = date.split(/\D/);
  if (parts.length === 1) return date;
  const [year = '', ...rest] = parts[0]?.length === 4 ? parts : parts.reverse();
  const [month = '', day = ''] = Number(rest[0]) > 12 ? rest.reverse() : rest;
  return year + month.padStart(2, '0') + day.padStart(2, '0');
}

function tokensOf(folded: string, { numbered }: { numbered: boolean }): Token[] {
  const spaced = folded.replace(ANY_DATE, dateToNumber).replace(/[^\p{L}\d]+/gu, ' ');
  const tokens = (ordinalsToDigits(spaced).match(/\d+|\D+/g) ?? []).map((part, index) => {
    if (/\d/.test(part)) return BigInt(part);
    // The space after a leading number is kept, which puts «01 شرح» before «01أ شرح».
    return numbered && index === 1 ? part.trimEnd() : part.trim();
  });
  return tokens.filter((token) => token !== '');
}

function compareTokens(a: Token[], b: Token[]): number {
  for (const [index, left] of a.entries()) {
    const right = b[index];
    if (right === undefined) return 1;
    if (typeof left === 'string' && typeof right === 'string') {
      const order = collator.compare(left, right);
      if (order !== 0) return order;
    } else if (typeof left !== typeof right) return typeof left === 'bigint' ? -1 : 1;
    else if (left !== right) return left < right ? -1 : 1;
  }
  return a.length - b.length;
}

function describeName(name: string) {
  const folded = foldArabic(name).replace(/^[^\p{L}\d]+/u, '');
  const numbered = /^\d/.test(folded) && (parseName(name).number !== undefined || !isDated(folded));
  const tokens = tokensOf(folded, { numbered });
  return { name, folded, numbered, tokens, number: tokens.find((t) => typeof t === 'bigint') };
}

const isDated = (folded: string) => folded.search(ANY_DATE) === 0;

/** Sorts siblings as a person would. The result does not depend on the order given. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  const described = items.map((item) => ({ item, ...describeName(item.name) }));
  const numbers = described.flatMap((it) => (it.numbered || it.number === undefined ? [] : [it]));
  // When no number repeats they form one series, whatever words stand before them. Otherwise
  // there are several («شرح الأصول 1», «شرح القواعد 1»), and the words come first.
  const distinct = new Set(numbers.map((it) => it.number)).size;
  const isSeries = distinct > 1 && distinct === new Set(numbers.map((it) => it.name)).size;

  const keyed = described.map(({ item, name, folded, numbered, tokens, number }) => {
    if (numbered) return { item, name, rank: RANK.numbered, tokens };
    if (isSeries && number !== undefined) {
      return { item, name, rank: RANK.series, tokens: [number, ...tokens] };
    }
    const rank = OPENING.test(folded) ? 'opening' : CLOSING.test(folded) ? 'closing' : 'other';
    return { item, name, rank: RANK[rank], tokens };
  });
  return keyed
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareTokens(a.tokens, b.tokens) ||
        Number(a.name > b.name) - Number(a.name < b.name),
    )
    .map(({ item }) => item);
}
