import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { audioState } from './support/browser';
import { drawn, jumpTo, pinch, readyForInput } from './support/reader';
import { storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

const stored = async (page: Page) => (await storedRecords(page, 'reading'))[0];

async function boxOf(page: Page, number: number) {
  const { x, y, width } = await drawn(page, number).boundingBox();
  return { x: Math.round(x) + 0, y: Math.round(y), width: Math.round(width) };
}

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
  await expect(page.getByTestId('page-number')).toHaveText(/ص 33.*37 من 41/);
  await expect(page.getByTestId('reader-chapter')).toHaveText('المذاكرة');
  await expect.poll(async () => (await stored(page)).pagesRead).toContain(37);

  await page.goto(`/read/${book.id}?page=5`);
  await expect(page).toHaveURL(`/read/${book.id}`);
  await jumpTo(page, 9);
  await expect.poll(async () => (await stored(page)).lastPage).toBe(9);
  await page.reload();
  await expect(drawn(page, 9)).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('page-return').click();
  await expect(drawn(page, 37)).toBeVisible();
  await expect(page.getByTestId('page-return')).toHaveCount(0);
});

test('swipes and taps turn, and a zoom outlasts turns and a reload', async ({
  page,
  sample: { book },
}) => {
  await page.goto(`/read/${book.id}?page=10`);
  await readyForInput(page, 10);
  await page.mouse.click(20, 400);
  await expect(drawn(page, 11)).toBeVisible();
  await drag(page, [100, 400], [300, 400]);
  await page.mouse.up();
  await expect.poll(() => boxOf(page, 12)).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(20, 400);
  await expect.poll(() => boxOf(page, 12)).toMatchObject({ width: 780 });
  await drag(page, [20, 400], [380, 400]);
  await page.mouse.up();
  await expect.poll(() => boxOf(page, 12)).toMatchObject({ x: 0 });
  await page.getByTestId('page-next').click();
  const { y: top } = await page.getByTestId('reader-stage').boundingBox();
  await expect.poll(() => boxOf(page, 13)).toEqual({ x: -390, y: top, width: 780 });
  await page.keyboard.press('ArrowDown');
  await expect.poll(async () => (await stored(page)).spot).toBeDefined();
  await page.reload();
  await expect.poll(() => boxOf(page, 13)).toEqual({ x: -390, y: top - 64, width: 780 });

  await page.getByTestId('page-fit').click();
  await expect.poll(() => boxOf(page, 13)).toMatchObject({ width: 390 });
  await pinch(page, { x: 195, y: 400 }, [60, 80, 100, 140, 180]);
  await expect.poll(async () => (await boxOf(page, 13)).width).toBeGreaterThan(500);
  await page.keyboard.press('0');
  await page.getByTestId('page-fit').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => boxOf(page, 13)).toMatchObject({ width: 844 });
  expect((await page.getByTestId('reader-stage').boundingBox()).height).toBeGreaterThan(290);
  await page.mouse.click(422, 200);
  await expect(page.getByTestId('page-number')).toHaveCount(0);
  await page.getByTestId('show-bars').press('Enter');

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(async () => (await boxOf(page, 12)).x).toBeGreaterThan(620);
  expect((await boxOf(page, 13)).x).toBeLessThan(620);
});

test('a long press and drag marks lines, which are shared as a picture', async ({
  page,
  sample: { book },
}) => {
  await page.goto(`/read/${book.id}?page=10`);
  await readyForInput(page, 10);
  await page.mouse.move(300, 220);
  await page.mouse.down();
  await page.getByTestId('selected-lines').waitFor();
  await page.mouse.move(120, 290, { steps: 4 });
  await page.mouse.up();
  await expectAccessible(page);

  await page.getByTestId('lines-share').click();
  const saving = page.waitForEvent('download');
  await page.getByTestId('quote-share').click();
  const card = sharp(await (await saving).path());
  const { width, height } = await card.metadata();
  const lines = await card
    .extract({ left: 100, top: 200, width: 1000, height: 200 })
    .greyscale()
    .raw()
    .toBuffer();
  expect([Math.round(width / 10), height > 500]).toEqual([120, true]);
  expect(lines.filter((grey) => grey < 100).length).toBeGreaterThan(2000);
  await page.keyboard.press('Escape');

  await page.getByTestId('lines-mark').click();
  await page.getByTestId('bookmark-note').fill('أول الفائدة وما بعده من كلام');
  await page.getByTestId('bookmark-save').click();
  await expect(page.getByTestId('margin-mark')).toContainText('أول الفائدة وما بعده…');
  await expect(page.getByTestId('marked-lines')).toBeVisible();
  const stage = await page.getByTestId('reader-stage').boundingBox();
  const chip = await page.getByTestId('margin-mark').boundingBox();
  expect(chip.y).toBeGreaterThanOrEqual(stage.y + stage.height);
});

