import type { Catalog } from '../catalog/catalog';
import type { ReturnPoint } from '../progress/record';
import type { Detour, Listening } from './record';

export interface Offer {
  point: ReturnPoint;
  /** The detour that taking it undoes. A point left by an earlier one has none. */
  detour?: Detour;
}

export const pointsOf = ({ from, touched }: Detour): ReturnPoint[] => [from, ...touched];

/** Whether a lesson comes after another in the same track. */
export function comesAfter(catalog: Catalog, lessonId: string, otherId: string | null): boolean {
  const track = catalog.locate(lessonId)?.track;
  const ids = track ? catalog.lessonsOfTrack(track.id).map(({ id }) => id) : [];
  return otherId !== null && ids.slice(0, ids.indexOf(lessonId)).includes(otherId);
}

/**
 * The way back that the player offers: where the detour began or, failing that, a place left
 * earlier in this lesson or further on in its track.
 */
export function offerOf(listening: Listening, catalog: Catalog | undefined): Offer | undefined {
  if (!catalog) return undefined;
  const { lessonId, detours, returnPoints } = listening;
  const detour = detours.filter(({ from }) => catalog.lesson(from.lessonId)).pop();
  if (detour) return { point: detour.from, detour };
  const point =
    returnPoints.filter((here) => here.lessonId === lessonId).pop() ??
    returnPoints.filter((ahead) => comesAfter(catalog, ahead.lessonId, lessonId)).pop();
  return point && { point };
}

/** Notes a lesson as it was before the detour first touched it. */
export function touch(detour: Detour, point: ReturnPoint): Detour {
  const known = pointsOf(detour).some(({ lessonId }) => lessonId === point.lessonId);
  return known ? detour : { ...detour, touched: [...detour.touched, point] };
}

export function markVisited(detour: Detour, lessonId: string, visited: boolean): Detour {
  return mapPoints(detour, (point) =>
    point.lessonId === lessonId ? { ...point, visited } : point,
  );
}

export function mapPoints(detour: Detour, map: (point: ReturnPoint) => ReturnPoint): Detour {
  return { ...detour, from: map(detour.from), touched: detour.touched.map(map) };
}
