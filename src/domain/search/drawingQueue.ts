import type { Unsubscribe } from '../observable';
import type { Clock } from '../ports';

/** The next keystroke is likeliest between these two times after the last. */
const BRISK_MS = 80;
const CALM_MS = 350;
/** Leaves the screen time to draw one turn before the next begins. */
const BETWEEN_MS = 8;

export interface Turn {
  begin(): void;
  /** It fetches or is costly, and so is not worth beginning for words that are still being typed. */
  needsCalm?: boolean;
}

/**
 * Lets results be drawn one at a time, and out of the way of the next keystroke. A quick device
 * draws them all straight after a keystroke; a slow one leaves the rest until the typing pauses.
 */
export class DrawingQueue {
  /** In order, each with whether it joined since the last keystroke. */
  private readonly waiting = new Map<Turn, boolean>();
  private current?: Turn;
  private typing?: { isBrisk: boolean; timers: Unsubscribe[] };

  constructor(private readonly clock: Clock) {}

  noteKeystroke(): void {
    this.typing?.timers.forEach((stop) => stop());
    for (const turn of this.waiting.keys()) this.waiting.set(turn, false);
    const calm = () => {
      this.typing = undefined;
      this.next();
    };
    const typing = {
      isBrisk: true,
      timers: [
        this.clock.after(BRISK_MS, () => (typing.isBrisk = false)),
        this.clock.after(CALM_MS, calm),
      ],
    };
    this.typing = typing;
  }

  /** Call the result once the turn has been drawn, or is no longer wanted. */
  join(turn: Turn): Unsubscribe {
    this.waiting.set(turn, true);
    this.next();
    return () => {
      if (!this.waiting.delete(turn) || this.current !== turn) return;
      this.clock.after(BETWEEN_MS, () => {
        this.current = undefined;
        this.next();
      });
    };
  }

  private next(): void {
    const { current, typing } = this;
    if (current) return;
    for (const [turn, isFresh] of this.waiting) {
      if (typing && !(typing.isBrisk && isFresh && !turn.needsCalm)) continue;
      this.current = turn;
      return turn.begin();
    }
  }
}
