import { addTo } from '@/core/groupBy';

import type { Source, SourceFile } from './folder/source';
import type { Identities, SourceItem } from './ids/identities';
import type { SourceHashes } from './workspace/sourceHashes';

/**
 * For each catalog field that is made from something beside the item's own file, a mark of what
 * it is made from. By these a dry run names changes whose results it does not make.
 */
export type Companions = Record<string, string>;

const FIELD_OF_FILE = { words: 'wordsUrl', chapters: 'mapUrl', cover: 'coverUrl' };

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
