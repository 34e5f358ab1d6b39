import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { JsonReplyCache } from '../jsonReplies';

test('a reply is made once, however many clients wait for it', async () => {
  const cache = new JsonReplyCache('no-cache');
  const load = mock.fn(async () => Buffer.from('{}'));
  await Promise.all(Array.from({ length: 50 }, () => cache.get('a', 'br', load)));
  await cache.get('a', 'br', load);
  assert.equal(load.mock.callCount(), 1);
});

test('a failure is not kept', async () => {
  const cache = new JsonReplyCache('no-cache');
  await assert.rejects(async () => cache.get('a', 'identity', () => Promise.reject(new Error())));
  const reply = await cache.get('a', 'identity', async () => Buffer.from('{}'));
  assert.equal(reply.body.toString(), '{}');
});

test('past its size, the cache lets the least recently used reply go', async () => {
  const cache = new JsonReplyCache('no-cache');
  const large = Buffer.alloc(25 * 1024 * 1024);
  const loaded: string[] = [];
  for (const name of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await cache.get(name, 'identity', async () => (loaded.push(name), large));
  }
  assert.deepEqual(loaded, ['a', 'b', 'c', 'b']);
});
