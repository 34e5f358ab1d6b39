import type { Foundation } from '../foundation';
import type { ReturnPoint } from '../progress/record';
import { isPastCompletion } from '../progress/rules';
import type { Deck } from './deck';
import { markVisited, pointsOf, touch } from './detours';
import { revisesAfter, type Move } from './moves';
import type { Detour } from './record';
import type { Recording } from './recording';
import { seekable, SKIP_SEC } from './rules';
import { Settling } from './settling';
import { NEARBY_SEC, type WayBack } from './wayBack';

/** Hearing something again, or passing over a digression, is part of settling down. */
const SHORT_MOVE_SEC = 120;
/** The lock screen does not say which control was used, but no skip goes further than this. */
const LONGEST_SKIP_SEC = SKIP_SEC.forward + NEARBY_SEC;

/** Watches the deck, to tell when a detour begins, and when the learner has settled or come back. */
export class DetourKeeper {
  private readonly settling: Settling;
  private leftLessonId?: string;

  constructor(
    private readonly deck: Deck,
    private readonly way: WayBack,
    private readonly deps: Pick<Foundation, 'progress'>,
  ) {
    this.settling = new Settling(deck, way);
    this.settling.settled.subscribe(() => way.settleAt(deck.playhead.sec));
    deck.moving.subscribe((move) => this.beforeMove(move));
    deck.moved.subscribe((move) => this.afterMove(move));
    deck.playhead.heard.subscribe(({ audioSec }) => {
      if (!deck.revising) this.pass(deck.playhead.sec - audioSec, deck.playhead.sec);
    });
  }

  /** Goes to the offered place, with `go`, and undoes what was done since it was left. */
  goBack(go: (recording: Recording, atSec: number) => void): void {
    const { way, settling } = this;
    const { point, detour } = way.offer ?? {};
    const recording = way.recordingOf(point?.lessonId);
    if (!point || !recording) return;
    this.deck.halt();
    const studiedHere = !detour && settling.isSettled ? this.origin() : undefined;
    go(recording, way.secondOf(point) ?? 0);
    if (detour) way.undo(detour);
    else way.takeUp(point);
    if (studiedHere) way.begin('loose', studiedHere);
    settling.restart({ settled: !way.detour });
  }

  beginFade(): void {
    const { way, deck } = this;
    const origin = this.origin();
    const { recording } = deck;
    if (deck.revising || !origin || !recording) return;
    if (way.detour?.kind === 'sleep') way.accept(way.detour);
    this.settling.beginFade();
    const timeSec = Math.floor(seekable(recording, deck.playhead.sec));
    way.begin('sleep', { ...origin, timeSec, version: recording.version });
  }

  endFade(asleep: boolean): void {
    const { way, settling } = this;
    if (!settling.fading) return;
    settling.endFade(asleep);
    if (!asleep && way.detour?.kind === 'sleep') way.drop(way.detour);
  }

  /** The learner's place, which is not the deck's while it holds a passage or nothing. */
  private origin(): ReturnPoint | undefined {
    const held = this.deck.revising ? undefined : this.deck.recording;
    const studied = held ?? this.way.recordingOf(this.way.listening.lessonId);
    return studied && this.deps.progress.pointOf(studied.lesson);
  }

  private beforeMove({ reason, recording, toSec }: Move): void {
    const { way } = this;
    if (revisesAfter(reason, this.deck.revising)) return;
    const origin = this.origin();
    const target = this.deps.progress.pointOf(recording.lesson);
    this.leftLessonId = origin?.lessonId === target.lessonId ? undefined : origin?.lessonId;
    const fromSec = origin && !this.leftLessonId ? way.secondOf(origin) : undefined;
    const distance = fromSec === undefined ? Infinity : Math.abs(toSec - fromSec);
    const scrubs = reason === 'scrub' || (reason === 'outside' && distance > LONGEST_SKIP_SEC);

    if (reason === 'advance') return way.change((detour) => touch(detour, target));
    if (!(scrubs || reason === 'jump' || reason === 'switch') || distance < NEARBY_SEC) return;
    way.dropRemoved();
    const before = way.detour;
    if (reason === 'switch') this.switchFrom(origin);
    else this.seekFrom(origin, target, scrubs);
    if (distance > SHORT_MOVE_SEC || way.detour?.from !== before?.from) this.settling.restart();
    if (reason !== 'switch') way.change((detour) => touch(detour, target));
    if (reason === 'jump') way.change((detour) => markVisited(detour, target.lessonId, true));
  }

  private switchFrom(origin: ReturnPoint | undefined): void {
    const { way } = this;
    if (!way.detour && origin && way.isRealPlace(origin)) way.begin('loose', origin);
  }

  /** Where the learner had not begun, the way back is to the place that the sought lesson had. */
  private seekFrom(origin: ReturnPoint | undefined, target: ReturnPoint, scrubs: boolean): void {
    const { way } = this;
    if (origin && this.beginFirmly(origin)) return;
    const { detour } = way;
    if (detour?.kind === 'loose' && way.isRealPlace(detour.from)) {
      return way.change((loose) => ({ ...loose, kind: 'firm' }));
    }
    if (this.beginFirmly(target) || detour || !origin) return;
    // A link into a lesson that was never played leaves nothing behind, but a slip there does.
    const sec = way.secondOf(origin);
    if (sec !== undefined && (sec > 0 || scrubs)) way.begin('loose', origin);
  }

  /** False if a firm detour is under way already, or the place is not one that was studied. */
  private beginFirmly(place: ReturnPoint): boolean {
    const { way } = this;
    const { detour } = way;
    if (!way.isRealPlace(place)) return false;
    if (detour && (detour.kind !== 'loose' || this.isSlip(place, detour))) return false;
    if (detour) way.accept(detour);
    way.begin('firm', place);
    return true;
  }

  /** A place in the last tenth, to which the detour's own seek led. */
  private isSlip(place: ReturnPoint, detour: Detour): boolean {
    const sought = pointsOf(detour).some(({ lessonId }) => lessonId === place.lessonId);
    const durationSec = this.way.recordingOf(place.lessonId)?.durationSec ?? Infinity;
    return sought && isPastCompletion(this.way.secondOf(place) ?? 0, durationSec);
  }

  private afterMove({ reason, fromSec, toSec }: Move): void {
    if (this.deck.revising || reason === 'return' || reason === 'resume') return;
    if (this.leftLessonId) this.way.endVisit(this.leftLessonId);
    if (reason === 'skip' || reason === 'silence') this.pass(fromSec ?? toSec, toSec);
    else this.pass(toSec - 1, toSec + NEARBY_SEC - 1, reason === 'switch');
  }

  private pass(fromSec: number, toSec: number, byChoice = false): void {
    const { lesson } = this.deck;
    if (lesson && !this.settling.fading) this.way.pass(lesson.id, fromSec, toSec, byChoice);
  }
}
