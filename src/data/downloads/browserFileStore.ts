import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

import { MediaError, type FileStore } from '@/domain/downloads/ports';

import { newId } from '../system/newId';
import { fetchInPieces } from './fetchInPieces';

interface Tables extends DBSchema {
  /**
   * By name, or by folder and name. `id` finds its pieces, and stays the same when the file is
   * renamed. A folder has an entry of its own, with no pieces.
   */
  files: {
    key: string | string[];
    value: { id: string; type: string; size: number; storedAt: number };
  };
  /** By file id and offset. */
  pieces: { key: [string, number]; value: Blob | ArrayBuffer };
}
const TABLES: ['files', 'pieces'] = ['files', 'pieces'];
type Writing = IDBPTransaction<Tables, typeof TABLES, 'readwrite'>;

const piecesOf = (id: string) => IDBKeyRange.bound([id, 0], [id, Infinity]);
const keyOf = (name: string) => (name.includes('/') ? name.split('/') : name);
// IndexedDB sorts every array after every string.
const outsideFolders = () => IDBKeyRange.upperBound([], true);
const inside = (folder: string) => IDBKeyRange.bound([folder], [folder, []]);

/** IndexedDB, since browsers offer their other file stores on https only. */
export function createBrowserFileStore(): FileStore {
  let connection: Promise<IDBPDatabase<Tables>> | undefined;

  function database() {
    connection ??= openDB<Tables>('durus-media', 1, {
      upgrade: (db) => TABLES.forEach((table) => db.createObjectStore(table)),
      terminated: () => (connection = undefined),
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function write(job: (transaction: Writing) => Promise<unknown>): Promise<void> {
    const transaction = (await database()).transaction(TABLES, 'readwrite');
    await Promise.all([job(transaction), transaction.done]).catch((error: unknown) => {
      const cause = transaction.error ?? error;
      const full = cause instanceof DOMException && cause.name === 'QuotaExceededError';
      throw new MediaError(full ? 'no-space' : 'storage', cause);
    });
  }

  async function drop(transaction: Writing, keys: string | string[] | IDBKeyRange): Promise<void> {
    const files = transaction.objectStore('files');
    const pieces = transaction.objectStore('pieces');
    const found = await files.getAll(keys);
    await Promise.all([...found.map(({ id }) => pieces.delete(piecesOf(id))), files.delete(keys)]);
  }

  /** Stored blobs stay on disk, and so does one that is joined from them. */
  async function read(name: string): Promise<Blob> {
    const transaction = (await database()).transaction(TABLES);
    const file = await transaction.objectStore('files').get(keyOf(name));
    if (!file) throw new MediaError('missing');
    const pieces = await transaction.objectStore('pieces').getAll(piecesOf(file.id));
    return new Blob(pieces, { type: file.type });
  }

  return {
    list: async () => (await (await database()).getAllKeys('files', outsideFolders())).map(String),
    stat: async (name) => (await database()).get('files', keyOf(name)),
    async fetch(url, name, options) {
      const held = options.resumable ? await (await database()).get('files', name) : undefined;
      const id = held?.id ?? newId();
      for await (const { offset, piece } of fetchInPieces(url, held?.size ?? 0, options)) {
        // Safari's private windows store no blobs, and a book's outline must open there too.
        const value = options.resumable ? piece : await piece.arrayBuffer();
        const file = { id, type: piece.type, size: offset + piece.size, storedAt: Date.now() };
        await write((transaction) => {
          const pieces = transaction.objectStore('pieces');
          return Promise.all([
            held && offset === 0 && pieces.delete(piecesOf(id)),
            pieces.put(value, [id, offset]),
            transaction.objectStore('files').put(file, name),
          ]);
        });
      }
    },
    rename: (from, to) =>
      write(async (transaction) => {
        const files = transaction.objectStore('files');
        const file = await files.get(from);
        if (!file) throw new MediaError('missing');
        await drop(transaction, keyOf(to));
        const key = keyOf(to);
        const folder = { id: '', type: '', size: 0, storedAt: file.storedAt };
        await Promise.all([
          files.put(file, key),
          files.delete(from),
          typeof key !== 'string' && files.put(folder, key[0]),
        ]);
      }),
    async open(name) {
      const uri = URL.createObjectURL(await read(name));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    readText: async (name) => (await read(name)).text(),
    readBytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
    remove: (name) =>
      write((transaction) =>
        Promise.all([drop(transaction, keyOf(name)), drop(transaction, inside(name))]),
      ),
    clear: () =>
      write((transaction) => Promise.all(TABLES.map((t) => transaction.objectStore(t).clear()))),
    async freeBytes() {
      // Only https pages are told. On others a full disk shows when a write fails.
      const { quota, usage = 0 } =
        (await navigator.storage?.estimate().catch(() => undefined)) ?? {};
      return quota === undefined ? undefined : quota - usage;
    },
  };
}
