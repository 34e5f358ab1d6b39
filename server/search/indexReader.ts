import Database from 'better-sqlite3';

import type { Passage } from '@/domain/search/passages/passage';

import { isCurrentFormat, SELECT_NEXT_WINDOW } from './indexFile';

export interface StoredPassage {
  source: string;
  firstWindow: number;
  passage: Passage;
}

type Row = [source: string, firstWindow: number, spelled: string, rest: string];

export type IndexReader = NonNullable<ReturnType<typeof openIndexReader>>;

/** The questions that an index can answer; or undefined for one of another format. */
export function openIndexReader(file: string) {
  const db = new Database(file, { readonly: true, fileMustExist: true });
  if (!isCurrentFormat(db)) return void db.close();
  // A published index never changes, so one lock serves every read.
  db.pragma('locking_mode = EXCLUSIVE');
  const column = (sql: string) => db.prepare(sql).pluck();
  // One string crosses into JavaScript several times faster than a row for each number.
  const withAll = column('SELECT json_group_array(rowid) FROM windows WHERE windows MATCH ?');
  const holding = column('SELECT firstWindow FROM passages WHERE instr(spelled, ?) LIMIT ?');
  const countOf = column('SELECT windows FROM gramCounts WHERE token = ?');
  const passageAt = db
    .prepare(
      `SELECT source, firstWindow, spelled, rest FROM passages
       WHERE firstWindow <= ? ORDER BY firstWindow DESC LIMIT 1`,
    )
    .raw();

  return {
    windowCount: Number(column(SELECT_NEXT_WINDOW).get() ?? 0),
    /** The first window of each book and lesson, in ascending order. */
    sourceStarts: column('SELECT firstWindow FROM sources ORDER BY 1').all() as number[],
    countOf: (token: string) => Number(countOf.get(token) ?? 0),
    /** In ascending order. A term is a token, or the start of one and a star. */
    windowsWithAll: (terms: string[]) =>
      terms.length > 0 ? (JSON.parse(withAll.get(terms.join(' ')) as string) as number[]) : [],
    /** Reads the passages themselves, so it is for what has no gram: a number, or two letters. */
    windowsHolding: (spelled: string, most: number) => holding.all(spelled, most) as number[],
    passageAt(window: number): StoredPassage {
      const [source, firstWindow, spelled, rest] = passageAt.get(window) as Row;
      return { source, firstWindow, passage: { ...JSON.parse(rest), spelled } as Passage };
    },
    close: () => void db.close(),
  };
}
