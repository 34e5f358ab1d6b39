import type { Lesson } from '../catalog/schema';
import type { Foundation } from '../foundation';
import { placeIn, pointIn } from '../progress/place';
import type { ReturnPoint } from '../progress/record';
import { comesAfter, mapPoints, markVisited, offerOf, pointsOf, type Offer } from './detours';
import type { Detour, Listening } from './record';
import { recordingOf, type Recording } from './recording';

/** A move shorter than this loses nothing worth going back to. */
export const NEARBY_SEC = 5;
/** A place before this is hardly a place: the lesson was only opened. */
const BEGUN_SEC = 10;
const MOST_POINTS = 20;

type Deps = Pick<Foundation, 'records' | 'progress' | 'catalog'>;

/** The stored detours and return points, and the ways in which each can end. */
export class WayBack {
  constructor(private readonly deps: Deps) {
    this.dateOldPoints();
  }

  get listening(): Listening {
    return this.deps.records.listening.get();
  }

  get detour(): Detour | undefined {
    return this.listening.detours.at(-1);
  }

  get offer(): Offer | undefined {
    return offerOf(this.listening, this.deps.catalog.current);
  }

  store(fields: Partial<Listening>): void {
    const stored = this.listening;
    if (JSON.stringify({ ...stored, ...fields }) === JSON.stringify(stored)) return;
    void this.deps.records.listening.patch(fields);
  }

  recordingOf(lessonId: string | null | undefined): Recording | undefined {
    const lesson = lessonId ? this.deps.catalog.current?.lesson(lessonId) : undefined;
    return lesson && recordingOf(lesson, this.deps.records.downloads.find(lesson.id));
  }

  /** In the recording that would play. Undefined for a lesson that was removed or heard out. */
  secondOf(point: ReturnPoint): number | undefined {
    const recording = this.recordingOf(point.lessonId);
    const sec = recording && pointIn(recording, point);
    return recording && sec !== undefined && sec < recording.durationSec ? sec : undefined;
  }

  isRealPlace(point: ReturnPoint): boolean {
    return (this.secondOf(point) ?? 0) >= BEGUN_SEC;
  }

  begin(kind: Detour['kind'], from: ReturnPoint): void {
    this.store({ detours: [...this.listening.detours, { kind, from, touched: [] }] });
  }

  change(change: (detour: Detour) => Detour): void {
    this.store({ detours: this.listening.detours.map(change) });
  }

  /** Takes back all that the detour did. The player is already in the lesson where it began. */
  undo(detour: Detour): void {
    this.drop(detour);
    for (const point of pointsOf(detour)) this.unhear(point);
    for (const point of detour.touched) this.restorePlace(point);
  }

  /** The player has gone back to a point that an earlier detour left. */
  takeUp(point: ReturnPoint): void {
    this.forget(
      ({ lessonId, timeSec }) => lessonId === point.lessonId && timeSec === point.timeSec,
    );
    this.unhear(point);
  }

  /** Turns the offer down. */
  dismiss(): void {
    const { point, detour } = this.offer ?? {};
    if (detour) this.accept(detour, detour.touched);
    else this.forget((other) => other === point);
  }

  /** The learner is studying at this second now. A place that lies further on stays offered. */
  settleAt(sec: number): void {
    const { lessonId, detours } = this.listening;
    for (const detour of detours) this.accept(detour);
    this.forget((point) => point.lessonId === lessonId && (this.secondOf(point) ?? 0) < sec);
  }

