import { expect, expectAccessible, test } from './support/test';

test('a lesson marked in one tab shows in another, and neither erases the other', async ({
  page,
  context,
  sample,
}) => {
  const [first, second] = sample.lessons.filter((l) => l.sectionId === sample.lesson.sectionId);
  const path = `/tracks/${sample.sections.find(({ id }) => id === first.sectionId).trackId}`;
  const other = await context.newPage();
  await page.goto(path);
  await other.goto(path);

  await page.getByTestId(`lesson-${first.id}`).click({ delay: 900 });
  await other.getByTestId(`mark-${second.id}`).click();
  await expect(other.getByTestId(`lesson-${first.id}`)).toContainText('مكتمل');
  await expect(page.getByTestId(`lesson-${second.id}`)).toContainText('مكتمل');

  await page.reload();
  for (const { id } of [first, second]) {
    await expect(page.getByTestId(`lesson-${id}`)).toContainText('مكتمل');
  }
  await expectAccessible(page);
});

test("the browser's back and forward buttons follow the screens", async ({ page, sample }) => {
  const { id } = sample.tracks[0];
  await page.goto('/');
  await page.getByTestId('tab-tracks').click();
  await page.getByTestId(`track-${id}`).click();
  await expect(page).toHaveURL(`/tracks/${id}`);
  await page.getByTestId('tab-library').click();
  await expect(page).toHaveURL('/library');

  await page.goBack();
  await expect(page.getByTestId('track-percent')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/tracks');
  await page.goBack();
  await expect(page.getByTestId('continue-listening')).toBeVisible();
  await page.goForward();
  await expect(page.getByTestId(`track-${id}`)).toBeVisible();
});
