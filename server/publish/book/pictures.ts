import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { inFewTones } from './fewTones';
import { writeWhole } from './files';
import { renderPages, type PageRun, type Pixels } from './render';

const PAGE = { width: 900, height: 3600, fit: 'inside' } as const;
const COVER = { width: 320, height: 640, fit: 'inside' } as const;

async function toWebp({ pixels, raw }: Pixels): Promise<Buffer> {
  const { data, info } = await sharp(pixels, { raw })
    .resize({ ...PAGE, withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sized = { ...raw, width: info.width, height: info.height };
  const reduced = inFewTones({ pixels: data, raw: sized });
  return sharp(reduced ?? data, { raw: sized })
    .webp(reduced ? { lossless: true } : { quality: 45 })
    .toBuffer();
}

/** Draws a run of pages into `folder` as 1.webp, 2.webp and so on. */
export async function drawPages(
  pdf: string,
  run: PageRun,
  aspects: number[],
  folder: string,
): Promise<void> {
  const narrowest = Math.min(1, ...aspects.slice(run.first - 1, run.last));
  const longSide = Math.min(PAGE.height, Math.floor(PAGE.width / narrowest));
  for (const bitmap of await renderPages(pdf, run, { longSide })) {
    await writeWhole(join(folder, `${bitmap.page}.webp`), await toWebp(bitmap));
  }
}

export async function drawCover(pagesFolder: string, target: string): Promise<void> {
  const firstPage = await readFile(join(pagesFolder, '1.webp'));
  await writeWhole(target, await sharp(firstPage).resize(COVER).webp({ quality: 75 }).toBuffer());
}
