import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BookText } from '@/domain/reading/bookFiles';

import { MissingToolError, runTool, ToolFailedError } from '../runTool';
import { writeWhole } from './files';
import { renderPages, type PageRun } from './render';

/** A4 at 200 dots an inch. */
const OCR_LONG_SIDE = 2340;
const OCR_TIMEOUT_MS = 600_000;

/** Drops the direction marks and blank lines that the tools add; a third of poppler's output. */
function tidy(text: string): string {
  // poppler writes punctuation between Arabic words as a left-to-right run, space first.
  return text
    .replace(/\u202A([\p{P} ]+)\u202C/gu, (_, run: string) => [...run].reverse().join(''))
    .replace(/[\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

export async function canReadArabic(): Promise<boolean> {
  try {
    const { stdout } = await runTool('tesseract', ['--list-langs']);
    return /^ara\s*$/m.test(stdout.toString());
  } catch (error) {
    if (error instanceof MissingToolError || error instanceof ToolFailedError) return false;
    throw error;
  }
}

/** Reads a run of pages by OCR into `folder` as 1.txt, 2.txt and so on. */
export async function recognisePages(pdf: string, run: PageRun, folder: string): Promise<void> {
  const bitmaps = await renderPages(pdf, run, { longSide: OCR_LONG_SIDE, gray: true });
  for (const { page, file } of bitmaps) {
    // Piped, because tesseract on Windows cannot open a path with Arabic in it.
    const { stdout } = await runTool('tesseract', ['-', '-', '-l', 'ara', '--dpi', '200'], {
      input: file,
      // Every core already has a page of its own.
      env: { OMP_THREAD_LIMIT: '1' },
      timeoutMs: OCR_TIMEOUT_MS,
    });
    await writeWhole(join(folder, `${page}.txt`), tidy(stdout.toString()));
  }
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
