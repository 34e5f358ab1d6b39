import type { z } from 'zod';

import { dailyStatSchema } from './activity/record';
import { bookmarkSchema } from './bookmarks/record';
import { certificateSchema } from './certificates/record';
import { downloadSchema } from './downloads/record';
import { listeningSchema, NOT_LISTENING } from './playback/record';
import { lessonProgressSchema } from './progress/record';
import { readingStateSchema } from './reading/record';
import { DEFAULT_FAJR, fajrSettingsSchema, reminderSchema } from './reminders/record';
import { DEFAULT_SETTINGS, settingsSchema } from './settings/record';
import type { RecordStore } from './storage/recordStore';
import { Single } from './storage/single';

/** Everything that is stored about the learner. The names are part of the stored format. */
export function learnerRecords(storage: RecordStore) {
  const kind = <T>(name: string, schema: z.ZodType<T>, mirrored = true) =>
    storage.collection({ name, schema, mirrored });
  return {
    /** By lesson id. */
    progress: kind('progress', lessonProgressSchema),
    bookmarks: kind('bookmarks', bookmarkSchema),
    /** By book id. */
    reading: kind('reading', readingStateSchema),
    /** By date. */
    days: kind('days', dailyStatSchema),
    /** By item id. Not mirrored, since the server can give them again. */
    downloads: kind('downloads', downloadSchema, false),
    certificates: kind('certificates', certificateSchema),
    reminders: kind('reminders', reminderSchema),
    listening: new Single(kind('listening', listeningSchema), NOT_LISTENING),
    settings: new Single(kind('settings', settingsSchema), DEFAULT_SETTINGS),
    // Not mirrored: iOS backs files up to iCloud, and these hold coordinates.
    fajr: new Single(kind('fajr', fajrSettingsSchema, false), DEFAULT_FAJR),
  };
}

export type LearnerRecords = ReturnType<typeof learnerRecords>;
