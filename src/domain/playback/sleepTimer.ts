import { clamp } from '@/core/numbers';

import type { Foundation } from '../foundation';
import { Signal, State, type Unsubscribe } from '../observable';
import type { Deck } from './deck';

export const SLEEP_MINUTES = [15, 30, 45, 60, 90] as const;
const FADE_SEC = 300;
/** A timer may begin inside its fade, and the touches that follow setting it must not cancel it. */
const GRACE_MS = 10_000;
/** "End of lesson" lapses once nothing has played for this long. */
const UNUSED_MS = 60 * 60_000;
const RENEW_EVERY_MS = 5 * 60_000;

export type SleepChoice = (typeof SLEEP_MINUTES)[number] | 'end';

export interface SleepState {
  endsAtMs: number | null;
  endOfLesson: boolean;
  /** Unknown for a number of minutes that was chosen before this launch. */
  choice: SleepChoice | null;
  fading: boolean;
}

const OFF: SleepState = { endsAtMs: null, endOfLesson: false, choice: null, fading: false };

/**
 * Fades the lesson out and stops it. It runs on the engine's statuses, since Android stops timers.
 * The settings only carry it over a relaunch: another tab must not clear it under a sleeper.
 */
export class SleepTimer {
  readonly state = new State(OFF);
  readonly fadeBegan = new Signal();
  readonly fadeEnded = new Signal<{ asleep: boolean }>();
  /** A touch has cancelled the timer. */
  readonly woken = new Signal();
  private fadeSec = FADE_SEC;
  private setAtMs = -Infinity;
  private lapsesAtMs = 0;
  private cancelAlarm?: Unsubscribe;

  constructor(
    private readonly deck: Deck,
    private readonly deps: Pick<Foundation, 'records' | 'clock' | 'lifecycle'>,
  ) {
    // For "end of lesson", `endsAt` is when it lapses.
    const { endsAt, endOfLesson } = deps.records.settings.get().sleepTimer;
    this.lapsesAtMs = endsAt ? Date.parse(endsAt) : 0;
    if (endOfLesson) this.run({ endOfLesson, choice: 'end' });
    else if (endsAt) this.run({ endsAtMs: Date.parse(endsAt) });
    this.dropIfLapsed();

    deck.playhead.heard.subscribe(() => this.review());
    deck.loader.starting.subscribe(() => this.review());
    deps.lifecycle.onChange(() => this.review());
    deck.usedFromOutside.subscribe(() => this.noticeLearner());
    deck.moved.subscribe(({ reason }) => {
      if (this.state.get().endOfLesson && reason !== 'silence') this.runToLessonEnd();
    });
  }

  start(choice: SleepChoice): void {
    this.setAtMs = this.deps.clock.now();
    this.lapsesAtMs = this.setAtMs + UNUSED_MS;
    if (choice === 'end') this.runToLessonEnd();
    else this.run({ endsAtMs: this.setAtMs + choice * 60_000, choice });
    this.store();
  }

  cancel(): void {
    this.run(OFF);
    this.store();
  }

  /** Stops the timer and stores nothing. */
  forget(): void {
    this.state.patch(OFF);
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
    this.dropIfLapsed();
    const left = this.leftSec();
    const { fading, endOfLesson } = this.state.get();
    if (left === undefined || !(fading || (!endOfLesson && left <= FADE_SEC))) return;
    if (this.deps.clock.now() - this.setAtMs < GRACE_MS) return;
    if (left <= 0) return this.runOut();
    this.cancel();
    this.woken.emit();
  }

  /** True if the timer ends here, so that no other lesson may follow. */
  endWithLesson(): boolean {
    const { endOfLesson } = this.state.get();
    if (endOfLesson) this.finish();
    return endOfLesson;
  }

  /** A repeated passage never comes to the lesson's end, so it gets the time that that would take. */
  private runToLessonEnd(): void {
    this.run({ endOfLesson: true, choice: 'end' });
    if (!this.deck.revising) return;
    const endsAtMs = this.deps.clock.now() + Math.ceil(this.remainingSec() ?? 0) * 1000;
    this.run({ endsAtMs, choice: 'end' });
    this.store();
  }

  private run(timer: Partial<SleepState>): void {
    if (this.state.get().fading) this.fadeEnded.emit({ asleep: false });
    this.state.patch({ ...OFF, ...timer, fading: false });
    this.fadeSec = clamp(this.leftSec() ?? FADE_SEC, 1, FADE_SEC);
    this.deck.volume.fade(1);
    this.setAlarm();
  }

  /** For a lesson that is paused or stalled, and so sends no status. */
  private setAlarm(): void {
    const { clock } = this.deps;
    const atMs = this.deadlineMs();
    this.cancelAlarm?.();
    if (atMs !== null) this.cancelAlarm = clock.after(atMs - clock.now(), () => this.review());
  }

  private deadlineMs(): number | null {
    const { endsAtMs, endOfLesson } = this.state.get();
    return endOfLesson ? this.lapsesAtMs : endsAtMs;
  }

  /** For the end of a lesson, these are seconds of audio. */
  private leftSec(): number | undefined {
    const { endsAtMs, endOfLesson } = this.state.get();
    if (endsAtMs !== null) return (endsAtMs - this.deps.clock.now()) / 1000;
    const { recording, playhead } = this.deck;
    return endOfLesson && recording ? recording.durationSec - playhead.sec : undefined;
  }

  private dropIfLapsed(): void {
    if (this.state.get().endOfLesson && this.deps.clock.now() >= this.lapsesAtMs) this.runOut();
  }

  private review(): void {
    this.dropIfLapsed();
    const left = this.leftSec();
    const { endOfLesson, fading } = this.state.get();
    if (left === undefined) return;
    if (left <= 0 && !endOfLesson) return this.finish();
    if (!this.deck.playing) return;
    if (endOfLesson) this.renew();
    if (left > this.fadeSec) return;
    this.state.patch({ fading: true });
    if (!fading) this.fadeBegan.emit();
    this.deck.volume.fade(clamp(left / this.fadeSec, 0, 1));
  }

  private renew(): void {
    const lapsesAtMs = this.deps.clock.now() + UNUSED_MS;
    if (lapsesAtMs - this.lapsesAtMs < RENEW_EVERY_MS) return;
    this.lapsesAtMs = lapsesAtMs;
    this.setAlarm();
    this.store();
  }

  private finish(): void {
    this.runOut(() => this.deck.pause());
  }

  /** Nobody cancelled it, so whoever heard its fade is taken to have slept. */
  private runOut(stop?: () => void): void {
    const { fading } = this.state.get();
    // Stopping reports the last moment heard, which must find no timer to review.
    this.state.patch(OFF);
    stop?.();
    if (fading) this.fadeEnded.emit({ asleep: true });
    this.cancel();
  }

  private store(): void {
    const atMs = this.deadlineMs();
    const endsAt = atMs === null ? null : new Date(atMs).toISOString();
    const { endOfLesson } = this.state.get();
    void this.deps.records.settings.patch({ sleepTimer: { endsAt, endOfLesson } });
  }
}
