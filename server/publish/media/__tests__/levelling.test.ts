import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { catalogPath } from '../../../db/catalogFile';
import { loadCatalog, serializeCatalog } from '../../../db/catalogStore';
import { loudnessByFfmpeg, makeWithFfmpeg, wav } from '../../../testing/recordings';
import { TestSite } from '../../../testing/testSite';
import { Workspace, mediaUrlOf } from '../../workspace/workspace';
import { TARGET_LUFS } from '../sound/loudness';

/** The right channel is turned over after three seconds. */
const INVERTED = '-af aeval=val(0)|val(0)*(1-2*gte(t\\,3)):c=stereo';
const MP3_OF_1_0_0 =
  '-af aformat=sample_fmts=s16p:sample_rates=24000:channel_layouts=mono -b:a 48k ' +
  '-map_metadata -1 -bitexact -write_xing 0 -id3v2_version 0';

function assertLevel(file: string, ...part: string[]) {
  const lufs = loudnessByFfmpeg(file, ...part);
  assert.ok(Math.abs(lufs - TARGET_LUFS) <= (part.length ? 4 : 1.2), `${lufs} LUFS in ${part}`);
}

test('faint, loud, spiky and inverted recordings and clips come out at one loudness', async (t) => {
  const site = new TestSite(t);
  const spikes = '-af aeval=val(0)*0.02+0.9*lt(mod(n\\,4000)\\,2)';
  const filters = ['-af volume=-35dB', '-af volume=6dB', spikes, INVERTED];
  filters.forEach((it, n) =>
    makeWithFfmpeg(site.path(`tracks/t/${n}.wav`), `-i - ${it}`, wav(1, 8)),
  );
  const clip = `-f lavfi -i color=s=16x16:d=8:r=1 -i - ${INVERTED} -c:a flac`;
  makeWithFfmpeg(site.path('videos/1.mkv'), clip, wav(1, 8));
  await site.publish();

  const { lessons, videos } = site.catalog();
  for (const { audioUrl } of lessons) assertLevel(site.media(audioUrl));
  for (const url of [lessons[3].audioUrl, videos[0].videoUrl]) {
    assertLevel(site.media(url), '-t', '3');
    assertLevel(site.media(url), '-ss', '3.5');
  }
});

test('a silent lesson is refused', async (t) => {
  const site = new TestSite(t);
  makeWithFfmpeg(site.path('tracks/t/1.wav'), '-i - -af volume=-50dB', wav(1, 2));
  await assert.rejects(site.publish(), /1\.wav: is silent/);
});

/** Leaves the data folder as a restored backup of 1.0.0 would be, given its sources. */
async function publishAs100(site: TestSite, sources: Record<string, string>) {
  for (const [n, name] of Object.keys(sources).entries()) site.write({ [name]: wav(n + 1, 8) });
  await site.publish();
  const catalog = loadCatalog(site.dataDir)!;
  for (const [n, row] of catalog.rows.filter(({ kind }) => kind === 'lesson').entries()) {
    const origin = JSON.parse(row.origin);
    const [file, draft] = [site.path(origin.shown), path.join(site.root, 'old.mp3')];
    makeWithFfmpeg(file, `-i - ${sources[origin.shown]}`, wav(n + 1, 8));
    makeWithFfmpeg(draft, `-i - ${MP3_OF_1_0_0}`, fs.readFileSync(file));
    const { url, sizeBytes } = await new Workspace(site.dataDir).storeMedia(draft);
    const fields = { ...JSON.parse(row.fields!), audioUrl: url, sizeBytes, soundUrl: undefined };
    row.fields = JSON.stringify(fields);
    row.origin = JSON.stringify({ ...origin, contents: [path.parse(await mediaUrlOf(file)).name] });
  }
  fs.writeFileSync(catalogPath(site.dataDir), serializeCatalog(catalog));
  fs.rmSync(path.join(site.dataDir, '.publisher'), { recursive: true });
}

test('what 1.0.0 published is converted again only where it must be', async (t) => {
  const site = new TestSite(t);
  const near = '-af volume=-4dB';
  await publishAs100(site, {
    'tracks/t/1 near.wav': near,
    'tracks/t/2 faint.wav': '-af volume=-20dB',
    'tracks/t/3 inverted.wav': `${INVERTED},volume=-4dB`,
    'tracks/t/4 silent.wav': '-af volume=0',
  });
  const before = site.catalog().lessons;
  const reasons = /2 faint\.wav \(levelled from -3\d[^]*3 inverted\.wav \(.*cancelled/;
  assert.match(await site.publish({ dryRun: true }), reasons);
  const printed = await site.publish();
  assert.match(printed, reasons);
  assert.match(printed, /4 silent\.wav: is silent/);

  const after = site.catalog().lessons;
  assert.deepEqual(
    after.map((it, n) => [it.id === before[n].id, it.audioUrl === before[n].audioUrl]),
    [true, false, false, true].map((isKept) => [true, isKept]),
  );
  assert.ok(after.every(({ soundUrl }) => fs.existsSync(site.media(soundUrl!))));
  assertLevel(site.media(after[2].audioUrl), '-ss', '3.5');
  assert.deepEqual(after[1].earlier?.[0].kept, [{ first: 0, last: 9, by: 0 }]);

  await t.test('a new tag or a truncated file in media/ gives the same file again', async () => {
    const whole = fs.readFileSync(site.media(after[0].audioUrl));
    makeWithFfmpeg(site.path('tracks/t/1 near.wav'), `-i - ${near} -metadata track=2`, wav(1, 8));
    await site.publish();
    for (const url of [after[0].audioUrl, after[1].soundUrl!]) fs.truncateSync(site.media(url), 20);
    assert.match(await site.publish(), /1 near\.wav \(.*damaged/);
    const filesOf = ({ audioUrl, soundUrl, earlier }: any) => [audioUrl, soundUrl, earlier];
    assert.deepEqual(site.catalog().lessons.map(filesOf), after.map(filesOf));
    assert.deepEqual(fs.readFileSync(site.media(after[0].audioUrl)), whole);
    assert.ok(JSON.parse(fs.readFileSync(site.media(after[1].soundUrl!), 'utf8')).peaks);
  });
});
