import { settle } from '@test/rules/world';

import { SPEEDS } from '../../settings/record';
import { STATUS_EVERY_MS } from '../audioEngine';
import { passageOf } from '../passage';
import { aListener } from './listener';

const PASSAGE = { lessonId: 'l1', timeSec: 560.4, endSec: 567.3 };

/** Studying l2 at 13:26, with the screen locked so that no timer runs. */
async function studying() {
  const app = await aListener();
  await app.listenAt('l2', 806);
  app.world.clock.timersFrozen = true;
  app.engine.tickMs = STATUS_EVERY_MS;
  const { revision } = app.playback;
  /** The stretches between seeks, as the last second of each and its volume. */
  const rounds = () => app.engine.heard.filter(({ sec }, i, all) => (all[i + 1]?.sec ?? 0) < sec);
  return { ...app, revision, rounds };
}

test.each([
  ['another lesson', PASSAGE],
  ['the same lesson', { lessonId: 'l2', timeSec: 2600, endSec: 2610 }],
])(
  'a passage of %s stops at its end, and moves neither place nor completion',
  async (_, passage) => {
    const { playback, engine, state, records, world, offered } = await studying();
    const before = [records.progress.get().values(), records.listening.get()];
    playback.play(passage.lessonId, { atSec: passage.timeSec, endSec: passage.endSec });
    await engine.run(3);
    playback.skip('back');
    await engine.run(20);
    await world.goTo('background');
    expect(state().playing).toBe(false);
    expect(engine.sec).toBeCloseTo(passage.endSec, 0);
    expect([records.progress.get().values(), records.listening.get()]).toEqual(before);

    playback.toggle();
    await engine.run(1);
    expect(engine.sec).toBeCloseTo(passage.timeSec + 1);
    playback.leavePassages();
    expect(state()).toMatchObject({ lessonId: 'l2', playing: false, revising: false });
    expect([playback.positionSec(), offered()]).toEqual([803, undefined]);
  },
);

test.each(SPEEDS)('at %fx it repeats within 0.5 s of its ends, and never pauses', async (speed) => {
  const { playback, engine, records, revision, rounds, listened } = await studying();
  await records.settings.patch({ speed });
  const pause = jest.spyOn(engine, 'pause');
  const seek = jest.spyOn(engine, 'seek');
  playback.playPassage(PASSAGE);
  revision.setRepeating(true);
  await engine.run(60);
  expect(rounds().length).toBeGreaterThan(5);
  for (const { sec } of rounds().slice(0, -1)) expect(Math.abs(sec - 567.3)).toBeLessThan(0.3);
  expect(new Set(seek.mock.calls.flat())).toEqual(new Set([560.4]));
  expect(pause).not.toHaveBeenCalled();
  playback.pause();
  expect(listened()).toBeCloseTo(60, 0);
});

test('three times with a silence is three hearings, each followed by as long a silence', async () => {
  const { playback, engine, revision, rounds, state } = await studying();
  revision.setRepeat({ times: 3, withSilence: true });
  playback.playPassage(PASSAGE);
  revision.setRepeating(true);
  await engine.run(60);
  expect(rounds().map(({ volume }) => volume)).toEqual([1, 0, 1, 0, 1, 0]);
  expect(engine.heard.filter(({ volume }) => volume === 0)).toHaveLength(engine.heard.length / 2);
  expect([state().playing, engine.volume]).toEqual([false, 1]);
});

test('leaving in the silence leaves no lesson mute', async () => {
  const { playback, engine, revision } = await studying();
  revision.setRepeat({ withSilence: true });
  playback.playPassage(PASSAGE);
  revision.setRepeating(true);
  await engine.run(9);
  expect(engine.volume).toBe(0);
  playback.play('l2');
  await engine.run(1);
  expect(engine.heard.at(-1)).toMatchObject({ sec: 804, volume: 1 });
});

test("a passage that runs to the lesson's end repeats, and no other lesson follows", async () => {
  const { playback, engine, revision, rounds, saved } = await studying();
  playback.playPassage({ lessonId: 'l1', timeSec: 595, endSec: 640 });
  revision.setRepeating(true);
  await engine.run(21);
  expect(rounds().map(({ sec }) => sec)).toEqual([600, 600, 600, 600, 596]);
  expect(saved('l1')).toBeUndefined();
});

test.each([
  [15, 900],
  ['end', 40],
] as const)('the sleep timer %s fades a repeated passage, and stops it', async (choice, sec) => {
  const { playback, engine, revision, timer, state, offered } = await studying();
  engine.tickMs = 500;
  revision.setRepeat({ withSilence: true });
  playback.playPassage(PASSAGE);
  revision.setRepeating(true);
  timer.start(choice);
  await engine.run(sec + 30);
  const audible = engine.heard.map(({ volume }) => volume).filter(Boolean);
  expect(audible).toEqual([...audible].sort((a, b) => b - a));
  expect(audible.at(-1)).toBeLessThan(0.25);
  expect([engine.heard.length / 2, state().playing, offered()]).toEqual([sec, false, undefined]);
});

test('a scrub out of a passage is a jump, with the way back to the place', async () => {
  const { playback, engine, state, offered } = await studying();
  playback.playPassage(PASSAGE);
  await engine.run(1);
  playback.scrubTo(100);
  expect(state()).toMatchObject({ lessonId: 'l1', revising: false });
  expect(offered()).toMatchObject({ lessonId: 'l2', timeSec: 806 });
});

describe('a list', () => {
  const marks = [
    { id: 'a', lessonId: 'l1', timeSec: 10, endSec: 15 },
    { id: 'b', lessonId: 'l3', timeSec: 100 },
    { id: 'c', lessonId: 'removed', timeSec: 100 },
    { id: 'd', lessonId: 'l4', timeSec: 20, endSec: 22 },
  ].map(passageOf);
  const secondsOf = (engine, id) => engine.heard.filter(({ uri }) => uri.includes(id)).length / 4;

  test('plays each passage, or 45 s from a plain mark, across lessons', async () => {
    const { playback, engine, revision, records } = await studying();
    playback.playPassages(marks);
    await engine.run(60);
    expect(['l1', 'l3', 'l4'].map((id) => secondsOf(engine, id))).toEqual([5, 45, 2]);
    expect(revision.state.get()).toMatchObject({ index: 3, over: true, skipped: [2] });
    playback.playNeighbour(-1);
    await engine.run(1);
    expect(engine.heard.at(-1)).toMatchObject({ uri: expect.stringMatching('l3'), sec: 101 });
    expect(records.progress.get().size).toBe(1);
  });

  test('offline, it skips what is not downloaded', async () => {
    const { playback, engine, revision, downloads, world } = await studying();
    await downloads.add('lesson', ['l4']);
    await settle();
    await world.setNetwork('none');
    expect(playback.playPassages(marks.slice(0, 2))).toBe(false);
    expect(playback.playPassages(marks)).toBe(true);
    await engine.run(1);
    expect(revision.state.get()).toMatchObject({ index: 3, skipped: [0, 1, 2] });
    expect(engine.sec).toBe(21);
  });

  test('goes on to a downloaded lesson when the connection goes in mid-passage', async () => {
    const { playback, engine, revision, downloads, world } = await studying();
    await downloads.add('lesson', ['l4']);
    playback.playPassages(marks);
    await engine.run(1);
    await world.setNetwork('none');
    engine.report('failed');
    await engine.run(1);
    expect([revision.state.get().index, engine.sec]).toEqual([3, 21]);
  });
});
