import type { Foundation } from '../foundation';
import type { Change } from '../storage/collection';
import { copyOfItem, fileNameOf, findItem, pathsOf, sameCopy, typeOf, type Item } from './copy';
import { DownloadQueue } from './downloadQueue';
import type { MediaFiles } from './mediaFiles';
import type { DownloadDevices } from './ports';
import type { Download, ItemType } from './record';
import {
  bytesToDownload,
  canQueue,
  copiesOf,
  copyOf,
  isPending,
  lacksPictures,
  leavesRoom,
  withoutCopy,
  withState,
  withWanted,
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

  add(itemType: ItemType, ids: string[], options?: { anyNetwork?: boolean }) {
    const items = ids.flatMap((id) => findItem(this.deps.catalog.current, itemType, id) ?? []);
    return this.addItems(items, options);
  }

  /** Queues those that are neither on the device nor on their way, all of them or none. */
  async addItems(asked: Item[], { anyNetwork = false } = {}): Promise<'queued' | 'no-space'> {
    const { catalog, files, records, storage } = this.deps;
    const erased = storage.watchForErasure();
    const freeBytes = await files.freeBytes();
    const items = asked.filter(({ id }) => canQueue(records.downloads.find(id)));
    if (items.length === 0 || erased()) return 'queued';
    if (!leavesRoom(freeBytes, bytesToDownload(items))) return 'no-space';

    const first = this.nextOrder();
    this.queue.resume();
    await records.downloads.updateMany(
      items.map((item, i) => {
        const { id: itemId, title } = item;
        const fields = { itemId, itemType: typeOf(item), title, order: first + i, anyNetwork };
        const wanted = copyOfItem(item, catalog.current);
        const change: Change<Download> = (old) =>
          canQueue(old) ? withState({ ...fields, wanted, previous: copyOf(old) }, 'queued') : old;
        return [itemId, change];
      }),
    );
    // The catalog may have changed since the items were taken from it.
    this.followCatalog();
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
      return copy && withState({ ...download, wanted: copy }, 'done');
    });
  }

  /** A file that is playing or open goes when it is let go. */
  remove(ids: string[]): Promise<void> {
    return this.changeAndDiscard(ids, () => undefined);
  }

  /** Frees all the space that it can: the cache goes too. */
  async removeAll(): Promise<void> {
    await this.remove(this.allIds());
    await this.deps.mediaFiles.emptyCache().catch(() => undefined);
  }

  /** Stops the queue and deletes every download, part and cached file, in use or not. */
  async eraseAll(): Promise<void> {
    await Promise.all([this.eraseFiles(), this.change(this.allIds(), () => undefined)]);
  }

  markLost(itemId: string, path: string): Promise<void> {
    return this.change([itemId], (download) => withoutCopy(download, path));
  }

  private eraseFiles(): Promise<void> {
    this.queue.halt();
    return this.deps.mediaFiles.erase();
  }

  private followCatalog(): void {
    const { catalog, records, streamsPdf } = this.deps;
    const changes = new Map<string, (old: Download) => Download>();
    for (const download of records.downloads.get().values()) {
      const item = findItem(catalog.current, download.itemType, download.itemId);
      if (!item) continue;
      const { id, title } = item;
      const wanted = copyOfItem(item, catalog.current);
      if (title === download.title && sameCopy(wanted, download.wanted)) continue;
      changes.set(id, (old) => {
        // A browser may have no PDF viewer, so a book's missing pictures do not wait for Wi-Fi.
        const anyNetwork = old.anyNetwork || (streamsPdf && lacksPictures(old));
        return withWanted({ ...old, title, anyNetwork }, wanted);
      });
    }
    if (changes.size === 0) return;
    void this.changeAndDiscard([...changes.keys()], (old) => changes.get(old.itemId)?.(old));
  }

  private async findLostFiles(): Promise<void> {
    // Read before the folder, so that a download which ends meanwhile is not taken for lost.
    const downloads = this.deps.records.downloads.get().values();
    if (downloads.length === 0) return;
    const names = await this.deps.files.list().catch(() => undefined);
    if (!names) return;
    const present = new Set(names);
    for (const download of downloads) {
      const lost = pathsOf(copyOf(download)).find((path) => !present.has(fileNameOf(path)));
      if (lost) void this.markLost(download.itemId, lost);
    }
  }

  private async changeAndDiscard(ids: string[], change: (old: Download) => Download | undefined) {
    const { records, mediaFiles } = this.deps;
    const copies = ids.flatMap((id) => records.downloads.find(id) ?? []).flatMap(copiesOf);
    await this.change(ids, change);
    // What cannot be deleted now is tidied away at the next launch.
    await mediaFiles.discard(copies).catch(() => undefined);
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
