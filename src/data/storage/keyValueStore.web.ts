import { openDB, type IDBPDatabase } from 'idb';

import { Signal } from '@/domain/observable';
import { StoreFullError, type KeyValueStore, type OutsideChange } from '@/domain/storage/ports';

import { inParts } from './inParts';

const TABLE = 'values';
/** Holds `<count> <prefix>`. By it a tab learns of a clearing before the message about it comes. */
const LAST_CLEARING = 'clearing';
const KEYS_PER_READ = 1000;
type Database = IDBPDatabase<{ [TABLE]: { key: string; value: string } }>;

const keysStartingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

interface Clearing {
  count: number;
  clearedPrefix: string;
}
type Message = { keys: string[] } | Clearing;

function clearingIn(stored = '0 '): Clearing {
  const [count, clearedPrefix = ''] = stored.split(' ');
  return { count: Number(count), clearedPrefix };
}

/** IndexedDB, since localStorage is written late and loses saves when the browser is killed. */
export function createKeyValueStore(): KeyValueStore {
  const otherTabs = new BroadcastChannel('durus-store');
  const changedOutside = new Signal<OutsideChange>();
  let connection: Promise<Database> | undefined;
  let known: Clearing | undefined;

  function hearOf(clearing: Clearing): void {
    if (known && clearing.count <= known.count) return;
    known = { ...known, ...clearing };
    changedOutside.emit(clearing);
  }
  otherTabs.addEventListener('message', ({ data }: MessageEvent<Message>) =>
    'keys' in data ? changedOutside.emit(data) : hearOf(data),
  );

  async function connect(): Promise<Database> {
    const db: Database = await openDB('durus', 1, {
      upgrade: (created) => void created.createObjectStore(TABLE),
    });
    known ??= clearingIn(await db.get(TABLE, LAST_CLEARING));
    return db;
  }

  async function transact<T>(job: (database: Database) => Promise<T>): Promise<T> {
    connection ??= connect();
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
    change: (keys, plan) => {
      const plannedAfter = known?.count ?? Infinity;
      return transact(async (db) => {
        const { store, done } = db.transaction(TABLE, 'readwrite', { durability: 'strict' });
        const write = async () => {
          const [last, ...stored] = await Promise.all(
            [LAST_CLEARING, ...keys].map((key) => store.get(key)),
          );
          const clearing = clearingIn(last);
          // What another tab has cleared since this change was made stays cleared.
          const entries = plan(stored)
            .flat()
            .filter(
              ([key]) => clearing.count <= plannedAfter || !key.startsWith(clearing.clearedPrefix),
            );
          hearOf(clearing);
          await Promise.all(
            entries.map(([key, value]) =>
              value === undefined ? store.delete(key) : store.put(value, key),
            ),
          );
          return entries.map(([key]) => key);
        };
        const [written] = await Promise.all([write(), done]);
        otherTabs.postMessage({ keys: written } satisfies Message);
      });
    },
    clear: (prefix) =>
      transact(async (db) => {
        const { store, done } = db.transaction(TABLE, 'readwrite');
        const write = async () => {
          const count = clearingIn(await store.get(LAST_CLEARING)).count + 1;
          await store.delete(keysStartingWith(prefix));
          await store.put(`${count} ${prefix}`, LAST_CLEARING);
          return { count, clearedPrefix: prefix };
        };
        [known] = await Promise.all([write(), done]);
        otherTabs.postMessage(known satisfies Message);
      }),
    onOutsideChange: (listener) => void changedOutside.subscribe(listener),
  };
}
