import { Signal, State } from '../observable';
import type { Clock } from '../ports';

/** The longest wait between two statuses of an engine that is playing. */
const STATUS_GAP_MS = 500;
/** Further than this from where playing would have brought it, the position was moved. */
const DRIFT_SEC = 2.5;
/** A player may land a frame before the second that it was sent to. */
const JITTER_SEC = 0.5;

/** A stretch of audio that was really played. */
export interface Heard {
  audioSec: number;
  fromMs: number;
  toMs: number;
}

/** Where the lesson is, and whether it got there by playing. */
export class Playhead {
  readonly position = new State({ sec: 0 });
  readonly heard = new Signal<Heard>();
  rate = 1;
  private sounding = false;
  private atMs = 0;

  constructor(private readonly clock: Clock) {}

  /** As the engine last told it. */
  get sec(): number {
    return this.position.get().sec;
  }

  /** At this instant, which may lie between two statuses. */
  exactSec(): number {
    return this.sec + (Math.min(this.soundingMs(), STATUS_GAP_MS) / 1000) * this.rate;
  }

  /** Whether playing alone could have brought the lesson to this second. */
  couldReach(sec: number): boolean {
    const furthest = this.sec + (this.soundingMs() / 1000) * this.rate;
    return sec >= this.sec - DRIFT_SEC && sec <= furthest + DRIFT_SEC;
  }

  /** Takes a second that playing has reached. */
  advance(sec: number, sounding: boolean): void {
    const audioSec = sec - this.sec;
    const wasSounding = this.sounding;
    const neededMs = (audioSec / this.rate) * 1000;
    const passedMs = this.soundingMs();
    // Much more time than the audio needed means a stall, or a change of the clock.
    const playedMs = passedMs > neededMs + STATUS_GAP_MS ? neededMs : passedMs;
    this.sounding = sounding;
    this.atMs = this.clock.now();
    if (audioSec > 0 || audioSec < -JITTER_SEC) this.position.patch({ sec });
    if (audioSec > 0 && wasSounding) {
      this.heard.emit({ audioSec, fromMs: this.atMs - playedMs, toMs: this.atMs });
    }
  }

  /** Counts what was played since the last status, and stands still. */
  halt(): void {
    this.advance(this.exactSec(), false);
  }

  moveTo(sec: number): void {
    this.sounding = false;
    this.position.patch({ sec });
  }

  private soundingMs(): number {
    return this.sounding ? Math.max(0, this.clock.now() - this.atMs) : 0;
  }
}
