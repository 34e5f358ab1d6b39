import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { makeWithFfmpeg } from '../server/testing/recordings';
import { audioState, launchKillable, slowTheLink } from './support/browser';
import { storedRecords } from './support/records';
import { scratchFolder, startServer } from './support/server';
import { expect, expectAccessible, test } from './support/test';

const audio = (page: Page, field: string) =>
  expect.poll(async () => (await audioState(page))[field]);

async function playsPast(page: Page, sec: number) {
  await audio(page, 'currentTime').toBeGreaterThan(sec);
  await audio(page, 'paused').toBe(false);
}

async function startFirstLesson(page: Page, origin = '') {
  await page.goto(`${origin}/`);
  await page.getByTestId('continue-listening').click();
  await playsPast(page, 0);
}

async function pointOnWaveform(page: Page, fraction: number): Promise<[number, number]> {
  // Waits until the waveform takes taps, as the mouse by itself would not.
  await page.getByTestId('waveform').click({ trial: true });
  const { x, y, width, height } = await page.getByTestId('waveform').boundingBox();
  return [x + width * fraction, y + height / 2];
}

const scrub = async (page: Page, fraction: number) =>
  page.mouse.click(...(await pointOnWaveform(page, fraction)));

/** Opens a link in a browser that plays nothing until the page has been clicked. */
async function openWithoutAutoplay(page: Page, link: string) {
  await page.addInitScript(`{
    let clicked = false;
    addEventListener('pointerdown', () => (clicked = true), true);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return clicked ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  }`);
  await page.goto(link);
}

test('acceptance 2: playing past 9:00 completes a lesson, and the next follows', async ({
  page,
  sample,
}) => {
  await startFirstLesson(page);
  const [from, to] = [await pointOnWaveform(page, 0.2), await pointOnWaveform(page, 0.505)];
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  await expect(page.getByTestId('scrub-time')).toHaveText(/5:0\d/);
  expect((await audioState(page)).currentTime).toBeLessThan(100);
  await page.mouse.up();
  await playsPast(page, 300);
  await expectAccessible(page);
  await page.getByTestId('undo-seek').click();
  await expect(page.getByTestId('position')).toHaveText(/^0:/);

  await scrub(page, 550 / 600);
  await expect.poll(() => storedRecords(page, 'progress')).toMatchObject([{ completed: true }]);
  await scrub(page, 0.998);
  await expect(page).not.toHaveURL(new RegExp(sample.lesson.id));
  await playsPast(page, 0);
  await page.goBack();
  await page.getByTestId('tab-tracks').click();
  await expect(page.getByTestId(`track-${sample.tracks[0].id}`)).toContainText(/[1-9]\d*%/);
});

test('acceptance 3: the speed cycles with the pitch kept, and lasts', async ({ page }) => {
  await startFirstLesson(page);
  for (const speed of ['1.25x', '1.5x', '1.75x', '2.0x', '0.75x']) {
    await page.getByTestId('speed').click();
    await expect(page.getByTestId('speed')).toHaveText(speed);
  }
  await expect.poll(() => storedRecords(page, 'settings')).toMatchObject([{ speed: 0.75 }]);
  await page.reload();
  await page.getByTestId('next-lesson').click();
  await playsPast(page, 0);
  await audio(page, 'playbackRate').toBe(0.75);
  expect(await page.evaluate('lessonAudio.preservesPitch')).toBe(true);
});

test('acceptance 4: a bookmark and the place outlast a kill at 2x', async ({
  sampleServer,
  sample,
}) => {
  const profile = scratchFolder();
  const first = await launchKillable(profile);
  await openWithoutAutoplay(first.page, `${sampleServer.url}/lesson/${sample.lesson.id}?t=272`);
  for (let taps = 0; taps < 4; taps++) await first.page.getByTestId('speed').click();
  await first.page.getByTestId('bookmark-add').click();
  await first.page.getByTestId('bookmark-note').fill('فائدة في طلب العلم');
  await first.page.getByTestId('bookmark-save').click();
  await first.page.getByTestId('play-toggle').click();
  await playsPast(first.page, 279);
  const { currentTime } = await audioState(first.page);
  await first.kill();

  const { page, context } = await launchKillable(profile);
  await page.goto(sampleServer.url);
  await page.getByTestId('mini-player').click();
  const [{ positionSec }] = await storedRecords(page, 'progress');
  expect(currentTime - positionSec).toBeLessThanOrEqual(5);
  await audio(page, 'currentTime').toBe(positionSec - 3);
  await audio(page, 'paused').toBe(true);
  await page.evaluate('lessonAudio.onseeking = () => (window.landed = lessonAudio.currentTime)');
  await expect(page.getByTestId('bookmark-row')).toContainText(/4:32.*فائدة في طلب العلم/);
  await page.getByTestId('bookmark-row').click();
  await expect.poll(() => page.evaluate('window.landed')).toBe(272);
  await playsPast(page, 272);
  await context.close();
});

