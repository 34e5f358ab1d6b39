import type { IncomingMessage } from 'node:http';

export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

/** Whether the client's If-None-Match names this ETag, also after a proxy has weakened it. */
export function holdsCurrentCopy(request: IncomingMessage, etag: string): boolean {
  return request.headers['if-none-match']?.includes(etag) ?? false;
}
