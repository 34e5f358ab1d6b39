import { settle } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { aListener, Listener } from './listener';

const OLD = '/media/l1.mp3';
const NEW = '/media/new.mp3';

/** The publisher cuts 17 s from the start of l1. */
async function cutTheStart({ world, connection }, kept = [{ first: 17, last: 600, by: -17 }]) {
  const until = new Date(world.clock.now()).toISOString();
  const earlier = [{ version: OLD, length: 600, until, kept }];
  world.server.publish({ lessons: [aLesson('l1', { audioUrl: NEW, durationSec: 583, earlier })] });
  world.clock.advance(1000);
  await connection.check();
  await settle();
}

test('a place keeps its own second, and resumes at the same words', async () => {
  const app = await aListener();
  await app.listenAt('l1', 272);
  app.playback.pause();
  await cutTheStart(app);
  const { playback, saved, engine } = await app.world.start();
  expect(saved('l1')).toMatchObject({ positionSec: 272, version: OLD });
  expect(playback.positionSec()).toBe(252);
  playback.toggle();
  await engine.run(6);
  expect(saved('l1')).toMatchObject({ positionSec: 258, version: NEW });
});

test('a lesson that is playing carries on at the same words, as does its way back', async () => {
  const app = await aListener();
  await app.listenAt('l1', 272);
  app.playback.scrubTo(100);
  await cutTheStart(app);
  expect(app.engine).toMatchObject({ uri: expect.stringMatching(NEW), sec: 83, playing: true });
  expect(app.offered()).toMatchObject({ timeSec: 272, version: OLD });
  app.playback.goBack();
  expect(app.playback.positionSec()).toBe(255);
});

test("a link's second is never shifted", async () => {
  const app = await aListener();
  await cutTheStart(app);
  app.playback.play('l1', { atSec: 272 });
  expect(app.playback.moment()).toEqual({ lessonId: 'l1', timeSec: 272, version: NEW });
});

test('a downloaded older copy stays in step, until it is deleted', async () => {
  const app = await aListener();
  await app.downloads.add('lesson', ['l1']);
  await settle();
  await app.world.setNetwork('cellular');
  await app.listenAt('l1', 272);
  await cutTheStart(app);
  await app.engine.run(3);
  expect(app.saved('l1')).toMatchObject({ positionSec: 275, version: OLD });

  await app.downloads.remove(['l1']);
  await app.engine.run(1);
  expect(app.engine).toMatchObject({ uri: expect.stringMatching(NEW), sec: 259 });
});

test('what was heard of a replaced recording does not complete the new one', async () => {
  const app = await aListener();
  await app.listenAt('l1', 530);
  await app.engine.run(4);
  app.playback.scrubTo(100);
  await cutTheStart(app, []);
  await app.engine.run(6);
  expect(app.saved('l1')).toMatchObject({ completed: false, maxVersion: NEW });
});

test("1.0.0's place and way back are dated by their stamps", async () => {
  const world = new Listener();
  const store = (key, data) =>
    world.disk.values.set(`learner/${key}`, JSON.stringify({ v: 1, data }));
  store('progress/l1', {
    lessonId: 'l1',
    positionSec: 100,
    maxPositionSec: 272,
    completed: false,
    completedAt: null,
    manual: false,
    updatedAt: '2027-01-02T00:00:00.000Z',
  });
  const returnPoints = [{ reason: 'jump', lessonId: 'l1', positionSec: 272 }];
  store('listening/only', { lessonId: 'l1', returnPoints });
  await cutTheStart({ world, connection: { check() {} } });

  const { playback, engine, progress, lesson, saved } = await world.start();
  progress.toggleCompleted(lesson('l1'));
  await settle();
  expect(saved('l1')).toMatchObject({ positionSec: 100, version: OLD, maxVersion: OLD });
  expect(playback.positionSec()).toBe(80);
  playback.toggle();
  await engine.run(10);
  playback.goBack();
  expect(playback.positionSec()).toBe(255);
});
