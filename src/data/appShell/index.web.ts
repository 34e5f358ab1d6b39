/** On a first visit, the catalog and the first lesson get the connection to themselves this long. */
const HEAD_START_MS = 3000;

/**
 * Makes the web app start offline from now on, and asks the browser never to evict what it stores.
 * Call it once the first screen is up, since it fetches the rest of the app in the background.
 */
export function startAppShell(): void {
  // Browsers offer neither on a plain http:// address other than localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Either can be refused, as in a private window. The app then works as before, while online.
  const start = () => Promise.allSettled([navigator.storage?.persist?.(), registerWorker()]);
  setTimeout(start, navigator.serviceWorker.controller ? 0 : HEAD_START_MS);
}

async function registerWorker(): Promise<void> {
  // The worker tells from these which release this tab runs.
  const scripts = Array.from(document.scripts, ({ src }) => src).filter(Boolean);
  navigator.serviceWorker.controller?.postMessage({ scripts });
  const registration = await navigator.serviceWorker.register('/sw.js');

  // An installed app can stay open for weeks without the page load that looks for a new release.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}
