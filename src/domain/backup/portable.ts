import { DEFAULT_SETTINGS } from '../settings/record';
import type { BackupContent } from './format';

/** Without what belongs to the device that wrote it. The coordinates never leave it. */
export function portable(content: BackupContent): BackupContent {
  return {
    ...content,
    certificates: content.certificates.map((record) => ({ ...record, filePath: null })),
    reminders: content.reminders.map((record) => ({ ...record, notificationIds: [] })),
    fajr: { ...content.fajr, lat: null, lng: null },
    settings: { ...content.settings, sleepTimer: DEFAULT_SETTINGS.sleepTimer },
  };
}
