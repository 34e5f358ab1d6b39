import type { Page } from '@playwright/test';

import { storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

test.use({ timezoneId: 'Asia/Riyadh' });

/** Keeps the title of each notification that the page shows, in `window.shown`. */
const watchNotifications = (page: Page) =>
  page.addInitScript(`{
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => (shown.push(args[0]), new Real(...args)),
      get: (Real, name) => Real[name],
    });
  }`);

async function typeInSheet(page: Page, row: string, field: string, text: string) {
  await page.getByTestId(row).click();
  await page.getByTestId(field).fill(text);
  await page.getByTestId(field).press('Enter');
}

test('acceptance 1: a fresh install has three tracks at 0%, and Stats shows zeros', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByTestId('tab-tracks').click();
  await expect(page.getByTestId(/^track-/)).toHaveText(Array(3).fill(/\b0%/));
  await page.getByTestId('tab-stats').click();
  const figures = page.getByTestId(/^stats-(today|streak|longest|lessons|pages|share)/);
  await expect(figures).toHaveText(Array(8).fill(/^\D*0\D*$/));
  await expect(page.getByTestId('stats-streak')).toContainText('0 يوم');
  const points = await page.getByTestId('stats-graph').locator('polyline').getAttribute('points');
  expect(points.split(' ')).toHaveLength(30);
  await expectAccessible(page);
});

test('acceptance 9: Fajr at 04:30 with +10 rings at 04:40, once, though two tabs are open', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await context.clock.install({ time: new Date('2027-01-07T03:00+03:00') });
  const other = await context.newPage();
  for (const tab of [page, other]) await watchNotifications(tab);
  await other.goto('/');
  await page.goto('/settings/fajr');
  await page.getByTestId('fajr-switch').press('Space');
  await typeInSheet(page, 'fajr-time', 'time-input', '٠٤٣٠');
  await typeInSheet(page, 'fajr-offset', 'minutes-input', '10');
  await expect(page.getByTestId('fajr-switch')).toContainText('التنبيه القادم: اليوم 04:40');
  await expect(page.getByText('يحتاج إلى تطبيق الهاتف')).toBeVisible();
  await expect(other.getByTestId('next-reminder')).toContainText('الفجر 04:40');

  const shown = async () =>
    (await Promise.all([page, other].map((tab) => tab.evaluate('window.shown')))).flat();
  await context.clock.pauseAt(new Date('2027-01-07T04:39:58+03:00'));
  expect(await shown()).toEqual([]);
  await context.clock.runFor(3000);
  await expect.poll(shown).toEqual(['منبّه الفجر']);
  await expect(other.getByTestId('next-reminder')).toContainText('غدًا');
  expect(await shown()).toHaveLength(1);
});

test('acceptance 10: with location denied, calculated Fajr gives a notice and manual mode', async ({
  page,
  context,
}) => {
  // Whatever is not granted is denied.
  await context.grantPermissions([]);
  await page.goto('/settings/fajr');
  await page.getByTestId('fajr-calculated').click();
  await expect(page.getByTestId('location-notice')).toContainText('لم يُسمح بالوصول إلى الموقع');
  await expect(page.getByTestId('fajr-manual')).toBeChecked();
  await page.getByTestId('fajr-switch').click();
  await expect(page.getByTestId('notifications-off')).toContainText('الإشعارات متوقفة');
  await expect(page.getByTestId('fajr-switch')).toContainText('لن يرنّ');
  await expectAccessible(page);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 21.427009, longitude: 39.828685 });
  await page.getByTestId('fajr-calculated').click();
  await page.getByTestId('fajr-method').click();
  await expectAccessible(page);
  await page.getByTestId('method-Egyptian').click();
  await expect
    .poll(() => storedRecords(page, 'fajr'))
    .toMatchObject([{ mode: 'calculated', method: 'Egyptian', lat: 21.43, lng: 39.83 }]);
});

test('a study reminder is checked, kept from a stray Escape, saved, deleted and brought back', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await page.goto('/');
  await page.getByTestId('next-reminder').click();
  await typeInSheet(page, 'reminder-add', 'time-input', '25:00');
  await expect(page.getByRole('alert')).toContainText('24 ساعة');
  await expectAccessible(page);
  await page.getByTestId('time-input').fill('٢١:١٥');
  await page.getByTestId('reminder-label').fill('<b>مراجعة</b>');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'إلغاء' }).click();
  await page.getByTestId('reminder-save').click();
  await expect(page.getByTestId('reminder-row')).toContainText('<b>مراجعة</b>21:15 · كل يوم');
  await expectAccessible(page);

  await page.getByTestId('reminder-row').click();
  await page.getByTestId('reminder-delete').click();
  await expect(page.getByTestId('reminder-row')).toHaveCount(0);
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('reminder-switch')).toBeChecked();
});

test('settings are checked and stored, and lead to the privacy page', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('settings-goal').click();
  for (const refused of ['4', '٢٤١', '7.5']) {
    await page.getByTestId('minutes-input').fill(refused);
    await page.getByTestId('minutes-save').click();
    await expect(page.getByRole('alert')).toContainText('من 5 إلى 240');
  }
  await expectAccessible(page);
  await page.getByTestId('minutes-input').fill('٢٤٠');
  await page.getByTestId('minutes-save').click();
  await page.getByTestId('auto-advance').click();
  await page.getByTestId('theme-dark').click();
  await expect
    .poll(() => storedRecords(page, 'settings'))
    .toMatchObject([{ dailyGoalMin: 240, autoAdvance: false, theme: 'dark' }]);
  await expectAccessible(page);

  for (const [row, path] of [
    ['downloads', '/downloads'],
    ['backup', '/settings/backup'],
  ]) {
    await page.getByTestId(`settings-${row}`).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
  await page.getByTestId('settings-privacy').click();
  await expect(page.getByTestId('privacy-page')).toContainText('iCloud');
  await expectAccessible(page);
});
