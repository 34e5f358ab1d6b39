import { spell } from '@/core/text/spelling';

import type { Mark } from '../bookmarks/mark';
import type { Catalog } from '../catalog/catalog';
import type { Term } from '../catalog/schema';
import { copyOf, inQueueOrder } from '../downloads/rules';
import type { Download } from '../downloads/record';
import type { Matcher } from './matching/matcher';
import { urlsOf, type TextSource } from './passages/readPassages';
import type { Entry, NamedResult } from './results';
import type { Steps } from './steps';

const ENTRIES_A_STEP = 25;

const titled = (title: string, name?: string) => (name ? `${title} · ${name}` : title);

/** The notes and names that the device holds. */
export function entriesOf(catalog: Catalog, marks: Iterable<Mark>, terms: Iterable<Term>): Entry[] {
  const sections = catalog.tracks.flatMap(({ id }) => catalog.sectionsOf(id));
  const lessons = catalog.tracks.flatMap(({ id }) => catalog.lessonsOfTrack(id));
  return [
    ...[...marks].map((item): Entry => ({ kind: 'note', item, text: item.note })),
    ...sections.map((item): Entry => ({
      kind: 'section',
      item,
      text: titled(item.title, item.teacher),
    })),
    ...lessons.map((item): Entry => ({ kind: 'lesson', item, text: item.title })),
    ...catalog.videos.map((item): Entry => ({ kind: 'video', item, text: item.title })),
    ...catalog.books.map((item): Entry => ({
      kind: 'book',
      item,
      text: titled(item.title, item.author),
    })),
    ...[...terms].map((item): Entry => ({ kind: 'term', item, text: item.term })),
  ];
}

/** By the item, which is replaced whenever it changes. */
const spellings = new WeakMap<object, string>();

function matchEntry(entry: Entry, matcher: Matcher) {
  let spelled = spellings.get(entry.item);
  if (spelled === undefined) spellings.set(entry.item, (spelled = spell(entry.text)));
  return matcher.inWriting(spelled);
}

export function* findEntries(entries: readonly Entry[], matcher: Matcher): Steps<NamedResult[]> {
  const results: NamedResult[] = [];
  for (const [n, entry] of entries.entries()) {
    const match = matchEntry(entry, matcher);
    if (match) results.push({ ...entry, match });
    if (n % ENTRIES_A_STEP === 0) yield;
  }
  return results;
}

/** A thousand scanned pages take about 40 MB while they are being searched. */
const MOST_PAGES_AT_ONCE = 5000;
const PAGES_IN_A_LESSON = 10;

/**
 * The downloaded books and lessons that have words, as they were downloaded. The latest are
 * `searched`, and any that would take more memory than a phone can spare are `unsearched`.
 */
export function textsOnDevice(downloads: Iterable<Download>) {
  const [searched, unsearched]: [TextSource[], TextSource[]] = [[], []];
  let pages = 0;
  for (const download of inQueueOrder([...downloads]).reverse()) {
    const copy = copyOf(download);
    const source = copy?.book ?? { id: download.itemId, ...copy?.lessonFiles };
    if (urlsOf(source) === '') continue;
    const size = copy?.book?.pages ?? PAGES_IN_A_LESSON;
    const fits = pages + size <= MOST_PAGES_AT_ONCE;
    (fits ? searched : unsearched).push(source);
    if (fits) pages += size;
  }
  return { searched, unsearched };
}

/** How many books and lessons have words that only the server can search. */
export function textsLeftOut({ books, items }: Catalog, onDevice: ReadonlySet<string>) {
  const count = (sources: Iterable<TextSource>) =>
    [...sources].filter((source) => !onDevice.has(source.id) && urlsOf(source) !== '').length;
  return { books: count(books), lessons: count(items.lessons.values()) };
}
