import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import type { BookText } from '@/domain/reading/bookFiles';
import { bookSearch } from '@test/support/bookSearch';

import { NEEDS_SHARED_DATA, sharedFile } from '../../../testing/sharedData';
import { inspectPdf } from '../inspectPdf';
import { readOutline } from '../outline';
import { prepare, saveFile, scanOf } from './testBooks';

const WORD_EXPORT = sharedFile('pdf/fatawa-word-lam-alef-swapped.pdf');
const WORD_EXPORT_PAGE_3 = ['المعتزلة', 'الإنسان', 'الفلاسفة'];

const real = (name: string, ocr = false) => prepare(sharedFile(`pdf/${name}.pdf`), { ocr });
const outlineOf = (name: string, pages: number) =>
  readOutline(sharedFile(`pdf/${name}.pdf`), pages);

/** The other pages would only take time. */
function onePage(file: string, page: number, ocr: boolean) {
  const pdf = execFileSync('qpdf', ['--empty', '--pages', file, `${page}`, '--', '-']);
  return prepare(saveFile(pdf), { ocr });
}

function assertFinds(text: BookText, page: number, words: string[]) {
  const find = bookSearch({ text });
  const missed = words.filter((word) => !find(word).some((hit) => hit.exact && hit.page === page));
  assert.deepEqual(missed, []);
}

describe('real PDFs', NEEDS_SHARED_DATA, () => {
  test('a Word export with lam-alef swapped needs no OCR to be searched', async () => {
    const { text, picture, boxes } = await onePage(WORD_EXPORT, 3, false);
    assertFinds(text, 1, WORD_EXPORT_PAGE_3);
    assert.match(text.pages[0].layer, /من الطين، والجن/);
    assert.match(boxes(1).lines[0].text, /^السؤال التاسع: .* الإنسان مخلوق من الطين، والجن/);
    assert.ok(picture(1).length < 70_000);
  });

  test('an image-only copy of it is read by OCR', async () => {
    const options = '-f 3 -l 3 -r 200 -H 700 -jpeg'.split(' ');
    const jpeg = execFileSync('pdftoppm', [...options, WORD_EXPORT]);
    const { text } = await prepare(saveFile(await scanOf([jpeg])), { ocr: true });
    assertFinds(text, 1, WORD_EXPORT_PAGE_3);
  });

  test('a layer with wrong letters is not quoted, and a deep outline', async () => {
    const { chapters } = await outlineOf('free-culture-guide-outline', 37);
    assert.equal(chapters.length, 18);
    assert.equal(Math.max(...chapters.map(({ depth }) => depth)), 2);

    const file = sharedFile('pdf/free-culture-guide-outline.pdf');
    const { text, layout } = await onePage(file, 9, true);
    assertFinds(text, 1, ['لينكس', 'الاساسي', 'العملاقة']);
    assert.equal(layout.soundText, false);
  });

  test('a XeTeX book with an Arabic outline', async () => {
    const { chapters } = await outlineOf('amiri-documentation-xetex', 8);
    assert.equal(chapters.length, 14);
    assert.deepEqual(chapters[3], { title: 'لفظ الجلالة', page: 3, depth: 2 });
    const { text, layout } = await onePage(
      sharedFile('pdf/amiri-documentation-xetex.pdf'),
      1,
      true,
    );
    assertFinds(text, 1, ['الجلالة', 'مقدمة', 'المحتويات']);
    assert.equal(layout.soundText, false);
  });

  test('presentation forms', async () => {
    assertFinds((await real('ArabicCIDTrueType')).text, 1, ['الخطوط']);
  });

  test('printed labels', async () => {
    const outline = await outlineOf('labelled_pages', 11);
    assert.equal(outline.labels?.join(' '), 'i ii iii iv 1 2 3 a b 4 5');
  });

  test('four rotations of reversed text', async () => {
    const { outline, text, picture } = await real('habibi-rotated');
    assert.deepEqual(outline.aspects, [1.414, 0.7071, 1.414, 0.7071]);
    for (const page of [1, 2, 3, 4]) {
      const { width, height } = await sharp(picture(page)).metadata();
      assert.ok(Math.abs(width / height - outline.aspects[page - 1]) < 0.01);
      assertFinds(text, page, ['حبيبي']);
    }
  });

  for (const name of ['ccitt-scan', 'jpeg2000-image']) {
    test(`${name} is drawn, not left blank`, async () => {
      const { book, data, picture } = await real(name);
      for (const image of [picture(1), join(data, book.coverUrl)]) {
        assert.ok((await sharp(image).stats()).channels[0].stdev > 20);
      }
    });
  }

  test('the locked one is refused with its cause', async () => {
    await assert.rejects(inspectPdf(sharedFile('pdf/password-protected.pdf')), /needs a password/);
    await assert.rejects(real('password-protected'), /needs a password/);
  });
});
