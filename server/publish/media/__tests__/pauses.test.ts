import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';

import { finePeaks, pausesOf, silencesOf, soundFileSchema } from '@/domain/playback/soundFile';

import { energiesOf, makeWithFfmpeg, speechSamples, wavOf } from '../../../testing/recordings';
import { seededRandom } from '../../../testing/seededRandom';
import { TestSite } from '../../../testing/testSite';
import { soundFileOf } from '../sound/listen';

const quiet = (seconds: number) => Buffer.alloc(Math.round(seconds * 8000) * 2);

/** Syllables without a pause between them. */
function talk(seconds: number, loudness = 12_000): Buffer {
  const samples = new Int16Array(seconds * 8000).map(
    (_, at) => loudness * Math.sin(at / 2.3) * (0.6 + 0.4 * Math.sin(at / 300)),
  );
  return Buffer.from(samples.buffer);
}

test('pauses are found under hum and hiss, and a faint question is no silence', async (t) => {
  const site = new TestSite(t);
  const parts = [talk(4), quiet(0.5), talk(4), quiet(3.5), talk(4), talk(4, 800), talk(3)];
  const noise = 'aevalsrc=0.1*sin(314*t)+0.03*sin(942*t)+0.008*(random(0)-0.5):s=8000';
  const mix = '-filter_complex amix=duration=first';
  makeWithFfmpeg(site.path('tracks/t/1.wav'), `-i - -f lavfi -i ${noise} ${mix}`, wavOf(...parts));
  await site.publish();

  const file = readFileSync(site.media(site.catalog().lessons[0].soundUrl!), 'utf8');
  const sound = soundFileSchema.parse(JSON.parse(file));
  const edges = pausesOf(sound).flatMap(({ startSec, endSec }) => [startSec, endSec]);
  assert.equal(edges.length, 4, `${edges}`);
  [4, 4.5, 8.5, 12].forEach((second, n) =>
    assert.ok(Math.abs(edges[n] - second) < 0.12, `${edges}`),
  );
  assert.deepEqual(silencesOf(sound), pausesOf(sound).slice(1));
  assert.ok(
    Math.max(...finePeaks(sound, 9, 11)) < 0.1 && Math.max(...finePeaks(sound, 1, 2)) > 0.9,
  );
});

test('whatever the noise and the level, a long gap is one silence, and speech is none', () => {
  const numbers = [fc.nat(), fc.integer({ min: 3, max: 90 }), fc.integer({ min: -70, max: -33 })];
  const property = fc.property(fc.tuple(...numbers), fc.nat(30), ([seed, gap, noiseDb], lower) => {
    const random = seededRandom(seed);
    const energies = energiesOf(Buffer.concat([talk(20), quiet(gap), talk(20)])).map(
      (energy) => (energy + 10 ** (noiseDb / 10) * (0.7 + 0.6 * random())) / 10 ** (lower / 10),
    );
    const [silence, ...others] = silencesOf(soundFileOf(energies));
    assert.deepEqual(others, []);
    assert.ok(Math.abs(silence.startSec - 20) < 0.1 && Math.abs(silence.endSec - 20 - gap) < 0.1);
  });
  fc.assert(property, { seed: 1445, numRuns: 15 });
});

test('a steady sound has no pauses, and ten minutes of speech travel in under 6 KB', () => {
  assert.deepEqual(soundFileOf(new Float32Array(5000).fill(0.01)).runs, []);
  const sound = soundFileOf(energiesOf(speechSamples(600, 1)));
  assert.ok(brotliCompressSync(JSON.stringify(sound)).length < 6000);
});

test('a version 1 sound file is read', () => {
  const file = readFileSync(path.join(__dirname, 'fixtures/sound.v1.json'), 'utf8');
  const sound = soundFileSchema.parse(JSON.parse(file));
  assert.deepEqual(pausesOf(sound), [
    { startSec: 0.2, endSec: 0.5 },
    { startSec: 0.7, endSec: 2.9 },
  ]);
  assert.deepEqual(finePeaks(sound, -0.1, 0.3), [0, 1, 0.5, 0]);
});
