import type { DownloadDevices } from '@/domain/downloads';

import { createPhoneFileStore } from './phoneFileStore';

export function createDownloadDevices(): DownloadDevices {
  // Given an address, the PDF view would keep its own copy, beyond the reach of "erase all".
  return { files: createPhoneFileStore(), streamsPdf: false, tellsNetworkKind: true };
}
