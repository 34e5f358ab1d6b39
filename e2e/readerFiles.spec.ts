import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { scanOf } from '../server/testing/pdfOf';
import { printed, sheetOf, vocalisedLines } from '../server/testing/scannedPages';
import { NEEDS_SHARED_DATA, sharedFile } from '../server/testing/sharedData';
import { drawn, jumpTo } from './support/reader';
import { scratchFolder } from './support/server';
import { expect, test } from './support/test';

function booksFolder() {
  const folder = scratchFolder();
  mkdirSync(path.join(folder, 'books'));
  return { folder, books: path.join(folder, 'books') };
}

/** The share of a screenshot's width that lies between its first ink and its last. */
async function printShare(screenshot: Buffer) {
  const { width } = await sharp(screenshot).metadata();
  const { info } = await sharp(screenshot)
    .trim({ background: 'white', threshold: 80 })
    .toBuffer({ resolveWithObject: true });
  return info.width / width;
}

test("other people's rotated pages keep their shapes", async ({ page, ownServer }) => {
  test.skip(Boolean(NEEDS_SHARED_DATA.skip), 'SHARED_DATA is not present');
  const { folder, books } = booksFolder();
  cpSync(sharedFile('pdf/habibi-rotated.pdf'), path.join(books, 'rotated.pdf'));
  await ownServer.publish(folder, '--no-ocr');
  const [{ id }] = (await ownServer.catalog()).books;
  await page.goto(`${ownServer.url}/read/${id}`);
  for (const number of [1, 2, 3, 4]) {
    const stretch = await drawn(page, number)
      .locator('img')
      .evaluate(
        (img: HTMLImageElement) =>
          (img.width / img.height) * (img.naturalHeight / img.naturalWidth),
      );
    expect(stretch).toBeCloseTo(1, 1);
    await page.keyboard.press('ArrowLeft');
  }
});

test('a scan fills the width, and only its original takes the PDF', async ({ page, ownServer }) => {
  const sheet = await sheetOf([await printed(vocalisedLines(1, 14), 1150, 300)]);
  const { folder, books } = booksFolder();
  writeFileSync(path.join(books, 'scan.pdf'), await scanOf(Array(5).fill(sheet)));
  await ownServer.publish(folder, '--no-ocr');
  const [{ id, pdfUrl }] = (await ownServer.catalog()).books;

  const asked = new Set<string>();
  page.on('request', (request) => asked.add(path.basename(request.url())));
  await page.goto(`${ownServer.url}/read/${id}?page=3`);
  await expect(drawn(page, 3)).toBeVisible();
  const stage = page.getByTestId('reader-stage');
  expect(await printShare(await stage.screenshot())).toBeGreaterThan(0.9);
  await expect
    .poll(() => [...asked].filter((name) => /^\d\.webp|\.pdf$/.test(name)).sort())
    .toEqual(['2.webp', '3.webp', '4.webp']);
  await page.getByTestId('page-fit').click();
  await expect.poll(async () => printShare(await drawn(page, 3).screenshot())).toBeLessThan(0.8);

  await page.getByTestId('page-number').click();
  await page.getByTestId('printed-open').click();
  await page.getByTestId('printed-input').fill('١٠٥');
  await page.keyboard.press('Enter');
  await jumpTo(page, 5);
  await expect(page.getByTestId('page-number')).toContainText('المطبوع: 107');

  await page.getByTestId('reader-contents').click();
  await page.getByTestId('original-open').click();
  if (await page.evaluate(() => navigator.pdfViewerEnabled)) {
    await expect(page.locator('iframe')).toHaveAttribute('src', `${ownServer.url}${pdfUrl}#page=5`);
  } else {
    await expect(page.getByTestId('original-save')).toBeVisible();
  }
});
