import type { DownloadService } from '../downloads/downloadService';
import type { Foundation } from '../foundation';
import type { PlaybackService } from '../playback/playbackService';
import type { ReminderService } from '../reminders/reminderService';
import type { Documents } from './documents';

export interface EraseDeps {
  playback: Pick<PlaybackService, 'stop'>;
  downloads: Pick<DownloadService, 'eraseAll'>;
  reminders: Pick<ReminderService, 'cancelAll' | 'state'>;
  documents: Documents;
  storage: Foundation['storage'];
}

/** Tries every step, whichever of them fail. True if nothing of the learner's is left. */
export async function eraseEverything(deps: EraseDeps): Promise<boolean> {
  const { playback, downloads, reminders, documents, storage } = deps;
  const steps = [
    // Stopping saves the position, so the records go last.
    () => playback.stop(),
    () => downloads.eraseAll(),
    () => reminders.cancelAll(),
    () => documents.clearTemporary(),
    () => storage.erase(),
  ];
  const outcomes = await Promise.allSettled(steps.map(async (step) => step()));
  // The reminders tell of a failure through their state.
  return outcomes.every(({ status }) => status === 'fulfilled') && !reminders.state.get().failed;
}
