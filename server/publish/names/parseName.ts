import { toWesternDigits } from '@/core/text/fold';

import { spaced, withoutBitrate } from './readable';

// Joiners are left in: they change how letters are drawn.
const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

const YEAR = String.raw`(?:1[3-9]|2[01])\d\d`;
const MONTH = String.raw`(?:1[0-2]|0?[1-9])`;
const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])`;

/** A date in Western digits: year first (its day is optional), year last, or eight digits. */
export const DATE = [
  String.raw`${YEAR}[-_.]${MONTH}(?:[-_.]${DAY})?`,
  String.raw`${YEAR} ${MONTH} ${DAY}`,
  String.raw`${DAY}(?:-${DAY}-|_${DAY}_|\.${DAY}\.| ${DAY} )${YEAR}`,
  String.raw`${YEAR}(?:1[0-2]|0[1-9])(?:3[01]|[12]\d|0[1-9])`,
]
  .map((form) => String.raw`${form}(?!\d)`)
  .join('|');

const LEADING_DATE = new RegExp(`^(?:${DATE})`);
// Windows hides extensions and converters add theirs: «درس.mp3.mp3», «درس.m4a.mp3».
const INNER_EXTENSIONS = /(?:\.(?:mp[34]|m4a|wav|wma|amr|aac|ogg|opus|mov|pdf|docx?|txt|csv))+$/i;
const LEADING_NUMBER = /^(?:\(\s?(\d+)\s?\)|(\d+(?:\.\d+)*)(?=$|[ \-–—_.)]))[ \-–—_.)]*/;

interface ParsedName {
  /** The leading number, in Western digits without leading zeros. It may have parts: 5.2. */
  number?: string;
  /** Empty when the name is only a number. */
  title: string;
}

/** One spelling for names that look the same: composed, without direction marks or odd spaces. */
export function tidyName(name: string): string {
  return name
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Splits a tidy file name. The dot in «1. مقدمة» or «1445.03.12» begins no extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const match = /\.(?=\d*[a-z])[a-z\d]{1,10}$/i.exec(name);
  if (!match) return { stem: name, extension: '' };
  const stem = name.slice(0, match.index).replace(INNER_EXTENSIONS, '').trim();
  return { stem, extension: match[0].slice(1).toLowerCase() };
}

/** Splits a tidy name, without its extension, into its leading number and its title. */
export function parseName(name: string): ParsedName {
  const western = toWesternDigits(name);
  const match = LEADING_DATE.test(western) ? null : LEADING_NUMBER.exec(western);
  const digits = match?.[1] ?? match?.[2];
  if (!match || !digits) return { title: name };
  return { number: digits.replace(/^0+(?=\d)/, ''), title: name.slice(match[0].length) };
}

/** The title that learners see. A name that is only a number becomes `<noun> N`. */
export function titleOf(name: string, noun: string): string {
  const { number, title } = parseName(withoutBitrate(name));
  return spaced(title) || (number ? `${noun} ${number}` : noun);
}
