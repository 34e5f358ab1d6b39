import type { BackupDevices } from '@/domain/backup';

import { createDocuments } from './documents';

export function createBackupDevices(): BackupDevices {
  return { documents: createDocuments() };
}
