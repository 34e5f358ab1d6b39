/** A value of `undefined` removes the key. */
export type Entry = [key: string, value: string | undefined];

export class StoreFullError extends Error {}

export interface KeyValueStore {
  read(keys: string[]): Promise<(string | undefined)[]>;
  /** Values are parsed as they arrive, so that thousands of them never hold up the screen at once. */
  readPrefix<T>(prefix: string, parse: (value: string) => T): Promise<[key: string, value: T][]>;
  /**
   * Reads `keys` and writes what `plan` makes of them, with no other tab's write in between.
   * The plan is a list of stages, and no stage is stored unless those before it were.
   * Resolves once the write is durable; rejects with `StoreFullError` when there is no room.
   */
  change(keys: string[], plan: (values: (string | undefined)[]) => Entry[][]): Promise<void>;
  clear(prefix: string): Promise<void>;
  /** Tells of another browser tab's writes. */
  onOutsideChange(listener: (change: OutsideChange) => void): void;
}

export type OutsideChange = { keys: string[] } | { clearedPrefix: string };

/** A second copy of the records, outside the store, which Android may wipe. */
export interface RecordMirror {
  read(key: string): Promise<string | undefined>;
  readAll(): Promise<[key: string, value: string][]>;
  write(entries: Entry[]): Promise<void>;
  clear(): Promise<void>;
}
