import { smallFilesOf } from './copy';
import type { MediaFiles } from './mediaFiles';
import { MediaError, type FileStore } from './ports';
import type { Copy } from './record';
import { leavesRoom } from './rules';
import { stoppedError, type Watcher } from './transfers';

/** Enough to hide the network's delay, and few enough to leave the reader a connection. */
const SMALL_FILES_AT_ONCE = 4;
const FILES_BETWEEN_SPACE_CHECKS = 50;

/** Fetches what the device lacks of a copy, and resolves with the size of all of it. */
export async function fetchCopy(
  { mediaFiles, files }: { mediaFiles: MediaFiles; files: FileStore },
  copy: Copy,
  { signal, onProgress }: Required<Watcher>,
): Promise<number> {
  const paths = smallFilesOf(copy);
  const smallShare = 1 - copy.sizeBytes / Math.max(copy.totalBytes, copy.sizeBytes, 1);
  const waiting = [...paths].reverse();
  let arrived = 0;
  let totalBytes = 0;

  async function fetchNext(path: string): Promise<void> {
    if (signal.aborted) throw stoppedError();
    const checksSpace = (waiting.length + 1) % FILES_BETWEEN_SPACE_CHECKS === 0;
    if (checksSpace && !leavesRoom(await files.freeBytes(), 0)) throw new MediaError('no-space');
    const size = await mediaFiles.obtain({ path }, { signal });
    totalBytes += size;
    onProgress((smallShare * ++arrived) / paths.length);
  }

  const errors: unknown[] = [];
  const lanes = Array.from({ length: SMALL_FILES_AT_ONCE }, async () => {
    for (let path = waiting.pop(); path && errors.length === 0; path = waiting.pop()) {
      await fetchNext(path).catch((error: unknown) => errors.push(error));
    }
  });
  // The small files come first, so that their failure does not waste the large one.
  await Promise.all(lanes);
  if (errors.length > 0) throw errors[0];

  const onShare = (share: number) => onProgress(smallShare + (1 - smallShare) * share);
  return totalBytes + (await mediaFiles.obtain(copy, { signal, onProgress: onShare }));
}
