import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { writeWhole } from './files';

/** What an earlier publish made of a PDF; `outline` and `text` name files in the media folder. */
const recordSchema = z.object({
  v: z.literal(1),
  pages: z.int().positive(),
  outline: z.string(),
  text: z.string(),
  ocr: z.boolean(),
});

export type BookRecord = z.infer<typeof recordSchema>;

const NAME = 'book.json';

/** Undefined also where it is unreadable: all that it says can be worked out again. */
export async function readRecord(cache: string): Promise<BookRecord | undefined> {
  try {
    return recordSchema.parse(JSON.parse(await readFile(join(cache, NAME), 'utf8')));
  } catch {
    return undefined;
  }
}

export function saveRecord(cache: string, record: BookRecord): Promise<void> {
  return writeWhole(join(cache, NAME), JSON.stringify(record));
}
