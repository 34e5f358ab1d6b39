import fc from 'fast-check';

import { settle } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { hasStudiedSince } from '../../progress/sittings';
import { aListener, Listener } from './listener';

describe('saving and resuming', () => {
  test('a relaunch holds the last lesson, paused and ready 3 s before its place', async () => {
    const { playback, engine, world } = await aListener();
    playback.play('l1');
    await engine.run(100);
    playback.pause();
    await settle();

    const next = await world.start();
    expect(next.state()).toMatchObject({ lessonId: 'l1', playing: false });
    expect(next.engine).toMatchObject({ sec: 97, playing: false });
    next.playback.play('l1');
    await next.engine.run(1);
    expect(next.engine.loads).toHaveLength(1);
    expect(next.playback.positionSec()).toBe(98);
  });

  test('opening and closing a lesson again and again does not move its place back', async () => {
    const { listenAt, playback, engine, saved } = await aListener();
    await listenAt('l1', 100);
    for (let round = 0; round < 5; round++) {
      playback.play('l2');
      await engine.run(0.5);
      playback.play('l1');
      await engine.run(1);
      playback.pause();
    }
    await settle();
    expect(saved('l1').positionSec).toBe(100);
  });

  test('switching quickly from A to B to A keeps both places', async () => {
    const { listenAt, playback, engine, saved } = await aListener();
    await listenAt('l2', 1000);
    await listenAt('l1', 200);
    for (const id of ['l2', 'l1', 'l2', 'l1']) playback.play(id);
    await engine.run(1);
    expect([saved('l1').positionSec, saved('l2').positionSec]).toEqual([200, 1000]);
    expect(engine.heard.at(-1)).toMatchObject({ uri: 'http://server.test/media/l1.mp3', sec: 198 });
  });

  test('at 2x with timers frozen, the stored place is never over 5 s behind', async () => {
    const { playback, engine, records, saved, world } = await aListener();
    world.clock.timersFrozen = true;
    await records.settings.patch({ speed: 2 });
    playback.play('l1');
    for (let tick = 0; tick < 60; tick++) {
      const before = saved('l1')?.positionSec ?? 0;
      await engine.run(0.5);
      expect(engine.sec - before).toBeLessThanOrEqual(5);
    }
    expect(engine.sec).toBe(60);
  });

  test('going to the background saves, and a pause counts the time since the last status', async () => {
    const { playback, engine, saved, world } = await aListener();
    playback.play('l1');
    await engine.run(1.5);
    await world.goTo('background');
    expect(saved('l1').positionSec).toBe(1);
    world.clock.advance(500);
    expect(playback.positionSec()).toBe(2);
    playback.pause();
    await settle();
    expect(saved('l1').positionSec).toBe(2);
  });

  test('a tab that only holds a lesson follows the other tab, and writes nothing', async () => {
    const first = await aListener();
    await first.listenAt('l1', 100);
    const idle = await first.world.start();
    await first.engine.run(60);
    first.playback.pause();
    await settle();
    expect(idle.engine.sec).toBe(97);

    await first.world.goTo('background');
    idle.playback.pause();
    expect(idle.playback.positionSec()).toBe(157);
    idle.playback.toggle();
    await idle.engine.run(0.5);
    expect(idle.engine.sec).toBe(157.5);
    idle.playback.stop();
    await settle();
    expect(first.saved('l1').positionSec).toBe(160);
  });

  test('whatever the learner does, the place stored is near the place shown', async () => {
    const step = fc.oneof(
      fc.tuple(fc.constant('play'), fc.constantFrom('l1', 'l2', 'l4')),
      fc.tuple(fc.constant('scrubTo'), fc.integer({ min: -50, max: 3000 })),
      fc.tuple(fc.constant('skip'), fc.constantFrom('back', 'forward')),
      fc.tuple(fc.constant('note'), fc.constantFrom('l1', 'l2'), fc.nat(700)),
      fc.tuple(fc.constant('run'), fc.nat(8)),
      fc.tuple(fc.constantFrom('toggle', 'cycleSpeed', 'goBack', 'stayHere')),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
        const { playback, engine, state, records, lesson } = await aListener();
        for (const [name, first, atSec] of steps) {
          if (name === 'run') await engine.run(first);
          else if (name === 'note') playback.play(first, { atSec });
          else playback[name](first);
          const { lessonId } = state();
          if (!lessonId) continue;
          const stored = records.progress.find(lessonId)?.positionSec ?? 0;
          const startsAgain = stored === lesson(lessonId).durationSec && playback.positionSec() < 3;
          if (!startsAgain) expect(Math.abs(stored - playback.positionSec())).toBeLessThan(4);
        }
        await settle();
        expect(engine.playing).toBe(state().playing);
        expect(engine.sec).toBe(playback.positionSec());
      }),
      { numRuns: 60 },
    );
  });
});

