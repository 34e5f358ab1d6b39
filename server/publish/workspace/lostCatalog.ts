import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { catalogPath } from '../../db/catalogFile';
import { hasCatalog, hasLostCatalog, unusedPath } from '../../db/dataFolder';
import { PublishRefusal } from '../findings';
import type { Workspace } from './workspace';

/** Without the old catalog, every item that was ever replaced or reordered would get a new id. */
export function refuseLostCatalog({ dataDir, mediaDir }: Workspace): void {
  if (!hasLostCatalog(dataDir)) return;
  throw new PublishRefusal(
    [
      `${mediaDir} holds published files, but ${catalogPath(dataDir)} is missing.`,
      "It holds the ids on which learners' progress, marks and certificates hang.",
      '  To keep them:     restore catalog.db from a backup, then publish again.',
      '  To start afresh:  move media/ away, or choose an empty folder with --data. Lessons and',
      '                    books whose files were ever changed will then get new ids.',
    ].join('\n'),
  );
}

/** Sets the files by which a first publish is told from a lost catalog, whatever was restored. */
export async function markStartOfPublish(workspace: Workspace): Promise<void> {
  const record = unusedPath(workspace.dataDir);
  if (!hasCatalog(workspace.dataDir)) await rm(record, { force: true });
  else if (!existsSync(record)) await workspace.writeRecord(record, {});
}
