import type { Foundation } from '../foundation';
import { DAY_MS } from '../localTime';
import { absorb } from './merge';
import type { Bookmark, DeletedMark } from './record';

export const DELETED_KEPT_DAYS = 30;

export function daysLeft({ deletedAt }: DeletedMark, nowMs: number): number {
  const age = Math.max(0, nowMs - Date.parse(deletedAt));
  return Math.ceil(DELETED_KEPT_DAYS - age / DAY_MS);
}

/** Holds deleted marks for a while, so that no undo depends on a toast. */
export class DeletedMarks {
  constructor(private readonly deps: Pick<Foundation, 'records' | 'clock' | 'lifecycle'>) {
    const dropExpired = () => deps.records.deletedMarks.whenLoaded(() => this.dropExpired());
    dropExpired();
    deps.lifecycle.onChange(dropExpired);
  }

  /** A restore may have brought back an older copy of one that is here already. */
  keep(bookmark: Bookmark): void {
    const deletedAt = new Date(this.deps.clock.now()).toISOString();
    void this.deps.records.deletedMarks.update(bookmark.id, (earlier) => ({
      bookmark: earlier ? absorb(bookmark, earlier.bookmark) : bookmark,
      deletedAt,
    }));
  }

  take(id: string): Bookmark | undefined {
    const { deletedMarks } = this.deps.records;
    const deleted = deletedMarks.find(id);
    if (deleted) void deletedMarks.remove(id);
    return deleted?.bookmark;
  }

  private dropExpired(): void {
    const { records, clock } = this.deps;
    for (const deleted of records.deletedMarks.get().values()) {
      if (daysLeft(deleted, clock.now()) <= 0) this.take(deleted.bookmark.id);
    }
  }
}
