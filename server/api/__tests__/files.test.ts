import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { day, lessonRows, writeCatalog, writeFiles } from './dataFolder';
import { startServer } from './testServer';

const FOR_EVER = 'public, max-age=31536000, immutable';

test('media is immutable, with ranges and ETags', async (t) => {
  const { get, dataDir } = await startServer(t);
  writeFiles(dataDir, { 'media/abc.mp3': '0123456789', 'media/def/12.webp': 'page' });
  const { headers, body } = await get('/media/abc.mp3');
  assert.deepEqual(
    [`${body}`, headers['content-type'], headers['cache-control'], headers['accept-ranges']],
    ['0123456789', 'audio/mpeg', FOR_EVER, 'bytes'],
  );
  assert.equal((await get('/media/def/12.webp')).headers['content-type'], 'image/webp');

  const { etag } = headers;
  const cases: [object, number, string][] = [
    [{ range: 'bytes=2-4' }, 206, '234'],
    [{ range: 'bytes=-2' }, 206, '89'],
    [{ range: 'bytes=-99999999' }, 206, '0123456789'],
    [{ range: 'bytes=7-', 'if-range': etag }, 206, '789'],
    [{ range: 'bytes=7-', 'if-match': etag }, 206, '789'],
    [{ range: 'bytes=7-', 'if-range': '"another"' }, 200, '0123456789'],
    [{ 'if-none-match': etag }, 304, ''],
  ];
  for (const [asked, status, content] of cases) {
    const reply = await get('/media/abc.mp3', asked);
    assert.deepEqual([reply.status, `${reply.body}`], [status, content], JSON.stringify(asked));
  }
  const pastTheEnd = await get('/media/abc.mp3', { range: 'bytes=10-' });
  assert.deepEqual([pastTheEnd.status, pastTheEnd.headers['content-range']], [416, 'bytes */10']);
});

test('a sample lesson plays on through the first publish', async (t) => {
  const { get, dataDir, sampleDir } = await startServer(t);
  writeFiles(sampleDir, { 'media/abc.mp3': 'sample' });
  writeCatalog(dataDir, lessonRows(1, day(1)));
  assert.equal(`${(await get('/media/abc.mp3')).body}`, 'sample');
});

test("a book's JSON travels compressed", async (t) => {
  const { get, dataDir } = await startServer(t);
  const text = JSON.stringify({ pages: Array(500).fill('العلم صيد والكتابة قيده') });
  writeFiles(dataDir, { 'media/abc/text.json': text });
  const { headers, body } = await get('/media/abc/text.json', { 'accept-encoding': 'br' });
  assert.equal(`${brotliDecompressSync(body)}`, text);
  assert.equal(headers['cache-control'], FOR_EVER);
  assert.equal(`${(await get('/media/abc/text.json')).body}`, text);
});

test('a missing file is a 404 that no cache keeps, and never the app page', async (t) => {
  const { get, dataDir, webDir } = await startServer(t);
  writeFiles(webDir, { 'index.html': 'app' });
  writeFiles(dataDir, { 'media/def/1.webp': 'page' });
  const missing = ['/media/no.mp3', '/media/no.json', '/media', '/media/', '/media/def'];
  missing.push('/media/def/1.webp/2.webp', '/_expo/static/js/old.js', '/no.txt', '/catalog/x');
  for (const target of missing) {
    const { status, headers } = await get(target);
    assert.deepEqual([status, headers['cache-control']], [404, 'no-store'], target);
  }
});

test('nothing else in the data folder is reachable', async (t) => {
  const { get, dataDir, webDir } = await startServer(t);
  writeFiles(webDir, { 'index.html': 'app', '.built-from': 'private' });
  writeFiles(dataDir, { 'work/a.json': 'private', 'media/.a.mp3': 'private', 'a.db': 'private' });
  const targets = [
    ...['/a.db', '/work/a.json', '/.built-from', '/media/.a.mp3', '/media/../a.db'],
    ...['/media/%2e%2e/a.db', '/media/..%2fwork%2fa.json', '/media/..%5ca.db', '/media//../a.db'],
    ...['/../data/a.db', '/assets/../../data/a.db', '/assets/%2e%2e/%2e%2e/data/a.db'],
    ...['/media/a%00.mp3', '/assets/a%00.js', '/media/%'],
  ];
  for (const target of targets) {
    const { status, body } = await get(target);
    assert.ok(status! < 500 && !body.includes('private'), `${target}: ${status} ${body}`);
  }
});

test("every screen's address gets the app, under a policy that names no other host", async (t) => {
  const { get, webDir } = await startServer(t);
  writeFiles(webDir, { 'index.html': 'app' });
  for (const target of ['/', '/tracks', '/lesson/x?t=4.5', '/read/x/?page=3', '/library']) {
    const { body, headers } = await get(target);
    assert.deepEqual([`${body}`, headers['cache-control']], ['app', 'no-cache'], target);
    assert.match(headers['content-type']!, /^text\/html/);
    const policy = String(headers['content-security-policy']);
    assert.match(policy, /^default-src 'self';/);
    assert.doesNotMatch(policy, /\*|https?:|'unsafe-eval'/);
  }
});

test('hashed files are served precompressed and kept; the service worker is not kept', async (t) => {
  const { get, webDir } = await startServer(t);
  writeFiles(webDir, {
    '_expo/static/js/a-1.js': 'code',
    '_expo/static/js/a-1.js.br': brotliCompressSync('code'),
    'assets/node_modules/@scope/font.1.ttf': 'font',
    'sw.js': 'code',
  });
  const { body, headers } = await get('/_expo/static/js/a-1.js', { 'accept-encoding': 'br' });
  assert.deepEqual(
    [`${brotliDecompressSync(body)}`, headers['content-encoding'], headers['cache-control']],
    ['code', 'br', FOR_EVER],
  );
  assert.equal(`${(await get('/assets/node_modules/%40scope/font.1.ttf')).body}`, 'font');
  assert.equal((await get('/sw.js')).headers['cache-control'], 'no-cache');
});
