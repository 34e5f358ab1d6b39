import { Signal } from '../observable';
import type { Deck } from './deck';
import type { WayBack } from './wayBack';

/** After this much listening, the learner is studying where they are. */
const SETTLE_SEC = 300;
const STORE_EVERY_SEC = 15;

/** Counts the listening since the last long move, across launches. */
export class Settling {
  readonly settled = new Signal();
  private unstoredSec = 0;
  /** The count as a fade found it. What is heard under one counts only if the learner was awake. */
  private beforeFadeSec?: number;

  constructor(
    deck: Deck,
    private readonly way: WayBack,
  ) {
    deck.halted.subscribe(() => this.store());
    deck.playhead.heard.subscribe(({ audioSec }) => {
      if (deck.revising) return;
      this.unstoredSec += audioSec;
      const settles = this.storedSec + this.unstoredSec >= SETTLE_SEC;
      if (settles || this.unstoredSec >= STORE_EVERY_SEC) this.store();
    });
  }

  get isSettled(): boolean {
    return this.storedSec >= SETTLE_SEC;
  }

  get fading(): boolean {
    return this.beforeFadeSec !== undefined;
  }

  restart({ settled = false } = {}): void {
    this.unstoredSec = 0;
    this.way.store({ heardSec: settled ? SETTLE_SEC : 0 });
  }

  beginFade(): void {
    this.beforeFadeSec = this.storedSec;
    this.restart();
  }

  endFade(asleep: boolean): void {
    if (asleep) this.restart();
    else this.way.store({ heardSec: this.beforeFadeSec ?? 0 });
    this.beforeFadeSec = undefined;
  }

  private get storedSec(): number {
    return this.way.listening.heardSec;
  }

  private store(): void {
    if (this.fading || this.unstoredSec === 0) return;
    const heardSec = Math.min(SETTLE_SEC, this.storedSec + this.unstoredSec);
    this.unstoredSec = 0;
    if (this.isSettled) return;
    this.way.store({ heardSec });
    if (this.isSettled) this.settled.emit();
  }
}
