import { foldArabic } from '@/core/text/fold';

import { tidyName } from '../names/parseName';

/** Each field, with the keys that name it. The first is the one that messages show. */
export const SECTION_KEYS = { teacher: ['الشارح', 'teacher'], status: ['الحالة', 'status'] };
export const BOOK_KEYS = { author: ['المؤلف', 'author'], edition: ['الطبعة', 'edition'] };

const ONGOING = /^(مستمره?|ongoing)$/;
const FINISHED = /^(مكتمله?|منتهيه?|تامه?|completed?|finished)$/;
const LONGEST_VALUE = 200;

const keyOf = (text: string) =>
  foldArabic(text)
    .toLowerCase()
    .replace(/^[^\p{L}]+|[^\p{L}]+$/gu, '');

/** Reads lines of `key: value`. Throws where they are ambiguous, and lists those that it left out. */
export function parseInfo<Field extends string>(text: string, keys: Record<Field, string[]>) {
  const fields = Object.keys(keys) as Field[];
  const values: Partial<Record<Field, string>> = {};
  const unread: string[] = [];
  text.split('\n').forEach((line, index) => {
    const [, key = line, rest = ''] = /^\s*(.*?)[:：=\t](.*)$/.exec(line) ?? [];
    const field = fields.find((it) => keys[it].some((name) => keyOf(name) === keyOf(key)));
    const value = tidyName(rest).replace(/^"(.*)"$/, '$1');
    const fault = (cause: string) => new Error(`line ${index + 1}: «${tidyName(key)}» ${cause}`);
    if (!field) return void (tidyName(line) && unread.push(tidyName(line)));
    if (key === line) throw fault('needs a colon and then its value');
    if (value.length > LONGEST_VALUE) throw fault(`is longer than ${LONGEST_VALUE} characters`);
    if (value && (values[field] ?? value) !== value) throw fault('is given twice; keep one');
    if (value) values[field] = value;
  });
  return { values, unread };
}

export function isOngoing(status: string): boolean {
  if (ONGOING.test(keyOf(status))) return true;
  if (FINISHED.test(keyOf(status))) return false;
  throw new Error(`the status «${status}» is neither مستمرة (ongoing) nor مكتملة (complete)`);
}
