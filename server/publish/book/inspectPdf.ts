import { open } from 'node:fs/promises';
import { resolve } from 'node:path';

import { runTool, ToolFailedError } from '../runTool';

const MAX_PAGES = 10_000;
const HEAD_BYTES = 1024;
const TAIL_BYTES = 65_536;
const TIMEOUT_MS = 60_000;

export class DamagedPdfError extends Error {
  constructor(detail: string) {
    super(`The PDF is damaged (${detail}). Download or export it again.`);
  }
}

async function readEnds(file: string): Promise<{ head: string; tail: string }> {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const read = async (length: number, position: number) => {
      const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, position);
      return buffer.toString('latin1', 0, bytesRead);
    };
    return {
      head: await read(HEAD_BYTES, 0),
      tail: await read(TAIL_BYTES, Math.max(0, size - TAIL_BYTES)),
    };
  } finally {
    await handle.close();
  }
}

async function countPages(file: string): Promise<number> {
  try {
    const { stdout } = await runTool('pdfinfo', [resolve(file)], { timeoutMs: TIMEOUT_MS });
    // The last such line, as the book's own title and author are printed before it.
    return Number([...stdout.toString().matchAll(/^Pages: +(\d+)/gm)].at(-1)?.[1] ?? 0);
  } catch (error) {
    if (!(error instanceof ToolFailedError)) throw error;
    if (!/Incorrect password/.test(error.stderr)) throw new DamagedPdfError(error.message);
    throw new Error('The PDF needs a password. Save a copy that opens without one.');
  }
}

/** Checks that a file can be published as a book. The message of what it throws is the cause. */
export async function inspectPdf(file: string): Promise<{ pages: number }> {
  const { head, tail } = await readEnds(file);
  if (head === '') throw new Error('The file is empty.');
  if (!head.includes('%PDF-')) throw new Error('The file is not a PDF.');
  // poppler opens some interrupted downloads, and draws their missing pages blank.
  if (tail.lastIndexOf('startxref') <= tail.lastIndexOf('endobj')) {
    throw new DamagedPdfError('its end is missing');
  }

  const pages = await countPages(file);
  if (pages === 0) throw new DamagedPdfError('it has no pages');
  if (pages > MAX_PAGES) {
    throw new Error(
      `The PDF has ${pages} pages; the limit is ${MAX_PAGES}. Split it into volumes.`,
    );
  }
  return { pages };
}
