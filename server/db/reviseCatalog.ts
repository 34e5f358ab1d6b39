import { randomUUID } from 'node:crypto';

import type { CatalogFiles, ItemRow } from './catalogFile';
import type { StoredCatalog } from './catalogStore';

export type WantedItem = Omit<ItemRow, 'updatedAt'>;

export interface Revision {
  catalog: StoredCatalog;
  added: number;
  updated: number;
  removed: number;
}

type ItemKey = Pick<ItemRow, 'kind' | 'id'>;

const keyOf = ({ kind, id }: ItemKey) => `${kind}/${id}`;

/** The published items of `previous` that `wanted` no longer has. */
export function droppedRows(previous: StoredCatalog | undefined, wanted: ItemKey[]): ItemRow[] {
  const kept = new Set(wanted.map(keyOf));
  return previous?.rows.filter((row) => row.fields !== null && !kept.has(keyOf(row))) ?? [];
}

/** Later than every stamp handed out, even if the clock has been set back. */
export function nextStamp(previous: StoredCatalog | undefined, now: number): string {
  const earliest = previous ? Date.parse(previous.syncedAt) + 1 : 0;
  return new Date(Math.max(now, earliest)).toISOString();
}

/**
 * The catalog that holds `wanted`, where only what learners can see change gets a new stamp.
 * Removed items stay as rows without fields, so that a sync of any age hears of them.
 */
export function reviseCatalog(
  previous: StoredCatalog | undefined,
  wanted: WantedItem[],
  { sample, now, files = {} }: { sample: boolean; now: number; files?: CatalogFiles },
): Revision {
  const stamp = nextStamp(previous, now);
  const unmatched = new Map(previous?.rows.map((row) => [keyOf(row), row]));
  const counts = { added: 0, updated: 0, removed: 0 };

  const rows = wanted.map((item): ItemRow => {
    const old = unmatched.get(keyOf(item));
    unmatched.delete(keyOf(item));
    if (old?.fields === item.fields) return { ...item, updatedAt: old.updatedAt };
    counts[old?.fields ? 'updated' : 'added']++;
    return { ...item, updatedAt: stamp };
  });
  for (const old of unmatched.values()) {
    if (old.fields !== null) counts.removed++;
    rows.push(old.fields === null ? old : { ...old, fields: null, updatedAt: stamp });
  }

  const same = previous?.sample === sample && counts.added + counts.updated + counts.removed === 0;
  const catalogId = previous?.catalogId ?? randomUUID();
  const syncedAt = same ? previous.syncedAt : stamp;
  return { catalog: { catalogId, syncedAt, sample, rows, files, withdrawn: {} }, ...counts };
}
