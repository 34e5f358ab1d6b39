import type { Foundation } from '../foundation';
import { fileNameOf, pathsOf, type MediaFile } from './edition';
import type { DownloadDevices } from './ports';
import { CACHE_LIMIT, copyOf, isPending } from './rules';
import { PART, stoppedError, Transfers, type Watcher } from './transfers';

/** Nothing else is fetched by being opened. */
const CACHEABLE = /\.(pdf|json)$/;
/** Another tab fetches a book's JSON without waiting for its turn at the queue. */
const JSON_PART_LIFE_MS = 10 * 60_000;

type Deps = Pick<Foundation, 'records' | 'clock' | 'serverUrl' | 'newId'> & DownloadDevices;

/**
 * The files on the device. Those that a download claims are kept, and the rest are the cache.
 * So a file that was only opened becomes a download where it lies, even while it is being read.
 */
export class MediaFiles {
  private readonly transfers: Transfers;
  private readonly holds = new Set<string[]>();
  /** Deleted while in use: they go when they are let go. */
  private readonly doomed = new Set<string>();
  private readonly usedAt = new Map<string, number>();
  private erasures = 0;

  constructor(private readonly deps: Deps) {
    this.transfers = new Transfers(deps);
  }

  async has({ path, sizeBytes }: MediaFile): Promise<boolean> {
    const found = await this.deps.files.stat(fileNameOf(path));
    return found !== undefined && (sizeBytes === undefined || found.size === sizeBytes);
  }

  /** Tells whether everything has been erased since this call. */
  watchForErasure(): () => boolean {
    const { erasures } = this;
    return () => erasures !== this.erasures;
  }

  /** Resolves true if it had to be fetched. */
  async obtain(file: MediaFile, watcher: Watcher = {}): Promise<boolean> {
    const erased = this.watchForErasure();
    if (await this.has(file)) return false;
    if (erased()) throw stoppedError();
    await this.transfers.fetch(file, watcher);
    return true;
  }

  /** Keeps the files from deletion until the returned function is called. */
  hold(paths: string[]): () => void {
    const names = paths.map(fileNameOf);
    this.holds.add(names);
    return () => {
      if (!this.holds.delete(names)) return;
      for (const name of names) this.usedAt.set(name, this.deps.clock.now());
      const doomed = names.filter((name) => this.doomed.delete(name));
      void this.discardNames(doomed)
        .then(() => (names.some((name) => CACHEABLE.test(name)) ? this.trimCache() : undefined))
        .catch(() => undefined);
    };
  }

  /** Deletes those that no download claims. */
  discard(paths: string[]): Promise<void> {
    return this.discardNames(paths.map(fileNameOf));
  }

  async emptyCache(): Promise<void> {
    await this.discardNames((await this.deps.files.list()).filter((name) => !name.endsWith(PART)));
  }

  /** Deletes what a kill left behind. Only for the tab whose turn it is. */
  async tidy(): Promise<void> {
    const { files, clock } = this.deps;
    const leftovers: string[] = [];
    for (const name of await files.list()) {
      if (CACHEABLE.test(name) || this.transfers.isWriting(name)) continue;
      const json = name.includes('.json.') ? await files.stat(name) : undefined;
      if (!json || clock.now() - json.storedAt > JSON_PART_LIFE_MS) leftovers.push(name);
    }
    await this.discardNames(leftovers);
    await this.trimCache();
  }

  async erase(): Promise<void> {
    this.erasures++;
    this.doomed.clear();
    await this.transfers.stopAll();
    await this.deps.files.clear();
  }

  private async trimCache(): Promise<void> {
    const { files } = this.deps;
    const claimed = this.claimedNames();
    const cached = [];
    for (const name of await files.list()) {
      const found = CACHEABLE.test(name) && !claimed.has(name) && (await files.stat(name));
      if (!found) continue;
      cached.push({ name, size: found.size, usedAt: this.usedAt.get(name) ?? found.storedAt });
    }
    let total = 0;
    const excess = cached
      .sort((a, b) => b.usedAt - a.usedAt)
      .filter(({ name, size }) => {
        const fits = total + size <= CACHE_LIMIT || this.isHeld(name);
        if (fits) total += size;
        return !fits;
      });
    await this.discardNames(excess.map(({ name }) => name));
  }

  private async discardNames(names: string[]): Promise<void> {
    const { files, records } = this.deps;
    let seen;
    let claimed;
    for (const name of names) {
      // A download may claim a file while the others are being deleted.
      if (seen !== records.downloads.get()) claimed = this.claimedNames();
      seen = records.downloads.get();
      if (claimed?.has(name)) continue;
      if (this.isHeld(name)) this.doomed.add(name);
      else await files.remove(name);
    }
  }

  private isHeld(name: string): boolean {
    return [...this.holds].some((names) => names.includes(name));
  }

  private claimedNames(): Set<string> {
    const downloads = this.deps.records.downloads.get().values();
    const editions = [
      ...downloads.map(copyOf),
      ...downloads.filter(isPending).map((d) => d.edition),
    ];
    return new Set(editions.flatMap(pathsOf).map(fileNameOf));
  }
}
