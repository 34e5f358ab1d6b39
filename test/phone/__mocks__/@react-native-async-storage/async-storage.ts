import { Platform } from 'react-native';

import { phone } from '../../phone';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;
const FULL = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write value. Error Domain=NSCocoaErrorDomain Code=640',
};

export const asyncStorageDisk = {
  values: new Map<string, string>(),
  /** In bytes. Android has a cap of its own, which the app's build raises. */
  capacity: Platform.OS === 'android' ? 6 * 1024 * 1024 : Infinity,
  failWrites: false,
  failReads: false,
};
const disk = asyncStorageDisk;
const fresh = { ...disk };
let process = 0;
phone.onReset(() => Object.assign(disk, fresh, { values: new Map() }));
phone.onKill(() => process++);

/** A call made by a process that has since been killed never comes back. */
async function bridge() {
  const caller = process;
  await Promise.resolve();
  if (caller !== process) await new Promise(() => {});
}

const bytes = (texts: Iterable<string>) =>
  [...texts].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

export default {
  async getAllKeys() {
    await bridge();
    if (disk.failReads) throw new Error('Database Error');
    return [...disk.values.keys()];
  },
  async multiGet(keys: string[]) {
    await bridge();
    if (disk.failReads) throw [new Error('Database Error')];
    const pairs = keys.map((key) => [key, disk.values.get(key) ?? null]);
    if (Platform.OS !== 'android') return pairs;
    if (pairs.some(([, value]) => value && bytes([value]) > ANDROID_ROW_LIMIT)) {
      throw [new Error('Row too big to fit into CursorWindow')];
    }
    return pairs.reverse();
  },
  async multiSet(pairs: [string, string][]) {
    await bridge();
    if (disk.failWrites) throw [new Error('disk I/O error')];
    const next = new Map([...disk.values, ...pairs]);
    if (disk.capacity < Infinity && bytes(next.values()) > disk.capacity) {
      throw [new Error(FULL[Platform.OS])];
    }
    for (const [key, value] of pairs) {
      disk.values.set(key, value);
      // Only Android writes them as one transaction.
      if (Platform.OS === 'ios') await bridge();
    }
  },
  async multiRemove(keys: string[]) {
    await bridge();
    if (disk.failWrites) throw [new Error('disk I/O error')];
    for (const key of keys) disk.values.delete(key);
  },
};
