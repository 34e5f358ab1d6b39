import { createBackupServices, type BackupDevices } from './backup';
import { createBookmarkServices } from './bookmarks';
import { createCertificateServices, type CertificateDevices } from './certificates';
import { createDownloadServices, type DownloadDevices } from './downloads';
import { openFoundation } from './foundation';
import { createPlaybackServices, type PlaybackDevices } from './playback';
import type { FoundationDevices } from './ports';
import { createReadingServices } from './reading';
import { createReminderServices, type ReminderDevices } from './reminders';

export type Devices = FoundationDevices &
  DownloadDevices &
  PlaybackDevices &
  ReminderDevices &
  CertificateDevices &
  BackupDevices;

/** Starts the app's services. Each feature may use the devices and the features before it. */
export async function startServices(devices: Devices) {
  const base = { ...devices, ...(await openFoundation(devices)) };
  const stored = { ...base, ...createDownloadServices(base), ...createBookmarkServices(base) };
  const studying = {
    ...stored,
    ...createPlaybackServices(stored),
    ...createReadingServices(stored),
    ...createReminderServices(stored),
    ...createCertificateServices(stored),
  };
  return { ...studying, ...createBackupServices(studying) };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
