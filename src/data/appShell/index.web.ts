/**
 * Makes the web app start offline from now on, and asks the browser never to evict what it stores.
 * Call it once the first screen is usable, since it fetches the rest of the app in the background.
 */
export function startAppShell(): void {
  // Browsers offer neither on a plain http:// address other than localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Either can be refused, as in a private window. The app then works as before, while online.
  void Promise.allSettled([navigator.storage?.persist?.(), registerWorker()]);
}

async function registerWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js');
  // The worker tells from these which release this tab runs.
  registration.active?.postMessage({ scripts: Array.from(document.scripts, ({ src }) => src) });

  // An installed app can stay open for weeks without the page load that looks for a new release.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}