test('acceptance 5: the sleep timer fades and pauses, unless a touch cancels it', async ({
  page,
}) => {
  await page.addInitScript(
    '{ const { now } = Date; window.ahead = 0; Date.now = () => now() + ahead; }',
  );
  const letPass = (minutes: number) => page.evaluate(`ahead += ${minutes * 60_000}`);
  const remaining = page.getByTestId('sleep-remaining');
  await startFirstLesson(page);
  await page.getByTestId('night-open').click();
  await page.getByTestId('sleep-15').click();
  await expect(page.getByTestId('waveform')).toBeVisible();
  await expectAccessible(page);
  await letPass(12.5);
  await audio(page, 'volume').toBeLessThan(0.5);
  await page.getByTestId('position').click();
  await expect(remaining).toBeHidden();
  await audio(page, 'volume').toBe(1);

  await page.getByTestId('night-open').click();
  await page.getByTestId('sleep-15').click();
  await letPass(9);
  await expect(remaining).toHaveText(/^5:/);
  await audio(page, 'volume').toBe(1);
  await letPass(1);
  await audio(page, 'volume').toBeLessThan(1);
  await letPass(5);
  await audio(page, 'paused').toBe(true);
  await audio(page, 'volume').toBe(1);
  await expect(remaining).toBeHidden();
  await expect(page.getByTestId('undo-seek')).toContainText('ما قبل النوم');
});

test("acceptance 8: the browser's lock screen shows the lesson and works it", async ({
  page,
  sample,
}) => {
  await page.addInitScript(`{
    window.lockScreen = {};
    const { setActionHandler } = MediaSession.prototype;
    MediaSession.prototype.setActionHandler = function (action, handler) {
      setActionHandler.call(this, action, (lockScreen[action] = handler));
    };
  }`);
  await startFirstLesson(page);
  expect(await page.evaluate('navigator.mediaSession.metadata.title')).toBe(sample.lesson.title);
  const artwork = await page.evaluate<string>('navigator.mediaSession.metadata.artwork[0].src');
  expect((await page.request.get(artwork)).headers()['content-type']).toBe('image/png');

  await page.evaluate('lockScreen.pause({}); lockScreen.seekto({ seekTime: 100 })');
  await page.evaluate('lockScreen.seekforward({})');
  await expect(page.getByTestId('position')).toHaveText('2:10');
  await audio(page, 'paused').toBe(true);
  await page.evaluate('lockScreen.play({})');
  await playsPast(page, 130);
});

test("a link's second applies once, and keys work only where nothing else wants them", async ({
  page,
  sample,
}) => {
  const position = page.getByTestId('position');
  await openWithoutAutoplay(page, `/lesson/${sample.lesson.id}?t=272`);
  await expect(position).toHaveText('4:32');
  await expect(page.getByTestId('play-toggle')).toHaveAccessibleName('تشغيل');
  await expect(page).not.toHaveURL(/\?t=/);

  await page.keyboard.press('ArrowRight');
  await page.getByTestId('skip-back').click();
  await expect(position).toHaveText('4:47');
  // The browser may tell of the lesson's length only after a seek has already used it.
  await audio(page, 'currentTime').toBe(287);
  await page.evaluate("lessonAudio.dispatchEvent(new Event('loadedmetadata'))");
  expect((await audioState(page)).currentTime).toBe(287);
  await page.getByTestId('bookmark-add').click();
  await page.getByTestId('bookmark-note').pressSequentially('a b');
  await page.keyboard.press('ArrowLeft');
  await page.getByTestId('bookmark-save').click();
  await page.getByTestId('open-text').focus();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Space');
  await expect(page.getByTestId('speed')).toHaveText('1.25x');
  await expect(position).toHaveText('4:47');

  await page.reload();
  await expect(position).toHaveText('4:44');
  await page.getByTestId('speed').click();
  await page.keyboard.press('Space');
  await playsPast(page, 284);
  await expect(page.getByTestId('speed')).toHaveText('1.5x');
});

test('a shared passage stops at its end, repeats, and leaves the place where it was', async ({
  page,
  sample,
}) => {
  await startFirstLesson(page);
  await page.getByTestId('skip-forward').click();
  await page.getByTestId('play-toggle').click();
  await expect
    .poll(() => storedRecords(page, 'progress'))
    .toMatchObject([{ positionSec: expect.closeTo(34, -1) }]);
  await openWithoutAutoplay(page, `/lesson/${sample.lesson.id}?t=570.5&end=572`);
  await expect(page.getByTestId('position')).toHaveText('9:30');
  const before = await storedRecords(page, 'progress');
  await page.getByTestId('play-toggle').click();
  await expect(page.getByTestId('passage-status')).toHaveText('انتهى المقطع');
  await audio(page, 'paused').toBe(true);
  await expectAccessible(page);

  await page.getByTestId('passage-repeat').click();
  await expect(page.getByTestId('passage-status')).toHaveText(/المرة [2-9]/);
  await page.getByTestId('passage-leave').click();
  await expect(page.getByTestId('position')).toHaveText(/^0:[23]/);
  expect(await storedRecords(page, 'progress')).toEqual(before);
});

