import type { Book, Lesson, Video } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { lessonsOf, type Source, type SourceFile } from '../folder/source';
import { originOf, type Identities } from '../ids/identities';
import { inspectMedia } from '../media/checks';
import type { StageContext } from '../pipeline/stage';
import type { Comparisons } from './movedEdits';
import type { Compared } from './soundComparisons';

/** Another file under an id that is published. */
export interface Replacement extends Compared {
  row: ItemRow;
  /** In seconds or pages. */
  oldLength: number;
}

/** By the item's id. */
export type Replacements = Map<string, Replacement>;

/** Compares each file with the one that it replaces. Writes nothing. */
export async function findReplacements(
  source: Source,
  ids: Identities,
  { sounds, books }: Comparisons,
  { hashes, findings, limit }: StageContext,
): Promise<Replacements> {
  const replacements: Replacements = new Map();

  function each<Item extends Lesson | Book | Video>(
    files: SourceFile[],
    compare: (file: SourceFile, old: Item) => Promise<Compared>,
  ) {
    return files.map(async (file) => {
      const { id, row } = ids.of(file);
      if (!row?.fields || originOf(row).contents[0] === hashes.of(file)) return;
      const old = JSON.parse(row.fields) as Item;
      const compared = await findings.attempt(file.shown, () => limit(compare, file, old));
      const oldLength = 'pages' in old ? old.pages : old.durationSec;
      if (compared) replacements.set(id, { ...compared, row, oldLength });
    });
  }

  await Promise.all([
    ...each<Lesson>(lessonsOf(source), (file, old) => sounds.compare(file, old.audioUrl)),
    ...each<Book>(source.books, (file, old) => books.compare(file, old.pdfUrl)),
    ...each<Video>(source.videos, async ({ file }) => {
      const { seconds } = await inspectMedia(file, 'video');
      return { length: Math.max(1, Math.round(seconds)), kept: [] };
    }),
  ]);
  return replacements;
}

/** Most often a copy that stopped midway, or a save from an editor with one part selected. */
export function hasLostMost({ row, length, oldLength, blankFrom }: Replacement): boolean {
  return row.kind !== 'book' && (length * 2 < oldLength || blankFrom !== undefined);
}
