import { addTo, groupBy } from '@/core/groupBy';
import type { EarlierVersion } from '@/domain/catalog/schema';

/**
 * For each catalog field that is made from something beside the item's own file, a fingerprint of what
 * it is made from. By these a dry run names changes whose results it does not make.
 */
export type Companions = Record<string, string>;

/** With the content hash of the file that it was made from. */
export type RecordedVersion = EarlierVersion & { source: string };

/** How an item is known again at the next publish. It is stored in the catalog, as JSON. */
export interface Origin {
  /** What a list of removals calls it. */
  shown: string;
  /** The id of what it lies in. With `name`, this is its place. */
  parent: string;
  name: string;
  title: string;
  /** A file's content hash, or those of a folder's lessons. */
  contents: string[];
  earlier?: RecordedVersion[];
  companions?: Companions;
}

export interface Known extends Origin {
  id: string;
  removed: boolean;
}

/** Pairs today's items with earlier ones, in passes that go from strong evidence to weak. */
class Matching {
  readonly pairs = new Map<Origin, Known>();
  private readonly taken = new Set<Known>();

  constructor(private readonly current: Origin[]) {}

  /** Pairs the unpaired items whose keys are equal, in order. */
  byKey(known: Known[], keyOf: (origin: Origin) => string | undefined): void {
    const free = groupBy(known.filter((old) => !this.taken.has(old)).reverse(), keyOf);
    free.delete(undefined);
    for (const item of this.current) {
      const old = this.pairs.has(item) ? undefined : free.get(keyOf(item))?.pop();
      if (old) this.pair(item, old);
    }
  }

  byPlace(known: Known[]): void {
    this.byKey(known, pathOf);
    // A new number alone is the same place, unless siblings share the title and only it tells.
    const repeated = new Set(
      [known, this.current].flatMap((origins) =>
        [...groupBy(origins, titledPlaceOf)].flatMap(([key, same]) => (same.length > 1 ? key : [])),
      ),
    );
    this.byKey(known, (it) => (repeated.has(titledPlaceOf(it)) ? undefined : titledPlaceOf(it)));
  }

  pair(item: Origin, old: Known): void {
    if (this.pairs.has(item) || this.taken.has(old)) return;
    this.pairs.set(item, old);
    this.taken.add(old);
  }
}

const pathOf = ({ parent, name }: Origin) => `${parent}/${name}`;
const titledPlaceOf = ({ parent, title }: Origin) => `${parent}/${title}`;
const published = (known: Known[]) => known.filter((old) => !old.removed);

/** Among identical files, the one that has moved least keeps the id. */
const TIE_BREAKERS: ((origin: Origin) => string)[] = [
  pathOf,
  titledPlaceOf,
  ({ parent }) => parent,
  ({ name }) => name,
  ({ title }) => title,
  () => '',
];

/** By content (a removed file that is put back is known too), then by place. */
export function matchFiles(current: Origin[], known: Known[]): Map<Origin, Known> {
  const matching = new Matching(current);
  for (const group of [published(known), known.filter((old) => old.removed)]) {
    for (const tieBreaker of TIE_BREAKERS) {
      matching.byKey(group, (origin) => `${origin.contents[0]}/${tieBreaker(origin)}`);
    }
  }
  matching.byPlace(published(known));
  return matching.pairs;
}

/** Every pair of folders that hold the same recordings, the most alike first. */
function overlapsOf(current: Origin[], known: Known[]) {
  const holders = new Map<string, Known[]>();
  for (const old of known) for (const hash of new Set(old.contents)) addTo(holders, hash, old);

  const overlaps = current.flatMap((item) => {
    const shared = [...new Set(item.contents)].flatMap((hash) => {
      const olds = holders.get(hash) ?? [];
      const rivals = published(olds).length;
      return olds.map((old) => ({ old, onlyThere: !old.removed && rivals === 1 }));
    });
    return [...groupBy(shared, ({ old }) => old)].map(([old, hits]) => ({
      item,
      old,
      count: hits.length,
      isMost: hits.length * 2 > new Set(old.contents).size,
      // An opening that every section shares says nothing of which section this is.
      isOwn: hits.some((hit) => hit.onlyThere),
      likeness: Number(pathOf(item) === pathOf(old)) + Number(item.title === old.title),
    }));
  });
  return overlaps.sort(
    (a, b) =>
      Number(a.old.removed) - Number(b.old.removed) || b.count - a.count || b.likeness - a.likeness,
  );
}

/** A track or section is known by the recordings in it, then by its place. */
export function matchFolders(current: Origin[], known: Known[]): Map<Origin, Known> {
  const matching = new Matching(current);
  const overlaps = overlapsOf(current, known);
  const pairWhere = (test: (overlap: (typeof overlaps)[number]) => boolean) =>
    overlaps.filter(test).forEach(({ item, old }) => matching.pair(item, old));

  // A folder that was split stays itself, however much moved out of it.
  pairWhere(({ item, old, isOwn }) => isOwn && titledPlaceOf(item) === titledPlaceOf(old));
  pairWhere(({ old, isMost }) => isMost && !old.removed);
  matching.byPlace(published(known));
  pairWhere(({ old, isMost }) => isMost || !old.removed);
  return matching.pairs;
}
