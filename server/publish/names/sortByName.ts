import { foldArabic } from '@/core/text/fold';

import { ordinalsToDigits } from './ordinals';
import { DATE } from './parseName';

/** A number, or the text between numbers. */
type Token = bigint | string;

const ANY_DATE = new RegExp(String.raw`(?<!\d)(?:${DATE})`, 'g');
const LEADING = /^\d+(?:\.\d+)*\p{L}?/u;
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

function tokensOf(folded: string): Token[] {
  const spaced = folded.replace(ANY_DATE, dateToNumber).replace(/[^\p{L}\d]+/gu, ' ');
  const parts = ordinalsToDigits(spaced).match(/\d+|[^\d ]\D*/g) ?? [];
  return parts.map((part) => (/\d/.test(part) ? BigInt(part) : part.trim()));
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
  // With a letter attached it is still a leading number: «01أ» comes between «01» and «02».
  const leading = folded.search(ANY_DATE) === 0 ? '' : (LEADING.exec(folded)?.[0] ?? '');
  const tokens = tokensOf(folded);
  const number = leading ? undefined : tokens.find((token) => typeof token === 'bigint');
  return { name, folded, tokens, leading, number };
}

/** The group that a name sorts in, and what orders it there before its words do. */
function rankOf(described: ReturnType<typeof describeName>, isSeries: boolean) {
  const { folded, leading, number } = described;
  if (leading) return { rank: RANK.numbered, key: tokensOf(leading) };
  if (isSeries && number !== undefined) return { rank: RANK.series, key: [number] };
  const group = OPENING.test(folded) ? 'opening' : CLOSING.test(folded) ? 'closing' : 'other';
  return { rank: RANK[group], key: [] };
}

/** Sorts siblings as a person would. The result does not depend on the order given. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  const described = items.map((item) => ({ item, ...describeName(item.name) }));
  // When no number repeats they form one series, whatever words stand before them. Otherwise
  // there are several («شرح الأصول 1», «شرح القواعد 1»), and the words come first.
  const counted = described.filter(({ number }) => number !== undefined);
  const numbers = new Set(counted.map(({ number }) => number)).size;
  const isSeries = numbers > 1 && numbers === new Set(counted.map(({ name }) => name)).size;

  return described
    .map((it) => ({ ...it, ...rankOf(it, isSeries) }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareTokens(a.key, b.key) ||
        compareTokens(a.tokens, b.tokens) ||
        Number(a.name > b.name) - Number(a.name < b.name),
    )
    .map(({ item }) => item);
}
