import type { CatalogApi } from './catalog/catalogApi';
import type { Unsubscribe } from './observable';
import type { KeyValueStore, RecordMirror } from './storage/ports';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Does not fire on Android while the screen is locked. */
  after(ms: number, run: () => void): Unsubscribe;
}

export interface Lifecycle {
  onChange(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

/** `unknown` is a connection whose kind the device does not tell, as in most browsers. */
export type NetworkKind = 'wifi' | 'cellular' | 'unknown' | 'none';

export interface Network {
  current(): Promise<NetworkKind>;
  onChange(listener: (kind: NetworkKind) => void): Unsubscribe;
}

export interface Haptics {
  light(): void;
}

/** What every feature needs from the device. */
export interface FoundationDevices {
  clock: Clock;
  newId(): string;
  lifecycle: Lifecycle;
  network: Network;
  haptics: Haptics;
  store: KeyValueStore;
  mirror?: RecordMirror;
  catalogApi: CatalogApi;
  /** The server's origin, with no trailing slash. The catalog's paths are added to it. */
  serverUrl: string;
}
