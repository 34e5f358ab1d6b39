import type { Foundation } from '../foundation';
import { isPastCompletion } from '../progress/rules';
import type { Deck } from './deck';
import { resumeSecond, savedPlace } from './rules';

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
  /** Unmarked while playing its last tenth: saving there would complete it again. */
  private unmarked = false;

  constructor(
    private readonly deck: Deck,
    private readonly deps: Deps,
  ) {
    deck.playhead.heard.subscribe(() => this.takeHeard());
    deck.halted.subscribe(() => this.save());
    deck.ended.subscribe(() => this.save());
    deck.moved.subscribe(({ reason, fromSec }) => {
      if (fromSec === undefined || !this.isPastCompletion(deck.playhead.sec)) this.unmarked = false;
      this.takeMove(reason === 'resume');
    });
    deps.lifecycle.onChange(() => this.save());
    deps.records.progress.touched.subscribe(() => this.followRecord());
    deps.progress.unmarked.subscribe(({ id }) => {
      if (id === deck.lesson?.id) this.unmarked = this.isPastCompletion(this.placeSec());
    });
  }

  placeSec(): number {
    return Math.floor(Math.max(this.deck.playhead.sec, this.resumedSec));
  }

  private get record() {
    return this.deck.lesson && this.deps.records.progress.find(this.deck.lesson.id);
  }

  private takeHeard(): void {
    if (this.deck.playhead.sec < this.resumedSec) return;
    this.heardSinceSave = true;
    const place = this.placeSec();
    const completes =
      this.isPastCompletion(place) && !this.isPastCompletion(this.record?.maxPositionSec ?? 0);
    if (completes || place - this.savedSec >= SAVE_EVERY_SEC) this.save();
  }

  private takeMove(resumed: boolean): void {
    const { lesson } = this.deck;
    if (!lesson) return;
    this.heardSinceSave = false;
    this.recordSec = this.record?.positionSec;
    const saved = savedPlace(lesson, this.record);
    const atSavedPlace = resumed && this.deck.playhead.sec === resumeSecond(lesson, this.record);
    this.resumedSec = atSavedPlace ? saved : 0;
    this.savedSec = resumed ? this.placeSec() : -1;
    this.save();
  }

  private save(): void {
    const { lesson } = this.deck;
    const place = this.placeSec();
    const heard = this.heardSinceSave;
    if (!lesson || (place === this.savedSec && !heard)) return;
    if (this.unmarked && !this.record?.completed) return;
    this.savedSec = place;
    this.recordSec = Math.min(place, lesson.durationSec);
    this.heardSinceSave = false;
    void this.deps.progress.savePosition(lesson, place, { heard });
  }

  /** Another tab, a restored backup or unmarking may move the place of a lesson that is paused. */
  private followRecord(): void {
    const { deck, record } = this;
    if (!deck.lesson || !record || record.positionSec === this.recordSec) return;
    this.recordSec = record.positionSec;
    if (deck.playing) return;
    this.savedSec = this.placeSec();
    this.heardSinceSave = false;
    deck.cue(resumeSecond(deck.lesson, record));
  }

  private isPastCompletion(sec: number): boolean {
    return isPastCompletion(sec, this.deck.lesson?.durationSec ?? Infinity);
  }
}
