import type { Lesson } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Deck } from './deck';
import type { MoveReason } from './moves';
import type { Recording } from './recording';
import { resumeSecond } from './rules';
import type { WayBack } from './wayBack';

/** Keeps the deck and the stored "lesson being studied" the same, whichever of them changes. */
export class StudiedLesson {
  constructor(
    private readonly deck: Deck,
    private readonly way: WayBack,
    private readonly deps: Pick<Foundation, 'records' | 'catalog'>,
  ) {
    deps.catalog.state.subscribe(() => this.followCatalog());
    let lastLessonId = way.listening.lessonId;
    deps.records.listening.subscribe(({ lessonId }) => {
      // A restored backup, or another tab, may give an idle player its lesson.
      const changed = lessonId !== lastLessonId && lessonId !== deck.lesson?.id;
      lastLessonId = lessonId;
      if (changed && !deck.playing && !deck.revising) this.hold();
    });
  }

  /** Makes it ready at its place, unless the learner has closed the player. */
  hold(): void {
    const { lessonId, closed } = this.way.listening;
    const recording = closed ? undefined : this.way.recordingOf(lessonId);
    if (recording) this.goToPlace(recording, 'resume');
    else if (this.deck.lesson) this.deck.close();
  }

  /** The deck's lesson is the one being studied from now on. */
  remember(): void {
    const { lesson, revising } = this.deck;
    if (lesson && !revising) this.way.store({ lessonId: lesson.id, closed: undefined });
  }

  goToPlace(recording: Recording, reason: MoveReason): void {
    const { deck } = this;
    const atSec = resumeSecond(recording, this.deps.records.progress.find(recording.lesson.id));
    // A lesson that is ready at its place must not lose its buffer to a seek.
    const ready = deck.lesson?.id === recording.lesson.id && atSec === deck.playhead.sec;
    if (!ready || deck.revising) deck.goTo(recording, atSec, reason);
  }

  /** Offline too: the next lesson then says that it waits for the connection, and starts with it. */
  advanceFrom(lesson: Lesson): void {
    const { catalog, records } = this.deps;
    const next = this.way.recordingOf(catalog.current?.neighbourOf(lesson.id, 1)?.id);
    if (!next || !records.settings.get().autoAdvance) return;
    this.goToPlace(next, 'advance');
    this.remember();
  }

  /** The catalog may bring the last lesson after the launch, or take away the one that is held. */
  private followCatalog(): void {
    const { lesson } = this.deck;
    if (lesson && !this.deps.catalog.current?.lesson(lesson.id)) this.deck.close();
    if (!this.deck.lesson) this.hold();
  }
}
