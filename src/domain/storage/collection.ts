import { Signal, type Observable, type Unsubscribe } from '../observable';
import type { Entry } from './ports';
import {
  asideEntry,
  decodeRecord,
  encodeRecord,
  LEARNER_PREFIX,
  standInKey,
  type RecordKind,
} from './recordFormat';
import { RecordsView } from './recordsView';

/** Must be pure: it runs on the record in memory, then again on the stored one. */
export type Change<T> = (current: T | undefined) => T | undefined;

/** One record's pending changes, on their way to the store. */
export interface PendingWrite {
  key: string;
  mirrored: boolean;
  plan(stored: string | undefined): { value: string | undefined; aside?: Entry };
  confirm(): void;
}

/** What a collection asks of the store that holds it. */
export interface CollectionHost {
  load<T>(collection: Collection<T>): Promise<void>;
  save(): Promise<boolean>;
}

/** One kind of learner record, each under its own key. */
export class Collection<T> implements Observable<RecordsView<T>> {
  readonly prefix: string;
  /** The ids that a change touched, for those who keep an index. */
  readonly touched = new Signal<string[]>();
  private readonly stored = new Map<string, T>();
  private readonly pending = new Map<string, Change<T>[]>();
  /** The stored records with the pending changes applied. */
  private readonly current = new Map<string, T>();
  private view = new RecordsView(this.current, false);
  private loading?: Promise<void>;

  constructor(
    readonly kind: RecordKind<T>,
    private readonly host: CollectionHost,
  ) {
    this.prefix = `${LEARNER_PREFIX}${kind.name}/`;
  }

  get(): RecordsView<T> {
    return this.view;
  }

  subscribe(listener: (view: RecordsView<T>) => void): Unsubscribe {
    return this.touched.subscribe(() => listener(this.view));
  }

  find(id: string): T | undefined {
    return this.current.get(id);
  }

  load(): Promise<void> {
    this.loading ??= this.host.load(this).catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Never runs if the load fails, which the storage's own notice shows. */
  whenLoaded(run: () => void): void {
    this.load().then(run, () => undefined);
  }

  /**
   * Shows the change at once, and resolves true once it is stored. On false the change is kept,
   * the learner is told, and it is tried again with the next save.
   */
  update(id: string, change: Change<T>): Promise<boolean> {
    return this.updateMany([[id, change]]);
  }

  put(id: string, record: T): Promise<boolean> {
    return this.update(id, () => record);
  }

  remove(id: string): Promise<boolean> {
    return this.update(id, () => undefined);
  }

  updateMany(changes: [id: string, change: Change<T>][]): Promise<boolean> {
    for (const [id, change] of changes) {
      const next = change(this.current.get(id));
      // Never store what could not be read back.
      if (next !== undefined) this.kind.schema.parse(next);
      this.pending.set(id, [...(this.pending.get(id) ?? []), change]);
      setOrDelete(this.current, id, next);
    }
    this.announce(changes.map(([id]) => id));
    return this.host.save();
  }

  /** For the store: the writes that would save every pending change. */
  pendingWrites(): PendingWrite[] {
    return [...this.pending].map(([id, changes]) => {
      const key = this.prefix + id;
      let result: T | undefined;
      return {
        key,
        mirrored: this.kind.mirrored,
        plan: (text) => {
          const found = text === undefined ? undefined : decodeRecord(this.kind, text);
          result = applyAll(changes, found?.problem ? this.stored.get(id) : found?.record);
          const value = result === undefined ? undefined : encodeRecord(this.kind, result);
          if (text === undefined || !found?.problem) return { value };
          return found.problem === 'later'
            ? { value: text, aside: [standInKey(this.kind, key), value] }
            : { value, aside: asideEntry(key, text) };
        },
        confirm: () => {
          const later = this.pending.get(id)?.slice(changes.length) ?? [];
          setOrDelete(this.pending, id, later.length > 0 ? later : undefined);
          if (this.adopt(id, result)) this.announce([id]);
        },
      };
    });
  }

  /** For the store: takes records as they were read. */
  receive(records: [key: string, record: T | undefined][], loaded = this.view.loaded): void {
    const ids = records.map(([key, record]) => {
      const id = key.slice(this.prefix.length);
      this.adopt(id, record);
      return id;
    });
    this.announce(ids, loaded);
  }

  /** For the store: forgets everything, saved or not. */
  reset(): void {
    const ids = [...this.current.keys()];
    for (const map of [this.stored, this.pending, this.current]) map.clear();
    this.announce(ids);
  }

  /** True if what the screens show has changed, as it does after another tab's write. */
  private adopt(id: string, record: T | undefined): boolean {
    setOrDelete(this.stored, id, record);
    const next = applyAll(this.pending.get(id) ?? [], record);
    const shown = this.current.get(id);
    if (shown === next || (shown && JSON.stringify(shown) === JSON.stringify(next))) return false;
    setOrDelete(this.current, id, next);
    return true;
  }

  private announce(ids: string[], loaded = this.view.loaded): void {
    this.view = new RecordsView(this.current, loaded);
    this.touched.emit(ids);
  }
}

function applyAll<T>(changes: Change<T>[], record: T | undefined): T | undefined {
  return changes.reduce((current, change) => change(current), record);
}

function setOrDelete<T>(map: Map<string, T>, id: string, value: T | undefined): void {
  if (value === undefined) map.delete(id);
  else map.set(id, value);
}
