import type { Page } from '@playwright/test';

import { audioState } from './support/browser';
import { drawn, jumpTo, sharp } from './support/reader';
import { storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

const stored = async (page: Page) => (await storedRecords(page, 'reading'))[0];
const widthOf = async (page: Page, number: number) =>
  Math.round((await drawn(page, number).boundingBox()).width);

async function drag(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 5 });
}

test('a link applies once, and the place and the way back outlast a reload', async ({
  page,
  sample: { book },
}) => {
  await page.goto(`/read/${book.id}?page=35`);
  await expect(drawn(page, 35)).toBeVisible();
  await expect(page).toHaveURL(`/read/${book.id}`);
  for (const key of ['Left', 'Left', 'Left', 'Right']) await page.keyboard.press(`Arrow${key}`);
  await expect(page.getByTestId('page-number')).toHaveText(/37 من 41.*33/);
  await expect(page.getByTestId('reader-chapter')).toHaveText('المذاكرة');
  await expect.poll(async () => (await stored(page)).pagesRead).toContain(37);

  await page.goto(`/read/${book.id}?page=5`);
  await expect(page).toHaveURL(`/read/${book.id}`);
  await jumpTo(page, 9);
  await expect.poll(async () => (await stored(page)).lastPage).toBe(9);
  await page.reload();
  await expect(sharp(page, 9)).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('page-return').click();
  await expect(drawn(page, 37)).toBeVisible();
  await expect(page.getByTestId('page-return')).toHaveCount(0);
});

