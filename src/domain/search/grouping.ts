import { groupBy } from '@/core/groupBy';

import type { Catalog } from '../catalog/catalog';
import type { Book, Section } from '../catalog/schema';
import type { Result } from './results';

/** In the order in which they are shown, with the filter that each comes under. */
const GROUPS = {
  notes: { kinds: ['note'], filter: 'notes' },
  lessons: { kinds: ['section', 'lesson', 'video'], filter: 'lessons' },
  books: { kinds: ['book'], filter: 'books' },
  pages: { kinds: ['page'], filter: 'books' },
  speech: { kinds: ['speech'], filter: 'lessons' },
  terms: { kinds: ['term'], filter: 'terms' },
} as const satisfies Record<string, { kinds: Result['kind'][]; filter: string }>;

export type GroupName = keyof typeof GROUPS;
export type KindFilter = (typeof GROUPS)[GroupName]['filter'];

export interface Narrowing {
  kind?: KindFilter;
  sectionId?: string;
}

export interface ResultGroup {
  name: GroupName;
  results: Result[];
}

function sectionIdOf(catalog: Catalog, { kind, item }: Result): string | undefined {
  const ofLesson = (id?: string | null) => catalog.lesson(id ?? '')?.sectionId;
  const ofBook = (book?: Book) => book?.sectionId ?? ofLesson(book?.lessonId);
  if (kind === 'section') return item.id;
  if (kind === 'note') return ofLesson(item.lessonId) ?? ofBook(catalog.book(item.bookId ?? ''));
  return 'pdfUrl' in item ? ofBook(item) : 'audioUrl' in item ? item.sectionId : undefined;
}

/** The series that have results, and the one that is chosen, in the catalog's order. */
export function seriesAmong(
  catalog: Catalog,
  results: readonly Result[],
  chosenId?: string,
): Section[] {
  const ids = new Set(results.map((result) => sectionIdOf(catalog, result))).add(chosenId);
  return catalog.tracks.flatMap(({ id }) => catalog.sectionsOf(id)).filter(({ id }) => ids.has(id));
}

/** Best first within each group, and a group with nothing exact after those that have something. */
export function groupResults(
  catalog: Catalog,
  results: readonly Result[],
  { kind, sectionId }: Narrowing,
): ResultGroup[] {
  const byKind = groupBy(
    sectionId ? results.filter((result) => sectionIdOf(catalog, result) === sectionId) : results,
    (result) => result.kind,
  );
  const hasExact = ({ results: [best] }: ResultGroup) => Number(best?.match.exact);
  return (Object.keys(GROUPS) as GroupName[])
    .filter((name) => !kind || GROUPS[name].filter === kind)
    .map((name) => ({
      name,
      results: GROUPS[name].kinds
        .flatMap((each) => byKind.get(each) ?? [])
        .sort((a, b) => a.match.distance - b.match.distance),
    }))
    .filter((group) => group.results.length > 0)
    .sort((a, b) => hasExact(b) - hasExact(a));
}
