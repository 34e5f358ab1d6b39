import { strings } from '@/core/strings';

import type { OutgoingDocument } from '../backup/documents';
import type { Mark } from '../bookmarks/mark';
import type { NotebookGroup } from './arrange';
import type { Entry } from './entry';

const words = strings.bookmarks;
/** Without it, some phones' viewers take Arabic for Latin-1. */
const BYTE_ORDER_MARK = '\uFEFF';

type Parts = (string | undefined)[];
const dotted = (parts: Parts) => parts.filter(Boolean).join(' · ');
const lines = (parts: Parts) => parts.filter(Boolean).join('\n');
const taughtBy = (teacher?: string) => teacher && words.teacher(teacher);

/** The notebook as plain text, with a link to each moment and page. */
export function notebookDocument(
  groups: readonly NotebookGroup[],
  entryOf: (mark: Mark) => Entry,
): OutgoingDocument {
  const blocks = groups.flatMap(({ heading, section, teacher, title, marks }, i) => [
    ...(groups[i - 1]?.heading === heading ? [] : [`══ ${heading} ══`]),
    `■ ${dotted([title, section, taughtBy(teacher)])}`,
    ...marks.map(entryOf).map(listed),
  ]);
  return {
    name: `${words.title}.txt`,
    mimeType: 'text/plain',
    content: `${BYTE_ORDER_MARK}${[dotted([words.title, strings.appName]), ...blocks].join('\n\n')}\n`,
  };
}

/** One mark as a message. The note is the learner's, so the teacher is named only as its source. */
export function markMessage({ note, time, page, titles, caution, links }: Entry): string {
  return lines([
    note && `${note}\n`,
    time && dotted([words.fromLesson(titles.lesson ?? words.untitled), time]),
    time && dotted([titles.section, taughtBy(titles.teacher)]),
    page && dotted([titles.book, page]),
    caution,
    ...links,
  ]);
}

/** Each link has a line to itself, so that no Arabic runs into it. */
function listed({ note, kind, time, page, titles, caution, links }: Entry): string {
  const place = dotted([time, time && page && titles.book, page, kind, caution]);
  return lines([`• ${place}`, note, ...links]);
}
