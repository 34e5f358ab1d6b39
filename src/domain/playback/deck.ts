import type { Lesson } from '../catalog/schema';
import { Signal, State } from '../observable';
import type { Clock } from '../ports';
import type { AudioEngine, EngineStatus } from './audioEngine';
import { Playhead } from './playhead';
import { seekable, type Moment } from './rules';
import { SourceLoader, type LessonMedia } from './sourceLoader';

export type SeekReason = 'resume' | 'skip' | 'scrub' | 'jump' | 'return' | 'outside';

export interface PlaybackState {
  lessonId: string | null;
  /** What the learner asked for. It stays true while the lesson waits for its audio. */
  playing: boolean;
  buffering: boolean;
  /** The stream broke, and nothing has been heard since. */
  interrupted: boolean;
}

const EMPTY = { lessonId: null, playing: false, buffering: false, interrupted: false };

/** Holds one lesson on the engine, and tells the units that listen to it what happens. */
export class Deck {
  readonly state = new State<PlaybackState>(EMPTY);
  readonly playhead: Playhead;
  readonly loader: SourceLoader;
  /** The sound has stopped, for good or for a seek. The playhead is still where it stopped. */
  readonly halted = new Signal();
  /** `fromSec` is undefined where the lesson has just been opened. */
  readonly moved = new Signal<{ reason: SeekReason; fromSec?: number }>();
  readonly left = new Signal<Moment>();
  readonly ended = new Signal<Lesson>();
  readonly broke = new Signal();
  /** A play or a seek from the lock screen or a headset. */
  readonly usedFromOutside = new Signal();
  lesson?: Lesson;
  private finished = false;
  /** The playhead was moved without the engine, which follows when it next plays. */
  private cued = false;
  private readonly engine: AudioEngine;

  constructor(deps: { audioEngine: AudioEngine; media: LessonMedia; clock: Clock }) {
    this.engine = deps.audioEngine;
    this.playhead = new Playhead(deps.clock);
    this.loader = new SourceLoader(deps);
    this.engine.onStatus((status) => this.take(status));
  }

  get playing(): boolean {
    return this.state.get().playing;
  }

  open(lesson: Lesson, atSec: number, how: { reason: SeekReason; playing: boolean }): void {
    this.leave();
    this.lesson = lesson;
    this.playhead.moveTo(seekable(lesson, atSec));
    this.state.patch({ ...EMPTY, lessonId: lesson.id, playing: how.playing });
    this.moved.emit({ reason: how.reason });
    this.load();
  }

  close(): void {
    this.leave();
    this.playhead.moveTo(0);
    this.state.patch(EMPTY);
  }

  /** Closes, and tells nothing that would be saved. */
  drop(): void {
    this.lesson = undefined;
    this.finished = false;
    this.loader.unload();
    this.close();
  }

  /** Takes the catalog's newer version of the lesson. Its old recording may be gone. */
  replace(lesson: Lesson): void {
    const rerecorded = lesson.audioUrl !== this.lesson?.audioUrl;
    if (rerecorded) this.halt();
    this.lesson = lesson;
    if (!rerecorded) return;
    // Held at the end of a shorter recording, it would complete unheard.
    const { sec } = this.playhead;
    this.move(sec < lesson.durationSec ? seekable(lesson, sec) : 0, 'resume');
    this.load();
  }

  /** Fetches the lesson's audio afresh, at the playhead. */
  load(): void {
    const { lesson } = this;
    if (!lesson) return;
    this.halt();
    this.state.patch({ buffering: this.playing });
    this.loader.load(lesson, {
      onReady: (uri) => {
        this.cued = false;
        this.engine.load(uri, seekable(lesson, this.playhead.sec));
        if (this.playing) this.engine.play();
      },
      onFailure: () => this.breakOff(),
    });
  }

  play(): void {
    if (!this.lesson || (this.playing && this.loader.stage !== 'empty')) return;
    if (this.finished) this.seek(0, 'resume');
    this.state.patch({ playing: true, buffering: true });
    if (this.loader.stage === 'empty') this.load();
    else if (this.loader.stage === 'loaded') {
      if (this.cued) this.seekEngine();
      this.engine.play();
    }
  }

  pause(): void {
    if (!this.playing) return;
    this.state.patch({ playing: false, buffering: false });
    this.engine.pause();
    this.halt();
  }

  seek(toSec: number, reason: SeekReason): void {
    if (!this.lesson) return;
    this.move(seekable(this.lesson, toSec), reason);
    if (this.loader.stage === 'loaded') this.seekEngine();
  }

  /** Shows a paused lesson at a place that was saved elsewhere, and fetches nothing. */
  cue(atSec: number): void {
    this.cued = true;
    this.move(atSec, 'resume');
  }

  /** Gives up the stream, and keeps the place. */
  breakOff(): void {
    this.halt();
    this.loader.unload();
    this.state.patch({ buffering: false, ...(this.playing && { interrupted: true }) });
    this.broke.emit();
  }

  private take({ activity, positionSec }: EngineStatus): void {
    if (this.loader.stage !== 'loaded') return;
    if (activity === 'failed') return this.breakOff();
    if (activity === 'ended') return this.end();
    const playing = activity !== 'paused';
    if (!playing && (this.finished || this.cued)) return;
    const started = playing && !this.playing;
    const moved = !this.playhead.couldReach(positionSec);
    if (started || moved) this.usedFromOutside.emit();
    const sounding = activity === 'playing';
    this.state.patch({
      playing,
      buffering: activity === 'buffering',
      ...(sounding && { interrupted: false }),
    });
    if (this.cued) return this.seekEngine();
    if (moved || this.finished) this.move(positionSec, this.finished ? 'resume' : 'outside');
    this.playhead.advance(positionSec, sounding);
    if (!sounding) this.halted.emit();
  }

  private end(): void {
    const { lesson } = this;
    if (!lesson || !this.playing) return;
    // A stream that is cut short may look like an ending.
    if (!this.playhead.couldReach(lesson.durationSec)) return this.breakOff();
    this.finished = true;
    this.playhead.advance(Math.max(lesson.durationSec, this.playhead.sec), false);
    this.ended.emit(lesson);
    if (this.finished) this.pause();
  }

  private move(toSec: number, reason: SeekReason): void {
    this.halt();
    const fromSec = this.playhead.sec;
    this.finished = false;
    this.playhead.moveTo(toSec);
    this.moved.emit({ reason, fromSec });
  }

  private seekEngine(): void {
    this.cued = false;
    this.engine.seek(this.playhead.sec);
  }

  private halt(): void {
    this.playhead.halt();
    this.halted.emit();
  }

  private leave(): void {
    const { lesson } = this;
    if (!lesson) return;
    this.halt();
    this.loader.unload();
    this.lesson = undefined;
    this.finished = false;
    this.left.emit({ lessonId: lesson.id, positionSec: this.playhead.sec });
  }
}
