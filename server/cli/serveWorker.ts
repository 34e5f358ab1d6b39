/** One of the processes that answer for `durus serve`. See serveCommand. */
import cluster from 'node:cluster';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createServer } from '../api/createServer';
import type { ServeOptions } from './serveOptions';

// The same from server/cli and from dist/server, where this is bundled.
const PACKAGE_DIR = path.resolve(__dirname, '../..');
/** How long replies under way get to finish. A player can hold its stream open for an hour. */
const STOP_GRACE_MS = 2000;

export type ListenFailure = Pick<NodeJS.ErrnoException, 'code' | 'message'>;
export type WorkerReport = { address: AddressInfo } | { failure: ListenFailure };

const report = (message: WorkerReport) => process.send?.(message);

async function serve({ dataDir, port, host }: ServeOptions): Promise<void> {
  // Ctrl+C and systemd signal every process at once. Otherwise the command sends a message.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve).on('message', resolve);
  });
  const app = createServer({
    dataDir,
    webDir: path.join(PACKAGE_DIR, 'dist/web'),
    sampleDir: path.join(PACKAGE_DIR, 'sample/catalog'),
  });
  await app.listen({ port, host, backlog: 4096 }).then(
    () => report({ address: app.server.address() as AddressInfo }),
    ({ code, message }: ListenFailure) => report({ failure: { code, message } }),
  );

  await stopRequested;
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  await app.close();
  cluster.worker?.disconnect();
}

void serve(JSON.parse(process.argv[2] ?? '') as ServeOptions);
