import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { MediaError, type FileStore } from '@/domain/downloads/ports';

import { network } from '../system/network';
import { limitWait } from './limitWait';
import { PhoneTasks } from './phoneTasks';

export function createPhoneFileStore(): FileStore {
  const folder = new Directory(Paths.document, 'media');
  const fileAt = (name: string) => new File(folder, name);
  const tasks = new PhoneTasks();

  function deleteNow(name: string): void {
    const entry = [fileAt(name), new Directory(folder, name)].find(({ exists }) => exists);
    entry?.delete();
  }

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    async stat(name) {
      const file = fileAt(name);
      return file.exists ? { size: file.size, storedAt: file.lastModified ?? 0 } : undefined;
    },
    async fetch(url, name, { signal, onBytes, resumable }) {
      // iOS would wait for a network, for days, and say nothing.
      if ((await network.current()) === 'none' || signal.aborted)
        throw new MediaError('connection');
      folder.create({ idempotent: true });
      const stop = new AbortController();
      signal.addEventListener('abort', () => stop.abort());
      const answered = limitWait(() => stop.abort());
      const onAnswer = (written: number) => {
        answered();
        onBytes(written);
      };
      await tasks
        .download(url, fileAt(name), { signal: stop.signal, onBytes: onAnswer, resumable })
        .finally(answered);
    },
    async rename(from, to) {
      const target = fileAt(to);
      if (to.includes('/')) target.parentDirectory.create({ idempotent: true });
      await fileAt(from).move(target, { overwrite: true });
    },
    open: async (name) => ({ uri: fileAt(name).uri, release: () => undefined }),
    readText: (name) => fileAt(name).text(),
    readBytes: (name) => fileAt(name).bytes(),
    async remove(name) {
      tasks.forget(name, () => deleteNow(name));
      deleteNow(name);
    },
    async clear() {
      for (const name of tasks.names) tasks.forget(name, () => deleteNow(name));
      if (folder.exists) folder.delete();
      // The pages that were read online lie in the picture library's own cache.
      await Image.clearDiskCache();
    },
    freeBytes: async () => Paths.availableDiskSpace ?? undefined,
  };
}
