import type { Collection } from '../storage/collection';
import { anchorKey, type AnchorFields } from './anchor';
import type { Bookmark } from './record';

const NONE: readonly Bookmark[] = [];

const bySecond = (a: Bookmark, b: Bookmark) => (a.timeSec ?? -1) - (b.timeSec ?? -1);
const byPage = (a: Bookmark, b: Bookmark) => (a.page ?? 0) - (b.page ?? 0);

/** Bookmarks by their lesson or book. A list keeps its identity until one of its own changes. */
class Lists {
  private readonly lists = new Map<string, { members: Set<Bookmark>; sorted?: Bookmark[] }>();

  constructor(
    private readonly owner: 'lessonId' | 'bookId',
    private readonly order: (a: Bookmark, b: Bookmark) => number,
  ) {}

  ids(): string[] {
    return [...this.lists.keys()];
  }

  of(ownerId: string): readonly Bookmark[] {
    const list = this.lists.get(ownerId);
    return list ? (list.sorted ??= [...list.members].sort(this.order)) : NONE;
  }

  change(bookmark: Bookmark, action: 'add' | 'delete'): void {
    const ownerId = bookmark[this.owner];
    if (ownerId === null) return;
    const members = this.lists.get(ownerId)?.members ?? new Set();
    members[action](bookmark);
    if (members.size > 0) this.lists.set(ownerId, { members });
    else this.lists.delete(ownerId);
  }
}

/** Follows the records, so that a change costs the same however many bookmarks there are. */
export class BookmarkIndex {
  readonly lessons = new Lists('lessonId', (a, b) => bySecond(a, b) || byPage(a, b));
  readonly books = new Lists('bookId', (a, b) => byPage(a, b) || bySecond(a, b));
  private readonly indexed = new Map<string, Bookmark>();

  constructor(records: Collection<Bookmark>) {
    for (const bookmark of records.get().values()) this.replace(bookmark.id, bookmark);
    records.touched.subscribe((ids) => ids.forEach((id) => this.replace(id, records.find(id))));
  }

  at(fields: AnchorFields): Bookmark[] {
    const { lessonId, bookId, timeSec } = fields;
    const near = lessonId === null ? this.books.of(bookId ?? '') : this.lessons.of(lessonId);
    const key = anchorKey(fields);
    return near.filter((other) => other.timeSec === timeSec && anchorKey(other) === key);
  }

  private replace(id: string, next: Bookmark | undefined): void {
    const before = this.indexed.get(id);
    if (before === next) return;
    for (const lists of [this.lessons, this.books]) {
      if (before) lists.change(before, 'delete');
      if (next) lists.change(next, 'add');
    }
    if (next) this.indexed.set(id, next);
    else this.indexed.delete(id);
  }
}
