import type { DownloadDevices } from '@/domain/downloads';

import { createBrowserFileStore } from './browserFileStore';
import { createOtherTabs } from './otherTabs';

export function createDownloadDevices(): DownloadDevices {
  return { files: createBrowserFileStore(), otherTabs: createOtherTabs(), streamsPdf: true };
}
