import type { MarkedMoment } from './bookmarks/record';

/** With an end, the link plays a passage. */
export function momentLink(serverUrl: string, { lessonId, timeSec, endSec }: MarkedMoment): string {
  const end = endSec === undefined ? '' : `&end=${endSec}`;
  return `${serverUrl}/lesson/${encodeURIComponent(lessonId)}?t=${timeSec}${end}`;
}

/** A link counts the file's pages. */
export function pageLink(serverUrl: string, bookId: string, page: number): string {
  return `${serverUrl}/read/${encodeURIComponent(bookId)}?page=${page}`;
}
