import type { Foundation } from '../foundation';

export type BackupDevices = object;

export function createBackupServices(deps: Foundation & BackupDevices) {
  return {};
}

export type BackupServices = ReturnType<typeof createBackupServices>;
