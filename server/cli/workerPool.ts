import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import path from 'node:path';

import type { ServeOptions } from './serveOptions';
import type { WorkerReport } from './serveWorker';

const WORKER_FILE = path.join(__dirname, `serveWorker${path.extname(__filename)}`);
const DIED_AT_START: WorkerReport = { failure: { message: 'a worker process failed' } };

interface Member {
  report: Promise<WorkerReport>;
  exit: Promise<unknown>;
}

/** The processes that share the port. One that dies is replaced. */
export class WorkerPool {
  /** Resolves if a replacement cannot start, which trying again would not mend. */
  readonly broken: Promise<WorkerReport>;
  private giveUp: (report: WorkerReport) => void = () => {};
  private readonly members = new Map<Worker, Member>();
  private stopping = false;

  constructor(private options: ServeOptions) {
    this.broken = new Promise((resolve) => (this.giveUp = resolve));
  }

  start(): Promise<WorkerReport[]> {
    return Promise.all(Array.from({ length: this.options.workers }, () => this.add()));
  }

  async stop(): Promise<void> {
    this.stopping = true;
    const stopped = [...this.members].map(async ([worker, { report, exit }]) => {
      // A worker hears messages only once it has reported.
      await report;
      worker.send('stop', () => {});
      await exit;
    });
    await Promise.all(stopped);
  }

  private add(): Promise<WorkerReport> {
    cluster.setupPrimary({ exec: WORKER_FILE, args: [JSON.stringify(this.options)] });
    const worker = cluster.fork();
    const exit = once(worker, 'exit');
    const report = Promise.race([
      once(worker, 'message').then(([message]) => message as WorkerReport),
      exit.then(() => DIED_AT_START),
    ]);
    this.members.set(worker, { report, exit });
    void Promise.all([report, exit]).then(([started]) => {
      this.members.delete(worker);
      if ('address' in started && !this.stopping) void this.replace(started.address.port);
    });
    return report;
  }

  private async replace(port: number): Promise<void> {
    console.error('A worker process ended. Starting another.');
    // The port is let go with its last worker, and port 0 would then pick another.
    if (this.members.size === 0) this.options = { ...this.options, port };
    const report = await this.add();
    if ('failure' in report) this.giveUp(report);
  }
}
