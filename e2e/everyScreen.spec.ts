import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/test';

const SETUPS = [
  { name: 'a small phone with large text', width: 360, height: 640, scheme: 'dark', textPx: 24 },
  { name: 'a desktop', width: 1280, height: 800, scheme: 'light', textPx: 16 },
] as const;

/** Controls that are too small for a thumb, or that stick out of the window. */
function misfits(page: Page) {
  return page.evaluate(() => {
    const controls = '[role=button], [role=tab], [role=radio], [role=switch], button, input';
    const scrollsSideways = (node: Element) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll(controls)]
      .filter((control) => control.checkVisibility({ opacityProperty: true }))
      .filter((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        const sticksOut = (left < -1 || right > innerWidth + 1) && !scrollsSideways(control);
        return Math.min(width, height) < 43.5 || sticksOut;
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });
}

for (const { name, width, height, scheme, textPx } of SETUPS) {
  test(`every screen fits ${name}, and axe finds nothing serious`, async ({ page, sample }) => {
    test.setTimeout(180_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: scheme });
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: textPx } });

    const track = sample.tracks[0].id;
    const screens = {
      [`/lesson/${sample.lesson.id}?t=90`]: page.getByTestId('waveform'),
      [`/read/${sample.book.id}?page=9`]: page.getByTestId('page-drawn-9'),
      '/': page.getByTestId('continue-reading'),
      '/tracks': page.getByTestId(`track-${track}`),
      [`/tracks/${track}`]: page.getByTestId(`lesson-${sample.lesson.id}`),
      '/library': page.getByTestId('continue-reading'),
      '/glossary': page.getByTestId(/^term-/).first(),
      '/search': page.getByTestId('search-input'),
      '/night': page.getByTestId('sleep-15'),
      '/settings': page.getByTestId('erase-all'),
      '/notebook': page.getByRole('heading').first(),
      '/stats': page.getByRole('heading').first(),
      '/downloads': page.getByRole('heading').first(),
      '/settings/fajr': page.getByRole('heading').first(),
      '/privacy': page.getByRole('heading').first(),
    };
    for (const [path, landmark] of Object.entries(screens)) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(landmark).toBeVisible();
        expect.soft(await misfits(page), path).toEqual([]);
        await expectAccessible(page);
      });
    }
  });
}

test('a lesson is found, played and bookmarked by keyboard alone', async ({ page, sample }) => {
  async function press(testID: string) {
    const target = page.getByTestId(testID);
    await expect(target).toBeVisible();
    for (let tabs = 0; tabs < 60; tabs++) {
      if (await target.evaluate((node) => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await page.goto('/');
  await press('tab-tracks');
  await press(`track-${sample.tracks[0].id}`);
  await press(`lesson-${sample.lesson.id}`);
  await expect(page.getByTestId('position')).not.toHaveText('0:00');
  await press('bookmark-add');
  await expect(page.getByTestId('bookmark-note')).toBeFocused();
  await page.keyboard.type('فائدة أولى');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('bookmark-row')).toContainText('فائدة أولى');
});
