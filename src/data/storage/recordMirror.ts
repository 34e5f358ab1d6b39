import { Directory, File, Paths } from 'expo-file-system';
// The current API can write only on the thread that draws the app.
import { writeAsStringAsync } from 'expo-file-system/legacy';

import type { RecordMirror } from '@/domain/storage/ports';

const PART = '.part';

// Keys hold only letters, digits, `-`, `_` and `/`.
const nameOf = (key: string) => key.replaceAll('/', '+');
const keyOf = (name: string) => name.replace(PART, '').replaceAll('+', '/');

/** A file to a record, so that a save costs the same however many there are. */
export function createRecordMirror(): RecordMirror | undefined {
  const folder = new Directory(Paths.document, 'mirror');

  return {
    async read(key) {
      const file = new File(folder, nameOf(key));
      return file.exists ? file.text() : undefined;
    },
    async readAll() {
      const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
      const names = new Set(files.map(({ name }) => name));
      // A part beside its record may be half written. A part alone is the only copy there is.
      const sound = files.filter(
        ({ name }) => !name.endsWith(PART) || !names.has(name.slice(0, -PART.length)),
      );
      const copies: [string, string][] = [];
      // iOS refuses text that is cut inside a letter. It is one damaged record, not a failed launch.
      for (const file of sound) copies.push([keyOf(file.name), await file.text().catch(() => '')]);
      return copies;
    },
    async write(entries) {
      if (!folder.exists) folder.create();
      for (const [key, value] of entries) {
        const file = new File(folder, nameOf(key));
        const part = new File(folder, nameOf(key) + PART);
        if (value === undefined) {
          for (const old of [part, file]) if (old.exists) old.delete();
        } else {
          await writeAsStringAsync(part.uri, value);
          await part.move(file, { overwrite: true });
        }
      }
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
