import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

import pLimit from 'p-limit';

import { bookOutlineSchema, bookTextSchema } from '@/domain/reading/bookFiles';

import { prepareBook, type BookJob } from '../prepareBook';
import { RECIPE } from '../recipe';

const root = mkdtempSync(join(tmpdir(), 'كتب '));
after(() => rmSync(root, { recursive: true, force: true }));

export const newFolder = () => mkdtempSync(join(root, 'test-'));

export function saveFile(content: string | Buffer): string {
  const file = join(newFolder(), `-كتاب 'الأول'.pdf`);
  writeFileSync(file, content);
  return file;
}

const limit = pLimit(2);

/** Prepares a PDF in the data folder `data`, and reads back what was made. */
export async function prepare(file: string, options: Partial<BookJob> = {}, data = newFolder()) {
  const contentHash = createHash('sha256').update(readFileSync(file)).digest('hex');
  const folders = { mediaDir: join(data, 'media'), cacheDir: join(data, 'cache') };
  const book = await prepareBook({ file, contentHash, ocr: false, limit, ...folders, ...options });
  const json = (url: string) => JSON.parse(readFileSync(join(data, url), 'utf8'));
  return {
    book,
    data,
    cache: join(folders.cacheDir, contentHash, RECIPE),
    outline: bookOutlineSchema.parse(json(book.outlineUrl)),
    text: bookTextSchema.parse(json(book.textUrl)),
    picture: (page: number) => readFileSync(join(data, book.pagesUrl, `${page}.webp`)),
  };
}

interface TestPage {
  entries?: string;
  content?: string;
}

/** Page N is object 2N + 1, and `objects` are numbered on from the last page's content. */
export function pdfOf(
  pages: TestPage[],
  { catalog = '', objects = [] as string[], trailer = '' } = {},
): Buffer {
  const font = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
  const kids = pages.map((_, index) => `${2 * index + 3} 0 R`).join(' ');
  const bodies = [
    `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 400 600] /Resources << ${font} >> >>`,
    ...pages.flatMap(({ entries = '', content = '' }, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${2 * index + 4} 0 R ${entries} >>`,
      streamOf(content),
    ]),
    ...objects,
  ];
  let pdf = '%PDF-1.7\n';
  let xref = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  bodies.forEach((body, index) => {
    xref += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${body}\nendobj\n`;
  });
  const end = `trailer\n<< /Size ${bodies.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${pdf.length}\n%%EOF\n`;
  return Buffer.from(pdf + xref + end, 'latin1');
}

export function streamOf(content: string, entries = ''): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

export const pagesSaying = (...words: string[]): TestPage[] =>
  words.map((word) => ({ content: `BT /F 30 Tf 50 500 Td (${word}) Tj ET` }));
