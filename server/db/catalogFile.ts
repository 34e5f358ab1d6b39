import Database from 'better-sqlite3';
import { statSync } from 'node:fs';
import path from 'node:path';

import type { CatalogKind } from '@/domain/catalog/schema';

export const CATALOG_FORMAT = 2;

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
  CREATE TABLE files (field TEXT PRIMARY KEY, url TEXT NOT NULL);
  CREATE TABLE withdrawn (name TEXT PRIMARY KEY, expiresAt INTEGER NOT NULL);
`;

export interface CatalogStamp {
  catalogId: string;
  syncedAt: string;
}

export interface CatalogHead extends CatalogStamp {
  sample: boolean;
}

/** Media that belongs to the whole catalog, and that `/catalog` does not name. */
export interface CatalogFiles {
  searchUrl?: string;
}

/** For each unused name directly under media/, when it stops being served, in epoch ms. */
export type Withdrawn = Record<string, number>;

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

/** Differs whenever the file has been replaced. */
export function catalogFileVersion(dataDir: string): string {
  const { ino, size, ctimeMs } = statSync(catalogPath(dataDir));
  return `${ino}:${size}:${ctimeMs}`;
}

const formatOf = (db: Database.Database) => Number(db.pragma('user_version', { simple: true }));

/**
 * Runs `query` on one version of the catalog. A publish replaces the file and never writes into
 * it, so there is no journal to recover. It is closed at once: Windows cannot replace an open file.
 */
export function queryCatalog<T>(dataDir: string, query: (db: Database.Database) => T): T {
  const file = catalogPath(dataDir);
  let db: Database.Database | undefined;
  try {
    db = new Database(file, { readonly: true, fileMustExist: true });
    if (formatOf(db) > CATALOG_FORMAT) {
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

/** Format 1 lacks these tables, and reads as if they were empty. */
function selectPairs<Value>(db: Database.Database, table: 'files' | 'withdrawn') {
  const rows = formatOf(db) < 2 ? [] : db.prepare(`SELECT * FROM ${table}`).raw().all();
  return Object.fromEntries(rows as [string, Value][]);
}

export const selectFiles = (db: Database.Database): CatalogFiles =>
  selectPairs<string>(db, 'files');

export const selectWithdrawn = (db: Database.Database): Withdrawn =>
  selectPairs<number>(db, 'withdrawn');
