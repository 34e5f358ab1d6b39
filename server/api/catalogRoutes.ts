import type { FastifyInstance } from 'fastify';

import { CatalogRenderer } from './catalogRenderer';
import { chooseEncoding } from './encoding';
import { JsonReplyCache, writeJsonReply } from './jsonReplies';
import { LiveCatalog } from './liveCatalog';
import { roundDownSince } from './since';

const BAD_SINCE = 'since must be an ISO 8601 time with its zone, such as 2026-01-31T08:00:00.000Z';

/** GET /catalog, and GET /health, which says whether /catalog can answer. */
export async function catalogRoutes(
  app: FastifyInstance,
  { dataDir, sampleDir }: { dataDir: string; sampleDir: string },
) {
  const catalog = new LiveCatalog(dataDir, sampleDir);
  const renderer = new CatalogRenderer();
  const replies = new JsonReplyCache({ 'cache-control': 'no-cache' });
  app.addHook('onClose', async () => {
    await renderer.close();
    catalog.close();
  });

  app.route<{ Querystring: { since?: unknown } }>({
    method: ['GET', 'HEAD'],
    url: '/catalog',
    async handler(request, reply) {
      const version = catalog.current();
      const asked = request.query.since;
      const since = asked === undefined ? undefined : roundDownSince(asked, version.changeStamps);
      if (asked !== undefined && !since) return reply.code(400).send({ error: BAD_SINCE });

      const json = await replies.get(
        `${version.serial} ${since}`,
        chooseEncoding(request.headers['accept-encoding']),
        () => renderer.render({ dataDir: version.dataDir, since }),
      );
      writeJsonReply(request.raw, reply.hijack().raw, json);
    },
  });

  app.get('/health', (_request, reply) => {
    catalog.current();
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
}
