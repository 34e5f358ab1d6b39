import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

function startWorker(name: string): Worker {
  // Run from source, as in tests, the new thread must load TypeScript support for itself.
  const extension = path.extname(__filename);
  const execArgv = extension === '.ts' ? ['--require', 'tsx/cjs'] : [];
  return new Worker(path.join(__dirname, name + extension), { execArgv });
}

/** Runs jobs in turn on another thread, where they cannot hold up an audio stream. */
export class JobThread<Job, Result> {
  private readonly inTurn = pLimit(1);
  private worker?: Worker;

  /** `name` is that of a file beside this one, which answers each message with one of its own. */
  constructor(private readonly name: string) {}

  /** Running or waiting. */
  get jobs(): number {
    return this.inTurn.activeCount + this.inTurn.pendingCount;
  }

  run(job: Job): Promise<Result> {
    return this.inTurn(async () => {
      const worker = (this.worker ??= startWorker(this.name));
      worker.postMessage(job);
      try {
        const [result] = (await once(worker, 'message')) as [Result];
        return result;
      } catch (error) {
        this.worker = undefined;
        throw error;
      }
    });
  }

  async close(): Promise<void> {
    this.inTurn.clearQueue();
    await this.inTurn(() => this.worker?.terminate());
  }
}
