import type { Catalog } from '../catalog/catalog';
import type { Change, Collection } from '../storage/collection';
import { ONLY_ID } from '../storage/single';

export interface Restoring<T> {
  /** The device's own records of this kind, loaded. */
  own: Collection<T>;
  catalog: Catalog | undefined;
  newId: () => string;
}

export type Changes<T> = [id: string, change: Change<T>][];

/** How a kind of record travels in a backup. */
export interface BackupRule<T> {
  idOf(record: T): string;
  /** Takes out what belongs to the device, both on the way out and on the way in. */
  portable?(record: T): T;
  /** Refuses values that the kind's schema allows, but that no device could have written. */
  isBelievable?(record: T): boolean;
  /** The changes that merge a backup's records into the device's. They delete nothing. */
  restore(incoming: T[], restoring: Restoring<T>): Changes<T>;
}

export function addedIfAbsent<T extends { id: string }>(): BackupRule<T> {
  return {
    idOf: ({ id }) => id,
    restore: (incoming) => incoming.map((other) => [other.id, (own = other) => own]),
  };
}

/** For a kind of which there is one. `own` is the default where the device has stored none. */
export function mergedAsOne<T>(defaults: T, merge: (own: T, other: T) => T): BackupRule<T> {
  return {
    idOf: () => ONLY_ID,
    restore: (incoming) =>
      incoming.map((other) => [ONLY_ID, (own = defaults) => merge(own, other)]),
  };
}
