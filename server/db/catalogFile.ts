import Database from 'better-sqlite3';
import path from 'node:path';

import type { CatalogKind } from '@/domain/catalog/schema';

export const CATALOG_FORMAT = 1;

export const CATALOG_TABLES = `
  CREATE TABLE catalog (catalogId TEXT NOT NULL, syncedAt TEXT NOT NULL, sample INTEGER NOT NULL);
  CREATE TABLE items (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fields TEXT,
    origin TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
  CREATE INDEX itemsByUpdate ON items (updatedAt);
`;

export interface CatalogStamp {
  catalogId: string;
  syncedAt: string;
}

export interface CatalogHead extends CatalogStamp {
  sample: boolean;
}

export interface ItemRow {
  kind: CatalogKind;
  id: string;
  updatedAt: string;
  /** JSON: the item as served, without `id` and `updatedAt`. Null once it has been removed. */
  fields: string | null;
  /** JSON, never served: how the publisher knows the item again. */
  origin: string;
}

export function catalogPath(dataDir: string): string {
  return path.join(dataDir, 'catalog.db');
}

export function mediaPath(dataDir: string): string {
  return path.join(dataDir, 'media');
}

/**
 * Runs `query` on one version of the catalog. A publish replaces the file and never writes into
 * it, so there is no journal to recover. It is closed at once: Windows cannot replace an open file.
 */
export function queryCatalog<T>(dataDir: string, query: (db: Database.Database) => T): T {
  const file = catalogPath(dataDir);
  let db: Database.Database | undefined;
  try {
    db = new Database(file, { readonly: true, fileMustExist: true });
    const format = Number(db.pragma('user_version', { simple: true }));
    if (format > CATALOG_FORMAT) {
      throw new Error(`${file} was written by a newer version of durus. Update durus to read it.`);
    }
    return query(db);
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new Error(
      `${file} cannot be read (${error.message}). Check its permissions, or restore it from a backup.`,
      { cause: error },
    );
  } finally {
    db?.close();
  }
}

export function selectHead(db: Database.Database): CatalogHead {
  const head = db.prepare('SELECT catalogId, syncedAt, sample FROM catalog').get() as CatalogHead;
  return { ...head, sample: Boolean(head.sample) };
}
