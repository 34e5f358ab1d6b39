import type { Page } from '@playwright/test';

export const drawn = (page: Page, number: number) => page.getByTestId(`page-drawn-${number}`);

/** By the page's number in the file. */
export async function jumpTo(page: Page, typed: number | string) {
  await page.getByTestId('page-number').click();
  await page.getByTestId('page-input').waitFor();
  const byFile = page.getByTestId('numbering-file');
  if (await byFile.isVisible()) await byFile.click();
  await page.getByTestId('page-input').fill(`${typed}`);
  await page.keyboard.press('Enter');
}

/** Raw input does not wait for the shield over a screen that has just appeared. */
export async function readyForInput(page: Page, number: number) {
  await drawn(page, number).waitFor();
  await page.getByTestId('page-number').click({ trial: true });
}

/** Two fingers either side of `at`, through each of the gaps between them. */
export async function pinch(page: Page, at: { x: number; y: number }, gaps: number[]) {
  const touch = await page.context().newCDPSession(page);
  for (const [step, gap] of gaps.entries()) {
    const touchPoints = [-gap / 2, gap / 2].map((dx, id) => ({ x: at.x + dx, y: at.y, id }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await touch.detach();
}
