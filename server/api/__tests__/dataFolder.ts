import Database from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WAVEFORM_PEAKS, type CatalogKind } from '@/domain/catalog/schema';

import { CATALOG_FORMAT, CATALOG_TABLES, catalogPath } from '../../db/catalogFile';

export interface Row {
  kind: CatalogKind;
  id: string;
  updatedAt: string;
  /** Null for a removed item. */
  fields: object | null;
}

export const day = (n: number) => new Date(Date.UTC(2026, 0, n)).toISOString();

/** Its name and peaks are pseudo-random, so that it compresses no better than a real lesson. */
export function lessonRow(n: number, updatedAt: string): Row {
  const noise = createHash('shake256', { outputLength: WAVEFORM_PEAKS }).update(`${n}`).digest();
  const fields = {
    sectionId: `section-${Math.floor(n / 50)}`,
    title: `شرح الكتاب، الدرس ${n}`,
    order: n % 50,
    durationSec: 1800 + noise[0],
    audioUrl: `/media/${noise.toString('hex', 0, 16)}.mp3`,
    sizeBytes: 9_000_000 + noise.readUInt16LE(1),
    waveform: Array.from(noise, (byte) => (byte % 101) / 100),
    termIds: [],
  };
  return { kind: 'lesson', id: `lesson-${n}`, updatedAt, fields };
}

export const lessonRows = (count: number, updatedAt: string) =>
  Array.from({ length: count }, (_, n) => lessonRow(n, updatedAt));

/** Replaces a folder's catalog as a publish does, without the minutes of encoding. */
export function writeCatalog(dataDir: string, rows: Row[], catalogId = 'library') {
  mkdirSync(dataDir, { recursive: true });
  const draft = path.join(dataDir, 'draft.db');
  const db = new Database(draft);
  db.pragma(`user_version = ${CATALOG_FORMAT}`);
  db.transaction(() => {
    db.exec(CATALOG_TABLES);
    const syncedAt = rows.map((row) => row.updatedAt).reduce((a, b) => (a > b ? a : b), day(1));
    const sample = Number(catalogId === 'sample');
    db.prepare('INSERT INTO catalog VALUES (?, ?, ?)').run(catalogId, syncedAt, sample);
    const insert = db.prepare("INSERT INTO items VALUES (?, ?, ?, ?, '{}')");
    for (const { kind, id, updatedAt, fields } of rows) {
      insert.run(kind, id, updatedAt, fields && JSON.stringify(fields));
    }
  })();
  db.close();
  renameSync(draft, catalogPath(dataDir));
}

export function writeFiles(folder: string, files: Record<string, string | Buffer>) {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
}
