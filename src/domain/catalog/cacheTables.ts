import { hashText } from '@/core/text/hash';

import {
  CATALOG_LISTS,
  type Book,
  type BriefReply,
  type CatalogReply,
  type Lesson,
  type Section,
  type Term,
  type Track,
  type Video,
} from './schema';
import { packWaveform } from './waveform';

export interface TableItems {
  tracks: Track;
  sections: Section;
  lessons: Lesson;
  books: Book;
  videos: Video;
  terms: Term;
  waveforms: string;
}

export type Table = keyof TableItems;
/** What a reply changes in each table. An item of `undefined` is removed. */
export type TableChanges = { [S in Table]: Map<string, TableItems[S] | undefined> };
export type BriefChanges = Omit<TableChanges, 'terms' | 'waveforms'> & Partial<TableChanges>;

export const CATALOG_PREFIX = 'catalog/';

/** Each table is spread over several keys, since Android cannot read back a value over 2 MB. */
const KEYS_PER_TABLE: Record<Table, number> = {
  tracks: 1,
  sections: 2,
  lessons: 16,
  books: 4,
  videos: 2,
  terms: 64,
  waveforms: 64,
};

export const TABLES = Object.keys(KEYS_PER_TABLE) as Table[];

export function tableKeys(table: Table): string[] {
  return Array.from({ length: KEYS_PER_TABLE[table] }, (_, n) => `${CATALOG_PREFIX}${table}/${n}`);
}

export function tableKeyOf(table: Table, id: string): string {
  return `${CATALOG_PREFIX}${table}/${hashText(id) % KEYS_PER_TABLE[table]}`;
}

const byId = <T extends { id: string }>(items: T[]) =>
  new Map<string, T | undefined>(items.map((item) => [item.id, item]));

export function briefChanges(reply: Omit<BriefReply, 'brief'>): BriefChanges {
  const { tracks, sections, lessons, books, videos } = reply;
  return {
    tracks: byId(tracks),
    sections: byId(sections),
    lessons: byId(lessons),
    books: byId(books),
    videos: byId(videos),
  };
}

export function tableChanges(reply: CatalogReply): TableChanges {
  const changes: TableChanges = {
    ...briefChanges({ ...reply, lessons: reply.lessons.map(({ waveform, ...lesson }) => lesson) }),
    terms: byId(reply.terms),
    waveforms: new Map(reply.lessons.map(({ id, waveform }) => [id, packWaveform(waveform)])),
  };
  for (const { kind, id } of reply.removed) {
    const table = changes[CATALOG_LISTS[kind]];
    if (table.has(id)) continue;
    table.set(id, undefined);
    if (kind === 'lesson') changes.waveforms.set(id, undefined);
  }
  return changes;
}

export function withChanges<T>(
  items: Iterable<[string, T]> | undefined,
  changes: Iterable<[string, T | undefined]>,
): Map<string, T> {
  const result = new Map(items);
  for (const [id, item] of changes) {
    if (item === undefined) result.delete(id);
    else result.set(id, item);
  }
  return result;
}
