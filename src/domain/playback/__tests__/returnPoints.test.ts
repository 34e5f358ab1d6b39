import { settle } from '@test/rules/world';

import { aListener } from './listener';

test('a scrub can be undone, until the learner has listened on for a minute', async () => {
  const { listenAt, playback, engine, offered } = await aListener();
  await listenAt('l2', 1865);
  playback.scrubTo(100);
  playback.goBack();
  expect([playback.positionSec(), offered()]).toEqual([1865, undefined]);

  playback.scrubTo(100);
  await engine.run(59);
  expect(offered().positionSec).toBe(1865);
  await engine.run(2);
  expect(offered()).toBeUndefined();
});

test('after hunting for a spot, the way back leads to the last try, then to the start', async () => {
  const { listenAt, playback } = await aListener();
  await listenAt('l2', 1865);
  for (const sec of [600, 700, 800]) playback.scrubTo(sec);
  playback.goBack();
  expect(playback.positionSec()).toBe(700);
  playback.goBack();
  expect(playback.positionSec()).toBe(1865);
});

test('the lock screen’s scrubber can be undone, and skips offer nothing', async () => {
  const { listenAt, playback, engine, offered, saved } = await aListener();
  await listenAt('l2', 1000);
  playback.skip('forward');
  engine.seek(1020);
  await settle();
  expect(offered()).toBeUndefined();
  engine.seek(50);
  await settle();
  expect([offered().positionSec, saved('l2').positionSec]).toEqual([1020, 50]);
});

test('the place left for a note outlasts more notes, scrubs and a relaunch', async () => {
  const { listenAt, playback, engine, world } = await aListener();
  await listenAt('l2', 1865);
  playback.play('l2', { atSec: 272 });
  await engine.run(1);
  expect(engine.sec).toBe(273);
  playback.scrubTo(500);
  playback.play('l2', { atSec: 730 });
  playback.play('l1', { atSec: 30 });
  await engine.run(90);

  const next = await world.start();
  next.playback.goBack();
  expect(next.state().lessonId).toBe('l2');
  expect([next.playback.positionSec(), next.offered()]).toEqual([1865, undefined]);
});

describe('a lesson visited for a note', () => {
  async function visit(atSec: number) {
    const app = await aListener();
    await app.listenAt('l2', 1200);
    await app.listenAt('l1', 100);
    app.playback.play('l2', { atSec });
    return app;
  }

  test.each([272, 2000])('at %i s gets its own place back', async (atSec) => {
    const { playback, engine, saved } = await visit(atSec);
    await engine.run(30);
    playback.goBack();
    await settle();
    expect([saved('l1').positionSec, saved('l2').positionSec]).toEqual([100, 1200]);
  });

  test('keeps the new place once the learner has listened well past the old', async () => {
    const { playback, engine, saved } = await visit(1000);
    await engine.run(400);
    playback.play('l4');
    await settle();
    expect(saved('l2').positionSec).toBe(1400);
  });

  test('offers its own place when the way to the other lesson is dismissed', async () => {
    const { playback, offered } = await visit(272);
    playback.stayHere();
    expect(offered()).toMatchObject({ lessonId: 'l2', positionSec: 1200 });
    playback.stayHere();
    expect(offered()).toBeUndefined();
  });
});

test('a jump from nowhere, or to where the learner is, offers nothing', async () => {
  const { playback, offered } = await aListener();
  playback.play('l1', { atSec: 272 });
  playback.play('l1', { atSec: 270 });
  expect(offered()).toBeUndefined();
});

test('a place in a lesson that was removed gives way to a new one', async () => {
  const { listenAt, playback, connection, world, offered } = await aListener();
  await listenAt('l1', 100);
  playback.play('l2', { atSec: 272 });
  world.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
  await connection.check();
  expect(offered()).toBeUndefined();
  playback.play('l2', { atSec: 900 });
  expect(offered()).toMatchObject({ lessonId: 'l2', positionSec: 272 });
});
