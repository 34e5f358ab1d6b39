import { drawn } from './support/reader';
import { storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

test("a newcomer's book turns with the teacher, and any page plays its explanation", async ({
  page,
  sample: { lesson, book },
}) => {
  const toggle = page.getByTestId('follow-toggle');
  await page.goto(`/lesson/${lesson.id}`);
  await page.getByTestId('following-hint').click();
  await expect(drawn(page, 5)).toBeVisible();
  await expect(toggle).toBeChecked();
  await page.getByTestId('page-next').click();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByTestId('page-explained')).toHaveCount(0);
  await toggle.click();
  await expect(drawn(page, 5)).toBeVisible();

  await page.goto(`/read/${book.id}?page=9`);
  await expect(page.getByTestId('page-explained')).toContainText('الدرس 1 والدرس 2');
  await expectAccessible(page);
  await page.getByTestId('page-explained').click();
  await expect(page.getByTestId('mini-player')).toContainText(/2:4\d/);
  await expect(page.getByTestId('spoken-mark')).toBeVisible();

  await page.getByTestId('player-open').click();
  await expect(page.getByTestId('chapter-now')).toHaveText('التدرج');
  await page.getByTestId('chapters-tab').click();
  await page.getByTestId('chapter-row').filter({ hasText: 'اختيار الوقت' }).click();
  await page.getByTestId('open-text').click();
  await expect(drawn(page, 10)).toBeVisible();
  expect(await storedRecords(page, 'reading')).toMatchObject([{ lastPage: 9 }]);
});

test('on a laptop the words scroll with the sound beside the book, and link their terms', async ({
  page,
  sample: { lesson },
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`/lesson/${lesson.id}`);
  await page.getByTestId('open-text').click();
  const pane = page.getByTestId('lesson-pane');
  const current = pane.locator('[data-testid="cue-row"][aria-current="true"]');
  await expect(pane).toContainText('تفريغ آلي');
  await expectAccessible(page);

  await pane.getByTestId('chapters-tab').click();
  await pane.getByTestId('chapter-row').filter({ hasText: 'اختيار الكتاب' }).click();
  await pane.getByTestId('play-toggle').click();
  await pane.getByTestId('words-tab').click();
  await expect(current).toBeInViewport({ ratio: 0.9 });
  await expect(drawn(page, 8)).toBeVisible();
  const { width, height } = await pane.getByTestId('waveform').boundingBox();
  await pane.getByTestId('waveform').click({ position: { x: width * 0.81, y: height / 2 } });
  await expect(current).toBeInViewport({ ratio: 0.9 });
  await expect(drawn(page, 15)).toBeVisible();

  await current.click({ delay: 900, position: { x: 8, y: 8 } });
  await expect(page.getByRole('dialog').getByTestId('spoken-there')).toContainText(
    /ص 11.*تفريغ آلي/,
  );
  await page.getByTestId('bookmark-save').click();
  await current.getByRole('link', { name: 'الشرح' }).click();
  await expect(page).toHaveURL(/glossary/);
});
