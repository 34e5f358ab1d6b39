import { openDB, type IDBPDatabase } from 'idb';

import { StoreFullError, type KeyValueStore, type OutsideChange } from '@/domain/storage/ports';

import { inParts } from './inParts';

const TABLE = 'values';
const KEYS_PER_READ = 1000;
type Database = IDBPDatabase<{ [TABLE]: { key: string; value: string } }>;

const keysStartingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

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
        const keys = await store.getAllKeys(keysStartingWith(prefix));
        // All are asked for at once, so the browser reads on while a part is parsed.
        const parts = inParts(keys, KEYS_PER_READ).map(async (part) => {
          const values = await store.getAll(IDBKeyRange.bound(part[0], part.at(-1)));
          return part.map((key, i): [string, T] => [key, parse(values[i] ?? '')]);
        });
        return (await Promise.all(parts)).flat();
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
