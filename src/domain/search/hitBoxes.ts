import { groupBy } from '@/core/groupBy';
import { spell } from '@/core/text/spelling';

import { boxAround, type Box, type Line, type PageBoxes, type Word } from '../reading/bookFiles';
import type { PageHit } from './hits';
import type { Match } from './matching/match';
import { createMatcher } from './matching/matcher';
import { writtenRanges } from './snippet';
import type { Steps } from './steps';

/** So that the query's own words are marked where they fit as well as the hit's letters do. */
const HANDICAP = 0.002;
const CLOSE_ENOUGH = 0.2;

/** The words of a line; or, in its second reading, which has no boxes of its own, the line as one. */
const READINGS = [
  (line: Line): Word[] => line.words,
  (line: Line): Word[] => (line.second ? [{ text: line.second, box: line.box }] : line.words),
];

function laidOut(lines: Line[], wordsOf: (line: Line) => Word[]) {
  let text = '';
  const words = lines.flatMap((line) =>
    wordsOf(line).map((word) => {
      const start = text.length;
      text += `${word.text} `;
      return { line, box: word.box, start, end: text.length - 1 };
    }),
  );
  return { text, spelled: spell(text), words };
}

type Reading = ReturnType<typeof laidOut>;

export interface HitArea {
  page: number;
  /** Around its words, one for each line. There are none if the page's boxes do not have them. */
  boxes: Box[];
  /** The whole lines to show it in. */
  lines: Box[];
}

/** Where a hit lies on one of its pages. */
export function* hitBoxes({ page, lines }: PageBoxes, hit: PageHit, query: string): Steps<HitArea> {
  const sought = [
    { matcher: createMatcher(hit.letters[page - hit.page] ?? ''), offset: HANDICAP },
    { matcher: hit.letters.length === 1 ? createMatcher(query) : undefined, offset: -hit.distance },
  ];
  let best: { reading: Reading; match: Match; misfit: number } | undefined;
  for (const wordsOf of READINGS) {
    const reading = laidOut(lines, wordsOf);
    for (const { matcher, offset } of sought) {
      yield;
      const match = matcher?.inProse(reading.spelled);
      const misfit = (match?.distance ?? Infinity) + offset;
      if (match && misfit < (best?.misfit ?? Infinity)) best = { reading, match, misfit };
    }
    // The first reading marks single words, so it wins wherever it fits about as well.
    if (best && best.misfit < CLOSE_ENOUGH) break;
  }
  const marked = best ? wordsByLine(best.reading, best.match) : new Map<Line, never[]>();
  return {
    page,
    boxes: [...marked.values()].map((words) => boxAround(words.map(({ box }) => box))),
    lines: withNeighbour([...marked.keys()], lines).map(({ box }) => box),
  };
}

function wordsByLine({ text, words }: Reading, { parts }: Match): Map<Line, { box: Box }[]> {
  const ranges = writtenRanges(text, parts);
  const marked = words.filter((word) =>
    ranges.some(({ start, end }) => word.start < end && word.end > start),
  );
  return groupBy(marked, ({ line }) => line);
}

/** One line alone says little, so it is shown with the line that follows it closely, or else leads it. */
function withNeighbour(marked: Line[], all: Line[]): Line[] {
  const [line] = marked;
  if (!line || marked.length > 1) return marked;
  const at = all.indexOf(line);
  const isClose = (other?: Line) =>
    other && Math.abs(other.box.y - line.box.y) < 2 * line.box.height;
  return all.filter((each) => each === line || each === [all[at + 1], all[at - 1]].find(isClose));
}
