import type { Lesson } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Observable } from '../observable';
import type { AudioEngine, RemoteCommand } from './audioEngine';
import { Deck, type PlaybackState, type SeekReason } from './deck';
import { preferDownloadedCopy } from './downloadedCopy';
import { countListeningTime } from './listeningTime';
import { PlaceKeeper } from './placeKeeper';
import { ReturnPoints } from './returnPoints';
import { nextSpeed, resumeSecond, SKIP_SEC } from './rules';
import { SleepTimer } from './sleepTimer';
import type { LessonMedia } from './sourceLoader';
import { StreamRecovery } from './streamRecovery';

export type PlaybackDeps = Foundation & { audioEngine: AudioEngine; media: LessonMedia };

/** What the learner can do with a lesson. It outlives every screen. */
export class PlaybackService {
  readonly state: Observable<PlaybackState>;
  /** Changes several times a second, so it is kept apart from `state`. */
  readonly position: Observable<{ sec: number }>;
  readonly sleepTimer: SleepTimer;
  private readonly deck: Deck;
  private readonly place: PlaceKeeper;
  private readonly returnPoints: ReturnPoints;

  constructor(private readonly deps: PlaybackDeps) {
    const deck = (this.deck = new Deck(deps));
    this.state = deck.state;
    this.position = deck.playhead.position;
    this.place = new PlaceKeeper(deck, deps);
    this.returnPoints = new ReturnPoints(deck, deps);
    this.sleepTimer = new SleepTimer(deck, deps);
    countListeningTime(deck, deps);
    preferDownloadedCopy(deck, deps);
    new StreamRecovery(deck, deps);

    this.sleepTimer.slept.subscribe((moment) => this.returnPoints.keepSleep(moment));
    deck.ended.subscribe((lesson) => this.advanceFrom(lesson));
    deck.moved.subscribe(({ fromSec }) => fromSec === undefined && this.describe());
    deps.audioEngine.onCommand((command) => this.obey(command));
    deps.records.settings.subscribe(() => this.applySpeed());
    deps.catalog.state.subscribe(() => this.followCatalog());
    let lastLessonId = deps.records.listening.get().lessonId;
    deps.records.listening.subscribe(({ lessonId }) => {
      // A restored backup, or another tab, may give an empty player its lesson.
      const changed = lessonId !== lastLessonId;
      lastLessonId = lessonId;
      if (changed && !deck.lesson) this.followCatalog();
    });
    deps.storage.erasing.subscribe(() => {
      this.sleepTimer.forget();
      deck.drop();
      this.describe();
    });
    this.applySpeed();
    this.followCatalog();
  }

  /** The exact second now. */
  positionSec(): number {
    return Math.min(this.deck.playhead.exactSec(), this.deck.lesson?.durationSec ?? 0);
  }

  /** Plays from the learner's place or, for a note or link, from `atSec` exactly. */
  play(lessonId: string, { atSec }: { atSec?: number } = {}): void {
    const { deck } = this;
    const lesson = this.deps.catalog.current?.lesson(lessonId);
    if (!lesson) return;
    this.sleepTimer.noticeLearner();
    if (atSec !== undefined) {
      const from = deck.lesson && { lessonId: deck.lesson.id, positionSec: this.place.placeSec() };
      this.returnPoints.keepJump(from, lesson, atSec);
      this.goTo(lesson, atSec, 'jump', true);
    } else if (deck.lesson?.id === lessonId && deck.playing) deck.play();
    else this.resume(lesson, true);
  }

  toggle(): void {
    this.obey({ type: this.deck.playing ? 'pause' : 'play' });
  }

  pause(): void {
    this.deck.pause();
  }

  /** Fetches a broken stream again at once, and plays. */
  retry(): void {
    this.obey({ type: 'play' });
  }

  /** Saves the place, and empties the player. */
  stop(): void {
    this.deck.close();
    this.describe();
    this.remember();
  }

  skip(way: keyof typeof SKIP_SEC): void {
    this.seek(this.positionSec() + (way === 'back' ? -SKIP_SEC.back : SKIP_SEC.forward), 'skip');
  }

