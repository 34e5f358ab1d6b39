import { z } from 'zod';

import { groupBy } from '@/core/groupBy';
import { toTenth } from '@/core/numbers';
import { boxSchema } from '@/domain/reading/bookFiles';

import { bestPath, CHANCE_WEIGHT, NEAR_PAGES } from './path';
import { findRuns, lastMatch, type Run } from './runs';
import type { Speech } from './speech';
import type { TextIndex } from './textIndex';

const onPage = { second: z.number(), volume: z.int(), page: z.int() };

/** A stay in one part of the text. A lesson mostly has one, and a quotation makes another. */
export const visitSchema = z.object({
  turns: z.array(z.object(onPage)),
  lines: z.array(z.object({ ...onPage, endSec: z.number(), box: boxSchema })),
  /** Its first and last page, counted through all the volumes. */
  sheets: z.tuple([z.int(), z.int()]),
  /** How many different letters of the text it reads aloud. */
  lettersRead: z.number(),
  /** How often it takes up the text where it had just left off. */
  resumptions: z.int(),
  /** How much of the lesson's speech those letters are, from 0 to 1. */
  share: z.number(),
});

export type Visit = z.infer<typeof visitSchema>;

/** A run this heavy is no chance likeness. */
const SURE_WEIGHT = 7;
/** A line is marked when this many of its grams are heard. */
const LEAST_MATCHES_IN_A_LINE = 3;
/** Words that came out wrong often begin a passage, and the eye needs a moment to find it. */
const LEAD_SEC = 1;

/** Pages passed at this pace are being read through, and are explained afterwards. */
const READ_THROUGH_SEC = 90;
/** What is left of a reading after its last word that was recognised. */
const PAUSE_SEC = 10;
/** In letters: about two lines. */
const RESUMED_WITHIN = 60;

/** Cuts a list wherever `differ` holds of two neighbours. */
function split<T>(items: readonly T[], differ: (before: T, after: T) => boolean): T[][] {
  const parts: T[][] = [];
  items.forEach((item, at) => {
    if (at === 0 || differ(items[at - 1]!, item)) parts.push([]);
    parts.at(-1)?.push(item);
  });
  return parts;
}

function resumptionsIn(runs: Run[]): number {
  return runs.filter(({ matches: [first] }, at) =>
    runs.slice(Math.max(0, at - 3), at).some((before) => {
      const passed = first!.printed - lastMatch(before).printed;
      return passed > 0 && passed < RESUMED_WITHIN;
    }),
  ).length;
}

/** Where a lesson's speech follows the text. Whether to believe it is for `believedVisits`. */
export function alignLesson(index: TextIndex, speech: Speech): Visit[] {
  const secondOf = (spoken: number) => speech.seconds[Math.min(spoken, speech.letters.length)]!;
  const startOf = (run: Run) => secondOf(run.matches[0]!.spoken);
  const endOf = (run: Run) => secondOf(lastMatch(run).spoken + index.gramLength);
  const pageOf = ({ sheet }: Run) => {
    const { volume, page } = index.pages[sheet]!;
    return { volume, page };
  };

  function turnsOf(runs: Run[]): Visit['turns'] {
    const stays = split(runs, (before, after) => before.sheet !== after.sheet);
    const edges = stays.map((stay) => ({ first: stay[0]!, last: stay.at(-1)! }));
    return edges.map(({ first }, at) => {
      const [left, leftBefore] = [edges[at - 1], edges[at - 2]];
      const leftAt = left ? Math.min(endOf(left.last), startOf(first)) : 0;
      // He turns back as soon as the reading ends, though he may not quote a word for minutes.
      const returns =
        left &&
        leftBefore &&
        first.sheet <= leftBefore.last.sheet &&
        leftBefore.last.sheet < left.last.sheet &&
        leftAt - endOf(leftBefore.last) < READ_THROUGH_SEC;
      const second = Math.min(startOf(first) - LEAD_SEC, returns ? leftAt + PAUSE_SEC : Infinity);
      return { second: toTenth(Math.max(leftAt, second)), ...pageOf(first) };
    });
  }

  function linesOf(run: Run): Visit['lines'] {
    return [...groupBy(run.matches, ({ printed }) => index.lineAt(printed))]
      .filter(([, matches]) => matches.length >= LEAST_MATCHES_IN_A_LINE)
      .map(([{ box }, matches]) => ({
        second: toTenth(secondOf(matches[0]!.spoken)),
        endSec: toTenth(secondOf(matches.at(-1)!.spoken + index.gramLength)),
        ...pageOf(run),
        box,
      }));
  }

  function lettersReadIn(runs: Run[]): number {
    const read = new Set<number>();
    for (const run of runs) {
      const end = lastMatch(run).printed + index.gramLength;
      for (let at = run.matches[0]!.printed; at < end; at++) read.add(at);
    }
    return read.size;
  }

  const path = bestPath(findRuns(index, speech.letters, CHANCE_WEIGHT));
  const isLeap = (before: Run, after: Run) => Math.abs(after.sheet - before.sheet) > NEAR_PAGES;
  return split(path, isLeap).flatMap((all) => {
    // Chance likenesses before the first reading would open the book too soon.
    const sure = all.filter(({ weight }) => weight >= SURE_WEIGHT);
    if (!sure[0]) return [];
    const runs = all.slice(all.indexOf(sure[0]));
    const sheets = runs.map(({ sheet }) => sheet).sort((a, b) => a - b);
    const lettersRead = lettersReadIn(sure);
    return {
      turns: turnsOf(runs),
      lines: sure.flatMap(linesOf),
      sheets: [sheets[0]!, sheets.at(-1)!],
      lettersRead,
      resumptions: resumptionsIn(runs),
      share: lettersRead / speech.letters.length,
    };
  });
}
