import type { Page } from '@playwright/test';

export const drawn = (page: Page, number: number) => page.getByTestId(`page-drawn-${number}`);

/** The PDF's own drawing of the current page, as opposed to its picture. */
export const sharp = (page: Page, number: number) => drawn(page, number).locator('canvas');

export async function jumpTo(page: Page, typed: number | string) {
  await page.getByTestId('page-number').click();
  await page.getByTestId('page-input').fill(`${typed}`);
  await page.keyboard.press('Enter');
}
