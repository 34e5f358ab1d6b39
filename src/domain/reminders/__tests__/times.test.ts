import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AWKWARD_ZONES, setTimeZone } from '@test/support/timeZone';

import { dawnOn } from '../dawn';
import { occurrences } from '../occurrences';
import { DEFAULT_FAJR, DEFAULT_FAJR_REMINDER, FAJR_METHODS } from '../record';
import { parseTimeOfDay, timeOfDay } from '../timeOfDay';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const TIMETABLES = path.resolve(process.env.SHARED_DATA ?? '../shared/data', 'prayer');

const shown = (instants: number[]) => instants.map((at) => dayjs(at).format('DD HH:mm'));
const week = (after: string, fajr: object, reminder: object = {}) =>
  occurrences(
    { ...DEFAULT_FAJR_REMINDER, ...reminder },
    { ...DEFAULT_FAJR, ...fajr },
    new Date(after).getTime(),
  );
const sunriseOn = (day: Date, lat: number, lng: number, method = 'MuslimWorldLeague') =>
  new PrayerTimes(new Coordinates(lat, lng), day, CalculationMethod[method]()).sunrise.getTime();

(existsSync(TIMETABLES) ? test : test.skip).each([
  'Ankara-Turkey',
  'Doha-Qatar',
  'London-MoonsightingCommittee',
  'Makkah-UmmAlQura',
])('the alarm is within 2 minutes of the published timetable of %s', (city) => {
  const { params, times } = JSON.parse(readFileSync(path.join(TIMETABLES, `${city}.json`), 'utf8'));
  const { latitude: lat, longitude: lng, method, timezone } = params;
  setTimeZone(timezone);
  expect(times.length).toBeGreaterThanOrEqual(12);
  for (const { date, fajr } of times) {
    const [next] = week(`${date}T00:00`, { mode: 'calculated', method, lat, lng });
    const published = new Date(`${date.replaceAll('-', '/')} ${fajr}`).getTime();
    expect(Math.abs(next - published)).toBeLessThanOrEqual(2 * MINUTE);
  }
});

test.each(FAJR_METHODS)('%s gives a time under the midnight sun and by the date line', (method) => {
  setTimeZone('Europe/Stockholm');
  const midsummer = new Date(2027, 5, 21, 12);
  expect(sunriseOn(midsummer, 66.72, 17.72)).toBeNaN();
  const polar = dawnOn(midsummer, { lat: 66.72, lng: 17.72 }, method);
  expect(shown([polar])[0]).toMatch(/^21 0[01]:/);

  setTimeZone('Etc/GMT-12');
  const winter = new Date(2027, 11, 1, 12);
  const eastern = dawnOn(winter, { lat: 42.75, lng: 177.24 }, method);
  expect(shown([eastern])[0]).toMatch(/^01 05:/);
  expect(eastern).toBeLessThan(sunriseOn(winter, 42.75, 177.24));
});

test('anywhere people live, Fajr is a whole minute, and before sunrise where there is one', () => {
  const degrees = (limit: number) => fc.integer({ min: -limit * 100, max: limit * 100 });
  const day = fc.integer({ min: 1, max: 365 });
  fc.assert(
    fc.property(degrees(83), degrees(180), day, fc.constantFrom(...FAJR_METHODS), (...sample) => {
      const [lat, lng, date, method] = [sample[0] / 100, sample[1] / 100, sample[2], sample[3]];
      const noon = new Date(2027, 0, date, 12);
      const dawn = dawnOn(noon, { lat, lng }, method);
      expect(dawn % MINUTE).toBe(0);
      expect(dawn >= sunriseOn(noon, lat, lng, method)).toBe(false);
    }),
    // The last sunrise before the midnight sun.
    { numRuns: 500, examples: [[7130, -10000, 131, 'MuslimWorldLeague']] },
  );
});

test('where twilight lasts all night, north or south, Fajr is not put at midnight', () => {
  setTimeZone('Europe/London');
  const calculated = { mode: 'calculated', method: 'MuslimWorldLeague' };
  expect(shown(week('2027-06-21T00:00', { ...calculated, lat: 51.5, lng: -0.13 }))[0]).toBe(
    '21 02:31',
  );
  setTimeZone('America/Punta_Arenas');
  expect(shown(week('2027-12-21T00:00', { ...calculated, lat: -53.16, lng: -70.91 }))[0]).toMatch(
    /^21 03:/,
  );
});

