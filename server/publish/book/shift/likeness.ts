import sharp from 'sharp';

import { runTool } from '../../runTool';

/** How a page looks from afar, on the whole sheet and within its print. Blank pages have none. */
export type Likeness = { sheet: Float32Array; print: Float32Array } | undefined;

const LONG_SIDE = 400;
const GRID = { width: 36, height: 48, fit: 'fill' } as const;
const PAGES_AT_ONCE = 100;
const TIMEOUT_MS = 120_000 * PAGES_AT_ONCE;
const HEADER = /^P5\s(\d+)\s(\d+)\s255\s/;
/** Lighter than this, out of 255, is paper's grain. */
const GRAIN = 24;
/** The share of the ink that may lie outside the print on each side: specks and stamps. */
const STRAY_INK = 0.01;
/** On the whole sheet, any two pages with one short line look much alike. */
const SHEET_STRICTNESS = 4;

function spanOfInk(profile: Float64Array): [start: number, length: number] {
  const total = profile.reduce((sum, ink) => sum + ink);
  const reaches = (share: number) => {
    let rest = total * share;
    return profile.findIndex((ink) => (rest -= ink) <= 0);
  };
  const start = reaches(STRAY_INK);
  return [start, reaches(1 - STRAY_INK) - start + 1];
}

/** Without each row's average, since all of a book's pages have their lines in the same places. */
function patternOf(grid: Buffer): Float32Array {
  const pattern = Float32Array.from(grid);
  for (let start = 0; start < pattern.length; start += GRID.width) {
    const row = pattern.subarray(start, start + GRID.width);
    const mean = row.reduce((sum, tone) => sum + tone) / GRID.width;
    row.forEach((tone, x) => (row[x] = tone - mean));
  }
  const length = Math.hypot(...pattern) || 1;
  return pattern.map((tone) => tone / length);
}

async function likenessOf(pixels: Buffer, width: number, height: number): Promise<Likeness> {
  const paper = new Uint8Array(pixels).sort()[Math.floor(0.75 * pixels.length)]!;
  const [columns, rows] = [new Float64Array(width), new Float64Array(height)];
  pixels.forEach((tone, at) => {
    const ink = Math.max(0, Math.abs(paper - tone) - GRAIN);
    columns[at % width]! += ink;
    rows[Math.floor(at / width)]! += ink;
  });
  if (rows.every((ink) => ink === 0)) return undefined;

  const [[left, across], [top, down]] = [spanOfInk(columns), spanOfInk(rows)];
  const patternIn = async (region: {
    left: number;
    top: number;
    width: number;
    height: number;
  }) => {
    const picture = sharp(pixels, { raw: { width, height, channels: 1 } }).extract(region);
    return patternOf(await picture.resize(GRID).toColourspace('b-w').raw().toBuffer());
  };
  return {
    sheet: await patternIn({ left: 0, top: 0, width, height }),
    print: await patternIn({ left, top, width: across, height: down }),
  };
}

export async function likenessesOf(pdf: string, pages: number): Promise<Likeness[]> {
  const likenesses: Likeness[] = [];
  for (let first = 1; first <= pages; first += PAGES_AT_ONCE) {
    const options = `-cropbox -gray -scale-to ${LONG_SIDE} -f ${first} -l ${first + PAGES_AT_ONCE - 1}`;
    let { stdout: rest } = await runTool('pdftoppm', [...options.split(' '), pdf], {
      timeoutMs: TIMEOUT_MS,
    });
    for (let header; (header = HEADER.exec(rest.toString('latin1', 0, 32)));) {
      const [width, height] = [Number(header[1]), Number(header[2])];
      const end = header[0].length + width * height;
      likenesses.push(await likenessOf(rest.subarray(header[0].length, end), width, height));
      rest = rest.subarray(end);
    }
  }
  return likenesses;
}

/** Likenesses are centred and of length 1, so this is their correlation. */
function dotProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** 0 for the same picture, and about 1 for pages that have nothing in common. */
export function difference(a: Likeness, b: Likeness): number {
  if (!a || !b) return a === b ? 0 : 1;
  const onSheet = SHEET_STRICTNESS * (1 - dotProduct(a.sheet, b.sheet));
  return Math.max(0, Math.min(onSheet, 1 - dotProduct(a.print, b.print)));
}
