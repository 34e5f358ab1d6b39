import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import type { Workspace } from '../workspace/workspace';

export function digest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

export async function readMediaJson<T>(workspace: Workspace, url: string, schema: z.ZodType<T>) {
  return schema.parse(JSON.parse(await readFile(path.join(workspace.dataDir, url), 'utf8')));
}

/** Puts JSON in `media/` under the hash of its text, unless it is there, and gives its URL. */
export async function storeMediaJson(workspace: Workspace, value: unknown): Promise<string> {
  const url = `/media/${digest(value)}.json`;
  const [file, text] = [path.join(workspace.dataDir, url), JSON.stringify(value)];
  const isThere = existsSync(file) && (await readFile(file, 'utf8')) === text;
  if (!isThere) await workspace.writeWhole(file, text);
  return url;
}

/** What `make` gave when `inputs` were last the same, from the record in `file`. */
export async function remembered<T>(
  workspace: Workspace,
  { file, inputs, schema }: { file: string; inputs: unknown; schema: z.ZodType<T> },
  make: () => Promise<T>,
): Promise<T> {
  const key = digest(inputs);
  const record = await workspace.readRecord(file, z.object({ key: z.literal(key), value: schema }));
  if (record) return record.value as T;
  // Parsed, so that its keys are in the order in which a later publish will read them.
  const value = schema.parse(await make());
  await workspace.writeRecord(file, { key, value });
  return value;
}
