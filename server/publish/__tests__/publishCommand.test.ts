import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

import { wav } from '../../testing/recordings';
import { TestSite } from '../../testing/testSite';
import { streamOutput } from '../output/output';
import { Progress } from '../output/progress';
import { runPublishCommand } from '../publishCommand';
import { runTool, ToolFailedError } from '../runTool';

function durusPublish(args: string[], env: Record<string, string>) {
  const script = ['--import', 'tsx', path.join(__dirname, '../../testing/publishProcess.ts')];
  return spawnSync(process.execPath, [...script, ...args], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}

test('the command says how to install ffmpeg, then publishes to DATA_DIR', (t) => {
  const site = new TestSite(t).write({ 'tracks/t/1.wav': wav(1) });
  const failed = durusPublish([site.folder], { DATA_DIR: site.dataDir, PATH: '' });
  assert.equal(failed.status, 1);
  assert.match(failed.stderr, /apt install ffmpeg[^]*brew install ffmpeg[^]*winget[^]*Nothing was/);

  const { status, stdout } = durusPublish([site.folder], { DATA_DIR: site.dataDir });
  assert.equal(status, 0);
  assert.match(stdout, /\[1\/1\] tracks\/t\/1\.wav[^]*Published 1 track, 1 section, 1 lesson/);
  assert.equal(site.catalog().lessons.length, 1);
});

test('wrong usage exits with 2 and shows the options', async (t) => {
  const errors = t.mock.method(console, 'error', () => {}).mock;
  for (const args of [[], ['a', 'b'], ['a', '--force'], ['a', '--data'], ['a', '--data=']]) {
    assert.equal(await runPublishCommand(args), 2);
    assert.match(errors.calls.at(-1)?.arguments[0], /Usage: durus publish/);
  }
});

test('progress is weighed by the work, and a terminal gets no control codes from files', () => {
  const shown: string[] = [];
  const stream: any = { write: (text: string) => shown.push(text) };
  const progress = new Progress({ ...streamOutput(stream), status: (text) => shown.push(text) });
  const [long, short] = [progress.add('long', 3), progress.add('short\x1b[2J', 1)];
  long.advance(0.5);
  short.finish(false);
  assert.deepEqual(shown, ['Converting: 37%', '[1/2] FAILED short [2J\n', 'Converting: 62%']);
});

test('a tool that fails or hangs is reported with its cause', async () => {
  await assert.rejects(runTool('ffprobe', ['absent; echo x']), /absent; echo x: No such file/);
  const endless = ['-re', '-f', 'lavfi', '-i', 'anullsrc', '-f', 'null', '-'];
  await assert.rejects(
    runTool('ffmpeg', endless, { timeoutMs: 50 }),
    (error) => error instanceof ToolFailedError && /took too long/.test(error.message),
  );
});
