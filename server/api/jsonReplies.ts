import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { encode, type Encoding } from './encoding';
import { COMMON_HEADERS, holdsCurrentCopy } from './headers';

type Headers = Record<string, string>;

/** A reply that is ready to be written to any number of clients. */
export interface JsonReply {
  body: Buffer;
  etag: string;
  headers: Headers;
  notModifiedHeaders: Headers;
}

const MAX_BYTES = 64 * 1024 * 1024;
const MAX_REPLIES = 4096;

const keyOf = (name: string, encoding: Encoding) => `${encoding} ${name}`;

/** Compressed JSON replies, of which the least recently used make way for new ones. */
export class JsonReplyCache {
  private readonly ready = new LRUCache<string, JsonReply>({
    max: MAX_REPLIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }) => body.length + 1,
  });
  private readonly pending = new Map<string, Promise<JsonReply>>();

  constructor(private readonly headers: Headers) {}

  find(name: string, encoding: Encoding): JsonReply | undefined {
    return this.ready.get(keyOf(name, encoding));
  }

  /** `load` runs only if the reply is missing, and once however many clients wait for it. */
  get(name: string, encoding: Encoding, load: () => Promise<Buffer>) {
    const key = keyOf(name, encoding);
    return this.ready.get(key) ?? this.pending.get(key) ?? this.fill(key, encoding, load);
  }

  private fill(key: string, encoding: Encoding, load: () => Promise<Buffer>) {
    const filling = load()
      .then((json) => this.prepare(json, encoding))
      .then((reply) => {
        this.ready.set(key, reply);
        return reply;
      })
      .finally(() => this.pending.delete(key));
    this.pending.set(key, filling);
    return filling;
  }

  private async prepare(json: Buffer, encoding: Encoding): Promise<JsonReply> {
    const body = await encode(json, encoding);
    const etag = `"${createHash('sha256').update(body).digest('base64url').slice(0, 22)}"`;
    const notModifiedHeaders = { ...this.headers, etag, vary: 'accept-encoding' };
    const headers = {
      ...COMMON_HEADERS,
      ...notModifiedHeaders,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
    };
    return { body, etag, headers, notModifiedHeaders };
  }
}

export function writeJsonReply(
  request: IncomingMessage,
  response: ServerResponse,
  reply: JsonReply,
): void {
  if (holdsCurrentCopy(request, reply.etag)) {
    response.writeHead(304, reply.notModifiedHeaders).end();
  } else {
    response.writeHead(200, reply.headers).end(request.method === 'HEAD' ? undefined : reply.body);
  }
}
