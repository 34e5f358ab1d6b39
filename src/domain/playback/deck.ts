import type { Lesson } from '../catalog/schema';
import { Signal, State } from '../observable';
import type { Clock } from '../ports';
import type { AudioEngine, EngineStatus } from './audioEngine';
import { revisesAfter, type Move, type MoveReason } from './moves';
import { Playhead } from './playhead';
import type { Recording } from './recording';
import { seekable } from './rules';
import { SourceLoader, type LessonMedia } from './sourceLoader';
import { Volume } from './volume';

export interface PlaybackState {
  lessonId: string | null;
  /** What the learner asked for. It stays true while the lesson waits for its audio. */
  playing: boolean;
  buffering: boolean;
  /** The stream broke, and nothing has been heard since. */
  interrupted: boolean;
  /** The server answers, and yet the lesson's file will not play. */
  unplayable: boolean;
  /** A passage is held, so the playhead is not the learner's place. */
  revising: boolean;
}

const UNBROKEN = { interrupted: false, unplayable: false };
const EMPTY = { ...UNBROKEN, lessonId: null, playing: false, buffering: false, revising: false };

/** Holds one lesson on the engine, and tells its listeners what happens. */
export class Deck {
  readonly state = new State<PlaybackState>(EMPTY);
  readonly playhead: Playhead;
  readonly loader: SourceLoader;
  readonly volume: Volume;
  /** The sound has stopped, for good or for a seek. The playhead is still where it stopped. */
  readonly halted = new Signal();
  /** The place has been saved, and the playhead is about to leave it. */
  readonly moving = new Signal<Move>();
  readonly moved = new Signal<Move>();
  /** Audio is playing, and what was heard has been counted. A listener may seek. */
  readonly ticked = new Signal();
  readonly ended = new Signal<Lesson>();
  readonly broke = new Signal();
  /** A play or a seek from the lock screen or a headset. */
  readonly usedFromOutside = new Signal();
  recording?: Recording;
  private finished = false;
  /** The playhead was moved without the engine, which follows when it next plays. */
  private cued = false;
  private readonly engine: AudioEngine;

  constructor(deps: { audioEngine: AudioEngine; media: LessonMedia; clock: Clock }) {
    this.engine = deps.audioEngine;
    this.playhead = new Playhead(deps.clock);
    this.loader = new SourceLoader(deps);
    this.volume = new Volume(this.engine);
    this.engine.onStatus((status) => this.take(status));
  }

  get lesson(): Lesson | undefined {
    return this.recording?.lesson;
  }

  get playing(): boolean {
    return this.state.get().playing;
  }

  get revising(): boolean {
    return this.state.get().revising;
  }

  /** Goes to a second of any recording. A lesson that is playing goes on playing. */
  goTo(recording: Recording, atSec: number, reason: MoveReason): void {
    const toSec = seekable(recording, atSec);
    if (recording.lesson.id === this.lesson?.id && recording.version === this.recording?.version) {
      return this.seek(toSec, reason);
    }
    this.halt();
    this.move({ reason, recording, toSec });
    this.load();
  }

  close(): void {
    this.halt();
    this.drop();
  }

  /** Closes without saving the place. */
  drop(): void {
    this.recording = undefined;
    this.finished = false;
    this.loader.unload();
    this.playhead.moveTo(0);
    this.state.patch(EMPTY);
  }

  /** Fetches the lesson's audio afresh, at the playhead. */
  load(): void {
    const { recording } = this;
    if (!recording) return;
    this.halt();
    this.state.patch({ buffering: this.playing });
    this.loader.load(recording.lesson, {
      onReady: (uri) => {
        this.cued = false;
        this.engine.load(uri, seekable(recording, this.playhead.sec));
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

  seek(toSec: number, reason: MoveReason): void {
    const { recording, finished } = this;
    if (!recording) return;
    this.moveWithin(recording, seekable(recording, toSec), reason);
    if (this.loader.stage !== 'loaded') return;
    this.seekEngine();
    // An engine stops by itself at the end of its source.
    if (finished && this.playing) this.engine.play();
  }

  /** Shows a paused lesson at a place that was saved elsewhere, and fetches nothing. */
  cue(atSec: number): void {
    if (!this.recording) return;
    this.cued = true;
    this.moveWithin(this.recording, atSec, 'resume');
  }

  /** Counts and saves all that has been heard so far. */
  halt(): void {
    this.playhead.halt();
    this.halted.emit();
  }

  /** Gives up the stream, and keeps the place. */
  breakOff(): void {
    this.halt();
    this.loader.unload();
    this.state.patch({ buffering: false, ...(this.playing && { interrupted: true }) });
    this.broke.emit();
  }

  private take({ activity, positionSec }: EngineStatus): void {
    const { recording } = this;
    if (!recording || this.loader.stage !== 'loaded') return;
    if (activity === 'failed') return this.breakOff();
    if (activity === 'ended') return this.end(recording);
    const playing = activity !== 'paused';
    if (!playing && (this.finished || this.cued)) return;
    const started = playing && !this.playing;
    const moved = !this.playhead.couldReach(positionSec);
    if (started || moved) this.usedFromOutside.emit();
    const sounding = activity === 'playing';
    this.state.patch({ playing, buffering: activity === 'buffering', ...(sounding && UNBROKEN) });
    if (this.cued) return this.seekEngine();
    if (moved || this.finished) {
      const restarts = this.finished && !this.revising;
      this.moveWithin(recording, positionSec, restarts ? 'resume' : 'outside');
    }
    this.playhead.advance(positionSec, sounding);
    if (!sounding) this.halted.emit();
    else if (this.playing) this.ticked.emit();
  }

  private end({ lesson, durationSec }: Recording): void {
    if (!this.playing) return;
    // A stream that is cut short may look like an ending.
    if (!this.playhead.couldReach(durationSec)) return this.breakOff();
    this.finished = true;
    this.playhead.advance(Math.max(durationSec, this.playhead.sec), false);
    this.ended.emit(lesson);
    if (this.finished) this.pause();
  }

  private moveWithin(recording: Recording, toSec: number, reason: MoveReason): void {
    this.halt();
    this.move({ reason, recording, toSec, fromSec: this.playhead.sec });
  }

  private move(move: Move): void {
    this.moving.emit(move);
    this.recording = move.recording;
    this.finished = false;
    this.playhead.moveTo(move.toSec);
    this.state.patch({
      ...(move.fromSec === undefined && UNBROKEN),
      lessonId: move.recording.lesson.id,
      revising: revisesAfter(move.reason, this.revising),
    });
    this.moved.emit(move);
  }

  private seekEngine(): void {
    this.cued = false;
    this.engine.seek(this.playhead.sec);
  }
}
