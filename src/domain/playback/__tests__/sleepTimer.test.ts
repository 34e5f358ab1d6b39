import fc from 'fast-check';

import { settle } from '@test/rules/world';

import { aListener } from './listener';

const OFF = { endsAt: null, endOfLesson: false };

/** A lesson that plays under a timer, with the screen locked so that no JavaScript timer runs. */
async function asleep(choice, lessonId = 'l2', atSec = 0) {
  const app = await aListener();
  app.world.clock.timersFrozen = true;
  await app.listenAt(lessonId, atSec);
  app.timer.start(choice);
  return app;
}

test('15 minutes fade over the last five, then pause and offer where the fade began', async () => {
  const { engine, timer, state, records, offered, saved } = await asleep(15);
  await engine.run(600);
  expect(engine.volume).toBe(1);
  await engine.run(150);
  expect(engine.volume).toBe(0.5);
  await engine.run(160);
  expect(state().playing).toBe(false);
  expect(engine).toMatchObject({ playing: false, volume: 1, sec: 900 });
  expect([timer.remainingSec(), records.settings.get().sleepTimer]).toEqual([undefined, OFF]);
  expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 600 });
  expect(saved('l2').positionSec).toBe(900);
});

test('the fade runs on into the next lesson', async () => {
  const { engine, state, offered } = await asleep(15, 'l2', 2000);
  await engine.run(901);
  expect(state()).toMatchObject({ lessonId: 'l3', playing: false });
  expect(engine.heard.every(({ volume }, i, all) => volume <= (all[i - 1]?.volume ?? 1))).toBe(
    true,
  );
  expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 2600 });
});

test.each([
  ['a touch', ({ timer }) => timer.noticeLearner()],
  ['a seek on the lock screen', ({ engine }) => engine.seek(engine.sec - 10)],
  [
    'a play on the lock screen',
    async ({ engine }) => {
      engine.pause();
      await settle();
      engine.play();
    },
  ],
])('%s cancels a fade, and not a timer that has yet to fade', async (_, interact) => {
  const app = await asleep(15);
  await app.engine.run(100);
  await interact(app);
  await app.engine.run(600);
  expect(app.timer.remainingSec()).toBe(200);

  await interact(app);
  await app.engine.run(300);
  expect(app.engine).toMatchObject({ playing: true, volume: 1 });
  expect(app.records.settings.get().sleepTimer).toEqual(OFF);
});

test('a timer that ran out during a pause does not stop a play from the lock screen', async () => {
  const { engine } = await asleep(15);
  await engine.run(800);
  engine.pause();
  await engine.run(200);
  engine.play();
  await engine.run(1);
  expect(engine.heard.at(-1)).toMatchObject({ sec: 801, volume: 1 });
});

test('a stream that returns after the timer ran out stays silent', async () => {
  const { engine, world, state } = await asleep(15);
  await engine.run(100);
  await world.setNetwork('none');
  engine.report('failed');
  await engine.run(900);
  await world.setNetwork('wifi');
  await engine.run(5);
  expect([state().playing, engine.sec]).toEqual([false, 100]);
});

test('"end of lesson" falls smoothly from full, and not a moment of the next is heard', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 20, max: 400 }), async (leftSec) => {
      const { engine, state, saved } = await asleep('end', 'l1', 600 - leftSec);
      await engine.run(leftSec + 5);
      const fadeSec = Math.min(leftSec, 300);
      for (const { sec, volume } of engine.heard) {
        expect(volume).toBeCloseTo(Math.min(1, (600.5 - sec) / fadeSec));
      }
      expect(engine.loads).toEqual(['http://server.test/media/l1.mp3']);
      expect([state().playing, engine.volume, saved('l1').completed]).toEqual([false, 1, true]);
    }),
    { numRuns: 4, examples: [[60], [400]] },
  );
});

test('"end of lesson" set while paused near the end survives the touch that plays', async () => {
  const { playback, timer, engine, state } = await asleep('end', 'l1', 540);
  playback.pause();
  playback.cycleSpeed();
  timer.start('end');
  expect(timer.remainingSec()).toBe(48);
  playback.toggle();
  await engine.run(60);
  expect(state()).toMatchObject({ lessonId: 'l1', playing: false });
});

