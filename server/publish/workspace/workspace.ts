import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { z } from 'zod';

import { mediaPath } from '../../db/catalogFile';
import { privatePath } from '../../db/dataFolder';
import { PublishRefusal } from '../findings';
import { hashFile } from './hashFile';
import { replace } from './replace';

const RECORD_FORMAT = 1;

/** The name directly under media/ of every URL among an item's fields. */
export function mediaNamesIn(fields: object): string[] {
  return Object.entries(fields).flatMap(([key, value]) =>
    key.endsWith('Url') ? String(value).split('/').slice(2, 3) : [],
  );
}

/** The URL that a file gets in media/, which is named by its content. */
export async function mediaUrlOf(file: string): Promise<string> {
  return `/media/${await hashFile(file)}${path.extname(file)}`;
}

async function flush(file: string, flags: string): Promise<void> {
  const handle = await open(file, flags);
  await handle.sync().finally(() => handle.close());
}

/**
 * The data folder as the publisher uses it. A file is written as a draft and gets its real name
 * only when it is whole and on disk, so a kill at any point leaves nothing half done.
 */
export class Workspace {
  readonly mediaDir: string;
  readonly privateDir: string;
  /** A folder for each source file, named by its content hash. */
  readonly cacheDir: string;
  private readonly draftsDir: string;

  constructor(readonly dataDir: string) {
    this.mediaDir = mediaPath(dataDir);
    this.privateDir = privatePath(dataDir);
    this.cacheDir = path.join(this.privateDir, 'cache');
    this.draftsDir = path.join(this.privateDir, 'drafts');
  }

  /** Runs `work` as the only publisher. The lock is SQLite's, which dies with its process. */
  async exclusively<T>(work: () => Promise<T>): Promise<T> {
    await mkdir(this.cacheDir, { recursive: true });
    const lock = new Database(path.join(this.privateDir, 'lock'), { timeout: 250 });
    try {
      takeLock(lock, this.dataDir);
      await this.clearDrafts();
      await mkdir(this.draftsDir, { recursive: true });
      await mkdir(this.mediaDir, { recursive: true });
      return await work().finally(() => this.clearDrafts());
    } finally {
      lock.close();
    }
  }

  draftPath(extension: string): string {
    return path.join(this.draftsDir, `${randomUUID()}.${extension}`);
  }

  async storeMedia(draft: string): Promise<{ url: string; sizeBytes: number }> {
    const url = await mediaUrlOf(draft);
    const { size } = await stat(draft);
    await this.moveIntoPlace(draft, this.pathOf(url));
    return { url, sizeBytes: size };
  }

  pathOf(mediaUrl: string): string {
    return path.join(this.dataDir, mediaUrl);
  }

  /** Whether a file that `storeMedia` named still has that content. */
  async isWhole(mediaUrl: string): Promise<boolean> {
    return (await mediaUrlOf(this.pathOf(mediaUrl)).catch(() => undefined)) === mediaUrl;
  }

  /** Changes when any of an item's media is lost or written to, at the cost of a `stat` each. */
  stateOfMedia(fields: object): string {
    return mediaNamesIn(fields)
      .map((name) => statSync(path.join(this.mediaDir, name), { throwIfNoEntry: false }))
      .map((state) => `${state?.size}:${state?.mtimeMs}`)
      .join();
  }

  async writeWhole(file: string, content: string | Buffer): Promise<void> {
    const draft = this.draftPath('tmp');
    await writeFile(draft, content);
    await mkdir(path.dirname(file), { recursive: true });
    await this.moveIntoPlace(draft, file);
  }

  /** Makes the new names in a folder outlast a power cut, where the system can (not Windows). */
  async flushFolder(folder: string): Promise<void> {
    await flush(folder, 'r').catch(() => {});
  }

  recordPath(contentHash: string, name: string): string {
    return path.join(this.cacheDir, contentHash, `${name}.json`);
  }

  /** Records only save work, so one that is missing, damaged or of another format is made anew. */
  async readRecord<T>(file: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const stored = await readFile(file, 'utf8')
      .then(JSON.parse)
      .catch(() => undefined);
    return stored?.v === RECORD_FORMAT ? schema.safeParse(stored.data).data : undefined;
  }

  writeRecord(file: string, data: unknown): Promise<void> {
    return this.writeWhole(file, JSON.stringify({ v: RECORD_FORMAT, data }));
  }

  async moveIntoPlace(draft: string, file: string): Promise<void> {
    await flush(draft, 'r+');
    await replace(draft, file);
  }

  // On Windows a killed publish's ffmpeg may still hold a draft; a later publish gets it.
  private async clearDrafts(): Promise<void> {
    await rm(this.draftsDir, { recursive: true, force: true }).catch(() => {});
  }
}

function takeLock(lock: Database.Database, dataDir: string): void {
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    if (!(error instanceof Database.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new PublishRefusal(`Another publish to ${dataDir} is running. Try again when it ends.`);
  }
}
