import { groupBy } from '@/core/groupBy';

import { absorb, anchorKey } from '../bookmarks/anchor';
import type { Bookmark } from '../bookmarks/record';
import type { Foundation } from '../foundation';
import { FAJR_ID, isWanted, switchedTo, type Reminder } from '../reminders/record';
import type { Change, Collection } from '../storage/collection';
import type { Single } from '../storage/single';
import type { BackupContent } from './format';
import { isSame, mergeChoices, mergeDay, mergeProgress, mergeReading } from './merge';

type Deps = Pick<Foundation, 'records' | 'newId'>;

/**
 * Merges a backup into the records, all in one write, and deletes nothing.
 * The bookmarks must be loaded. Gives the number of records that changed.
 */
export function mergeBackup(deps: Deps, backup: BackupContent): number {
  const { records, newId } = deps;
  const { listening, settings, fajr } = records;
  const ownFajr = records.reminders.find(FAJR_ID);
  const unplaced = fajrLacksCoordinates(deps, backup);
  const reminders = newReminders(deps, backup.reminders).map((reminder) =>
    unplaced && reminder.id === FAJR_ID ? { ...reminder, ...switchedTo(false, false) } : reminder,
  );

  return [
    changeMany(records.bookmarks, bookmarkChanges(deps, backup.bookmarks)),
    changeMany(
      records.progress,
      backup.progress.map((other) => [other.lessonId, (own = other) => mergeProgress(own, other)]),
    ),
    changeMany(
      records.reading,
      backup.reading.map((other) => [other.bookId, (own = other) => mergeReading(own, other)]),
    ),
    changeMany(
      records.days,
      backup.days.map((other) => {
        const unheard = { ...other, origin: newId(), listenSec: 0, restoredSec: undefined };
        return [other.date, (own = unheard) => mergeDay(own, other)];
      }),
    ),
    changeMany(records.certificates, backup.certificates.map(unlessPresent)),
    changeMany(records.reminders, reminders.map(unlessPresent)),
    changeOne(settings, (own) => mergeChoices(own, backup.settings, settings.defaults)),
    // An offset chosen for another phone's alarm must not move one that is set here.
    changeOne(fajr, (own) =>
      ownFajr || !isSame(own, fajr.defaults) ? own : { ...backup.fajr, mode: 'manual' as const },
    ),
    changeOne(listening, (own) => (own.lessonId === null ? backup.listening : own)),
  ].reduce((total, count) => total + count);
}

/** A calculated alarm arrives with no coordinates: it is left off, not rung at the wrong time. */
export function fajrLacksCoordinates(
  { records }: Deps,
  { fajr, reminders }: BackupContent,
): boolean {
  return (
    fajr.mode === 'calculated' &&
    records.fajr.get().mode !== 'calculated' &&
    records.reminders.find(FAJR_ID) === undefined &&
    reminders.some((reminder) => reminder.id === FAJR_ID && isWanted(reminder))
  );
}

/** A bookmark is known by its place. One that has moved since keeps its id, and both places stay. */
function bookmarkChanges({ records, newId }: Deps, incoming: Bookmark[]) {
  const own = records.bookmarks.get().values();
  const idsByAnchor = new Map(own.map((bookmark) => [anchorKey(bookmark), bookmark.id]));
  const usedIds = new Set(own.map(({ id }) => id));
  return [...groupBy(incoming, anchorKey)].map(([at, twins]): [string, Change<Bookmark>] => {
    const other = twins.reduce(absorb);
    const id = idsByAnchor.get(at) ?? (usedIds.has(other.id) ? newId() : other.id);
    usedIds.add(id);
    return [id, (current) => (current ? absorb(current, other) : { ...other, id })];
  });
}

/** Not those that the learner has already set up again by hand. */
function newReminders({ records }: Deps, incoming: Reminder[]): Reminder[] {
  const keyOf = ({ kind, time, weekdays, label }: Reminder) =>
    kind === 'fajr' ? kind : JSON.stringify([time, [...weekdays].sort(), label]);
  const present = new Set(records.reminders.get().values().map(keyOf));
  return incoming.filter((reminder) => !present.has(keyOf(reminder)));
}

function unlessPresent<T extends { id: string }>(other: T): [string, Change<T>] {
  return [other.id, (own = other) => own];
}

function changeMany<T>(collection: Collection<T>, changes: [string, Change<T>][]): number {
  const needed = changes.filter(([id, change]) => {
    const own = collection.find(id);
    return own === undefined || !isSame(own, change(own));
  });
  if (needed.length > 0) void collection.updateMany(needed);
  return needed.length;
}

function changeOne<T extends object>(single: Single<T>, change: (own: T) => T): number {
  if (isSame(single.get(), change(single.get()))) return 0;
  void single.update(change);
  return 1;
}
