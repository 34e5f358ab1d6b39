import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';

import { runTool, ToolFailedError } from '../runTool';
import { DamagedPdfError } from './inspectPdf';

/** One sector of a disk, the least that goes missing. */
const HOLE = Buffer.alloc(512);
const CHUNK_BYTES = 4 << 20;
const TIMEOUT_MS = 3_600_000;
const COMPLAINT = /Syntax Error|Corrupt JPEG/;

async function hasRunOfZeros(file: string): Promise<boolean> {
  let tail = Buffer.alloc(0);
  for await (const chunk of createReadStream(file, { highWaterMark: CHUNK_BYTES })) {
    const bytes = Buffer.concat([tail, chunk]);
    if (bytes.includes(HOLE)) return true;
    tail = bytes.subarray(-HOLE.length);
  }
  return false;
}

/**
 * Refuses a PDF with zeros in place of a part that never arrived, whose pages poppler draws blank.
 * Sound files may have zeros, or make poppler complain, but hardly both.
 */
export async function refuseHoles(file: string): Promise<void> {
  if (!(await hasRunOfZeros(file))) return;
  const options = ['-gray', '-scale-to', '16', resolve(file)];
  const { stderr } = await runTool('pdftoppm', options, { timeoutMs: TIMEOUT_MS }).catch(
    (error: unknown) => {
      if (error instanceof ToolFailedError) return error;
      throw error;
    },
  );
  if (COMPLAINT.test(stderr)) throw new DamagedPdfError('a part of it is only zeros');
}
