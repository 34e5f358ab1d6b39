import { Directory, File, Paths } from 'expo-file-system';

import { MediaError, type FileStore } from '@/domain/downloads/ports';

import { network } from '../system/network';
import { limitWait } from './limitWait';

/** The library gives the cause only in the message. */
function toMediaError(error: unknown): MediaError {
  const message = String(error);
  if (/HTTP \d{3}/.test(message)) return new MediaError('server', error);
  const full = /ENOSPC|no space left|enough space/i.test(message);
  return new MediaError(full ? 'no-space' : 'connection', error);
}

export function createPhoneFileStore(): FileStore {
  const folder = new Directory(Paths.document, 'media');
  const fileAt = (name: string) => new File(folder, name);

  async function remove(name: string): Promise<void> {
    const file = fileAt(name);
    if (file.exists) file.delete();
  }

  const download = (url: string, name: string, signal: AbortSignal, onBytes: (n: number) => void) =>
    new Promise<void>((resolve, reject) => {
      folder.create({ idempotent: true });
      const task = File.createDownloadTask(url, fileAt(name), {
        signal,
        onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
      });
      // On Android a cancelled task may never settle.
      signal.addEventListener('abort', () => reject(new MediaError('connection')));
      task
        .downloadAsync()
        .then(
          () => resolve(),
          (error: unknown) => reject(toMediaError(error)),
        )
        // One that does settle may have written its file after the cancel.
        .then(() => (signal.aborted ? remove(name) : undefined))
        .catch(() => undefined);
    });

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    async stat(name) {
      const file = fileAt(name);
      return file.exists ? { size: file.size, storedAt: file.lastModified ?? 0 } : undefined;
    },
    async fetch(url, name, { signal, onBytes }) {
      // iOS would wait for a network, for days, and say nothing.
      if ((await network.current()) === 'none' || signal.aborted)
        throw new MediaError('connection');
      const stop = new AbortController();
      signal.addEventListener('abort', () => stop.abort());
      const answered = limitWait(() => stop.abort());
      await download(url, name, stop.signal, (written) => {
        answered();
        onBytes(written);
      }).finally(answered);
    },
    rename: (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
    open: async (name) => ({ uri: fileAt(name).uri, release: () => undefined }),
    readText: (name) => fileAt(name).text(),
    readBytes: (name) => fileAt(name).bytes(),
    remove,
    async clear() {
      if (folder.exists) folder.delete();
    },
    freeBytes: async () => Paths.availableDiskSpace ?? undefined,
  };
}
