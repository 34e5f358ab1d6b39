import { clamp } from '@/core/numbers';

import type { Foundation } from '../foundation';
import { Signal, State, type Unsubscribe } from '../observable';
import type { AudioEngine } from './audioEngine';
import type { Deck } from './deck';
import type { Moment } from './rules';

export const SLEEP_MINUTES = [15, 30, 45, 60, 90] as const;
const FADE_SEC = 300;

export type SleepChoice = (typeof SLEEP_MINUTES)[number] | 'end';

export interface SleepState {
  endsAtMs: number | null;
  endOfLesson: boolean;
  /** Unknown for a number of minutes that was chosen before this launch. */
  choice: SleepChoice | null;
  fading: boolean;
}

const OFF: SleepState = { endsAtMs: null, endOfLesson: false, choice: null, fading: false };

type Deps = Pick<Foundation, 'records' | 'clock' | 'lifecycle'> & { audioEngine: AudioEngine };

/**
 * Fades the lesson out and stops it. It runs on the engine's statuses, since Android stops timers.
 * The settings only carry it over a relaunch: another tab must not clear it under a sleeper.
 */
export class SleepTimer {
  readonly state = new State(OFF);
  /** The timer stopped a lesson. Tells where the fade began. */
  readonly slept = new Signal<Moment>();
  readonly woken = new Signal();
  private fadeSec = FADE_SEC;
  private fadeBegan?: Moment;
  private cancelAlarm?: Unsubscribe;

  constructor(
    private readonly deck: Deck,
    private readonly deps: Deps,
  ) {
    const { endsAt, endOfLesson } = deps.records.settings.get().sleepTimer;
    if (endOfLesson) this.run({ endOfLesson, choice: 'end' });
    else if (endsAt) this.run({ endsAtMs: Date.parse(endsAt) });

    deck.playhead.heard.subscribe(() => this.review());
    deck.loader.starting.subscribe(() => this.review());
    deps.lifecycle.onChange(() => this.review());
    deck.usedFromOutside.subscribe(() => this.noticeLearner());
    deck.moved.subscribe(() => {
      if (this.state.get().endOfLesson) this.run(this.state.get());
    });
  }

  start(choice: SleepChoice): void {
    if (choice === 'end') this.run({ endOfLesson: true, choice });
    else this.run({ endsAtMs: this.deps.clock.now() + choice * 60_000, choice });
    this.store();
  }

  cancel(): void {
    this.forget();
    this.store();
  }

  /** Stops the timer and stores nothing. */
  forget(): void {
    this.run(OFF);
  }

  /** The wall-clock seconds until the lesson is stopped, if a timer runs. */
  remainingSec(): number | undefined {
    const left = this.leftSec();
    if (left === undefined) return undefined;
    return Math.max(0, this.state.get().endOfLesson ? left / this.deck.playhead.rate : left);
  }

  /** The learner is awake, so a fade must not go on. */
  noticeLearner(): void {
    const left = this.leftSec();
    const { fading, endOfLesson } = this.state.get();
    if (left === undefined || !(fading || (!endOfLesson && left <= FADE_SEC))) return;
    this.cancel();
    if (left > 0) this.woken.emit();
  }

  /** True if the timer ends here, so that no other lesson may follow. */
  endWithLesson(): boolean {
    const { endOfLesson } = this.state.get();
    if (endOfLesson) this.finish();
    return endOfLesson;
  }

  private run(timer: Partial<SleepState>): void {
    const { clock, audioEngine } = this.deps;
    this.cancelAlarm?.();
    this.fadeBegan = undefined;
    this.state.patch({ ...OFF, ...timer, fading: false });
    this.fadeSec = clamp(this.leftSec() ?? FADE_SEC, 1, FADE_SEC);
    audioEngine.setVolume(1);
    const { endsAtMs } = this.state.get();
    // For a lesson that is paused or stalled, and so sends no status.
    if (endsAtMs) this.cancelAlarm = clock.after(endsAtMs - clock.now(), () => this.review());
  }

  /** For the end of a lesson, these are seconds of audio. */
  private leftSec(): number | undefined {
    const { endsAtMs, endOfLesson } = this.state.get();
    if (endsAtMs !== null) return (endsAtMs - this.deps.clock.now()) / 1000;
    const { lesson, playhead } = this.deck;
    return endOfLesson && lesson ? lesson.durationSec - playhead.sec : undefined;
  }

  private review(): void {
    const left = this.leftSec();
    const { lesson, playhead, playing } = this.deck;
    if (left === undefined) return;
    if (left <= 0 && !this.state.get().endOfLesson) return this.finish();
    if (left > this.fadeSec || !lesson || !playing) return;
    this.fadeBegan ??= { lessonId: lesson.id, positionSec: Math.floor(playhead.sec) };
    this.state.patch({ fading: true });
    this.deps.audioEngine.setVolume(clamp(left / this.fadeSec, 0, 1));
  }

  private finish(): void {
    const { fadeBegan } = this;
    // Pausing reports the last moment heard, which must find no timer to review.
    this.state.patch(OFF);
    this.deck.pause();
    this.cancel();
    if (fadeBegan) this.slept.emit(fadeBegan);
  }

  private store(): void {
    const { endsAtMs, endOfLesson } = this.state.get();
    const endsAt = endsAtMs === null ? null : new Date(endsAtMs).toISOString();
    void this.deps.records.settings.patch({ sleepTimer: { endsAt, endOfLesson } });
  }
}