test('taps, swipes and a pinch turn and zoom the page', async ({ page, sample: { book } }) => {
  await page.goto(`/read/${book.id}?page=10`);
  await expect(sharp(page, 10)).toBeVisible();
  for (const x of [20, 20, 370]) await page.mouse.click(x, 400);
  await expect(drawn(page, 11)).toBeVisible();
  await drag(page, [100, 400], [300, 400]);
  await page.mouse.up();
  await expect.poll(async () => (await drawn(page, 12).boundingBox()).x).toBe(0);

  await page.mouse.dblclick(195, 400);
  await expect.poll(() => widthOf(page, 12)).toBe(975);
  await expect(sharp(page, 12)).toHaveAttribute('width', '975');
  await page.keyboard.press('0');
  await expect.poll(() => widthOf(page, 12)).toBe(390);

  const touch = await page.context().newCDPSession(page);
  for (const [step, gap] of [30, 40, 50, 70, 90].entries()) {
    const touchPoints = [195 - gap, 195 + gap].map((x, id) => ({ x, y: 400, id }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => widthOf(page, 12)).toBeGreaterThan(500);

  await page.keyboard.press('ArrowLeft');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => widthOf(page, 13)).toBe(844);
  const top = async () => (await drawn(page, 13).boundingBox()).y;
  await page.keyboard.press('PageDown');
  await expect.poll(top).toBeLessThan(0);
  await page.getByTestId('page-fit').click();
  await expect.poll(() => widthOf(page, 13)).toBeLessThan(300);
  await page.mouse.click(422, 200);
  await expect(page.getByTestId('page-number')).toHaveCount(0);
  await page.getByTestId('show-bars').press('Enter');
  await expect(page.getByTestId('page-number')).toBeVisible();
});

test('the number, slider, outline and search each lead to a page', async ({ page, sample }) => {
  await page.goto(`/read/${sample.book.id}`);
  await jumpTo(page, 42);
  await expect(page.getByTestId('page-error')).toContainText('من 1 إلى 41');
  await page.getByTestId('numbering-printed').click();
  await expectAccessible(page);
  await page.getByTestId('page-input').fill('٣٥');
  await page.keyboard.press('Enter');
  await expect(drawn(page, 39)).toBeVisible();

  await page.getByTestId('reader-contents').click();
  await expect(page.getByTestId('chapter-current')).toContainText('الفتور');
  await page.keyboard.press('ArrowLeft');
  await page.getByTestId('contents-text').click();
  await expect(page.getByTestId('page-text')).toContainText('الفتور');
  await page.getByTestId('contents-outline').click();
  await expectAccessible(page);
  await page.getByTestId('chapter').filter({ hasText: 'الخاتمة' }).click();
  await expect(drawn(page, 41)).toBeVisible();
  await expect(page.getByTestId('page-return')).toContainText('39');

  const { x, y, width } = await page.getByTestId('page-slider').boundingBox();
  await drag(page, [x + 10, y + 20], [x + width / 2, y + 20]);
  await expect(page.getByTestId('page-preview')).toContainText('صفحة 21');
  await expect(page.getByTestId('page-preview').locator('img')).toHaveAttribute('src', /21.webp/);
  await page.mouse.up();
  await expect(drawn(page, 21)).toBeVisible();
  await page.mouse.click(x + width - 2, y + 20);
  await expect(drawn(page, 1)).toBeVisible();

  await page.getByTestId('reader-search').click();
  await page.getByTestId('reader-search-input').fill('مُذاكره');
  await expect(page.getByTestId('search-coverage')).toContainText('قُرئت صفحات الكتاب آليًا');
  await expectAccessible(page);
  await page.getByTestId('search-hit').filter({ hasText: 'صفحة 37' }).click();
  await expect(drawn(page, 37)).toBeVisible();
});

test('a bookmark made during a lesson plays its moment from the margin', async ({
  page,
  sample: { book, books, lesson },
}) => {
  await page.goto(`/lesson/${lesson.id}?t=272`);
  await expect(page.getByTestId('position')).toContainText('4:3');
  await page.getByTestId('open-text').click();
  await expectAccessible(page);
  await page.getByTestId(`text-${book.id}`).click();
  await jumpTo(page, 12);
  await page.getByTestId('bookmark-add').click();
  await page.getByTestId('bookmark-note').fill('فائدة في الحاشية');
  await page.getByTestId('bookmark-save').click();
  const [mark] = await storedRecords(page, 'bookmarks');
  expect(mark).toMatchObject({ lessonId: lesson.id, bookId: book.id, page: 12 });
  expect(mark.timeSec).toBeGreaterThanOrEqual(272);

  await page.goto(`/lesson/${lesson.id}?t=20`);
  await page.getByTestId('open-text').click();
  await expect(page.getByTestId(/^text-/).first()).toContainText(book.title);
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByTestId('bookmark-page').click();
  await expect(drawn(page, 12)).toBeVisible();
  await page.getByTestId('margin-mark').click();
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(mark.timeSec);
  await expect(drawn(page, 12)).toBeVisible();

  const other = books.find(({ lessonId, sectionId }) => !lessonId && !sectionId);
  await page.goto(`/read/${other.id}`);
  await page.getByTestId('bookmark-add').click();
  const added = async () =>
    (await storedRecords(page, 'bookmarks')).find(({ bookId }) => bookId === other.id);
  await expect.poll(added).toMatchObject({ page: 1, lessonId: null });
  await page.getByTestId('bookmark-link').click();
  await expect.poll(added).toMatchObject({ page: 1, lessonId: lesson.id });
});

test('a damaged or missing file gives a message and a retry, and keeps the place', async ({
  page,
  sample: { book },
}) => {
  await page.route('**/*.pdf', (route) => route.fulfill({ status: 206, body: '%PDF-1.4 cut' }));
  await page.goto(`/read/${book.id}?page=20`);
  await expect(page.getByText('تعذّر فتح ملف الكتاب')).toBeVisible();
  await expect(drawn(page, 20)).toBeVisible();

  await page.route('**/*.webp', (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(page.getByText('تعذّر عرض الصفحة')).toBeVisible();
  await expectAccessible(page);
  expect(await stored(page)).toMatchObject({ lastPage: 20 });
  await page.unrouteAll();
  await page.getByTestId('retry').click();
  await expect(sharp(page, 20)).toBeVisible();
});

test('a downloaded book opens from its PDF alone, and can be searched', async ({
  page,
  sample: { book },
}) => {
  await page.goto('/library');
  await page.getByTestId(`download-${book.id}`).click();
  await expect.poll(async () => (await storedRecords(page, 'downloads'))[0]?.state).toBe('done');
  await page.route(/\/(media|catalog)/, (route) => route.abort());
  await page.goto(`/read/${book.id}?page=36`);
  await expect(sharp(page, 36)).toBeVisible();
  await expect(page.getByTestId('reader-stage').locator('canvas')).toHaveCount(3);

  const { x, y, width } = await page.getByTestId('page-slider').boundingBox();
  await drag(page, [x + 10, y + 20], [x + width / 2, y + 20]);
  await expect(page.getByTestId('page-preview')).toContainText('صفحة 21');
  await page.mouse.up();
  await expect(sharp(page, 21)).toBeVisible();
  await page.getByTestId('reader-search').click();
  await page.getByTestId('reader-search-input').fill('الفتور');
  await page.getByTestId('search-hit').filter({ hasText: 'صفحة 39' }).click();
  await expect(sharp(page, 39)).toBeVisible();
});
