import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';

import {
  CATALOG_FORMAT,
  CATALOG_TABLES,
  catalogPath,
  queryCatalog,
  selectHead,
  type CatalogHead,
  type ItemRow,
} from './catalogFile';

/** All that the database holds, removed items included. */
export interface StoredCatalog extends CatalogHead {
  rows: ItemRow[];
}

export function loadCatalog(dataDir: string): StoredCatalog | undefined {
  if (!existsSync(catalogPath(dataDir))) return undefined;
  return queryCatalog(dataDir, (db) => ({
    ...selectHead(db),
    rows: db
      .prepare('SELECT kind, id, updatedAt, fields, origin FROM items ORDER BY rowid')
      .all() as ItemRow[],
  }));
}

/** The bytes of a whole catalog.db, for the publisher to put in the old one's place. */
export function serializeCatalog({ catalogId, syncedAt, sample, rows }: StoredCatalog): Buffer {
  const db = new Database(':memory:');
  try {
    db.pragma(`user_version = ${CATALOG_FORMAT}`);
    db.exec(CATALOG_TABLES);
    db.prepare('INSERT INTO catalog VALUES (?, ?, ?)').run(catalogId, syncedAt, Number(sample));
    const insert = db.prepare(
      'INSERT INTO items VALUES (@kind, @id, @updatedAt, @fields, @origin)',
    );
    db.transaction(() => rows.forEach((row) => insert.run(row)))();
    return db.serialize();
  } finally {
    db.close();
  }
}
