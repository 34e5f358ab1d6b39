import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { pagesSaying, pdfOf } from '../server/testing/pdfOf';
import { during, speechSamples, wav, wavOf } from '../server/testing/recordings';
import { audioState } from './support/browser';
import { drawn, jumpTo } from './support/reader';
import { seedRecords, storedRecords } from './support/records';
import { scratchFolder } from './support/server';
import { expect, test } from './support/test';

const SPEECH = speechSamples(120, 1);
const PAGES = ['alpha', 'beta', 'gamma', 'delta', 'omega', 'sigma'];
const FRONT = ['cover', 'thanks', 'foreword', 'contents'];

test('marks and places follow a cut lesson and a longer book, and a download stays in step', async ({
  page,
  ownServer,
}) => {
  test.slow();
  const folder = scratchFolder();
  const section = path.join(folder, 'tracks/مسار/قسم');
  mkdirSync(section, { recursive: true });
  async function publish(recording: Buffer, pages: string[]) {
    writeFileSync(path.join(section, '1 درس.wav'), recording);
    writeFileSync(path.join(section, 'متن.pdf'), pdfOf(pagesSaying(...pages)));
    return (await ownServer.publish(folder, '--no-ocr')).stdout;
  }
  await publish(wavOf(SPEECH), PAGES);
  const { lessons, books } = await ownServer.catalog();
  const [player, reader] = [`/lesson/${lessons[0].id}`, `/read/${books[0].id}`];
  const open = (link: string) => page.goto(ownServer.url + link);
  const row = (note: string) => page.getByTestId('bookmark-row').filter({ hasText: note });

  async function addMark(note: string) {
    await page.getByTestId('bookmark-add').click();
    await page.getByTestId('bookmark-note').fill(note);
    await page.getByTestId('bookmark-save').click();
    await expect
      .poll(() => storedRecords(page, 'bookmarks'))
      .toContainEqual(expect.objectContaining({ note }));
  }

  /** The first seconds that the audio element plays, and the file that it plays them from. */
  async function expectPlayingFrom(second: number, src: RegExp) {
    await expect
      .poll(() => audioState(page))
      .toMatchObject({ paused: false, src: expect.stringMatching(src) });
    await page.waitForFunction(() => window.lessonAudio.played.length > 0);
    const start = await page.evaluate(() => window.lessonAudio.played.start(0));
    expect(Math.abs(start - second)).toBeLessThan(1);
  }

  await test.step('study, with a mark and a place that 1.0.0 stored', async () => {
    await open('/manifest.webmanifest');
    const now = new Date().toISOString();
    const lessonId = lessons[0].id;
    await seedRecords(page, {
      'bookmarks/old': {
        ...{ id: 'old', lessonId, timeSec: 60, bookId: null, page: null, note: 'قديمة' },
        ...{ titles: {}, createdAt: now, updatedAt: now },
      },
      [`progress/${lessonId}`]: {
        ...{ lessonId, positionSec: 50, maxPositionSec: 50, updatedAt: now },
        ...{ completed: false, completedAt: null, manual: false },
      },
    });
    await open(reader);
    await jumpTo(page, 3);
    await expect(drawn(page, 3)).toBeAttached();
    await addMark('على الصفحة');
    await open(`${player}?t=40`);
    await expect(page.getByTestId('position')).toHaveText('0:40');
    await addMark('على الصوت');
    await page.getByTestId(`download-${lessonId}`).click();
    await expect(page.getByTestId(`download-${lessonId}`)).toHaveAccessibleName(/^منزَّل/);
  });

  await test.step('the older download keeps its seconds while the new audio cannot come', async () => {
    const printed = await publish(wavOf(during(SPEECH, 17)), [...FRONT, ...PAGES]);
    expect(printed).toMatch(/shifted +lesson.*-17 s[^]*shifted +book.*\+4 pages/);
    await page.route('**/*.mp3', (route) => route.abort());
    await open('/notebook');
    await expect(row('على الصفحة')).toContainText('ص 7');
    await expect(row('قديمة')).toContainText('1:00');
    await row('على الصوت').click();
    await expectPlayingFrom(40, /^blob:/);
  });

  await test.step('with the new audio, they are 17 s earlier, and a link is not', async () => {
    await page.unroute('**/*.mp3');
    await open('/notebook');
    await expect(row('على الصوت')).toContainText('0:23');
    await expect(row('قديمة')).toContainText('0:43');
    await open(reader);
    await expect(drawn(page, 7)).toBeAttached();
    await open('/notebook');
    await row('على الصوت').click();
    await expectPlayingFrom(23, /^blob:/);
    // The place of study, which the first tap on that mark left.
    await expect(page.getByTestId('undo-seek')).toContainText('0:33');
    await open(`${player}?t=40`);
    await expect(page.getByTestId('position')).toHaveText('0:40');
  });

  await test.step('an unrelated recording says that its marks are of an earlier version', async () => {
    await publish(wav(2, 80), [...FRONT, ...PAGES]);
    await open('/notebook');
    await expect(row('على الصوت')).toContainText('نسخة سابقة');
    await expect(row('على الصفحة')).not.toContainText('نسخة سابقة');
    const marks = await storedRecords(page, 'bookmarks');
    expect(marks.map(({ timeSec, page }) => page ?? timeSec).sort()).toEqual([3, 40, 60]);
  });
});
