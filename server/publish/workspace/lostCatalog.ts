import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { catalogPath } from '../../db/catalogFile';
import { PublishRefusal } from '../findings';
import { hashesPath } from './sourceHashes';
import { OUR_NAME, unusedPath } from './withdrawal';
import { Workspace } from './workspace';

const hasCatalog = ({ dataDir }: Workspace) => existsSync(catalogPath(dataDir));

/** A publish saves its hashes before it converts, and the unused files once it has a catalog. */
function isInFirstPublish(workspace: Workspace): boolean {
  return existsSync(hashesPath(workspace)) && !existsSync(unusedPath(workspace));
}

/** Whether a data folder holds what a finished publish made, but not its catalog. */
export function hasLostCatalog(dataDir: string): boolean {
  const workspace = new Workspace(dataDir);
  const { mediaDir } = workspace;
  if (hasCatalog(workspace) || !existsSync(mediaDir) || isInFirstPublish(workspace)) return false;
  return readdirSync(mediaDir).some((name) => OUR_NAME.test(name));
}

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

/** Keeps that sign true in a restored folder, and in one that starts afresh. */
export async function markStartOfPublish(workspace: Workspace): Promise<void> {
  const record = unusedPath(workspace);
  if (!hasCatalog(workspace)) await rm(record, { force: true });
  else if (!existsSync(record)) await workspace.writeRecord(record, {});
}
