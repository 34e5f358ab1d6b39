import type { FastifyInstance } from 'fastify';

import type { RenderJob } from './catalogWorker';
import { JobThread } from './jobThread';
import { JsonReplyCache } from './jsonReplies';
import type { CatalogVersion, LiveCatalog } from './liveCatalog';
import { roundDownSince } from './since';

const BAD_SINCE = 'since must be an ISO 8601 time with its zone, such as 2026-01-31T08:00:00.000Z';

/** GET /catalog, and GET /health, which says whether /catalog can answer. */
export async function catalogRoutes(app: FastifyInstance, { catalog }: { catalog: LiveCatalog }) {
  const renderer = new JobThread<RenderJob, Uint8Array>('catalogWorker');
  const replies = new JsonReplyCache('no-cache');
  app.addHook('onClose', () => renderer.close());

  function replyFor({ serial, dataDir }: CatalogVersion, since?: string, brief = false) {
    const load = async () => Buffer.from((await renderer.run({ dataDir, since, brief })).buffer);
    return { name: `${serial} ${since} ${brief}`, load };
  }

  app.get<{ Querystring: { since?: unknown; brief?: unknown } }>('/catalog', (request, reply) => {
    const version = catalog.current();
    const asked = request.query.since;
    const since = asked === undefined ? undefined : roundDownSince(asked, version.changeStamps);
    if (asked !== undefined && !since) return reply.code(400).send({ error: BAD_SINCE });
    const { name, load } = replyFor(version, since, request.query.brief === '1');
    return replies.send(reply, name, load);
  });

  app.get('/health', async (_request, reply) => {
    // Damage can lie anywhere in the file, so the proof is the whole reply, which is then ready.
    const { name, load } = replyFor(catalog.current());
    await replies.get(name, 'br', load);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
}
