import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inReadingOrder, textOf } from '../words/lines';
import { inLogicalOrder } from '../words/logicalOrder';
import { checkLayer, isQuotable, isSoundLayer } from '../words/soundness';
import { pdfOf, prepare, saveFile } from './testBooks';

const placed = (texts: string[], top = 0) =>
  texts.map((text, at) => ({ text, left: 50 * at, right: 50 * at + 40, top, bottom: top + 20 }));
const backwards = (text: string) => [...text].reverse().join('');

function logical(drawn: string[]): string {
  const line = placed(drawn);
  return textOf({ words: inLogicalOrder([line])(line) });
}

test('a layer’s lines are turned from the order of drawing into that of reading', () => {
  const [book, read, he] = ['كتاب', 'قرأ', 'هو'].map(backwards);
  assert.equal(logical(['New', 'York', '125', book, read]), 'قرأ كتاب 125 New York');
  assert.equal(logical([`.١٢${backwards('ص')}`, `(${book})`, he]), 'هو (كتاب) ص١٢.');
  assert.equal(logical([`)${book}(`, he]), 'هو (كتاب)');
  assert.equal(logical(['ﺱﻼﻣ'.normalize('NFC'), he]), 'هو ملاس');
  assert.equal(logical(['he', 'said', book, read, 'and', 'left']), 'he said قرأ كتاب and left');
});

test('harakat stay on their letters, whether they are drawn before or after them', () => {
  const word = 'كَتَبَ';
  assert.equal(logical([backwards(word)]), word);
  assert.equal(
    logical([
      word
        .match(/.\p{M}/gu)
        .reverse()
        .join(''),
    ]),
    word,
  );
});

test('kerned words stay apart, and a tanwin tells where a page puts its harakat', () => {
  const [books, three] = placed(['كتب', 'ثلاثة'].map(backwards));
  const kerned = [books, { ...three, left: books.right }];
  assert.equal(textOf({ words: inLogicalOrder([kerned])(kerned) }), 'ثلاثة كتب');
  assert.equal(logical(['ابًاب', 'عقّوت']), 'توقّع بابًا');
});

test('a page is not quoted if a word may be split, or its harakat a letter early', () => {
  const quotable = (layer: string, seen = layer) => isQuotable(checkLayer(layer, false, [], seen));
  assert.deepEqual(
    ['هذا الطريق', 'توقّع بابًا'].map((it) => quotable(it)),
    [true, true],
  );
  assert.equal(quotable('هذا الطر يق', 'هذا الطريق'), false);
  assert.equal(quotable('توّقع الخير'), false);
});

test('columns are read one after the other, and verses across', () => {
  const block = { left: 0, top: 0, right: 0, bottom: 0 };
  const firstWords = (length: number) => {
    const column = (name: string) =>
      [1, 2].map((row) => ({ words: placed(Array(length).fill(name + row), 40 * row) }));
    const lines = inReadingOrder([block, { ...block, isLeftColumn: true }], ['r', 'l'].map(column));
    return lines.map(({ words }) => [...new Set(words.map(({ text }) => text))].join('+'));
  };
  assert.deepEqual(firstWords(8), ['r1', 'r2', 'l1', 'l2']);
  assert.deepEqual(firstWords(4), ['r1+l1', 'r2+l2']);
});

test('a layer is sound only if it has no flaw and OCR saw the same words', () => {
  const text = 'طَلَبَ الإنسانُ العلم ثم كتب الفائدة في دفتره ولا يزال يراجع';
  const isSound = (layer: string, { isOverScan = false, ocr = true } = {}) =>
    isSoundLayer([checkLayer(layer, isOverScan, ocr ? text.split(' ') : [])], ocr);
  assert.equal(isSound(text), true);
  assert.equal(isSound(text, { ocr: false }), false);
  assert.equal(isSound(text, { isOverScan: true }), false);
  const flawed = ['اإلنسان', 'اهلل', 'كَ ّل', 'الذ ي قال', '\uE001', 'ﭑ ﭒ', 'العملةقة'];
  for (const flaw of flawed) assert.equal(isSound(`${text} ${flaw}`), false, flaw);
  assert.equal(isSound(text.replaceAll('ت', 'ن')), false);
  assert.equal(isSound(''), false);
});

test('boxes lie on their words in a cropped page, however it is rotated', async () => {
  const content = 'BT /F 10 Tf 110 75 Td (one two) Tj 0 -20 Td (three) Tj ET';
  const turns = [0, 90, 180, 270];
  const { boxes } = await prepare(
    saveFile(
      pdfOf(
        turns.map((turn) => ({ entries: `/CropBox [100 0 200 100] /Rotate ${turn}`, content })),
      ),
    ),
  );
  const middles = turns.map((_, index) => {
    const { lines } = boxes(index + 1);
    assert.deepEqual(
      lines.map(({ text }) => text),
      ['one two', 'three'],
    );
    const { x, y, width, height } = lines[0].words[0].box;
    return [x + width / 2, y + height / 2].map((share) => share.toFixed(1)).join(' ');
  });
  assert.deepEqual(middles, ['0.2 0.2', '0.8 0.2', '0.8 0.8', '0.2 0.8']);
});
