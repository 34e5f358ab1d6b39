import { dailyStatSchema } from './activity/record';
import type { BackupRule } from './backup/backupRule';
import { progressRule, readingRule } from './backup/places';
import * as rules from './backup/rules';
import { bookmarksRule } from './bookmarks/backupRule';
import { bookmarkSchema, deletedMarkSchema } from './bookmarks/record';
import { certificateSchema } from './certificates/record';
import { downloadFromVersion1, downloadSchema } from './downloads/record';
import { listeningFromVersion1, listeningSchema, NOT_LISTENING } from './playback/record';
import { lessonProgressSchema } from './progress/record';
import { readingMigrations, readingStateSchema } from './reading/record';
import {
  DEFAULT_FAJR,
  fajrFromVersion1,
  fajrSettingsSchema,
  reminderSchema,
} from './reminders/record';
import { DEFAULT_SETTINGS, settingsSchema } from './settings/record';
import type { Collection } from './storage/collection';
import { addsFields, type RecordKind } from './storage/recordFormat';
import type { RecordStore } from './storage/recordStore';
import { Single } from './storage/single';

export interface Declared<T> extends Omit<RecordKind<T>, 'name' | 'mirrored'> {
  mirrored?: false;
  /** Null for a kind that stays on the device. */
  backup: BackupRule<T> | null;
  /** Makes it a kind of which there is one. */
  defaults?: T;
}

const many = <T>(kind: Declared<T>) => kind;
const one = <T>(kind: Declared<T> & { defaults: T }) => kind;

/**
 * Everything that is stored about the learner. The store, the screens' slices, backup, restore and
 * erase all learn of a kind from here. The names are part of the stored format, and a kind's
 * version is one more than the number of its migrations.
 */
export const RECORD_KINDS = {
  progress: many({
    schema: lessonProgressSchema,
    migrations: [addsFields],
    backup: progressRule,
  }),
  bookmarks: many({
    schema: bookmarkSchema,
    migrations: [addsFields],
    backup: bookmarksRule,
    // Home needs none, and there may be thousands.
    deferred: true,
  }),
  deletedMarks: many({
    schema: deletedMarkSchema,
    migrations: [],
    // What the learner has deleted must not leave the device.
    backup: null,
    deferred: true,
  }),
  reading: many({
    schema: readingStateSchema,
    migrations: readingMigrations,
    backup: readingRule,
  }),
  days: many({
    schema: dailyStatSchema,
    migrations: [],
    backup: rules.daysRule,
  }),
  downloads: many({
    schema: downloadSchema,
    migrations: [downloadFromVersion1],
    // The server can give them again.
    backup: null,
    mirrored: false,
  }),
  certificates: many({
    schema: certificateSchema,
    migrations: [addsFields],
    backup: rules.certificatesRule,
  }),
  reminders: many({
    schema: reminderSchema,
    migrations: [],
    backup: rules.remindersRule,
  }),
  listening: one({
    schema: listeningSchema,
    migrations: [listeningFromVersion1],
    defaults: NOT_LISTENING,
    backup: rules.listeningRule,
  }),
  settings: one({
    schema: settingsSchema,
    migrations: [addsFields],
    defaults: DEFAULT_SETTINGS,
    backup: rules.settingsRule,
  }),
  fajr: one({
    schema: fajrSettingsSchema,
    migrations: [fajrFromVersion1],
    defaults: DEFAULT_FAJR,
    backup: rules.fajrRule,
    // iOS backs files up to iCloud, and this holds coordinates.
    mirrored: false,
  }),
};

type Kinds = typeof RECORD_KINDS;
export type KindName = keyof Kinds;
export type RecordOf<Name extends KindName> = Kinds[Name] extends Declared<infer T> ? T : never;
export type LearnerRecords = {
  [Name in KindName]: Kinds[Name] extends { defaults: object }
    ? Single<RecordOf<Name> & object>
    : Collection<RecordOf<Name>>;
};

export const KIND_NAMES = Object.keys(RECORD_KINDS) as KindName[];

/** For code that treats every kind alike. */
export function kindNamed(name: KindName): Declared<object> {
  return RECORD_KINDS[name] as unknown as Declared<object>;
}

export function collectionOf(records: LearnerRecords, name: KindName): Collection<object> {
  const held = records[name] as unknown as Collection<object> | Single<object>;
  return held instanceof Single ? held.collection : held;
}

export function learnerRecords(storage: RecordStore): LearnerRecords {
  const opened = KIND_NAMES.map((name) => {
    const { defaults, mirrored = true, ...kind } = kindNamed(name);
    const collection = storage.collection({ ...kind, name, mirrored });
    return [name, defaults ? new Single(collection, defaults) : collection];
  });
  return Object.fromEntries(opened) as LearnerRecords;
}
