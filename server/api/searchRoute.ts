import type { FastifyError, FastifyInstance } from 'fastify';
import { z } from 'zod';

import { NOT_INDEXED, type SearchReply } from '@/domain/search/hits';
import { MAX_QUERY_LENGTH } from '@/domain/search/matching/matcher';

import type { SearchJob } from './searchWorker';
import { JobThread } from './jobThread';
import type { LiveCatalog } from './liveCatalog';

/** In each server process. So few that the last in the queue waits well under a second. */
export const MOST_SEARCHES_AT_ONCE = 16;
/** Room for the longest query, even with every character escaped. */
const BODY_LIMIT = 4096;
const TOO_LONG = `"q" may have at most ${MAX_QUERY_LENGTH} characters`;

const bodySchema = z.object({ q: z.string() });

function queryIn(body: unknown): string | undefined {
  try {
    return bodySchema.parse(JSON.parse(String(body))).q;
  } catch {
    return undefined;
  }
}

/** POST /search. The work is on a thread of its own, so that it never holds up an audio stream. */
export async function searchRoute(app: FastifyInstance, { catalog }: { catalog: LiveCatalog }) {
  const thread = new JobThread<SearchJob, SearchReply>('searchWorker');
  app.addHook('onClose', () => thread.close());
  // The documented nginx config passes no Content-Type on, so the body is JSON whatever it is called.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

  app.setErrorHandler((error: FastifyError) => {
    if (error.statusCode === 413) error.message = TOO_LONG;
    throw error;
  });

  app.post('/search', { bodyLimit: BODY_LIMIT }, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const query = queryIn(request.body);
    if (query === undefined) return reply.code(400).send({ error: 'Send JSON such as {"q": "…"}' });
    if ([...query].length > MAX_QUERY_LENGTH) return reply.code(400).send({ error: TOO_LONG });
    if (thread.jobs >= MOST_SEARCHES_AT_ONCE) {
      return reply
        .code(429)
        .header('retry-after', 1)
        .send({ error: 'Too many searches at once. Try again in a moment.' });
    }
    const file = catalog.searchIndexFile();
    return file ? thread.run({ file, query }) : NOT_INDEXED;
  });
}
