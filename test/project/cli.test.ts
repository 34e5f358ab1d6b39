import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';

import { version } from '../../package.json';
import { day, lessonRows, writeCatalog, writeFiles } from '../../server/api/__tests__/dataFolder';
import { send } from '../../server/api/__tests__/testServer';
import { npmCommand } from './support/npm';
import {
  BUILT_DURUS,
  makeScratchFolder,
  startDurus,
  startServing,
  waitUntil,
} from './support/processes';

const dataDir = makeScratchFolder();
writeCatalog(dataDir, lessonRows(1, day(1)));
writeFiles(dataDir, { 'media/long.mp3': Buffer.alloc(40_000_000) });
after(() => rmSync(dataDir, { recursive: true, force: true }));

const durus = (...args: string[]) =>
  spawnSync(process.execPath, [BUILT_DURUS, ...args], { encoding: 'utf8', timeout: 60_000 });

test('--version and --help', () => {
  assert.equal(durus('--version').stdout, `${version}\n`);
  const expected = { '': /serve[^]*publish/, serve: /--port/, publish: /--dry-run/ };
  for (const [command, usage] of Object.entries(expected)) {
    const { status, stdout } = durus(...[command, '--help'].filter(Boolean));
    assert.equal(status, 0);
    assert.match(stdout, usage);
  }
});

test('a wrong command or option is named', () => {
  const cases: [string[], RegExp][] = [
    [['launch'], /Unknown command "launch"/],
    [['serve', '--prot', '80'], /--prot/],
    [['serve', '--port', '70000'], /from 0 to 65535, not "70000"/],
    [['serve', '--workers', '0'], /from 1 to 64, not "0"/],
    [['serve', '--data', path.join(dataDir, 'catalog.db')], /is a file/],
  ];
  for (const [args, message] of cases) {
    const { status, stderr } = durus(...args);
    assert.equal(status, 2);
    assert.match(stderr, message);
  }
});

test('a taken port is reported plainly', async (t) => {
  const first = await startDurus(['--data', dataDir]);
  t.after(() => first.stop());
  const { port } = new URL(first.origin);
  const { status, stderr } = durus('serve', '--host', '127.0.0.1', '--port', port);
  assert.equal(status, 1);
  assert.match(stderr, new RegExp(`^Port ${port} is already in use\\..*\\n$`));
});

test('SIGTERM stops the server cleanly, though a player holds its stream open', async (t) => {
  const server = await startDurus(['--data', dataDir]);
  t.after(() => server.stop('SIGKILL'));
  assert.equal((await send(server.origin, '/catalog')).json().lessons.length, 1);
  const [unread] = await once(get(`${server.origin}/media/long.mp3`), 'response');
  t.after(() => unread.on('error', () => {}).destroy());

  assert.equal(await server.stop('SIGTERM'), 0);
  assert.equal(server.output(), `Serving at ${server.origin}\nData folder: ${dataDir}\nStopped.\n`);
});

test('no worker outlives a killed server', async () => {
  const server = await startDurus(['--data', dataDir, '--workers', '3']);
  await server.stop('SIGKILL');
  await assert.rejects(send(server.origin, '/health'), /ECONNREFUSED/);
});

for (const count of [1, 2]) {
  const linuxOnly = { skip: process.platform !== 'linux' };
  test(`a worker that dies, of ${count}, is replaced on the same port`, linuxOnly, async (t) => {
    const server = await startDurus(['--data', dataDir, '--workers', `${count}`]);
    t.after(() => server.stop('SIGKILL'));
    const workers = () =>
      readFileSync(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8').match(/\d+/g) ?? [];
    const [killed] = workers();
    process.kill(Number(killed), 'SIGKILL');
    await waitUntil('another starts', async () => {
      return workers().length === count && !workers().includes(killed);
    });
    await waitUntil('it answers', () => send(server.origin, '/health').then(Boolean, () => false));
    assert.equal(await server.stop('SIGTERM'), 0);
  });
}

test('a catalog that goes missing is an error in every worker, never the sample', async (t) => {
  const folder = makeScratchFolder();
  writeCatalog(folder, lessonRows(1, day(1)));
  const server = await startDurus(['--data', folder, '--workers', '2']);
  t.after(() => server.stop());
  rmSync(folder, { recursive: true });
  const replies = await Promise.all([1, 2, 3, 4].map(() => send(server.origin, '/catalog')));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [503, 503, 503, 503],
  );
});

test(
  '`npm start` serves, and stopping npm leaves no server behind',
  { timeout: 120_000 },
  async () => {
    const server = await startServing(...npmCommand('start', '--', '--data', dataDir));
    assert.equal((await send(server.origin, '/catalog')).json().lessons.length, 1);
    await server.stop('SIGTERM');
    assert.match(server.output(), /Stopped\.\n/);
  },
);
