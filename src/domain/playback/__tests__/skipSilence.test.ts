import { aLesson } from '@test/support/catalogFixture';

import { aListener } from './listener';

/** Silent from 10 s to 18 s, for a second at 30 s, and from 590 s to the end. */
const SOUND = { v: 1, peaks: '', runs: [10, 8, 12, 1, 559, 10].map((sec) => sec * 50) };

async function listening(skipSilence?: boolean) {
  const app = await aListener();
  app.world.server.publish({ lessons: [aLesson('l1', { soundUrl: '/media/l1-sound.json' })] });
  await app.connection.check();
  const readJson = jest.spyOn(app.media, 'readJson').mockResolvedValue(SOUND);
  if (skipSilence) await app.records.settings.patch({ skipSilence });
  app.world.clock.timersFrozen = true;
  app.playback.play('l1');
  return { ...app, readJson };
}

test('it is off by default, and then fetches nothing', async () => {
  const { engine, readJson } = await listening();
  await engine.run(40);
  expect([engine.sec, readJson.mock.calls]).toEqual([40, []]);
});

test('long pauses are jumped with no timer, no word lost and no way back made', async () => {
  const { engine, playback, offered, listened } = await listening(true);
  await engine.run(40);
  expect(engine.sec).toBeCloseTo(47.2);
  expect(engine.heard.filter(({ sec }) => sec > 10 && sec < 18.5).map(({ sec }) => sec)).toEqual([
    10.5, 18.2,
  ]);
  playback.pause();
  expect([offered(), listened(), playback.moment().timeSec]).toEqual([undefined, 40, 47]);
});

test('a silent ending still ends the lesson, and does not restart a fade', async () => {
  const { engine, listenAt, timer, saved, state } = await listening(true);
  await listenAt('l1', 580);
  timer.start('end');
  await engine.run(13);
  const volumes = engine.heard.map(({ volume }) => volume);
  expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
  expect([saved('l1').positionSec, state().playing]).toEqual([600, false]);
});

test('without its file the lesson plays whole, and the file is tried again after a pause', async () => {
  const { engine, playback, readJson } = await listening(true);
  readJson.mockRejectedValueOnce(new Error('offline'));
  await engine.run(20);
  expect([engine.sec, readJson.mock.calls.length]).toEqual([20, 1]);
  playback.scrubTo(9);
  await engine.run(2);
  expect(engine.sec).toBeCloseTo(18.2);
});
