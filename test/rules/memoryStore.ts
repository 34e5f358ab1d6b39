import {
  StoreFullError,
  type Entry,
  type KeyValueStore,
  type OutsideChange,
  type RecordMirror,
} from '@/domain/storage/ports';

/** What outlives the app. Each `connect` is one launch, or one browser tab. */
export class MemoryDisk {
  readonly values = new Map<string, string>();
  readonly mirrored = new Map<string, string>();
  failWrites = false;
  failReads = false;
  /** In characters. */
  capacity = Infinity;
  private readonly tabs = new Map<KeyValueStore, (change: OutsideChange) => void>();

  get used(): number {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  connect(): KeyValueStore {
    const tell = (change: OutsideChange) =>
      this.tabs.forEach((listener, tab) => tab !== store && listener(change));
    const under = (prefix: string) => [...this.readable()].filter(([k]) => k.startsWith(prefix));
    const store: KeyValueStore = {
      read: async (keys) => keys.map((key) => this.readable().get(key)),
      readPrefix: async (prefix, parse) => under(prefix).map(([key, value]) => [key, parse(value)]),
      change: async (keys, plan) => {
        const entries = plan(keys.map((key) => this.readable().get(key))).flat();
        this.write(entries);
        tell({ keys: entries.map(([key]) => key) });
      },
      clear: async (prefix) => {
        this.write(under(prefix).map(([key]) => [key, undefined]));
        tell({ clearedPrefix: prefix });
      },
      onOutsideChange: (listener) => void this.tabs.set(store, listener),
    };
    return store;
  }

  readonly mirror: RecordMirror = {
    read: async (key) => this.mirrored.get(key),
    readAll: async () => [...this.mirrored],
    write: async (entries) => apply(this.mirrored, entries),
    clear: async () => this.mirrored.clear(),
  };

  private readable() {
    if (this.failReads) throw new Error('read failed');
    return this.values;
  }

  private write(entries: Entry[]) {
    if (this.failWrites) throw new Error('write failed');
    const growth = entries.reduce(
      (sum, [key, value]) => sum + (value?.length ?? 0) - (this.values.get(key)?.length ?? 0),
      0,
    );
    if (this.capacity < Infinity && growth > 0 && this.used + growth > this.capacity) {
      throw new StoreFullError();
    }
    apply(this.values, entries);
  }
}

function apply(map: Map<string, string>, entries: Entry[]) {
  for (const [key, value] of entries) {
    if (value === undefined) map.delete(key);
    else map.set(key, value);
  }
}
