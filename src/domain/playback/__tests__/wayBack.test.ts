import { settle } from '@test/rules/world';

import { aListener } from './listener';

/** Has been listening to a lesson, and has just reached this second. */
async function studying(id = 'l2', sec = 806) {
  const app = await aListener();
  await app.listenAt(id, sec - 6);
  await app.engine.run(6);
  return app;
}

describe('undoing a slip', () => {
  const pastTheEnd = ({ playback }) => playback.scrubTo(2710);
  const at93Percent = ({ playback }) => playback.scrubTo(2520);
  const next = ({ playback }) => playback.playNeighbour(1);
  const previous = ({ playback }) => playback.playNeighbour(-1);
  const halfway = ({ playback }) => playback.scrubTo(300);
  const onLockScreen = ({ engine }) => engine.seek(2600);

  test.each([
    ['a drag past the end', [pastTheEnd]],
    ['a tap at 93%', [at93Percent]],
    ["the lock screen's scrubber", [onLockScreen]],
    ['Next', [next]],
    ['Previous', [previous]],
    ['two slips', [at93Percent, halfway]],
    ['a slip in the lesson that followed', [pastTheEnd, halfway]],
    ['a slip, Next and Previous', [at93Percent, next, previous]],
    ['a drag past the end, then Previous', [pastTheEnd, previous]],
    ['Next, then a slip', [next, pastTheEnd]],
  ])('%s: the lesson, its place, its completion and the count come back', async (_, slips) => {
    const app = await studying();
    for (const slip of slips) {
      slip(app);
      await app.engine.run(3);
    }
    expect(app.offered()).toMatchObject({ lessonId: 'l2', timeSec: 806 });

    const { playback, saved, completedToday, state, offered, records } = await app.world.start();
    playback.goBack();
    await settle();
    expect([state().lessonId, playback.positionSec(), offered()]).toEqual(['l2', 806, undefined]);
    expect(saved('l2')).toMatchObject({ positionSec: 806, maxPositionSec: 806, completed: false });
    expect(saved('l3')?.positionSec ?? 0).toBeLessThanOrEqual(3);
    expect([completedToday(), records.listening.get().lessonId]).toEqual([0, 'l2']);
  });

  test('a completion that was there before, or was marked by hand since, stands', async () => {
    const { playback, engine, progress, lesson, saved } = await studying('l1', 560);
    playback.scrubTo(599);
    await engine.run(3);
    progress.toggleCompleted(lesson('l2'));
    playback.goBack();
    await settle();
    expect([saved('l1').completed, saved('l2').completed]).toEqual([true, true]);
  });

  test('a slip that is corrected by hand is undone once the place is reached', async () => {
    const { playback, engine, saved, offered } = await studying();
    playback.scrubTo(2520);
    await engine.run(2);
    playback.scrubTo(790);
    await engine.run(20);
    expect([saved('l2').completed, offered()]).toEqual([false, undefined]);
  });

  test('a place lost to a slip is offered again in its lesson, long afterwards', async () => {
    const { playback, engine, offered } = await studying();
    playback.scrubTo(100);
    playback.play('l4');
    await engine.run(310);
    expect(offered()).toBeUndefined();
    playback.play('l2');
    expect(offered().lessonId).toBe('l4');
    playback.stayHere();
    expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 806 });
  });

  test("skips offer nothing, the lock screen's included", async () => {
    const { playback, engine, offered } = await studying();
    playback.skip('forward');
    engine.seek(engine.sec + 30);
    await engine.run(1);
    expect(offered()).toBeUndefined();
  });

  test('the first seconds of a lesson give way to the place that was then sought', async () => {
    const { playback, engine, offered } = await aListener();
    playback.play('l2');
    await engine.run(2);
    playback.scrubTo(800);
    expect(offered().timeSec).toBe(2);
    await engine.run(6);
    playback.scrubTo(2520);
    expect(offered().timeSec).toBe(806);
  });
});

describe('revising', () => {
  test('after listening on from a note to 20:08, the way back is to 20:08', async () => {
    const { playback, engine, offered } = await studying('l2', 300);
    playback.play('l2', { atSec: 119 });
    expect(offered().timeSec).toBe(300);
    await engine.run(1208 - 119);
    playback.play('l2', { atSec: 119 });
    expect(offered().timeSec).toBe(1208);
  });

  test('hopping between notes keeps the place, and five minutes at one replaces it', async () => {
    const { playback, engine, offered, world } = await studying('l2', 100);
    for (const atSec of [1500, 600, 2000]) {
      playback.play('l2', { atSec });
      await engine.run(200);
    }
    playback.pause();
    await settle();
    expect(offered().timeSec).toBe(100);

    const next = await world.start();
    next.playback.toggle();
    await next.engine.run(101);
    expect(next.offered()).toBeUndefined();
  });

  test('an earlier place that lies further on stays offered until it is reached', async () => {
    const { playback, engine, offered } = await studying('l2', 1000);
    playback.play('l2', { atSec: 119 });
    await engine.run(400);
    expect(offered().timeSec).toBe(1000);
    playback.play('l2', { atSec: 30 });
    expect(offered().timeSec).toBe(519);
    playback.goBack();
    await engine.run(480);
    expect(offered().timeSec).toBe(1000);
    await engine.run(2);
    expect(offered()).toBeUndefined();
  });

  test('so does one in a later lesson, and going there offers the place just studied', async () => {
    const { playback, engine, offered } = await studying();
    playback.play('l1', { atSec: 30 });
    await engine.run(400);
    expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 806 });
    playback.goBack();
    expect(offered()).toMatchObject({ lessonId: 'l1', timeSec: 430 });
  });

  test('a jump from nowhere, or to where the learner is, offers nothing', async () => {
    const { playback, offered } = await aListener();
    playback.play('l1', { atSec: 272 });
    playback.play('l1', { atSec: 270 });
    expect(offered()).toBeUndefined();
  });

  test('a place in a lesson that was removed makes room for a new one', async () => {
    const { playback, connection, world, offered } = await studying('l1', 100);
    playback.play('l2', { atSec: 272 });
    world.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
    await connection.check();
    expect(offered()).toBeUndefined();
    playback.play('l2', { atSec: 900 });
    expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 272 });
  });
});

describe('a lesson visited for a note', () => {
  async function visit(atSec: number) {
    const app = await aListener();
    await app.listenAt('l2', 1200);
    await app.listenAt('l1', 100);
    app.playback.play('l2', { atSec });
    return app;
  }

  test.each([
    [272, (playback) => playback.goBack()],
    [2600, (playback) => playback.goBack()],
    [2000, (playback) => playback.play('l4')],
  ])('at %i s gets its own place back', async (atSec, leave) => {
    const { playback, engine, saved } = await visit(atSec);
    await engine.run(30);
    leave(playback);
    await settle();
    expect(saved('l1').positionSec).toBe(100);
    expect(saved('l2')).toMatchObject({ positionSec: 1200, completed: false });
  });

  test('keeps the new place once the learner has listened past the old', async () => {
    const { playback, engine, saved } = await visit(1100);
    await engine.run(200);
    playback.play('l4');
    await settle();
    expect(saved('l2').positionSec).toBe(1300);
  });

  test('offers its own place when the way to the other lesson is dismissed', async () => {
    const { playback, offered } = await visit(272);
    playback.stayHere();
    expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 1200 });
    playback.stayHere();
    expect(offered()).toBeUndefined();
  });
});
