import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import type { ItemRow } from '../../db/catalogFile';
import type { StoredCatalog } from '../../db/catalogStore';
import { OUR_NAME, unusedPath } from '../../db/dataFolder';
import { originOf } from '../ids/identities';
import { mediaNamesIn, type Workspace } from './workspace';

/** Long enough for a lesson in progress, a paused download and an app that has not synced. */
export const GRACE_DAYS = 7;

const GRACE_MS = GRACE_DAYS * 86_400_000;

const unusedSchema = z.record(z.string(), z.number());

const published = (rows: ItemRow[]) => rows.filter((row) => row.fields !== null);

function mediaUsedBy(catalog: StoredCatalog | undefined): Set<string> {
  const items = published(catalog?.rows ?? []).map((row) => JSON.parse(row.fields!) as object);
  return new Set([...items, catalog?.files ?? {}].flatMap(mediaNamesIn));
}

async function unusedIn(folder: string, used: Set<string>): Promise<string[]> {
  return (await readdir(folder)).filter((name) => OUR_NAME.test(name) && !used.has(name));
}

/** For a dry run: the URLs that are withdrawn already, and those of the items that are removed. */
export function purgeableUrls(stored: StoredCatalog | undefined, removals: ItemRow[]): string[] {
  const gone = new Set(removals);
  const kept = mediaUsedBy(
    stored && { ...stored, rows: stored.rows.filter((it) => !gone.has(it)) },
  );
  const names = [...Object.keys(stored?.withdrawn ?? {}), ...mediaUsedBy(stored)];
  return names.filter((name) => !kept.has(name)).map((name) => `/media/${name}`);
}

/** What becomes of the media and cached work that a new catalog no longer uses. */
export class Withdrawal {
  constructor(
    private readonly workspace: Workspace,
    private readonly stored: StoredCatalog | undefined,
    private readonly options: { now: number; purge?: boolean },
  ) {}

  /** The catalog, with the time at which each unused name in media/ stops being served. */
  async withExpiries(catalog: StoredCatalog): Promise<StoredCatalog> {
    const { now, purge } = this.options;
    const unusedSince = await this.readUnused();
    const usedUntilNow = mediaUsedBy(this.stored);
    const ownUntilNow = mediaNamesIn(this.stored?.files ?? {});
    const expiryOf = (name: string) => {
      if (purge) return now;
      // No app asks for the search index, which need only outlast the searches under way.
      if (ownUntilNow.includes(name)) return now + 1;
      if (usedUntilNow.has(name)) return now + GRACE_MS;
      return this.stored?.withdrawn[name] ?? (unusedSince[`media/${name}`] ?? now) + GRACE_MS;
    };
    const used = mediaUsedBy(catalog);
    // What was deleted here stays listed, since a server that this folder is copied to may have it.
    const earlier = Object.entries(this.stored?.withdrawn ?? {}).filter(
      ([name]) => !used.has(name),
    );
    const names = await unusedIn(this.workspace.mediaDir, used);
    const withdrawn = Object.fromEntries([
      ...earlier,
      ...names.map((name) => [name, expiryOf(name)]),
    ]);
    return { ...catalog, withdrawn };
  }

  /** Deletes what has expired under a committed catalog, and gives the URLs that it had. */
  async clear({ withdrawn, rows }: StoredCatalog): Promise<string[]> {
    await this.clearCache(rows);
    const urls: string[] = [];
    for (const [name, expiresAt] of Object.entries(withdrawn)) {
      const target = path.join(this.workspace.mediaDir, name);
      if (expiresAt > this.options.now || !existsSync(target)) continue;
      const within = await readdir(target).catch(() => undefined);
      await rm(target, { recursive: true, force: true });
      if (name.startsWith('.')) continue;
      urls.push(...(within?.map((file) => `/media/${name}/${file}`) ?? [`/media/${name}`]));
    }
    return urls;
  }

  private async clearCache(rows: ItemRow[]): Promise<void> {
    const { now, purge } = this.options;
    const { cacheDir } = this.workspace;
    const recorded = await this.readUnused();
    const used = new Set(published(rows).flatMap((row) => originOf(row).contents));
    const unusedSince: Record<string, number> = {};
    for (const name of await unusedIn(cacheDir, used)) {
      const since = recorded[`cache/${name}`] ?? now;
      if (!purge && now - since < GRACE_MS) unusedSince[`cache/${name}`] = since;
      else await rm(path.join(cacheDir, name), { recursive: true, force: true });
    }
    await this.workspace.writeRecord(unusedPath(this.workspace.dataDir), unusedSince);
  }

  private async readUnused() {
    return (
      (await this.workspace.readRecord(unusedPath(this.workspace.dataDir), unusedSchema)) ?? {}
    );
  }
}
