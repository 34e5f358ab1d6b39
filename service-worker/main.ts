/**
 * Keeps the web app's own files for offline use. The catalog, /health and media pass it by.
 *
 * A new release takes over as soon as it is whole, and no tab is reloaded: each gets the release
 * at its next start. Until then it may still ask for an old release's files, so those stay until
 * the only open tab runs this one.
 */
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { isAppPath, isVersionedPath } from '@/core/webPaths';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const SHELL_FILES: PrecacheEntry[];

const CACHE_NAME = 'app-shell';

// Not Workbox's precache(), which deletes the old release on activation.
const shell = new PrecacheController({ cacheName: CACHE_NAME });
shell.addToCacheList(SHELL_FILES);

self.addEventListener('install', (event) => {
  event.waitUntil(shell.install(event).then(() => self.skipWaiting()));
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(dropOldReleases(event)));

registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isAppPath(url.pathname),
  shell.createHandlerBoundToURL('/index.html'),
);
registerRoute(new PrecacheRoute(shell, { cleanURLs: false }));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && isVersionedPath(url.pathname),
  async ({ request }) =>
    (await caches.match(request, { cacheName: CACHE_NAME, ignoreVary: true })) ?? fetch(request),
);

async function dropOldReleases(event: ExtendableMessageEvent): Promise<void> {
  const { scripts } = event.data as { scripts: string[] };
  const runsThisRelease = scripts.every((script) => shell.getCacheKeyForURL(script));
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // A newer worker fills the same cache, and its files would look like old ones from here.
  const { installing, waiting } = self.registration;
  if (runsThisRelease && tabs.length === 1 && !installing && !waiting) await shell.activate(event);
}
