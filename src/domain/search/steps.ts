/** Work that pauses at each `yield`, and so can share a thread with typing. */
export type Steps<T> = Generator<void, T>;

export interface Pace {
  now(): number;
  /** Resolves once input has been handled, and a frame drawn if one is due. */
  breathe(): Promise<void>;
}

/** What is left of a frame that a keystroke takes, on a slow phone. */
const SLICE_MS = 3;

/** Lets the screen draw between slices of the work. Rejects once `signal` is aborted. */
export async function runInSlices<T>(
  steps: Steps<T>,
  pace: Pace,
  signal?: AbortSignal,
): Promise<T> {
  for (;;) {
    await pace.breathe();
    if (signal?.aborted) throw new Error('The work was no longer wanted.');
    const until = pace.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (pace.now() < until);
  }
}
