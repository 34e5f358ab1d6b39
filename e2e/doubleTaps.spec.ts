import type { Locator, Page } from '@playwright/test';

import { audioState } from './support/browser';
import { drawn, jumpTo } from './support/reader';
import { storedRecords } from './support/records';
import { expect, test } from './support/test';

/** Gives what the second tap hit. The page times it, so that a slow machine cannot delay it. */
async function doubleTap(page: Page, target: Locator, gapMs: number) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return page.evaluate<string>(`(async () => {
    const at = () => document.elementFromPoint(${x + width / 2}, ${y + height / 2});
    const gap = new Promise((resolve) => setTimeout(resolve, ${gapMs}));
    const tap = (element) => element.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    tap(at());
    await gap;
    const second = at();
    tap(second);
    return second.closest('[data-testid]').dataset.testid;
  })()`);
}

for (const gapMs of [120, 250]) {
  test(`a second tap after ${gapMs} ms lands on nothing that the first one revealed`, async ({
    page,
    sample,
  }) => {
    const byId = (id: string) => page.getByTestId(id).filter({ visible: true }).last();
    await page.goto('/');
    expect(await doubleTap(page, byId('continue-listening'), gapMs)).toBe('tap-shield');
    await expect(page).toHaveURL(new RegExp(sample.lesson.id));

    expect(await doubleTap(page, byId('bookmark-add'), gapMs)).toBe('tap-shield');
    await byId('bookmark-note').fill('فائدة');
    expect(await doubleTap(page, byId('bookmark-save'), gapMs)).toBe('tap-shield');
    await expect.poll(() => storedRecords(page, 'bookmarks')).toMatchObject([{ note: 'فائدة' }]);

    await byId('night-open').click();
    expect(await doubleTap(page, byId('sleep-15'), gapMs)).toBe('tap-shield');
    await expect(byId('sleep-remaining')).toBeVisible();

    const before = (await audioState(page)).currentTime;
    expect(await doubleTap(page, byId('skip-forward'), gapMs)).toBe('skip-forward');
    await expect
      .poll(async () => (await audioState(page)).currentTime)
      .toBeGreaterThan(before + 59);
    expect(await doubleTap(page, byId('speed'), gapMs)).toBe('speed');
    await expect(byId('speed')).toHaveText(/1\.5/);

    await byId('waveform').click();
    expect(await doubleTap(page, byId('undo-seek'), gapMs)).toBe('tap-shield');
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger that came down on the shield clicks nothing when it lifts', async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await page.getByTestId('continue-listening').click();
    const add = page.getByTestId('bookmark-add');
    await add.click({ trial: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await add.dispatchEvent('click');
    await expect(page.getByTestId('bookmark-delete')).toBeVisible();
    const { x, y } = await page.getByTestId('bookmark-delete').boundingBox();
    await page.evaluate(`addEventListener('click', () => (window.clicked = true), true)`);

    const finger = await page.context().newCDPSession(page);
    const touchPoints = [{ x: x + 20, y: y + 20 }];
    await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.clock.runFor(350);
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.clock.resume();

    await page.getByTestId('bookmark-save').click({ trial: true });
    expect(await page.evaluate('window.clicked')).toBeUndefined();
  });
});

test('in the reader, a second tap neither pauses an explanation nor turns the page', async ({
  page,
  sample: { book },
}) => {
  await page.goto(`/read/${book.id}?page=3`);
  await drawn(page, 3).waitFor();
  await jumpTo(page, 9);
  expect(await doubleTap(page, page.getByTestId('page-explained'), 200)).toBe('tap-shield');
  expect(await doubleTap(page, page.getByTestId('page-return'), 200)).toBe('tap-shield');
  await expect(drawn(page, 3)).toBeVisible();
});
