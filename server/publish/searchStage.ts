import Database from 'better-sqlite3';
import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';

import { readPassages, urlsOf, type TextSource } from '@/domain/search/passages/readPassages';

import type { WantedItem } from '../db/reviseCatalog';
import { indexedSources, writeIndex, type IndexSource } from '../search/writeIndex';
import type { Workspace } from './workspace/workspace';

function sourcesOf(items: WantedItem[], dataDir: string): IndexSource[] {
  const readJson = (url: string) => readFile(path.join(dataDir, url), 'utf8').then(JSON.parse);
  return items
    .filter(({ kind }) => kind === 'book' || kind === 'lesson')
    .map(({ id, fields }) => {
      const source: TextSource = { ...JSON.parse(fields ?? '{}'), id };
      return { id, urls: urlsOf(source), read: () => readPassages(source, readJson) };
    })
    .filter(({ urls }) => urls !== '');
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
    await writeIndex(draft, sources);
  } catch (error) {
    const isDamaged = error instanceof Database.SqliteError && error.code.includes('CORRUPT');
    if (held && isDamaged) return publishSearchIndex(workspace, items, undefined);
    throw error;
  }
  return (await workspace.storeMedia(draft)).url;
}
