import type { Foundation } from '../foundation';
import { furthestIn, placeIn } from '../progress/place';
import { isPastCompletion } from '../progress/rules';
import type { Deck } from './deck';
import { goesToOwnPlace } from './moves';
import type { Heard } from './playhead';
import type { Recording } from './recording';
import { resumeSecond } from './rules';

/** With whole seconds stored, and a second between statuses at 2x, this keeps within 5 s. */
const SAVE_EVERY_SEC = 3;

type Deps = Pick<Foundation, 'records' | 'progress' | 'lifecycle'>;

/** Saves the learner's place. It writes only what has changed here, so an idle tab writes nothing. */
export class PlaceKeeper {
  /** The place that was resumed. Replaying the seconds before it does not move it back. */
  private resumedSec = 0;
  private savedSec = 0;
  /** The record's position as last seen, to tell another writer's change from our own. */
  private recordSec?: number;
  private heardSinceSave = false;
  private listenedMs = 0;
  /** Unmarked while playing its last tenth: saving there would complete it again. */
  private unmarked = false;

  constructor(
    private readonly deck: Deck,
    private readonly deps: Deps,
  ) {
    deck.playhead.heard.subscribe((heard) => this.takeHeard(heard));
    deck.halted.subscribe(() => this.save());
    deck.ended.subscribe(() => this.save());
    deck.moved.subscribe(({ reason, fromSec, toSec }) => {
      if (fromSec === undefined || !this.isPastCompletion(toSec)) this.unmarked = false;
      this.takeMove(goesToOwnPlace(reason));
    });
    deps.lifecycle.onChange(() => this.save());
    deps.records.progress.touched.subscribe(() => this.followRecord());
    deps.progress.unmarked.subscribe(({ id }) => {
      if (id === deck.lesson?.id) this.unmarked = this.isPastCompletion(this.placeSec());
    });
  }

  /** Undefined while a passage is held, which moves no place. */
  private get studied(): Recording | undefined {
    return this.deck.revising ? undefined : this.deck.recording;
  }

  private get record() {
    return this.deck.lesson && this.deps.records.progress.find(this.deck.lesson.id);
  }

  private placeSec(): number {
    return Math.floor(Math.max(this.deck.playhead.sec, this.resumedSec));
  }

  private takeHeard({ fromMs, toMs }: Heard): void {
    const { studied, record } = this;
    if (!studied) return;
    this.listenedMs += toMs - fromMs;
    if (this.deck.playhead.sec < this.resumedSec) return;
    this.heardSinceSave = true;
    const place = this.placeSec();
    const completes =
      this.isPastCompletion(place) &&
      !record?.completed &&
      !this.isPastCompletion(record ? furthestIn(studied.lesson, record, studied.version) : 0);
    if (completes || place - this.savedSec >= SAVE_EVERY_SEC) this.save();
  }

  private takeMove(resumed: boolean): void {
    const { studied, record } = this;
    if (!studied) return;
    this.heardSinceSave = false;
    this.listenedMs = 0;
    this.recordSec = record?.positionSec;
    const atSavedPlace = resumed && this.deck.playhead.sec === resumeSecond(studied, record);
    this.resumedSec = atSavedPlace ? placeIn(studied, record) : 0;
    this.savedSec = resumed ? this.placeSec() : -1;
    this.save();
  }

  private save(): void {
    const { studied, heardSinceSave: heard, listenedMs } = this;
    const place = this.placeSec();
    if (!studied || (place === this.savedSec && !heard)) return;
    if (this.unmarked && !this.record?.completed) return;
    const { lesson, version, durationSec } = studied;
    this.savedSec = place;
    this.recordSec = Math.min(place, durationSec);
    this.heardSinceSave = false;
    this.listenedMs = 0;
    const listenedSec = Math.round(listenedMs) / 1000;
    void this.deps.progress.savePosition(lesson, place, { heard, version, listenedSec });
  }

  /** Another tab, a restored backup or unmarking may move the place of a lesson that is paused. */
  private followRecord(): void {
    const { deck, studied, record } = this;
    if (!studied || !record || record.positionSec === this.recordSec) return;
    this.recordSec = record.positionSec;
    if (deck.playing) return;
    this.savedSec = this.placeSec();
    this.heardSinceSave = false;
    deck.cue(resumeSecond(studied, record));
  }

  private isPastCompletion(sec: number): boolean {
    return isPastCompletion(sec, this.deck.recording?.durationSec ?? Infinity);
  }
}
