import fc from 'fast-check';

import { closeUpOf, PassageEnds, pausesBetween } from '../passageEnds';

const PAUSES = [
  { startSec: 9.8, endSec: 10.2 },
  { startSec: 14, endSec: 17 },
  { startSec: 31.5, endSec: 31.7 },
];
const rules = new PassageEnds(PAUSES, 60);
const ENDS = { timeSec: 10, endSec: 31.6 };

test.each([
  ['timeSec', 11.5, 10],
  ['timeSec', 13, 16.7],
  ['endSec', 18, 14.3],
  ['endSec', 45.26, 45.3],
  ['endSec', 999, 60],
  ['endSec', 3, 11],
] as const)('%s dropped at %d rests at %d', (end, dropped, rests) => {
  expect(rules.drop(ENDS, end, dropped)).toEqual({ ...ENDS, [end]: rests });
});

test('a plain mark becomes a passage from pause to pause, even at the very end', () => {
  expect(rules.from(11)).toEqual(ENDS);
  expect(rules.from(60)).toEqual({ timeSec: 59, endSec: 60 });
});

test('a step goes to the next pause, or by a second where none is near', () => {
  expect(rules.step(ENDS, 'timeSec', 1).timeSec).toBe(16.7);
  expect(rules.step(ENDS, 'timeSec', -1).timeSec).toBe(9);
  expect(rules.step(ENDS, 'endSec', -1).endSec).toBe(30.6);
});

test('timed words give the pauses, and a line before the start takes the passage along', () => {
  const cues = [
    { second: 2, endSec: 6, text: 'أ' },
    { second: 6.4, endSec: 12, text: 'ب' },
    { second: 12, endSec: 20, text: 'ج' },
  ];
  const byWords = new PassageEnds(pausesBetween(cues), 60);
  const second = { timeSec: 6.2, endSec: 12 };
  expect(byWords.toWords(second, 'endSec', cues[2])).toEqual({ timeSec: 6.2, endSec: 20.0 });
  expect(byWords.toWords(second, 'endSec', cues[0])).toEqual({ timeSec: 1.7, endSec: 6.2 });
});

test('whatever is dragged or tapped, the passage stays whole, in the lesson and in the close-up', () => {
  const move = fc.record({
    end: fc.constantFrom('timeSec', 'endSec'),
    to: fc.oneof(fc.constantFrom('back', 'forward'), fc.double({ min: -20, max: 90, noNaN: true })),
  });
  fc.assert(
    fc.property(fc.nat(60), fc.array(move), (first, moves) => {
      let ends = rules.from(first);
      let view = closeUpOf(ends);
      for (const { end, to } of moves) {
        ends =
          typeof to === 'number'
            ? rules.drop(ends, end, to)
            : rules.step(ends, end, to === 'back' ? -1 : 1);
        view = closeUpOf(ends, view);
        expect(closeUpOf(ends, view)).toBe(view);
        expect(ends.endSec - ends.timeSec).toBeGreaterThan(0.99);
        expect(ends.timeSec).toBeGreaterThanOrEqual(Math.max(0, view.timeSec));
        expect(ends.endSec).toBeLessThanOrEqual(Math.min(60, view.endSec));
      }
    }),
  );
});
