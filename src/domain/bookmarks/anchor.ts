import { clamp, toTenth } from '@/core/numbers';

import type { Catalog } from '../catalog/catalog';
import type { Bookmark, BookmarkAnchor, MarkedMoment, MarkedPage } from './record';

export const SHORTEST_PASSAGE_SEC = 1;

export type AnchorFields = MomentFields & PageFields;
type MomentFields = Pick<Bookmark, 'lessonId' | 'timeSec' | 'endSec' | 'lessonVersion'>;
type PageFields = Pick<Bookmark, 'bookId' | 'page' | 'area' | 'bookVersion'>;

export function anchorOf(fields: AnchorFields): BookmarkAnchor {
  const { lessonId, timeSec, endSec, lessonVersion, bookId, page, area, bookVersion } = fields;
  return {
    moment:
      lessonId === null || timeSec === null
        ? undefined
        : { lessonId, timeSec, endSec, version: lessonVersion },
    page:
      bookId === null || page === null ? undefined : { bookId, page, area, version: bookVersion },
  };
}

export function momentFields(moment: MarkedMoment | undefined): MomentFields {
  return {
    lessonId: moment?.lessonId ?? null,
    timeSec: moment?.timeSec ?? null,
    endSec: moment?.endSec,
    lessonVersion: moment?.version,
  };
}

export function pageFields(page: MarkedPage | undefined): PageFields {
  return {
    bookId: page?.bookId ?? null,
    page: page?.page ?? null,
    area: page?.area?.length ? page.area : undefined,
    bookVersion: page?.version,
  };
}

/** A plain mark takes the whole second that the clock shows. Nothing lies past `lastSec`. */
export function fitMoment(moment: MarkedMoment, lastSec = Number.MAX_SAFE_INTEGER): MarkedMoment {
  const within = (sec: number) => clamp(toTenth(sec) || 0, 0, lastSec);
  const [timeSec, endSec] = [within(moment.timeSec), within(moment.endSec ?? 0)];
  return toTenth(endSec - timeSec) >= SHORTEST_PASSAGE_SEC
    ? { ...moment, timeSec, endSec }
    : { ...moment, timeSec: within(Math.floor(moment.timeSec)), endSec: undefined };
}

/** The catalog's titles for a place, or those kept where it no longer has the lesson or book. */
export function titlesOf(
  { lessonId, bookId }: AnchorFields,
  catalog: Catalog | undefined,
  kept: Bookmark['titles'] = {},
): Bookmark['titles'] {
  const found = lessonId === null ? undefined : catalog?.locate(lessonId);
  return {
    ...(lessonId !== null && {
      track: found?.track.title ?? kept.track,
      section: found?.section.title ?? kept.section,
      teacher: found ? found.section.teacher : kept.teacher,
      lesson: found?.lesson.title ?? kept.lesson,
    }),
    ...(bookId !== null && { book: catalog?.book(bookId)?.title ?? kept.book }),
  };
}
