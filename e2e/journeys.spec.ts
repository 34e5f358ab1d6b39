import type { Page } from '@playwright/test';

import { audioState, exposeAudio } from './support/browser';
import { seedRecords } from './support/records';
import { expect, test } from './support/test';

const AT = '2026-01-01T00:00:00.000Z';

/** Serves the sample with sixty lessons of one title as its only ones. */
async function withLongTrack(page: Page, { lesson, ...catalog }) {
  const lessons = Array.from({ length: 60 }, (_, order) => ({ ...lesson, id: `l${order}`, order }));
  await page.route('**/catalog*', (route) => route.fulfill({ json: { ...catalog, lessons } }));
  const { trackId } = catalog.sections.find(({ id }) => id === lesson.sectionId);
  const done = { positionSec: 0, maxPositionSec: 0, completed: true, manual: true };
  const dated = { completedAt: AT, updatedAt: AT };
  await page.goto('/manifest.webmanifest');
  await seedRecords(
    page,
    Object.fromEntries(
      lessons.slice(0, 59).map(({ id }) => [`progress/${id}`, { lessonId: id, ...done, ...dated }]),
    ),
  );
  await page.goto(`/tracks/${trackId}`);
}

test('a long track keeps its place under the player, and its last lesson leads to the certificate', async ({
  page,
  sample,
}) => {
  await withLongTrack(page, sample);
  await expect(page.getByTestId('lesson-l59')).toBeInViewport();
  await page.getByTestId('lesson-l59').click();
  await expect(page.getByTestId('position')).toHaveText('0:01');
  await expect(page.getByTestId('lesson-l59')).toBeHidden();
  expect(await page.getByTestId(/^mark-/).count()).toBeLessThan(40);
  await page.goBack();
  await expect(page.getByTestId('lesson-l59')).toBeInViewport();

  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('continue-listening')).toContainText(`60. ${sample.lesson.title}`);
  await expect(page.getByTestId('mark-l59')).toBeHidden();
  await page.goBack();
  await page.getByTestId('mark-l59').click();
  await expect(page.getByTestId('issue-certificate')).toBeInViewport();
  await page.getByTestId('tab-home').click();
  await page.getByTestId('offer-certificate').click();
  await expect(page.getByTestId('certificate-name')).toBeVisible();
});

test('the back button closes one sheet at a time, and no sheet outlasts its screen', async ({
  page,
  sample,
}) => {
  const player = `/lesson/${sample.lesson.id}`;
  const sheets = page.getByTestId('sheet-backdrop');
  await page.goto('/');
  await page.getByTestId('continue-listening').click();
  await page.getByTestId('bookmark-add').click();
  await page.getByTestId('bookmark-save').click();
  await page.getByTestId('bookmarks-open').click();
  await page.getByTestId('bookmark-edit').click();
  await page.getByTestId('bookmark-note').fill('فائدة');
  for (const left of [1, 0]) {
    await page.goBack();
    await expect(sheets).toHaveCount(left);
    await expect(page).toHaveURL(player);
  }
  await expect(page.getByTestId('bookmark-row')).toContainText('فائدة');

  await page.goBack();
  await page.getByTestId('mini-bookmark').click();
  await expect(sheets).toHaveCount(1);
  await page.goForward();
  await expect(page.getByTestId('waveform')).toBeVisible();
  await expect(sheets).toHaveCount(0);
});

test('playing in one tab pauses the other', async ({ page, context }) => {
  const other = await context.newPage();
  await exposeAudio(other);
  for (const tab of [page, other]) {
    await tab.goto('/');
    await tab.getByTestId('continue-listening').click();
    await expect.poll(() => audioState(tab)).toMatchObject({ paused: false });
  }
  await expect.poll(() => audioState(page)).toMatchObject({ paused: true });
  expect(await audioState(other)).toMatchObject({ paused: false });
});

test('a link to what the cache lacks is called dead only once the server has said so', async ({
  page,
}) => {
  await page.route('**/catalog*', (route) => route.abort());
  await page.goto('/glossary');
  await expect(page.getByTestId('retry')).toBeVisible();
  await page.unrouteAll();
  await page.goto('/');
  await expect(page.getByTestId('continue-listening')).toBeVisible();

  await page.route('**/catalog*', (route) => route.abort());
  for (const kind of ['lesson', 'read', 'tracks']) {
    await page.goto(`/${kind}/newer`);
    await expect(page.getByTestId('retry')).toBeVisible();
  }
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('لم نجد هذه الصفحة')).toBeVisible();
});
