import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { mediaNamesIn, type Workspace } from '../workspace/workspace';

const HEAVY_BYTES = 100_000;
const RIFF_HEADER_BYTES = 8;

/** Whether a page's picture has a lighter one beside it. */
export const isHeavy = (bytes: number) => bytes > HEAVY_BYTES;

export const nameFromHash = (hash: string) => hash.slice(0, 24);

/** Not asynchronous, which over a library's pages takes ten times as long. */
export function sizeOf(file: string): number {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return readdirSync(file).reduce((sum, name) => sum + sizeOf(join(file, name)), 0);
}

/** The bytes of all that the fields name. It changes if a file is lost or cut short. */
export function weightOf({ mediaDir }: Workspace, fields: object): number {
  return mediaNamesIn(fields).reduce((sum, name) => sum + sizeOf(join(mediaDir, name)), 0);
}

export async function isWholeWebp(file: string): Promise<boolean> {
  const size = sizeOf(file);
  if (size <= RIFF_HEADER_BYTES) return false;
  const handle = await open(file);
  const header = Buffer.alloc(RIFF_HEADER_BYTES);
  await handle.read(header).finally(() => handle.close());
  return header.readUInt32LE(4) + RIFF_HEADER_BYTES === size;
}

/** Undefined where the file is lost or cut short. */
export function readWholeJson(file: string): Promise<unknown> {
  return readFile(file, 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
}

/** Saves JSON under a name made from its content, and returns its URL. */
export async function saveJson(workspace: Workspace, kind: string, value: unknown) {
  const json = JSON.stringify(value);
  const url = `/media/${nameFromHash(createHash('sha256').update(json).digest('hex'))}-${kind}.json`;
  await workspace.writeWhole(workspace.pathOf(url), json);
  return url;
}
