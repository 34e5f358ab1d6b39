import type { DailyStat } from '../activity/record';
import type { Certificate } from '../certificates/record';
import { NOT_LISTENING } from '../playback/record';
import { DEFAULT_FAJR, type FajrSettings, type Reminder } from '../reminders/record';
import { DEFAULT_SETTINGS, type Settings } from '../settings/record';
import { addedIfAbsent, mergedAsOne, type BackupRule } from './backupRule';
import { isSame, mergeChoices, mergeDay } from './merge';

export const daysRule: BackupRule<DailyStat> = {
  idOf: ({ date }) => date,
  // Listening is added up across devices, and the sum must stay a number.
  isBelievable: ({ listenSec, restoredSec = {} }) =>
    [listenSec, ...Object.values(restoredSec)].every((sec) => sec <= Number.MAX_SAFE_INTEGER),
  restore: (incoming, { newId }) =>
    incoming.map((other) => {
      const unheard = { ...other, origin: newId(), listenSec: 0, restoredSec: undefined };
      return [other.date, (own = unheard) => mergeDay(own, other)];
    }),
};

export const certificatesRule: BackupRule<Certificate> = {
  ...addedIfAbsent(),
  portable: (certificate) => ({ ...certificate, filePath: null }),
};

const reminderKey = ({ kind, time, weekdays, label }: Reminder) =>
  kind === 'fajr' ? kind : JSON.stringify([time, [...weekdays].sort(), label]);

/** Restores the reminders that the learner has not already set up again by hand. */
export const remindersRule: BackupRule<Reminder> = {
  idOf: ({ id }) => id,
  portable: (reminder) => ({ ...reminder, notificationIds: [] }),
  restore(incoming, restoring) {
    const present = new Set(restoring.own.get().values().map(reminderKey));
    const absent = incoming.filter((reminder) => !present.has(reminderKey(reminder)));
    return addedIfAbsent<Reminder>().restore(absent, restoring);
  },
};

/** Taken whole or not at all, as `mergeBackup` decides from the lessons' progress. */
export const listeningRule = mergedAsOne(NOT_LISTENING, (own, other) =>
  other.lessonId === null ? own : other,
);

export const settingsRule: BackupRule<Settings> = {
  ...mergedAsOne(DEFAULT_SETTINGS, (own, other) => mergeChoices(own, other, DEFAULT_SETTINGS)),
  portable: (settings) => ({ ...settings, sleepTimer: DEFAULT_SETTINGS.sleepTimer }),
};

/** The coordinates never leave the device. */
export const fajrRule: BackupRule<FajrSettings> = {
  ...mergedAsOne(DEFAULT_FAJR, (own, other) =>
    isSame(own, DEFAULT_FAJR) ? { ...other, mode: 'manual' as const } : own,
  ),
  portable: (fajr) => ({ ...fajr, lat: null, lng: null, timeZone: undefined }),
};
