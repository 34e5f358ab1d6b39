import sharp from 'sharp';

import { slantOf, type Blot } from '../ink/blots';
import { fillOf } from '../ink/ink';
import { heightOf, rectAround, widthOf, type Rect } from '../ink/rect';

export interface OcrPicture {
  tiff: Buffer;
  /** Where a rect on one of its pages, counted from 0, lies on the sheet. */
  onSheet(rect: Rect, page: number): Rect;
}

/** Rules, frames and figures, which OCR would read as lines of rubbish. */
export function isDrawing(blot: Blot, letter: number): boolean {
  const isFlat = widthOf(blot) > 12 * heightOf(blot) && widthOf(blot) > 3 * letter;
  return isFlat || heightOf(blot) > 6 * letter || widthOf(blot) > 14 * letter;
}

/** Fathas and kasras, which OCR often takes for dots. */
export function isSlantedHaraka(blot: Blot, letter: number): boolean {
  const [width, height] = [widthOf(blot), heightOf(blot)];
  const isSmall = height < 0.5 * letter && width < 0.7 * letter;
  return isSmall && width > 1.15 * height && fillOf(blot) < 0.45 && slantOf(blot) < -0.7;
}

/** Draws each group of blots on a page of its own, in one TIFF file. */
export async function drawForOcr(
  groups: Blot[][],
  { letter, scale }: { letter: number; scale: number },
): Promise<OcrPicture> {
  const margin = Math.ceil(0.3 * letter);
  const rects = groups.map(rectAround);
  const width = Math.max(...rects.map(widthOf)) + 2 * margin;
  const height = Math.max(...rects.map(heightOf)) + 2 * margin;
  const pixels = Buffer.alloc(width * height * groups.length, 255);
  groups.forEach((blots, page) => {
    const { left, top } = rects[page]!;
    for (const { y, from, to } of blots.flatMap(({ runs }) => runs)) {
      const row = (page * height + y - top + margin) * width - left + margin;
      pixels.fill(0, row + from, row + to);
    }
  });

  const scaled = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const raw = { width, height: height * groups.length, pageHeight: height, channels: 1 } as const;
  const tiff = await sharp(pixels, { raw, pages: -1, limitInputPixels: false })
    .resize({ ...scaled, fit: 'fill' })
    .toColourspace('b-w')
    .tiff({ compression: 'none' })
    .toBuffer();

  return {
    tiff,
    onSheet(rect, page) {
      const x = (at: number) => (at * width) / scaled.width - margin + rects[page]!.left;
      const y = (at: number) => (at * height) / scaled.height - margin + rects[page]!.top;
      return { left: x(rect.left), top: y(rect.top), right: x(rect.right), bottom: y(rect.bottom) };
    },
  };
}
