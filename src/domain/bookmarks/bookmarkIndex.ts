import { currentVersion } from '../catalog/versions';
import { copyOf } from '../downloads/rules';
import type { Foundation } from '../foundation';
import { Signal, type Observable, type Unsubscribe } from '../observable';
import { markOf, placeKey, type Mark, type VersionInUse } from './mark';
import type { Bookmark } from './record';

const NONE: readonly Mark[] = [];

const bySecond = (a: Mark, b: Mark) => (a.timeSec ?? -1) - (b.timeSec ?? -1);
const byPage = (a: Mark, b: Mark) =>
  (a.page ?? 0) - (b.page ?? 0) || (a.area?.[0]?.y ?? 0) - (b.area?.[0]?.y ?? 0);

/** Marks by their lesson or book. A list keeps its identity until one of its own changes. */
class Lists {
  private readonly lists = new Map<string, { members: Set<Mark>; sorted?: Mark[] }>();

  constructor(
    private readonly owner: 'lessonId' | 'bookId',
    private readonly order: (a: Mark, b: Mark) => number,
  ) {}

  ids(): string[] {
    return [...this.lists.keys()];
  }

  of(ownerId: string): readonly Mark[] {
    const list = this.lists.get(ownerId);
    return list ? (list.sorted ??= [...list.members].sort(this.order)) : NONE;
  }

  change(mark: Mark, action: 'add' | 'delete'): void {
    const ownerId = mark[this.owner];
    if (ownerId === null) return;
    let list = this.lists.get(ownerId);
    if (!list) this.lists.set(ownerId, (list = { members: new Set() }));
    list.members[action](mark);
    list.sorted = undefined;
    if (list.members.size === 0) this.lists.delete(ownerId);
  }
}

/**
 * The marks as screens see them. Each change makes a new view over the same lists. It is a class,
 * since the store freezes whatever it can reach through a plain object.
 */
export class MarksView {
  constructor(
    readonly loaded: boolean,
    readonly byId: ReadonlyMap<string, Mark>,
    /** By time. */
    readonly lessons: Pick<Lists, 'ids' | 'of'>,
    /** By page, then from the top of the page. */
    readonly books: Pick<Lists, 'ids' | 'of'>,
  ) {}
}

type Deps = Pick<Foundation, 'records' | 'catalog'>;

/**
 * Keeps every bookmark mapped to the versions in use, and listed by lesson and book. A change
 * costs the same however many there are.
 */
export class BookmarkIndex implements Observable<MarksView> {
  readonly lessons = new Lists('lessonId', (a, b) => bySecond(a, b) || byPage(a, b));
  readonly books = new Lists('bookId', (a, b) => byPage(a, b) || bySecond(a, b));
  private readonly byId = new Map<string, Mark>();
  private readonly changed = new Signal<MarksView>();
  private view: MarksView;

  constructor(private readonly deps: Deps) {
    const { records, catalog } = deps;
    for (const { id } of records.bookmarks.get().values()) this.remap(id);
    this.view = this.newView();
    records.bookmarks.touched.subscribe((ids) => this.refresh(ids));
    records.downloads.touched.subscribe((itemIds) => this.followItems(itemIds));
    let mapped = catalog.current;
    catalog.state.subscribe(() => {
      const before = mapped;
      mapped = catalog.current;
      this.followItems([
        ...this.lessons.ids().filter((id) => before?.lesson(id) !== mapped?.lesson(id)),
        ...this.books.ids().filter((id) => before?.book(id) !== mapped?.book(id)),
      ]);
    });
  }

  /** A downloaded copy plays and opens in place of a newer version, until it is replaced. */
  readonly versionInUse: VersionInUse = (item) =>
    copyOf(this.deps.records.downloads.find(item.id))?.path ?? currentVersion(item);

  get(): MarksView {
    return this.view;
  }

  subscribe(listener: (view: MarksView) => void): Unsubscribe {
    return this.changed.subscribe(listener);
  }

  find(id: string): Mark | undefined {
    return this.byId.get(id);
  }

  markOf(bookmark: Bookmark): Mark {
    return markOf(bookmark, this.deps.catalog.current, this.versionInUse);
  }

  /** The others at this mark's place. */
  twinsOf(mark: Mark): Mark[] {
    const { id, lessonId, bookId, timeSec } = mark;
    const near = lessonId === null ? this.books.of(bookId ?? '') : this.lessons.of(lessonId);
    const key = placeKey(mark);
    return near.filter(
      (other) => other.timeSec === timeSec && other.id !== id && placeKey(other) === key,
    );
  }

  private followItems(itemIds: string[]): void {
    const marks = itemIds.flatMap((id) => [...this.lessons.of(id), ...this.books.of(id)]);
    if (marks.length > 0) this.refresh(marks.map(({ id }) => id));
  }

  private refresh(ids: string[]): void {
    for (const id of ids) this.remap(id);
    this.view = this.newView();
    this.changed.emit(this.view);
  }

  private remap(id: string): void {
    const bookmark = this.deps.records.bookmarks.find(id);
    const [before, next] = [this.byId.get(id), bookmark && this.markOf(bookmark)];
    if (before === next) return;
    for (const lists of [this.lessons, this.books]) {
      if (before) lists.change(before, 'delete');
      if (next) lists.change(next, 'add');
    }
    if (next) this.byId.set(id, next);
    else this.byId.delete(id);
  }

  private newView(): MarksView {
    const { loaded } = this.deps.records.bookmarks.get();
    return new MarksView(loaded, this.byId, this.lessons, this.books);
  }
}
