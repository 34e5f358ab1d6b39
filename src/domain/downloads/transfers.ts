import { fileNameOf, type MediaFile } from './copy';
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

/** A file, and its name on the device. */
export type NamedFile = MediaFile & { name: string };

interface Transfer {
  part: string;
  watchers: Set<Watcher>;
  stop: AbortController;
  finished: Promise<number>;
}

interface Deps {
  files: FileStore;
  serverUrl: string;
  newId(): string;
  /** Whether a download will come back for this part. */
  keepsPart(name: string): boolean;
}

/** Where the bytes of an unfinished audio, PDF or video wait for the rest. */
export const partOf = (name: string) => name + PART;

export const stoppedError = () => Object.assign(new Error('Stopped'), { name: 'AbortError' });

/** Brings files from the server. A file gets its real name only once it is whole and checked. */
export class Transfers {
  private readonly running = new Set<Transfer>();
  private readonly joinable = new Map<string, Transfer>();

  constructor(private readonly deps: Deps) {}

  isWriting(name: string): boolean {
    return [...this.running].some(({ part }) => part === name);
  }

  /**
   * Resolves with the file's size. Those who ask for the same file share one transfer, which stops
   * when the last has left.
   */
  fetch(file: NamedFile, { signal, onProgress }: Watcher): Promise<number> {
    if (signal?.aborted) return Promise.reject(stoppedError());
    const known = this.joinable.get(file.name);
    const transfer = known && !known.stop.signal.aborted ? known : this.start(file, known);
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

  private start(file: NamedFile, stopping: Transfer | undefined): Transfer {
    const { name, path, sizeBytes } = file;
    // A small file is not resumed, so each attempt at it has a part of its own.
    const part = partOf(
      sizeBytes === undefined ? `${fileNameOf(path)}.${this.deps.newId()}` : name,
    );
    const started = { part, watchers: new Set<Watcher>(), stop: new AbortController() };
    const finished = Promise.allSettled([stopping?.finished])
      .then(() => this.run(file, started))
      .finally(() => {
        this.running.delete(transfer);
        if (this.joinable.get(name) === transfer) this.joinable.delete(name);
      });
    const transfer: Transfer = { ...started, finished };
    this.running.add(transfer);
    this.joinable.set(name, transfer);
    return transfer;
  }

  private async run(file: NamedFile, { part, watchers, stop }: Omit<Transfer, 'finished'>) {
    const { files, serverUrl, keepsPart } = this.deps;
    const { name, path, sizeBytes } = file;
    const { signal } = stop;
    const resumable = sizeBytes !== undefined;
    const onBytes = (written: number) => {
      if (!sizeBytes) return;
      for (const watcher of watchers) watcher.onProgress?.(Math.min(written / sizeBytes, 1));
    };
    try {
      const lacking = resumable ? sizeBytes - ((await files.stat(part))?.size ?? 0) : Infinity;
      if (resumable && !leavesRoom(await files.freeBytes(), lacking))
        throw new MediaError('no-space');
      if (lacking > 0 && !signal.aborted)
        await files.fetch(serverUrl + path, part, { signal, onBytes, resumable });
      const size = await this.checkedSize(file, part);
      if (signal.aborted) throw stoppedError();
      await files.rename(part, name);
      return size;
    } catch (error) {
      const failure = error instanceof MediaError ? error : new MediaError('storage', error);
      const cut = signal.aborted || ['connection', 'server'].includes(failure.failure);
      if (!cut || !keepsPart(part)) await files.remove(part).catch(() => undefined);
      throw signal.aborted ? stoppedError() : failure;
    }
  }

  /** A captive portal answers every address with its own page, and with status 200. */
  private async checkedSize({ path, sizeBytes }: MediaFile, part: string): Promise<number> {
    const { files } = this.deps;
    const size = (await files.stat(part))?.size;
    const isRight = async () => {
      if (sizeBytes !== undefined) return size === sizeBytes;
      if (path.endsWith('.json')) return parseJson(await files.readText(part)) !== undefined;
      return PICTURE_STARTS.includes((await files.readBytes(part))[0] ?? 0);
    };
    if (size === undefined || !(await isRight())) throw new MediaError('wrong-file');
    return size;
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
