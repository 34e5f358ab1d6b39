import type { BookOutline } from './bookFiles';

export type Chapter = BookOutline['chapters'][number];

/** The entry that begins nearest before a page: the last of those that share a page. */
export function chapterAt(chapters: readonly Chapter[], page: number): Chapter | undefined {
  let current: Chapter | undefined;
  for (const chapter of chapters) {
    if (page > (chapter.lastPage ?? page)) continue;
    if (chapter.page <= page && chapter.page >= (current?.page ?? 0)) current = chapter;
  }
  return current;
}
