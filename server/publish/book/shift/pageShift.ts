import { resolve } from 'node:path';

import type { Stretch } from '@/domain/catalog/schema';

import { strikesEveryFile } from '../../findings';
import { inspectPdf } from '../inspectPdf';
import { difference, likenessesOf, type Likeness } from './likeness';

/** Pages that differ by more than this are not the same page. */
const SAME_PAGE = 0.35;
const REPEATED_PAGE = 0.05;
/** How many times nearer than any other a page must be. */
const CLEAR_LEAD = 2;
/** So many changed pages between two that kept their shift were corrected in their places. */
const MOST_CORRECTED = 3;
const EXACT = 1e-5;

/** The index of the one page that looks like this one, if there is just one. */
function twinOf(page: Likeness, others: Likeness[]): number | undefined {
  if (!page) return undefined;
  let [twin, least, next] = [0, Infinity, Infinity];
  others.forEach((other, index) => {
    const by = difference(page, other);
    if (by < least) [twin, least, next] = [index, by, least];
    else next = Math.min(next, by);
  });
  return least < SAME_PAGE && next > CLEAR_LEAD * least + EXACT ? twin : undefined;
}

function stretchesBetween(older: Likeness[], newer: Likeness[]): Stretch[] {
  const shifts = older.map((page, index) => {
    const twin = twinOf(page, newer);
    return twin !== undefined && twinOf(newer[twin], older) === index ? twin - index : undefined;
  });

  // Blank and repeated pages have no one twin, and go with their neighbours where they fit.
  const follow = (index: number, neighbour: number) => {
    const by = shifts[neighbour];
    if (shifts[index] !== undefined || by === undefined || !(index + by in newer)) return;
    if (difference(older[index], newer[index + by]) < REPEATED_PAGE) shifts[index] = by;
  };
  for (let index = 1; index < older.length; index++) follow(index, index - 1);
  for (let index = older.length - 2; index >= 0; index--) follow(index, index + 1);

  const found = shifts.filter((by) => by !== undefined).length;
  // Another edition may share a cover and a preface.
  if (2 * found < Math.min(older.length, newer.length)) return [];

  const stretches: Stretch[] = [];
  shifts.forEach((by, index) => {
    if (by === undefined) return;
    const last = stretches.at(-1);
    if (last?.by === by && index - last.last <= MOST_CORRECTED) last.last = index + 1;
    else stretches.push({ first: index + 1, last: index + 1, by });
  });
  return stretches;
}

/**
 * Where the pages of the older PDF lie in the newer, judged by their look. It is empty where no
 * shift fits: for another edition, or where the older file is lost or damaged.
 */
export async function findPageShift(olderPdf: string, newerPdf: string): Promise<Stretch[]> {
  const look = async (pdf: string) => likenessesOf(resolve(pdf), (await inspectPdf(pdf)).pages);
  const older = await look(olderPdf).catch(noPagesIfDamaged);
  return older.length === 0 ? [] : stretchesBetween(older, await look(newerPdf));
}

function noPagesIfDamaged(error: unknown): Likeness[] {
  if (strikesEveryFile(error)) throw error;
  return [];
}
