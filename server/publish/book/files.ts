import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { replace } from '../workspace/replace';

/** Has `make` write a file or folder under a passing name, so that `target` is whole or absent. */
async function createWhole(
  target: string,
  make: (draft: string) => Promise<unknown>,
): Promise<void> {
  const draft = join(dirname(target), `.${randomUUID()}.part`);
  try {
    await make(draft);
    await replace(draft, target);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

export function writeWhole(target: string, data: Parameters<typeof writeFile>[1]): Promise<void> {
  return createWhole(target, (draft) => writeFile(draft, data, { flush: true }));
}

/** Copied and not renamed, since the two may lie on different disks. */
export async function moveFolderWhole(folder: string, target: string): Promise<void> {
  const finished = (await readdir(folder)).filter((name) => !name.endsWith('.part'));
  await createWhole(target, async (draft) => {
    await mkdir(draft);
    for (const name of finished) {
      await writeFile(join(draft, name), await readFile(join(folder, name)), { flush: true });
    }
  });
  await rm(folder, { recursive: true });
}

/** Saves JSON under a name made from its content, and returns that name. */
export async function saveJson(folder: string, kind: string, value: unknown): Promise<string> {
  const json = JSON.stringify(value);
  const name = `${createHash('sha256').update(json).digest('hex').slice(0, 24)}-${kind}.json`;
  if (!existsSync(join(folder, name))) await writeWhole(join(folder, name), json);
  return name;
}

/** The pages that have no file `<page>.<extension>` in the folder, which is created if need be. */
export async function missingPages(
  folder: string,
  extension: string,
  pages: number,
): Promise<number[]> {
  await mkdir(folder, { recursive: true });
  const present = new Set(await readdir(folder));
  return Array.from({ length: pages }, (_, index) => index + 1).filter(
    (page) => !present.has(`${page}.${extension}`),
  );
}
