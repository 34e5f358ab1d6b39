import type { Catalog } from '../catalog/catalog';
import type { Lesson } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Deck } from './deck';
import type { ReturnPoint } from './record';
import { savedPlace, SKIP_SEC, type Moment } from './rules';

/** A move shorter than this loses nothing worth going back to. */
const NEARBY_SEC = 5;
/** After listening this long, a scrub was plainly meant. */
const SCRUB_SETTLED_SEC = 60;
/** After listening this far from a jump, and past their old place, the learner has moved on. */
const MOVED_ON_SEC = 300;

type Points = readonly ReturnPoint[];

const without = (points: Points, reason: ReturnPoint['reason']) =>
  points.filter((point) => point.reason !== reason);

/** The place that the player offers to go back to. */
export function offeredPoint(points: Points, catalog?: Catalog): ReturnPoint | undefined {
  return points.filter(({ lessonId }) => catalog?.lesson(lessonId)).pop();
}

/** Keeps the places that scrubs, jumps and sleep have taken the learner from. */
export class ReturnPoints {
  private heardSinceScrubSec = 0;

  constructor(
    deck: Deck,
    private readonly deps: Pick<Foundation, 'records' | 'progress' | 'catalog'>,
  ) {
    deck.moved.subscribe(({ reason, fromSec }) => {
      if (!deck.lesson || fromSec === undefined) return;
      const distance = Math.abs(deck.playhead.sec - fromSec);
      const scrubbed =
        reason === 'outside'
          ? distance > SKIP_SEC.forward
          : reason === 'scrub' && distance >= NEARBY_SEC;
      if (scrubbed) this.keepScrub({ lessonId: deck.lesson.id, positionSec: Math.floor(fromSec) });
    });
    deck.playhead.heard.subscribe(({ audioSec }) => {
      this.heardSinceScrubSec += audioSec;
      if (this.heardSinceScrubSec >= SCRUB_SETTLED_SEC) this.set(without(this.points, 'scrub'));
    });
    deck.left.subscribe((moment) => this.leave(moment));
  }

  get offered(): ReturnPoint | undefined {
    return offeredPoint(this.points, this.deps.catalog.current);
  }

  dismiss(): void {
    const { offered } = this;
    this.set(offered?.reason === 'scrub' ? without(this.points, 'scrub') : this.others(offered));
  }

  /** Removes the offered point, and hands it over. */
  take(): ReturnPoint | undefined {
    const { offered } = this;
    this.set(this.others(offered));
    return offered;
  }

  keepSleep(moment: Moment): void {
    this.set([...without(without(this.points, 'sleep'), 'scrub'), { reason: 'sleep', ...moment }]);
  }

  /** Call before the jump. `from` is the place in the lesson that is held, if one is. */
  keepJump(from: Moment | undefined, lesson: Lesson, toSec: number): void {
    const { records, catalog } = this.deps;
    const placeInTarget =
      from?.lessonId === lesson.id
        ? from.positionSec
        : savedPlace(lesson, records.progress.find(lesson.id));
    const own = { lessonId: lesson.id, positionSec: placeInTarget };
    const worthKeeping = ({ lessonId, positionSec }: Moment) =>
      positionSec > 0 &&
      positionSec < (catalog.current?.lesson(lessonId)?.durationSec ?? 0) &&
      (lessonId !== lesson.id || Math.abs(positionSec - toSec) >= NEARBY_SEC);

    const points = without(this.points, 'scrub').filter((p) => catalog.current?.lesson(p.lessonId));
    const origin = [from ?? own, own].find(worthKeeping);
    if (origin && !points.some(({ reason }) => reason === 'jump')) {
      points.push({ reason: 'jump', ...origin });
    }
    const kept = points.some((p) => p.reason !== 'sleep' && p.lessonId === lesson.id);
    if (!kept && worthKeeping(own)) {
      points.unshift({ reason: 'displaced', ...own, landedSec: Math.floor(toSec) });
    }
    this.set(points);
  }

  /** While hunting for a spot, both the last try and the place where the hunt began are kept. */
  private keepScrub(from: Moment): void {
    this.heardSinceScrubSec = 0;
    const began = this.points.filter((p) => p.reason === 'scrub' && p.positionSec >= NEARBY_SEC);
    this.set([
      ...without(this.points, 'scrub'),
      ...began.slice(0, 1),
      { reason: 'scrub', ...from },
    ]);
  }

  /** A lesson that was only visited for a note gets its own place back. */
  private leave({ lessonId, positionSec }: Moment): void {
    const displaced = this.points.find((p) => p.reason === 'displaced' && p.lessonId === lessonId);
    this.set(without(this.others(displaced), 'scrub'));
    const lesson = this.deps.catalog.current?.lesson(lessonId);
    if (!displaced || !lesson) return;
    const movedOn =
      positionSec > displaced.positionSec &&
      positionSec - (displaced.landedSec ?? 0) > MOVED_ON_SEC;
    if (!movedOn) void this.deps.progress.savePosition(lesson, displaced.positionSec, NOT_HEARD);
  }

  private get points(): Points {
    return this.deps.records.listening.get().returnPoints;
  }

  private others(point: ReturnPoint | undefined): ReturnPoint[] {
    return this.points.filter((other) => other !== point);
  }

  private set(returnPoints: ReturnPoint[]): void {
    const { points } = this;
    const same =
      returnPoints.length === points.length && returnPoints.every((p, i) => p === points[i]);
    if (!same) void this.deps.records.listening.patch({ returnPoints });
  }
}

const NOT_HEARD = { heard: false };
