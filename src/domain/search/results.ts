import type { Mark } from '../bookmarks/mark';
import type { Catalog } from '../catalog/catalog';
import type { Book, Lesson, Section, Term, Video } from '../catalog/schema';
import { carry, currentVersion } from '../catalog/versions';
import type { Download } from '../downloads/record';
import { copyOf } from '../downloads/rules';
import type { RecordsView } from '../storage/recordsView';
import { toHit, type Hit, type PageHit, type SpokenHit } from './hits';
import type { Match } from './matching/match';
import type { Matcher } from './matching/matcher';
import type { Steps } from './steps';
import type { TextIndex } from './textIndex';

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

interface InText<Kind, Item, ItsHit> {
  kind: Kind;
  item: Item;
  /** What the learner typed. */
  query: string;
  match: Pick<Match, 'exact' | 'distance'>;
  /** Worked out only once it is shown. */
  hit(): ItsHit;
}

export type PageResult = InText<'page', Book, PageHit>;
export type SpeechResult = InText<'speech', Lesson, SpokenHit>;
export type TextResult = PageResult | SpeechResult;
export type Result = NamedResult | TextResult;

type ResultIn<Item> = Item extends Book ? PageResult : SpeechResult;

function inText<Item extends Book | Lesson>(
  item: Item,
  query: string,
  match: TextResult['match'],
  make: () => Hit,
) {
  let hit: Hit | undefined;
  const kind = 'pdfUrl' in item ? 'page' : 'speech';
  return { kind, item, query, match, hit: () => (hit ??= make()) } as ResultIn<Item>;
}

export function* findInText<Item extends Book | Lesson>(
  item: Item,
  index: TextIndex,
  matcher: Matcher,
): Steps<ResultIn<Item>[]> {
  const findings = yield* index.find(matcher);
  return findings.map((finding) =>
    inText(item, matcher.typed, finding.match, () => toHit(finding)),
  );
}

/** A download that the catalog no longer lists cannot be opened, so it is left out. */
export function* findInTexts(
  catalog: Catalog,
  indexes: readonly TextIndex[],
  matcher: Matcher,
): Steps<TextResult[]> {
  const results: TextResult[][] = [];
  for (const index of indexes) {
    const item = catalog.book(index.id) ?? catalog.lesson(index.id);
    if (item) results.push(yield* findInText(item, index, matcher));
  }
  return results.flat();
}

/** The server's hits that can be opened here, each in the version that the learner has. */
export function resultsOfHits(
  catalog: Catalog,
  hits: readonly Hit[],
  query: string,
  downloads: RecordsView<Download>,
): TextResult[] {
  return hits.flatMap((hit) => {
    const item = 'page' in hit ? catalog.book(hit.bookId) : catalog.lesson(hit.lessonId);
    if (!item) return [];
    const place = 'page' in hit ? hit.page : hit.second;
    const inUse = copyOf(downloads.get(item.id))?.path;
    const { at, fits } = carry(item, place, { version: currentVersion(item) }, inUse);
    const carried = 'page' in hit ? { ...hit, page: at } : { ...hit, second: at };
    return fits ? [inText(item, query, hit, () => carried)] : [];
  });
}
