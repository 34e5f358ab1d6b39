import { toTenth } from '@/core/numbers';

import type { Catalog } from '../catalog/catalog';
import type { Book, Lesson } from '../catalog/schema';
import { carry, currentVersion, type Version } from '../catalog/versions';
import type { Bookmark } from './record';

/**
 * A bookmark as it is shown and played: its seconds and page are those of the versions in use.
 * It is never stored.
 */
export interface Mark extends Bookmark {
  /** No shift fits its second, or its page: it was made on an earlier version. */
  momentIsEarlier?: boolean;
  pageIsEarlier?: boolean;
}

export type VersionInUse = (item: Lesson | Book) => Version;

/** Gives the bookmark itself where its lesson and book have never changed. */
export function markOf(
  bookmark: Bookmark,
  catalog: Catalog | undefined,
  inUse: VersionInUse = currentVersion,
): Mark {
  const lesson = catalog?.lesson(bookmark.lessonId ?? '');
  const book = catalog?.book(bookmark.bookId ?? '');
  if (!lesson?.earlier && !book?.earlier) return bookmark;
  return {
    ...bookmark,
    ...(lesson?.earlier && carryMoment(bookmark, lesson, inUse(lesson))),
    ...(book?.earlier && carryPage(bookmark, book, inUse(book))),
  };
}

/** Two marks are the same only if lesson, second, end, book, page and area all match. */
export function placeKey(mark: Mark): string {
  const { id, lessonId, timeSec, endSec, bookId, page, area } = mark;
  // Where no shift fits, the place shown is only the nearest, and several may share it.
  if (mark.momentIsEarlier || mark.pageIsEarlier) return id;
  const boxes = area?.map(({ x, y, width, height }) => [x, y, width, height]);
  return JSON.stringify([lessonId, timeSec, endSec, bookId, page, boxes]);
}

function carryMoment(bookmark: Bookmark, lesson: Lesson, to: Version): Partial<Mark> {
  const madeOn = { version: bookmark.lessonVersion, stamp: bookmark.createdAt };
  const start = carry(lesson, bookmark.timeSec ?? 0, madeOn, to);
  const end = bookmark.endSec === undefined ? start : carry(lesson, bookmark.endSec, madeOn, to);
  const [timeSec, endSec] = [toTenth(start.at), toTenth(end.at)];
  return {
    timeSec,
    endSec: endSec > timeSec ? endSec : undefined,
    lessonVersion: to,
    momentIsEarlier: !start.fits || !end.fits,
  };
}

function carryPage(bookmark: Bookmark, book: Book, to: Version): Partial<Mark> {
  const madeOn = { version: bookmark.bookVersion, stamp: bookmark.createdAt };
  const { at, fits } = carry(book, bookmark.page ?? 1, madeOn, to);
  // On another page the same boxes would quote other words.
  return {
    page: at,
    area: fits ? bookmark.area : undefined,
    bookVersion: to,
    pageIsEarlier: !fits,
  };
}
