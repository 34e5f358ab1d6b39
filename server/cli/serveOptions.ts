import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

export const SERVE_USAGE = `Usage: durus serve [--data DIR] [--port N] [--host H] [--workers N]

Serves the catalog, its media and the web app. Until the first publish, it serves a sample.

  --data DIR   The data folder (default: DATA_DIR, or ./data)
  --port N     The port; 0 takes any free one (default: PORT, or 8080)
  --host H     The address to listen on; 0.0.0.0 is every network (default: HOST, or 127.0.0.1)
  --workers N  How many processes answer requests (default: 2, or 1 on a single core)`;

const MAX_WORKERS = 64;

export interface ServeOptions {
  dataDir: string;
  port: number;
  host: string;
  workers: number;
}

/** Throws an error that names the cause if the options are wrong. */
export function readServeOptions(args: string[], env: NodeJS.ProcessEnv): ServeOptions | 'help' {
  const { values } = parseArgs({
    args,
    options: {
      data: { type: 'string' },
      port: { type: 'string' },
      host: { type: 'string' },
      workers: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return 'help';

  // An empty value counts as none: an empty host would open the server to every network.
  const port = (values.port || env.PORT || '8080').trim();
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`The port must be a number from 0 to 65535, not "${port}".`);
  }
  const workers = Number(values.workers || Math.min(availableParallelism(), 2));
  if (!Number.isInteger(workers) || workers < 1 || workers > MAX_WORKERS) {
    throw new Error(`The workers must number from 1 to ${MAX_WORKERS}, not "${values.workers}".`);
  }
  const dataDir = path.resolve(values.data || env.DATA_DIR || 'data');
  if (statSync(dataDir, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new Error(`The data folder must be a folder, but ${dataDir} is a file.`);
  }
  return { dataDir, port: Number(port), host: values.host || env.HOST || '127.0.0.1', workers };
}
