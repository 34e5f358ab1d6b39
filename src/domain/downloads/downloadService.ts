import type { Foundation } from '../foundation';
import type { Change } from '../storage/collection';
import { DownloadQueue } from './downloadQueue';
import { editionOfItem, fileNameOf, findItem, pathsOf, sameEdition } from './edition';
import type { MediaFiles } from './mediaFiles';
import type { DownloadDevices } from './ports';
import type { Download, Edition, ItemType } from './record';
import {
  canQueue,
  copyOf,
  isPending,
  leavesRoom,
  totalBytes,
  withEdition,
  withoutCopy,
  withState,
} from './rules';

type Deps = Foundation & DownloadDevices & { mediaFiles: MediaFiles };

/** What the learner does with downloads, and what the publisher and the system do to them. */
export class DownloadService {
  private readonly queue: DownloadQueue;

  constructor(private readonly deps: Deps) {
    this.queue = new DownloadQueue(deps);
    deps.storage.erasing.subscribe(() => void this.eraseFiles().catch(() => undefined));
    deps.catalog.state.subscribe(() => this.followCatalog());
    deps.lifecycle.onChange((state) => state === 'foreground' && void this.findLostFiles());
    this.followCatalog();
    void this.findLostFiles();
  }

  get progress() {
    return this.queue.progress;
  }

  /** Queues those that are neither on the device nor on their way, all of them or none. */
  async add(
    itemType: ItemType,
    ids: string[],
    { anyNetwork = false } = {},
  ): Promise<'queued' | 'no-space'> {
    const { catalog, files, mediaFiles, records } = this.deps;
    const erased = mediaFiles.watchForErasure();
    const freeBytes = await files.freeBytes();
    const items = ids
      .filter((id) => canQueue(records.downloads.find(id)))
      .flatMap((id) => findItem(catalog.current, itemType, id) ?? []);
    if (items.length === 0 || erased()) return 'queued';
    if (!leavesRoom(freeBytes, totalBytes(items))) return 'no-space';

    const first = this.nextOrder();
    this.queue.resume();
    await records.downloads.updateMany(
      items.map((item, i) => {
        const { id: itemId, title } = item;
        const fields = { itemId, itemType, title, order: first + i, anyNetwork };
        const edition = editionOfItem(item);
        const change: Change<Download> = (old) =>
          canQueue(old) ? withState({ ...fields, edition, previous: copyOf(old) }, 'queued') : old;
        return [itemId, change];
      }),
    );
    return 'queued';
  }

  /** Puts failed downloads at the end of the queue. */
  retry(ids: string[]): Promise<void> {
    const first = this.nextOrder();
    const orders = new Map(ids.map((id, i) => [id, first + i]));
    return this.change(ids, (download) =>
      download.state === 'failed'
        ? withState({ ...download, order: orders.get(download.itemId) ?? first }, 'queued')
        : download,
    );
  }

  /** Lets these go ahead without Wi-Fi. */
  downloadNow(ids: string[]): Promise<void> {
    return this.change(ids, (download) => ({ ...download, anyNetwork: isPending(download) }));
  }

  /** Takes them out of the queue. One that has an older copy on the device keeps it. */
  cancel(ids: string[]): Promise<void> {
    return this.changeAndDiscard(ids, (download) => {
      const copy = copyOf(download);
      return copy && withState({ ...download, edition: copy }, 'done');
    });
  }

  /** A file that is playing or open goes when it is let go. */
  remove(ids: string[]): Promise<void> {
    return this.changeAndDiscard(ids, () => undefined);
  }

  /** Frees all the space that it can: the cache goes too. */
  async removeAll(): Promise<void> {
    await this.change(this.allIds(), () => undefined);
    await this.deps.mediaFiles.emptyCache().catch(() => undefined);
  }

  /** Stops the queue and deletes every download, part and cached file, in use or not. */
  async eraseAll(): Promise<void> {
    await Promise.all([this.eraseFiles(), this.change(this.allIds(), () => undefined)]);
  }

  markLost(itemId: string, copy: Edition): Promise<void> {
    return this.change([itemId], (download) => withoutCopy(download, copy));
  }

  private eraseFiles(): Promise<void> {
    this.queue.halt();
    return this.deps.mediaFiles.erase();
  }

  private followCatalog(): void {
    const { catalog, records } = this.deps;
    for (const download of records.downloads.get().values()) {
      const item = findItem(catalog.current, download.itemType, download.itemId);
      if (!item) continue;
      const { id, title } = item;
      const edition = editionOfItem(item);
      if (title === download.title && sameEdition(edition, download.edition)) continue;
      void this.changeAndDiscard([id], (current) => withEdition({ ...current, title }, edition));
    }
  }

  private async findLostFiles(): Promise<void> {
    // Read before the folder, so that a download which ends meanwhile is not taken for lost.
    const downloads = this.deps.records.downloads.get().values();
    if (downloads.length === 0) return;
    const names = await this.deps.files.list().catch(() => undefined);
    if (!names) return;
    const present = new Set(names);
    for (const download of downloads) {
      const copy = copyOf(download);
      const whole = pathsOf(copy).every((path) => present.has(fileNameOf(path)));
      if (copy && !whole) void this.markLost(download.itemId, copy);
    }
  }

  private async changeAndDiscard(ids: string[], change: (old: Download) => Download | undefined) {
    const { records, mediaFiles } = this.deps;
    const paths = ids
      .map((id) => records.downloads.find(id))
      .flatMap((download) => [download?.edition, download?.previous].flatMap(pathsOf));
    await this.change(ids, change);
    // What cannot be deleted now is tidied away at the next launch.
    await mediaFiles.discard(paths).catch(() => undefined);
  }

  /** Never brings back a record that is gone. */
  private async change(ids: string[], change: (old: Download) => Download | undefined) {
    await this.deps.records.downloads.updateMany(ids.map((id) => [id, (d) => d && change(d)]));
  }

  private allIds(): string[] {
    const downloads = this.deps.records.downloads.get().values();
    return downloads.map(({ itemId }) => itemId);
  }

  private nextOrder(): number {
    const downloads = this.deps.records.downloads.get().values();
    return downloads.reduce((last, { order }) => Math.max(last, order), 0) + 1;
  }
}
