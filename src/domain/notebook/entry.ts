import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';

import { anchorOf } from '../bookmarks/anchor';
import type { Mark } from '../bookmarks/mark';
import { kindOf, type MarkedMoment } from '../bookmarks/record';
import { momentLink, pageLink } from '../links';

const words = strings.bookmarks;

/** A mark as it leaves the app, in a text or a booklet. */
export interface Entry {
  note: string;
  /** Left out for the default kind. */
  kind?: string;
  time?: string;
  /** «صفحة 37», by the printed number, or else saying that it is the file's. */
  page?: string;
  /** Says that it was made on an earlier version, where no shift fits. */
  caution?: string;
  titles: Mark['titles'];
  links: string[];
}

/** «4:32», or for a passage «4:32–4:58». */
export function formatMoment({ timeSec, endSec }: MarkedMoment): string {
  return [timeSec, ...(endSec === undefined ? [] : [endSec])].map(formatClock).join('–');
}

export function kindLabel(mark: Mark): string | undefined {
  const kind = kindOf(mark);
  if (kind === 'question' && mark.answered) return words.answeredQuestion;
  return kind === 'benefit' ? undefined : words.kinds[kind];
}

export function cautionOf({ momentIsEarlier, pageIsEarlier }: Mark): string | undefined {
  if (momentIsEarlier) return words.earlierRecording;
  return pageIsEarlier ? words.earlierBook : undefined;
}

/** `mark` must be in the versions that are published, since a link is never shifted. */
export function entryOf(mark: Mark, printedPage: string | undefined, serverUrl: string): Entry {
  const { moment, page } = anchorOf(mark);
  const links = [
    moment && momentLink(serverUrl, moment),
    page && pageLink(serverUrl, page.bookId, page.page),
  ];
  return {
    note: mark.note.trim(),
    kind: kindLabel(mark),
    time: moment && formatMoment(moment),
    page: page && strings.reader.page(printedPage ?? strings.reader.ofFile(page.page)),
    caution: cautionOf(mark),
    titles: mark.titles,
    links: links.flatMap((link) => link ?? []),
  };
}
