import Database from 'better-sqlite3';

import { gramsIn } from '@/domain/search/grams';
import { windowsOf, type Passage } from '@/domain/search/passages/passage';

import {
  INDEX_FORMAT,
  INDEX_TABLES,
  isCurrentFormat,
  SELECT_NEXT_WINDOW,
  tokensOf,
} from './indexFile';

export interface IndexSource {
  id: string;
  urls: string;
  read(): Promise<Iterable<Passage[]>>;
}

const selectSources = (db: Database.Database) =>
  new Map(db.prepare('SELECT id, urls FROM sources').raw().all() as [string, string][]);

/** The URLs of each source in an index; or undefined for one that is missing, damaged or outdated. */
export function indexedSources(file: string): Map<string, string> | undefined {
  let db: Database.Database | undefined;
  try {
    db = new Database(file, { readonly: true, fileMustExist: true });
    return isCurrentFormat(db) ? selectSources(db) : undefined;
  } catch (error) {
    if (error instanceof Database.SqliteError) return undefined;
    throw error;
  } finally {
    db?.close();
  }
}

/** Makes the index in `draft`, a new file or a copy of the last one, hold just `sources`. */
export async function writeIndex(draft: string, sources: IndexSource[]): Promise<void> {
  const db = new Database(draft);
  try {
    // A draft that is cut short is thrown away, and a whole one is flushed when it gets its name.
    db.exec('PRAGMA page_size = 16384; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    if (!isCurrentFormat(db)) db.exec(`${INDEX_TABLES} PRAGMA user_version = ${INDEX_FORMAT}`);
    const held = selectSources(db);
    const wanted = new Map(sources.map(({ id, urls }) => [id, urls]));
    db.exec('BEGIN');
    for (const [id, urls] of held) if (wanted.get(id) !== urls) remove(db, id);
    for (const source of sources) {
      if (held.get(source.id) !== source.urls) add(db, source, await source.read());
    }
    countGrams(db);
    db.exec('COMMIT');
    // Besides saving room, this leaves no trace of a text that was withdrawn.
    db.exec('VACUUM');
  } finally {
    db.close();
  }
}

function remove(db: Database.Database, id: string): void {
  const select = db.prepare('SELECT firstWindow, windows FROM passages WHERE source = ?').raw();
  const removeWindow = db.prepare('DELETE FROM windows WHERE rowid = ?');
  for (const [first, count] of select.all(id) as [number, number][]) {
    for (let n = 0; n < count; n++) removeWindow.run(first + n);
  }
  db.prepare('DELETE FROM passages WHERE source = ?').run(id);
  db.prepare('DELETE FROM sources WHERE id = ?').run(id);
}

function add(db: Database.Database, { id, urls }: IndexSource, batches: Iterable<Passage[]>): void {
  const addPassage = db.prepare('INSERT INTO passages VALUES (?, ?, ?, ?, ?)');
  const addWindow = db.prepare('INSERT INTO windows (rowid, grams) VALUES (?, ?)');
  let next = Number(db.prepare(SELECT_NEXT_WINDOW).pluck().get() ?? 1);
  db.prepare('INSERT INTO sources VALUES (?, ?, ?)').run(id, urls, next);
  for (const batch of batches) {
    for (const passage of batch) {
      const { spelled, ...rest } = passage;
      const windows = windowsOf(passage);
      addPassage.run(next, windows.length, id, spelled, JSON.stringify(rest));
      for (const window of windows) {
        // One more letter lets the last three begin a gram, by which a short word is found.
        const grams = gramsIn(`${spelled.slice(window.start, window.end)}a`);
        addWindow.run(next++, tokensOf(grams));
      }
    }
  }
}

function countGrams(db: Database.Database): void {
  db.exec(`
    INSERT INTO windows (windows) VALUES ('optimize');
    CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab (main, windows, row);
    DELETE FROM gramCounts;
    INSERT INTO gramCounts SELECT term, doc FROM temp.vocabulary;
  `);
}
