export type Unsubscribe = () => void;

export interface Observable<T> {
  get(): T;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

/** Listeners run at once: Android stops timers while the screen is locked. */
export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  subscribe(listener: (value: T) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: T): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}

/** A service's state: an object that is replaced, and announced, only when a field changes. */
export class State<T extends object> implements Observable<T> {
  private readonly changed = new Signal<T>();

  constructor(private value: T) {}

  get(): T {
    return this.value;
  }

  patch(fields: Partial<T>): void {
    const names = Object.keys(fields) as (keyof T)[];
    if (names.every((name) => Object.is(fields[name], this.value[name]))) return;
    this.value = { ...this.value, ...fields };
    this.changed.emit(this.value);
  }

  subscribe(listener: (value: T) => void): Unsubscribe {
    return this.changed.subscribe(listener);
  }
}
