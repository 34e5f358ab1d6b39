import { z } from 'zod';

import { KIND_NAMES, kindNamed, type KindName, type RecordOf } from '../learnerRecords';
import { ASIDE_PREFIX, upgradeRecord, versionOf } from '../storage/recordFormat';

const FORMAT = 'durus-backup';
const VERSION = 2;
/** A file of version 1 names no versions. It holds these kinds, each at its version 1. */
const FIRST_KINDS =
  'bookmarks progress reading days certificates reminders listening settings fajr'.split(' ');

/** Room for some 50,000 bookmarks, each with a full note. */
export const BACKUP_LIMIT_BYTES = 50e6;

export const BACKED_UP = KIND_NAMES.filter((name) => kindNamed(name).backup);

// Ids become storage keys, and on phones file names.
const ID = /^[\w-]{1,64}$/;
const ASIDE_KEY = new RegExp(`^${ASIDE_PREFIX}[\\w/-]{1,160}$`);

const headSchema = z.looseObject({ format: z.literal(FORMAT), version: z.unknown() });
const versionsSchema = z.record(z.string(), z.int().positive());
/** Records that could not be read, as they were found. */
const setAsideSchema = z.array(z.object({ key: z.string().regex(ASIDE_KEY), text: z.string() }));

/** A list for each kind, even for one of which there is only one. */
type Lists = { [Name in KindName]: RecordOf<Name>[] };
export type BackupContent = Lists & { setAside: z.infer<typeof setAsideSchema> };
export type BackupProblem = 'not-a-backup' | 'damaged' | 'newer';

/** Gathers what a backup may hold of each kind's records. */
export function listsOf(recordsOf: (name: KindName) => object[]): Lists {
  const lists = KIND_NAMES.map((name) => {
    const rule = kindNamed(name).backup;
    return [name, rule ? recordsOf(name).map((record) => rule.portable?.(record) ?? record) : []];
  });
  return Object.fromEntries(lists) as Lists;
}

export function writeBackup(content: BackupContent, createdAt: string): string {
  const byKind = (valueOf: (name: KindName) => unknown) =>
    Object.fromEntries(BACKED_UP.map((name) => [name, valueOf(name)]));
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt,
    versions: byKind((name) => versionOf(kindNamed(name))),
    ...byKind((name) => (kindNamed(name).defaults ? content[name][0] : content[name])),
    setAside: content.setAside,
  });
}

export function parseBackup(text: string): BackupContent | BackupProblem {
  let parsed: unknown;
  try {
    // Trimming also drops the byte-order mark that an editor may have added.
    parsed = JSON.parse(text.trim());
  } catch {
    return text.slice(0, 100).includes(`"${FORMAT}"`) ? 'damaged' : 'not-a-backup';
  }
  const file = headSchema.safeParse(parsed).data;
  if (!file) return 'not-a-backup';
  if (typeof file.version === 'number' && file.version > VERSION) return 'newer';
  const versions = versionsIn(file);
  if (!versions) return 'damaged';
  if (Object.entries(versions).some(isLater)) return 'newer';
  try {
    const lists = listsOf((name) => {
      const version = versions[name];
      return version ? readKind(name, version, file[name]) : [];
    });
    return { ...lists, setAside: setAsideSchema.parse(file.setAside) };
  } catch {
    return 'damaged';
  }
}

function versionsIn({ version, versions }: z.infer<typeof headSchema>) {
  if (version === 1) return Object.fromEntries(FIRST_KINDS.map((name) => [name, 1]));
  const named = version === VERSION ? versionsSchema.safeParse(versions).data : undefined;
  return named && FIRST_KINDS.every((name) => name in named) ? named : undefined;
}

function isLater([name, version]: [string, number]): boolean {
  const known = BACKED_UP.find((other) => other === name);
  return !known || version > versionOf(kindNamed(known));
}

/** Throws unless every record is sound. */
function readKind(name: KindName, version: number, held: unknown): object[] {
  const { backup, defaults, ...format } = kindNamed(name);
  return (defaults ? [held] : z.array(z.unknown()).parse(held)).map((data) => {
    const record = upgradeRecord(format, version, data);
    const isSound = ID.test(backup?.idOf(record) ?? '') && backup?.isBelievable?.(record) !== false;
    if (!isSound) throw new Error(`A record of ${name} is damaged.`);
    return record;
  });
}
