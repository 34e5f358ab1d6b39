import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import path from 'node:path';

import { catalogRoutes } from './catalogRoutes';
import { LiveCatalog } from './liveCatalog';
import { mediaRoutes } from './mediaRoutes';
import { searchRoute } from './searchRoute';
import { webRoutes } from './webRoutes';

/** Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_MS = 72_000;

export interface ServerFolders {
  /** Where `durus publish` writes. It need not exist yet. */
  dataDir: string;
  /** The built web app. */
  webDir: string;
  /** A data folder that is served while `dataDir` has no catalog. */
  sampleDir: string;
}

/** The whole HTTP interface. It only reads, and keeps no log of requests. */
export function createServer({ dataDir, webDir, sampleDir }: ServerFolders): FastifyInstance {
  const app = Fastify({ keepAliveTimeout: KEEP_ALIVE_MS });
  const catalog = new LiveCatalog(dataDir, sampleDir);
  app.addHook('onClose', async () => catalog.close());

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).header('cache-control', 'no-store').send({ error: 'Not found' }),
  );
  let lastFailure: string | undefined;
  app.setErrorHandler((error: FastifyError & { headers?: object }, _request, reply) => {
    reply.headers({ ...error.headers, 'cache-control': 'no-store' });
    const status = error.statusCode ?? 503;
    if (status < 500) return reply.code(status).send({ error: error.message });
    // The cause names files on this computer, so only the operator sees it, and not once a request.
    if (error.message !== lastFailure) console.error(error.message);
    lastFailure = error.message;
    return reply.code(status).send({ error: 'The server cannot answer now' });
  });

  app.register(catalogRoutes, { catalog });
  app.register(mediaRoutes, { dataDir, sampleDir });
  app.register(searchRoute, { catalog });
  app.register(webRoutes, { root: path.resolve(webDir) });
  return app;
}
