import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { audioState } from './support/browser';
import { seedRecords, storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

const AT = '2027-01-05T08:00:00.000Z';
const BACKUP = 'src/domain/backup/__tests__/fixtures/backup-v1.json';

async function seedBookmarks(page: Page, bookmarks: object[]) {
  const blank = { lessonId: null, timeSec: null, bookId: null, page: null, note: '', titles: {} };
  const records = bookmarks.map((fields, n) => [
    `bookmarks/m${n}`,
    { id: `m${n}`, ...blank, createdAt: AT, updatedAt: AT, ...fields },
  ]);
  await page.goto('/manifest.webmanifest');
  await seedRecords(page, Object.fromEntries(records));
}

async function downloadBy(page: Page, testID: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(testID).click(),
  ]);
  return file.path();
}

/** How many entries the browser holds of downloaded and cached media. */
const mediaEntries = (page: Page) =>
  page.evaluate<number>(`(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('durus-media'));
    const count = (table) => result(database.transaction(table).objectStore(table).count());
    const counts = await Promise.all([...database.objectStoreNames].map(count));
    database.close();
    return counts.reduce((sum, entries) => sum + entries);
  })()`);

async function restoreFrom(page: Page, file: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('backup-restore').click(),
  ]);
  await chooser.setFiles(file);
}

test('a note is stored as it is typed while the lesson plays on, and Escape loses nothing', async ({
  page,
  sample,
}) => {
  await page.goto('/');
  await page.getByTestId('continue-listening').click();
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(0);
  await page.getByTestId('bookmark-add').click();
  const note = page.getByTestId('bookmark-note');
  await expect(note).toBeFocused();
  await page.keyboard.type('أول آخر');
  await note.evaluate((field: HTMLTextAreaElement) => field.setSelectionRange(4, 4));
  await page.keyboard.type('ثم ');
  await page.keyboard.insertText('👨‍👩‍👧'.repeat(200));
  const full = `أول ثم ${'👨‍👩‍👧'.repeat(190)}آخر`;
  await expect(note).toHaveValue(full);
  await page.keyboard.type('ت');
  expect(
    await note.evaluate((field: HTMLTextAreaElement) => field.value.slice(field.selectionStart)),
  ).toBe('آخر');
  await expect
    .poll(() => storedRecords(page, 'bookmarks'))
    .toMatchObject([{ lessonId: sample.lesson.id, note: full }]);
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('bookmark-row')).toContainText('أول ثم');
  expect((await audioState(page)).paused).toBe(false);
});

test('the sheet lists 500 bookmarks a screenful at a time, each once', async ({ page, sample }) => {
  const lessonId = sample.lesson.id;
  await seedBookmarks(
    page,
    Array.from({ length: 500 }, (_, n) => ({ lessonId, timeSec: 499 - n })),
  );
  await page.goto(`/lesson/${lessonId}`);
  await page.getByTestId('bookmarks-open').click();
  const rows = page.getByTestId('bookmark-row');
  await expect(rows.filter({ hasText: '0:05' })).toBeVisible();
  await expect(rows.filter({ hasText: '0:00' })).toHaveCount(1);
  expect(await rows.count()).toBeLessThan(50);
  await expectAccessible(page);

  await page.getByTestId('bookmark-edit').first().click();
  // A sheet becomes the dialog, and takes Escape, once it has faded in.
  await expect(page.getByRole('dialog', { name: 'تعديل العلامة' })).toBeVisible();
  await page.getByTestId('bookmark-nudge-forward-5').click();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('toast')).toContainText('دُمجت');
  await expect(page.getByRole('dialog', { name: 'علاماتي (499)' })).toBeVisible();
});

test('the notebook searches, and saves links that open the moment and the page', async ({
  page,
  sample,
}) => {
  const anchor = { lessonId: sample.lesson.id, timeSec: 272, bookId: sample.book.id, page: 37 };
  await seedBookmarks(page, [
    { ...anchor, note: 'أَدَبُ <b>السؤال</b>' },
    { bookId: sample.book.id, page: 3, note: 'حاشية' },
  ]);
  await page.goto('/notebook');
  await expect(page.getByTestId('bookmark-row')).toHaveCount(2);
  await page.getByTestId('notebook-search').fill('ادب');
  await expectAccessible(page);
  await expect(page.getByTestId('bookmark-row')).toHaveText([/4:32أَدَبُ <b>السؤال<\/b>/]);
  const [moment, place] = readFileSync(await downloadBy(page, 'notebook-save'), 'utf8').match(
    /^http.*/gm,
  );

  await page.evaluate('window.printed = new Promise((resolve) => (window.print = resolve)), 0');
  await page.getByTestId('notebook-booklet').click();
  await page.getByTestId('booklet-save').click();
  await page.evaluate('printed');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#booklet article')).toHaveText([/4:32صفحة 33.*<b>السؤال<\/b>/]);
  await expect(page.getByTestId('bookmark-row')).toBeHidden();
  await page.emulateMedia({ media: 'screen' });
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await expect(page.locator('#booklet')).toHaveCount(0);

  await page.getByTestId('bookmark-page').click();
  await expect(page.getByTestId('page-drawn-37')).toBeAttached();
  expect(place).toBe(`${new URL(page.url()).origin}/read/${sample.book.id}?page=37`);
  await page.goto(moment);
  await expect(page.getByTestId('position')).toHaveText(/^4:3\d$/);
});

