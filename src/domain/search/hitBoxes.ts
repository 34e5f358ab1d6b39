import { groupBy } from '@/core/groupBy';
import { spell } from '@/core/text/spelling';

import { boxAround, type Box, type Line, type PageBoxes, type Word } from '../reading/bookFiles';
import type { PageHit } from './hits';
import { createMatcher } from './matching/matcher';
import { writtenRanges } from './snippet';

/** So that the query's own words are marked where they fit as well as the hit's letters do. */
const HANDICAP = 0.002;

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

/** Where a hit lies on one of its pages: a box for each line. Empty if its words are not found there. */
export function hitBoxes({ page, lines }: PageBoxes, hit: PageHit, query: string): Box[] {
  const sought = [
    { matcher: createMatcher(hit.letters[page - hit.page] ?? ''), offset: HANDICAP },
    { matcher: hit.letters.length === 1 ? createMatcher(query) : undefined, offset: -hit.distance },
  ];
  const [best] = READINGS.map((wordsOf) => laidOut(lines, wordsOf))
    .flatMap((reading) =>
      sought.flatMap(({ matcher, offset }) => {
        const match = matcher?.inProse(reading.spelled);
        return match ? [{ reading, match, misfit: match.distance + offset }] : [];
      }),
    )
    .sort((a, b) => a.misfit - b.misfit);
  if (!best) return [];

  const ranges = writtenRanges(best.reading.text, best.match.parts);
  const marked = best.reading.words.filter((word) =>
    ranges.some(({ start, end }) => word.start < end && word.end > start),
  );
  return [...groupBy(marked, ({ line }) => line).values()].map((words) =>
    boxAround(words.map(({ box }) => box)),
  );
}
