import { join } from 'node:path';

import { MissingToolError, runTool, ToolFailedError } from '../runTool';
import { writeWhole } from './files';
import { renderPages, type PageRun } from './render';
import { tidy } from './text';

/** A4 at 200 dots an inch. Finer pictures take longer and read no better. */
const LONG_SIDE = 2340;
const TIMEOUT_MS = 600_000;
/** tesseract's page segmentation modes. */
const LAYOUT = { analysed: '3', oneBlock: '6' };
const WORD = /[ء-ي]{4,}/g;
const SPARSE_PAGE_WORDS = 40;

export async function canReadArabic(): Promise<boolean> {
  try {
    const { stdout } = await runTool('tesseract', ['--list-langs']);
    return /^ara\s*$/m.test(stdout.toString());
  } catch (error) {
    if (error instanceof MissingToolError || error instanceof ToolFailedError) return false;
    throw error;
  }
}

async function recognise(image: Buffer, layout: string): Promise<string> {
  // Piped, because tesseract on Windows cannot open a path with Arabic in it.
  const { stdout } = await runTool(
    'tesseract',
    ['-', '-', '-l', 'ara', '--dpi', '200', '--psm', layout],
    {
      input: image,
      // Every core already has a page of its own.
      env: { OMP_THREAD_LIMIT: '1' },
      timeoutMs: TIMEOUT_MS,
    },
  );
  return tidy(stdout.toString());
}

/** Layout analysis reads prose best, but takes the lone lines of title and contents pages for pictures. */
async function readPage(image: Buffer): Promise<string> {
  const text = await recognise(image, LAYOUT.analysed);
  if ((text.match(WORD)?.length ?? 0) >= SPARSE_PAGE_WORDS) return text;
  const missed = (await recognise(image, LAYOUT.oneBlock))
    .split('\n')
    .filter((line) => line.match(WORD)?.some((word) => !text.includes(word)));
  return [text, ...missed].join('\n').trim();
}

/** Reads a run of pages into `folder` as 1.txt, 2.txt and so on. */
export async function recognisePages(pdf: string, run: PageRun, folder: string): Promise<void> {
  for (const { page, file } of await renderPages(pdf, run, { longSide: LONG_SIDE, gray: true })) {
    const text = await readPage(file).catch((error: unknown) => {
      if (!(error instanceof ToolFailedError)) throw error;
      throw new Error(
        `OCR could not read page ${page} (${error.message}). --no-ocr publishes without it.`,
      );
    });
    await writeWhole(join(folder, `${page}.txt`), text);
  }
}
