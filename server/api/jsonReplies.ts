import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';

import { chooseEncoding, encode, type Encoding } from './encoding';
import { holdsCurrentCopy } from './headers';

interface JsonReply {
  body: Buffer;
  etag: string;
}

type Load = () => Promise<Buffer>;

const MAX_BYTES = 64 * 1024 * 1024;
const MAX_REPLIES = 4096;

/** Compressed JSON replies, of which the least recently used make way for new ones. */
export class JsonReplyCache {
  private readonly replies = new LRUCache<string, JsonReply, { load: Load; encoding: Encoding }>({
    max: MAX_REPLIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }) => body.length + 1,
    // Those who wait for a reply still get it if it is pushed out meanwhile.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { load, encoding } }) {
      const body = await encode(await load(), encoding);
      const hash = createHash('sha256').update(body).digest('base64url');
      return { body, etag: `"${hash.slice(0, 22)}"` };
    },
  });

  constructor(private readonly cacheControl: string) {}

  /** `load` runs only if the reply is missing, and once however many clients wait for it. */
  get(name: string, encoding: Encoding, load: Load): Promise<JsonReply> {
    return this.replies.forceFetch(`${encoding} ${name}`, { context: { load, encoding } });
  }

  async send(reply: FastifyReply, name: string, load: Load): Promise<FastifyReply> {
    const encoding = chooseEncoding(reply.request);
    const { body, etag } = await this.get(name, encoding, load);
    reply.headers({ 'cache-control': this.cacheControl, etag, vary: 'accept-encoding' });
    if (holdsCurrentCopy(reply.request.raw, etag)) return reply.code(304).send();
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(body);
  }
}
