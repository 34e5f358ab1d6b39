import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bookLayoutSchema, WHOLE_SHEET, type Box } from '@/domain/reading/bookFiles';

import { seededRandom } from '../../../testing/seededRandom';
import { outlineOfNumber } from '../ink/numerals';
import { cropBook } from '../layout/crops';
import { findPrintedOffset, numbersAtEnds } from '../layout/printedOffset';

const FULL = { x: 0.12, y: 0.1, width: 0.7, height: 0.8 };

const holds = (outer: Box, inner: Box, by = 2e-4) =>
  outer.x - by <= inner.x &&
  outer.y - by <= inner.y &&
  outer.x + outer.width + by >= inner.x + inner.width &&
  outer.y + outer.height + by >= inner.y + inner.height;

test('a crop holds all of its print and stays on the sheet, whatever the book', () => {
  const random = seededRandom(1);
  const box = () => {
    const [x, y] = [random(), random()];
    return { x, y, width: random() * (1 - x), height: random() * (1 - y) };
  };
  for (let book = 0; book < 200; book++) {
    const sheets = Array.from({ length: 1 + Math.floor(random() * 12) }, () => ({
      aspect: random() < 0.8 ? 0.7 : 1.4,
      print: random() < 0.1 ? undefined : box(),
    }));
    const pages = cropBook(sheets);
    bookLayoutSchema.parse({ v: 1, pages, printedOffset: null, soundText: false });
    sheets.forEach(({ print }, at) => {
      assert.ok(
        holds(WHOLE_SHEET, pages[at].crop) && holds(pages[at].crop, print ?? pages[at].crop),
      );
    });
  }
});

test('the scale is steady over shifted, short and blank pages, and yields to a marginal note', () => {
  const prints = [
    ...[0.12, 0.18, 0.11, 0.19, 0.13].map((x) => ({ ...FULL, x })),
    { x: 0.6, y: 0.1, width: 0.25, height: 0.05 },
    undefined,
    { ...FULL, width: 0.85 },
  ];
  const crops = cropBook(prints.map((print) => ({ print, aspect: 0.7 }))).map(({ crop }) => crop);
  assert.equal(new Set(crops.slice(0, 7).map((it) => `${it.width} ${it.height}`)).size, 1);
  assert.ok(FULL.width / crops[0].width > 0.95);
  assert.equal(crops[5].y, crops[0].y);
  assert.ok(crops[7].width > 0.85);
});

test('a spread with a blank half is one page, and a slide with a gap is no spread', () => {
  const [right, left] = [0.55, 0.05].map((x) => ({ ...FULL, x, width: 0.4 }));
  const print = { ...FULL, x: 0.05, width: 0.9 };
  const spread = { aspect: 1.4, print, spread: { fold: 0.5, right, left } };
  const [both, one] = cropBook([spread, { aspect: 1.4, print: left, spread: { fold: 0.5, left } }]);
  assert.ok(holds(both.halves[0], right) && holds(both.halves[1], left));
  assert.deepEqual(one, { crop: both.halves[1] });

  const slide = { aspect: 1.4, print };
  assert.equal(cropBook([spread, slide, slide])[0].halves, undefined);
});

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const unnumbered = (pages: number) => Array<number>(pages).fill(0);

/** A tenth of the numbers are missed, and other things look like numbers. */
function offsetOf(printed: number[], as: 'numbers' | 'outlines', seed = 1) {
  const random = seededRandom(seed);
  const pages = printed.map((number) => {
    const seen = [number > 0 && random() > 0.1 ? number : 7, 1 + Math.floor(random() * 300)];
    return as === 'numbers'
      ? { numbers: seen, outlines: [] }
      : { numbers: [], outlines: seen.map(outlineOfNumber) };
  });
  return findPrintedOffset(pages);
}

test('the printed offset is found from numbers that are read, or only from their outlines', () => {
  for (const as of ['numbers', 'outlines'] as const) {
    assert.equal(offsetOf([...unnumbered(4), ...range(1, 160)], as), 4);
    assert.equal(offsetOf(range(3, 160), as), -2);
  }
  assert.equal(offsetOf(range(401, 430), 'numbers'), -400);
  assert.deepEqual(numbersAtEnds(['باب ١٢', 'ص3', 'نص 99', 'آية:١٥', '- 70 -']), [12, 70]);
});

test('no offset is given where it is not certain', () => {
  for (const as of ['numbers', 'outlines'] as const) {
    for (const seed of range(1, 2)) {
      assert.equal(offsetOf([...range(1, 90), ...range(93, 160)], as, seed), null, 'a lost leaf');
      assert.equal(offsetOf([...range(1, 100), ...range(1, 80)], as, seed), null, 'two volumes');
      assert.equal(offsetOf(unnumbered(100), as, seed), null);
    }
    assert.equal(offsetOf(range(1, 3), as), null);
  }
  assert.equal(offsetOf(range(321, 480), 'outlines'), null, '٣٢١ has the outline of ٤٢١');
});
