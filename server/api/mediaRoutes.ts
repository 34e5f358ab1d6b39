import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaPath } from '../db/catalogFile';
import { createExpiryCheck } from '../db/withdrawnMedia';
import { CACHE_FOR_EVER, holdsCurrentCopy } from './headers';
import { JsonReplyCache } from './jsonReplies';

/** Plain names only: no dot files, no way up, nothing that Windows reads as a drive or stream. */
const MEDIA_NAME = /^([\w-]{1,128}\/){0,4}[\w-]{1,128}(\.\w{1,8}){1,2}$/;

/** Four times the usual read, which halves the cost of a range. */
const SEND_OPTIONS = { acceptRanges: true, highWaterMark: 256 * 1024 };

// The name holds the content's hash, so this tag is the same on every server and after a restore.
const etagOf = (name: string) => `"${name}"`;

/** GET /media/…, from the data folder or else the sample's. */
export async function mediaRoutes(
  app: FastifyInstance,
  { dataDir, sampleDir }: { dataDir: string; sampleDir: string },
) {
  // The sample's media stays, so that a sample lesson plays on through the first publish.
  const roots = [dataDir, sampleDir].map((folder) => path.resolve(mediaPath(folder)));
  const hasExpired = createExpiryCheck(dataDir);
  await app.register(fastifyStatic, {
    root: roots,
    serve: false,
    index: false,
    etag: false,
    lastModified: false,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply) =>
      reply.headers({ 'cache-control': CACHE_FOR_EVER, etag: etagOf(nameIn(reply.request)) }),
  });
  const jsonFiles = new JsonReplyCache(CACHE_FOR_EVER);
  const find = (name: string) => roots.map((root) => path.join(root, name)).find(existsSync);

  function sendJson(reply: FastifyReply, name: string) {
    const file = find(name);
    return file ? jsonFiles.send(reply, name, () => readFile(file)) : reply.callNotFound();
  }

  /** @fastify/static refuses "the last N bytes" of a shorter file, which should give all of it. */
  function fitSuffixRange({ headers }: FastifyRequest, name: string) {
    const suffix = /^bytes=-(\d+)$/.exec(headers.range ?? '')?.[1];
    const file = suffix && find(name);
    if (file && Number(suffix) > statSync(file).size) headers.range = 'bytes=0-';
  }

  app.route({
    method: ['GET', 'HEAD'],
    url: '/media/*',
    handler(request, reply) {
      const name = nameIn(request);
      if (!MEDIA_NAME.test(name) || hasExpired(name)) return reply.callNotFound();
      if (name.endsWith('.json')) return sendJson(reply, name);
      const etag = etagOf(name);
      if (holdsCurrentCopy(request.raw, etag)) {
        return reply.code(304).headers({ 'cache-control': CACHE_FOR_EVER, etag }).send();
      }
      // @fastify/static knows only its own tags, and would take ours for another version's.
      for (const condition of ['if-range', 'if-match']) {
        if (request.headers[condition] === etag) delete request.headers[condition];
      }
      fitSuffixRange(request, name);
      return reply.sendFile(name, SEND_OPTIONS);
    },
  });
}

function nameIn(request: FastifyRequest): string {
  return (request.params as { '*': string })['*'];
}
