import fc from 'fast-check';

import { settle, World } from '@test/rules/world';
import { AWKWARD_ZONES, setTimeZone } from '@test/support/timeZone';

import { dayNumber, localDate, splitAtMidnight } from '../dates';
import { recentMinutes, totalOf } from '../history';
import { pagesReadOn } from '../record';
import { streaks } from '../streak';

const MINUTE = 60_000;
const zones = fc.constantFrom(...AWKWARD_ZONES);

async function learner() {
  const world = new World();
  const { activity, records } = await world.launch();
  const at = (local: string) => new Date(local).getTime();
  return {
    world,
    activity,
    records,
    listen: (local: string, sec = 60) => activity.addListening(at(local), at(local) + sec * 1000),
    read(local: string, page: number, bookId = 'b1') {
      world.clock.set(new Date(local));
      activity.addPage(bookId, page);
    },
    streaksAt: (local: string) => streaks(records.days.get().values(), at(local)),
  };
}

test('listening across midnight is split between the two dates, and stored', async () => {
  setTimeZone('Asia/Riyadh');
  const { listen, world } = await learner();
  listen('2027-01-05T23:58', 300);
  await settle();
  const { days } = (await world.launch()).records;
  expect(days.find('2027-01-05')).toMatchObject({ listenSec: 120, utcOffsetMin: 180 });
  expect(days.find('2027-01-06').listenSec).toBe(180);
});

test("midnight is found on the eve of a day that lacks its last hour, as Nuuk's does", () => {
  setTimeZone('America/Nuuk');
  const from = new Date('2027-03-26T23:30').getTime();
  expect(splitAtMidnight(from, from + 60 * MINUTE).map(({ sec }) => sec)).toEqual([1800, 1800]);
});

test('in any zone on any night, the parts add up and each keeps to one date', () => {
  fc.assert(
    fc.property(zones, fc.integer({ min: 1, max: 200 }), (zone, minutes) => {
      setTimeZone(zone);
      const faults = Array.from({ length: 365 }, (_, day) => {
        const from = new Date(2027, 0, day + 1, 23, 20).getTime();
        const parts = splitAtMidnight(from, from + minutes * MINUTE);
        const dates = parts.map(({ startMs }) => localDate(startMs));
        const sound =
          parts.reduce((sum, { sec }) => sum + sec, 0) === minutes * 60 &&
          new Set(dates).size === parts.length &&
          parts.every(({ startMs, sec }, i) => localDate(startMs + sec * 1000 - 1) === dates[i]);
        return sound ? [] : [dates[0]];
      });
      expect(faults.flat()).toEqual([]);
    }),
    { numRuns: 10, examples: AWKWARD_ZONES.map((zone) => [zone, 90]) },
  );
});

test('a clock set back counts nothing', () => {
  expect(splitAtMidnight(5000, 1000)).toEqual([]);
});

test('a day counts with a minute of listening or one page, and not with 59 seconds', async () => {
  const { listen, read, streaksAt } = await learner();
  expect(streaksAt('2027-01-01T12:00')).toEqual({ current: 0, longest: 0 });
  for (let tick = 0; tick < 600; tick++) listen('2027-01-01T10:00', 0.1);
  read('2027-01-02T10:00', 7);
  listen('2027-01-03T10:00', 59);
  expect(streaksAt('2027-01-03T23:59')).toEqual({ current: 2, longest: 2 });
  expect(streaksAt('2027-01-04T00:00')).toEqual({ current: 0, longest: 2 });
  listen('2027-01-04T10:00');
  expect(streaksAt('2027-01-04T12:00')).toEqual({ current: 1, longest: 2 });
});

test("a day's pages are distinct, and revising them tomorrow counts again", async () => {
  const { read, records } = await learner();
  for (const page of [1, 2, 1]) read('2027-01-01T10:00', page);
  read('2027-01-01T11:00', 1, 'b2');
  read('2027-01-02T10:00', 1);
  expect(records.days.get().values().map(pagesReadOn)).toEqual([3, 1]);
});

test('completions are counted on their own date, and never fall below zero', async () => {
  const { activity, records, world } = await learner();
  const counts = ([1, 1, -1, -1, -1] as const).map((by) => {
    activity.countCompletion(world.clock.now(), by);
    return records.days.find('2027-01-06').lessonsCompleted;
  });
  expect(counts).toEqual([1, 2, 1, 0, 0]);
});

