/** The thread that turns a catalog into JSON. See CatalogRenderer. */
import { parentPort } from 'node:worker_threads';

import { openCatalogReader } from '../db/catalogReader';

export interface RenderJob {
  dataDir: string;
  since?: string;
}

// An error thrown here ends the thread, and reaches whoever waits for the job.
parentPort?.on('message', ({ dataDir, since }: RenderJob) => {
  const reader = openCatalogReader(dataDir);
  if (!reader) throw new Error(`${dataDir} no longer holds a catalog.`);
  const json = new TextEncoder().encode(JSON.stringify(reader.read(since)));
  reader.close();
  parentPort?.postMessage(json, [json.buffer]);
});
