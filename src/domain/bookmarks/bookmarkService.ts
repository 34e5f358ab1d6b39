import type { Catalog } from '../catalog/catalog';
import type { Foundation } from '../foundation';
import type { Moment } from '../moment';
import type { Change, Collection } from '../storage/collection';
import { absorb, anchorOf, anchorKey, anchorFields, titlesOf, wholeMoment } from './anchor';
import { BookmarkIndex } from './bookmarkIndex';
import { fitNote } from './note';
import type { Bookmark, BookmarkAnchor } from './record';

export type Undo = () => void;

/** Every change is stored at once. A move onto another bookmark merges the two, with an undo. */
export class BookmarkService {
  readonly index: BookmarkIndex;
  private readonly records: Collection<Bookmark>;

  constructor(private readonly deps: Foundation) {
    this.records = deps.records.bookmarks;
    this.index = new BookmarkIndex(this.records);
    let titled = deps.catalog.current;
    deps.catalog.state.subscribe(({ catalog }) => {
      if (catalog !== titled) this.whenLoaded(() => this.keepTitles(catalog));
      titled = catalog;
    });
  }

  /** Where there is one already, gives that one. `saved` resolves true once it is stored. */
  add({ moment, page }: BookmarkAnchor): { id: string; isNew: boolean; saved: Promise<boolean> } {
    const { haptics, newId, catalog, storage } = this.deps;
    haptics.light();
    const fields = anchorFields({ moment: moment && this.within(moment), page });
    const [existing] = this.index.at(fields);
    if (existing) return { id: existing.id, isNew: false, saved: storage.save() };

    const id = newId();
    const now = this.stamp();
    const titles = titlesOf(fields, catalog.current);
    const bookmark = { id, ...fields, note: '', titles, createdAt: now, updatedAt: now };
    const saved = this.records.put(id, bookmark);
    if (!this.records.get().loaded) this.whenLoaded(() => this.mergeTwins(id));
    return { id, isNew: true, saved };
  }

  /** Stores as much of an edit as fits. */
  setNote(id: string, edited: string): Promise<boolean> {
    const note = fitNote(this.records.find(id)?.note ?? '', edited);
    return this.edit(id, { note });
  }

  nudge(id: string, bySec: number): Undo | undefined {
    const bookmark = this.records.find(id);
    const { moment, page } = bookmark ? anchorOf(bookmark) : ({} as BookmarkAnchor);
    if (!moment) return undefined;
    const moved = this.within({ ...moment, timeSec: moment.timeSec + bySec }, moment.timeSec);
    return this.move(id, { moment: moved, page });
  }

  /** Joins a page's bookmark to a moment, or with none parts it from the one that it has. */
  setMoment(id: string, moment: Moment | undefined): Undo | undefined {
    const bookmark = this.records.find(id);
    const page = bookmark && anchorOf(bookmark).page;
    return page && this.move(id, { moment: moment && this.within(moment), page });
  }

  remove(id: string): Undo {
    const bookmark = this.records.find(id);
    void this.records.remove(id);
    return this.unlessErased(() => bookmark && this.putBack(bookmark));
  }

  private move(id: string, anchor: BookmarkAnchor): Undo | undefined {
    const before = this.records.find(id);
    const fields = anchorFields(anchor);
    if (!before || anchorKey(before) === anchorKey(fields)) return undefined;
    const titles = titlesOf(fields, this.deps.catalog.current, before.titles);
    void this.edit(id, { ...fields, titles });
    const absorbed = this.mergeTwins(id);
    if (absorbed.length === 0) return undefined;

    const mergedNote = this.records.find(id)?.note;
    return this.unlessErased(() => {
      // What was typed since the merge stays.
      const parted: Change<Bookmark> = (current) =>
        current && { ...before, note: current.note === mergedNote ? before.note : current.note };
      void this.records.updateMany([
        ...absorbed.map((twin): [string, Change<Bookmark>] => [twin.id, () => twin]),
        [id, parted],
      ]);
      for (const bookmark of [...absorbed, before]) this.mergeTwins(bookmark.id);
    });
  }

  private putBack(bookmark: Bookmark): void {
    void this.records.update(bookmark.id, (again) => (again ? absorb(again, bookmark) : bookmark));
    this.mergeTwins(bookmark.id);
  }

  /** This one takes in the others at its place, and gives them as they were. */
  private mergeTwins(id: string): Bookmark[] {
    const bookmark = this.records.find(id);
    const twins = bookmark ? this.index.at(bookmark).filter((twin) => twin.id !== id) : [];
    if (twins.length === 0) return twins;
    void this.records.updateMany([
      [id, (current = bookmark) => current && twins.reduce(absorb, current)],
      ...twins.map((twin): [string, Change<Bookmark>] => [twin.id, () => undefined]),
    ]);
    return twins;
  }

  /** So that a lesson renamed and later removed is remembered by its last name. */
  private keepTitles(catalog: Catalog | undefined): void {
    const changes: [string, Change<Bookmark>][] = [];
    for (const bookmark of this.records.get().values()) {
      const retitled = (current: Bookmark) => titlesOf(current, catalog, current.titles);
      const names = Object.entries(retitled(bookmark)) as [keyof Bookmark['titles'], string][];
      if (names.every(([name, title]) => bookmark.titles[name] === title)) continue;
      changes.push([bookmark.id, (now) => now && { ...now, titles: retitled(now) }]);
    }
    if (changes.length > 0) void this.records.updateMany(changes);
  }

  private edit(id: string, fields: Partial<Bookmark>): Promise<boolean> {
    const updatedAt = this.stamp();
    return this.records.update(id, (current) => current && { ...current, ...fields, updatedAt });
  }

  /** `storedSec` may lie past the end of a lesson that has since become shorter. */
  private within(moment: Moment, storedSec = 0): Moment {
    const lesson = this.deps.catalog.current?.lesson(moment.lessonId);
    return wholeMoment(moment, lesson && Math.max(lesson.durationSec, storedSec));
  }

  private unlessErased(undo: Undo): Undo {
    const erased = this.deps.storage.watchForErasure();
    return () => void (erased() || undo());
  }

  /** A failed load is shown by the storage's own notice. */
  private whenLoaded(run: () => void): void {
    this.records.load().then(run, () => undefined);
  }

  private stamp(): string {
    return new Date(this.deps.clock.now()).toISOString();
  }
}
