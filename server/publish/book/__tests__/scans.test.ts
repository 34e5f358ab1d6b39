import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { lightPicturePath, type Box } from '@/domain/reading/bookFiles';

import { patch, printed, sheetOf, vocalisedLines } from '../../../testing/scannedPages';
import { seededRandom } from '../../../testing/seededRandom';
import { lookAt, printAndSpread } from '../studyPage';
import { wordsOf } from '../words/soundness';
import { prepare, saveFile, scanOf } from './testBooks';

const [WIDTH, HEIGHT] = [1400, 2000];
const LINES = vocalisedLines(1, 6);

const printIn = async (sheet: Buffer) => printAndSpread(await lookAt(sharp(sheet))).print;
const edges = ({ x, y, width, height }: Box) =>
  [x * WIDTH, y * HEIGHT, (x + width) * WIDTH, (y + height) * HEIGHT].map(Math.round);

function assertNear(found: number[], wanted: number[], by = 4) {
  assert.ok(
    found.every((value, at) => Math.abs(value - wanted[at]) <= by),
    `${found} is not ${wanted}`,
  );
}

/** Each line is there once, in its place, with many of its words. */
function assertReads(found: string[], lines: string[]) {
  assert.equal(found.length, lines.length, found.join('\n'));
  lines.forEach((line, index) => {
    const right = wordsOf(line).filter((word) => wordsOf(found[index]).includes(word));
    assert.ok(right.length >= 0.4 * wordsOf(line).length, `${found[index]} is not ${line}`);
  });
}

test('print is found among specks and scanner edges, on white or tinted paper', async () => {
  const text = await printed(LINES, 1150, 400);
  for (const seed of [1, 2, 3]) {
    const random = seededRandom(seed);
    const upTo = (most: number) => Math.floor(random() * most);
    const specks = Array.from({ length: 60 }, () =>
      patch(upTo(1380), upTo(2) ? upTo(330) : 1100 + upTo(880), 2 + upTo(7), 2 + upTo(7)),
    );
    const edgeMarks = [patch(0, 0, 20 + upTo(90), HEIGHT), patch(1350, 0, 3, 1500)];
    const paper = seed === 1 ? '#fff' : '#d9c9a0';
    const sheet = await sheetOf([text, ...specks, ...edgeMarks, patch(0, 1960, 900, 40)], {
      paper,
    });
    assertNear(edges(await printIn(sheet)), [text.left, 400, 1150, 400 + text.height]);
  }
});

test('a faint note in the margin, a lone page number and a dark heading are print', async () => {
  const note = await printed(['<span color="#aaa">صح</span>'], 1385, 500, 26);
  const number = await printed(['١'], 700, 1850);
  const heading = await printed(['<span color="#fff">باب فضل العلم وأهله</span>'], 900, 30);
  const parts = [await printed(LINES, 1150, 400), note, number, patch(0, 0, WIDTH, 120), heading];
  const [, top, right, bottom] = edges(await printIn(await sheetOf(parts)));
  assertNear([top, right, bottom], [30, 1385, 1850 + number.height]);
});

test('every vocalised line is read once, with its words from the right, whichever way up', async () => {
  const text = await printed(LINES, 1150, 200);
  const upright = await sheetOf([text], { height: 1500 });
  const sideways = await sharp(upright).rotate(90).toBuffer();
  const book = await prepare(saveFile(await scanOf([upright, sideways])), { ocr: true });
  for (const page of [1, 2]) assertReads(book.text.pages[page - 1].ocr.split('\n'), LINES);

  const { source, lines } = book.boxes(1);
  assert.deepEqual([source, book.layout.soundText], ['ocr', false]);
  assert.equal(lines.map((line) => line.text).join('\n'), book.text.pages[0].ocr);
  for (const { words } of lines) {
    assert.ok(words.every(({ box }, at) => at === 0 || box.x < words[at - 1].box.x));
    assertNear([(words[0].box.x + words[0].box.width) * WIDTH], [1150], 15);
  }
  // Turned clockwise, the first line is on the right and begins at the foot.
  const [first] = book.boxes(2).lines[0].words;
  assertNear(
    [(first.box.x + first.box.width) * 1500, (first.box.y + first.box.height) * WIDTH],
    [1300, 1150],
    25,
  );
});

test('two pages to a sheet are two halves, read right first', async () => {
  const [right, left] = [vocalisedLines(2, 4, 7), vocalisedLines(3, 4, 7)];
  const parts = [await printed(right, 2050, 200), await printed(left, 950, 200)];
  const sheet = await sheetOf([...parts, patch(1085, 0, 30, 1500, '#444')], {
    width: 2200,
    height: 1500,
  });
  const { layout, text, picture } = await prepare(saveFile(await scanOf([sheet])), { ocr: true });
  const [first, second] = layout.pages[0].halves;
  assert.ok(first.x >= 0.5 && second.x + second.width <= 0.5);
  assertReads(text.pages[0].ocr.split('\n'), [...right, ...left]);
  assert.ok((await sharp(picture(1)).metadata()).width > 2600);
});

test('a scan’s own text layer is never sound, and a heavy picture has a light one', async () => {
  const noise = { type: 'gaussian', mean: 200, sigma: 30 } as const;
  const grain = sharp({
    create: { width: 500, height: 300, channels: 3, background: '#fff', noise },
  });
  const over = 'BT 3 Tr /F 30 Tf 50 200 Td (hidden words) Tj ET';
  const pdf = await scanOf([await grain.png().toBuffer()], { over });
  const { book, data, layout, boxes } = await prepare(saveFile(pdf));
  assert.deepEqual([boxes(1).source, boxes(1).lines[0].text], ['ocr', 'hidden words']);
  assert.ok(layout.pages[0].light && existsSync(join(data, lightPicturePath(book, 1))));
});
