import type { Observable, Unsubscribe } from '../observable';
import type { Collection } from './collection';

export const ONLY_ID = 'only';

/** A kind of record of which there is one, such as the settings. */
export class Single<T extends object> implements Observable<T> {
  constructor(
    readonly collection: Collection<T>,
    readonly defaults: T,
  ) {}

  get(): T {
    return this.collection.find(ONLY_ID) ?? this.defaults;
  }

  subscribe(listener: (value: T) => void): Unsubscribe {
    return this.collection.subscribe(() => listener(this.get()));
  }

  update(change: (current: T) => T): Promise<boolean> {
    return this.collection.update(ONLY_ID, (current) => change(current ?? this.defaults));
  }

  patch(fields: Partial<T>): Promise<boolean> {
    return this.update((current) => ({ ...current, ...fields }));
  }
}
