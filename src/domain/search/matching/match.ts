import type { Range } from '@/core/text/spelling';

/** What a query found in a text that `spell` made. */
export interface Match {
  /** In order of position: one for a phrase, and one for each word that stands apart. */
  parts: [Range, ...Range[]];
  /** The letters typed, in their order. */
  exact: boolean;
  /** Lower is better, on one scale for every way of matching. */
  distance: number;
}

export type Finder = (spelled: string) => Match | undefined;

/** A near match lies among these, by the share of its letters that differ. */
export const DISTANCE = {
  wholeWords: 0,
  afterParticle: 0.01,
  insideWord: 0.02,
  otherForms: 0.03,
  nearest: 0.04,
  apart: 0.2,
};

export const wordStart = (spelled: string, at: number) =>
  at === 0 ? 0 : spelled.lastIndexOf(' ', at - 1) + 1;

export function wordEnd(spelled: string, at: number): number {
  const space = spelled.indexOf(' ', at);
  return space < 0 ? spelled.length : space;
}
