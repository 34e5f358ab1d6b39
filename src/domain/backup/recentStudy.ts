import { z } from 'zod';

/** Less than this is a glance, which must not cost the learner a backup's place. */
export const STUDY = { listenedSec: 60, pagesRead: 3 };

/** The latest study of one lesson or book, oldest first: when, in ms, and the seconds or pages. */
export const recentStudySchema = z.array(z.tuple([z.number(), z.number().nonnegative()]));

export type RecentStudy = z.infer<typeof recentStudySchema>;

/** Keeps only the entries that make up the last `enough`. */
export function withStudy(recent: RecentStudy = [], atMs: number, amount: number, enough: number) {
  const entries: RecentStudy = amount > 0 ? [...recent, [atMs, Number(amount.toFixed(2))]] : recent;
  return entries.slice(Math.max(0, startOfLast(entries, enough)));
}

/** The time since which there has been `enough` study. -Infinity if there never was. */
export function studiedSince(recent: RecentStudy = [], enough: number): number {
  return recent[startOfLast(recent, enough)]?.[0] ?? -Infinity;
}

/** 1.0.0 kept only a stamp, so all that it had counted is taken to be that recent. */
export function studyAtStamp(stamp: string, amount: number): RecentStudy {
  return [[Date.parse(stamp), amount]];
}

function startOfLast(recent: RecentStudy, enough: number): number {
  let index = recent.length;
  for (let total = 0; total < enough && index >= 0;) total += recent[--index]?.[1] ?? 0;
  return index;
}
