import { audioState } from './support/browser';
import { drawn } from './support/reader';
import { expect, expectAccessible, test } from './support/test';

test('one field finds a page and a spoken moment, and its results outlast a visit to each', async ({
  page,
  sample,
}) => {
  const [cue] = (await (await page.request.get(sample.lesson.wordsUrl)).json()).cues.filter(
    ({ second, text }) => second > 60 && text.split(' ').length > 4,
  );
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${decodeURI(request.url())}`));
  const field = page.getByTestId('search-input');
  const hits = page.getByTestId('search-hit');

  await page.goto('/library');
  await page.getByTestId('library-search').fill('المُذاكره');
  await page.getByTestId('search-on').click();
  await expect(field).toHaveValue('المُذاكره');
  await expect(page.getByTestId('search-library')).toBeVisible();
  expect(requests.filter((request) => request.startsWith('POST'))).toEqual([]);

  await field.press('Enter');
  await page.getByTestId('search-kind-books').click();
  const chapter = hits.filter({ hasText: sample.book.title }).filter({ hasText: 'عنوان فصل' });
  await expect(chapter).toBeVisible();
  await expectAccessible(page);
  await chapter.click();
  await expect(drawn(page, 37)).toBeVisible();
  await expect(page.getByTestId('hit-mark')).toBeInViewport();
  await page.getByTestId('hit-next').click();
  await expect(page.getByTestId('hit-position')).toContainText('2 من');
  await page.goBack();
  await expect(chapter).toBeVisible();

  await field.fill(cue.text);
  await field.press('Enter');
  await page.getByTestId('search-kind-lessons').click();
  await hits
    .filter({ hasText: sample.lesson.title })
    .filter({ hasText: 'تفريغ آلي' })
    .first()
    .click();
  await expect
    .poll(async () => (await audioState(page)).currentTime)
    .toBeGreaterThan(cue.second - 3);
  expect((await audioState(page)).currentTime).toBeLessThan(cue.second + 10);
  expect(requests.filter((request) => /[ء-ي]/.test(request))).toEqual([]);
});
