/** The thread that searches. See searchRoute. */
import { parentPort } from 'node:worker_threads';

import { NOT_INDEXED } from '@/domain/search/hits';

import { openIndexReader, type IndexReader } from '../search/indexReader';
import { searchIndex } from '../search/searchIndex';

export interface SearchJob {
  file: string;
  query: string;
}

/** Windows cannot delete an old index while it is open. */
const CLOSE_AFTER_MS = 60_000;

let open: { file: string; index?: IndexReader } | undefined;

function close(): void {
  open?.index?.close();
  open = undefined;
}

const closing = setTimeout(close, CLOSE_AFTER_MS);

// An error thrown here ends the thread, and reaches whoever waits for the job.
parentPort?.on('message', ({ file, query }: SearchJob) => {
  if (open?.file !== file) close();
  open ??= { file, index: openIndexReader(file) };
  closing.refresh();
  parentPort?.postMessage(open.index ? searchIndex(open.index, query) : NOT_INDEXED);
});
