import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { carry } from '@/domain/catalog/versions';

import { during, energiesOf, speechSamples } from '../../../testing/recordings';
import { seededRandom } from '../../../testing/seededRandom';
import { findSoundShift } from '../soundShift';

const lesson = speechSamples(240, 1);
const other = speechSamples(240, 2);
const published = energiesOf(lesson);

/** Where a second of the lesson lies after an edit, or undefined if it is gone. */
function follower(edited: Float32Array) {
  const kept = findSoundShift(published, edited);
  const earlier = [{ version: 'a', length: 240, until: '', kept }];
  const item = { audioUrl: 'b', durationSec: Math.round(edited.length / 50), earlier };
  return (second: number) => {
    const { at, fits } = carry(item, second, { version: 'a' });
    return fits ? at : undefined;
  };
}

const edit = (...parts: Buffer[]) => follower(energiesOf(Buffer.concat(parts)));

test('marks follow any cut and any jingle to a second, through noise and another level', () => {
  const tenths = (most: number) => fc.nat(most * 10).map((count) => count / 10 + 0.013);
  const property = fc.property(tenths(60), tenths(30), tenths(40), (cut, jingle, middle) => {
    const parts = [
      during(other, 0, jingle),
      during(lesson, cut, 120),
      during(lesson, 120 + middle),
    ];
    const random = seededRandom(1);
    const noisy = energiesOf(Buffer.concat(parts)).map((it) => it / 9 + 1e-4 * (1 + random()));
    const follow = follower(noisy);
    for (const second of [65, 100, 115, 165, 238]) {
      const expected = second - cut + jingle - (second > 120 ? middle : 0);
      assert.ok(Math.abs(follow(second)! - expected) <= 1, `${second} → ${follow(second)}`);
    }
    if (middle > 10) assert.equal(follow(120 + middle / 2), undefined);
  });
  fc.assert(property, { seed: 1445, numRuns: 20 });
});

test('each half of a split keeps its own marks alone', () => {
  assert.deepEqual([50, 200].map(edit(during(lesson, 0, 130))), [50, undefined]);
  assert.deepEqual([50, 200].map(edit(during(lesson, 130))), [undefined, 70]);
});

test('no shift fits another recording, even one with the same opening', () => {
  for (const edited of [
    other,
    Buffer.concat([during(lesson, 0, 30), other]),
    Buffer.alloc(99_000),
  ]) {
    assert.deepEqual(findSoundShift(published, energiesOf(edited)), []);
  }
  assert.deepEqual(findSoundShift(published, new Float32Array(0)), []);
});

test('an opening that is played again at the end is not mistaken for it', () => {
  const framed = Buffer.concat([during(other, 0, 15), lesson, during(other, 0, 15)]);
  const kept = findSoundShift(energiesOf(framed), energiesOf(during(framed, 17)));
  assert.deepEqual(kept, [{ first: 17, last: 270, by: -17 }]);
});
