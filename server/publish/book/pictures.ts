import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { writeWhole } from './files';
import { renderPages, type PageRun } from './render';

const PAGE = { width: 900, height: 3600, fit: 'inside' } as const;
const COVER = { width: 320, height: 640, fit: 'inside' } as const;

/** Draws a run of pages into `folder` as 1.webp, 2.webp and so on. */
export async function drawPages(
  pdf: string,
  run: PageRun,
  aspects: number[],
  folder: string,
): Promise<void> {
  const narrowest = Math.min(1, ...aspects.slice(run.first - 1, run.last));
  const longSide = Math.min(PAGE.height, Math.floor(PAGE.width / narrowest));
  for (const { page, raw, pixels } of await renderPages(pdf, run, { longSide })) {
    const picture = sharp(pixels, { raw })
      .resize({ ...PAGE, withoutEnlargement: true })
      .webp({ quality: 50 });
    await writeWhole(join(folder, `${page}.webp`), await picture.toBuffer());
  }
}

export async function drawCover(pagesFolder: string, target: string): Promise<void> {
  const firstPage = await readFile(join(pagesFolder, '1.webp'));
  await writeWhole(target, await sharp(firstPage).resize(COVER).webp({ quality: 75 }).toBuffer());
}
