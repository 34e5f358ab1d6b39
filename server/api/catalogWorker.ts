/** The thread that turns a catalog into JSON. Thousands of lessons would hold up every audio stream. */
import { parentPort } from 'node:worker_threads';

import type { BriefReply, CatalogReply } from '@/domain/catalog/schema';

import { openCatalogReader } from '../db/catalogReader';

export interface RenderJob {
  dataDir: string;
  since?: string;
  brief: boolean;
}

function briefOf({ terms, lessons, ...rest }: CatalogReply): BriefReply {
  return { ...rest, brief: true, lessons: lessons.map(({ waveform, ...lesson }) => lesson) };
}

// An error thrown here ends the thread, and reaches whoever waits for the job.
parentPort?.on('message', ({ dataDir, since, brief }: RenderJob) => {
  const reader = openCatalogReader(dataDir);
  if (!reader) throw new Error(`${dataDir} no longer holds a catalog.`);
  const reply: CatalogReply = { ...reader.read(since), changesAfter: since };
  const json = new TextEncoder().encode(JSON.stringify(brief ? briefOf(reply) : reply));
  reader.close();
  parentPort?.postMessage(json, [json.buffer]);
});
