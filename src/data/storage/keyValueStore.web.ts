import { openDB, type IDBPDatabase } from 'idb';

import { StoreFullError, type KeyValueStore, type OutsideChange } from '@/domain/storage/ports';

const TABLE = 'values';
const PART = 1000;
type Database = IDBPDatabase<{ [TABLE]: { key: string; value: string } }>;

const keysStartingWith = (prefix: string, after?: string) =>
  IDBKeyRange.bound(after ?? prefix, `${prefix}\uffff`, after !== undefined);

/** IndexedDB, since localStorage is written late and loses saves when the browser is killed. */
export function createKeyValueStore(): KeyValueStore {
  const otherTabs = new BroadcastChannel('durus-store');
  const announce = (change: OutsideChange) => otherTabs.postMessage(change);
  let connection: Promise<Database> | undefined;

  async function transact<T>(job: (database: Database) => Promise<T>): Promise<T> {
    connection ??= openDB('durus', 1, { upgrade: (db) => void db.createObjectStore(TABLE) });
    const used = connection;
    try {
      return await job(await used);
    } catch (error) {
      // Browsers may drop a connection; the next try opens another.
      connection = undefined;
      void used.then((db) => db.close()).catch(() => undefined);
      const full = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw full ? new StoreFullError(error.message) : error;
    }
  }

  return {
    read: (keys) =>
      transact((db) => {
        const { store } = db.transaction(TABLE);
        return Promise.all(keys.map((key) => store.get(key)));
      }),
    readPrefix: <T>(prefix: string, parse: (value: string) => T) =>
      transact(async (db) => {
        const { store } = db.transaction(TABLE);
        const readPart = (range: IDBKeyRange) =>
          Promise.all([store.getAllKeys(range, PART), store.getAll(range, PART)]);
        const entries: [string, T][] = [];
        let reading: ReturnType<typeof readPart> | undefined = readPart(keysStartingWith(prefix));
        while (reading) {
          const [keys, values]: [string[], string[]] = await reading;
          // The browser reads the next part while this one is parsed.
          reading =
            keys.length < PART ? undefined : readPart(keysStartingWith(prefix, keys.at(-1)));
          keys.forEach((key, i) => entries.push([key, parse(values[i] ?? '')]));
        }
        return entries;
      }),
    change: (keys, plan) =>
      transact(async (db) => {
        const { store, done } = db.transaction(TABLE, 'readwrite', { durability: 'strict' });
        const write = async () => {
          const entries = plan(await Promise.all(keys.map((key) => store.get(key)))).flat();
          await Promise.all(
            entries.map(([key, value]) =>
              value === undefined ? store.delete(key) : store.put(value, key),
            ),
          );
          return entries.map(([key]) => key);
        };
        const [written] = await Promise.all([write(), done]);
        announce({ keys: written });
      }),
    clear: (prefix) =>
      transact(async (db) => {
        await db.delete(TABLE, keysStartingWith(prefix));
        announce({ clearedPrefix: prefix });
      }),
    onOutsideChange(listener) {
      otherTabs.addEventListener('message', ({ data }: MessageEvent<OutsideChange>) =>
        listener(data),
      );
    },
  };
}
