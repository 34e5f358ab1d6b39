import type { Foundation } from '../foundation';
import type { Unsubscribe } from '../observable';
import type { Deck } from './deck';
import type { LessonMedia } from './sourceLoader';

const RETRY_MS = 5000;
/** How long a stall may last before the server is asked whether it is there. */
const SUSPECT_MS = 3000;
/** How long before a stream that the server still offers is started afresh. It doubles each time. */
const PATIENCE_MS = 10_000;
/** Any later, and a lesson that starts by itself would startle its owner. */
const GIVE_UP_MS = 30 * 60_000;

type Deps = Pick<Foundation, 'connection' | 'clock'> & { media: LessonMedia };

/** Notices a stream that has died, and carries on from the same place once it can. */
export class StreamRecovery {
  private brokeAtMs?: number;
  private attempts = 0;
  /** Stalled with the server out of reach. The engine keeps waiting: iOS suspends a paused app. */
  private starved = false;
  private stallTimers: Unsubscribe[] = [];
  private cancelRetry?: Unsubscribe;

  constructor(
    private readonly deck: Deck,
    private readonly deps: Deps,
  ) {
    deck.broke.subscribe(() => void this.takeBreak());
    deck.playhead.heard.subscribe(() => this.reset());
    deck.moved.subscribe(({ fromSec }) => fromSec === undefined && this.reset());
    deck.state.subscribe(({ playing, buffering }) => {
      if (!playing) this.reset();
      this.watchStall(buffering);
    });
    deck.loader.starting.subscribe(() => {
      this.starved = false;
      this.watchStall(false);
      this.watchStall(deck.state.get().buffering);
    });
    deps.connection.state.subscribe(() => this.followConnection());
  }

  private get canOpen(): boolean {
    return this.deck.lesson !== undefined && this.deps.media.canOpen(this.deck.lesson.id);
  }

  private watchStall(buffering: boolean): void {
    const { clock, connection } = this.deps;
    if (!buffering) this.stallTimers.splice(0).forEach((cancel) => cancel());
    else if (this.stallTimers.length === 0) {
      this.stallTimers = [
        clock.after(SUSPECT_MS, () => void connection.check().then(() => this.followConnection())),
        clock.after(PATIENCE_MS * 2 ** Math.min(this.attempts, 3), () => {
          if (!this.starved) this.deck.breakOff();
        }),
      ];
    }
  }

  private async takeBreak(): Promise<void> {
    if (!this.deck.playing) return;
    this.brokeAtMs ??= this.deps.clock.now();
    // The first two attempts wait for no timer, since none runs while a phone is locked.
    const { attempts, deck } = this;
    const { lesson } = deck;
    if (attempts === 0) this.retry();
    else this.retryLater();
    const online = await this.deps.connection.check();
    if (deck.lesson?.id !== lesson?.id || !deck.state.get().interrupted) return;
    // It failed twice over with the server in reach, so the connection is not to blame.
    deck.state.patch({ unplayable: online && attempts > 1 });
    if (attempts === 1) this.retry();
  }

  private followConnection(): void {
    if (!this.canOpen && this.deck.state.get().buffering) {
      this.starved = true;
      this.brokeAtMs ??= this.deps.clock.now();
      this.deck.state.patch({ interrupted: true });
    }
    this.retry();
  }

  private retry(): void {
    const { deck, brokeAtMs } = this;
    if (brokeAtMs === undefined || (deck.loader.stage !== 'empty' && !this.starved)) return;
    if (this.deps.clock.now() - brokeAtMs > GIVE_UP_MS) return deck.pause();
    if (!this.canOpen) return this.retryLater();
    this.attempts++;
    deck.load();
  }

  private retryLater(): void {
    this.cancelRetry?.();
    this.cancelRetry = this.deps.clock.after(RETRY_MS, () => this.retry());
  }

  private reset(): void {
    this.cancelRetry?.();
    this.brokeAtMs = undefined;
    this.attempts = 0;
    this.starved = false;
  }
}
