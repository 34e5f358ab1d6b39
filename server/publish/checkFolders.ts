import { existsSync } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { PublishRefusal } from './findings';
import type { Workspace } from './workspace/workspace';

/** Follows links as far as the path exists. */
async function realPathOf(target: string): Promise<string> {
  const parent = path.dirname(target);
  if (existsSync(target) || parent === target) return realpath(target);
  return path.join(await realPathOf(parent), path.basename(target));
}

async function liesIn(outer: string, inner: string): Promise<boolean> {
  const relative = path.relative(await realPathOf(outer), await realPathOf(inner));
  return relative.split(path.sep)[0] !== '..' && !path.isAbsolute(relative);
}

/** Refuses any arrangement in which a publish would write into the folder that it reads. */
export async function checkFolders(folder: string, workspace: Workspace): Promise<void> {
  const { dataDir, mediaDir, privateDir } = workspace;
  if (!existsSync(folder)) throw new PublishRefusal(`There is no folder ${folder}.`);
  for (const target of [folder, dataDir]) {
    if (existsSync(target) && !(await stat(target)).isDirectory()) {
      throw new PublishRefusal(`${target} is a file, not a folder.`);
    }
  }
  const overlaps = await Promise.all([
    liesIn(folder, dataDir),
    liesIn(mediaDir, folder),
    liesIn(privateDir, folder),
  ]);
  if (overlaps.includes(true)) {
    throw new PublishRefusal(
      `The data folder (${dataDir}) overlaps the folder to publish, which is never written to. ` +
        'Choose one elsewhere with --data.',
    );
  }
}
