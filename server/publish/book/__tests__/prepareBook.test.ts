import assert from 'node:assert/strict';
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import pLimit from 'p-limit';

import { boxesPath, pagePicturePath } from '@/domain/reading/bookFiles';

import { sizeOf } from '../mediaFiles';
import { RECIPE } from '../recipe';
import { newFolder, pagesSaying, pdfOf, prepare, saveFile } from './testBooks';

const file = saveFile(pdfOf(pagesSaying('one', 'two', 'three')));

const listing = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();

function withEnv<T>(changes: Record<string, string>, work: () => Promise<T>): Promise<T> {
  const before = process.env;
  process.env = { ...before, ...changes };
  return work().finally(() => (process.env = before));
}

/** Tesseract finds no Arabic here, so whatever OCR text there is was kept from before. */
const withoutTesseract = <T>(work: () => Promise<T>) =>
  withEnv({ TESSDATA_PREFIX: newFolder() }, work);

const first = prepare(file, { ocr: true });

/** A data folder as the first publish left it. */
async function published() {
  const data = newFolder();
  cpSync((await first).data, data, { recursive: true });
  return { book: (await first).book, data };
}

const contents = (data: string) =>
  listing(join(data, 'media')).map((name) => [name, sizeOf(join(data, 'media', name))]);

test('serves the PDF unchanged, and runs no program when nothing has changed', async () => {
  const { book, data } = await published();
  assert.deepEqual(readFileSync(join(data, book.pdfUrl)), readFileSync(file));
  assert.deepEqual([book.pages, book.sizeBytes, book.lacksOcr], [3, statSync(file).size, false]);
  assert.equal(book.downloadBytes, sizeOf(join(data, 'media')));

  for (const ocr of [true, false]) {
    const again = await withEnv({ PATH: '' }, () => prepare(file, { ocr }, data));
    assert.deepEqual(again.book, book);
  }
});

test('mends whatever is lost or cut short in the media, without repeating OCR', async () => {
  const { book, data } = await published();
  const complete = contents(data);
  const cut = (url: string) => truncateSync(join(data, url), 40);
  const { pdfUrl, coverUrl, outlineUrl, textUrl, layoutUrl } = book;
  const damages = [
    () => [pdfUrl, coverUrl, outlineUrl, pagePicturePath(book, 2)].forEach(cut),
    () => cut(boxesPath(book.boxesUrl, 1)),
    () => [textUrl, layoutUrl].forEach(cut),
    () => rmSync(join(data, 'media'), { recursive: true }),
  ];
  for (const damage of damages) {
    damage();
    assert.deepEqual((await withoutTesseract(() => prepare(file, {}, data))).book, book);
    assert.deepEqual(contents(data), complete);
  }
});

test('a restored backup keeps its OCR, though the cache is gone and a picture is cut', async () => {
  const { book, data } = await published();
  const complete = contents(data);
  for (const ocr of [false, true]) {
    rmSync(join(data, '.publisher'), { recursive: true });
    truncateSync(join(data, pagePicturePath(book, 1)), 40);
    const restored = await withoutTesseract(() => prepare(file, { ocr, published: book }, data));
    assert.deepEqual([restored.book, contents(data)], [book, complete]);
  }
});

test('a book from 1.0.0 gets new pictures, and keeps its OCR text until it is read again', async () => {
  const data = newFolder();
  const old = { pages: 3, pagesUrl: '/media/old-pages', textUrl: '/media/old-text.json' };
  const pages = ['واحد', 'اثنان', 'ثلاثة'].map((ocr) => ({ layer: '', ocr }));
  mkdirSync(join(data, 'media'));
  writeFileSync(join(data, old.textUrl), JSON.stringify({ v: 1, ocr: true, pages }));

  const { book, boxes } = await prepare(file, { ocr: false, published: old }, data);
  assert.deepEqual([book.textUrl, book.lacksOcr], [old.textUrl, false]);
  assert.match(book.pagesUrl, new RegExp(`-${RECIPE}$`));
  assert.equal(boxes(2).lines[0].text, 'two');

  const read = await prepare(file, { ocr: true, published: book }, data);
  assert.deepEqual(read.book, (await first).book);
});

test('reports a lack of OCR, and then vouches for no text', async () => {
  const { book, text, layout } = await withoutTesseract(() => prepare(file, { ocr: true }));
  assert.deepEqual([book.lacksOcr, text.ocr, layout.soundText], [true, false, false]);
  assert.notEqual(book.textUrl, (await first).book.textUrl);
});

test('keeps finished pages across a failure', async () => {
  const data = newFolder();
  const advance = (share: number) => assert.ok(share < 0.5, 'disk full');
  await assert.rejects(prepare(file, { limit: pLimit(1), advance }, data), /disk full/);
  const drawn = listing(data).filter((name) => name.endsWith('.webp'));
  const stamps = () => drawn.map((name) => statSync(join(data, name)).mtimeMs);
  const before = stamps();
  await prepare(file, {}, data);
  assert.deepEqual([drawn.length, stamps()], [2, before]);
});

test('refuses a file that changed after it was hashed', async () => {
  const changing = saveFile(pdfOf(pagesSaying('one')));
  const limit = pLimit(1);
  const changeFirst = (...call: Parameters<typeof limit>) => {
    writeFileSync(changing, pdfOf(pagesSaying('two')));
    return limit(...call);
  };
  await assert.rejects(prepare(changing, { limit: changeFirst as typeof limit }), /changed while/);
});
