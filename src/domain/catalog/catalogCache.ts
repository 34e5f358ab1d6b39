import { z } from 'zod';

import { groupBy } from '@/core/groupBy';

import type { Entry, KeyValueStore } from '../storage/ports';
import {
  CATALOG_PREFIX,
  tableKeyOf,
  tableKeys,
  TABLES,
  withChanges,
  type BriefChanges,
  type Table,
  type TableItems,
} from './cacheTables';
import type { CatalogItems } from './catalog';

const HEAD_KEY = `${CATALOG_PREFIX}head`;
/** What the app can do without: it still lists and plays every lesson. */
const BULKY_KEYS = new Set([...tableKeys('terms'), ...tableKeys('waveforms')]);
/** Characters. At two bytes each, a quarter of the room that the Android build asks for. */
export const CACHE_BUDGET = 16_000_000;

const headSchema = z.object({
  v: z.literal(1),
  catalogId: z.string(),
  /** Null where part of the cache is missing, so that the next sync fetches everything. */
  syncedAt: z.string().nullable(),
  sample: z.boolean(),
  /** Which fields the app knew when it stored this. Release 1.0.0 did not say. */
  schema: z.number().optional(),
  arrivals: z.record(z.string(), z.number()).optional(),
  sizes: z.record(z.string(), z.number()),
});

type Head = z.infer<typeof headSchema>;
export type CatalogStamp = Omit<Head, 'v' | 'sizes'>;

/** The catalog on the device. What cannot be stored stays in memory until it can. */
export class CatalogCache {
  private readonly unstored = new Map<string, string>();
  private head?: Head;

  constructor(private readonly store: KeyValueStore) {}

  /** Undefined where there is no cache, or a damaged one: the server has it all. */
  async load(): Promise<{ stamp: CatalogStamp; items: CatalogItems } | undefined> {
    try {
      const [[head], tracks, sections, lessons, books, videos] = await Promise.all([
        this.store.read([HEAD_KEY]),
        this.readTable('tracks'),
        this.readTable('sections'),
        this.readTable('lessons'),
        this.readTable('books'),
        this.readTable('videos'),
      ]);
      this.head = headSchema.parse(JSON.parse(head ?? ''));
      return { stamp: this.head, items: { tracks, sections, lessons, books, videos } };
    } catch {
      return undefined;
    }
  }

  /** Rejects where part of the table is missing or damaged. */
  async readTable<S extends Table>(table: S, keys = tableKeys(table)) {
    return new Map((await this.readKeys<TableItems[S]>(keys)).flat());
  }

  /** Rejects, having changed nothing, where a part that the changes touch cannot be read. */
  async apply(changes: BriefChanges, stamp: CatalogStamp, { replace }: { replace: boolean }) {
    const written = await Promise.all(
      TABLES.map(async (table) => {
        const changed: Map<string, unknown> | undefined = changes[table];
        if (!changed) return [];
        const byKey = groupBy(changed, ([id]) => tableKeyOf(table, id));
        const keys = replace ? tableKeys(table) : [...byKey.keys()];
        const before = replace ? [] : await this.readKeys(keys);
        return keys.map((key, i) => {
          const items = withChanges(before[i], byKey.get(key) ?? []);
          return [key, JSON.stringify([...items])] as const;
        });
      }),
    );
    for (const [key, text] of written.flat()) this.unstored.set(key, text);
    await this.persist(stamp).catch(() => undefined);
  }

  /** Makes room in a full store for the learner's own records. */
  async dropBulkyParts(): Promise<void> {
    // Removing first: a full store may refuse even to rewrite the head.
    await this.store.change([], () => [[...BULKY_KEYS].map((key) => [key, undefined])]);
    if (this.head) await this.write([], { ...this.head, syncedAt: null });
  }

  private async persist(stamp: CatalogStamp): Promise<void> {
    const sizes = { ...this.head?.sizes };
    for (const [key, text] of this.unstored) sizes[key] = text.length;
    const total = (keys: string[]) => keys.reduce((sum, key) => sum + (sizes[key] ?? 0), 0);
    const keys = Object.keys(sizes);
    const head: Head = { v: 1, ...stamp, sizes };
    if (total(keys) <= CACHE_BUDGET) return this.write([...this.unstored], head);
    if (total(keys.filter((key) => !BULKY_KEYS.has(key))) > CACHE_BUDGET) return;
    const essentials = [...this.unstored].filter(([key]) => !BULKY_KEYS.has(key));
    await this.write(essentials, { ...head, syncedAt: null });
  }

  /** The head goes last: if the write is cut short, the next sync asks for the same changes. */
  private async write(entries: Entry[], head: Head): Promise<void> {
    await this.store.change([], () => [entries, [[HEAD_KEY, JSON.stringify(head)]]]);
    this.head = head;
    for (const [key] of entries) this.unstored.delete(key);
  }

  private async readKeys<T = unknown>(keys: string[]): Promise<[string, T][][]> {
    const held = keys.map((key) => this.unstored.get(key));
    const stored = held.includes(undefined) ? await this.store.read(keys) : [];
    return keys.map((_, i) => JSON.parse(held[i] ?? stored[i] ?? '') as [string, T][]);
  }
}
