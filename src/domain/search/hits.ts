import { z } from 'zod';

import type { Range } from '@/core/text/spelling';

import type { Match } from './matching/match';
import type { Matcher } from './matching/matcher';
import type { PagePassage, Passage, SpokenPassage } from './passages/passage';
import { snippetOf, writtenRanges } from './snippet';

const ranked = {
  exact: z.boolean(),
  /** Lower is better. */
  distance: z.number(),
  /** It was found in a chapter's title, which `snippet` then is. */
  title: z.literal(true).optional(),
};

const pageHitSchema = z.object({
  bookId: z.string(),
  page: z.int().positive(),
  ...ranked,
  /** What was matched on this page, and on the next if it runs on. It serves to mark, not to show. */
  letters: z.array(z.string()),
  /** Only where the book's own text is sound. */
  snippet: z.array(z.string()).optional(),
});

const spokenHitSchema = z.object({
  lessonId: z.string(),
  /** Just before the words. */
  second: z.number().nonnegative(),
  ...ranked,
  /** What a machine heard. */
  snippet: z.array(z.string()),
});

/** The reply to POST /search. */
export const searchReplySchema = z.object({
  hits: z.array(z.union([pageHitSchema, spokenHitSchema])),
  /** There are more than these. */
  more: z.boolean(),
  /** False until the library has been published with an index. */
  indexed: z.boolean(),
});

export type PageHit = z.infer<typeof pageHitSchema>;
export type SpokenHit = z.infer<typeof spokenHitSchema>;
export type Hit = PageHit | SpokenHit;
export type SearchReply = z.infer<typeof searchReplySchema>;

export const NOT_INDEXED: SearchReply = { hits: [], more: false, indexed: false };

/** A match in a passage of the book or lesson `id`. */
export interface Finding {
  id: string;
  passage: Passage;
  match: Match;
}

/** `windows` are where a near match is worth looking for. */
export function matchPassage(matcher: Matcher, passage: Passage, windows?: readonly Range[]) {
  // A phrase may begin or end outside the window that gave it away.
  const margin = matcher.query.length;
  const within = windows?.map(({ start, end }) => ({ start: start - margin, end: end + margin }));
  const match = matcher.inProse(passage.spelled, within);
  const turn = 'turn' in passage ? passage.turn : undefined;
  if (!match || turn === undefined) return match;
  const { parts } = match;
  return parts[0].start < turn && parts.some(({ end }) => end > turn + 1) ? match : undefined;
}

const LEAD_SEC = 1;
/** Speech is uneven, so a place reckoned within a cue may be late by this share of the way to it. */
const UNEVENNESS = 0.3;

function secondOf({ text, times, title }: SpokenPassage, { parts }: Match): number {
  if (title) return times[0]?.[0] ?? 0;
  const start = writtenRanges(text, parts)[0]?.start ?? 0;
  const before = text.slice(0, start).split('\n');
  const [from = 0, to = 0] = times[before.length - 1] ?? [];
  const share = (before.at(-1)?.length ?? 0) / (text.split('\n')[before.length - 1]?.length || 1);
  return Math.max(0, Math.floor(from + (to - from) * share * (1 - UNEVENNESS) - LEAD_SEC));
}

function lettersOf({ spelled, turn }: PagePassage, { parts }: Match): string[] {
  const cuts = [parts[0].start, ...(turn === undefined ? [] : [turn]), parts.at(-1)?.end];
  return cuts.slice(1).map((end, n) => spelled.slice(cuts[n], end).trim());
}

export function toHit({ id, passage, match }: Finding): Hit {
  const rank = {
    exact: match.exact,
    distance: Math.round(match.distance * 1000) / 1000,
    title: passage.title,
  };
  if ('times' in passage) {
    const snippet = snippetOf(passage.text, match);
    return { lessonId: id, second: secondOf(passage, match), ...rank, snippet };
  }
  const quoted = passage.quotable ? { snippet: snippetOf(passage.text, match) } : {};
  return { bookId: id, page: passage.page, ...rank, letters: lettersOf(passage, match), ...quoted };
}

const positionOf = ({ passage, match }: Finding) =>
  'page' in passage ? passage.page : passage.offset + (passage.title ? 0 : match.parts[0].start);
const isQuotable = ({ passage }: Finding) => 'quotable' in passage && passage.quotable;

/** Best first, equals in the order of the book or lesson, and each page or moment once. */
export function rankFindings(findings: readonly Finding[]): Finding[] {
  const best = new Map<string, Finding>();
  const sorted = [...findings].sort(
    (a, b) =>
      a.match.distance - b.match.distance ||
      Number(b.passage.title ?? 0) - Number(a.passage.title ?? 0) ||
      positionOf(a) - positionOf(b) ||
      Number(isQuotable(b)) - Number(isQuotable(a)),
  );
  for (const finding of sorted) {
    const key = `${finding.id} ${positionOf(finding)}`;
    if (!best.has(key)) best.set(key, finding);
  }
  return [...best.values()];
}
