import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { audioState } from './support/browser';
import { storedRecords } from './support/records';
import { expect, expectAccessible, test } from './support/test';

const button = (page: Page, { id }: { id: string }) => page.getByTestId(`download-${id}`);
const trackOf = ({ lesson, sections }) =>
  `/tracks/${sections.find(({ id }) => id === lesson.sectionId).trackId}`;
const nextLesson = ({ lesson, lessons }) =>
  lessons.find((l) => l.sectionId === lesson.sectionId && l.order === lesson.order + 1);

async function download(page: Page, item: { id: string }) {
  await button(page, item).click();
  await expect(button(page, item)).toHaveAccessibleName(/^منزَّل/);
}

/** How many recordings the browser holds, whole or not, and how many pieces of large files. */
const stored = (page: Page) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('durus-media').onsuccess = ({ target: { result: db } }) => {
      const transaction = db.transaction(['files', 'pieces']);
      const names = transaction.objectStore('files').getAllKeys();
      const pieces = transaction.objectStore('pieces').getAll();
      transaction.oncomplete = () => {
        db.close();
        resolve([
          names.result.filter((name) => name.includes('.mp3')).length,
          pieces.result.filter((piece) => piece instanceof Blob).length,
        ]);
      };
    };
  })`);

async function expectPlayingPast(page: Page, second: number) {
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(second);
  expect(await audioState(page)).toMatchObject({
    paused: false,
    src: expect.stringMatching(/^blob:/),
  });
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 6: with the server stopped, downloads play, seek, open and search', async ({
    page,
    ownServer,
    sample,
  }) => {
    const { lesson, book } = sample;
    await page.goto(ownServer.url + trackOf(sample));
    await download(page, lesson);
    await page.getByTestId('tab-library').click();
    await download(page, book);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await ownServer.stop();

    for (const reloaded of [false, true]) {
      if (reloaded) await page.goto(`${ownServer.url}/library`);
      await page.getByTestId(`book-${book.id}`).click();
      await expect(page.getByTestId(/^page-drawn-/)).toBeAttached();
      await page.getByTestId('reader-search').click();
      await page.getByTestId('reader-search-input').fill('المراجعة');
      await page
        .getByTestId('search-hit')
        .nth(reloaded ? 2 : 1)
        .click();
      await expect(page.getByTestId(/^page-drawn-(?!1$)/)).toBeAttached();
      await page.goBack();

      if (reloaded) await page.goto(ownServer.url + trackOf(sample));
      else await page.getByTestId('tab-tracks').click();
      await page.getByTestId(`lesson-${lesson.id}`).click();
      const { width, height } = await page.getByTestId('waveform').boundingBox();
      const share = reloaded ? 0.8 : 0.5;
      await page.getByTestId('waveform').click({ position: { x: width * share, y: height / 2 } });
      await expectPlayingPast(page, lesson.durationSec * share - 5);
    }
    await page.goBack();
    const other = page.getByTestId(`lesson-${nextLesson(sample).id}`);
    await expect(other).toContainText('يتطلب اتصالًا');
    await expect(other).toBeDisabled();
  });
});

test('on plain http, two tabs fetch once, one carries on for the other, and deleting frees what plays', async ({
  page,
  context,
  sample,
}) => {
  // What an address other than localhost lacks without https.
  await context.addInitScript(`for (const name of ['storage', 'locks', 'serviceWorker'])
    delete Navigator.prototype[name]; delete window.caches; delete Crypto.prototype.randomUUID;`);
  const { lesson } = sample;
  const asked: string[] = [];
  context.on('request', (request) => void asked.push(request.url()));
  const first = await context.newPage();
  await first.goto(trackOf(sample));
  await expect(button(first, lesson)).toBeVisible();
  const link = await context.newCDPSession(first);
  const slow = { offline: false, latency: 0, downloadThroughput: 30_000, uploadThroughput: -1 };
  await link.send('Network.emulateNetworkConditions', slow);
  await button(first, lesson).click();
  await expect(button(first, lesson)).toHaveAccessibleName(/جارٍ التنزيل/);

  await page.goto(trackOf(sample));
  await expect(button(page, lesson)).toHaveAccessibleName(/جارٍ التنزيل .[1-9]/);
  expect(asked.filter((url) => url.endsWith('.mp3'))).toHaveLength(1);
  await first.close();
  await expect(button(page, lesson)).toHaveAccessibleName(/^منزَّل/);

  await page.getByTestId(`lesson-${lesson.id}`).click();
  await expectPlayingPast(page, 0);
  const second = await context.newPage();
  await second.goto('/downloads');
  await second.getByRole('button', { name: 'احذف الكل' }).click();
  await second.getByTestId('confirm').click();
  await expect.poll(() => storedRecords(second, 'downloads')).toEqual([]);
  await expect.poll(() => stored(second)).toEqual([0, 0]);
  await page.getByTestId('waveform').click();
  await expect
    .poll(async () => (await audioState(page)).currentTime)
    .toBeGreaterThan(lesson.durationSec / 2);
});

test('failures say why, and a large file carries on by itself from where it was cut', async ({
  page,
  sample,
}) => {
  const { mapUrl, wordsUrl, soundUrl, ...plain } = sample.lesson;
  const lesson = { ...plain, sizeBytes: 20e6 };
  const sections = sample.sections.map(({ coverUrl, ...section }) => section);
  await page.route('**/catalog*', (route) =>
    route.fulfill({ json: { ...sample, sections, lessons: [lesson] } }),
  );
  let reply = (response: ServerResponse) => void response.writeHead(503).end();
  const media = createServer((_, response) => reply(response))
    .unref()
    .listen(0, '127.0.0.1');
  await once(media, 'listening');
  const url = `http://127.0.0.1:${(media.address() as AddressInfo).port}`;
  await page.route(`**${lesson.audioUrl}`, (route) => route.continue({ url }));
  await page.goto(trackOf(sample));
  await button(page, lesson).click();
  await expect(button(page, lesson)).toHaveAccessibleName(/^تعذّر التنزيل/);
  await button(page, lesson).click();
  await expect(page.getByText('لم يرسل الخادم')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/downloads');
  const row = page.getByTestId(`downloads-row-${lesson.id}`);
  reply = (response) => void response.end('<html>Sign in</html>');
  await page.getByTestId('retry').click();
  await expect(row).toContainText('تسجيل الدخول');
  expect(await stored(page)).toEqual([0, 0]);
  await expectAccessible(page);

  const starts: number[] = [];
  reply = (response) => {
    const start = Number(/\d+/.exec(response.req.headers.range ?? '0')[0]);
    const rest = Buffer.alloc(lesson.sizeBytes - start);
    response.writeHead(start > 0 ? 206 : 200, { 'content-length': rest.length });
    if (starts.push(start) > 1) response.end(rest);
    else response.write(rest.subarray(0, 15e6), () => response.socket.end());
  };
  await page.getByTestId('retry').click();
  await expect(row).toContainText('منزَّل · 20 ميغابايت', { timeout: 20_000 });
  expect(starts).toHaveLength(2);
  expect(starts[1]).toBeGreaterThan(4e6);
  const [files, pieces] = (await stored(page)) as number[];
  expect([files, pieces > 1]).toEqual([1, true]);
  expect(await storedRecords(page, 'downloads')).toMatchObject([{ state: 'done' }]);
  media.close();
});

