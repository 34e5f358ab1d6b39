import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

export type Encoding = 'br' | 'gzip' | 'identity';

const OFFERED: Encoding[] = ['br', 'gzip'];
// Higher levels take seconds on a large catalog, and save only a few percent more.
const BROTLI_QUALITY = 6;

/** Clients spell the header in only a few ways, so each is parsed once. */
const choices = new LRUCache<string, Encoding>({
  max: 100,
  memoMethod: (acceptEncoding) => negotiate(acceptEncoding, OFFERED) ?? 'identity',
});

export function chooseEncoding({ headers }: { headers: IncomingHttpHeaders }): Encoding {
  return choices.memo(headers['accept-encoding'] ?? '');
}

/** Compresses on the thread pool. */
export async function encode(bytes: Buffer, encoding: Encoding): Promise<Buffer> {
  if (encoding === 'identity') return bytes;
  if (encoding === 'gzip') return promisify(gzip)(bytes);
  return promisify(brotliCompress)(bytes, {
    params: {
      [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY,
      [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length,
    },
  });
}
