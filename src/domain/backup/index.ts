import type { Foundation } from '../foundation';
import type { Documents } from './documents';

export interface BackupDevices {
  documents: Documents;
}

export function createBackupServices(deps: Foundation & BackupDevices) {
  return {
    eraseEverything: () =>
      Promise.all([deps.documents.clearTemporary(), deps.storage.erase()]).then(
        () => true,
        () => false,
      ),
  };
}
