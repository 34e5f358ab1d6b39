import type { DownloadDevices } from '@/domain/downloads';

import { createBrowserFileStore } from './browserFileStore';
import { createOtherTabs } from './otherTabs';

export function createDownloadDevices(): DownloadDevices {
  const { connection } = navigator as { connection?: { type?: string } };
  return {
    files: createBrowserFileStore(),
    otherTabs: createOtherTabs(),
    streamsPdf: true,
    tellsNetworkKind: connection?.type !== undefined,
  };
}