describe('completion', () => {
  test('playing past 90% completes a lesson at once, and a paused scrub does not', async () => {
    const { playback, engine, saved } = await aListener();
    playback.play('l1');
    playback.pause();
    playback.scrubTo(9999);
    playback.scrubTo(539);
    await engine.run(5);
    expect(saved('l1')).toMatchObject({ completed: false, maxPositionSec: 0, positionSec: 539 });
    playback.toggle();
    await engine.run(1);
    expect(saved('l1').completed).toBe(true);
  });

  test('the next lesson of the track follows, at the same speed, across sections', async () => {
    const { listenAt, playback, engine, saved, state } = await aListener();
    playback.cycleSpeed();
    await listenAt('l2', 2705);
    await engine.run(6);
    expect(saved('l2')).toMatchObject({ completed: true, positionSec: 2710 });
    expect(state()).toMatchObject({ lessonId: 'l3', playing: true });
    expect(engine).toMatchObject({ rate: 1.25, sec: 2.5 });
    expect(engine.nowPlaying).toMatchObject({ title: 'المجلس الأول', from: 'العقيدة والتوحيد' });
  });

  test.each([
    ['the setting is off', 'l1', (app) => app.records.settings.patch({ autoAdvance: false })],
    ['it is the last of its track', 'l3', () => undefined],
  ])('a lesson stops at its end where %s, then starts again at 0', async (_, id, arrange) => {
    const app = await aListener();
    await app.listenAt(id, 595);
    await arrange(app);
    await app.engine.run(8);
    expect(app.state()).toMatchObject({ lessonId: id, playing: false });
    app.playback.toggle();
    await app.engine.run(1);
    expect(app.engine.sec).toBe(1);
  });

  test('unmarked while it plays past 90%, a lesson does not complete itself again', async () => {
    const { listenAt, playback, engine, progress, lesson, saved } = await aListener();
    await listenAt('l3', 560);
    await engine.run(2);
    progress.toggleCompleted(lesson('l3'));
    await engine.run(60);
    expect(saved('l3')).toMatchObject({ completed: false, positionSec: 0, maxPositionSec: 0 });

    playback.scrubTo(535);
    playback.toggle();
    await engine.run(6);
    expect(saved('l3').completed).toBe(true);
  });

  test('unmarked while paused past 90%, it goes to its start, and undoing brings it back', async () => {
    const { listenAt, playback, engine, progress, lesson } = await aListener();
    await listenAt('l1', 560);
    await engine.run(2);
    playback.pause();
    const undo = progress.toggleCompleted(lesson('l1'));
    expect(playback.positionSec()).toBe(0);
    undo();
    expect(playback.positionSec()).toBe(559);
  });
});

describe('listening time', () => {
  test('23:50 to 00:10 at 2x is ten minutes on each date', async () => {
    const { playback, engine, records, listened, world } = await aListener();
    world.clock.set(new Date(2027, 0, 6, 23, 50));
    world.clock.timersFrozen = true;
    await records.settings.patch({ speed: 2 });
    playback.play('l2');
    await engine.run(1200);
    playback.pause();
    expect([listened('2027-01-06'), listened('2027-01-07')]).toEqual([600, 600]);
  });

  test('a seek, a stall and a change of the clock add nothing', async () => {
    const { listenAt, playback, engine, listened, world } = await aListener();
    world.clock.timersFrozen = true;
    await listenAt('l1', 300);
    await engine.run(20);
    engine.stall(true);
    await engine.run(300);
    engine.stall(false);
    await engine.run(20);
    // A stall that the engine never reports.
    world.clock.advance(300_000);
    await engine.run(20);
    playback.pause();
    expect(listened()).toBe(60);
  });
});