describe('a Cairo week across the start of daylight saving on 28 April 2023', () => {
  beforeEach(() => setTimeZone('Africa/Cairo'));
  const gapsInHours = (times: number[]) =>
    times.slice(1).map((at, i) => Math.round((at - times[i]) / HOUR));

  test('a manual time keeps to the clock', () => {
    const times = week('2023-04-25T12:00', {}, { time: '04:30' });
    expect(times.map(timeOfDay)).toEqual(Array(7).fill('04:30'));
    expect(gapsInHours(times)).toEqual([24, 23, 24, 24, 24, 24]);
  });

  test('a calculated time keeps to the sun', () => {
    const cairo = { mode: 'calculated', method: 'Egyptian', lat: 30.04, lng: 31.24 };
    const times = week('2023-04-25T12:00', cairo);
    expect(shown(times).map((time) => time.slice(0, 7))).toEqual([
      '26 03:4',
      '27 03:4',
      '28 04:4',
      '29 04:4',
      '30 04:3',
      '01 04:3',
      '02 04:3',
    ]);
    expect(gapsInHours(times)).toEqual(Array(6).fill(24));
  });

  test('a time in the hour that is skipped still rings, once', () => {
    const times = week('2023-04-26T12:00', {}, { time: '00:30' });
    expect(shown(times).slice(0, 3)).toEqual(['27 00:30', '28 01:30', '29 00:30']);
  });
});

test('an offset may carry the alarm into the day before or after', () => {
  const early = (after: string) => shown(week(after, { offsetMin: -30 }, { time: '00:10' }));
  expect(early('2027-01-10T23:39')).toEqual([10, 11, 12, 13, 14, 15, 16].map((d) => `${d} 23:40`));
  expect(early('2027-01-10T23:40')[0]).toBe('11 23:40');
  expect(shown(week('2027-01-10T00:05', { offsetMin: 30 }, { time: '23:50' }))[0]).toBe('10 00:20');
});

test('calculated mode with no coordinates uses the entered time', () => {
  expect(shown(week('2027-01-10T00:00', { mode: 'calculated' }))[0]).toBe('10 05:00');
});

test('a study reminder keeps to its weekdays, Sunday being 0, and ignores the offset', () => {
  const study = { kind: 'study', time: '20:00', weekdays: [0, 3] };
  expect(shown(week('2027-01-06T20:00', { offsetMin: 10 }, study))).toEqual([
    '10 20:00',
    '13 20:00',
  ]);
});

test('in any zone there are seven alarms ahead, about a day apart', () => {
  const fajr = fc.record({
    mode: fc.constantFrom('manual', 'calculated'),
    offsetMin: fc.integer({ min: -30, max: 30 }),
    lat: fc.integer({ min: -60, max: 60 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const instant = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const time = fc.constantFrom('00:10', '02:30', '04:30', '23:45');
  fc.assert(
    fc.property(
      fc.constantFrom(...AWKWARD_ZONES),
      instant,
      fajr,
      time,
      (zone, now, settings, at) => {
        setTimeZone(zone);
        const times = week(new Date(now).toISOString(), settings, { time: at });
        expect(times).toHaveLength(7);
        expect(times[0]).toBeGreaterThan(now);
        expect(times[0] - now).toBeLessThanOrEqual(25 * HOUR);
        times.slice(1).forEach((next, i) => {
          expect(Math.abs(next - times[i] - 24 * HOUR)).toBeLessThanOrEqual(HOUR);
        });
      },
    ),
  );
});

test('a time is read as people type it, or not at all', () => {
  for (const typed of ['04:30', '4:30', ' 4.30 ', '0430', '430', '٠٤:٣٠', '۴۳۰', '٤٫٣٠']) {
    expect(parseTimeOfDay(typed)).toBe('04:30');
  }
  expect(['0:00', '2359'].map(parseTimeOfDay)).toEqual(['00:00', '23:59']);
  for (const typed of ['', '4', '43', '4:3', '24:00', '12:60', '-4:30', '4:30 م']) {
    expect(parseTimeOfDay(typed)).toBeUndefined();
  }
});
