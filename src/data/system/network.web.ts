import type { Network, NetworkKind } from '@/domain/ports';

/** Only Chromium on Android tells the connection's type. */
const { connection } = navigator as { connection?: EventTarget & { type?: string } };

function currentKind(): NetworkKind {
  if (!navigator.onLine) return 'none';
  if (connection?.type === 'wifi' || connection?.type === 'ethernet') return 'wifi';
  return connection?.type === 'cellular' ? 'cellular' : 'unknown';
}

export const network: Network = {
  current: async () => currentKind(),
  onChange(listener) {
    const listening = new AbortController();
    let last = currentKind();
    const report = () => {
      // The connection also reports each change of its estimated speed.
      if (currentKind() !== last) listener((last = currentKind()));
    };
    window.addEventListener('online', report, listening);
    window.addEventListener('offline', report, listening);
    connection?.addEventListener('change', report, listening);
    return () => listening.abort();
  },
};
