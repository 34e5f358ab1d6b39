import { gramAt } from './letters';
import type { TextIndex } from './textIndex';

/** A gram that is both spoken and printed: its place in the speech, and in the text. */
export interface Match {
  spoken: number;
  printed: number;
}

/** Matches that advance together through the speech and one page: something is being read. */
export interface Run {
  sheet: number;
  matches: Match[];
  /** About the number of its letters that agree; common ones count for less. */
  weight: number;
}

/** In letters: what is misread, skipped or said in between without ending a run. */
const LONGEST_GAP = 30;
const MOST_DRIFT = 10;
const COST_OF_A_GAP = 0.05;

export const lastMatch = ({ matches }: Run) => matches[matches.length - 1]!;

/** What adding `match` would take from the run's weight, or Infinity if it does not follow on. */
function costOfJoining(run: Run, { spoken, printed }: Match): number {
  const last = lastMatch(run);
  const [said, passed] = [spoken - last.spoken, printed - last.printed];
  const drift = Math.abs(said - passed);
  if (said < 1 || passed < 1 || said > LONGEST_GAP || drift > MOST_DRIFT) return Infinity;
  return (said - 1 + 2 * drift) * COST_OF_A_GAP;
}

/** Every run of at least `leastWeight`, in the order in which they begin. */
export function findRuns(index: TextIndex, letters: string, leastWeight: number): Run[] {
  const { gramLength } = index;
  const runs: Run[] = [];
  const keepIfHeavy = (run: Run) => run.weight >= leastWeight && runs.push(run);
  /** For each page, the runs that may yet grow. */
  const open: Run[][] = [];
  for (let spoken = 0; spoken + gramLength <= letters.length; spoken++) {
    const places = index.placesOf(gramAt(letters, spoken, gramLength));
    const weight = 1 / Math.sqrt(places.length);
    for (const printed of places) {
      const match = { spoken, printed };
      const sheet = index.sheetAt(printed);
      const recent = (open[sheet] ??= []);
      while (recent[0] && spoken - lastMatch(recent[0]).spoken > LONGEST_GAP) {
        keepIfHeavy(recent.shift()!);
      }

      let best: { run?: Run; weight: number } = { weight: 0 };
      for (const run of recent) {
        const left = run.weight - costOfJoining(run, match);
        if (left > best.weight) best = { run, weight: left };
      }
      if (best.run) {
        best.run.matches.push(match);
        best.run.weight = best.weight + weight;
      } else {
        recent.push({ sheet, matches: [match], weight });
      }
    }
  }
  open.flat().forEach(keepIfHeavy);
  return runs.sort((a, b) => a.matches[0]!.spoken - b.matches[0]!.spoken);
}
