/** The thread that turns a catalog into JSON. Thousands of lessons would hold up every audio stream. */
import { parentPort } from 'node:worker_threads';

import type { CatalogReply } from '@/domain/catalog/schema';

import { openCatalogReader } from '../db/catalogReader';

export interface RenderJob {
  dataDir: string;
  since?: string;
}

// An error thrown here ends the thread, and reaches whoever waits for the job.
parentPort?.on('message', ({ dataDir, since }: RenderJob) => {
  const reader = openCatalogReader(dataDir);
  if (!reader) throw new Error(`${dataDir} no longer holds a catalog.`);
  const reply: CatalogReply = { ...reader.read(since), changesAfter: since };
  const json = new TextEncoder().encode(JSON.stringify(reply));
  reader.close();
  parentPort?.postMessage(json, [json.buffer]);
});
