import { readFileSync } from 'node:fs';
import path from 'node:path';

const read = (name) => readFileSync(path.join(__dirname, '../../../../sample/text', name), 'utf8');
const wordsOf = (text) => text.match(/[\p{L}\p{M}]+/gu);

/** The words of each chapter of the sample's book, which fills a page. */
export const CHAPTERS = read('books/course-text.md').split(/^### /m).slice(1).map(wordsOf);

/** Other prose on the same subject. */
export const OTHER_PROSE = wordsOf(read('books/1-first-month.md') + read('books/2-questions.md'));
