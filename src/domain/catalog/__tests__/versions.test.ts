import fc from 'fast-check';

import type { Stretch } from '../schema';
import { carry, lengthOf, versionAt } from '../versions';

const day = (n: number) => new Date(Date.UTC(2027, 0, 1 + n)).toISOString();

/** Version N was replaced on day N + 1. */
function lessonOf(earlier: [string, number, Stretch[]][], audioUrl: string, durationSec: number) {
  return {
    audioUrl,
    durationSec,
    earlier: earlier.map(([version, length, kept], n) => ({
      version,
      length,
      kept,
      until: day(n + 1),
    })),
  };
}

const cut17 = [{ first: 17, last: 600, by: -17 }];
const jingle = [{ first: 0, last: 583, by: 5.2 }];
const edited = lessonOf(
  [
    ['a', 600, cut17],
    ['b', 583, jingle],
  ],
  'c',
  588,
);

test('a mark follows a cut and then a jingle, and goes back to a downloaded copy', () => {
  expect(carry(edited, 100, { version: 'a' })).toEqual({ at: 88, fits: true });
  expect(carry(edited, 100, { version: 'a' }, 'b')).toEqual({ at: 83, fits: true });
  expect(carry(edited, 88, { version: 'c' }, 'a')).toEqual({ at: 100, fits: true });
  expect(lengthOf(edited, 'a')).toBe(600);
});

test('a mark in a part that one version lacks opens at the edge of that part, and says so', () => {
  expect(carry(edited, 9, { version: 'a' })).toEqual({ at: 5, fits: false });
  expect(carry(edited, 2, { version: 'c' }, 'a')).toEqual({ at: 17, fits: false });
});

test('a record of 1.0.0 is dated by its stamp', () => {
  expect([0, 1, 2].map((n) => versionAt(edited, day(n)))).toEqual(['a', 'b', 'c']);
  expect([0, 1, 2].map((n) => carry(edited, 100, { stamp: day(n) }).at)).toEqual([88, 105, 100]);
});

test('where no shift fits, a mark keeps its second within the new length', () => {
  const replaced = lessonOf([['a', 600, []]], 'b', 400);
  expect(carry(replaced, 100, { version: 'a' })).toEqual({ at: 100, fits: false });
  expect(carry(replaced, 500, { version: 'a' })).toEqual({ at: 400, fits: false });
  expect(carry(replaced, 500, { version: 'a' }, 'a')).toEqual({ at: 500, fits: true });
});

test('marks fit again when a mistaken replacement is taken back', () => {
  const restored = lessonOf(
    [
      ['a', 600, cut17],
      ['b', 583, []],
      ['mistake', 90, []],
    ],
    'b',
    583,
  );
  expect(carry(restored, 100, { version: 'a' })).toEqual({ at: 83, fits: true });
  expect(carry(restored, 83, { version: 'b' }, 'a')).toEqual({ at: 100, fits: true });
  expect(carry(restored, 30, { version: 'mistake' }).fits).toBe(false);
});

test('a version from another data folder is not outdated, and follows later edits', () => {
  const fresh = { audioUrl: 'a', durationSec: 600 };
  const made = { version: 'other', stamp: day(0) };
  expect(carry(fresh, 100, made)).toEqual({ at: 100, fits: true });
  expect(carry(edited, 100, made)).toEqual({ at: 88, fits: true });
  expect(carry(edited, 88, { version: 'c' }, 'other')).toEqual({ at: 100, fits: true });
});

test('pages follow pages put in front and taken from the middle', () => {
  const kept = [
    { first: 1, last: 9, by: 4 },
    { first: 11, last: 30, by: 3 },
  ];
  const earlier = [{ version: 'a', length: 30, until: day(1), kept }];
  const book = { pdfUrl: 'b', pages: 33, earlier };
  expect([1, 10, 30].map((page) => carry(book, page, { version: 'a' }))).toEqual([
    { at: 5, fits: true },
    { at: 13, fits: false },
    { at: 33, fits: true },
  ]);
  expect(carry(book, 2, { version: 'b' }, 'a')).toEqual({ at: 1, fits: false });
});

test('over any edits of the start, a mark is within half a second, and comes back exactly', () => {
  const shifts = fc.array(fc.integer({ min: -300, max: 300 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(shifts, fc.nat(), fc.nat(), fc.nat(500), (tenths, one, other, offset) => {
      const moved = (n: number) => tenths.slice(0, n).reduce((sum, by) => sum + by, 0) / 10;
      const lesson = lessonOf(
        tenths.map((by, n) => {
          const kept = { first: Math.max(0, -by / 10), last: 3000 + moved(n), by: by / 10 };
          return [`v${n}`, Math.round(kept.last), [kept]];
        }),
        `v${tenths.length}`,
        Math.round(3000 + moved(tenths.length)),
      );
      const [from, to] = [one % (tenths.length + 1), other % (tenths.length + 1)];
      const second = Math.round(1500 + offset + moved(from));
      const there = carry(lesson, second, { version: `v${from}` }, `v${to}`);
      expect(there.fits).toBe(true);
      expect(Math.abs(there.at - (second + moved(to) - moved(from)))).toBeLessThan(0.501);
      expect(carry(lesson, there.at, { version: `v${to}` }, `v${from}`).at).toBe(second);
    }),
  );
});