test('the number, slider, outline and search each lead to a page', async ({ page, sample }) => {
  await page.goto(`/read/${sample.book.id}`);
  await jumpTo(page, 42);
  await expect(page.getByTestId('page-error')).toContainText('من 1 إلى 41');
  await page.getByTestId('numbering-printed').click();
  await expectAccessible(page);
  await page.reload();
  await page.getByTestId('page-number').click();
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
  await page.getByTestId('outline-filter').fill('خاتمه');
  await page.getByTestId('chapter').click();
  await expect(drawn(page, 41)).toBeVisible();
  await expect(page.getByTestId('page-return')).toContainText('ص 35');

  await readyForInput(page, 41);
  const { x, y, width } = await page.getByTestId('page-slider').boundingBox();
  await drag(page, [x + 10, y + 20], [x + width / 2, y + 20]);
  await expect(page.getByTestId('page-preview')).toContainText('صفحة 17');
  await expect(page.getByTestId('page-preview').locator('img')).toHaveAttribute('src', /21.webp/);
  await page.mouse.up();
  await expect(drawn(page, 21)).toBeVisible();
  await page.mouse.click(x + width - 2, y + 20);
  await expect(drawn(page, 1)).toBeVisible();

  await page.getByTestId('reader-search').click();
  await page.getByTestId('reader-search-input').fill('مُذاكره');
  await expect(page.getByTestId('search-coverage')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('search-hit').filter({ hasText: 'صفحة 33' }).click();
  await expect(drawn(page, 37)).toBeVisible();
});

test('a bookmark made during a lesson plays its moment from the margin', async ({
  page,
  sample: { book, books, lesson },
}) => {
  await page.goto(`/lesson/${lesson.id}?t=272`);
  await expect(page.getByTestId('position')).toContainText('4:3');
  await page.getByTestId('open-text').click();
  await jumpTo(page, 12);
  await page.getByTestId('bookmark-add').click();
  await page.getByTestId('bookmark-note').fill('فائدة في الحاشية');
  await page.getByTestId('bookmark-save').click();
  const [mark] = await storedRecords(page, 'bookmarks');
  expect(mark).toMatchObject({ lessonId: lesson.id, bookId: book.id, page: 12 });
  expect(mark.timeSec).toBeGreaterThanOrEqual(272);

  await page.goto(`/lesson/${lesson.id}?t=20`);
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

test('a missing picture gives a message and a retry, and keeps the place', async ({
  page,
  sample: { book },
}) => {
  await page.route('**/*.webp', (route) => route.fulfill({ status: 404 }));
  await page.goto(`/read/${book.id}?page=20`);
  await expect(page.getByText('تعذّر عرض الصفحة')).toBeVisible();
  await expectAccessible(page);
  expect(await stored(page)).toMatchObject({ lastPage: 20 });
  await page.unrouteAll();
  await page.getByTestId('retry').click();
  await expect(drawn(page, 20)).toBeVisible();
});

test('a downloaded book is read and searched with no server', async ({
  page,
  sample: { book },
}) => {
  await page.goto('/library');
  await page.getByTestId(`download-${book.id}`).click();
  await expect.poll(async () => (await storedRecords(page, 'downloads'))[0]?.state).toBe('done');
  await page.route(/\/(media|catalog)/, (route) => route.abort());
  await page.goto(`/read/${book.id}?page=36`);
  await expect(drawn(page, 36)).toBeVisible();
  await jumpTo(page, 21);
  await expect(drawn(page, 21)).toBeVisible();
  await page.getByTestId('reader-search').click();
  await page.getByTestId('reader-search-input').fill('الفتور');
  await page.getByTestId('search-hit').filter({ hasText: 'صفحة 39' }).click();
  await expect(drawn(page, 39)).toBeVisible();
});

test('a turn made while the page is being laid out again counts', async ({ page, sample }) => {
  // The pager takes up a new layout at the next frame, which waits here until after the turn.
  await page.addInitScript(`{
    const frame = requestAnimationFrame;
    window.requestAnimationFrame = (run) => (window.held ? held.push(run) : frame(run));
    window.release = () => {
      held.forEach((run) => frame(run));
      window.held = undefined;
    };
  }`);
  await page.goto(`/read/${sample.book.id}?page=20`);
  await readyForInput(page, 20);
  await page.evaluate('window.held = []');
  const { height } = await drawn(page, 20).boundingBox();
  await page.setViewportSize({ width: 340, height: 844 });
  await expect.poll(async () => (await drawn(page, 20).boundingBox()).height).toBeLessThan(height);
  await page.keyboard.press('ArrowLeft');
  await page.evaluate('release()');
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.keyboard.press('ArrowLeft');
  await expect(drawn(page, 22)).toBeInViewport();
});
