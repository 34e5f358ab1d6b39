import type { Foundation } from '../foundation';
import { State } from '../observable';
import { sameCopy } from './copy';
import { fetchCopy } from './fetchCopy';
import type { MediaFiles } from './mediaFiles';
import { MediaError, type DownloadDevices, type DownloadProgress } from './ports';
import type { Download, Failure } from './record';
import { Retries } from './retries';
import { copiesOf, inQueueOrder, isPending, MAX_RUNNING, obstacleTo, withState } from './rules';

type Deps = Pick<Foundation, 'records' | 'storage' | 'connection' | 'clock' | 'lifecycle'> &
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
  private readonly retries: Retries;

  constructor(private readonly deps: Deps) {
    const { records, connection, otherTabs } = deps;
    this.retries = new Retries(deps);
    this.retries.due.subscribe(() => this.advance());
    this.retries.linkReturned.subscribe(() => this.requeueCutOff());
    records.downloads.subscribe(({ size }) => {
      if (size === 0) this.halted = false;
      this.advance();
    });
    records.settings.subscribe(() => this.advance());
    connection.state.subscribe(() => this.advance());
    otherTabs?.onProgress((progress) => this.progress.patch(progress));
    void this.takeTurn();
    this.requeueCutOff();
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
      const stillWanted = current && sameCopy(current.wanted, download.wanted);
      if (!stillWanted || this.obstacleTo(current) === 'wifi') stop.abort();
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
    const waiting = (d: Download) =>
      isPending(d) && !this.runs.has(d.itemId) && !this.retries.isResting(d.itemId);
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
    const { mediaFiles, records } = this.deps;
    const { itemId, wanted } = download;
    try {
      await this.settle(download, 'downloading');
      // Another tab may have finished it, unknown to this one until that write.
      if (records.downloads.find(itemId)?.state !== 'downloading') return;
      const onProgress = (share: number) => this.report(itemId, Math.floor(share * 100));
      const totalBytes = await fetchCopy(this.deps, wanted, { signal: stop.signal, onProgress });
      await this.settle({ ...download, wanted: { ...wanted, totalBytes } }, 'done');
    } catch (error) {
      const failure = error instanceof MediaError ? error.failure : 'storage';
      const percent = this.progress.get()[itemId] ?? 0;
      const again = stop.signal.aborted || (await this.retries.allow(itemId, failure, percent));
      await (again ? this.settle(download, 'queued') : this.settle(download, 'failed', failure));
    } finally {
      await mediaFiles.discard(copiesOf(download)).catch(() => undefined);
      this.runs.delete(itemId);
      this.report(itemId, undefined);
      this.advance();
    }
  }

  /** Downloads that a bad connection failed get another chance with each new one, and each launch. */
  private requeueCutOff(): void {
    const { downloads } = this.deps.records;
    const requeue = (d?: Download) => (d?.error === 'connection' ? withState(d, 'queued') : d);
    const cutOff = downloads
      .get()
      .values()
      .filter(({ error }) => error === 'connection');
    if (this.halted || cutOff.length === 0) return;
    void downloads.updateMany(cutOff.map(({ itemId }) => [itemId, requeue]));
  }

  /** Changes nothing if the download has since been deleted, finished or given a new copy. */
  private async settle({ itemId, wanted }: Download, state: Download['state'], error?: Failure) {
    const { downloads } = this.deps.records;
    if (this.halted || !downloads.find(itemId)) return;
    await downloads.update(itemId, (current) =>
      current && isPending(current) && sameCopy(current.wanted, wanted)
        ? withState({ ...current, wanted }, state, error)
        : current,
    );
  }

  private report(itemId: string, percent: number | undefined): void {
    if (this.progress.get()[itemId] === percent) return;
    this.progress.patch({ [itemId]: percent });
    this.deps.otherTabs?.tellProgress({ [itemId]: percent });
  }
}
