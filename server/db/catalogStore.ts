import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';

import {
  CATALOG_FORMAT,
  CATALOG_TABLES,
  catalogPath,
  queryCatalog,
  selectFiles,
  selectHead,
  selectWithdrawn,
  type CatalogFiles,
  type CatalogHead,
  type ItemRow,
  type Withdrawn,
} from './catalogFile';

/** All that the database holds, removed items included. */
export interface StoredCatalog extends CatalogHead {
  rows: ItemRow[];
  files: CatalogFiles;
  withdrawn: Withdrawn;
}

export function loadCatalog(dataDir: string): StoredCatalog | undefined {
  if (!existsSync(catalogPath(dataDir))) return undefined;
  return queryCatalog(dataDir, (db) => ({
    ...selectHead(db),
    rows: db
      .prepare('SELECT kind, id, updatedAt, fields, origin FROM items ORDER BY rowid')
      .all() as ItemRow[],
    files: selectFiles(db),
    withdrawn: selectWithdrawn(db),
  }));
}

/** The bytes of a whole catalog.db, for the publisher to put in the old one's place. */
export function serializeCatalog(catalog: StoredCatalog): Buffer {
  const { catalogId, syncedAt, sample, rows } = catalog;
  const db = new Database(':memory:');
  try {
    db.pragma(`user_version = ${CATALOG_FORMAT}`);
    db.exec(CATALOG_TABLES);
    db.prepare('INSERT INTO catalog VALUES (?, ?, ?)').run(catalogId, syncedAt, Number(sample));
    const insert = db.prepare(
      'INSERT INTO items VALUES (@kind, @id, @updatedAt, @fields, @origin)',
    );
    db.transaction(() => rows.forEach((row) => insert.run(row)))();
    for (const table of ['files', 'withdrawn'] as const) {
      const insertPair = db.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
      for (const pair of Object.entries(catalog[table])) insertPair.run(pair);
    }
    return db.serialize();
  } finally {
    db.close();
  }
}
