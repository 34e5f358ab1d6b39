import { settle } from '@test/rules/world';

import { aListener } from './listener';

async function listening() {
  const app = await aListener();
  await app.listenAt('l1', 238);
  await app.engine.run(2);
  return app;
}

test.each(['failed', 'ended'] as const)(
  'a stream cut at 40%% and reported as %s completes nothing, and carries on when it can',
  async (activity) => {
    const { engine, world, state, saved } = await listening();
    world.clock.timersFrozen = true;
    await world.setNetwork('none');
    if (activity === 'ended') engine.sec = 600;
    engine.report(activity);
    await engine.run(60);
    expect(state()).toMatchObject({ lessonId: 'l1', playing: true, interrupted: true });
    expect(saved('l1')).toMatchObject({ positionSec: 240, completed: false });

    await world.setNetwork('cellular');
    await engine.run(1);
    expect([engine.sec, state().interrupted]).toEqual([241, false]);
  },
);

test('a stall is shown, and is called a break once the server is found gone', async () => {
  const { engine, world, state, connection } = await listening();
  world.server.fault = 'drop';
  engine.stall(true);
  expect(state()).toMatchObject({ buffering: true, interrupted: false });
  await engine.run(4);
  expect(state().interrupted).toBe(true);
  await engine.run(60);
  expect([engine.playing, engine.loads.length]).toEqual([true, 1]);

  world.server.fault = undefined;
  await connection.check();
  await engine.run(1);
  expect(engine.sec).toBe(241);
});

test('a dead stream from a server that answers is started afresh', async () => {
  const { engine } = await listening();
  engine.stall(true);
  await engine.run(11);
  expect([engine.loads.length, engine.sounding]).toEqual([2, true]);
});

test('audio that keeps failing is retried at a calm pace, and at once on request', async () => {
  const { engine, playback } = await listening();
  engine.failing = true;
  engine.report('failed');
  await engine.run(31);
  expect(engine.loads).toHaveLength(9);
  engine.failing = false;
  playback.retry();
  await engine.run(1);
  expect(engine.sec).toBe(241);
});

test.each([
  ['the learner paused it', ({ playback }) => playback.pause()],
  ['over half an hour has passed', ({ world }) => world.clock.advance(31 * 60_000)],
])('a broken lesson does not start by itself once %s', async (_, meanwhile) => {
  const app = await listening();
  app.world.clock.timersFrozen = true;
  await app.world.setNetwork('none');
  app.engine.report('failed');
  await settle();
  meanwhile(app);
  await app.world.setNetwork('wifi');
  await app.engine.run(10);
  expect([app.state().playing, app.engine.playing]).toEqual([false, false]);

  app.playback.toggle();
  await app.engine.run(1);
  expect(app.engine.sec).toBe(241);
});

test('a held lesson that could not be fetched says nothing until it is played', async () => {
  const { playback, engine, state } = await listening();
  playback.pause();
  engine.report('failed');
  await engine.run(20);
  expect([state().interrupted, engine.loads.length]).toEqual([false, 1]);
});

test('a lesson that is downloaded while it streams goes on from the download', async () => {
  const { engine, downloads, state } = await listening();
  await downloads.add('lesson', ['l1']);
  await engine.run(1);
  expect(engine.uri).not.toMatch(/^http/);
  expect([engine.sec, engine.loads.length, state().interrupted]).toEqual([241, 2, false]);
});

test('offline at the end of a lesson, the next one says so, and starts with the connection', async () => {
  const { engine, world, state, listenAt, saved } = await aListener();
  await listenAt('l1', 597);
  await world.setNetwork('none');
  await engine.run(3);
  engine.failing = true;
  engine.report('failed');
  await engine.run(60);
  expect(state()).toMatchObject({ lessonId: 'l2', interrupted: true, unplayable: false });

  engine.failing = false;
  await world.setNetwork('wifi');
  await engine.run(1);
  expect([engine.sec, state().interrupted, saved('l1').completed]).toEqual([1, false, true]);
});

test('a file that fails while the server answers is not blamed on the connection', async () => {
  const { engine, playback, state } = await aListener();
  engine.failing = true;
  playback.play('l1');
  await engine.run(1);
  expect(state()).toMatchObject({ interrupted: true, unplayable: true });
  engine.failing = false;
  playback.play('l2');
  expect(state()).toMatchObject({ interrupted: false, unplayable: false });
});
