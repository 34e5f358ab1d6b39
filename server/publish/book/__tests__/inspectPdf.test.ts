import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { refuseHoles } from '../holes';
import { inspectPdf } from '../inspectPdf';
import { pagesSaying, pdfOf, prepare, saveFile } from './testBooks';

const whole = pdfOf(pagesSaying('one', 'two', 'three'));
const qpdf = (...options: string[]) => execFileSync('qpdf', [saveFile(whole), ...options, '-']);

test('counts pages, whatever the title says', async () => {
  const pdf = pdfOf([{}, {}], { objects: ['<< /Title (x\nPages: 9) >>'], trailer: '/Info 7 0 R' });
  assert.deepEqual(await inspectPdf(saveFile(pdf)), { pages: 2 });
});

const refusals: [string, () => string | Buffer, RegExp][] = [
  ['an empty file', () => '', /is empty/],
  ['a web page', () => '<html>Not found</html>', /not a PDF/],
  ['a cut-short file', () => whole.subarray(0, 500), /damaged \(its end is missing/],
  [
    'a cut-short file that poppler would open',
    () => qpdf('--linearize').subarray(0, -400),
    /damaged/,
  ],
  ['a file of rubbish', () => '%PDF-1.4\nrubbish\nstartxref\n0\n%%EOF', /damaged/],
  ['a file without pages', () => pdfOf([]), /damaged/],
  ['a locked file', () => qpdf('--encrypt', 'user', 'owner', '256', '--'), /needs a password/],
  ['too many pages', () => pdfOf(Array(10_001).fill({})), /10001 pages; the limit is 10000/],
];
for (const [name, content, cause] of refusals) {
  test(`refuses ${name}`, () => assert.rejects(inspectPdf(saveFile(content())), cause));
}

test('accepts a PDF that forbids copying and printing', async () => {
  const restricted = qpdf('--encrypt', '', 'owner', '256', '--extract=n', '--print=none', '--');
  const { text } = await prepare(saveFile(restricted));
  assert.deepEqual(
    text.pages.map((page) => page.layer),
    ['one', 'two', 'three'],
  );
});

test('refuses a PDF with a zeroed middle, but not one whose picture is all zeros', async () => {
  const pages = pagesSaying('one', 'two '.repeat(500), 'three');
  const holed = pdfOf(pages);
  const hole = holed.indexOf('two two');
  await assert.rejects(prepare(saveFile(holed.fill(0, hole, hole + 2200))), /only zeros/);

  const black = 'BI /W 40 /H 40 /BPC 8 /CS /G ID ' + '\0'.repeat(1600) + ' EI';
  await refuseHoles(saveFile(pdfOf([{ content: black }])));
});
