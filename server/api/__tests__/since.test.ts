import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { roundDownSince } from '../since';

const time = fc.integer({ min: 1, max: 40 }).map((ms) => new Date(1e12 + ms).toISOString());

test('rounding since down never changes which items are later', () => {
  const property = fc.property(fc.uniqueArray(time), time, (unsorted, since) => {
    const stamps = [...unsorted].sort();
    const rounded = roundDownSince(since, stamps)!;
    const after = (from: string) => stamps.filter((stamp) => stamp > from);
    assert.deepEqual(after(rounded), after(since));
    assert.ok(stamps.includes(rounded) || Date.parse(rounded) === 0);
  });
  fc.assert(property, { seed: 1 });
});

test('any other value is refused without throwing', () => {
  const property = fc.property(fc.anything(), (value) => roundDownSince(value, []) === undefined);
  fc.assert(property, { seed: 1 });
});
