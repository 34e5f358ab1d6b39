import type { BackupDevices } from '@/domain/backup';

export function createBackupDevices(): BackupDevices {
  return {};
}
