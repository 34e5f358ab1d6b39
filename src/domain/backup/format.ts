import { z } from 'zod';

import { dailyStatSchema, type DailyStat } from '../activity/record';
import { bookmarkSchema } from '../bookmarks/record';
import { certificateSchema } from '../certificates/record';
import { listeningSchema } from '../playback/record';
import { lessonProgressSchema } from '../progress/record';
import { readingStateSchema } from '../reading/record';
import { fajrSettingsSchema, reminderSchema } from '../reminders/record';
import { settingsSchema } from '../settings/record';
import { ASIDE_PREFIX } from '../storage/recordFormat';

const FORMAT = 'durus-backup';
const VERSION = 1;

/** Room for some 50,000 bookmarks, each with a full note. */
export const BACKUP_LIMIT_BYTES = 50e6;

// Ids become storage keys, and on phones file names.
const ID = /^[\w-]{1,64}$/;
const ASIDE_KEY = new RegExp(`^${ASIDE_PREFIX}[\\w/-]{1,160}$`);

const listOf = <T>(schema: z.ZodType<T>, idOf: (record: T) => string) =>
  z.array(schema.refine((record) => ID.test(idOf(record))));

/** Listening is added up across devices, and the sum must stay a number. */
const isBelievable = ({ listenSec, restoredSec = {} }: DailyStat) =>
  [listenSec, ...Object.values(restoredSec)].every((sec) => sec <= Number.MAX_SAFE_INTEGER);

const contentSchema = z.object({
  bookmarks: listOf(bookmarkSchema, ({ id }) => id),
  progress: listOf(lessonProgressSchema, ({ lessonId }) => lessonId),
  reading: listOf(readingStateSchema, ({ bookId }) => bookId),
  days: z.array(dailyStatSchema.refine(isBelievable)),
  certificates: listOf(certificateSchema, ({ id }) => id),
  reminders: listOf(reminderSchema, ({ id }) => id),
  listening: listeningSchema,
  settings: settingsSchema,
  fajr: fajrSettingsSchema,
  /** Records that could not be read, as they were found. */
  setAside: z.array(z.object({ key: z.string().regex(ASIDE_KEY), text: z.string() })),
});

const headSchema = z.object({ format: z.literal(FORMAT), version: z.unknown() });

export type BackupContent = z.infer<typeof contentSchema>;
export type BackupProblem = 'not-a-backup' | 'damaged' | 'newer';

export function writeBackup(content: BackupContent, createdAt: string): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, createdAt, ...content });
}

export function parseBackup(text: string): BackupContent | BackupProblem {
  let parsed: unknown;
  try {
    // Trimming also drops the byte-order mark that an editor may have added.
    parsed = JSON.parse(text.trim());
  } catch {
    return text.slice(0, 100).includes(`"${FORMAT}"`) ? 'damaged' : 'not-a-backup';
  }
  const head = headSchema.safeParse(parsed).data;
  if (!head) return 'not-a-backup';
  if (typeof head.version === 'number' && head.version > VERSION) return 'newer';
  return (head.version === VERSION && contentSchema.safeParse(parsed).data) || 'damaged';
}
