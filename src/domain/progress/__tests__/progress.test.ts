import fc from 'fast-check';

import { World } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { nextToHear } from '../nextToHear';
import { lessonStatus, trackProgress } from '../rules';

const lesson = aLesson('l1');

async function start() {
  const world = new World();
  const app = await world.launch();
  return { world, ...app, stored: () => app.records.progress.find('l1') };
}

test('a lesson completes when 90% is heard, once, with a haptic and a count for the day', async () => {
  const { world, progress, records, stored } = await start();
  await progress.savePosition(lesson, 539.9, { heard: true });
  expect(lessonStatus(stored())).toBe('in-progress');
  await progress.savePosition(lesson, 540, { heard: true });
  await progress.savePosition(lesson, 560, { heard: true });
  expect(stored()).toMatchObject({ completed: true, manual: false, positionSec: 560 });
  expect(world.haptics).toBe(1);
  expect(records.days.find('2027-01-06').lessonsCompleted).toBe(1);
});

test('only what is heard completes a lesson, whatever the seeks', async () => {
  const saves = fc.array(
    fc.record({ sec: fc.integer({ min: -5, max: 700 }), heard: fc.boolean() }),
  );
  await fc.assert(
    fc.asyncProperty(saves, async (steps) => {
      const { progress, stored } = await start();
      for (const { sec, heard } of steps) await progress.savePosition(lesson, sec, { heard });
      expect(stored()?.completed ?? false).toBe(
        steps.some(({ sec, heard }) => heard && sec >= 540),
      );
    }),
    { numRuns: 40 },
  );
});

test.each([
  [580, 0],
  [100, 100],
])('unmarking at %i s leaves the place at %i s, and can be undone', async (at, kept) => {
  const { progress, records, stored } = await start();
  await progress.savePosition(lesson, 590, { heard: true });
  await progress.savePosition(lesson, at, { heard: false });
  const before = stored();

  const undo = progress.toggleCompleted(lesson);
  expect(stored()).toMatchObject({ completed: false, maxPositionSec: 0, positionSec: kept });
  expect(records.days.find('2027-01-06').lessonsCompleted).toBe(0);
  undo();
  expect(stored()).toEqual(before);
  expect(records.days.find('2027-01-06').lessonsCompleted).toBe(1);
});

test("a track's share is rounded down, and an empty track has none", () => {
  const lessons = Array.from({ length: 200 }, (_, n) => aLesson(`n${n}`));
  const allButOne = new Map(lessons.slice(1).map(({ id }) => [id, { completed: true }]));
  expect(trackProgress(lessons, allButOne)).toEqual({ completed: 199, total: 200, percent: 99 });
  expect(trackProgress([], allButOne).percent).toBe(0);
});

test('Home offers the first lesson, then the last one heard, then what follows it', async () => {
  const { world, progress, records, catalog } = await start();
  const offer = (last) => {
    const { located, reason } = nextToHear(catalog.current, records.progress.get(), last);
    return [located.lesson.id, reason];
  };
  const hear = (id, sec) => {
    world.clock.advance(1000);
    return progress.savePosition(catalog.current.lesson(id), sec, { heard: true });
  };
  expect(offer(null)).toEqual(['l1', 'first']);
  await hear('l1', 560);
  expect(offer('l1')).toEqual(['l1', 'resume']);
  await hear('l1', 600);
  expect(offer('l1')).toEqual(['l2', 'next']);
  expect(offer('removed')).toEqual(['l2', 'next']);
  await hear('l2', 2710);
  await hear('l3', 600);
  expect(offer('l3')).toEqual(['l4', 'next']);
  await hear('l4', 600);
  await hear('l5', 600);
  expect(offer('l5')).toEqual(['l5', 'again']);
});