test('acceptance 11: a term typed without harakat is found, and its lesson opens the player', async ({
  page,
  sample,
}) => {
  const lesson = sample.lessons.find(({ termIds }) => termIds.length > 0);
  const term = sample.terms.find(
    ({ id, term }) => lesson.termIds.includes(id) && /\p{M}/u.test(term),
  );
  await page.goto('/glossary');
  await page
    .getByTestId('glossary-search')
    .fill(term.term.replace(/\p{M}/gu, '').replace(/[أإآ]/g, 'ا'));
  await expect(page.getByTestId(/^term-/).first()).toContainText(term.term);
  await expectAccessible(page);
  await page.getByTestId(`term-${term.id}`).click();
  await expect(page.getByTestId('definition')).toHaveText(term.definition);
  await expectAccessible(page);
  await page.getByTestId(`lesson-${lesson.id}`).click();
  await expect(page).toHaveURL(`/lesson/${lesson.id}`);
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(0);

  // Looking a term up from the player does not stop it.
  await page.evaluate('lessonAudio.onpause = () => (window.stopped = !lessonAudio.ended)');
  await page.getByRole('button', { name: 'المصطلحات' }).click();
  await expect(page.getByTestId(`term-${term.id}`)).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId(`term-${term.id}`).click();
  await expect(page).toHaveURL(`/glossary/${term.id}`);
  expect(await page.evaluate('window.stopped')).toBeFalsy();
});

test('acceptance 12: erasing empties everything, in both tabs, and a backup brings it back', async ({
  page,
  context,
  sample,
}) => {
  await page.goto('/settings/backup');
  await restoreFrom(page, 'package.json');
  await expect(page.getByTestId('restore-outcome')).toContainText('ليس نسخة احتياطية');
  await restoreFrom(page, BACKUP);
  await expect(page.getByTestId('restore-outcome')).toContainText('3 علامات');
  await expectAccessible(page);
  const backup = await downloadBy(page, 'backup-save');

  const { trackId } = sample.sections.find(({ id }) => id === sample.lesson.sectionId);
  await page.goto(`/tracks/${trackId}`);
  await page.getByTestId(`download-${sample.lesson.id}`).click();
  await expect.poll(() => storedRecords(page, 'downloads')).toMatchObject([{ state: 'done' }]);
  await page.getByTestId(`lesson-${sample.lesson.id}`).click();
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(0);

  expect(await mediaEntries(page)).toBeGreaterThan(0);

  const other = await context.newPage();
  await other.goto('/settings');
  await other.getByTestId('erase-all').click();
  await other.getByTestId('confirm').click();
  await expect(other.getByTestId('toast')).toContainText('مُسحت');
  await expect.poll(async () => (await audioState(page)).paused).toBe(true);
  await page.goto('/settings/backup');
  await other.close();

  const kinds = [
    'progress',
    'bookmarks',
    'downloads',
    'certificates',
    'reminders',
    'reading',
    'days',
  ];
  for (const kind of [...kinds, 'listening', 'settings', 'fajr', 'aside']) {
    expect(await storedRecords(page, kind), kind).toEqual([]);
  }
  expect(await mediaEntries(page)).toBe(0);
  await restoreFrom(page, backup);
  await expect(page.getByTestId('restore-outcome')).toContainText('3 علامات');
});

test('a tab that has not yet heard of an erasure writes nothing back', async ({
  page,
  context,
  sample,
}) => {
  await page.addInitScript('BroadcastChannel.prototype.addEventListener = () => {}');
  await page.goto('/');
  await page.getByTestId('continue-listening').click();
  await page.getByTestId('skip-forward').click();
  await expect.poll(() => storedRecords(page, 'progress')).toHaveLength(1);

  const other = await context.newPage();
  await other.goto('/settings');
  await other.getByTestId('erase-all').click();
  await other.getByTestId('confirm').click();
  await expect.poll(async () => (await audioState(page)).paused).toBe(true);
  expect(await storedRecords(page, 'progress')).toEqual([]);

  await page.goto(`/lesson/${sample.lesson.id}?t=90`);
  await expect.poll(() => storedRecords(page, 'progress')).toHaveLength(1);
});