  /** A place that the learner has come back to by themselves needs offering no more. */
  pass(lessonId: string, fromSec: number, toSec: number, byChoice: boolean): void {
    const isPassed = (point: ReturnPoint) => {
      const sec = point.lessonId === lessonId ? this.secondOf(point) : undefined;
      return sec !== undefined && sec > fromSec && sec <= toSec;
    };
    this.forget(isPassed);
    const { detour } = this;
    const point = detour && pointsOf(detour).find(isPassed);
    if (!detour || !point) return;
    if (point === detour.from) {
      if (!this.isRealPlace(point)) return;
      // Listening in other lessons may have been deliberate, so only `goBack` undoes it.
      this.accept(detour, detour.touched);
      return this.unhear(point);
    }
    // A lesson that merely followed the last is still the detour's to take back.
    if (!byChoice && !point.visited) return;
    this.change((d) => ({ ...d, touched: d.touched.filter((other) => !isPassed(other)) }));
  }

  /** A lesson that was only visited for a note gets its own place back, if it had one. */
  endVisit(lessonId: string): void {
    const points = this.listening.detours.flatMap(pointsOf);
    const visit = points.find((point) => point.lessonId === lessonId && point.visited);
    if (!visit) return;
    if (visit.timeSec > 0) this.restorePlace(visit);
    this.change((detour) => markVisited(detour, lessonId, false));
  }

  /** A detour from a lesson that the publisher has removed leads nowhere. */
  dropRemoved(): void {
    for (const detour of this.listening.detours) {
      if (!this.recordingOf(detour.from.lessonId)) this.accept(detour);
    }
  }

  /** Lets what the detour did stand, and keeps each place that would otherwise be lost. */
  accept(detour: Detour, points = pointsOf(detour)): void {
    const { catalog } = this.deps;
    const { lessonId, returnPoints } = this.listening;
    const liesFurtherOn = (point: ReturnPoint) =>
      point === detour.from &&
      detour.kind !== 'loose' &&
      catalog.current !== undefined &&
      comesAfter(catalog.current, point.lessonId, lessonId);
    const kept = points.filter((p) => this.isRealPlace(p) && (this.isLost(p) || liesFurtherOn(p)));
    this.store({
      detours: this.without(detour),
      returnPoints: [...returnPoints, ...kept.reverse()].slice(-MOST_POINTS),
    });
  }

  /** Ends a detour, and keeps nothing of it. */
  drop(detour: Detour): void {
    this.store({ detours: this.without(detour) });
  }

  private forget(isDone: (point: ReturnPoint) => boolean): void {
    const { returnPoints } = this.listening;
    if (returnPoints.some(isDone)) {
      this.store({ returnPoints: returnPoints.filter((point) => !isDone(point)) });
    }
  }

  private unhear(point: ReturnPoint): void {
    this.inLesson(point, (lesson) => this.deps.progress.unhearSince(lesson, point));
  }

  private restorePlace(point: ReturnPoint): void {
    this.inLesson(point, (lesson) => this.deps.progress.restorePlace(lesson, point));
  }

  /** There is one detour of sleep at most, and one of any other kind. */
  private without({ kind }: Detour): Detour[] {
    return this.listening.detours.filter((other) => other.kind !== kind);
  }

  /** Its lesson would resume somewhere else. */
  private isLost(point: ReturnPoint): boolean {
    const recording = this.recordingOf(point.lessonId);
    const place = recording && placeIn(recording, this.deps.records.progress.find(point.lessonId));
    return Math.abs((place ?? 0) - (this.secondOf(point) ?? 0)) >= NEARBY_SEC;
  }

  private inLesson({ lessonId }: ReturnPoint, act: (lesson: Lesson) => void): void {
    const lesson = this.deps.catalog.current?.lesson(lessonId);
    if (lesson) act(lesson);
  }

  /** Points of 1.0.0 have no stamp. They take their lesson's, before listening changes it. */
  private dateOldPoints(): void {
    const date = (point: ReturnPoint) => ({
      ...point,
      stamp: point.stamp ?? this.deps.records.progress.find(point.lessonId)?.updatedAt,
    });
    const { detours, returnPoints } = this.listening;
    this.store({
      detours: detours.map((detour) => mapPoints(detour, date)),
      returnPoints: returnPoints.map(date),
    });
  }
}
