import type { Foundation } from '../foundation';
import { Claims } from './claims';
import { fileNameOf, pathsOf, type MediaFile } from './copy';
import type { DownloadDevices } from './ports';
import type { Copy } from './record';
import { CACHE_LIMIT } from './rules';
import { PART, partOf, stoppedError, Transfers, type Watcher } from './transfers';

/** Nothing else is fetched by being opened. */
const CACHEABLE = /\.(pdf|json)$/;
/** Each launch looks at every cached file, so their number is limited as well as their size. */
const CACHE_FILES = 400;
/** Reading opens a small file every few pages, which is too often to trim the cache. */
const OPENINGS_BETWEEN_TRIMS = 100;

type Deps = Pick<Foundation, 'records' | 'storage' | 'clock' | 'serverUrl' | 'newId'> &
  DownloadDevices;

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
  private readonly claims: Claims;
  private openings = 0;

  constructor(private readonly deps: Deps) {
    this.claims = new Claims(deps.records);
    this.transfers = new Transfers({ ...deps, keepsPart: (part) => this.claims.has(part) });
  }

  nameOf(path: string): string {
    return this.claims.nameOf(path);
  }

  /** Undefined unless the file is whole on the device. */
  async sizeOf({ path, sizeBytes }: MediaFile): Promise<number | undefined> {
    const size = (await this.deps.files.stat(this.nameOf(path)))?.size;
    return sizeBytes === undefined || size === sizeBytes ? size : undefined;
  }

  async has(file: MediaFile): Promise<boolean> {
    return (await this.sizeOf(file)) !== undefined;
  }

  /** Fetches the file unless it is there, and resolves with its size. */
  async obtain(file: MediaFile, watcher: Watcher = {}): Promise<number> {
    const erased = this.deps.storage.watchForErasure();
    const size = await this.sizeOf(file);
    if (size !== undefined) return size;
    if (erased()) throw stoppedError();
    return this.transfers.fetch({ ...file, name: this.nameOf(file.path) }, watcher);
  }

  /** Keeps the files and folders from deletion until the returned function is called. */
  hold(paths: string[]): () => void {
    const names = paths.map(fileNameOf);
    this.holds.add(names);
    return () => {
      if (this.holds.delete(names)) void this.afterUse(names).catch(() => undefined);
    };
  }

  /** Deletes what no download claims of these copies. */
  discard(copies: Copy[]): Promise<void> {
    const parts = copies.map(({ path }) => partOf(fileNameOf(path)));
    return this.discardNames([...copies.flatMap(pathsOf).map(fileNameOf), ...parts]);
  }

  async emptyCache(): Promise<void> {
    await this.discardNames((await this.deps.files.list()).filter((name) => !name.endsWith(PART)));
  }

  /** Deletes what a kill left behind. Only for the tab that runs the queue. */
  async tidy(): Promise<void> {
    const names = await this.deps.files.list();
    await this.discardNames(names.filter((name) => !CACHEABLE.test(name)));
    await this.trimCache();
  }

  async erase(): Promise<void> {
    this.doomed.clear();
    await this.transfers.stopAll();
    await this.deps.files.clear();
  }

  private async afterUse(names: string[]): Promise<void> {
    const cached = names.filter((name) => CACHEABLE.test(name) && !this.claims.has(name));
    for (const name of cached) this.usedAt.set(name, this.deps.clock.now());
    await this.discardNames(names.filter((name) => this.doomed.delete(name)));
    const isDue = (name: string) =>
      name.endsWith('.pdf') || ++this.openings % OPENINGS_BETWEEN_TRIMS === 0;
    if (cached.some(isDue)) await this.trimCache();
  }

  private async trimCache(): Promise<void> {
    const { files } = this.deps;
    const cached = [];
    for (const name of await files.list()) {
      const found = CACHEABLE.test(name) && !this.claims.has(name) && (await files.stat(name));
      if (!found) continue;
      cached.push({ name, size: found.size, usedAt: this.usedAt.get(name) ?? found.storedAt });
    }
    let total = 0;
    const excess = cached
      .sort((a, b) => b.usedAt - a.usedAt)
      .filter(({ name, size }, rank) => {
        const fits = (rank < CACHE_FILES && total + size <= CACHE_LIMIT) || this.isHeld(name);
        if (fits) total += size;
        return !fits;
      });
    await this.discardNames(excess.map(({ name }) => name));
  }

  private async discardNames(names: string[]): Promise<void> {
    for (const name of names) {
      // Asked each time, since a download may claim a file while the others are being deleted.
      if (this.claims.has(name) || this.transfers.isWriting(name)) continue;
      if (this.isHeld(name)) this.doomed.add(name);
      else await this.deps.files.remove(name);
    }
  }

  private isHeld(name: string): boolean {
    return [...this.holds].some((names) => names.includes(name));
  }
}
