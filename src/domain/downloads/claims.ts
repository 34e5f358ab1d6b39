import type { LearnerRecords } from '../learnerRecords';
import { fileNameOf, folderOf, pathsOf } from './copy';
import type { Download } from './record';
import { copiesOf } from './rules';
import { partOf } from './transfers';

/** An unfinished download keeps what it has for the next attempt, unless space ran out. */
function namesClaimedBy(download: Download): string[] {
  const { state, error, wanted, previous } = download;
  if (error === 'no-space') return pathsOf(previous).map(fileNameOf);
  const names = copiesOf(download).flatMap(pathsOf).map(fileNameOf);
  return state === 'done' ? names : [...names, partOf(fileNameOf(wanted.path))];
}

/** The names on the device that belong to downloads. */
export class Claims {
  private readonly counts = new Map<string, number>();
  private readonly namesByItem = new Map<string, string[]>();

  constructor(private readonly records: Pick<LearnerRecords, 'downloads'>) {
    const { downloads } = records;
    for (const { itemId } of downloads.get().values()) this.recount(itemId);
    downloads.touched.subscribe((ids) => ids.forEach((id) => this.recount(id)));
  }

  has(name: string): boolean {
    return this.counts.has(name);
  }

  /** A file lies in a folder only if a download holds that folder. The cache has none. */
  nameOf(path: string): string {
    const folder = folderOf(path);
    const folderName = fileNameOf(folder);
    return this.has(folderName) ? folderName + path.slice(folder.length) : fileNameOf(path);
  }

  private recount(itemId: string): void {
    const download = this.records.downloads.find(itemId);
    const names = download ? namesClaimedBy(download) : [];
    for (const name of this.namesByItem.get(itemId) ?? []) this.count(name, -1);
    for (const name of names) this.count(name, 1);
    this.namesByItem.set(itemId, names);
  }

  private count(name: string, change: number): void {
    const count = (this.counts.get(name) ?? 0) + change;
    if (count > 0) this.counts.set(name, count);
    else this.counts.delete(name);
  }
}
