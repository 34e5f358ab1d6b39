import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { energiesOf, speechSamples } from '../../../testing/recordings';
import { FrameMeter } from '../sound/frames';
import { waveformOf } from '../sound/waveform';

function peaksOf(...chunks: Buffer[]): number[] {
  return waveformOf(energiesOf(Buffer.concat(chunks)));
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

for (const minutes of [1, 20]) {
  test(`${minutes} minutes of speech have a shape, and are no solid block`, () => {
    const peaks = peaksOf(speechSamples(minutes * 60, 1)).sort((a, b) => a - b);
    assert.ok(peaks[20] < 0.5 && peaks[180] > 0.75, `${peaks[20]} to ${peaks[180]}`);
  });
}

test('one bang does not flatten the rest', () => {
  const peaks = peaksOf(tone(2000, 32_000), tone(400_000, 8000));
  assert.ok(peaks[100] > 0.5);
});

test('any samples, however they arrive, give the same frames and 200 peaks from 0 to 1', () => {
  const samples = fc.int16Array({ minLength: 1, maxLength: 10_000, size: 'max' });
  const framesOf = (...chunks: Buffer[]) => {
    const meter = new FrameMeter();
    for (const chunk of chunks) meter.add(chunk);
    return meter.frames();
  };
  const property = fc.property(samples, fc.nat(), (values, place) => {
    const bytes = Buffer.from(Float32Array.from(values, (value) => value / 2 ** 15).buffer);
    const cut = place % bytes.length;
    const frames = framesOf(bytes);
    assert.equal(waveformOf(frames.left).filter((peak) => peak >= 0 && peak <= 1).length, 200);
    assert.deepEqual(framesOf(bytes.subarray(0, cut), bytes.subarray(cut)), frames);
  });
  fc.assert(property, { seed: 1445, numRuns: 30 });
});
