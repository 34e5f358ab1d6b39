import { createHash } from 'node:crypto';

import { foldArabic } from '@/core/text/fold';
import type { CatalogKind } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import type { Placed, Source, SourceFile, SourceTerm } from '../folder/source';
import { lessonsOf, sectionsOf } from '../folder/source';
import { matchFiles, matchFolders, type Known, type Origin } from './matching';

export interface Identity {
  item: SourceItem;
  kind: CatalogKind;
  id: string;
  origin: Origin;
  /** What the catalog has under this id, published or removed. */
  row?: ItemRow;
}

export type SourceItem = Placed | SourceTerm;

const digest = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 16);

export function originOf(row: Pick<ItemRow, 'origin'>): Origin {
  return JSON.parse(row.origin) as Origin;
}

/** Learners' progress hangs on ids, so every item that can be recognised keeps the one it had. */
export class Identities {
  private readonly identities = new Map<SourceItem, Identity>();

  constructor(
    source: Source,
    hashOf: (file: SourceFile) => string,
    private readonly earlier: ItemRow[],
    /** For a file that is known by its sound or its pages, the hash that it had. */
    private readonly formerHashes = new Map<string, string>(),
  ) {
    const origin = ({ shown, name, title }: Placed, files: SourceFile[], parent?: Placed) => ({
      shown,
      parent: parent ? this.of(parent).id : '',
      name,
      title,
      contents: files.map(hashOf),
    });
    const { tracks, books, videos, terms } = source;

    this.assign(
      'track',
      tracks.map((track) => [track, origin(track, lessonsOf({ tracks: [track] }))]),
    );
    this.assign(
      'section',
      tracks.flatMap((track) =>
        track.sections.map((it) => [it, origin(it, it.lessons, track)] as const),
      ),
    );
    this.assign(
      'lesson',
      sectionsOf(source).flatMap((at) =>
        at.lessons.map((it) => [it, origin(it, [it], at)] as const),
      ),
    );
    this.assign(
      'book',
      books.map((book) => {
        // A transcript's place is its lesson, under whatever name.
        const placed = book.lesson ? { ...book, name: '' } : book;
        return [book, origin(placed, [book], book.lesson ?? book.section)];
      }),
    );
    this.assign(
      'video',
      videos.map((video) => [video, origin(video, [video])]),
    );
    this.assign(
      'term',
      terms.map((term) => [term, termOrigin(term)]),
    );
  }

  of(item: SourceItem): Identity {
    const identity = this.identities.get(item);
    if (!identity) throw new Error('An item was used before it had an id.');
    return identity;
  }

  all(): Identity[] {
    return [...this.identities.values()];
  }

  private assign(kind: CatalogKind, items: (readonly [SourceItem, Origin])[]): void {
    const rows = new Map(this.earlier.filter((it) => it.kind === kind).map((it) => [it.id, it]));
    const known = [...rows.values()].map((row): Known => ({
      ...originOf(row),
      id: row.id,
      removed: row.fields === null,
    }));
    const recognisable = items.map(([, origin]) => ({
      ...origin,
      contents: origin.contents.map((hash) => this.formerHashes.get(hash) ?? hash),
    }));
    const match = kind === 'track' || kind === 'section' ? matchFolders : matchFiles;
    const pairs = match(recognisable, known);
    const newId = createIdMaker(kind, new Set(rows.keys()));
    items.forEach(([item, origin], index) => {
      const id = pairs.get(recognisable[index]!)?.id ?? newId(origin);
      this.identities.set(item, { item, kind, id, origin, row: rows.get(id) });
    });
  }
}

/** A term is known by its wording, and once that is corrected, by its definition. */
function termOrigin({ term, definition }: SourceTerm): Origin {
  const title = foldArabic(term);
  return { shown: term, parent: '', name: digest(definition), title, contents: [term] };
}

/** Ids from content, so that a rebuilt server gives the same ones. Copies are numbered. */
function createIdMaker(kind: CatalogKind, used: Set<string>): (origin: Origin) => string {
  const copies = new Map<string, number>();
  return ({ contents, name }) => {
    const seed = contents[0] ?? name;
    for (let copy = copies.get(seed) ?? 0; ; copy++) {
      const id = digest(`${kind}/${copy}/${seed}`);
      if (used.has(id)) continue;
      used.add(id);
      copies.set(seed, copy + 1);
      return id;
    }
  };
}
