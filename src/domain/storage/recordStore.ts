import { Signal, State } from '../observable';
import { Collection, type CollectionHost } from './collection';
import {
  StoreFullError,
  type Entry,
  type KeyValueStore,
  type OutsideChange,
  type RecordMirror,
} from './ports';
import {
  ASIDE_PREFIX,
  asideEntry,
  decodeRecord,
  LEARNER_PREFIX,
  type Decoded,
  type Unreadable,
  type RecordKind,
} from './recordFormat';
import { readStandIn, recoverFromMirror, salvageRecord } from './salvage';

export interface StorageHealth {
  /** Changes are waiting because the last save failed. */
  unsaved: boolean;
  /** Some records could not be read from the store at all. */
  unloaded: boolean;
  /** Records found unreadable since the learner was last told. */
  setAside: number;
  recovered: boolean;
  /** Some records are a later release's. They are kept as they are, and not shown. */
  later: boolean;
}

interface Deps {
  store: KeyValueStore;
  mirror?: RecordMirror;
  /** Gives up cached data, so that a learner's record fits in a full store. */
  makeRoom(): Promise<void>;
}

type Found<T> = [key: string, decoded: Decoded<T> | undefined];

const HEALTHY: StorageHealth = {
  unsaved: false,
  unloaded: false,
  setAside: 0,
  recovered: false,
  later: false,
};

/** The one way to the learner's stored records. Reads and writes run one at a time, in order. */
export class RecordStore implements CollectionHost {
  readonly health = new State(HEALTHY);
  /** Everything is being erased, here or in another tab: let go of it, and write nothing back. */
  readonly erasing = new Signal();
  private readonly collections: Collection<unknown>[] = [];
  private readonly unmirrored = new Map<string, string | undefined>();
  private readonly laterTexts = new Map<string, string>();
  private erasures = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private nextSave?: Promise<boolean>;

  constructor(private readonly deps: Deps) {
    this.erasing.subscribe(() => this.erasures++);
    deps.store.onOutsideChange((change) => void this.follow(change).catch(() => undefined));
  }

  collection<T>(kind: RecordKind<T>): Collection<T> {
    const collection = new Collection(kind, this);
    this.collections.push(collection as Collection<unknown>);
    return collection;
  }

  /** Loads every collection that is not deferred. Rejects if the store cannot be read. */
  async open(): Promise<void> {
    const { store, mirror } = this.deps;
    if (mirror && (await recoverFromMirror(store, mirror))) this.health.patch({ recovered: true });
    await Promise.all(this.collections.filter((c) => !c.kind.deferred).map((c) => c.load()));
  }

  /** Loads whatever is not loaded and saves whatever is not saved. `health` tells how it went. */
  async catchUp(): Promise<void> {
    const loads = await Promise.allSettled(this.collections.map((c) => c.load()));
    this.health.patch({ unloaded: loads.some(({ status }) => status === 'rejected') });
    await this.save();
  }

  load<T>(collection: Collection<T>): Promise<void> {
    return this.inTurn(async () => {
      const { prefix, kind } = collection;
      const found = await this.deps.store.readPrefix(prefix, (text) => decodeRecord(kind, text));
      collection.receive(await this.usable(kind, found), true);
    });
  }

  /** Changes made before their turn comes share one write. */
  save(): Promise<boolean> {
    this.nextSave ??= this.inTurn(async () => {
      this.nextSave = undefined;
      const saved = await this.writePending()
        .catch(async (error: unknown) => {
          if (!(error instanceof StoreFullError)) throw error;
          await this.deps.makeRoom();
          await this.writePending();
        })
        .then(
          () => true,
          () => false,
        );
      this.health.patch({ unsaved: !saved });
      return saved;
    });
    return this.nextSave;
  }

  /** The text of every record that could not be read, by where it is kept. */
  async readSetAside(): Promise<[key: string, text: string][]> {
    const later = [...this.laterTexts].map(([key, text]) => asideEntry(key, text));
    return [...new Map([...(await this.deps.store.readPrefix(ASIDE_PREFIX, String)), ...later])];
  }

  dismissNotices(): void {
    this.health.patch({ setAside: 0, recovered: false, later: false });
  }

  /** Gives a way to ask whether everything has been erased since this call. */
  watchForErasure(): () => boolean {
    const { erasures } = this;
    return () => erasures !== this.erasures;
  }

  erase(): Promise<void> {
    this.erasing.emit();
    return this.inTurn(async () => {
      await this.deps.mirror?.clear();
      await this.deps.store.clear(LEARNER_PREFIX);
      this.forget();
    });
  }

  private async writePending(): Promise<void> {
    const writes = this.collections.flatMap((collection) => collection.pendingWrites());
    if (writes.length === 0) return;
    const erased = this.watchForErasure();
    let entries: Entry[] = [];
    await this.deps.store.change(
      writes.map(({ key }) => key),
      (stored) => {
        const plans = writes.map((write, i) => ({ key: write.key, ...write.plan(stored[i]) }));
        entries = plans.map(({ key, value }) => [key, value]);
        return [plans.flatMap(({ aside }) => (aside ? [aside] : [])), entries];
      },
    );
    if (erased()) return;
    for (const write of writes) write.confirm();
    await this.mirror(entries.filter((_, i) => writes[i]?.mirrored));
  }

  /** The records are safe in the store, so a failed copy only waits for the next save. */
  private async mirror(entries: Entry[]): Promise<void> {
    if (!this.deps.mirror) return;
    for (const [key, value] of entries) this.unmirrored.set(key, value);
    await this.deps.mirror.write([...this.unmirrored]).then(
      () => this.unmirrored.clear(),
      () => undefined,
    );
  }

  private async usable<T>(kind: RecordKind<T>, found: Found<T>[]) {
    const records: [string, T | undefined][] = [];
    for (const [key, decoded] of found) {
      this.laterTexts.delete(key);
      records.push([
        key,
        decoded?.problem ? await this.replacement(kind, key, decoded) : decoded?.record,
      ]);
    }
    return records;
  }

  /** What to show in place of a record that cannot be read. */
  private async replacement<T>(kind: RecordKind<T>, key: string, { problem, text }: Unreadable) {
    if (problem === 'later') {
      this.laterTexts.set(key, text);
      this.health.patch({ later: true });
      return readStandIn(this.deps.store, kind, key);
    }
    const { record, isNew } = await salvageRecord(this.deps, kind, [key, text]);
    if (isNew) this.health.patch({ setAside: this.health.get().setAside + 1 });
    return record;
  }

  private async follow(change: OutsideChange): Promise<void> {
    if ('clearedPrefix' in change) {
      if (change.clearedPrefix !== LEARNER_PREFIX) return;
      this.erasing.emit();
      return this.forget();
    }
    await this.inTurn(async () => {
      for (const collection of this.collections) {
        const keys = change.keys.filter((key) => key.startsWith(collection.prefix));
        if (keys.length === 0) continue;
        const values = await this.deps.store.read(keys);
        const found = keys.map((key, i): Found<unknown> => {
          const text = values[i];
          return [key, text === undefined ? undefined : decodeRecord(collection.kind, text)];
        });
        collection.receive(await this.usable(collection.kind, found));
      }
    });
  }

  private forget(): void {
    this.unmirrored.clear();
    this.laterTexts.clear();
    for (const collection of this.collections) collection.reset();
    this.health.patch(HEALTHY);
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = this.queue.then(job);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
