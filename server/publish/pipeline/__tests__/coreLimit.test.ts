import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createCoreLimit } from '../coreLimit';

const CORES = availableParallelism();

test('as many jobs run at once as there are cores', async () => {
  const limit = createCoreLimit();
  const running = await Promise.all(
    Array.from({ length: CORES * 3 }, () =>
      limit(() => setImmediate().then(() => limit.activeCount)),
    ),
  );
  assert.equal(Math.max(...running), CORES);
});

test('a bad file stops nothing else, but a full disk stops what is queued', async () => {
  const limit = createCoreLimit();
  await assert.rejects(limit(() => Promise.reject(new Error('is empty'))));
  assert.equal(await limit((n: number) => n + 1, 1), 2);

  await assert.rejects(limit(() => Promise.reject(new Error('No space left on device'))));
  await assert.rejects(limit(assert.fail), /No space left/);
});
