import type Database from 'better-sqlite3';
import { existsSync } from 'node:fs';

import { CATALOG_LISTS, type CatalogReply } from '@/domain/catalog/schema';

import {
  catalogFileVersion,
  catalogPath,
  queryCatalog,
  selectFiles,
  selectHead,
  type CatalogFiles,
  type CatalogStamp,
  type ItemRow,
} from './catalogFile';

export interface CatalogReader {
  /** Changes with every publish that changed something. Costs one `stat` in between. */
  stamp(): CatalogStamp;
  /** Costs one `stat` between publishes. */
  files(): CatalogFiles;
  /** Everything, or what changed after `since` (ISO), from one publish. */
  read(since?: string): CatalogReply;
  /** Every distinct time at which an item was last changed or removed, oldest first. */
  changeStamps(): string[];
  close(): void;
}

/** Undefined while the folder has no published catalog. Never writes to the folder. */
export function openCatalogReader(dataDir: string): CatalogReader | undefined {
  if (!existsSync(catalogPath(dataDir))) return undefined;

  let known: { version: string; stamp: CatalogStamp; files: CatalogFiles } | undefined;
  function look() {
    const version = catalogFileVersion(dataDir);
    if (known?.version !== version) {
      known = queryCatalog(dataDir, (db) => {
        const { catalogId, syncedAt } = selectHead(db);
        return { version, stamp: { catalogId, syncedAt }, files: selectFiles(db) };
      });
    }
    return known;
  }
  const reader: CatalogReader = {
    stamp: () => look().stamp,
    files: () => look().files,
    read: (since) => queryCatalog(dataDir, (db) => selectReply(db, since)),
    changeStamps: () => queryCatalog(dataDir, selectChangeStamps),
    close() {
      known = undefined;
    },
  };
  // A damaged or newer file is reported now, and not at the first request.
  reader.stamp();
  return reader;
}

function selectReply(db: Database.Database, since?: string): CatalogReply {
  const select = 'SELECT kind, id, updatedAt, fields FROM items';
  const rows = (
    since === undefined
      ? db.prepare(`${select} WHERE fields IS NOT NULL ORDER BY rowid`).all()
      : db
          .prepare(`${select} WHERE updatedAt > ? ORDER BY rowid`)
          .all(new Date(since).toISOString())
  ) as Omit<ItemRow, 'origin'>[];

  const reply: CatalogReply = {
    ...selectHead(db),
    tracks: [],
    sections: [],
    lessons: [],
    books: [],
    videos: [],
    terms: [],
    removed: [],
  };
  for (const { kind, id, updatedAt, fields } of rows) {
    if (fields === null) reply.removed.push({ kind, id });
    else reply[CATALOG_LISTS[kind]].push({ id, ...JSON.parse(fields), updatedAt });
  }
  return reply;
}

function selectChangeStamps(db: Database.Database): string[] {
  return db
    .prepare('SELECT DISTINCT updatedAt FROM items ORDER BY updatedAt')
    .pluck()
    .all() as string[];
}