test('a clip pauses the lesson and plays, offline too once downloaded', async ({
  page,
  context,
  sample,
}) => {
  const [video] = sample.videos;
  const clip = page.getByTestId('clip');
  const seconds = () => clip.evaluate((element: HTMLVideoElement) => element.currentTime);
  await page.goto('/');
  await page.getByTestId('continue-listening').click();
  await expect.poll(async () => (await audioState(page)).paused).toBe(false);
  await page.goBack();
  await page.getByTestId(`video-${video.id}`).click();
  await expect.poll(seconds).toBeGreaterThan(0);
  expect((await audioState(page)).paused).toBe(true);
  await download(page, video);
  await expectAccessible(page);

  await page.goBack();
  await context.setOffline(true);
  await expect(page.getByTestId(`video-${sample.videos[1].id}`)).toContainText('يتطلب اتصالًا');
  await page.getByTestId(`video-${video.id}`).click();
  await expect.poll(seconds).toBeGreaterThan(0);
  await expect(clip).toHaveAttribute('src', /^blob:/);
});

test('the Wi-Fi switch is hidden where the browser cannot tell Wi-Fi from cellular', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await expect(page.getByTestId('erase-all')).toBeAttached();
  await expect(page.getByTestId('wifi-only')).toHaveCount(0);

  await context.addInitScript(`NetworkInformation.prototype.type = 'cellular'`);
  await page.reload();
  await expect(page.getByTestId('wifi-only')).toBeChecked();
});
