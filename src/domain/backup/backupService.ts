import { strings } from '@/core/strings';

import { localDate } from '../activity/dates';
import type { Foundation } from '../foundation';
import type { Documents, OutgoingDocument, PickedDocument } from './documents';
import {
  BACKUP_LIMIT_BYTES,
  parseBackup,
  writeBackup,
  type BackupContent,
  type BackupProblem,
} from './format';
import { portable } from './portable';
import { fajrLacksCoordinates, mergeBackup } from './restore';

type RestoreProblem = BackupProblem | 'too-large' | 'unreadable' | 'unsaved';
export type RestoreOutcome =
  { problem: RestoreProblem } | { changed: boolean; newBookmarks: number; fajrOff: boolean };

export class BackupService {
  private erasures = 0;

  constructor(private readonly deps: Foundation & { documents: Documents }) {
    deps.storage.erasing.subscribe(() => this.erasures++);
  }

  /** Rejects rather than leave out what could not be read from the store. */
  async create(): Promise<OutgoingDocument> {
    const { records, storage, clock } = this.deps;
    await records.bookmarks.load();
    const setAside = (await storage.readSetAside()).map(([key, text]) => ({ key, text }));
    const content = portable({
      bookmarks: records.bookmarks.get().values(),
      progress: records.progress.get().values(),
      reading: records.reading.get().values(),
      days: records.days.get().values(),
      certificates: records.certificates.get().values(),
      reminders: records.reminders.get().values(),
      listening: records.listening.get(),
      settings: records.settings.get(),
      fajr: records.fajr.get(),
      setAside,
    });
    return {
      name: strings.backup.fileName(localDate(clock.now())),
      mimeType: 'application/json',
      content: writeBackup(content, new Date(clock.now()).toISOString()),
    };
  }

  /** Nothing changes unless the whole file is sound. Undefined where the learner picked none. */
  async restore(onPicked?: () => void): Promise<RestoreOutcome | undefined> {
    const { documents, records } = this.deps;
    const { erasures } = this;
    let backup: BackupContent | RestoreProblem;
    try {
      const file = await documents.pick();
      if (!file) return undefined;
      onPicked?.();
      backup = await read(file);
      await records.bookmarks.load();
    } catch {
      backup = 'unreadable';
    }
    if (typeof backup === 'string') return { problem: backup };
    return erasures === this.erasures ? this.take(portable(backup)) : undefined;
  }

  private async take(backup: BackupContent): Promise<RestoreOutcome> {
    const { records, storage } = this.deps;
    const before = records.bookmarks.get().size;
    const fajrOff = fajrLacksCoordinates(this.deps, backup);
    const changed = mergeBackup(this.deps, backup) > 0;
    const newBookmarks = records.bookmarks.get().size - before;
    const saved = await Promise.all([storage.save(), this.keepAside(backup.setAside)]);
    return saved.includes(false) ? { problem: 'unsaved' } : { changed, newBookmarks, fajrOff };
  }

  /** So that the next backup holds them too. */
  private async keepAside(setAside: BackupContent['setAside']): Promise<boolean> {
    if (setAside.length === 0) return true;
    return this.deps.store
      .change(
        setAside.map(({ key }) => key),
        (stored) => [setAside.map(({ key, text }, i) => [key, stored[i] ?? text])],
      )
      .then(
        () => true,
        () => false,
      );
  }
}

async function read(file: PickedDocument): Promise<BackupContent | RestoreProblem> {
  return file.sizeBytes > BACKUP_LIMIT_BYTES ? 'too-large' : parseBackup(await file.text());
}
