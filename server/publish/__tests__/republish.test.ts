import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { blankPdf } from '../../testing/blankPdf';
import { wav } from '../../testing/recordings';
import { snapshotOf, TestSite } from '../../testing/testSite';
import { Workspace } from '../workspace/workspace';

const TWO_LESSONS = { 'tracks/t/s/1 a.wav': wav(1), 'tracks/t/s/2 b.wav': wav(2) };
const conversions = (printed: string) =>
  [...printed.matchAll(/^\[\d+\/\d+\] (.*)/gm)].map((m) => m[1]);

test('a later publish redoes only what changed, and keeps every id', async (t) => {
  const site = new TestSite(t).write({ ...TWO_LESSONS, 'tracks/t/s/2 b.pdf': blankPdf() });
  await site.publish();
  const first = site.catalog();
  const idsOf = ({ tracks, sections, lessons, books } = site.catalog()) =>
    [tracks, sections, lessons, books].map((items) => items.map(({ id }) => id));

  await t.test('unchanged, it needs no tool and leaves the catalog and media alone', async (t) => {
    const programs = process.env.PATH;
    t.after(() => (process.env.PATH = programs));
    process.env.PATH = '';
    const served = () => snapshotOf(site.dataDir).filter((line) => !line.startsWith('.'));
    const before = served();
    assert.match(await site.publish(), /Nothing had changed/);
    assert.deepEqual(served(), before);
  });

  await t.test('renaming converts nothing, and a sync gets only what was renamed', async () => {
    site.move('tracks/t', 'tracks/1 u');
    site.move('tracks/1 u/s/1 a.wav', 'tracks/1 u/s/1 c.wav');
    assert.deepEqual(conversions(await site.publish()), []);
    const { tracks, sections, lessons, books } = site.catalog(first.syncedAt);
    const titles = [...tracks, ...sections, ...lessons, ...books].map(({ title }) => title);
    assert.deepEqual([titles, idsOf()], [['u', 'c'], idsOf(first)]);
  });

  await t.test('a new recording is noticed even with the old size and date', async (t) => {
    const file = site.path('tracks/1 u/s/2 b.wav');
    fs.utimesSync(file, 1000, 1000);
    // Only the hash of a file that has lain still for a while is remembered.
    const later = Date.now() + 60_000;
    t.mock.method(Date, 'now', () => later);
    await site.publish();
    assert.match(fs.readFileSync(path.join(site.dataDir, '.publisher/hashes.json'), 'utf8'), /2 b/);
    site.write({ 'tracks/1 u/s/2 b.wav': wav(3), 'tracks/1 u/s/2 b.pdf': blankPdf(2) });
    fs.utimesSync(file, 1000, 1000);
    assert.equal(conversions(await site.publish()).length, 2);
    assert.notEqual(site.catalog().lessons[1].audioUrl, first.lessons[1].audioUrl);
    assert.deepEqual(idsOf(), idsOf(first));
  });

  await t.test('lost media and a lost cache are made again, the same', async () => {
    const before = site.catalog();
    fs.rmSync(site.media(before.lessons[0].audioUrl));
    assert.deepEqual(conversions(await site.publish()), ['tracks/1 u/s/1 c.wav']);
    fs.rmSync(path.join(site.dataDir, '.publisher'), { recursive: true });
    await site.publish();
    assert.deepEqual(site.catalog(), before);
    assert.ok(fs.existsSync(site.media(before.lessons[0].audioUrl)));
  });
});

test('removals are listed, need permission, and reach a later sync', async (t) => {
  const site = new TestSite(t).write({
    ...TWO_LESSONS,
    'glossary.csv': 'term,definition\nسند,طريق',
  });
  await site.publish();
  const first = site.catalog();
  site.remove('tracks/t/s/2 b.wav');
  site.remove('glossary.csv');

  const listed = /lesson: tracks\/t\/s\/2 b\.wav/;
  assert.match(await site.publish({ dryRun: true }), listed);
  await assert.rejects(site.publish(), /remove 2 items[^]*2 b\.wav[^]*--allow-removals/);
  assert.deepEqual(site.catalog(), first);

  assert.match(await site.publish({ allowRemovals: true }), listed);
  assert.equal(site.catalog().lessons.length, 1);
  assert.deepEqual(
    new Set(site.catalog(first.syncedAt).removed),
    new Set([
      { kind: 'lesson', id: first.lessons[1].id },
      { kind: 'term', id: first.terms[0].id },
    ]),
  );
});

test('the first real publish replaces the sample without asking', async (t) => {
  const site = new TestSite(t).write({ 'glossary.csv': 'term,definition\nمثال,للعرض' });
  await site.publish({ sample: true });
  const sample = site.catalog();
  await site.write({ 'glossary.csv': 'term,definition\nسند,طريق' }).publish();
  const real = site.catalog();
  assert.deepEqual([sample.sample, real.sample], [true, false]);
  assert.deepEqual(
    real.terms.map(({ term }) => term),
    ['سند'],
  );
  assert.notEqual(real.catalogId, sample.catalogId);
});

test('a lost catalog stops a publish, and an interrupted first publish does not', async (t) => {
  const site = new TestSite(t).write(TWO_LESSONS);
  const inData = (name: string) => path.join(site.dataDir, name);
  const interrupt = async () => {
    const { mock } = t.mock.method(Workspace.prototype, 'flushFolder', async () => {
      throw new Error('interrupted');
    });
    await assert.rejects(site.publish(), /interrupted/);
    mock.restore();
  };
  await interrupt();
  assert.deepEqual(conversions(await site.publish()), []);

  const advice = /catalog\.db is missing[^]*restore[^]*afresh/;
  fs.rmSync(inData('catalog.db'));
  await assert.rejects(site.publish({ allowRemovals: true }), advice);
  await assert.rejects(site.publish({ dryRun: true }), advice);

  fs.rmSync(inData('media'), { recursive: true });
  await interrupt();
  await site.publish();

  for (const name of ['catalog.db', '.publisher']) fs.rmSync(inData(name), { recursive: true });
  await assert.rejects(site.publish(), advice);
  await assert.rejects(site.publish(), advice);
});
