import type { ItemRow } from '../db/catalogFile';
import type { StoredCatalog } from '../db/catalogStore';
import { droppedRows, type WantedItem } from '../db/reviseCatalog';
import { findCompanions } from './companions';
import type { Source } from './folder/source';
import { Identities, originOf } from './ids/identities';
import type { Companions } from './ids/matching';
import { findLeftBehind } from './leftBehind';
import type { StageContext } from './pipeline/stage';
import { BookComparisons } from './versions/bookComparisons';
import { withHistory } from './versions/history';
import { findMovedEdits } from './versions/movedEdits';
import { findReplacements, type Replacements } from './versions/replacements';
import { SoundComparisons } from './versions/soundComparisons';

/** What a publish would do to the catalog, as far as is known before anything is converted. */
export interface Plan {
  ids: Identities;
  removals: ItemRow[];
  replacements: Replacements;
  companions: Map<string, Companions>;
  leftBehind: string[];
}

/** Writes nothing. */
export async function planChanges(
  source: Source,
  previous: StoredCatalog | undefined,
  context: StageContext,
): Promise<Plan> {
  const { hashes, published, findings } = context;
  const rows = previous?.rows ?? [];
  const sounds = new SoundComparisons(context);
  published.twins = await sounds.findTwins(source, rows);
  findings.refuseIfProblems();

  const comparisons = { sounds, books: new BookComparisons(context) };
  const movedEdits = await findMovedEdits(source, rows, comparisons, context);
  findings.refuseIfProblems();

  const formerHashes = new Map([...published.twins, ...movedEdits]);
  const ids = new Identities(source, (file) => hashes.of(file), rows, formerHashes);
  const replacements = await findReplacements(source, ids, comparisons, context);
  findings.refuseIfProblems();
  const companions = await findCompanions(source, ids, hashes);
  const removals = droppedRows(previous, ids.all());
  return { ids, removals, replacements, companions, leftBehind: findLeftBehind(ids, companions) };
}

/** The items with their earlier versions, and with what the next plan needs to know of them. */
export function withHistories(items: WantedItem[], plan: Plan, stamp: string): WantedItem[] {
  const rows = new Map(plan.ids.all().map(({ id, row }) => [id, row]));
  return items.map((bare) => {
    const origin = JSON.stringify({ ...originOf(bare), companions: plan.companions.get(bare.id) });
    const item = { ...bare, origin };
    const row = rows.get(item.id);
    const replacement = plan.replacements.get(item.id);
    return row ? withHistory(item, { row, replacement, stamp }) : item;
  });
}
