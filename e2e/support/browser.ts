import { chromium, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (program: string) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find(existsSync);

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium'),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
};

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, locale: 'ar' };

/** A phone-sized browser whose profile is on disk, as a learner's is. */
export function launchWithProfile(profileDir: string, baseURL?: string) {
  return chromium.launchPersistentContext(profileDir, {
    ...LAUNCH_OPTIONS,
    ...PHONE_SCREEN,
    ...(baseURL && { baseURL }),
    serviceWorkers: 'block',
  });
}

/** A browser whose profile outlives it. `kill` ends every one of its processes with no warning. */
export async function launchKillable(profileDir: string) {
  const context = await launchWithProfile(profileDir);
  const page = context.pages()[0];
  await exposeAudio(page);
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id: pid } = processInfo.find(({ type }) => type === 'browser');
  async function kill() {
    const closed = new Promise((resolve) => context.once('close', resolve));
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-pid, 'SIGKILL');
    await closed;
  }
  return { context, page, kill };
}

/** The lesson's element need not be in the DOM, so it is caught as `window.lessonAudio`. */
export async function exposeAudio(page: Page) {
  await page.addInitScript(`{
    const src = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'src');
    Object.defineProperty(HTMLAudioElement.prototype, 'src', {
      get: src.get,
      set(value) { window.lessonAudio = this; src.set.call(this, value); },
    });
  }`);
}

/** What the browser's audio element is really doing. */
export function audioState(page: Page) {
  return page.evaluate(() => {
    const { currentTime = 0, paused = true, playbackRate, volume, src } = window.lessonAudio ?? {};
    return { currentTime, paused, playbackRate, volume, src };
  });
}

/** 1.6 Mbit/s with 150 ms of delay. */
export async function slowTheLink(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 150,
    downloadThroughput: 200_000,
    uploadThroughput: 100_000,
  });
}
