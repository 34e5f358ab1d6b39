import type Database from 'better-sqlite3';

import { GRAM_LETTERS, LETTER_BITS } from '@/domain/search/grams';

/**
 * Raise it with any change to these tables, or to how text is spelled and cut into passages.
 * An index of another format is not searched, and the next publish builds it anew.
 */
export const INDEX_FORMAT = 1;

export const INDEX_TABLES = `
  -- A book or lesson, with the media that its text was read from.
  CREATE TABLE sources (id TEXT PRIMARY KEY, urls TEXT NOT NULL, firstWindow INTEGER NOT NULL) WITHOUT ROWID;
  -- Its windows are numbered on from firstWindow. "rest" is JSON: the passage's other fields.
  CREATE TABLE passages (
    firstWindow INTEGER PRIMARY KEY,
    windows INTEGER NOT NULL,
    source TEXT NOT NULL,
    spelled TEXT NOT NULL,
    rest TEXT NOT NULL
  );
  CREATE INDEX passagesBySource ON passages (source);
  -- A row for each window, whose words are its grams.
  CREATE VIRTUAL TABLE windows USING fts5 (
    grams, content = '', contentless_delete = 1, detail = none, tokenize = ascii
  );
  -- FTS5 can count a gram's windows only by reading them all.
  CREATE TABLE gramCounts (token TEXT PRIMARY KEY, windows INTEGER NOT NULL) WITHOUT ROWID;
`;

export const SELECT_NEXT_WINDOW =
  'SELECT firstWindow + windows FROM passages ORDER BY firstWindow DESC LIMIT 1';

export const isCurrentFormat = (db: Database.Database) =>
  db.pragma('user_version', { simple: true }) === INDEX_FORMAT;

const SYMBOLS = Buffer.from('0123456789abcdefghijklmnopqrstuv');

/** A word for each gram, with a character for each letter. Only these reach FTS5, so a query is never syntax. */
export function tokensOf(grams: number[]): string {
  const text = Buffer.alloc(grams.length * (GRAM_LETTERS + 1), ' ');
  grams.forEach((gram, n) => {
    for (let letter = GRAM_LETTERS - 1; letter >= 0; letter--, gram >>= LETTER_BITS) {
      text[n * (GRAM_LETTERS + 1) + letter] = SYMBOLS[gram % SYMBOLS.length]!;
    }
  });
  return text.toString('latin1', 0, text.length - 1);
}
