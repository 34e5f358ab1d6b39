import cluster from 'node:cluster';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { catalogPath } from '../db/catalogFile';
import { SERVE_USAGE, readServeOptions, type ServeOptions } from './serveOptions';
import type { ListenFailure, WorkerReport } from './serveWorker';
import { waitForStopRequest } from './stopRequest';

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

/** The workers share the port, and stand or fall together: restarting is the service manager's job. */
async function supervise(options: ServeOptions): Promise<number> {
  const stopRequested = waitForStopRequest().then(() => 0);
  const exec = path.join(__dirname, `serveWorker${path.extname(__filename)}`);
  cluster.setupPrimary({ exec, args: [JSON.stringify(options)] });
  const workers = Array.from({ length: options.workers }, () => cluster.fork());
  const exits = workers.map(async (worker) => ((await once(worker, 'exit'))[0] === 0 ? 0 : 1));
  const reports = workers.map(async (worker) => (await once(worker, 'message'))[0] as WorkerReport);

  // A worker hears messages only once it has reported, so each is told to stop in its own time.
  async function stop(exitCode: number): Promise<number> {
    workers.forEach((worker, i) => void reports[i]?.then(() => worker.send('stop', () => {})));
    await Promise.all(exits);
    return exitCode;
  }

  const started = await Promise.race([Promise.all(reports), stopRequested, ...exits]);
  if (typeof started === 'number') return stop(started);
  let url = '';
  for (const report of started) {
    if ('failure' in report) {
      console.error(whyNotListening(report.failure, options));
      return stop(1);
    }
    url = urlOf(report.address);
  }
  console.log(`Serving at ${url}`);
  const published = existsSync(catalogPath(options.dataDir));
  const note = published ? '' : ' (nothing is published there yet, so the sample is served)';
  console.log(`Data folder: ${options.dataDir}${note}`);

  const exitCode = await stop(await Promise.race([stopRequested, ...exits]));
  console.log(exitCode === 0 ? 'Stopped.' : 'Stopped, because a worker process failed.');
  return exitCode;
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
