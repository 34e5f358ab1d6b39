import { lengthOf } from '../catalog/versions';
import type { Foundation } from '../foundation';
import type { Change, Collection } from '../storage/collection';
import { anchorOf, fitMoment, momentFields, pageFields, titlesOf } from './anchor';
import { BookmarkIndex } from './bookmarkIndex';
import { DeletedMarks } from './deletedMarks';
import { keepTitles } from './keptTitles';
import { absorb } from './merge';
import { fitNote } from './note';
import type { Bookmark, BookmarkAnchor, MarkedMoment, MarkedPage, MarkKind } from './record';

export type Undo = () => void;

/** What closing a mark's editor did that the learner may want to take back. */
export interface Finished {
  outcome: 'merged' | 'overwritten';
  undo: Undo;
}

/**
 * Every change is stored at once. A mark may pass over others while it is being moved: it merges
 * only with those where `finishEditing` leaves it. Seconds and pages are of the versions in use.
 */
export class BookmarkService {
  readonly index: BookmarkIndex;
  private readonly records: Collection<Bookmark>;
  private readonly deleted: DeletedMarks;
  /** Each mark that is being edited, as it was before. */
  private readonly unedited = new Map<string, Bookmark>();

  constructor(private readonly deps: Foundation) {
    this.records = deps.records.bookmarks;
    this.index = new BookmarkIndex(deps);
    this.deleted = new DeletedMarks(deps);
    keepTitles(deps);
    deps.storage.erasing.subscribe(() => this.unedited.clear());
  }

  /** Where there is one already, gives that one. `saved` resolves true once it is stored. */
  add({ moment, page }: BookmarkAnchor): { id: string; isNew: boolean; saved: Promise<boolean> } {
    const { haptics, newId, catalog, storage } = this.deps;
    haptics.light();
    const fields = { ...this.momentFields(moment), ...this.pageFields(page) };
    const titles = titlesOf(fields, catalog.current);
    const [id, now] = [newId(), this.stamp()];
    const bookmark = { id, ...fields, note: '', titles, createdAt: now, updatedAt: now };
    const [existing] = this.index.twinsOf(this.index.markOf(bookmark));
    if (existing) return { id: existing.id, isNew: false, saved: storage.save() };

    const saved = this.records.put(id, bookmark);
    if (!this.records.get().loaded) this.records.whenLoaded(() => this.mergeTwins(id));
    return { id, isNew: true, saved };
  }

  /** Stores as much of an edit as fits, and keeps the text that it overwrites. */
  setNote(id: string, edited: string): Promise<boolean> {
    const current = this.records.find(id);
    const note = fitNote(current?.note ?? '', edited);
    const before = this.unedited.get(id) ?? current;
    const overwrites = before && !note.includes(before.note.trim());
    return this.edit(id, { note, previousNote: overwrites ? before.note : before?.previousNote });
  }

  /** Swaps the note and the text that it overwrote, so that this too can be taken back. */
  swapNotes(id: string): void {
    const { note, previousNote } = this.records.find(id) ?? {};
    if (previousNote === undefined) return;
    void this.edit(id, { note: previousNote, previousNote: note?.trim() ? note : undefined });
    const before = this.unedited.get(id);
    if (before) this.unedited.set(id, { ...before, note: previousNote, previousNote: note });
  }

  setKind(id: string, kind: MarkKind): void {
    void this.edit(id, { kind });
  }

  setAnswered(id: string, answered: boolean): void {
    void this.edit(id, { answered });
  }

  /** For a passage, moves its start. */
  nudge(id: string, bySec: number): void {
    const mark = this.index.find(id);
    const moment = mark && anchorOf(mark).moment;
    if (moment) this.setMoment(id, { ...moment, timeSec: moment.timeSec + bySec });
  }

  /** Moves its moment, or gives it one. With none, parts a page's mark from the one that it has. */
  setMoment(id: string, moment: MarkedMoment | undefined): void {
    const mark = this.index.find(id);
    if (!mark || (!moment && mark.bookId === null)) return;
    const fields = this.momentFields(moment, mark.timeSec ?? 0);
    const titles = titlesOf({ ...mark, ...fields }, this.deps.catalog.current, mark.titles);
    void this.edit(id, { ...fields, titles });
  }

