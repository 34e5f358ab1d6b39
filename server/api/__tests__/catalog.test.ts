import assert from 'node:assert/strict';
import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { briefReplySchema, catalogReplySchema } from '@/domain/catalog/schema';

import { catalogPath } from '../../db/catalogFile';
import { day, lessonRow, lessonRows, writeCatalog, writeFiles } from './dataFolder';
import { startServer } from './testServer';

const ids = (items: { id: string }[]) => items.map(({ id }) => id);
const removal = (n: number, at: string) => ({ ...lessonRow(n, at), fields: null });

test('the sample is served until the first publish, which needs no restart', async (t) => {
  const { get, dataDir } = await startServer(t);
  const sample = catalogReplySchema.parse((await get('/catalog')).json());
  assert.deepEqual([sample.sample, ids(sample.lessons)], [true, ['lesson-999']]);
  assert.equal(existsSync(dataDir), false);

  writeCatalog(dataDir, lessonRows(2, day(1)));
  const published = catalogReplySchema.parse((await get('/catalog')).json());
  assert.deepEqual([published.sample, ids(published.lessons)], [false, ['lesson-0', 'lesson-1']]);
});

test('since gives the later changes and removals, however the time is written', async (t) => {
  const { get, dataDir } = await startServer(t);
  writeCatalog(dataDir, [lessonRow(1, day(2)), removal(2, day(4)), lessonRow(3, day(6))]);
  const expected = {
    '1999-01-01T00:00:00Z': [['lesson-1', 'lesson-3'], ['lesson-2']],
    [day(2)]: [['lesson-3'], ['lesson-2']],
    '2026-01-04T02:59:59%2B03:00': [['lesson-3'], ['lesson-2']],
    '2026-01-04T03:00:00+03:00': [['lesson-3'], []],
    '2026-01-05': [['lesson-3'], []],
    [encodeURIComponent(day(6))]: [[], []],
    '9999-12-31T23:59:59-12:00': [[], []],
  };
  for (const [since, changes] of Object.entries(expected)) {
    const reply = (await get(`/catalog?since=${since}`)).json();
    assert.deepEqual([ids(reply.lessons), ids(reply.removed)], changes, since);
    assert.equal(reply.syncedAt, day(6));
  }
});

test('changesAfter tells an app whether the server still knows its publish', async (t) => {
  const { get, dataDir } = await startServer(t);
  writeCatalog(dataDir, [lessonRow(1, day(2)), lessonRow(3, day(6))]);
  const after = async (since: string) => (await get(`/catalog?since=${since}`)).json().changesAfter;
  assert.deepEqual([await after(day(2)), await after(day(4))], [day(2), day(2)]);
});

test('a bad since gets 400 and an example', async (t) => {
  const { get } = await startServer(t);
  const twice = `${day(1)}&since=${day(1)}`;
  for (const since of ['', 'yesterday', '1', '2026-02-30', '2026-01-01T00:00', '%ff', twice]) {
    const reply = await get(`/catalog?since=${since}`);
    assert.equal(reply.status, 400, since);
    assert.match(reply.json().error, /ISO 8601/);
  }
});

test('each encoding holds the same catalog, under its own ETag', async (t) => {
  const { get, dataDir } = await startServer(t);
  writeCatalog(dataDir, lessonRows(20, day(1)));
  const plain = await get('/catalog');
  const br = await get('/catalog', { 'accept-encoding': 'gzip, deflate, br, zstd' });
  const gzip = await get('/catalog', { 'accept-encoding': 'br;q=0, gzip' });

  assert.deepEqual(
    [plain, br, gzip].map(({ headers }) => headers['content-encoding']),
    [undefined, 'br', 'gzip'],
  );
  assert.deepEqual(brotliDecompressSync(br.body), plain.body);
  assert.deepEqual(gunzipSync(gzip.body), plain.body);
  assert.equal(new Set([plain, br, gzip].map(({ headers }) => headers.etag)).size, 3);
  assert.equal(br.headers.vary, 'accept-encoding');
  assert.equal(br.headers['set-cookie'], undefined);

  const head = await get('/catalog', {}, 'HEAD');
  assert.deepEqual([head.headers['content-length'], head.body.length], [`${plain.body.length}`, 0]);
});

test('an ETag gets 304 until the next publish', async (t) => {
  const { get, dataDir } = await startServer(t);
  writeCatalog(dataDir, lessonRows(1, day(1)));
  const { etag } = (await get('/catalog')).headers;
  assert.equal((await get('/catalog', { 'if-none-match': etag })).status, 304);
  assert.equal((await get('/catalog', { 'if-none-match': `"other", W/${etag}` })).status, 304);

  writeCatalog(dataDir, lessonRows(2, day(2)));
  assert.equal((await get('/catalog', { 'if-none-match': etag })).status, 200);
});

