import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BookText } from '@/domain/reading/bookFiles';

import { runTool } from '../runTool';

/** Drops the direction marks and blank lines that the tools add. */
export function tidy(text: string): string {
  // poppler writes punctuation between Arabic words as a left-to-right run, space first.
  return text
    .replace(/\u202A([\p{P} ]+)\u202C/gu, (_, run: string) => [...run].reverse().join(''))
    .replace(/[\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

async function readLayers(pdf: string, first: number, last: number): Promise<string[]> {
  const range = ['-f', `${first}`, '-l', `${last}`];
  const { stdout } = await runTool('pdftotext', [...range, '-enc', 'UTF-8', pdf, '-']);
  const layers = stdout.toString().split('\f').slice(0, -1);
  if (layers.length === last - first + 1) return layers.map(tidy);
  if (first === last) return [tidy(layers.join(' '))];
  // A font with wrong letters can spell the form feed that ends a page, and shift all that follow.
  const middle = Math.floor((first + last) / 2);
  return [...(await readLayers(pdf, first, middle)), ...(await readLayers(pdf, middle + 1, last))];
}

/** The text layer of every page, beside whatever OCR `ocrFolder` holds. */
export async function collectText(
  pdf: string,
  pageCount: number,
  ocrFolder: string,
): Promise<BookText> {
  const text: BookText = { v: 1, ocr: true, pages: [] };
  for (const [index, layer] of (await readLayers(pdf, 1, pageCount)).entries()) {
    const file = join(ocrFolder, `${index + 1}.txt`);
    const recognised = existsSync(file);
    text.ocr &&= recognised;
    text.pages.push({ layer, ocr: recognised ? await readFile(file, 'utf8') : '' });
  }
  return text;
}
