import sharp from 'sharp';

import { isHeavy } from '../mediaFiles';
import { lookAt, printAndSpread } from '../studyPage';
import { renderPage, type Pixels } from './render';
import { inTwoTones } from './twoTones';

export interface PagePictures {
  picture: Buffer;
  /** To show while a heavy picture is on its way. */
  light?: Buffer;
}

const PAGE_WIDTH = 1900;
const SPREAD_WIDTH = 2800;
const TALLEST = 7600;
const LIGHT = { width: 760, height: 3040, fit: 'inside' } as const;
const COVER = { width: 320, height: 640, fit: 'inside' } as const;
const LOSSLESS = { lossless: true };
const LOSSY = { quality: 40, effort: 2 };

/** Typeset colour, which keeps best without loss: nearly every pixel is like the one before. */
function isFlat({ pixels }: Pixels): boolean {
  let [changes, seen] = [0, 0];
  for (let at = 3; at < pixels.length; at += 3 * 7, seen++) {
    if (pixels[at] !== pixels[at - 3]) changes++;
  }
  return changes < 0.08 * seen;
}

async function toWebp(bitmap: Pixels): Promise<Buffer> {
  const { pixels, raw } = bitmap;
  const reduced = inTwoTones(bitmap);
  if (reduced) return sharp(reduced, { raw }).webp(LOSSLESS).toBuffer();
  const exact = isFlat(bitmap) ? await sharp(pixels, { raw }).webp(LOSSLESS).toBuffer() : undefined;
  if (exact && !isHeavy(exact.length)) return exact;
  const lossy = await sharp(pixels, { raw }).webp(LOSSY).toBuffer();
  return exact && exact.length < lossy.length ? exact : lossy;
}

/** Drawn at its final size, since scaling would blur a page and make it heavier. */
async function render(pdf: string, page: number, aspect: number): Promise<Pixels> {
  const longSide = Math.min(TALLEST, Math.round(PAGE_WIDTH / Math.min(1, aspect)));
  const bitmap = await renderPage(pdf, page, longSide);
  if (aspect <= 1) return bitmap;
  // Each of two pages on a sheet will fill the screen.
  const { spread } = printAndSpread(await lookAt(sharp(bitmap.pixels, { raw: bitmap.raw })));
  return spread?.left && spread.right ? renderPage(pdf, page, SPREAD_WIDTH) : bitmap;
}

export async function drawPage(pdf: string, page: number, aspect: number): Promise<PagePictures> {
  const bitmap = await render(pdf, page, aspect);
  const picture = await toWebp(bitmap);
  if (!isHeavy(picture.length)) return { picture };
  const light = sharp(bitmap.pixels, { raw: bitmap.raw }).resize(LIGHT).webp(LOSSY);
  return { picture, light: await light.toBuffer() };
}

export function drawCover(firstPage: Buffer): Promise<Buffer> {
  return sharp(firstPage).resize(COVER).webp({ quality: 75 }).toBuffer();
}
