import type { Foundation } from '../foundation';
import { collectionOf, KIND_NAMES, kindNamed, type KindName } from '../learnerRecords';
import { hasStudiedSince } from '../progress/sittings';
import { FAJR_ID, isWanted, switchedTo } from '../reminders/record';
import type { BackupContent } from './format';
import { isSame } from './merge';
import { hasMovedOn } from './places';

type Deps = Pick<Foundation, 'records' | 'catalog' | 'newId'>;

/**
 * Merges a backup into the records, all in one write, and deletes nothing.
 * Every kind must be loaded. Gives the number of records that changed.
 */
export function mergeBackup(deps: Deps, backup: BackupContent): number {
  const taken = { ...backup, ...fajrToTake(deps, backup), ...listeningToTake(deps, backup) };
  return KIND_NAMES.reduce((total, name) => total + mergeKind(deps, name, taken[name]), 0);
}

/** A calculated alarm arrives with no coordinates: it is left off, not rung at the wrong time. */
export function fajrLacksCoordinates(
  { records }: Deps,
  { fajr, reminders }: BackupContent,
): boolean {
  return (
    fajr.some(({ mode }) => mode === 'calculated') &&
    records.fajr.get().mode !== 'calculated' &&
    records.reminders.find(FAJR_ID) === undefined &&
    reminders.some((reminder) => reminder.id === FAJR_ID && isWanted(reminder))
  );
}

function fajrToTake(deps: Deps, backup: BackupContent): Partial<BackupContent> {
  // An offset chosen for another phone's alarm must not move one that is set here.
  if (deps.records.reminders.find(FAJR_ID)) return { fajr: [] };
  if (!fajrLacksCoordinates(deps, backup)) return {};
  return {
    reminders: backup.reminders.map((reminder) =>
      reminder.id === FAJR_ID ? { ...reminder, ...switchedTo(false, false) } : reminder,
    ),
  };
}

/** The backup's Continue wins as its places do. */
function listeningToTake({ records }: Deps, { progress }: BackupContent): Partial<BackupContent> {
  const movedOn = hasMovedOn(records.progress.get().values(), progress, hasStudiedSince);
  return movedOn && records.listening.get().lessonId !== null ? { listening: [] } : {};
}

function mergeKind({ records, catalog, newId }: Deps, name: KindName, incoming: object[]): number {
  const { backup, defaults } = kindNamed(name);
  const own = collectionOf(records, name);
  const changes = backup?.restore(incoming, { own, catalog: catalog.current, newId }) ?? [];
  const needed = changes.filter(([id, change]) => {
    const held = own.find(id) ?? defaults;
    return held === undefined || !isSame(held, change(held));
  });
  if (needed.length > 0) void own.updateMany(needed);
  return needed.length;
}
