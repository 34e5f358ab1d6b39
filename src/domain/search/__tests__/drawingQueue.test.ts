import fc from 'fast-check';

import { FakeClock } from '@test/rules/world';

import { DrawingQueue } from '../drawingQueue';

function aQueue() {
  const clock = new FakeClock();
  const queue = new DrawingQueue(clock);
  const start = clock.now();
  const begun: { name: unknown; at: number; until: number }[] = [];
  function join(name: unknown, takesMs: number, needsCalm = false) {
    const leave = queue.join({
      needsCalm,
      begin() {
        const at = clock.now() - start;
        begun.push({ name, at, until: at + takesMs });
        clock.after(takesMs, () => leave());
      },
    });
    return leave;
  }
  return { clock, queue, join, begun, names: () => begun.map(({ name }) => name) };
}

test.each([
  ['quick', 5, [1, 2, 3, 4]],
  ['slow', 40, [1, 2]],
])(
  'a %s device draws what it can before the next keystroke, and the rest after',
  (_, ms, early) => {
    const { clock, queue, join, names } = aQueue();
    queue.noteKeystroke();
    join('picture', ms, true);
    [1, 2, 3, 4].forEach((row) => join(row, ms));
    clock.advance(340);
    expect(names()).toEqual(early);
    clock.advance(1000);
    expect(names()).toEqual([...early, 'picture', ...[1, 2, 3, 4].slice(early.length)]);
  },
);

test('rows of the words before a keystroke give way to those after it', () => {
  const { clock, queue, join, names } = aQueue();
  join('under way', 10);
  const leave = join('outdated', 10);
  queue.noteKeystroke();
  clock.advance(30);
  leave();
  join('fresh', 10);
  clock.advance(1000);
  expect(names()).toEqual(['under way', 'fresh']);
});

test('whatever the typing, each turn that is still wanted is taken once, and alone', () => {
  const event = fc.record({
    kind: fc.constantFrom('key', 'row', 'picture', 'withdrawn'),
    takesMs: fc.nat(60),
    thenMs: fc.nat(400),
  });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      const { clock, queue, join, begun, names } = aQueue();
      const wanted = [];
      events.forEach(({ kind, takesMs, thenMs }, n) => {
        if (kind === 'key') queue.noteKeystroke();
        else if (kind === 'withdrawn') join('withdrawn', 0)();
        else wanted.push(n) && join(n, takesMs, kind === 'picture');
        clock.advance(thenMs);
      });
      clock.advance(10_000);
      const taken = names().filter((name) => name !== 'withdrawn');
      expect(taken.sort()).toEqual(wanted.sort());
      begun.slice(1).forEach(({ at }, n) => expect(at).toBeGreaterThanOrEqual(begun[n].until));
    }),
  );
});
