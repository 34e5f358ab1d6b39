import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import pLimit from 'p-limit';

import { readRecord } from '../record';
import { newFolder, pagesSaying, pdfOf, prepare, saveFile } from './testBooks';

const file = saveFile(pdfOf(pagesSaying('one', 'two', 'three')));

const listing = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();

function withEnv<T>(changes: Record<string, string>, work: () => Promise<T>): Promise<T> {
  const before = process.env;
  process.env = { ...before, ...changes };
  return work().finally(() => (process.env = before));
}

/** The work that a run reports as its total. */
async function pagesOfWork(data: string, ocr: boolean): Promise<number> {
  let work = 0;
  await prepare(file, { ocr, onProgress: (_, total) => (work = total) }, data);
  return work;
}

test('serves the PDF unchanged, and runs no program when nothing has changed', async () => {
  const { book, data } = await prepare(file, { ocr: true });
  assert.deepEqual(readFileSync(join(data, book.pdfUrl)), readFileSync(file));
  assert.deepEqual([book.pages, book.sizeBytes, book.lacksOcr], [3, statSync(file).size, false]);

  for (const ocr of [true, false]) {
    const again = await withEnv({ PATH: '' }, () => prepare(file, { ocr }, data));
    assert.deepEqual(again.book, book);
  }
});

test('makes again whatever is missing from the media, without repeating OCR', async () => {
  const { book, data } = await prepare(file, { ocr: true });
  const media = join(data, 'media');
  const complete = listing(media);
  const { pdfUrl, coverUrl, outlineUrl, textUrl, pagesUrl } = book;
  for (const url of [pdfUrl, coverUrl, outlineUrl, textUrl, pagesUrl, '/media']) {
    rmSync(join(data, url), { recursive: true });
    assert.deepEqual((await prepare(file, { ocr: false }, data)).book, book);
    assert.deepEqual(listing(media), complete);
  }
  rmSync(join(data, pagesUrl, '2.webp'));
  assert.equal(await pagesOfWork(data, true), 1);
  assert.deepEqual(listing(media), complete);
});

test('reports a lack of OCR, which a later publish fills in under a new name', async () => {
  const { book: off, data } = await prepare(file, { ocr: false });
  const noArabic = await withEnv({ TESSDATA_PREFIX: newFolder() }, () =>
    prepare(file, { ocr: true }, data),
  );
  assert.deepEqual([off.lacksOcr, noArabic.book.lacksOcr, noArabic.text.ocr], [true, true, false]);

  const { book, text } = await prepare(file, { ocr: true }, data);
  assert.equal(text.ocr, true);
  assert.notEqual(book.textUrl, off.textUrl);
  assert.deepEqual(book, { ...off, textUrl: book.textUrl, lacksOcr: false });
});

test('keeps finished pages and OCR across a failure, and shows no half-filled folder', async () => {
  const data = newFolder();
  const onProgress = (done: number) => assert.ok(done < 5, 'disk full');
  await assert.rejects(
    prepare(file, { ocr: true, limit: pLimit(1), onProgress }, data),
    /disk full/,
  );
  assert.deepEqual(
    listing(join(data, 'media')).filter((name) => /pages|part/.test(name)),
    [],
  );
  assert.equal(await pagesOfWork(data, true), 1);
});

test('two copies of a book at once share the work', async () => {
  const data = newFolder();
  const work = await Promise.all([pagesOfWork(data, false), pagesOfWork(data, false)]);
  assert.deepEqual(work, [3, 0]);
});

test('a damaged record is made anew, and one of version 1 is read', async () => {
  const { book, data, cache } = await prepare(file);
  assert.equal(existsSync(join(cache, 'pages')), false);
  writeFileSync(join(cache, 'book.json'), '{"v":');
  assert.deepEqual((await prepare(file, {}, data)).book, book);

  assert.equal((await readRecord(join(__dirname, 'fixtures')))?.pages, 2);
});
