import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { LAUNCH_OPTIONS, PHONE_SCREEN } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  // The service worker's own tests allow it. Elsewhere it would only fetch the app a second time.
  use: { ...PHONE_SCREEN, serviceWorkers: 'block', launchOptions: LAUNCH_OPTIONS },
});