describe('a changing catalog', () => {
  test('one that arrives after the launch brings the last lesson', async () => {
    const world = new Listener();
    const { records, progress, connection, state, engine } = await world.start({ sync: false });
    await records.listening.patch({ lessonId: 'l1' });
    await progress.savePosition(aLesson('l1'), 50, { heard: true });
    await connection.check();
    await settle();
    expect(state()).toMatchObject({ lessonId: 'l1', playing: false });
    expect(engine.sec).toBe(47);
  });

  test('a new title is shown, and a new recording takes over at the same second', async () => {
    const { listenAt, engine, connection, world } = await aListener();
    await listenAt('l1', 100);
    world.server.publish({ lessons: [aLesson('l1', { title: 'عنوان جديد' })] });
    await connection.check();
    expect(engine.nowPlaying.title).toBe('عنوان جديد');
    expect(engine.loads).toHaveLength(1);

    world.server.publish({ lessons: [aLesson('l1', { audioUrl: '/media/new.mp3' })] });
    await connection.check();
    await engine.run(1);
    expect(engine.heard.at(-1)).toMatchObject({ uri: expect.stringMatching('new.mp3'), sec: 101 });
  });

  test('a new recording that ends before the place starts again, and does not complete', async () => {
    const { listenAt, engine, connection, world, saved } = await aListener();
    await listenAt('l1', 400);
    const shorter = aLesson('l1', { audioUrl: '/media/new.mp3', durationSec: 300 });
    world.server.publish({ lessons: [shorter] });
    await connection.check();
    await engine.run(10);
    expect(engine.heard.at(-1)).toMatchObject({ uri: expect.stringMatching('new.mp3'), sec: 10 });
    expect(saved('l1').completed).toBe(false);
  });

  test('a removed lesson stops, and its place is kept', async () => {
    const { listenAt, engine, connection, world, state, saved } = await aListener();
    await listenAt('l1', 100);
    await engine.run(2);
    world.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
    await connection.check();
    await settle();
    expect(state().lessonId).toBeNull();
    expect(engine).toMatchObject({ playing: false, nowPlaying: undefined });
    expect(saved('l1').positionSec).toBe(102);
  });
});

test('erasing all data stops the lesson, and nothing is written back', async () => {
  const { playback, engine, timer, storage, state, world } = await aListener();
  playback.play('l1', { atSec: 40 });
  timer.start(15);
  await engine.run(2);
  await storage.erase();
  await engine.run(1000);
  await world.goTo('background');
  expect(state().lessonId).toBeNull();
  expect(engine.playing).toBe(false);
  expect([...world.disk.values.keys()].filter((key) => key.startsWith('learner/'))).toEqual([]);
});

test("a browser's lock-screen buttons work the lesson", async () => {
  const { listenAt, playback, engine, state } = await aListener();
  await listenAt('l1', 100);
  const press = (type, fields = {}) => engine.commands.emit({ type, ...fields });
  press('forward');
  press('back');
  expect(playback.positionSec()).toBe(115);
  press('seek', { toSec: 300 });
  press('next');
  press('pause');
  expect(state()).toMatchObject({ lessonId: 'l2', playing: false });
  press('previous');
  expect(playback.positionSec()).toBe(297);
});

test('a restored backup gives an empty player its lesson', async () => {
  const { records, state } = await aListener();
  await records.listening.patch({ lessonId: 'l2' });
  expect(state()).toMatchObject({ lessonId: 'l2', playing: false });
});

test('a closed player stays closed, and its lesson is still the one to continue', async () => {
  const { listenAt, playback, world } = await aListener();
  await listenAt('l2', 806);
  playback.stop();
  await settle();
  const next = await world.start();
  expect([next.state().lessonId, next.records.listening.get().lessonId]).toEqual([null, 'l2']);
  next.playback.play('l2');
  expect([next.playback.positionSec(), next.offered()]).toEqual([803, undefined]);
  await settle();
  expect((await world.start()).state().lessonId).toBe('l2');
});

test('a minute of listening since a moment is study, over any number of sittings', async () => {
  const { playback, engine, saved, world } = await aListener();
  playback.play('l2');
  await engine.run(500);
  playback.pause();
  const stamp = new Date(world.clock.now()).toISOString();
  for (const [sec, studied] of [
    [2, false],
    [40, false],
    [20, true],
  ] as const) {
    world.clock.advance(3600_000);
    playback.toggle();
    await engine.run(sec);
    playback.pause();
    await settle();
    expect(hasStudiedSince(saved('l2'), stamp)).toBe(studied);
  }
});
