import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import imageOf from 'sharp';

import { NEEDS_SHARED_DATA, sharedFile } from '../server/testing/sharedData';
import { drawn, jumpTo, sharp } from './support/reader';
import { scanPdf } from './support/scanPdf';
import { scratchFolder } from './support/server';
import { expect, test } from './support/test';

function booksFolder() {
  const folder = scratchFolder();
  mkdirSync(path.join(folder, 'books'));
  return { folder, books: path.join(folder, 'books') };
}

/** How much of the ink in pdf.js's page is not where poppler's picture has it. */
async function inkAstray(page: Page, number: number, pictureUrl: string) {
  const canvas = await sharp(page, number).evaluate((c: HTMLCanvasElement) => c.toDataURL());
  const picture = await (await page.request.get(pictureUrl)).body();
  const [ours, theirs] = await Promise.all(
    [Buffer.from(canvas.split(',')[1], 'base64'), picture].map((image) =>
      imageOf(image).removeAlpha().resize(48, 48, { fit: 'fill' }).greyscale().raw().toBuffer(),
    ),
  );
  const apart = ours.reduce((sum, grey, i) => sum + Math.abs(grey - theirs[i]), 0);
  return apart / ours.reduce((sum, grey, i) => sum + 510 - grey - theirs[i], 1);
}

test("other people's PDFs are drawn as poppler draws them", async ({ page, ownServer }) => {
  test.skip(Boolean(NEEDS_SHARED_DATA.skip), 'SHARED_DATA is not present');
  test.slow();
  const { folder, books } = booksFolder();
  cpSync(sharedFile('pdf'), books, { recursive: true });
  await expect(ownServer.publish(folder, '--no-ocr')).rejects.toThrow(/password-protected\.pdf/);
  rmSync(path.join(books, 'password-protected.pdf'));
  await ownServer.publish(folder, '--no-ocr');
  const catalog = await ownServer.catalog();
  expect(catalog.books).toHaveLength(readdirSync(books).length);

  for (const { id, title, pages, pagesUrl } of catalog.books) {
    const numbers = title.includes('rotated') ? [1, 2, 3, 4] : [Math.min(3, pages)];
    await page.goto(`${ownServer.url}/read/${id}?page=${numbers[0]}`);
    for (const number of numbers) {
      const astray = await inkAstray(page, number, `${ownServer.url}${pagesUrl}/${number}.webp`);
      expect.soft(astray, `${title}, page ${number}`).toBeLessThan(0.25);
      const shown = await drawn(page, number).boundingBox();
      const pixels = await sharp(page, number).evaluate(
        (c: HTMLCanvasElement) => c.width / c.height,
      );
      expect(shown.width / shown.height).toBeCloseTo(pixels, 1);
      await page.keyboard.press('ArrowLeft');
    }
  }

  const { id } = catalog.books.find(({ title }) => title.includes('fatawa'));
  await page.goto(`${ownServer.url}/read/${id}?page=20`);
  await page.getByTestId('reader-search').click();
  await page.getByTestId('reader-search-input').fill('الفلاسفة');
  await expect(page.getByTestId('search-hit').first()).toContainText('صفحة 3');
});

test('a scan is fetched by ranges after its pictures, and never whole', async ({
  page,
  ownServer,
}) => {
  // Grain in a band at the top, which no compression shrinks.
  const bits = Buffer.alloc(250 * 2800, 0xff);
  createHash('shake256', { outputLength: 400_000 }).digest().copy(bits);
  const scan = scanPdf([{ width: 2000, height: 2800, bits }], 10);
  const { folder, books } = booksFolder();
  writeFileSync(path.join(books, 'sound.pdf'), scan);
  // With its index lost, pdf.js wants the whole file to build another.
  const unindexed = scan.toString('latin1').replace(/startxref\n\d+/, 'startxref\n9999');
  writeFileSync(path.join(books, 'unindexed.pdf'), unindexed, 'latin1');
  await ownServer.publish(folder, '--no-ocr');
  const [sound, broken] = (await ownServer.catalog()).books;

  let fetched = 0;
  page.on('request', (request) => {
    if (!request.url().endsWith('.pdf')) return;
    const [begin, end] = request.headers().range.match(/\d+/g).map(Number);
    fetched += end + 1 - begin;
  });
  let release: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/6.webp', (route) => held.then(() => route.continue()));
  await page.goto(`${ownServer.url}/read/${sound.id}?page=5`);
  await expect(drawn(page, 5).locator('img')).toBeVisible();
  expect(fetched).toBe(0);
  release();
  await expect(page.getByTestId('reader-stage').locator('canvas')).toHaveCount(3);
  expect(fetched).toBeLessThan(scan.length / 2);

  await page.getByTestId('reader-search').click();
  await expect(page.getByText('لا يمكن البحث في هذا الكتاب')).toBeVisible();
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByTestId('page-number').click();
  await page.getByTestId('printed-open').click();
  await page.getByTestId('printed-input').fill('١٠٥');
  await page.keyboard.press('Enter');
  await jumpTo(page, 7);
  await expect(page.getByTestId('page-number')).toContainText('المطبوع: 107');

  await page.goto(`${ownServer.url}/library`);
  fetched = 0;
  await page.getByTestId(`book-${broken.id}`).click();
  await expect(page.getByTestId('reader-download')).toBeVisible();
  expect(fetched).toBeLessThan(scan.length / 10);
  page.removeAllListeners('request');
  await page.getByTestId('reader-download').click();
  await expect(sharp(page, 1)).toBeVisible();
});
