import type { Foundation } from '../foundation';
import { Signal, type Unsubscribe } from '../observable';
import type { Failure } from './record';
import { isPending } from './rules';

/** The rests before each new attempt at a download that breaks off and gets no further. */
const RESTS_MS = [1000, 3000, 9000];
const FIRST_CHECK_MS = 1000;
const LONGEST_CHECK_MS = 30_000;

type Deps = Pick<Foundation, 'records' | 'connection' | 'clock' | 'lifecycle'>;

/** Decides whether and when a download that failed is tried again by itself. */
export class Retries {
  /** A download's rest is over. */
  readonly due = new Signal();
  /** The server is in reach again, the network is another, or the app is back in front. */
  readonly linkReturned = new Signal();
  private readonly attempts = new Map<string, { count: number; percent: number }>();
  private readonly resting = new Map<string, Unsubscribe | undefined>();
  private inBackground = false;
  private watchingLink = false;

  constructor(private readonly deps: Deps) {
    const { connection, lifecycle, records } = deps;
    lifecycle.onChange((state) => {
      this.inBackground = state === 'background';
      if (!this.inBackground) this.startAfresh();
    });
    connection.state.subscribe(({ online }) => (online ? this.startAfresh() : this.watchLink()));
    records.downloads.touched.subscribe((ids) => {
      for (const id of ids) {
        const download = records.downloads.find(id);
        if (!download || !isPending(download)) this.forget(id);
      }
      this.watchLink();
    });
    this.watchLink();
  }

  isResting(itemId: string): boolean {
    return this.resting.has(itemId);
  }

  /** Whether a download that failed at `percent` goes back to the queue. */
  async allow(itemId: string, failure: Failure, percent: number): Promise<boolean> {
    const { connection, clock } = this.deps;
    // The system may cut an app's transfers in the background, with any error.
    const unwatched = this.inBackground;
    if (!unwatched && (failure === 'no-space' || failure === 'storage')) return false;
    if (!(await connection.check())) return true;
    if (!unwatched && failure !== 'connection') return false;

    const last = this.attempts.get(itemId);
    const count = last && percent <= last.percent ? last.count + 1 : 0;
    this.attempts.set(itemId, { count, percent: Math.max(percent, last?.percent ?? 0) });
    const restMs = RESTS_MS[count];
    if (restMs === undefined && !unwatched) return false;
    // Android stops timers in the background, so there the first new attempt starts at once.
    if (unwatched && count === 0) return true;
    const wake = () => this.resting.delete(itemId) && this.due.emit();
    this.resting.set(itemId, restMs === undefined ? undefined : clock.after(restMs, wake));
    return true;
  }

  private forget(itemId: string): void {
    this.resting.get(itemId)?.();
    this.resting.delete(itemId);
    this.attempts.delete(itemId);
  }

  private startAfresh(): void {
    for (const itemId of [...this.attempts.keys()]) this.forget(itemId);
    this.linkReturned.emit();
    this.due.emit();
  }

  /** No event tells that a server is back on a network that never went down, so it is asked. */
  private watchLink(afterMs = FIRST_CHECK_MS): void {
    if (this.watchingLink || !this.waitsForServer()) return;
    this.watchingLink = true;
    const check = async () => {
      if (this.waitsForServer()) await this.deps.connection.check();
      this.watchingLink = false;
      this.watchLink(Math.min(afterMs * 2, LONGEST_CHECK_MS));
    };
    this.deps.clock.after(afterMs, () => void check());
  }

  private waitsForServer(): boolean {
    const { connection, records } = this.deps;
    const { online, network } = connection.state.get();
    return !online && network !== 'none' && records.downloads.get().values().some(isPending);
  }
}
