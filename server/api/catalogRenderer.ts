import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

import type { RenderJob } from './catalogWorker';

function startWorker(): Worker {
  // Run from source, as in tests, the new thread must load TypeScript support for itself.
  const extension = path.extname(__filename);
  const execArgv = extension === '.ts' ? ['--require', 'tsx/cjs'] : [];
  return new Worker(path.join(__dirname, `catalogWorker${extension}`), { execArgv });
}

/** Reads catalogs on another thread: thousands of lessons would hold up every audio stream. */
export class CatalogRenderer {
  private readonly inTurn = pLimit(1);
  private worker?: Worker;

  render(job: RenderJob): Promise<Buffer> {
    return this.inTurn(async () => {
      const worker = (this.worker ??= startWorker());
      worker.postMessage(job);
      try {
        const [json] = (await once(worker, 'message')) as [Uint8Array];
        return Buffer.from(json.buffer, json.byteOffset, json.length);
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
