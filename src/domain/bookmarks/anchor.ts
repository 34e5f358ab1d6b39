import type { Catalog } from '../catalog/catalog';
import type { Moment } from '../moment';
import { joinNotes } from './note';
import type { Bookmark, BookmarkAnchor } from './record';

export type AnchorFields = Pick<Bookmark, 'lessonId' | 'timeSec' | 'bookId' | 'page'>;

export function anchorOf({ lessonId, timeSec, bookId, page }: AnchorFields): BookmarkAnchor {
  return {
    moment: lessonId === null || timeSec === null ? undefined : { lessonId, timeSec },
    page: bookId === null || page === null ? undefined : { bookId, page },
  };
}

export function anchorFields({ moment, page }: BookmarkAnchor): AnchorFields {
  return {
    lessonId: moment?.lessonId ?? null,
    timeSec: moment?.timeSec ?? null,
    bookId: page?.bookId ?? null,
    page: page?.page ?? null,
  };
}

/** Two bookmarks are the same only if lesson, second, book and page all match. */
export function anchorKey({ lessonId, timeSec, bookId, page }: AnchorFields): string {
  return JSON.stringify([lessonId, timeSec, bookId, page]);
}

/** The whole second that the clock shows, no later than `lastSec`. */
export function wholeMoment({ lessonId, timeSec }: Moment, lastSec = Infinity): Moment {
  return { lessonId, timeSec: Math.min(Math.max(0, Math.floor(timeSec) || 0), lastSec) };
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
      lesson: found?.lesson.title ?? kept.lesson,
    }),
    ...(bookId !== null && { book: catalog?.book(bookId)?.title ?? kept.book }),
  };
}

/** One bookmark out of two at the same place. */
export function absorb(kept: Bookmark, other: Bookmark): Bookmark {
  return {
    ...kept,
    note: joinNotes(kept.note, other.note),
    titles: { ...other.titles, ...kept.titles },
    createdAt: kept.createdAt < other.createdAt ? kept.createdAt : other.createdAt,
    updatedAt: kept.updatedAt > other.updatedAt ? kept.updatedAt : other.updatedAt,
  };
}