  scrubTo(sec: number): void {
    this.seek(sec, 'scrub');
  }

  playNeighbour(step: 1 | -1): void {
    const neighbour = this.deck.lesson && this.playableNeighbour(this.deck.lesson, step);
    if (neighbour) this.play(neighbour.id);
  }

  cycleSpeed(): void {
    const { settings } = this.deps.records;
    void settings.patch({ speed: nextSpeed(settings.get().speed) });
  }

  /** Goes to the place that `offeredPoint` names. */
  goBack(): void {
    const point = this.returnPoints.take();
    const lesson = point && this.deps.catalog.current?.lesson(point.lessonId);
    if (lesson) this.goTo(lesson, point.positionSec, 'return', this.deck.playing);
  }

  stayHere(): void {
    this.returnPoints.dismiss();
  }

  private seek(toSec: number, reason: SeekReason): void {
    this.sleepTimer.noticeLearner();
    this.deck.seek(toSec, reason);
  }

  private resume(lesson: Lesson, playing: boolean): void {
    const atSec = resumeSecond(lesson, this.deps.records.progress.find(lesson.id));
    this.goTo(lesson, atSec, 'resume', playing);
  }

  private goTo(lesson: Lesson, atSec: number, reason: SeekReason, playing: boolean): void {
    const { deck } = this;
    if (deck.lesson?.id !== lesson.id) deck.open(lesson, atSec, { reason, playing });
    else {
      // A lesson that is ready at its place must not lose its buffer to a seek.
      if (reason !== 'resume' || atSec !== deck.playhead.sec) deck.seek(atSec, reason);
      if (playing) deck.play();
    }
    this.remember();
  }

  private advanceFrom(lesson: Lesson): void {
    if (this.sleepTimer.endWithLesson() || !this.deck.playing) return;
    const next = this.playableNeighbour(lesson, 1);
    if (next && this.deps.records.settings.get().autoAdvance) this.resume(next, true);
  }

  private playableNeighbour(lesson: Lesson, step: 1 | -1): Lesson | undefined {
    const neighbour = this.deps.catalog.current?.neighbourOf(lesson.id, step);
    return neighbour && this.deps.media.canOpen(neighbour.id) ? neighbour : undefined;
  }

  private obey(command: RemoteCommand): void {
    if (command.type === 'pause') this.pause();
    else if (command.type === 'seek') this.scrubTo(command.toSec);
    else if (command.type === 'back' || command.type === 'forward') this.skip(command.type);
    else if (command.type !== 'play') this.playNeighbour(command.type === 'next' ? 1 : -1);
    else {
      this.sleepTimer.noticeLearner();
      this.deck.play();
      this.remember();
    }
  }

  private remember(): void {
    const { listening } = this.deps.records;
    const lessonId = this.deck.lesson?.id ?? null;
    if (listening.get().lessonId !== lessonId) void listening.patch({ lessonId });
  }

  private applySpeed(): void {
    const { speed } = this.deps.records.settings.get();
    if (speed === this.deck.playhead.rate) return;
    this.deck.playhead.rate = speed;
    this.deps.audioEngine.setRate(speed);
  }

  /** Takes up the last lesson once the catalog has it, and follows a publisher's changes to it. */
  private followCatalog(): void {
    const { deck } = this;
    const held = deck.lesson;
    const lessonId = held?.id ?? this.deps.records.listening.get().lessonId;
    const lesson = lessonId === null ? undefined : this.deps.catalog.current?.lesson(lessonId);
    if (!lesson) deck.close();
    else if (!held) this.resume(lesson, false);
    else deck.replace(lesson);
    this.describe();
  }

  private describe(): void {
    const place = this.deck.lesson && this.deps.catalog.current?.locate(this.deck.lesson.id);
    this.deps.audioEngine.describe(
      place && {
        title: place.lesson.title,
        section: place.section.title,
        track: place.track.title,
      },
    );
  }
}
