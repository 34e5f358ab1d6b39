import { addTo } from '@/core/groupBy';

import type { ItemRow } from '../db/catalogFile';
import type { Source, SourceFile } from './folder/source';
import { originOf, type Identities, type SourceItem } from './ids/identities';
import type { Companions } from './ids/matching';
import type { SourceHashes } from './workspace/sourceHashes';

const FIELD_OF_FILE = { words: 'wordsUrl', chapters: 'mapUrl', cover: 'coverUrl' };

/** Those that a published row was made with. 1.0.0 kept none, and had none but the glossary. */
export function companionsOf(row: ItemRow): Companions {
  return originOf(row).companions ?? { termIds: String(JSON.parse(row.fields!).termIds ?? '') };
}

/** By the item's id. */
export async function findCompanions(source: Source, ids: Identities, hashes: SourceHashes) {
  const termIds = new Map<SourceItem, string[]>();
  for (const term of source.terms) {
    for (const lesson of term.lessons) addTo(termIds, lesson, ids.of(term).id);
  }
  const all = new Map<string, Companions>();
  for (const { id, item, kind } of ids.all()) {
    const companions: Companions = {};
    if (kind === 'lesson') companions.termIds = termIds.get(item)?.join() ?? '';
    for (const [key, field] of Object.entries(FIELD_OF_FILE)) {
      const file = Reflect.get(item, key) as SourceFile | undefined;
      // Whatever reads the file reports its faults.
      if (file) companions[field] = await hashes.measure(file).catch(() => '');
    }
    all.set(id, companions);
  }
  return all;
}
