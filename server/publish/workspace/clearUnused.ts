import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import type { ItemRow } from '../../db/catalogFile';
import { originOf } from '../ids/identities';
import { mediaNamesIn, type Workspace } from './workspace';

/** Long enough for a lesson in progress, a paused download and an app that has not synced. */
export const GRACE_DAYS = 7;

const DAY_MS = 86_400_000;
/** Anything else in these folders was put there by someone else. */
const OUR_NAME = /^[0-9a-f]{24}|^\.[0-9a-f-]{36}\.part$/;

const recordSchema = z.record(z.string(), z.number());

function namesUsedBy(rows: ItemRow[]): Set<string> {
  return new Set(
    rows.flatMap((row) => {
      if (row.fields === null) return [];
      const media = mediaNamesIn(JSON.parse(row.fields));
      if (media.length === 0) return [];
      return [...media.map((name) => `media/${name}`), `cache/${originOf(row).contents[0]}`];
    }),
  );
}

/** Deletes the media and cached work that no catalog has used for the grace period. */
export async function clearUnused(
  workspace: Workspace,
  { rows, previousRows, now }: { rows: ItemRow[]; previousRows: ItemRow[]; now: number },
): Promise<void> {
  const recordPath = path.join(workspace.privateDir, 'unused.json');
  const recorded = (await workspace.readRecord(recordPath, recordSchema)) ?? {};
  const [used, usedUntilNow] = [namesUsedBy(rows), namesUsedBy(previousRows)];
  const unusedSince: Record<string, number> = {};

  const folders = { media: workspace.mediaDir, cache: workspace.cacheDir };
  for (const [label, folder] of Object.entries(folders)) {
    for (const name of await readdir(folder)) {
      const key = `${label}/${name}`;
      if (used.has(key) || !OUR_NAME.test(name)) continue;
      const since = usedUntilNow.has(key) ? now : (recorded[key] ?? now);
      if (now - since < GRACE_DAYS * DAY_MS) unusedSince[key] = since;
      else await rm(path.join(folder, name), { recursive: true, force: true });
    }
  }
  await workspace.writeRecord(recordPath, unusedSince);
}
