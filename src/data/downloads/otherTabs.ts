import { deleteDB, openDB } from 'idb';

import type { DownloadProgress, OtherTabs } from '@/domain/downloads/ports';

const TURN = 'durus-download-turn';

/**
 * A lock that also works on plain http, where Web Locks do not exist. The turn belongs to the tab
 * that created this database. No other can delete it, and so create it anew, until that tab has
 * closed it or has died.
 */
async function takeTurn(): Promise<() => void> {
  for (;;) {
    let created = false;
    await deleteDB(TURN);
    const database = await openDB(TURN, 1, { upgrade: () => void (created = true) });
    if (created) return () => database.close();
    database.close();
  }
}

export function createOtherTabs(): OtherTabs {
  const channel = new BroadcastChannel('durus-download-progress');
  return {
    takeTurn,
    tellProgress: (progress) => channel.postMessage(progress),
    onProgress: (listener) =>
      channel.addEventListener('message', ({ data }: MessageEvent<DownloadProgress>) =>
        listener(data),
      ),
  };
}
