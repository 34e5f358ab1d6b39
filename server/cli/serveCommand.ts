import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createServer } from '../api/createServer';
import { catalogPath } from '../db/catalogFile';
import { keepNextTickFast } from './keepNextTickFast';
import { SERVE_USAGE, readServeOptions, type ServeOptions } from './serveOptions';
import { waitForStopRequest } from './stopRequest';

// The same from server/cli and from dist/server, where this is bundled.
const PACKAGE_DIR = path.resolve(__dirname, '../..');
/** How long replies under way get to finish. A player can hold its stream open for an hour. */
const STOP_GRACE_MS = 2000;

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

  keepNextTickFast();
  const stopRequested = waitForStopRequest();
  const app = createServer({
    dataDir: options.dataDir,
    webDir: path.join(PACKAGE_DIR, 'dist/web'),
    sampleDir: path.join(PACKAGE_DIR, 'sample/catalog'),
  });
  try {
    await app.listen({ port: options.port, host: options.host, backlog: 4096 });
  } catch (error) {
    console.error(whyNotListening(error as NodeJS.ErrnoException, options));
    await app.close();
    return 1;
  }
  console.log(`Serving at ${addressOf(app)}`);
  const published = existsSync(catalogPath(options.dataDir));
  const note = published ? '' : ' (nothing is published there yet, so the sample is served)';
  console.log(`Data folder: ${options.dataDir}${note}`);

  await stopRequested;
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  await app.close();
  console.log('Stopped.');
  return 0;
}

function addressOf(app: FastifyInstance): string {
  const { address, port } = app.server.address() as AddressInfo;
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}

function whyNotListening(error: NodeJS.ErrnoException, { host, port }: ServeOptions): string {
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
