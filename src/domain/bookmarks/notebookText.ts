import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';

import type { OutgoingDocument } from '../backup/documents';
import { anchorOf } from './anchor';
import type { NotebookGroup } from './notebook';
import type { Bookmark } from './record';

const words = strings.bookmarks;
/** Without it, some phones' viewers take Arabic for Latin-1. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The notebook as plain text, with a link to each moment and page. */
export function notebookDocument(
  groups: readonly NotebookGroup[],
  serverUrl: string,
): OutgoingDocument {
  const blocks = groups.flatMap(({ heading, section, title, bookmarks }, i) => [
    ...(groups[i - 1]?.heading === heading ? [] : [`══ ${heading} ══`]),
    `■ ${[title, section].filter(Boolean).join(' · ')}`,
    ...bookmarks.map((bookmark) => describe(bookmark, serverUrl)),
  ]);
  const caption = `${words.title} · ${strings.appName}`;
  return {
    name: `${words.title}.txt`,
    mimeType: 'text/plain',
    content: `${BYTE_ORDER_MARK}${[caption, ...blocks].join('\n\n')}\n`,
  };
}

/** Each link has a line to itself, so that no Arabic runs into it. */
function describe(bookmark: Bookmark, serverUrl: string): string {
  const { moment, page } = anchorOf(bookmark);
  const place = [
    moment && formatClock(moment.timeSec),
    moment && page && bookmark.titles.book,
    page && words.page(page.page),
  ];
  return [
    `• ${place.filter(Boolean).join(' · ')}`,
    bookmark.note.trim(),
    moment && `${serverUrl}/lesson/${encodeURIComponent(moment.lessonId)}?t=${moment.timeSec}`,
    page && `${serverUrl}/read/${encodeURIComponent(page.bookId)}?page=${page.page}`,
  ]
    .filter(Boolean)
    .join('\n');
}
