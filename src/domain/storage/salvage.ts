import type { KeyValueStore, RecordMirror } from './ports';
import { asideEntry, decodeRecord, standInKey, type RecordKind } from './recordFormat';

/** Absent only from a store that is new, or that the system has wiped. */
const INTACT_KEY = 'store/intact';

/** Refills a wiped store from the mirror. True if there was anything to bring back. */
export async function recoverFromMirror(store: KeyValueStore, mirror: RecordMirror) {
  const [intact] = await store.read([INTACT_KEY]);
  if (intact) return false;
  const copies = await mirror.readAll();
  await store.change(
    copies.map(([key]) => key),
    (stored) => [copies.filter((_, i) => stored[i] === undefined), [[INTACT_KEY, '1']]],
  );
  return copies.length > 0;
}

/**
 * Copies an unreadable record aside, leaving it in place, and looks for a sound copy in the mirror.
 * `isNew` is false where this damage was set aside before.
 */
export async function salvageRecord<T>(
  { store, mirror }: { store: KeyValueStore; mirror?: RecordMirror },
  kind: RecordKind<T>,
  [key, text]: [string, string],
): Promise<{ record: T | undefined; isNew: boolean }> {
  const aside = asideEntry(key, text);
  let isNew = true;
  await store
    .change([aside[0]], ([kept]) => {
      isNew = kept === undefined;
      return isNew ? [[aside]] : [];
    })
    // The original is still in place, and no save replaces it without first setting it aside.
    .catch(() => undefined);
  const copy = await mirror?.read(key).catch(() => undefined);
  return { record: copy === undefined ? undefined : decodeRecord(kind, copy).record, isNew };
}

/** What this release has saved beside a later release's record, which it leaves as it is. */
export async function readStandIn<T>(store: KeyValueStore, kind: RecordKind<T>, key: string) {
  const [text] = await store.read([standInKey(kind, key)]);
  return text === undefined ? undefined : decodeRecord(kind, text).record;
}