test('a client that syncs while publishes land misses nothing', async (t) => {
  const { get, dataDir } = await startServer(t);
  const rows = [lessonRow(1, day(1))];
  writeCatalog(dataDir, rows);
  const seen = new Set<string>();
  let query = '';
  const sync = async () => {
    const reply = (await get(`/catalog${query}`)).json();
    for (const id of ids(reply.lessons)) seen.add(id);
    query = `?since=${reply.syncedAt}`;
  };
  for (let n = 2; n <= 20; n++) {
    const syncing = sync();
    // Lands at a different stage of the request each time.
    for (let turn = 0; turn < n; turn++) await new Promise(setImmediate);
    rows.push(lessonRow(n, day(n)));
    writeCatalog(dataDir, rows);
    await syncing;
  }
  await sync();
  assert.deepEqual([...seen].sort(), ids(rows).sort());
});

test('a restore is followed, and the sample never stands in while it is under way', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const { get, dataDir, root } = await startServer(t);
  const backup = path.join(root, 'backup.db');
  writeCatalog(dataDir, lessonRows(1, day(1)));
  copyFileSync(catalogPath(dataDir), backup);
  writeCatalog(dataDir, lessonRows(2, day(2)));
  assert.equal((await get('/catalog')).json().syncedAt, day(2));

  const halfRestored = [
    () => rmSync(catalogPath(dataDir)),
    () => writeFileSync(catalogPath(dataDir), 'not yet a database'),
  ];
  for (const damage of halfRestored) {
    damage();
    for (const target of ['/catalog', '/health', '/catalog']) {
      const reply = await get(target);
      assert.equal(reply.status, 503);
      assert.ok(!reply.body.includes(dataDir));
    }
  }
  assert.equal(logged.mock.callCount(), halfRestored.length, 'each cause is logged once');

  copyFileSync(backup, catalogPath(dataDir));
  const restored = (await get('/catalog')).json();
  assert.deepEqual([restored.syncedAt, ids(restored.lessons)], [day(1), ['lesson-0']]);
});

test('/health may not be cached, and nothing accepts a write', async (t) => {
  const { get } = await startServer(t);
  const health = await get('/health');
  assert.deepEqual([health.status, health.headers['cache-control']], [200, 'no-store']);
  for (const method of ['POST', 'PUT', 'DELETE']) {
    assert.equal((await get('/catalog', {}, method)).status, 404);
  }
});

test('the brief catalog has every lesson, without waveforms or terms', async (t) => {
  const { get, dataDir } = await startServer(t);
  const fields = { term: 'وِرد', normalized: 'ورد', definition: 'ما يلتزمه المرء كل يوم' };
  const term = { kind: 'term' as const, id: 'w1', updatedAt: day(1), fields };
  writeCatalog(dataDir, [...lessonRows(3, day(1)), term]);
  const brief = (await get('/catalog?brief=1')).json();
  const { terms, lessons, ...rest } = (await get('/catalog')).json();
  assert.deepEqual([ids(terms), lessons[0].waveform.length], [['w1'], 200]);
  const bare = lessons.map(({ waveform, ...lesson }) => lesson);
  assert.deepEqual(brief, { ...rest, brief: true, lessons: bare });
  assert.ok(briefReplySchema.safeParse(brief).success);
});

test('media without its catalog is an error, but not during a first publish', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const { get, dataDir } = await startServer(t);
  const statuses = async () => [(await get('/catalog')).status, (await get('/health')).status];
  writeFiles(dataDir, { [`media/${'a'.repeat(32)}.mp3`]: 'sound' });
  assert.deepEqual(await statuses(), [503, 503]);
  assert.match(logged.mock.calls[0].arguments[0], /no catalog\.db\. Restore/);

  writeFiles(dataDir, { '.publisher/hashes.json': '{}' });
  assert.deepEqual(await statuses(), [200, 200]);
});

test('/health fails whenever damage anywhere in the file makes /catalog fail', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { get, dataDir } = await startServer(t);
  writeCatalog(dataDir, lessonRows(200, day(1)));
  assert.equal((await get('/health')).status, 200);
  const bytes = readFileSync(catalogPath(dataDir));
  const middle = bytes.indexOf('الدرس 100');
  writeFileSync(catalogPath(dataDir), bytes.fill(0, middle, middle + 100));
  assert.deepEqual([(await get('/health')).status, (await get('/catalog')).status], [503, 503]);
});
