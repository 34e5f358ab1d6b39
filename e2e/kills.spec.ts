import type { Page } from '@playwright/test';

import { seededRandom } from '../server/testing/seededRandom';
import { audioState, launchKillable } from './support/browser';
import { storedRecords } from './support/records';
import { scratchFolder } from './support/server';
import { expect, test } from './support/test';

const KILLS = 10;

const isStored = async (page: Page) => (await page.getByTestId('save-failed').count()) === 0;

test(`${KILLS} kills of the browser lose no confirmed bookmark or page, and no place by over 5 s`, async ({
  sampleServer,
  sample,
}) => {
  test.setTimeout(300_000);
  const random = seededRandom(Number(process.env.TEST_SEED ?? 1445));
  const upTo = (count: number) => Math.floor(random() * count);
  const profile = scratchFolder();
  const notes: string[] = [];
  /** The last page confirmed, then any turned to since. */
  let pages = [1];
  let heardSec = 0;

  async function bookmark(page: Page) {
    const note = `فائدة ${notes.length}`;
    await page.getByTestId('bookmark-add').first().click();
    await page.getByTestId('bookmark-note').pressSequentially(note);
    await page.getByTestId('bookmark-save').click();
    await expect(page.getByTestId('bookmark-note')).toBeHidden();
    if (await isStored(page)) notes.push(note);
  }

  async function turnPage(page: Page) {
    const next = pages.at(-1) + 1;
    await page.keyboard.press('ArrowLeft');
    await expect(page.getByTestId(`page-drawn-${next}`)).toBeVisible();
    pages.push(next);
    if ((await storedRecords(page, 'reading'))[0]?.lastPage === next) pages = [next];
  }

  /** A store that is full for a while must say so, and then catch up by itself. */
  async function fillStore(page: Page) {
    await page.evaluate(`{
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError'); };
      window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    }`);
    await turnPage(page);
    await expect(page.getByTestId('save-failed')).toBeVisible();
    await page.evaluate('void makeRoom()');
    await expect(page.getByTestId('save-failed')).toBeHidden();
    pages = pages.slice(-1);
  }

  for (let kills = 0; ; kills++) {
    const { page, context, kill } = await launchKillable(profile);
    page.setDefaultTimeout(30_000);
    await page.goto(`${sampleServer.url}/health`);
    const [progress] = await storedRecords(page, 'progress');
    const [reading] = await storedRecords(page, 'reading');
    const stored = (await storedRecords(page, 'bookmarks')).map(({ note }) => note).join('|');
    expect(Math.abs(heardSec - (progress?.positionSec ?? 0))).toBeLessThanOrEqual(5);
    expect(pages).toContain(reading?.lastPage ?? 1);
    for (const note of notes) expect(stored).toContain(note);
    pages = [reading?.lastPage ?? 1];
    if (kills === KILLS) {
      await context.close();
      break;
    }

    // Each launch syncs, and leaves a download under way.
    const other = sample.lessons.filter(({ id }) => id !== sample.lesson.id)[kills];
    await page.goto(`${sampleServer.url}/sections/${other.sectionId}`);
    await page.getByTestId(`download-${other.id}`).click();
    await page.getByTestId('tab-home').click();
    await page.getByTestId('continue-listening').click();
    await page.getByTestId('speed').click();
    await page.getByTestId('skip-forward').click();
    // From the player the book would follow the lesson, and not open at the learner's own page.
    await page.goBack();
    await page.getByTestId('tab-library').click();
    await page.getByTestId(`book-${sample.book.id}`).click();
    await expect(page.getByTestId(`page-drawn-${pages[0]}`)).toBeVisible();
    if (kills % 5 === 2) await fillStore(page);
    for (let steps = 1 + upTo(3); steps > 0; steps--) await [bookmark, turnPage][upTo(2)](page);

    await page.waitForTimeout(upTo(2500));
    // The last turn is cut short.
    pages.push(pages.at(-1) + 1);
    await page.keyboard.press('ArrowLeft');
    heardSec = (await audioState(page)).currentTime;
    await kill();
  }
  expect(notes.length).toBeGreaterThan(3);
  expect(heardSec).toBeGreaterThan(KILLS * 25);
});
