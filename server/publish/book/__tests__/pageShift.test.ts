import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { patch, printed, sheetOf, vocalisedLines } from '../../../testing/scannedPages';
import { findPageShift } from '../shift/pageShift';
import { pagesSaying, pdfOf, saveFile, scanOf } from './testBooks';

const SIZE = { width: 500, height: 700 };
const typeset = (words: string) =>
  saveFile(pdfOf(pagesSaying(...words.split(' ').map((it) => it.replace('_', '')))));
const scan = async (pages: Promise<Buffer>[]) => saveFile(await scanOf(await Promise.all(pages)));
const page = async (lines: string[]) => sheetOf([await printed(lines, 450, 60, 18)], SIZE);

test('pages put before, into or taken out of a typeset book', async () => {
  const older = typeset('alpha _ beta gamma delta omega');
  assert.deepEqual(await findPageShift(older, typeset('cover _ alpha _ beta gamma delta omega')), [
    { first: 1, last: 6, by: 2 },
  ]);
  assert.deepEqual(await findPageShift(older, typeset('alpha _ beta delta omega')), [
    { first: 1, last: 3, by: 0 },
    { first: 5, last: 6, by: -1 },
  ]);
  assert.deepEqual(await findPageShift(older, typeset('alpha _ beta mended delta omega')), [
    { first: 1, last: 6, by: 0 },
  ]);
});

test('nothing is guessed from pages that all look alike, or without the older file', async () => {
  assert.deepEqual(await findPageShift(typeset('same same'), typeset('same same same')), []);
  assert.deepEqual(await findPageShift(saveFile(''), typeset('alpha')), []);
});

test('a scan is found in another scan of its edition, and not in another edition', async () => {
  const lines = vocalisedLines(1, 80);
  const pagesOf = (length: number) =>
    [0, 1, 2, 3, 4].map((at) => page(lines.slice(at * length, (at + 1) * length)));
  const older = await scan(pagesOf(16));

  const rescanned = pagesOf(16).map(async (picture) => {
    const askew = await sharp(await picture)
      .rotate(0.3, { background: '#fff' })
      .resize(460)
      .toBuffer();
    return sheetOf([{ input: askew, left: 30, top: 10 }, patch(8, 680, 3, 3)], SIZE);
  });
  const newer = await scan([page(vocalisedLines(2, 16)), ...rescanned]);
  assert.deepEqual(await findPageShift(older, newer), [{ first: 1, last: 5, by: 1 }]);
  assert.deepEqual(await findPageShift(older, await scan(pagesOf(14))), []);
});
