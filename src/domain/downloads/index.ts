import type { Foundation } from '../foundation';

export type DownloadDevices = object;

export function createDownloadServices(deps: Foundation & DownloadDevices) {
  return {};
}

export type DownloadServices = ReturnType<typeof createDownloadServices>;
