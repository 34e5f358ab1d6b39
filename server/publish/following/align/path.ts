import { lastMatch, type Run } from './runs';

/** Any two texts in one language share runs as heavy as this. */
export const CHANCE_WEIGHT = 3;

/** A teacher goes on to the next page, goes back to explain what he has read, and rarely leaps. */
const COSTS = {
  next: 2,
  skip: 8,
  back: 8,
  eachPage: 1,
  leap: 50,
};
/** A move of more pages than this is a leap. */
export const NEAR_PAGES = 8;

interface Step {
  run: Run;
  total: number;
  before?: Step;
}

function costOfMoving(pages: number): number {
  if (pages === 0 || pages === 1) return pages * COSTS.next;
  return (pages > 0 ? COSTS.skip : COSTS.back) + Math.abs(pages) * COSTS.eachPage;
}

/** The runs, one at a time, whose weight less the cost of the moves between them is greatest. */
export function bestPath(runs: readonly Run[]): Run[] {
  const steps: Step[] = runs.map((run) => ({ run, total: 0 }));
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
    const { sheet, matches, weight } = step.run;
    endStepsBefore(matches[0]!.spoken);
    const comeFrom = (before: Step | undefined, cost: number) => {
      if (!before || before.total - cost <= step.total) return;
      step.total = before.total - cost;
      step.before = before;
    };
    comeFrom(best, COSTS.leap);
    for (let pages = -NEAR_PAGES; pages <= NEAR_PAGES; pages++) {
      comeFrom(bestOnSheet.get(sheet - pages), costOfMoving(pages));
    }
    step.total += weight - CHANCE_WEIGHT;
  }
  endStepsBefore(Infinity);

  const path: Run[] = [];
  for (let step = best; step; step = step.before) path.push(step.run);
  return path.reverse();
}
