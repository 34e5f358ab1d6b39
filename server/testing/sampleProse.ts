import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openCatalogReader } from '../db/catalogReader';

const read = (name: string) =>
  readFileSync(path.join(__dirname, '../../sample/text', name), 'utf8');
const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{M}]+/gu) ?? [];

/** The words of each chapter of the sample's book, which fills a page. */
export const CHAPTERS = read('books/course-text.md').split(/^### /m).slice(1).map(wordsOf);

/** Other prose on the same subject. */
export const OTHER_PROSE = wordsOf(read('books/1-first-month.md') + read('books/2-questions.md'));

/** The PDF that holds `CHAPTERS`, of which the first is on this page. */
export const FIRST_CHAPTERS_PAGE = 7;

export function sampleBookFile(): string {
  const dataDir = path.join(__dirname, '../../sample/catalog');
  const reader = openCatalogReader(dataDir);
  const book = reader?.read().books.find(({ sectionId }) => sectionId);
  reader?.close();
  return path.join(dataDir, book?.pdfUrl ?? '');
}