test('a timer outlasts a relaunch, unless it has run out', async () => {
  const { world, engine } = await asleep(30);
  await engine.run(60);
  expect((await world.start()).timer.remainingSec()).toBe(1740);
  world.clock.advance(3600_000);
  const late = await world.start();
  expect([late.timer.remainingSec(), late.records.settings.get().sleepTimer]).toEqual([
    undefined,
    OFF,
  ]);
});

test("another tab that clears the stored timer does not leave the sleeper's lesson playing", async () => {
  const { world, engine } = await asleep(15);
  await settle();
  (await world.start()).timer.cancel();
  await engine.run(901);
  expect(engine.playing).toBe(false);
});

describe('the morning after', () => {
  async function sleptThroughAnEnding() {
    const night = await asleep(15, 'l2', 1700 + 120);
    await night.engine.run(901);
    expect([night.state().lessonId, night.completedToday()]).toEqual(['l3', 1]);
    night.world.clock.advance(8 * 3600_000);
    return night.world.start();
  }

  test('going back to where the fade began undoes what was played to a sleeper', async () => {
    const { playback, saved, state, completedToday } = await sleptThroughAnEnding();
    playback.goBack();
    await settle();
    expect([state().lessonId, playback.positionSec(), completedToday()]).toEqual(['l2', 2420, 0]);
    expect([saved('l2').completed, saved('l3').positionSec]).toEqual([false, 0]);
  });

  test('someone who was awake can turn the offer down, and keeps the completion', async () => {
    const { playback, offered, saved } = await sleptThroughAnEnding();
    playback.stayHere();
    expect([offered(), saved('l2').completed]).toEqual([undefined, true]);
  });

  test.each([15, 'end'] as const)(
    'the offer outlasts a pause in the fade of %s',
    async (choice) => {
      const { engine, world, timer, offered } = await asleep(choice, 'l2', 1810);
      await engine.run(700);
      engine.pause();
      await settle();
      world.clock.advance(8 * 3600_000);
      timer.noticeLearner();
      expect([timer.remainingSec(), offered().timeSec]).toEqual([undefined, 2410]);
    },
  );

  test('the offer outlasts an app that was killed in the fade', async () => {
    const { engine, world } = await asleep(15);
    await engine.run(800);
    world.clock.advance(3600_000);
    const { playback, offered, engine: next } = await world.start();
    playback.toggle();
    await next.run(30);
    expect(offered().timeSec).toBe(600);
  });
});

test('a fade that a touch cancels offers no way back', async () => {
  const { engine, timer, offered } = await asleep(15);
  await engine.run(700);
  timer.noticeLearner();
  expect(offered()).toBeUndefined();
});

test('a timer set inside its fade survives the touches of the next few seconds', async () => {
  const { engine, timer } = await asleep('end', 'l1', 400);
  await engine.run(2);
  timer.noticeLearner();
  expect(timer.remainingSec()).toBe(198);
  await engine.run(10);
  timer.noticeLearner();
  expect(timer.remainingSec()).toBeUndefined();
});

test.each([false, true])('an unused "end of lesson" lapses (relaunched: %s)', async (relaunch) => {
  const night = await asleep('end', 'l1', 100);
  night.playback.pause();
  await settle();
  night.world.clock.advance(20 * 3600_000);
  const { playback, engine, state } = relaunch ? await night.world.start() : night;
  playback.play('l1', { atSec: 590 });
  await engine.run(15);
  expect(engine.heard.every(({ volume }) => volume === 1)).toBe(true);
  expect(state()).toMatchObject({ lessonId: 'l2', playing: true });
});

test('"end of lesson" outlasts an hour for as long as the lesson plays', async () => {
  const { engine, records, state } = await asleep('end');
  await records.settings.patch({ speed: 0.75 });
  engine.tickMs = 2000;
  await engine.run(3700);
  expect(state()).toMatchObject({ lessonId: 'l2', playing: false });
});
