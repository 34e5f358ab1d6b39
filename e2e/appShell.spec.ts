import type { Page } from '@playwright/test';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createServer } from '../server/api/createServer';
import { audioState } from './support/browser';
import { scratchFolder } from './support/server';
import { expect, test as appTest } from './support/test';

const BUILT_APP = path.resolve(__dirname, '../dist/web');

/** `site` serves a copy of the app, which a test may turn into a later release. */
const test = appTest.extend<{ site: { url: string; webDir: string } }>({
  site: async ({}, provide) => {
    const webDir = scratchFolder();
    cpSync(BUILT_APP, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const sampleDir = path.resolve(__dirname, '../sample/catalog');
    const app = createServer({ dataDir: scratchFolder(), webDir, sampleDir });
    await provide({ url: await app.listen({ port: 0, host: '127.0.0.1' }), webDir });
    app.server.closeAllConnections();
    await app.close();
  },
});

test.use({ serviceWorkers: 'allow' });

async function openAndInstall(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** So that what still loads afterwards can have come only from the service worker. */
async function clearHttpCache(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const requests = await (await caches.open('app-shell')).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });

const entryScript = (page: Page) => page.locator('script[src*="/index-"]').getAttribute('src');

/** Turns a copy of the app into a later release, whose script has another name. */
async function makeNextRelease(webDir: string, script: string) {
  const nextScript = script.replace('/index-', '/index-next-');
  renameSync(path.join(webDir, script), path.join(webDir, nextScript));
  const index = path.join(webDir, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace(script, nextScript));
  const { buildServiceWorker } = await import('../scripts/build/serviceWorker.mjs');
  await buildServiceWorker(webDir);
  return nextScript;
}

test('the app can be installed, and asks to keep its storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await openAndInstall(page, '/');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { name, display, icons } = JSON.parse(data);
  expect([name, display]).toEqual(['الدروس العلمية', 'standalone']);
  for (const { src, sizes } of icons) {
    const drawn = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(drawn).toBe(sizes);
  }
});

test('with no server, any screen opens', async ({ page, ownServer, sample }) => {
  await openAndInstall(page, `${ownServer.url}/tracks`);
  await expect(page.getByTestId(`track-${sample.tracks[0].id}`)).toBeVisible();
  const serverPaths = ['/health', '/catalog', sample.book.coverUrl];
  const fetchEach = () =>
    page.evaluate(async (urls) => {
      const results = await Promise.allSettled(urls.map((url) => fetch(url)));
      return results.map(({ status }) => status);
    }, serverPaths);
  expect(await fetchEach()).toEqual(serverPaths.map(() => 'fulfilled'));

  await ownServer.stop();
  await clearHttpCache(page);
  await page.goto(`${ownServer.url}/tracks/${sample.tracks[0].id}?from=link`);
  await expect(page.getByTestId(`lesson-${sample.lesson.id}`)).toBeVisible();
  const fonts = await page.evaluate(() => Array.from(document.fonts, ({ status }) => status));
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');
  expect(await fetchEach()).toEqual(serverPaths.map(() => 'rejected'));
});

test('a new release leaves a lesson playing, and is used from the next start', async ({
  page,
  sample,
  site: { url, webDir },
}) => {
  await openAndInstall(page, `${url}/tracks/${sample.tracks[0].id}`);
  await page.getByTestId(`lesson-${sample.lesson.id}`).click();
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(0);
  const oldScript = await entryScript(page);
  const nextScript = await makeNextRelease(webDir, oldScript);

  // The learner comes back to the tab.
  await page.evaluate(async () => {
    const takenOver = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done));
    document.dispatchEvent(new Event('visibilitychange'));
    await takenOver;
  });
  const { currentTime } = await audioState(page);
  await expect.poll(async () => (await audioState(page)).currentTime).toBeGreaterThan(currentTime);

  // A second tab gets the new release, and the first keeps what it has yet to load.
  const second = await page.context().newPage();
  await second.goto(url);
  await expect(second.getByTestId('tab-home')).toBeVisible();
  expect([await entryScript(page), await entryScript(second)]).toEqual([oldScript, nextScript]);
  await clearHttpCache(page);
  expect(await page.evaluate(async (url) => (await fetch(url)).ok, oldScript)).toBe(true);

  await second.close();
  // The browser may count a closed tab for a moment longer, which leaves tidying to a later start.
  await expect(async () => {
    await page.goto(url);
    await expect.poll(() => keptPaths(page), { timeout: 5000 }).not.toContain(oldScript);
  }).toPass();
  expect(await entryScript(page)).toBe(nextScript);
  expect(await keptPaths(page)).toContain(nextScript);
});

test('a release is not kept with the page of the one before', async ({ page, site }) => {
  await openAndInstall(page, site.url);
  const index = path.join(site.webDir, 'index.html');
  const oldPage = readFileSync(index);
  await makeNextRelease(site.webDir, await entryScript(page));
  const nextPage = readFileSync(index);
  const installOutcome = () =>
    page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      await new Promise((done) => (installing.onstatechange = done));
      return installing.state;
    });

  // As a cache in between would answer for a few seconds.
  writeFileSync(index, oldPage);
  expect(await installOutcome()).toBe('redundant');
  writeFileSync(index, nextPage);
  expect(await installOutcome()).not.toBe('redundant');
});
