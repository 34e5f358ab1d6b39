import type { FastifyInstance } from 'fastify';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { RenderJob } from './catalogWorker';
import { chooseEncoding } from './encoding';
import { JobThread } from './jobThread';
import { JsonReplyCache, writeJsonReply } from './jsonReplies';
import { LiveCatalog, type CatalogVersion } from './liveCatalog';
import { roundDownSince } from './since';

const BAD_SINCE = 'since must be an ISO 8601 time with its zone, such as 2026-01-31T08:00:00.000Z';

/** GET /catalog, and GET /health, which says whether /catalog can answer. */
export class CatalogEndpoint {
  private readonly catalog: LiveCatalog;
  private readonly renderer = new JobThread<RenderJob, Uint8Array>('catalogWorker');
  private readonly replies = new JsonReplyCache({ 'cache-control': 'no-cache' });
  private usual?: { version: CatalogVersion; names: Map<string, string> };

  constructor(dataDir: string, sampleDir: string) {
    this.catalog = new LiveCatalog(dataDir, sampleDir);
  }

  addRoutes(app: FastifyInstance): void {
    app.route<{ Querystring: { since?: unknown } }>({
      method: ['GET', 'HEAD'],
      url: '/catalog',
      handler: async (request, reply) => {
        const version = this.catalog.current();
        const asked = request.query.since;
        const since = asked === undefined ? undefined : roundDownSince(asked, version.changeStamps);
        if (asked !== undefined && !since) return reply.code(400).send({ error: BAD_SINCE });

        const json = await this.replies.get(
          replyName(version, since),
          chooseEncoding(request),
          async () =>
            Buffer.from((await this.renderer.run({ dataDir: version.dataDir, since })).buffer),
        );
        writeJsonReply(request.raw, reply.hijack().raw, json);
      },
    });

    app.get('/health', (_request, reply) => {
      this.catalog.current();
      return reply.header('cache-control', 'no-store').send({ status: 'ok' });
    });

    app.addHook('onClose', async () => {
      await this.renderer.close();
      this.catalog.close();
    });
  }

  /**
   * Answers a usual request whose reply is in memory, and says whether it did. Nearly every launch
   * of the app makes one, and it is much cheaper without the router.
   */
  answerAtOnce(request: IncomingMessage, response: ServerResponse): boolean {
    if (request.method !== 'GET' || !request.url?.startsWith('/catalog')) return false;
    let version;
    try {
      version = this.catalog.current();
    } catch {
      // The route meets the same error, and reports it.
      return false;
    }
    if (this.usual?.version !== version) this.usual = { version, names: usualRequests(version) };
    const name = this.usual.names.get(request.url);
    const reply = name && this.replies.find(name, chooseEncoding(request));
    if (reply) writeJsonReply(request, response, reply);
    return Boolean(reply);
  }
}

const replyName = ({ serial }: CatalogVersion, since = 'all') => `${serial} ${since}`;

/** The addresses of a first launch and of an app that is up to date, with their replies' names. */
function usualRequests(version: CatalogVersion): Map<string, string> {
  const unchanged = replyName(version, roundDownSince(version.syncedAt, version.changeStamps));
  return new Map([
    ['/catalog', replyName(version)],
    [`/catalog?since=${version.syncedAt}`, unchanged],
    [`/catalog?since=${encodeURIComponent(version.syncedAt)}`, unchanged],
  ]);
}
