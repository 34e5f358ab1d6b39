import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

import { formatCount } from '../limits';

/** Reads UTF-8 text, with or without a BOM. `howToSave` ends the message for anything else. */
export async function readTextFile(
  file: string,
  { maxBytes, howToSave }: { maxBytes: number; howToSave: string },
): Promise<string> {
  if ((await stat(file)).size > maxBytes) {
    throw new Error(`is larger than the limit of ${formatCount(maxBytes)} bytes`);
  }
  const bytes = await readFile(file);
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Error(`is not UTF-8 text. ${howToSave}`);
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}
