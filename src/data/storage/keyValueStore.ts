import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { StoreFullError, type Entry, type KeyValueStore } from '@/domain/storage/ports';

import { inParts } from './inParts';

/** iOS keeps every value up to this length in one file, which it rewrites whole on each change. */
const IOS_SHARED_FILE_LIMIT = 1024;
/** `multiGet` compares every key with every other, on the thread that draws the app. */
const KEYS_PER_READ = 250;
const OUT_OF_SPACE = /disk is full|SQLITE_FULL|no space left|Code=640/i;

export function createKeyValueStore(): KeyValueStore {
  const writesByKey = new Map<string, number>();
  let listing: Promise<readonly string[]> | undefined;

  async function keysUnder(prefix: string): Promise<string[]> {
    listing ??= AsyncStorage.getAllKeys().finally(() => (listing = undefined));
    return (await listing).filter((key) => key.startsWith(prefix));
  }

  async function read(keys: string[]): Promise<(string | undefined)[]> {
    // Android answers in its own order.
    const values = new Map<string, string | null>();
    for (const part of inParts(keys, KEYS_PER_READ)) {
      for (const [key, value] of await AsyncStorage.multiGet(part)) values.set(key, value);
    }
    return keys.map((key) => values.get(key)?.trimEnd());
  }

  /** A value that keeps changing, as the position does, is padded into a file of its own. */
  function padded(key: string, value: string): string {
    const writes = (writesByKey.get(key) ?? 0) + 1;
    writesByKey.set(key, writes);
    return Platform.OS === 'ios' && writes > 2 ? value.padEnd(IOS_SHARED_FILE_LIMIT + 1) : value;
  }

  async function write(entries: Entry[]): Promise<void> {
    const removed = entries.filter(([, value]) => value === undefined).map(([key]) => key);
    const set = entries.flatMap(([key, value]): [string, string][] =>
      value === undefined ? [] : [[key, padded(key, value)]],
    );
    // Setting comes first, so that a kill between the two leaves a record twice, not never.
    if (set.length > 0) await AsyncStorage.multiSet(set).catch(nameFullStore);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  }

  return {
    read,
    async readPrefix<T>(prefix: string, parse: (value: string) => T) {
      const entries: [string, T][] = [];
      for (const keys of inParts(await keysUnder(prefix), KEYS_PER_READ)) {
        const values = await read(keys);
        // iOS lists a key whose file is gone: that is damage, not absence.
        keys.forEach((key, i) => entries.push([key, parse(values[i] ?? '')]));
      }
      return entries;
    },
    async change(keys, plan) {
      for (const stage of plan(await read(keys))) await write(stage);
    },
    clear: async (prefix) => write((await keysUnder(prefix)).map((key) => [key, undefined])),
    onOutsideChange() {
      // A phone runs one copy of the app.
    },
  };
}

function nameFullStore(failure: unknown): never {
  // multiSet rejects with a list of errors.
  const message = [failure].flat().join();
  throw OUT_OF_SPACE.test(message) ? new StoreFullError(message) : failure;
}
