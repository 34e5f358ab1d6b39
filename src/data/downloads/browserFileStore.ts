import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

import { MediaError, type FetchOptions, type FileStore } from '@/domain/downloads/ports';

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

const keyOf = (name: string) => (name.includes('/') ? name.split('/') : name);
const piecesOf = (id: string) => IDBKeyRange.bound([id, 0], [id, Infinity]);
// IndexedDB sorts every array after every string.
const outsideFolders = () => IDBKeyRange.upperBound([], true);
const filesIn = (folder: string) => IDBKeyRange.bound([folder], [folder, []]);
/** The id of a file in a folder is its name. */
const piecesIn = (folder: string) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

async function drop(transaction: Writing, name: string): Promise<void> {
  const [files, pieces] = [transaction.objectStore('files'), transaction.objectStore('pieces')];
  const file = await files.get(keyOf(name));
  if (!file) return;
  await Promise.all([
    pieces.delete(piecesOf(file.id)),
    files.delete(keyOf(name)),
    pieces.delete(piecesIn(name)),
    files.delete(filesIn(name)),
  ]);
}

/** IndexedDB, since browsers offer their other file stores on https only. */
export function createBrowserFileStore(): FileStore {
  let connection: Promise<IDBPDatabase<Tables>> | undefined;
  /** A small file stays in memory until it gets its name, so that it costs one write. */
  const unnamed = new Map<string, { content: ArrayBuffer; type: string }>();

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

  /** Stored blobs stay on disk, and so does one that is joined from them. */
  async function read(name: string): Promise<Blob> {
    const transaction = (await database()).transaction(TABLES);
    const file = await transaction.objectStore('files').get(keyOf(name));
    if (!file) throw new MediaError('missing');
    const pieces = await transaction.objectStore('pieces').getAll(piecesOf(file.id));
    return new Blob(pieces, { type: file.type });
  }

  const contentOf = async (name: string) =>
    unnamed.get(name)?.content ?? (await read(name)).arrayBuffer();

  async function fetchLarge(url: string, name: string, options: FetchOptions): Promise<void> {
    const held = await (await database()).get('files', name);
    const id = held?.id ?? newId();
    for await (const { offset, piece } of fetchInPieces(url, held?.size ?? 0, options)) {
      const file = { id, type: piece.type, size: offset + piece.size, storedAt: Date.now() };
      await write((transaction) =>
        Promise.all([
          offset === 0 && transaction.objectStore('pieces').delete(piecesOf(id)),
          transaction.objectStore('pieces').put(piece, [id, offset]),
          transaction.objectStore('files').put(file, name),
        ]),
      );
    }
  }

  /** Not as a blob, which Safari's private windows cannot store: a book must open there too. */
  async function fetchSmall(url: string, name: string, options: FetchOptions): Promise<void> {
    const pieces = [];
    for await (const { piece } of fetchInPieces(url, 0, options)) pieces.push(piece);
    const content = await new Blob(pieces).arrayBuffer();
    unnamed.set(name, { content, type: pieces[0]?.type ?? '' });
  }

  function storeSmall(name: string, content: ArrayBuffer, type: string): Promise<void> {
    const file = { id: name, type, size: content.byteLength, storedAt: Date.now() };
    const key = keyOf(name);
    return write((transaction) =>
      Promise.all([
        transaction.objectStore('pieces').put(content, [name, 0]),
        transaction.objectStore('files').put(file, key),
        Array.isArray(key) && transaction.objectStore('files').put({ ...file, id: '' }, key[0]),
      ]),
    );
  }

  return {
    list: async () => (await (await database()).getAllKeys('files', outsideFolders())).map(String),
    async stat(name) {
      const size = unnamed.get(name)?.content.byteLength;
      if (size !== undefined) return { size, storedAt: Date.now() };
      return (await database()).get('files', keyOf(name));
    },
    fetch: (url, name, options) =>
      (options.resumable ? fetchLarge : fetchSmall)(url, name, options),
    rename(from, to) {
      const small = unnamed.get(from);
      unnamed.delete(from);
      if (small) return storeSmall(to, small.content, small.type);
      return write(async (transaction) => {
        const files = transaction.objectStore('files');
        const file = await files.get(from);
        if (!file) throw new MediaError('missing');
        await drop(transaction, to);
        await Promise.all([files.put(file, to), files.delete(from)]);
      });
    },
    async open(name) {
      const uri = URL.createObjectURL(await read(name));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    readText: async (name) => new TextDecoder().decode(await contentOf(name)),
    readBytes: async (name) => new Uint8Array(await contentOf(name)),
    async remove(name) {
      if (!unnamed.delete(name)) await write((transaction) => drop(transaction, name));
    },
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