  /** `confirmed` says that the learner chose to save, which gives up the overwritten text. */
  finishEditing(id: string, { confirmed = false } = {}): Finished | undefined {
    const [before, edited] = [this.unedited.get(id), this.records.find(id)];
    if (confirmed && edited?.previousNote) void this.edit(id, { previousNote: undefined });
    this.unedited.delete(id);
    if (!before || !edited) return undefined;

    const absorbed = this.mergeTwins(id);
    if (absorbed.length > 0)
      return { outcome: 'merged', undo: this.parting(before, edited, absorbed) };
    if (confirmed || edited.previousNote !== before.note) return undefined;
    const undo = () => {
      this.swapNotes(id);
      this.unedited.delete(id);
    };
    return { outcome: 'overwritten', undo };
  }

  /** It stays among the deleted marks for 30 days. */
  remove(id: string): Undo {
    const bookmark = this.records.find(id);
    this.unedited.delete(id);
    if (bookmark) this.deleted.keep(bookmark);
    void this.records.remove(id);
    return () => this.putBack(id);
  }

  putBack(id: string): void {
    const bookmark = this.deleted.take(id);
    if (!bookmark) return;
    void this.records.update(id, (again) => (again ? absorb(bookmark, again) : bookmark));
    this.mergeTwins(id);
  }

  /** The undo of a merge: the moved mark goes back to where its move began. */
  private parting(before: Bookmark, edited: Bookmark, absorbed: Bookmark[]): Undo {
    const erased = this.deps.storage.watchForErasure();
    const mergedNote = this.records.find(before.id)?.note;
    const parted: Change<Bookmark> = (current) =>
      current && {
        ...edited,
        ...momentFields(anchorOf(before).moment),
        titles: before.titles,
        // What was typed since the merge stays.
        note: current.note === mergedNote ? edited.note : current.note,
      };
    return () => {
      if (erased()) return;
      void this.records.updateMany([
        ...absorbed.map((twin): [string, Change<Bookmark>] => [twin.id, (again = twin) => again]),
        [before.id, parted],
      ]);
      for (const { id } of [...absorbed, before]) this.mergeTwins(id);
    };
  }

  /** This one takes in the others at its place, and gives them as they were. */
  private mergeTwins(id: string): Bookmark[] {
    const [bookmark, mark] = [this.records.find(id), this.index.find(id)];
    const twins = (mark ? this.index.twinsOf(mark) : []).flatMap(
      (twin) => this.records.find(twin.id) ?? [],
    );
    if (twins.length === 0) return twins;
    void this.records.updateMany([
      [id, (current = bookmark) => current && twins.reduce(absorb, current)],
      ...twins.map((twin): [string, Change<Bookmark>] => [twin.id, () => undefined]),
    ]);
    return twins;
  }

  private edit(id: string, fields: Partial<Bookmark>): Promise<boolean> {
    const before = this.unedited.get(id) ?? this.records.find(id);
    if (before) this.unedited.set(id, before);
    const updatedAt = this.stamp();
    return this.records.update(id, (current) => current && { ...current, ...fields, updatedAt });
  }

  /** `storedSec` may lie past the end of a lesson that has since become shorter. */
  private momentFields(moment: MarkedMoment | undefined, storedSec = 0) {
    const lesson = moment && this.deps.catalog.current?.lesson(moment.lessonId);
    if (!lesson) return momentFields(moment && fitMoment(moment));
    const version = moment.version ?? this.index.versionInUse(lesson);
    const lastSec = Math.max(lengthOf(lesson, version), storedSec);
    return momentFields(fitMoment({ ...moment, version }, lastSec));
  }

  private pageFields(page: MarkedPage | undefined) {
    const book = page && this.deps.catalog.current?.book(page.bookId);
    return pageFields(
      page && { ...page, version: page.version ?? (book && this.index.versionInUse(book)) },
    );
  }

  private stamp(): string {
    return new Date(this.deps.clock.now()).toISOString();
  }
}
