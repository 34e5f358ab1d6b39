import { existsSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.resolve(__dirname, '../..', process.env.SHARED_DATA ?? '../shared/data');

/** A real file that other people made. These are not part of the project. */
export function sharedFile(name: string): string {
  return path.join(FOLDER, name);
}

/** Options for a test that reads them: it is skipped where they are absent. */
export const NEEDS_SHARED_DATA = { skip: !existsSync(FOLDER) && 'SHARED_DATA is not present' };
