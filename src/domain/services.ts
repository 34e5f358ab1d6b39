import { BackupService } from './backup/backupService';
import type { Documents } from './backup/documents';
import { eraseEverything } from './backup/erase';
import { BookmarkService } from './bookmarks/bookmarkService';
import { PageMoment } from './bookmarks/pageMoment';
import { CertificateService, type CertificatePress } from './certificates/certificateService';
import { createDownloadServices, type DownloadDevices } from './downloads';
import { openFoundation } from './foundation';
import type { BookletPress } from './notebook/booklet';
import { NotebookService } from './notebook/notebookService';
import type { AudioEngine } from './playback/audioEngine';
import { PlaybackService } from './playback/playbackService';
import type { FoundationDevices } from './ports';
import { ReadingService } from './reading/readingService';
import type { Locator, Scheduler } from './reminders/ports';
import { ReminderService } from './reminders/reminderService';
import type { SearchDevices } from './search/ports';
import { SearchService } from './search/searchService';

export interface Devices extends FoundationDevices, DownloadDevices, SearchDevices {
  audioEngine: AudioEngine;
  scheduler: Scheduler;
  locator: Locator;
  certificatePress: CertificatePress;
  bookletPress: BookletPress;
  documents: Documents;
}

/** Starts the app's services. Each feature may use the devices and the features before it. */
export async function startServices(devices: Devices) {
  const base = { ...devices, ...(await openFoundation(devices)) };
  const stored = { ...base, ...createDownloadServices(base), bookmarks: new BookmarkService(base) };
  const studying = {
    ...stored,
    playback: new PlaybackService(stored),
    reading: new ReadingService(stored),
    reminders: new ReminderService(stored),
    search: new SearchService(stored),
    certificates: new CertificateService(stored),
  };
  return {
    ...studying,
    pageMoment: new PageMoment(studying),
    notebook: new NotebookService(studying),
    backup: new BackupService(studying),
    eraseEverything: () => eraseEverything(studying),
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
