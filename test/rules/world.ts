import { openFoundation } from '@/domain/foundation';
import { Signal } from '@/domain/observable';
import type { Clock, NetworkKind } from '@/domain/ports';

import { FakeServer } from '../support/fakeServer';
import { MemoryDisk } from './memoryStore';

/** Lets every promise that is ready run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export class FakeClock implements Clock {
  /** As on Android with the screen locked: time passes, and no timer fires. */
  timersFrozen = false;
  private readonly timers = new Set<{ at: number; run: () => void }>();

  constructor(private ms = new Date(2027, 0, 6, 12).getTime()) {}

  now = () => this.ms;

  after = (ms: number, run: () => void) => {
    const timer = { at: this.ms + ms, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  set(date: Date): void {
    this.ms = date.getTime();
  }

  advance(ms: number): void {
    const end = this.ms + ms;
    while (!this.timersFrozen) {
      const [due] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!due) break;
      this.timers.delete(due);
      this.ms = Math.max(this.ms, due.at);
      due.run();
    }
    this.ms = end;
  }

  clearTimers(): void {
    this.timers.clear();
  }
}

/** A device and a server in memory, for testing services with no React and no Expo. */
export class World {
  readonly clock = new FakeClock();
  readonly disk = new MemoryDisk();
  haptics = 0;
  private network: NetworkKind = 'wifi';
  private networkChanged = new Signal<NetworkKind>();
  private lifecycleChanged = new Signal<'foreground' | 'background'>();
  private ids = 0;

  constructor(readonly server = new FakeServer()) {}

  /** Starts the app afresh over the same disk. The launch before it hears nothing more. */
  async launch({ sync = true, mirror = true } = {}) {
    this.clock.clearTimers();
    const networkChanged = (this.networkChanged = new Signal());
    const lifecycleChanged = (this.lifecycleChanged = new Signal());
    const foundation = await openFoundation({
      clock: this.clock,
      newId: () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`,
      lifecycle: { onChange: (listener) => lifecycleChanged.subscribe(listener) },
      network: {
        current: async () => this.network,
        onChange: (listener) => networkChanged.subscribe(listener),
      },
      haptics: { light: () => void this.haptics++ },
      store: this.disk.connect(),
      mirror: mirror ? this.disk.mirror : undefined,
      serverUrl: 'http://server.test',
      catalogApi: {
        fetch: (since) => this.ask(() => this.server.reply(since)),
        fetchBrief: () => this.ask(() => this.server.briefReply()),
        fetchRest: () => this.ask(() => this.server.reply()),
      },
    });
    await foundation.storage.catchUp();
    if (sync) await foundation.connection.check();
    return foundation;
  }

  private async ask<T>(reply: () => T): Promise<T> {
    if (this.network === 'none' || this.server.fault) throw new Error('unreachable');
    return reply();
  }

  async setNetwork(kind: NetworkKind): Promise<void> {
    this.network = kind;
    this.networkChanged.emit(kind);
    await settle();
  }

  async goTo(state: 'foreground' | 'background'): Promise<void> {
    this.lifecycleChanged.emit(state);
    await settle();
  }
}
