import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { carry } from '@/domain/catalog/versions';

import { pagesSaying, pdfOf } from '../../../testing/pdfOf';
import { during, makeWithFfmpeg, speechSamples, wav, wavOf } from '../../../testing/recordings';
import { snapshotOf, TestSite } from '../../../testing/testSite';

test('retagged and renumbered lessons of one length keep their ids and their audio', async (t) => {
  const site = new TestSite(t);
  const save = (folder: string, seeds: number[]) =>
    seeds.forEach((seed, n) => {
      const file = site.path(`tracks/${folder}/0${n + 1}.mp3`);
      makeWithFfmpeg(file, `-i - -metadata track=${n + 1} -metadata album=${folder}`, wav(seed, 6));
    });
  save('t', [1, 2, 3]);
  await site.publish();
  const before = site.catalog();
  site.remove('tracks/t');
  save('u', [1, 9, 2, 3]);
  const printed = await site.publish();

  const { lessons, tracks } = site.catalog();
  const named = ({ id, audioUrl, earlier }: any) => ({ id, audioUrl, earlier });
  assert.deepEqual(
    [0, 2, 3].map((n) => named(lessons[n])),
    before.lessons.map(named),
  );
  assert.equal(tracks[0].id, before.tracks[0].id);
  assert.match(printed, /added +lesson: tracks\/u\/02\.mp3/);
  assert.match(printed, /moved +lesson: tracks\/t\/02\.mp3 → tracks\/u\/03\.mp3/);
});

test('lessons and volumes that are renumbered and edited at once keep their ids', async (t) => {
  const [first, second] = [speechSamples(30, 1), speechSamples(30, 2)];
  const volume = (words: string) => pdfOf(pagesSaying(...words.split(' ')));
  const site = new TestSite(t).write({
    'tracks/t/01.wav': wavOf(first),
    'tracks/t/02.wav': wavOf(second),
    'books/1.pdf': volume('alpha beta gamma omega'),
  });
  await site.publish();
  const before = site.catalog();
  site.write({
    'tracks/t/01.wav': wav(3, 30),
    'tracks/t/02.wav': wavOf(during(first, 7)),
    'tracks/t/03.wav': wavOf(during(second, 4)),
    'books/1.pdf': volume('other'),
    'books/2.pdf': volume('cover alpha beta gamma omega'),
  });
  await site.publish();

  const { lessons, books } = site.catalog();
  const moved = [lessons[1], lessons[2], books[1]];
  const olds: any[] = [...before.lessons, ...before.books];
  assert.deepEqual(
    moved.map(({ id }) => id),
    olds.map(({ id }) => id),
  );
  const marks = [20, 20, 2].map((at, n) =>
    carry(moved[n], at, { version: olds[n].audioUrl ?? olds[n].pdfUrl }),
  );
  assert.deepEqual(
    marks,
    [13, 16, 3].map((at) => ({ at, fits: true })),
  );
});

test('a new lesson does not inherit the id of a removed one by their common opening', async (t) => {
  const lesson = (seed: number) => wavOf(speechSamples(18, 1), speechSamples(12, seed));
  const site = new TestSite(t).write({ 'tracks/t/1.wav': lesson(2) });
  await site.publish();
  site.remove('tracks/t/1.wav');
  await assert.rejects(site.write({ 'tracks/t/2.wav': lesson(3) }).publish(), /would remove 1/);
});

test('a lesson that is edited again and again', async (t) => {
  const name = 'tracks/t/1.wav';
  const lesson = speechSamples(50, 1);
  const site = new TestSite(t).write({ [name]: wavOf(lesson) });
  await site.publish();
  const [{ id, audioUrl: version }] = site.catalog().lessons;
  const markAt40 = () => {
    const [now] = site.catalog().lessons;
    assert.equal(now.id, id);
    return carry(now, 40, { version });
  };

  await t.test('a cut is named in a dry run, and marks follow it without the cache', async () => {
    fs.rmSync(path.join(site.dataDir, '.publisher'), { recursive: true });
    site.write({ [name]: wavOf(during(lesson, 17)) });
    const line = /shifted +lesson: tracks\/t\/1\.wav \(0:50 → 0:33; marks move by -17 s/;
    const untouched = snapshotOf(site.dataDir);
    assert.match(await site.publish({ dryRun: true }), line);
    assert.deepEqual(snapshotOf(site.dataDir), untouched);
    assert.match(await site.publish(), line);
    assert.deepEqual(markAt40(), { at: 23, fits: true });
    assert.match(await site.publish(), /Nothing had changed/);
  });

  await t.test('its own first part needs permission', async () => {
    site.write({ [name]: wavOf(during(lesson, 17, 27), Buffer.alloc(23 * 16_000)) });
    await assert.rejects(site.publish(), /under half[^]*0:33 → 0:33, blank from 0:(09|10)/);
    site.write({ [name]: wavOf(during(lesson, 17, 27)) });
    const loss = /under half[^]*1\.wav \(0:33 → 0:10\)/;
    assert.match(await site.publish({ dryRun: true }), loss);
    await assert.rejects(site.publish(), loss);
    await site.publish({ allowRemovals: true });
    assert.equal(markAt40().fits, false);
  });

  await t.test('no shift fits a new recording', async () => {
    const printed = await site.write({ [name]: wav(2, 12) }).publish();
    assert.match(printed, /replaced +lesson: .* \(0:10 → 0:12; no shift fits/);
  });

  await t.test('marks fit again once it is put back, and through a removal', async () => {
    await site.write({ [name]: wavOf(during(lesson, 17)) }).publish();
    site.move(name, '../aside.wav');
    await site.publish({ allowRemovals: true });
    site.move('../aside.wav', name);
    await site.publish();
    assert.deepEqual(markAt40(), { at: 23, fits: true });
  });
});

test('a dry run and the publish name the same changes beside the recordings', async (t) => {
  const site = new TestSite(t).write({
    'tracks/t/1 a.wav': wav(1, 3),
    'glossary.csv': 'term,definition,lessons\nسند,طريق,',
  });
  await site.publish();
  site.write({
    'tracks/t/description.txt': 'وصف',
    'tracks/t/1 a.chapters.txt': '0:01 باب',
    'glossary.csv': 'term,definition,lessons\nسند,طريق المتن,a\nمتن,نص,',
  });
  for (const dryRun of [true, false]) {
    const printed = await site.publish({ dryRun });
    assert.match(printed, /changed +track: tracks\/t \(description\)/);
    assert.match(printed, /changed +lesson: .*a\.wav \(glossary links, chapters and pages\)/);
    assert.match(printed, /changed +term: سند \(definition\)\s+added +term: متن/);
  }
  assert.doesNotMatch(await site.publish({ dryRun: true }), /Would change/);
});
