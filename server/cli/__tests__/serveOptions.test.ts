import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { readServeOptions } from '../serveOptions';

const workers = Math.min(availableParallelism(), 2);
const DEFAULTS = { workers, dataDir: path.resolve('data'), port: 8080, host: '127.0.0.1' };

test('by default, and with empty settings, only this computer is served', () => {
  assert.deepEqual(readServeOptions([], {}), DEFAULTS);
  assert.deepEqual(readServeOptions(['--host='], { DATA_DIR: '', PORT: '', HOST: '' }), DEFAULTS);
});

test('an option wins over the environment', () => {
  const env = { DATA_DIR: 'a', PORT: '9000', HOST: '::1' };
  assert.deepEqual(readServeOptions([], env), {
    workers,
    dataDir: path.resolve('a'),
    port: 9000,
    host: '::1',
  });
  assert.deepEqual(readServeOptions(['--data', 'b', '--port=0', '--host', 'localhost'], env), {
    workers,
    dataDir: path.resolve('b'),
    port: 0,
    host: 'localhost',
  });
});

test('a port is a whole number in range', () => {
  for (const PORT of ['http', '80.5', '-1', '65536', '0x50']) {
    assert.throws(() => readServeOptions([], { PORT }), /from 0 to 65535/);
  }
});
