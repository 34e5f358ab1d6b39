import { spell, wordRanges, type Range } from '@/core/text/spelling';

import type { Match } from './matching/match';

/** Runs of text, of which every second one is what was found. */
export type Snippet = string[];

const CONTEXT = { before: 40, after: 70 };

/** Where a match in `spell(text)` lies in `text`, widened to whole words: Arabic letters join. */
export function writtenRanges(text: string, parts: readonly Range[]): Range[] {
  const spelled = spell(text);
  const words = wordRanges(text);
  const wordAt = (at: number) => words[spelled.slice(0, at).split(' ').length - 1];
  const ranges: Range[] = [];
  for (const part of parts) {
    const [start = 0, end = 0] = [wordAt(part.start)?.start, wordAt(part.end - 1)?.end];
    const last = ranges.at(-1);
    if (last && text.slice(last.end, start).trim() === '') last.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/** The words found in `text`, on one line with a few of those around them. */
export function snippetOf(text: string, { parts }: Pick<Match, 'parts'>): Snippet {
  const cuts = writtenRanges(text, parts).flatMap(({ start, end }) => [start, end]);
  const first = Math.max(0, (cuts[0] ?? 0) - CONTEXT.before);
  const last = (cuts.at(-1) ?? 0) + CONTEXT.after;
  const runs = [first, ...cuts].map((start, n) => text.slice(start, cuts[n] ?? last));
  return runs.map((run, n) => {
    const line = run.replace(/\s+/g, ' ');
    if (n === 0) return first > 0 ? line.replace(/^\S* ?/, '…') : line.trimStart();
    if (n < cuts.length) return line;
    return last < text.length ? line.replace(/ ?\S*$/, '…') : line.trimEnd();
  });
}
