import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { certificateHtml } from '../src/data/certificates/html';
import { certificateText } from '../src/domain/certificates/page';
import { seedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

const LONG_NAME = 'عبد الرحمن بن عبد العزيز بن إبراهيم بن مصطفى الشنقيطي المدني';
const LONG_TITLE =
  '<img src=x> & شرح كتاب التوحيد الذي هو حق الله على العبيد مع التعليق على مسائله وفوائده وتخريج أحاديثه للمبتدئين والمتوسطين';
const CERTIFICATE = {
  id: 'c',
  trackId: 'gone',
  trackTitle: LONG_TITLE,
  name: LONG_NAME,
  issuedAt: '2027-01-06T12:00:00.000Z',
  number: 'T1-20270106-AB12',
  totalSec: 444_000,
  filePath: null,
};
const AMIRI = require.resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf');

async function save(page: Page, to: string) {
  const download = page.waitForEvent('download');
  await page.getByTestId('certificate-save').click();
  await (await download).saveAs(to);
  return (await download).suggestedFilename();
}

/** How alike two pictures of a page are in the part that holds the words, from 0 to 1. */
async function likeness(...pictures: (string | Buffer)[]) {
  const [a, b] = await Promise.all(
    pictures.map(async (picture) => {
      const small = sharp(picture).resize(168, 119, { fit: 'fill' });
      const words = small.extract({ left: 12, top: 10, width: 144, height: 99 });
      return [...(await words.removeAlpha().greyscale().blur(1).raw().toBuffer())].map(
        (v) => 255 - v,
      );
    }),
  );
  const dot = (x: number[], y: number[]) => x.reduce((sum, value, i) => sum + value * y[i], 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}

test('acceptance 7: only at 100% is there a certificate; "A" is refused; Save makes a file', async ({
  page,
  sample,
}, info) => {
  const { trackId } = sample.sections.find(({ id }) => id === sample.lesson.sectionId);
  const sections = sample.sections.filter((section) => section.trackId === trackId);
  const lessons = sample.lessons.filter((l) => sections.some(({ id }) => id === l.sectionId));
  const fonts: string[] = [];
  page.on('request', (request) => request.url().includes('Amiri') && fonts.push(request.url()));

  await page.goto(`/tracks/${trackId}/certificate`);
  await page.getByRole('button', { name: 'إلى المسار' }).click();
  for (const { id } of lessons) {
    await expect(page.getByTestId('issue-certificate')).toHaveCount(0);
    await page.getByTestId(`mark-${id}`).click();
  }
  await page.getByTestId('issue-certificate').click();
  await page.getByTestId('certificate-name').fill('A');
  await page.getByTestId('certificate-issue').click();
  await expect(page.getByTestId('certificate-error')).toContainText('حرفين');
  await expectAccessible(page);
  expect(fonts).toEqual([]);

  await page.getByTestId('certificate-name').fill('عبد الله');
  await page.getByTestId('certificate-issue').click();
  await expect(page.getByTestId('certificate-preview')).toContainText('عبد الله');
  await expectAccessible(page);
  const file = info.outputPath('certificate.png');
  expect(await save(page, file)).toMatch(/^شهادة T1-\d{8}-\w{4}\.png$/);
  expect(await sharp(file).metadata()).toMatchObject({ format: 'png', width: 3508, height: 2480 });
  expect(fonts).toHaveLength(1);
});

test("a long name and a title with markup look the same in preview, PNG and a phone's PDF", async ({
  page,
}, info) => {
  expect(LONG_NAME).toHaveLength(60);
  await page.setViewportSize({ width: 800, height: 800 });
  await page.goto('/health');
  await seedRecords(page, { 'certificates/c': CERTIFICATE });
  await page.goto('/stats');
  await page.getByTestId('certificate-row').click();
  const preview = page.getByTestId('certificate-preview');
  await expect(preview).toContainText('<img src=x> &');
  const [shot, png, pdf] = ['preview.png', 'saved.png', 'phone.pdf'].map((f) => info.outputPath(f));
  await preview.screenshot({ path: shot });
  await save(page, png);
  expect(await likeness(shot, png)).toBeGreaterThan(0.95);

  await page.goto('about:blank');
  await page.setContent(
    certificateHtml(certificateText(CERTIFICATE), readFileSync(AMIRI, 'base64')),
  );
  await page.pdf({ path: pdf, width: `${842 / 72}in`, height: `${595 / 72}in` });
  expect(String(execFileSync('pdfinfo', [pdf]))).toMatch(
    /Pages:\s+1\n[^]*Page size:\s+84\d.* x 59\d/,
  );
  expect(String(execFileSync('pdffonts', [pdf]))).toContain('Amiri');
  expect(await likeness(execFileSync('pdftoppm', ['-png', '-r', '72', pdf]), png)).toBeGreaterThan(
    0.95,
  );
});

test('the widest names stay inside the frame', async ({ page }) => {
  const units = ['W', 'm', 'o', 'ص', 'ش', 'گ', 'ب ', 'ض ', 'ب\u200C', 'بء', 'اف', 'ﷺ', '﷽', '王'];
  const lines = units.flatMap((unit) =>
    [4, 20, 60].flatMap((count) => certificateText({ ...CERTIFICATE, name: unit.repeat(count) })),
  );
  await page.setContent(certificateHtml(lines, readFileSync(AMIRI, 'base64')));
  await page.evaluate(() => document.fonts.ready);
  const tooWide = await page
    .locator('text')
    .evaluateAll((all: SVGTextElement[]) =>
      all.filter((line) => line.getComputedTextLength() > 740).map((line) => line.textContent),
    );
  expect(tooWide).toEqual([]);
});
