import type { Rect, Size } from './rect';

/** A picture of one byte a pixel, where 0 is black. */
export interface Grey extends Size {
  pixels: Uint8Array;
}

/** Unbroken ink along one row of pixels. */
interface Run {
  y: number;
  from: number;
  to: number;
}

/** A connected patch of ink: a letter, a dot, a rule or a speck. */
export interface Blot extends Rect {
  area: number;
  /** From the top, and from the left within a row. */
  runs: Run[];
}

function joinRuns(runs: Run[]): Blot[] {
  const parents = Int32Array.from(runs, (_, index) => index);
  const rootOf = (run: number) => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]!]!;
    return run;
  };

  let above = 0;
  runs.forEach(({ y, from, to }, index) => {
    while (runs[above]!.y < y - 1 || (runs[above]!.y < y && runs[above]!.to < from)) above++;
    for (let other = above; runs[other]!.y < y && runs[other]!.from <= to; other++) {
      parents[rootOf(index)] = rootOf(other);
    }
  });

  const blots = new Map<number, Blot>();
  runs.forEach((run, index) => {
    const { y, from, to } = run;
    const root = rootOf(index);
    const blot = blots.get(root) ?? { left: from, top: y, right: to, bottom: y, area: 0, runs: [] };
    blots.set(root, blot);
    blot.left = Math.min(blot.left, from);
    blot.right = Math.max(blot.right, to);
    blot.bottom = y + 1;
    blot.area += to - from;
    blot.runs.push(run);
  });
  return [...blots.values()];
}

/** The patches of pixels darker than `threshold`, from the top. They may touch at a corner. */
export function findBlots({ width, height, pixels }: Grey, threshold: number): Blot[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = y * width; x < width; x++) {
      if (pixels[row + x]! >= threshold) continue;
      const from = x;
      while (x < width && pixels[row + x]! < threshold) x++;
      runs.push({ y, from, to: x });
    }
  }
  return joinRuns(runs);
}

/** The patches of paper that have the blot's ink on their left and right. */
export function holesIn({ runs }: Blot): Blot[] {
  return joinRuns(
    runs.flatMap(({ y, to }, index) => {
      const next = runs[index + 1];
      return next?.y === y ? [{ y, from: to, to: next.from }] : [];
    }),
  );
}

/** From −1 for a stroke like / to 1 for one like \, and near 0 for anything round or upright. */
export function slantOf({ runs, area }: Blot): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const { y, from, to } of runs) {
    for (let x = from; x < to; x++) {
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumYY += y * y;
      sumXY += x * y;
    }
  }
  const spread = Math.sqrt((area * sumXX - sumX ** 2) * (area * sumYY - sumY ** 2));
  return spread > 0 ? (area * sumXY - sumX * sumY) / spread : 0;
}
