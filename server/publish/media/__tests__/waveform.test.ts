import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { speechSamples } from '../../../testing/recordings';
import { WaveformMeter } from '../waveform';

function peaksOf(...chunks: Buffer[]): number[] {
  const meter = new WaveformMeter();
  for (const chunk of chunks) meter.add(chunk);
  return meter.peaks();
}

const tone = (samples: number, loudness: number) =>
  Buffer.from(Int16Array.from({ length: samples }, (_, at) => loudness * Math.sin(at)).buffer);

test('silence, quiet and loud passages stand where they are heard', () => {
  const peaks = peaksOf(tone(250_000, 0), tone(250_000, 5000), tone(500_000, 20_000));
  assert.deepEqual([peaks[0], peaks[48], peaks[51], peaks[98]], [0, 0, 0.25, 0.25]);
  assert.ok(peaks.slice(101).every((peak) => peak > 0.97));
});

test('silence is flat at 0, and a steady tone flat at the top', () => {
  assert.deepEqual(new Set(peaksOf(tone(5000, 0))), new Set([0]));
  assert.ok(peaksOf(tone(500_000, 300)).every((peak) => peak > 0.95));
});

for (const minutes of [1, 60]) {
  test(`${minutes} minutes of speech have a shape, and are no solid block`, () => {
    const peaks = peaksOf(speechSamples(minutes * 60, 1)).sort((a, b) => a - b);
    assert.ok(peaks[20] < 0.5 && peaks[180] > 0.75, `${peaks[20]} to ${peaks[180]}`);
  });
}

test('one bang does not flatten the rest', () => {
  const peaks = peaksOf(tone(2000, 32_000), tone(400_000, 8000));
  assert.ok(peaks[100] > 0.5);
});

test('any samples, however they arrive, give the same 200 peaks from 0 to 1', () => {
  const samples = fc.int16Array({ minLength: 1, maxLength: 30_000, size: 'max' });
  const property = fc.property(samples, fc.nat(), (values, place) => {
    const bytes = Buffer.from(values.buffer);
    const cut = place % bytes.length;
    const peaks = peaksOf(bytes);
    assert.equal(peaks.filter((peak) => peak >= 0 && peak <= 1).length, 200);
    assert.deepEqual(peaksOf(bytes.subarray(0, cut), bytes.subarray(cut)), peaks);
  });
  fc.assert(property, { seed: 1445, numRuns: 30 });
});

test('five hours are measured in no more memory than a minute', () => {
  const minute = tone(24_000 * 60, 8000);
  const meter = new WaveformMeter();
  meter.add(minute);
  const used = () => process.memoryUsage().heapUsed + process.memoryUsage().arrayBuffers;
  const before = used();
  for (let count = 1; count < 300; count++) meter.add(minute);
  assert.equal(meter.samples, 5 * 3600 * 24_000);
  assert.ok(used() - before < 20e6);
});
