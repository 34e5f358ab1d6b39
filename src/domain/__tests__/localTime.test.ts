import dayjs from 'dayjs';
import fc from 'fast-check';

import { AWKWARD_ZONES, setTimeZone } from '@test/support/timeZone';

import { followDeviceZone, instantAt, utcOffsetMin, wallClock } from '../localTime';

/** The app starts in Cairo, and its `Date` stays there. */
function travelTo(zone: string) {
  setTimeZone('Africa/Cairo');
  let current = 'Africa/Cairo';
  followDeviceZone(() => current);
  current = zone;
}

test.each([
  ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
  ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
  ['America/Havana', '2027-03-14', '00:00', '2027-03-14T05:00Z'],
  ['Pacific/Kiritimati', '2027-01-01', '00:10', '2026-12-31T10:10Z'],
  ['Not/A_Zone', '2027-01-06', '05:00', '2027-01-06T03:00Z'],
])('after a flight to %s, %s %s is %s', (zone, date, time, instant) => {
  travelTo(zone);
  expect(instantAt(date, time)).toBe(Date.parse(instant));
});

test('after a flight, local time is what `Date` gives in an app that started there', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...AWKWARD_ZONES, 'UTC'), instants, (zone, instant) => {
      setTimeZone(zone);
      const shown = dayjs(instant).format('YYYY-MM-DDTHH:mm');
      const expected = [0 - new Date(instant).getTimezoneOffset(), shown, +new Date(shown)];
      travelTo(zone);
      const [date, time] = shown.split('T');
      expect([utcOffsetMin(instant), wallClock(instant), instantAt(date, time)]).toEqual(expected);
    }),
    { numRuns: 300 },
  );
});
