import Database from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { Book, Lesson } from '@/domain/catalog/schema';
import { timedWordsSchema } from '@/domain/following/timedWords';
import { bookLayoutSchema, bookTextSchema, secondTextSchema } from '@/domain/reading/bookFiles';
import { bookPassages } from '@/domain/search/passages/bookPassages';
import { spokenPassages } from '@/domain/search/passages/spokenPassages';

import type { WantedItem } from '../db/reviseCatalog';
import { indexedSources, writeIndex, type IndexSource } from '../search/writeIndex';
import type { Workspace } from './workspace/workspace';

function sourcesOf(items: WantedItem[], dataDir: string): IndexSource[] {
  const json = (url: string): unknown => JSON.parse(readFileSync(path.join(dataDir, url), 'utf8'));
  return items.flatMap(({ kind, id, fields }): IndexSource[] => {
    if (kind === 'lesson') {
      const { wordsUrl } = JSON.parse(fields ?? '{}') as Lesson;
      if (!wordsUrl) return [];
      const read = () => spokenPassages(timedWordsSchema.parse(json(wordsUrl)).cues);
      return [{ id, urls: wordsUrl, read }];
    }
    if (kind !== 'book' || fields === null) return [];
    const { textUrl, secondTextUrl, layoutUrl } = JSON.parse(fields) as Book;
    const read = () =>
      bookPassages({
        text: bookTextSchema.parse(json(textUrl)),
        second: secondTextUrl ? secondTextSchema.parse(json(secondTextUrl)) : undefined,
        soundText: layoutUrl ? bookLayoutSchema.parse(json(layoutUrl)).soundText : undefined,
      });
    return [{ id, urls: [textUrl, secondTextUrl, layoutUrl].join(), read }];
  });
}

/** The URL of an index of `items`: the last one if no text has changed, or else an updated copy. */
export async function publishSearchIndex(
  workspace: Workspace,
  items: WantedItem[],
  lastUrl: string | undefined,
): Promise<string | undefined> {
  const sources = sourcesOf(items, workspace.dataDir);
  if (sources.length === 0) return undefined;
  const last = lastUrl && path.join(workspace.dataDir, lastUrl);
  const held = last ? indexedSources(last) : undefined;
  if (held?.size === sources.length && sources.every(({ id, urls }) => held.get(id) === urls)) {
    return lastUrl;
  }
  const draft = workspace.draftPath('db');
  if (last && held) await copyFile(last, draft);
  try {
    writeIndex(draft, sources);
  } catch (error) {
    const isDamaged = error instanceof Database.SqliteError && error.code.includes('CORRUPT');
    if (held && isDamaged) return publishSearchIndex(workspace, items, undefined);
    throw error;
  }
  return (await workspace.storeMedia(draft)).url;
}
