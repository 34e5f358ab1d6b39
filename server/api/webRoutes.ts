import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { isAppPath, isVersionedPath } from '@/core/webPaths';

import { CACHE_FOR_EVER } from './headers';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles inline.
  "style-src 'self' 'unsafe-inline'",
  // Downloads and certificates live in the browser, as blob: and data: addresses.
  ...['connect', 'img', 'media', 'font', 'frame'].map((kind) => `${kind}-src 'self' blob: data:`),
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** The built web app. Every screen's address gets its one page. */
export async function webRoutes(app: FastifyInstance, { root }: { root: string }) {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    index: false,
    preCompressed: true,
    // These come from size and time, which two releases of index.html can share.
    etag: false,
    lastModified: false,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply) =>
      reply.headers({
        'cache-control': isVersionedPath(reply.request.url) ? CACHE_FOR_EVER : 'no-cache',
        'content-security-policy': CONTENT_SECURITY_POLICY,
        'referrer-policy': 'no-referrer',
      }),
  });

  app.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    handler(request, reply) {
      const pathname = `/${request.params['*']}`;
      return reply.sendFile(isAppPath(pathname) ? '/index.html' : pathname);
    },
  });
}
