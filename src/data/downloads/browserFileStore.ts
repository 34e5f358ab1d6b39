import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

import { MediaError, type FileStore } from '@/domain/downloads/ports';

import { fetchInPieces } from './fetchInPieces';

interface Tables extends DBSchema {
  /** By name. `id` finds its pieces, and stays the same when the file is renamed. */
  files: { key: string; value: { id: string; type: string; size: number; storedAt: number } };
  /** By file id and offset. */
  pieces: { key: [string, number]; value: Blob | ArrayBuffer };
}
const TABLES: ['files', 'pieces'] = ['files', 'pieces'];
type Writing = IDBPTransaction<Tables, typeof TABLES, 'readwrite'>;

const piecesOf = (id: string) => IDBKeyRange.bound([id, 0], [id, Infinity]);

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

  async function drop(transaction: Writing, name: string): Promise<void> {
    const file = await transaction.objectStore('files').get(name);
    if (!file) return;
    await transaction.objectStore('pieces').delete(piecesOf(file.id));
    await transaction.objectStore('files').delete(name);
  }

  /** Stored blobs stay on disk, and so does one that is joined from them. */
  async function read(name: string): Promise<Blob> {
    const transaction = (await database()).transaction(TABLES);
    const file = await transaction.objectStore('files').get(name);
    if (!file) throw new MediaError('missing');
    const pieces = await transaction.objectStore('pieces').getAll(piecesOf(file.id));
    return new Blob(pieces, { type: file.type });
  }

  return {
    list: async () => (await database()).getAllKeys('files'),
    stat: async (name) => (await database()).get('files', name),
    async fetch(url, name, options) {
      for await (const piece of fetchInPieces(url, options)) {
        // Safari's private windows store no blobs, and a book's outline must open there too.
        const value = url.endsWith('.json') ? await piece.arrayBuffer() : piece;
        await write(async (transaction) => {
          const files = transaction.objectStore('files');
          const offset = (await files.get(name))?.size ?? 0;
          await transaction.objectStore('pieces').put(value, [name, offset]);
          const size = offset + piece.size;
          await files.put({ id: name, type: piece.type, size, storedAt: Date.now() }, name);
        });
      }
    },
    rename: (from, to) =>
      write(async (transaction) => {
        const files = transaction.objectStore('files');
        const file = await files.get(from);
        if (!file) throw new MediaError('missing');
        await drop(transaction, to);
        await files.put(file, to);
        await files.delete(from);
      }),
    async open(name) {
      const uri = URL.createObjectURL(await read(name));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    readText: async (name) => (await read(name)).text(),
    readBytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
    remove: (name) => write((transaction) => drop(transaction, name)),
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
