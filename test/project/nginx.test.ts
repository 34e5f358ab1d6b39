import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import https from 'node:https';
import { userInfo } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { json } from 'node:stream/consumers';
import { brotliDecompressSync } from 'node:zlib';

import { searchReplySchema } from '@/domain/search/hits';

import { day, lessonRows, writeCatalog, writeFiles } from '../../server/api/__tests__/dataFolder';
import { send } from '../../server/api/__tests__/testServer';
import { publishTexts } from '../../server/search/__tests__/publishTexts';
import {
  PROJECT_DIR,
  freePort,
  makeScratchFolder,
  startDurus,
  startNginx,
  waitUntil,
} from './support/processes';

const MIB = 2 ** 20;

function makeCertificate(folder: string): Buffer {
  const args = [
    ...['req', '-x509', '-nodes', '-newkey', 'rsa:2048', '-days', '2', '-subj', '/CN=test'],
    ...[
      '-addext',
      'subjectAltName=IP:127.0.0.1',
      '-keyout',
      'privkey.pem',
      '-out',
      'fullchain.pem',
    ],
  ];
  execFileSync('openssl', args, { cwd: folder, stdio: 'pipe' });
  return readFileSync(path.join(folder, 'fullchain.pem'));
}

/** The shipped file, changed only in where it listens, keeps its files and finds the origin. */
async function startCache(root: string, name: string, origin: string, configFile: string) {
  const folder = path.join(root, name);
  const [httpPort, httpsPort] = [await freePort(), await freePort()];
  const config = readFileSync(path.join(PROJECT_DIR, configFile), 'utf8')
    .replace('user www-data', `user ${userInfo().username}`)
    .replace('worker_processes auto', 'worker_processes 1')
    .replace('127.0.0.1:8080', new URL(origin).host)
    .replace(/listen \[::].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('listen 443', `listen 127.0.0.1:${httpsPort}`)
    .replace(' min_free=1g', '')
    .replace(/\/run(?=\/)|\/var\/(log|lib)\/nginx/g, folder)
    .replaceAll('/etc/letsencrypt/live/lessons.example.org', root);
  const nginx = await startNginx(folder, config, httpsPort);
  return { ...nginx, folder, httpPort, origin: `https://127.0.0.1:${httpsPort}` };
}

test('two nginx caches in front of one server, one with the config of 1.0.0', async (t) => {
  const root = makeScratchFolder();
  const dataDir = path.join(root, 'data');
  const lesson = randomBytes(3.5 * MIB);
  writeCatalog(dataDir, lessonRows(1, day(1)));
  writeFiles(dataDir, { 'media/a.mp3': lesson, 'media/b.mp3': lesson, 'media/c.json': '{}' });
  const ca = makeCertificate(root);

  const durus = await startDurus(['--data', dataDir]);
  const caches: Awaited<ReturnType<typeof startCache>>[] = [];
  t.after(async () => {
    await Promise.all([durus, ...caches].map(({ stop }) => stop()));
    rmSync(root, { recursive: true, force: true });
  });
  caches.push(await startCache(root, 'current', durus.origin, 'deploy/nginx.conf'));
  caches.push(
    await startCache(root, 'old', durus.origin, 'test/project/fixtures/nginx-1.0.0.conf'),
  );

  const askEach = (target: string, headers = {}) =>
    Promise.all(caches.map(({ origin }) => send(origin, target, headers, { ca })));
  const lessonCounts = async (target: string) =>
    (await askEach(target)).map((reply) => reply.json().lessons.length).join();
  async function assertRange(start: number, end: number) {
    for (const reply of await askEach('/media/a.mp3', { range: `bytes=${start}-${end}` })) {
      assert.equal(reply.status, 206);
      assert.equal(reply.headers['content-range'], `bytes ${start}-${end}/${lesson.length}`);
      assert.ok(reply.body.equals(lesson.subarray(start, end + 1)));
    }
  }

  await t.test('serve the catalog in the encoding that each client reads', async () => {
    assert.equal(await lessonCounts('/catalog'), '1,1');
    for (const reply of await askEach('/catalog', { 'accept-encoding': 'gzip, deflate, br' })) {
      assert.equal(JSON.parse(`${brotliDecompressSync(reply.body)}`).syncedAt, day(1));
      assert.equal(reply.headers['cache-control'], 'no-cache');
    }
    for (const reply of await askEach('/catalog', { 'accept-encoding': 'br;q=0, gzip' })) {
      assert.equal(reply.headers['content-encoding'], 'gzip');
    }
    for (const reply of await askEach('/catalog?since=soon')) assert.equal(reply.status, 400);
  });

  await t.test('serve ranges and whole files of media', async () => {
    await assertRange(2 * MIB - 10, 2 * MIB + 10);
    for (const { body } of await askEach('/media/a.mp3')) assert.ok(body.equals(lesson));
    for (const reply of await askEach('/media/c.json')) assert.deepEqual(reply.json(), {});
    for (const { status } of await askEach('/media/missing.mp3')) assert.equal(status, 404);
  });

  await t.test('serve the app, and send plain HTTP to HTTPS', async () => {
    for (const { body } of await askEach('/')) assert.match(`${body}`, /<html lang="ar"/);
    for (const { headers } of await askEach('/health')) {
      assert.equal(headers['cache-control'], 'no-store');
    }
    const { headers } = await send(`http://127.0.0.1:${caches[0].httpPort}`, '/tracks');
    assert.equal(headers.location, 'https://127.0.0.1/tracks');
  });

  await t.test('pass each search on, though they drop its Content-Type', async () => {
    await publishTexts(dataDir, { books: { one: ['طلب العلم', 'حفظ الوقت'] } }, Date.parse(day(1)));
    for (const { origin } of caches) {
      for (const [page, q] of ['طلب العلم', 'حفظ الوقت'].entries()) {
        const headers = { 'content-type': 'application/json' };
        const request = https.request(`${origin}/search`, {
          method: 'POST',
          headers,
          ca,
          agent: false,
        });
        const [response] = await once(request.end(JSON.stringify({ q })), 'response');
        assert.equal(response.headers['cache-control'], 'no-store');
        const { hits } = searchReplySchema.parse(await json(response));
        assert.deepEqual(
          hits.map((hit) => 'page' in hit && hit.page),
          [page + 1],
        );
      }
    }
    writeCatalog(dataDir, lessonRows(1, day(1)));
  });

  await t.test('pick up a publish', async () => {
    const unchanged = `/catalog?since=${day(1)}`;
    assert.equal(await lessonCounts(unchanged), '0,0');
    writeCatalog(dataDir, lessonRows(2, day(2)));
    for (const target of [unchanged, '/catalog']) {
      await waitUntil(`${target} is new`, async () => (await lessonCounts(target)) === '2,2');
    }
  });

  // By now the first copies of / and /health have expired, as the catalog's did above.
  await t.test('keep serving what they hold when the origin is down', async () => {
    await durus.stop();
    assert.equal(await lessonCounts('/catalog'), '2,2');
    await assertRange(100, MIB + 100);
    for (const target of ['/', '/health']) {
      for (const { status } of await askEach(target)) assert.equal(status, 200, target);
    }
    for (const { status } of await askEach('/media/b.mp3')) assert.equal(status, 502);
  });

  await t.test('log no client address, even for requests that failed', async () => {
    for (const { stop, folder, output } of caches) {
      await stop('SIGQUIT');
      const logs = readdirSync(folder).filter((name) => name.endsWith('.log'));
      const logged = logs.map((name) => readFileSync(path.join(folder, name), 'utf8')).join('');
      assert.match(logged, / 200 STALE /);
      assert.match(logged, / 502 /);
      assert.doesNotMatch(logged + output(), /127\.0\.0\.1|العلم/);
    }
  });
});
