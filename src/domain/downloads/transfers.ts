import { fileNameOf, type MediaFile } from './edition';
import { MediaError, type FileStore } from './ports';
import { leavesRoom } from './rules';

export const PART = '.part';
/** The first bytes of JPEG, WebP and PNG. */
const PICTURE_STARTS = [0xff, 0x52, 0x89];

export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1, for a file whose size is known. */
  onProgress?(share: number): void;
}

interface Transfer {
  part: string;
  watchers: Set<Watcher>;
  stop: AbortController;
  finished: Promise<void>;
}

interface Deps {
  files: FileStore;
  serverUrl: string;
  newId(): string;
}

export const stoppedError = () => Object.assign(new Error('Stopped'), { name: 'AbortError' });

/** Brings files from the server. A file gets its real name only once it is whole and checked. */
export class Transfers {
  private readonly running = new Set<Transfer>();
  private readonly joinable = new Map<string, Transfer>();

  constructor(private readonly deps: Deps) {}

  isWriting(name: string): boolean {
    return [...this.running].some(({ part }) => part === name);
  }

  /** Those who ask for the same file share one transfer, which stops when the last has left. */
  fetch(file: MediaFile, { signal, onProgress }: Watcher): Promise<void> {
    if (signal?.aborted) return Promise.reject(stoppedError());
    const known = this.joinable.get(file.path);
    const transfer = known && !known.stop.signal.aborted ? known : this.start(file);
    const watcher = { onProgress };
    transfer.watchers.add(watcher);
    return new Promise((resolve, reject) => {
      const leave = () => {
        transfer.watchers.delete(watcher);
        if (transfer.watchers.size === 0) transfer.stop.abort();
        reject(stoppedError());
      };
      signal?.addEventListener('abort', leave);
      void transfer.finished
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', leave));
    });
  }

  /** Resolves once none of them can write any more. */
  async stopAll(): Promise<void> {
    const transfers = [...this.running];
    for (const { stop } of transfers) stop.abort();
    await Promise.allSettled(transfers.map(({ finished }) => finished));
  }

  private start(file: MediaFile): Transfer {
    // A part of its own: a cancelled task on Android may write on for a moment.
    const part = `${fileNameOf(file.path)}.${this.deps.newId()}${PART}`;
    const started = { part, watchers: new Set<Watcher>(), stop: new AbortController() };
    const finished = this.run(file, started).finally(() => {
      this.running.delete(transfer);
      if (this.joinable.get(file.path) === transfer) this.joinable.delete(file.path);
    });
    const transfer: Transfer = { ...started, finished };
    this.running.add(transfer);
    this.joinable.set(file.path, transfer);
    return transfer;
  }

  private async run(file: MediaFile, { part, watchers, stop }: Omit<Transfer, 'finished'>) {
    const { files, serverUrl } = this.deps;
    const { path, sizeBytes } = file;
    const { signal } = stop;
    const onBytes = (written: number) => {
      if (!sizeBytes) return;
      for (const watcher of watchers) watcher.onProgress?.(Math.min(written / sizeBytes, 1));
    };
    try {
      const fits = sizeBytes === undefined || leavesRoom(await files.freeBytes(), sizeBytes);
      if (!fits) throw new MediaError('no-space');
      if (!signal.aborted) await files.fetch(serverUrl + path, part, { signal, onBytes });
      if (!(await this.isSound(file, part))) throw new MediaError('wrong-file');
      if (signal.aborted) throw stoppedError();
      await files.rename(part, fileNameOf(path));
    } catch (error) {
      await files.remove(part).catch(() => undefined);
      if (signal.aborted) throw stoppedError();
      throw error instanceof MediaError ? error : new MediaError('storage', error);
    }
  }

  /** A captive portal answers every address with its own page, and with status 200. */
  private async isSound({ path, sizeBytes }: MediaFile, name: string): Promise<boolean> {
    const { files } = this.deps;
    if (sizeBytes !== undefined) return (await files.stat(name))?.size === sizeBytes;
    if (path.endsWith('.json')) return parseJson(await files.readText(name)) !== undefined;
    const [first = 0] = await files.readBytes(name);
    return PICTURE_STARTS.includes(first);
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
