import { groupBy } from '@/core/groupBy';

import type { ItemRow } from '../../db/catalogFile';
import type { Revision } from '../../db/reviseCatalog';
import { sortByFile, type Finding } from '../findings';
import { lessonsOf, sectionsOf, type Placed, type Source } from '../folder/source';
import { originOf } from '../ids/identities';
import { formatCount } from '../limits';
import { fileNameOf } from '../names/fileName';

export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** A heading with its lines under it and an empty line after, or nothing if there are no lines. */
export function block(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [heading, ...lines.map((line) => `  ${line}`), ''];
}

export function findingLines(heading: string, findings: Finding[]): string[] {
  return block(
    heading,
    sortByFile(findings).map(({ file, cause }) => `${file}: ${cause}`),
  );
}

/** The catalog as learners will see it. */
export function orderLines(source: Source): string[] {
  const booksOf = groupBy(source.books, (book): Placed | undefined => book.lesson ?? book.section);
  const tracks = numbered(source.tracks, ({ sections }) =>
    numbered(sections, (section) => [
      ...numbered(section.lessons, (lesson) => (booksOf.has(lesson) ? ['with a transcript'] : [])),
      ...(booksOf.get(section) ?? []).map(({ title }) => `text: ${title}`),
    ]),
  );
  return [
    ...block('Tracks:', tracks),
    ...block('Books:', numbered(booksOf.get(undefined) ?? [])),
    ...block('Videos:', numbered(source.videos)),
  ];
}

function numbered<T extends Placed>(items: T[], under: (item: T) => string[] = () => []): string[] {
  const byTitle = groupBy(items, ({ title }) => title);
  return items.flatMap((item, index) => {
    // Where siblings share a title, only the file's name shows that the order is right.
    const hint = byTitle.get(item.title)?.length === 1 ? '' : `  (${fileNameOf(item.shown)})`;
    return [`${index + 1}. ${item.title}${hint}`, ...under(item).map((line) => `   ${line}`)];
  });
}

export function removalLines(heading: string, rows: ItemRow[]): string[] {
  return block(
    heading,
    rows.map((row) => `${row.kind}: ${originOf(row).shown}`),
  );
}

/** A purge lists each file, for a script to evict. Otherwise a folder of pages is one line. */
export function deletionLines(urls: string[], purge?: boolean): string[] {
  // The search index is withdrawn by most publishes, and nobody ever fetched it.
  const fetched = urls.filter((url) => !url.endsWith('.db'));
  const folded = fetched.map((url) => url.replace(/^(\/media\/[^/]+\/).+/, '$1*'));
  return block(
    'Deleted. Evict these from any cache or CDN:',
    purge ? fetched : [...new Set(folded)],
  );
}

export function contentsLine(source: Source): string {
  const transcripts = source.books.filter((book) => book.lesson).length;
  return [
    counted(source.tracks.length, 'track'),
    counted(sectionsOf(source).length, 'section'),
    counted(lessonsOf(source).length, 'lesson'),
    counted(source.books.length - transcripts, 'book'),
    counted(transcripts, 'transcript'),
    counted(source.videos.length, 'video'),
    counted(source.terms.length, 'term'),
  ].join(', ');
}

export function changesLine({ added, updated, removed }: Revision): string {
  if (added + updated + removed === 0) return 'Nothing had changed.';
  const [a, u, r] = [added, updated, removed].map(formatCount);
  return `${a} added, ${u} changed, ${r} removed.`;
}
