import type { Foundation } from '../foundation';
import { BackupService } from './backupService';
import type { Documents } from './documents';
import { eraseEverything, type EraseDeps } from './erase';

export interface BackupDevices {
  documents: Documents;
}

export function createBackupServices(deps: Foundation & EraseDeps) {
  return { backup: new BackupService(deps), eraseEverything: () => eraseEverything(deps) };
}