test("the browser's back button leaves the notebook's list, and a missing file is named", async ({
  page,
}) => {
  await startFirstLesson(page);
  await page.getByTestId('bookmark-add').click({ delay: 900 });
  await expect.poll(() => storedRecords(page, 'bookmarks')).toHaveLength(1);
  await page.goto('/notebook');
  await page.getByTestId('notebook-listen').click();
  await expect(page.getByTestId('revision-note')).toBeVisible();
  await audio(page, 'paused').toBe(false);
  await page.goBack();
  await audio(page, 'paused').toBe(true);

  await page.route('**/*.mp3', (route) => route.fulfill({ status: 404 }));
  await page.getByTestId('player-open').click();
  await page.getByTestId('next-lesson').click();
  await expect(page.getByTestId('playback-interrupted')).toContainText('مفقود من الخادم');
});

test('the main controls show without scrolling on a small phone, upright or sideways', async ({
  page,
}) => {
  await startFirstLesson(page);
  for (const size of [
    { width: 360, height: 640 },
    { width: 640, height: 360 },
  ]) {
    await page.setViewportSize(size);
    for (const id of ['position', 'waveform', 'play-toggle', 'bookmark-add']) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
    }
  }
});

test('a stream cut at 40% keeps the place, and carries on when the server is back', async ({
  page,
  ownServer,
}) => {
  await page.goto(ownServer.url);
  await page.getByTestId('continue-listening').waitFor();
  await slowTheLink(page);
  await page.getByTestId('continue-listening').click();
  await playsPast(page, 0);
  await ownServer.stop();
  await scrub(page, 0.401);
  await expect(page.getByTestId('playback-interrupted')).toBeVisible();
  await expect(page.getByTestId('position')).toHaveText('4:00');
  expect(await storedRecords(page, 'progress')).toMatchObject([
    { positionSec: 240, completed: false },
  ]);

  const restarted = await startServer(ownServer);
  try {
    await playsPast(page, 240);
    await expect(page.getByTestId('playback-interrupted')).toBeHidden();
  } finally {
    await restarted.stop();
  }
});

test('a freshly published variable-bitrate lesson sounds the second of its bookmark', async ({
  page,
  ownServer,
}) => {
  // The pitch is 400 Hz plus 60 for each second. Noise makes the first third heavy in bits.
  const folder = scratchFolder();
  const track = path.join(folder, 'tracks', '1 مسار');
  mkdirSync(track, { recursive: true });
  const tone = 'aevalsrc=0.5*sin(2*PI*(400*t+30*t*t))+0.2*random(0)*lt(t\\,30):d=90:s=22050';
  makeWithFfmpeg(path.join(track, '1 نغمة.mp3'), `-f lavfi -i ${tone} -q:a 2 -write_xing 0`);
  await ownServer.publish(folder);
  await expect.poll(async () => (await ownServer.catalog()).sample).toBe(false);
  const [lesson] = (await ownServer.catalog()).lessons;

  await openWithoutAutoplay(page, `${ownServer.url}/lesson/${lesson.id}?t=47`);
  await page.getByTestId('bookmark-add').click();
  await page.getByTestId('bookmark-save').click();
  await scrub(page, 0.1);
  await page.evaluate(`{
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 });
    context.createMediaElementSource(lessonAudio).connect(analyser).connect(context.destination);
    const levels = new Float32Array(analyser.frequencyBinCount);
    window.offsets = [];
    lessonAudio.onseeking = () => (window.landed = lessonAudio.currentTime);
    lessonAudio.ontimeupdate = () => {
      if (lessonAudio.currentTime < 47.5) return;
      analyser.getFloatFrequencyData(levels);
      const hertz = (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize;
      const halfWindowSec = analyser.fftSize / context.sampleRate / 2;
      offsets.push((hertz - 400) / 60 + halfWindowSec - lessonAudio.currentTime);
    };
  }`);
  await page.getByTestId('bookmark-row').click();
  await expect.poll(() => page.evaluate('offsets.length')).toBeGreaterThan(6);
  const offsets = (await page.evaluate<number[]>('offsets')).map(Math.abs).sort((a, b) => a - b);
  expect(await page.evaluate('landed')).toBe(47);
  expect(offsets[Math.floor(offsets.length / 2)]).toBeLessThan(0.25);
  await expect(page.getByTestId('position')).toHaveText(/0:(49|5\d)/);
});