test('streaks are the runs of studied dates, in any zone and across daylight saving', async () => {
  const beforeAChange = fc.constantFrom([2, 8], [2, 22], [3, 0], [3, 24], [8, 0], [9, 24]);
  const habit = fc.array(fc.constantFrom('', '00:01', '12:00', '23:58'), {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(zones, beforeAChange, habit, async (zone, [month, first], times) => {
      setTimeZone(zone);
      const { listen, streaksAt } = await learner();
      const date = (i: number) => localDate(new Date(2027, month, first + i, 12).getTime());
      times.forEach((time, i) => {
        const exists = time && localDate(`${date(i)}T${time}`) === date(i);
        if (time) listen(`${date(i)}T${exists ? time : '12:00'}`);
      });
      const marks = times.map((time) => (time ? 'x' : ' ')).join('');
      expect(streaksAt(`${date(times.length - 1)}T18:00`)).toEqual({
        current: marks.replace(/ $/, '').split(' ').at(-1).length,
        longest: Math.max(...marks.split(' ').map((run) => run.length)),
      });
    }),
  );
});

test('flying west over the date line skips a date and keeps the streak', async () => {
  setTimeZone('America/Los_Angeles');
  const { listen, streaksAt } = await learner();
  listen('2027-01-01T20:00');
  listen('2027-01-02T20:00');
  setTimeZone('Australia/Sydney');
  expect(streaksAt('2027-01-04T08:00').current).toBe(2);
  listen('2027-01-04T09:00');
  expect(streaksAt('2027-01-04T10:00').current).toBe(3);
});

test('flying back into yesterday keeps it too', async () => {
  setTimeZone('Pacific/Auckland');
  const { listen, streaksAt } = await learner();
  listen('2027-01-01T08:00');
  listen('2027-01-02T08:00');
  setTimeZone('Pacific/Honolulu');
  listen('2027-01-01T21:00');
  expect(streaksAt('2027-01-01T22:00').current).toBe(2);
});

test('an ordinary journey does not excuse a missed day', async () => {
  setTimeZone('Europe/London');
  const { listen, streaksAt } = await learner();
  listen('2027-01-01T20:00');
  setTimeZone('Asia/Jakarta');
  expect(streaksAt('2027-01-03T08:00').current).toBe(0);
});

test('the graph has whole minutes, with zero for a day of none', async () => {
  const { listen, records, world } = await learner();
  listen('2026-12-07T10:00', 600);
  listen('2026-12-08T10:00', 179);
  listen('2027-01-06T10:00', 900);
  const minutes = recentMinutes(records.days.get(), world.clock.now()).map((day) => day.minutes);
  expect(minutes).toEqual([2, ...Array(28).fill(0), 15]);
});

test('the graph always has 30 dates in a row that end today', () => {
  const day = fc.integer({ min: 1, max: 365 });
  fc.assert(
    fc.property(zones, day, fc.constantFrom(0, 12, 23), (zone, date, hour) => {
      setTimeZone(zone);
      const now = new Date(2027, 0, date, hour, 30).getTime();
      const today = dayNumber(localDate(now));
      expect(recentMinutes(new Map(), now).map((entry) => today - dayNumber(entry.date))).toEqual(
        Array.from({ length: 30 }, (_, i) => 29 - i),
      );
    }),
  );
});

test('the 30-day total adds up seconds, not rounded minutes', async () => {
  const { listen, records, world } = await learner();
  [110, 100, 100].forEach((sec, i) => listen(`2027-01-0${i + 1}T10:00`, sec));
  const total = () => totalOf(recentMinutes(records.days.get(), world.clock.now()));
  expect(total()).toEqual({ minutes: 5, days: 3 });
  listen('2027-01-05T10:00', 50);
  expect(total()).toEqual({ minutes: 6, days: 4 });
});

test('a record dated in the future changes no streak', async () => {
  const { listen, streaksAt } = await learner();
  for (let day = 1; day <= 24; day++) listen(`2027-01-${String(day).padStart(2, '0')}T10:00`);
  listen('2027-01-25T10:00');
  listen('2031-05-01T10:00');
  expect(streaksAt('2027-01-24T12:00')).toEqual({ current: 24, longest: 24 });
  expect(streaksAt('2027-02-10T12:00')).toEqual({ current: 0, longest: 25 });
});
