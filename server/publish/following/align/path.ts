import { lastMatch, type Run } from './runs';

/** Any two texts in one language share runs as heavy as this. */
export const CHANCE_WEIGHT = 3.5;
/** A verse quoted from another page is one long run, so many runs count for more than length. */
const LONG_RUN = { weight: 10, shareOfTheRest: 0.15 };

/** A teacher goes on to the next page, returns to explain what he has read, and rarely leaps. */
const COSTS = { next: 2, return: 4, back: 12, skip: 10, eachPage: 1, leap: 40 };
/** A move of more pages than this is a leap. */
export const NEAR_PAGES = 8;

interface Step {
  run: Run;
  total: number;
  before?: Step;
  /** The earliest page that it has been on since its last leap. */
  earliest: number;
}

function gainOf({ weight }: Run): number {
  const rest = Math.max(0, weight - LONG_RUN.weight);
  return weight - rest * (1 - LONG_RUN.shareOfTheRest) - CHANCE_WEIGHT;
}

function costOfMoving({ run, earliest }: Step, sheet: number): number {
  const pages = sheet - run.sheet;
  if (Math.abs(pages) > NEAR_PAGES) return COSTS.leap;
  if (pages === 0 || pages === 1) return pages * COSTS.next;
  const move = pages > 0 ? COSTS.skip : sheet >= earliest ? COSTS.return : COSTS.back;
  return move + Math.abs(pages) * COSTS.eachPage;
}

/** The runs, one at a time, whose weight less the cost of the moves between them is greatest. */
export function bestPath(runs: readonly Run[]): Run[] {
  const steps: Step[] = runs.map((run) => ({ run, total: 0, earliest: run.sheet }));
  const byEnd = [...steps].sort((a, b) => lastMatch(a.run).spoken - lastMatch(b.run).spoken);
  const bestOnSheet = new Map<number, Step>();
  let best: Step | undefined;
  let ended = 0;

  function endStepsBefore(spoken: number) {
    for (; ended < byEnd.length && lastMatch(byEnd[ended]!.run).spoken < spoken; ended++) {
      const step = byEnd[ended]!;
      const { sheet } = step.run;
      if (step.total > (bestOnSheet.get(sheet)?.total ?? 0)) bestOnSheet.set(sheet, step);
      if (step.total > (best?.total ?? 0)) best = step;
    }
  }

  for (const step of steps) {
    const { sheet, matches } = step.run;
    endStepsBefore(matches[0]!.spoken);
    const comeFrom = (before: Step | undefined) => {
      const cost = before ? costOfMoving(before, sheet) : 0;
      if (!before || before.total - cost <= step.total) return;
      step.total = before.total - cost;
      step.before = before;
      step.earliest = cost === COSTS.leap ? sheet : Math.min(sheet, before.earliest);
    };
    comeFrom(best);
    for (let near = sheet - NEAR_PAGES; near <= sheet + NEAR_PAGES; near++) {
      comeFrom(bestOnSheet.get(near));
    }
    step.total += gainOf(step.run);
  }
  endStepsBefore(Infinity);

  const path: Run[] = [];
  for (let step = best; step; step = step.before) path.push(step.run);
  return path.reverse();
}
