import type { Version } from '../catalog/versions';
import type { Foundation } from '../foundation';
import type { Moment } from '../moment';
import type { Observable } from '../observable';
import type { AudioEngine, RemoteCommand } from './audioEngine';
import { Deck, type PlaybackState } from './deck';
import { DetourKeeper } from './detourKeeper';
import { followRecording } from './followRecording';
import { countListeningTime } from './listeningTime';
import { showNowPlaying } from './nowPlaying';
import type { Passage } from './passage';
import { PlaceKeeper } from './placeKeeper';
import { Revision } from './revision';
import { nextSpeed, SKIP_SEC } from './rules';
import { skipSilence } from './skipSilence';
import { SleepTimer } from './sleepTimer';
import type { LessonMedia } from './sourceLoader';
import { StreamRecovery } from './streamRecovery';
import { StudiedLesson } from './studiedLesson';
import { WayBack } from './wayBack';

export type PlaybackDeps = Foundation & { audioEngine: AudioEngine; media: LessonMedia };

/** What the learner can do with a lesson. It outlives every screen. */
export class PlaybackService {
  readonly state: Observable<PlaybackState>;
  /** Changes several times a second, so it is kept apart from `state`. */
  readonly position: Observable<{ sec: number }>;
  readonly sleepTimer: SleepTimer;
  readonly revision: Revision;
  private readonly deck: Deck;
  private readonly way: WayBack;
  private readonly studied: StudiedLesson;
  private readonly detours: DetourKeeper;

  constructor(private readonly deps: PlaybackDeps) {
    const deck = (this.deck = new Deck(deps));
    this.state = deck.state;
    this.position = deck.playhead.position;
    // Made first, so that the place is saved before any other listener hears of a move.
    new PlaceKeeper(deck, deps);
    this.way = new WayBack(deps);
    this.detours = new DetourKeeper(deck, this.way, deps);
    this.sleepTimer = new SleepTimer(deck, deps);
    this.revision = new Revision(deck, {
      recordingOf: (lessonId) => this.way.recordingOf(lessonId),
      canOpen: (lessonId) => deps.media.canOpen(lessonId),
    });
    new StreamRecovery(deck, deps);
    countListeningTime(deck, deps);
    followRecording(deck, deps);
    skipSilence(deck, deps);
    showNowPlaying(deck, deps);
    this.studied = new StudiedLesson(deck, this.way, deps);

    this.sleepTimer.fadeBegan.subscribe(() => this.detours.beginFade());
    this.sleepTimer.fadeEnded.subscribe(({ asleep }) => this.detours.endFade(asleep));
    deck.ended.subscribe((lesson) => {
      if (deck.revising || this.sleepTimer.endWithLesson() || !deck.playing) return;
      this.studied.advanceFrom(lesson);
    });
    deps.audioEngine.onCommand((command) => this.obey(command));
    deps.records.settings.subscribe(() => this.applySpeed());
    deps.storage.erasing.subscribe(() => {
      this.sleepTimer.forget();
      deck.drop();
    });
    this.applySpeed();
    this.studied.hold();
  }

  /** The exact second now. */
  positionSec(): number {
    return Math.min(this.deck.playhead.exactSec(), this.deck.recording?.durationSec ?? 0);
  }

  /** The whole second now, with the version of the audio that it is a second of. */
  moment(): (Moment & { version: Version }) | undefined {
    const { recording } = this.deck;
    const timeSec = Math.floor(this.positionSec());
    return recording && { lessonId: recording.lesson.id, timeSec, version: recording.version };
  }

  /** Plays from the learner's place or, for a note or link, from `atSec` exactly, up to `endSec`. */
  play(lessonId: string, { atSec, endSec }: { atSec?: number; endSec?: number | null } = {}): void {
    if (atSec !== undefined && endSec && endSec > atSec) {
      return void this.playPassage({ lessonId, timeSec: atSec, endSec });
    }
    const { deck } = this;
    const recording = this.way.recordingOf(lessonId);
    if (!recording) return;
    this.sleepTimer.noticeLearner();
    const held = deck.lesson?.id === lessonId && !deck.revising;
    if (atSec !== undefined) deck.goTo(recording, atSec, 'jump');
    else if (!held || !deck.playing) this.studied.goToPlace(recording, held ? 'resume' : 'switch');
    this.playOn();
  }

  /** Moves neither the learner's place nor completion. False if none of them can be played. */
  playPassages(passages: readonly Passage[]): boolean {
    this.sleepTimer.noticeLearner();
    return this.revision.start(passages);
  }

  playPassage(passage: Passage): boolean {
    return this.playPassages([passage]);
  }

  /** Returns, paused, to where the learner was studying. */
  leavePassages(): void {
    const { deck } = this;
    if (!deck.revising || !deck.recording) return;
    deck.pause();
    // Someone who came by a shared link has no lesson of their own yet, and is left with this one.
    if (this.way.listening.lessonId === null) this.studied.goToPlace(deck.recording, 'resume');
    else this.studied.hold();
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

  /** Saves the place, and empties the player. Continue still offers the lesson. */
  stop(): void {
    this.sleepTimer.cancel();
    this.deck.close();
    this.way.store({ closed: true });
  }

  skip(way: keyof typeof SKIP_SEC): void {
    this.sleepTimer.noticeLearner();
    const toSec = this.positionSec() + (way === 'back' ? -SKIP_SEC.back : SKIP_SEC.forward);
    if (this.deck.revising) this.revision.seek(toSec);
    else this.deck.seek(toSec, 'skip');
  }

  /** A scrub out of a held passage is a jump, like any other to a moment of the lesson. */
  scrubTo(sec: number): void {
    const { passage } = this.revision.state.get();
    this.sleepTimer.noticeLearner();
    if (passage && sec >= passage.timeSec && sec <= passage.endSec) return this.revision.seek(sec);
    this.deck.seek(sec, passage ? 'jump' : 'scrub');
    this.studied.remember();
  }

  playNeighbour(step: 1 | -1): void {
    const { lesson } = this.deck;
    if (this.revision.state.get().passages.length > 1) return this.revision.step(step);
    const neighbour = lesson && this.deps.catalog.current?.neighbourOf(lesson.id, step);
    if (neighbour && this.deps.media.canOpen(neighbour.id)) this.play(neighbour.id);
  }

  cycleSpeed(): void {
    const { settings } = this.deps.records;
    void settings.patch({ speed: nextSpeed(settings.get().speed) });
  }

  /** Goes to the place that `offerOf` names, and undoes what was done since it was left. */
  goBack(): void {
    this.detours.goBack((recording, atSec) => {
      this.deck.goTo(recording, atSec, 'return');
      this.studied.remember();
    });
  }

  stayHere(): void {
    this.way.dismiss();
  }

  private playOn(): void {
    if (this.deck.revising) return this.revision.play();
    this.deck.play();
    this.studied.remember();
  }

  private obey(command: RemoteCommand): void {
    if (command.type === 'pause') this.pause();
    else if (command.type === 'seek') this.scrubTo(command.toSec);
    else if (command.type === 'back' || command.type === 'forward') this.skip(command.type);
    else if (command.type !== 'play') this.playNeighbour(command.type === 'next' ? 1 : -1);
    else {
      this.sleepTimer.noticeLearner();
      this.playOn();
    }
  }

  private applySpeed(): void {
    const { speed } = this.deps.records.settings.get();
    if (speed === this.deck.playhead.rate) return;
    this.deck.playhead.rate = speed;
    this.deps.audioEngine.setRate(speed);
  }
}
