import { groupBy } from '@/core/groupBy';

import type { Mark } from '../bookmarks/mark';
import type { Catalog } from '../catalog/catalog';
import type { Book, Lesson, Section, Term, Video } from '../catalog/schema';
import { toHit, type Finding, type Hit } from './hits';
import type { Match } from './matching/match';

/** Something that a person wrote and the device holds, with the text that is searched. */
export type Entry = { text: string } & (
  | { kind: 'note'; item: Mark }
  | { kind: 'section'; item: Section }
  | { kind: 'lesson'; item: Lesson }
  | { kind: 'video'; item: Video }
  | { kind: 'book'; item: Book }
  | { kind: 'term'; item: Term }
);

export type NamedResult = Entry & { match: Match };

/** Inside a book or a lesson. Its hit is worked out only once it is shown. */
export interface TextResult {
  kind: 'page' | 'speech';
  item: Book | Lesson;
  match: Pick<Match, 'exact' | 'distance'>;
  hit(): Hit;
}

export type Result = NamedResult | TextResult;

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

/** Undefined for what the catalog on this device does not have. */
function textResult(
  catalog: Catalog,
  id: string,
  isPage: boolean,
  rest: Pick<TextResult, 'match' | 'hit'>,
): TextResult[] {
  const item = isPage ? catalog.book(id) : catalog.lesson(id);
  return item ? [{ kind: isPage ? 'page' : 'speech', item, ...rest }] : [];
}

export function resultsOfFindings(catalog: Catalog, findings: readonly Finding[]): TextResult[] {
  return findings.flatMap((finding) => {
    let hit: Hit | undefined;
    const rest = { match: finding.match, hit: () => (hit ??= toHit(finding)) };
    return textResult(catalog, finding.id, 'page' in finding.passage, rest);
  });
}

export function resultsOfHits(catalog: Catalog, hits: readonly Hit[]): TextResult[] {
  return hits.flatMap((hit) =>
    textResult(catalog, 'page' in hit ? hit.bookId : hit.lessonId, 'page' in hit, {
      match: hit,
      hit: () => hit,
    }),
  );
}

/** The series that a result belongs to, if any. */
export function sectionIdOf(catalog: Catalog, result: Result): string | undefined {
  const ofLesson = (id?: string | null) => catalog.lesson(id ?? '')?.sectionId;
  const ofBook = (book?: Book) => book?.sectionId ?? ofLesson(book?.lessonId);
  const { item } = result;
  if (result.kind === 'section') return item.id;
  if (result.kind === 'note') {
    return ofLesson(result.item.lessonId) ?? ofBook(catalog.book(result.item.bookId ?? ''));
  }
  return 'pdfUrl' in item ? ofBook(item) : 'audioUrl' in item ? item.sectionId : undefined;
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
