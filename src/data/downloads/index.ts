import type { DownloadDevices } from '@/domain/downloads';

export function createDownloadDevices(): DownloadDevices {
  return {};
}
