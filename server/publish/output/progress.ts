import type { PublishOutput } from './output';

interface Task {
  /** `share` runs from 0 to 1. */
  advance(share: number): void;
  finish(succeeded: boolean): void;
}

/** Shows one percentage for many jobs that run at once, and a line as each ends. */
export class Progress {
  private total = 0;
  private done = 0;
  private tasks = 0;
  private finished = 0;

  constructor(private readonly output: PublishOutput) {}

  /** `cost` is a guess at the seconds of one core that the job takes. */
  add(label: string, cost: number): Task {
    this.total += cost;
    this.tasks++;
    let counted = 0;
    const advance = (share: number) => {
      const now = cost * Math.min(1, share || 0);
      this.done += now - counted;
      counted = now;
      const percent = Math.floor((100 * this.done) / (this.total || 1));
      this.output.status?.(`Converting: ${percent}%`);
    };
    return {
      advance,
      finish: (succeeded) => {
        this.output.line(
          `[${++this.finished}/${this.tasks}] ${succeeded ? '' : 'FAILED '}${label}`,
        );
        advance(1);
      },
    };
  }
}
