import { clamp } from '@/core/numbers';

import { State } from '../observable';
import type { Deck } from './deck';
import { fitted, isAtEnd, type Passage, type Repeat } from './passage';
import type { Recording } from './recording';

export interface RevisionState {
  /** Empty unless a passage is held. */
  passages: readonly Passage[];
  index: number;
  /** The one at `index`, fitted to its recording. */
  passage?: Passage;
  repeating: boolean;
  repeat: Repeat;
  /** Which hearing this is, from 1. */
  round: number;
  /** In the silence that follows a hearing. */
  reciting: boolean;
  /** The last passage has been heard to its end. */
  over: boolean;
  /** The indexes of the passages that were passed over, since their lessons would not play. */
  skipped: readonly number[];
}

const FIRST_ROUND = { round: 1, reciting: false, over: false };
const NONE = { ...FIRST_ROUND, passages: [], index: 0, passage: undefined, repeating: false };

interface Lessons {
  recordingOf(lessonId: string): Recording | undefined;
  canOpen(lessonId: string): boolean;
}

/**
 * Plays passages: one, over and over, or a list in turn. A locked phone runs no timer and suspends
 * a paused app, so it only ever seeks, on the engine's statuses, and a silence is the passage muted.
 */
export class Revision {
  readonly state = new State<RevisionState>({
    ...NONE,
    skipped: [],
    repeat: { times: null, withSilence: false },
  });

  constructor(
    private readonly deck: Deck,
    private readonly lessons: Lessons,
  ) {
    deck.ticked.subscribe(() => this.review());
    deck.ended.subscribe(() => this.review());
    deck.state.subscribe(({ revising }) => {
      if (!revising && this.state.get().passage) this.set({ ...NONE, skipped: [] });
    });
    deck.broke.subscribe(() => this.passOverBroken());
  }

  /** False if none of them can be played. */
  start(passages: readonly Passage[]): boolean {
    if (!passages.some(({ lessonId }) => this.playable(lessonId, passages))) return false;
    this.set({ ...NONE, passages, skipped: [] });
    return this.playFrom(0, 1);
  }

  step(step: 1 | -1): void {
    this.playFrom(this.state.get().index + step, step);
  }

  /** Plays on, or from its start a passage that is over. */
  play(): void {
    if (this.state.get().over) this.rewind(FIRST_ROUND);
    this.deck.play();
  }

  setRepeating(repeating: boolean): void {
    const { reciting } = this.state.get();
    this.set({ repeating, round: 1 });
    if (reciting) this.rewind(FIRST_ROUND);
    if (repeating) this.play();
  }

  setRepeat(fields: Partial<Repeat>): void {
    const { repeat, reciting, round } = this.state.get();
    this.set({ repeat: { ...repeat, ...fields } });
    if (reciting && fields.withSilence === false) this.rewind({ reciting: false, round });
  }

  /** Seeks without leaving the passage. */
  seek(toSec: number): void {
    const { passage } = this.state.get();
    if (!passage) return;
    this.set({ over: false });
    this.deck.seek(clamp(toSec, passage.timeSec, passage.endSec - 0.5), 'passage');
  }

  private review(): void {
    const { passage, over } = this.state.get();
    const { playhead, playing, revising } = this.deck;
    if (!passage || !revising || !playing) return;
    // Only the lock screen plays a passage that is over without rewinding it.
    if (over) this.rewind(FIRST_ROUND);
    else if (isAtEnd(passage, playhead.sec, playhead.rate)) this.turn();
  }

  private turn(): void {
    const { repeating, repeat, round, reciting, index } = this.state.get();
    if (repeating && repeat.withSilence && !reciting) return this.rewind({ reciting: true });
    if (repeating && round < (repeat.times ?? Infinity)) {
      return this.rewind({ reciting: false, round: round + 1 });
    }
    if (this.playFrom(index + 1, 1)) return;
    this.deck.pause();
    this.set({ reciting: false, over: true });
  }

  private rewind(fields: Partial<RevisionState>): void {
    const { passage } = this.state.get();
    if (!passage) return;
    if (fields.reciting) this.deck.volume.mute(true);
    this.deck.seek(passage.timeSec, 'passage');
    this.set(fields);
  }

  private playFrom(first: number, step: 1 | -1): boolean {
    const { passages, skipped } = this.state.get();
    const found = this.findPlayable(first, step);
    const end = found?.index ?? (step > 0 ? passages.length : -1);
    const passed = Array.from({ length: Math.abs(end - first) }, (_, n) => first + n * step);
    this.set({ skipped: [...new Set([...skipped, ...passed])].filter((index) => index !== end) });
    if (!found) return false;
    const { index, recording, passage } = found;
    this.deck.goTo(recording, passage.timeSec, 'passage');
    this.set({ ...FIRST_ROUND, index, passage });
    this.deck.play();
    return true;
  }

  /** A lone passage is held even offline, and waits for the connection as a lesson does. */
  private playable(lessonId: string, passages = this.state.get().passages) {
    const skips = passages.length > 1 && !this.lessons.canOpen(lessonId);
    return skips ? undefined : this.lessons.recordingOf(lessonId);
  }

  private findPlayable(first: number, step: 1 | -1) {
    const { passages } = this.state.get();
    for (let index = first; ; index += step) {
      const passage = passages[index];
      if (!passage) return undefined;
      const recording = this.playable(passage.lessonId);
      if (recording) return { index, recording, passage: fitted(passage, recording.durationSec) };
    }
  }

  /** A list goes on past a stream that broke, if it has another lesson that will play. */
  private passOverBroken(): void {
    const { passage, index } = this.state.get();
    if (!passage || !this.deck.playing || this.playable(passage.lessonId)) return;
    if (this.findPlayable(index, 1)) this.playFrom(index, 1);
  }

  private set(fields: Partial<RevisionState>): void {
    this.state.patch(fields);
    this.deck.volume.mute(this.state.get().reciting);
  }
}
