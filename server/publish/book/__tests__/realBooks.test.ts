import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import type { BookText } from '@/domain/reading/bookFiles';
import { createBookSearch } from '@/domain/reading/search/bookSearch';

import { NEEDS_SHARED_DATA, sharedFile } from '../../../testing/sharedData';
import { inspectPdf } from '../inspectPdf';
import { pdfOf, prepare, saveFile, streamOf } from './testBooks';

const WORD_EXPORT = sharedFile('pdf/fatawa-word-lam-alef-swapped.pdf');
const WORD_EXPORT_PAGE_3 = ['المعتزلة', 'الإنسان', 'الفلاسفة'];

const real = (name: string, ocr = false) => prepare(sharedFile(`pdf/${name}.pdf`), { ocr });

/** Each word is found on the page, and its snippet shows it as the page does. */
function assertFinds(text: BookText, page: number, words: string[]) {
  const search = createBookSearch(text);
  for (const word of words) {
    const match = search.find(word).find((hit) => hit.page === page)?.match ?? 'nothing';
    assert.match(match.replace(/\p{M}/gu, '').replace('أ', 'ا'), new RegExp(word));
  }
}

describe('real PDFs', NEEDS_SHARED_DATA, () => {
  test('a Word export with lam-alef swapped needs no OCR', async () => {
    const { book, text, picture } = await prepare(WORD_EXPORT);
    assert.equal(book.pages, 26);
    assertFinds(text, 3, WORD_EXPORT_PAGE_3);
    assert.match(text.pages[2].layer, /من الطين، والجن/);
    assert.ok(picture(3).length < 50_000);
  });

  test('an image-only copy of it is read by OCR', async () => {
    const scan = (page: number) => {
      const jpeg = execFileSync(
        'pdftoppm',
        [
          ...`-f ${page} -l ${page} -scale-to-x 1654 -scale-to-y 2339 -jpeg`.split(' '),
          WORD_EXPORT,
        ],
        { maxBuffer: Infinity },
      );
      const image =
        '/Subtype /Image /Width 1654 /Height 2339 /BitsPerComponent 8 /ColorSpace /DeviceRGB /Filter /DCTDecode';
      return streamOf(jpeg.toString('latin1'), image);
    };
    const pages = [9, 10, 11].map((id) => ({
      entries: `/MediaBox [0 0 1654 2339] /Resources << /XObject << /I ${id} 0 R >> >>`,
      content: '1654 0 0 2339 0 0 cm /I Do',
    }));
    const { text } = await prepare(saveFile(pdfOf(pages, { objects: [1, 2, 3].map(scan) })), {
      ocr: true,
    });
    assertFinds(text, 3, WORD_EXPORT_PAGE_3);
    assert.deepEqual(createBookSearch(text).coverage, { source: 'ocr', pagesWithoutText: 0 });
  });

  test('a layer with wrong letters, and a deep outline', async () => {
    const { book, data, outline } = await real('free-culture-guide-outline');
    assert.equal(readdirSync(join(data, book.pagesUrl)).length, 37);
    assert.equal(outline.chapters.length, 18);
    assert.equal(Math.max(...outline.chapters.map(({ depth }) => depth)), 2);

    // OCR of the 28 later pages would only take time.
    const opening = execFileSync('qpdf', [
      '--empty',
      '--pages',
      join(data, book.pdfUrl),
      '1-9',
      '--',
      '-',
    ]);
    const { text } = await prepare(saveFile(opening), { ocr: true });
    assertFinds(text, 9, ['لينكس', 'الاساسي', 'العملاقة']);
  });

  test('a XeTeX book with an Arabic outline', async () => {
    const { outline, text } = await real('amiri-documentation-xetex', true);
    assert.equal(outline.chapters.length, 14);
    assert.deepEqual(outline.chapters[3], { title: 'لفظ الجلالة', page: 3, depth: 2 });
    assertFinds(text, 1, ['الجلالة', 'مقدمة', 'المحتويات']);
  });

  test('presentation forms', async () => {
    assertFinds((await real('ArabicCIDTrueType')).text, 1, ['الخطوط']);
  });

  test('printed labels', async () => {
    const { outline } = await real('labelled_pages');
    assert.equal(outline.labels?.join(' '), 'i ii iii iv 1 2 3 a b 4 5');
  });

  for (const ocr of [false, true]) {
    test(`four rotations of reversed text, ${ocr ? 'with' : 'without'} OCR`, async () => {
      const { outline, text, picture } = await real('habibi-rotated', ocr);
      assert.deepEqual(outline.aspects, [1.414, 0.7071, 1.414, 0.7071]);
      for (const page of [1, 2, 3, 4]) {
        const { width, height } = await sharp(picture(page)).metadata();
        assert.ok(Math.abs(width / height - outline.aspects[page - 1]) < 0.01);
        assertFinds(text, page, ['حبيبي']);
      }
    });
  }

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
