import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import { catalogPath } from '../db/catalogFile';
import { hasLostCatalog } from '../db/dataFolder';
import { SERVE_USAGE, readServeOptions, type ServeOptions } from './serveOptions';
import type { ListenFailure } from './serveWorker';
import { waitForStopRequest } from './stopRequest';
import { WorkerPool } from './workerPool';

/** `durus serve`. Resolves with the exit code once the server has stopped. */
export async function runServeCommand(args: string[]): Promise<number> {
  let options;
  try {
    options = readServeOptions(args, process.env);
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${SERVE_USAGE}`);
    return 2;
  }
  if (options === 'help') {
    console.log(SERVE_USAGE);
    return 0;
  }

  return supervise(options);
}

async function supervise(options: ServeOptions): Promise<number> {
  const pool = new WorkerPool(options);
  const stopRequested = waitForStopRequest().then(() => undefined);
  const reports = (await Promise.race([pool.start(), stopRequested])) ?? [];
  let last = reports.find((report) => 'failure' in report) ?? reports[0];
  if (last && 'address' in last) {
    console.log(`Serving at ${urlOf(last.address)}`);
    console.log(`Data folder: ${options.dataDir}${stateOf(options.dataDir)}`);
    last = await Promise.race([pool.broken, stopRequested]);
  }
  await pool.stop();
  if (last && 'failure' in last) {
    console.error(whyNotListening(last.failure, options));
    return 1;
  }
  console.log('Stopped.');
  return 0;
}

function stateOf(dataDir: string): string {
  if (existsSync(catalogPath(dataDir))) return '';
  return hasLostCatalog(dataDir)
    ? ' (it has media but no catalog.db, so nothing is served until that is restored)'
    : ' (nothing is published there yet, so the sample is served)';
}

function urlOf({ address, port }: AddressInfo): string {
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}

function whyNotListening(error: ListenFailure, { host, port }: ServeOptions): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${port} is already in use. Stop the program that has it, or choose another with --port.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Choose one above 1023 with --port.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return `"${host}" is not an address of this computer. Choose another with --host.`;
    default:
      return `The server could not start: ${error.message}`;
  }
}
