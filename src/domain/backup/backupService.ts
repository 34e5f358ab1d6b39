import { strings } from '@/core/strings';

import { localDate } from '../activity/dates';
import type { Foundation } from '../foundation';
import { collectionOf, type LearnerRecords } from '../learnerRecords';
import type { PlaybackService } from '../playback/playbackService';
import { Single } from '../storage/single';
import type { Documents, OutgoingDocument, PickedDocument } from './documents';
import {
  BACKED_UP,
  BACKUP_LIMIT_BYTES,
  listsOf,
  parseBackup,
  writeBackup,
  type BackupContent,
  type BackupProblem,
} from './format';
import { fajrLacksCoordinates, mergeBackup } from './restore';

type RestoreProblem = BackupProblem | 'too-large' | 'unreadable' | 'unsaved';
export type RestoreOutcome =
  { problem: RestoreProblem } | { changed: boolean; newBookmarks: number; fajrOff: boolean };

type Deps = Foundation & { documents: Documents; playback: Pick<PlaybackService, 'pause'> };

export class BackupService {
  constructor(private readonly deps: Deps) {}

  /** Rejects rather than leave out what could not be read from the store. */
  async create(): Promise<OutgoingDocument> {
    const { records, storage, clock } = this.deps;
    await loadAll(records);
    const setAside = (await storage.readSetAside()).map(([key, text]) => ({ key, text }));
    const lists = listsOf((name) => {
      const held = records[name];
      return held instanceof Single ? [held.get()] : held.get().values();
    });
    const content = { ...lists, setAside };
    return {
      name: strings.backup.fileName(localDate(clock.now())),
      mimeType: 'application/json',
      content: writeBackup(content, new Date(clock.now()).toISOString()),
    };
  }

  /** Nothing changes unless the whole file is sound. Undefined where the learner picked none. */
  async restore(onPicked?: () => void): Promise<RestoreOutcome | undefined> {
    const { documents, records, storage } = this.deps;
    const erased = storage.watchForErasure();
    let backup: BackupContent | RestoreProblem;
    try {
      const file = await documents.pick();
      if (!file) return undefined;
      onPicked?.();
      backup = await read(file);
      await loadAll(records);
    } catch {
      backup = 'unreadable';
    }
    if (typeof backup === 'string') return { problem: backup };
    return erased() ? undefined : this.take(backup);
  }

  private async take(backup: BackupContent): Promise<RestoreOutcome> {
    const { records, storage, playback } = this.deps;
    // A lesson that played on would save its own second over the restored one.
    playback.pause();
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

function loadAll(records: LearnerRecords) {
  return Promise.all(BACKED_UP.map((name) => collectionOf(records, name).load()));
}

async function read(file: PickedDocument): Promise<BackupContent | RestoreProblem> {
  return file.sizeBytes > BACKUP_LIMIT_BYTES ? 'too-large' : parseBackup(await file.text());
}
