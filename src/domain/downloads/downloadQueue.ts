import type { Foundation } from '../foundation';
import { State } from '../observable';
import { pathsOf, sameEdition } from './edition';
import type { MediaFiles } from './mediaFiles';
import { MediaError, type DownloadDevices, type DownloadProgress } from './ports';
import type { Download, Failure } from './record';
import { inQueueOrder, isPending, MAX_RUNNING, obstacleTo, withState } from './rules';

type Deps = Pick<Foundation, 'records' | 'storage' | 'connection'> &
  DownloadDevices & { mediaFiles: MediaFiles };

interface Run {
  download: Download;
  stop: AbortController;
}

/** Runs the pending downloads. The records are the queue, so it carries on after a kill. */
export class DownloadQueue {
  readonly progress = new State<DownloadProgress>({});
  private readonly runs = new Map<string, Run>();
  private turn: 'none' | 'awaited' | { end(): void } = 'none';
  private halted = false;

  constructor(private readonly deps: Deps) {
    const { records, connection, otherTabs } = deps;
    records.downloads.subscribe(({ size }) => {
      if (size === 0) this.halted = false;
      this.advance();
    });
    records.settings.subscribe(() => this.advance());
    connection.state.subscribe(() => this.advance());
    otherTabs?.onProgress((progress) => this.progress.patch(progress));
    void this.takeTurn();
  }

  /** For erasing: nothing runs or is written until the records are gone, or `resume`. */
  halt(): void {
    this.halted = this.deps.records.downloads.get().size > 0;
    for (const { stop } of this.runs.values()) stop.abort();
  }

  resume(): void {
    this.halted = false;
  }

  private advance(): void {
    const { downloads } = this.deps.records;
    for (const [id, { download, stop }] of this.runs) {
      const current = downloads.find(id);
      const wanted = current && sameEdition(current.edition, download.edition);
      if (!wanted || this.obstacleTo(current) === 'wifi') stop.abort();
    }
    if (this.turn === 'awaited' || this.runs.size >= MAX_RUNNING) return;
    const next = this.halted ? [] : this.startable().slice(0, MAX_RUNNING - this.runs.size);
    if (this.turn === 'none') {
      if (next.length > 0) void this.takeTurn();
    } else if (next.length > 0) {
      // All take their slots before any starts, since starting one brings us back here.
      const runs = next.map((download) => ({ download, stop: new AbortController() }));
      for (const run of runs) this.runs.set(run.download.itemId, run);
      for (const run of runs) void this.run(run);
    } else if (this.runs.size === 0) {
      this.turn.end();
      this.turn = 'none';
    }
  }

  private startable(): Download[] {
    const waiting = (d: Download) => isPending(d) && !this.runs.has(d.itemId);
    const downloads = this.deps.records.downloads.get().values();
    return inQueueOrder(downloads.filter((d) => waiting(d) && !this.obstacleTo(d)));
  }

  private obstacleTo(download: Download) {
    const { connection, records } = this.deps;
    return obstacleTo(download, connection.state.get(), records.settings.get().wifiOnly);
  }

  private async takeTurn(): Promise<void> {
    const { otherTabs, storage, records, mediaFiles } = this.deps;
    this.turn = 'awaited';
    // Where no turn can be had, no file can be stored either, and each download will say so.
    const end = await otherTabs?.takeTurn().catch(() => undefined);
    // Saving waits for the reading of what the tab before this one wrote.
    if (otherTabs) await storage.save();
    await mediaFiles.tidy().catch(() => undefined);
    for (const download of records.downloads.get().values()) {
      if (download.state === 'downloading') void this.settle(download, 'queued');
    }
    this.turn = { end: () => end?.() };
    this.advance();
  }

  private async run({ download, stop }: Run): Promise<void> {
    const { mediaFiles, connection, records } = this.deps;
    const { itemId, edition } = download;
    const fetched: string[] = [];
    try {
      await this.settle(download, 'downloading');
      // Another tab may have finished it, unknown to this one until that write.
      if (records.downloads.find(itemId)?.state !== 'downloading') return;
      const onProgress = (share: number) => this.report(itemId, Math.floor(share * 100));
      // The small files come first, so that their failure does not waste the large one.
      for (const file of [...edition.extras.map((path) => ({ path })), edition]) {
        const watcher = { signal: stop.signal, onProgress };
        if (await mediaFiles.obtain(file, watcher)) fetched.push(file.path);
      }
      await this.settle(download, 'done');
      await mediaFiles.discard([...fetched, ...pathsOf(download.previous)]).catch(() => undefined);
    } catch (error) {
      const failure = error instanceof MediaError ? error.failure : 'storage';
      const stopped = stop.signal.aborted;
      await (stopped ? this.settle(download, 'queued') : this.settle(download, 'failed', failure));
      await mediaFiles.discard(fetched).catch(() => undefined);
      // If the server is gone, the rest of the queue waits for it instead of failing too.
      if (!stopped) await connection.check();
    } finally {
      this.runs.delete(itemId);
      this.report(itemId, undefined);
      this.advance();
    }
  }

  /** Changes nothing if the download has since been deleted, finished or given a new edition. */
  private async settle({ itemId, edition }: Download, state: Download['state'], error?: Failure) {
    const { downloads } = this.deps.records;
    if (this.halted || !downloads.find(itemId)) return;
    await downloads.update(itemId, (current) =>
      current && isPending(current) && sameEdition(current.edition, edition)
        ? withState(current, state, error)
        : current,
    );
  }

  private report(itemId: string, percent: number | undefined): void {
    if (this.progress.get()[itemId] === percent) return;
    this.progress.patch({ [itemId]: percent });
    this.deps.otherTabs?.tellProgress({ [itemId]: percent });
  }
}
