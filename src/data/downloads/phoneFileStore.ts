import { Directory, File, Paths } from 'expo-file-system';

import { MediaError, type FileStore } from '@/domain/downloads/ports';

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

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    async stat(name) {
      const file = fileAt(name);
      return file.exists ? { size: file.size, storedAt: file.lastModified ?? 0 } : undefined;
    },
    fetch: (url, name, { signal, onBytes }) =>
      new Promise((resolve, reject) => {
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
      }),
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
