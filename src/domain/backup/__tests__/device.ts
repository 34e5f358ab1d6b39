import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MemoryDocuments } from '@test/rules/memoryDocuments';
import { World } from '@test/rules/world';

import { BookmarkService } from '../../bookmarks/bookmarkService';
import { BackupService } from '../backupService';

export const VERSION_1 = readFileSync(path.join(__dirname, 'fixtures/backup-v1.json'), 'utf8');

let devices = 0;

/** A phone of its own, whose ids are no other's. */
export async function aDevice(world = new World()) {
  const name = `d${++devices}`;
  let ids = 0;
  const app = await world.launch();
  // The services share the object that they were given.
  for (const deps of [app, app.activity['deps']]) deps.newId = () => `${name}-${++ids}`;
  const documents = new MemoryDocuments();
  const backup = new BackupService({ ...app, documents, playback: { pause() {} } });
  return {
    ...app,
    bookmarks: new BookmarkService(app),
    world,
    documents,
    backup,
    backUp: async () => (await backup.create()).content as string,
    restore(text: string | undefined) {
      documents.picked = text;
      return backup.restore();
    },
  };
}
