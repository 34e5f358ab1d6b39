import type { Range } from '@/core/text/spelling';

interface Words {
  text: string;
  /** Word for word, what `spell` makes of `text`, or of a mended reading of it. */
  spelled: string;
  /** It is a chapter's title, as the publisher gave it. */
  title?: true;
}

/** One reading of a page, or the lines on both sides of a page turn. */
export interface PagePassage extends Words {
  page: number;
  /** These are the book's own letters, and not a machine's guess at them. */
  quotable: boolean;
  /** Where the next page begins in `spelled`. Only a match across it counts. */
  turn?: number;
}

/** A minute or two of a lesson. */
export interface SpokenPassage extends Words {
  /** The first and last second of each line of `text`. */
  times: [number, number][];
  /** Where `spelled` begins in the whole lesson's. Passages overlap, so this tells a hit's place. */
  offset: number;
}

export type Passage = PagePassage | SpokenPassage;

const STRIDE = 200;
/** A phrase up to this long lies whole in some window. */
const OVERLAP = 50;

/** The stretches of a passage that an index tells apart. A whole page has a little of any phrase. */
export function windowsOf(passage: Passage): Range[] {
  const { length } = passage.spelled;
  if ('turn' in passage && passage.turn !== undefined) {
    const { turn } = passage;
    return [{ start: Math.max(0, turn - OVERLAP), end: Math.min(length, turn + OVERLAP) }];
  }
  const count = Math.max(1, Math.ceil((length - OVERLAP) / STRIDE));
  return Array.from({ length: count }, (_, n) => ({
    start: n * STRIDE,
    end: Math.min(length, (n + 1) * STRIDE + OVERLAP),
  }));
}
