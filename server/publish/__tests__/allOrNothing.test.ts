import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';

import { blankPdf } from '../../testing/blankPdf';
import { wav } from '../../testing/recordings';
import { seededRandom } from '../../testing/seededRandom';
import { TestSite } from '../../testing/testSite';
import { isDiskFull } from '../findings';
import { Workspace } from '../workspace/workspace';

const RANDOM_KILLS = 12;

/** A published lesson, and a folder in which it has been replaced by another. */
async function siteWithChanges(t: TestContext) {
  const site = new TestSite(t).write({ 'tracks/t/1 old.wav': wav(1) });
  await site.publish();
  site.remove('tracks/t/1 old.wav');
  return site.write({ 'tracks/t/2 new.wav': wav(2) });
}

/** What a learner would get: the catalog without its stamps, and every file that it names. */
function served(site: TestSite) {
  return JSON.stringify(site.catalog(), (key, value) => {
    if (key.endsWith('At')) return undefined;
    if (!key.endsWith('Url')) return value;
    const file = site.media(value + ({ pagesUrl: '/1.webp', boxesUrl: '/1.json' }[key] ?? ''));
    return fs.readFileSync(file, 'base64');
  });
}

test('killed at any point, the catalog is the old one or the new one', async (t) => {
  const site = (await siteWithChanges(t)).write({ 'books/b.pdf': blankPdf() });
  const start = path.join(site.root, 'start');
  fs.cpSync(site.dataDir, start, { recursive: true });
  const publishUntil = (step: number) => {
    fs.rmSync(site.dataDir, { recursive: true });
    fs.cpSync(start, site.dataDir, { recursive: true });
    const script = ['--import', 'tsx', path.join(__dirname, 'killedPublish.ts')];
    const args = [site.folder, '--data', site.dataDir, '--allow-removals', '--no-ocr'];
    const env = { ...process.env, KILL_AT: String(step) };
    return spawnSync(process.execPath, [...script, ...args], { env, encoding: 'utf8' });
  };

  const old = served(site);
  const { stdout } = publishUntil(0);
  const renewed = served(site);
  assert.notEqual(renewed, old);
  const [commit, steps] = [/commit (\d+)/, /steps (\d+)/].map((it) => Number(it.exec(stdout)![1]));

  const random = seededRandom(1445);
  const points = Array.from({ length: RANDOM_KILLS }, () => 1 + Math.floor(random() * steps));
  for (const step of [commit, commit + 1, ...points]) {
    assert.equal(publishUntil(step).signal, 'SIGKILL');
    assert.equal(served(site), step <= commit ? old : renewed, `killed at step ${step}`);
    await site.publish({ allowRemovals: true });
    assert.equal(served(site), renewed, `published again after step ${step}`);
  }
});

for (const [what, extension] of Object.entries({ 'a lesson': 'mp3', 'the catalog': 'tmp' })) {
  const skip = !fs.existsSync('/dev/full') && 'needs /dev/full';
  test(`a disk that fills while ${what} is written leaves the old catalog`, { skip }, async (t) => {
    const site = await siteWithChanges(t);
    const old = served(site);
    const { draftPath, flushFolder } = Workspace.prototype;
    // The media folder is flushed just before the catalog is written.
    const flushes = t.mock.method(Workspace.prototype, 'flushFolder', flushFolder).mock;
    t.mock.method(Workspace.prototype, 'draftPath', function (this: Workspace, asked: string) {
      const draft = draftPath.call(this, asked);
      const isDue = extension === 'mp3' || flushes.callCount() > 0;
      if (asked === extension && isDue) fs.symlinkSync('/dev/full', draft);
      return draft;
    });
    await assert.rejects(site.publish({ allowRemovals: true }), isDiskFull);
    assert.equal(served(site), old);

    t.mock.restoreAll();
    const printed = await site.publish({ allowRemovals: true });
    assert.equal(/^\[1\/1\]/m.test(printed), extension === 'mp3');
    assert.equal(site.catalog().lessons[0].title, 'new');
  });
}

test('while one publish runs, a second is refused', async (t) => {
  const site = await siteWithChanges(t);
  const old = served(site);
  await new Workspace(site.dataDir).exclusively(async () => {
    await assert.rejects(site.publish({ allowRemovals: true }), /Another publish .* is running/);
    assert.equal(served(site), old);
  });
  await site.publish({ allowRemovals: true });
  assert.notEqual(served(site), old);
});

test('a file that is still being copied is refused, and nothing of it is remembered', async (t) => {
  const whole = { 'tracks/t/1.wav': wav(1, 1), 'books/b.pdf': blankPdf(1) };
  const site = new TestSite(t).write(whole);
  const { exclusively } = Workspace.prototype;
  t.mock.method(Workspace.prototype, 'exclusively', function (this: Workspace, work: any) {
    site.write({ 'tracks/t/1.wav': wav(1, 2), 'books/b.pdf': blankPdf(2) });
    return exclusively.call(this, work);
  });
  await assert.rejects(site.publish(), /b\.pdf: changed while[^]*1\.wav: changed while/);

  t.mock.restoreAll();
  await site.write(whole).publish();
  const { lessons, books } = site.catalog();
  assert.deepEqual([lessons[0].durationSec, books[0].pages], [1, 1]);
  assert.deepEqual(fs.readFileSync(site.media(books[0].pdfUrl)), blankPdf(1));
});
