import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and Node hears only of a change to the real one.
const { env } = runInThisContext('process');
const original = env.TZ;

/** Moves the device to a time zone until the test ends. */
export function setTimeZone(zone: string): void {
  env.TZ = zone;
  const hourIn = (timeZone?: string) =>
    new Date(0).toLocaleString('en-GB', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  if (hourIn() !== hourIn(zone)) throw new Error(`Could not move to ${zone}.`);
}

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});

/** Zones with half-hour shifts, changes at midnight, or a place by the date line. */
export const AWKWARD_ZONES = [
  'Africa/Cairo',
  'America/Havana',
  'America/Nuuk',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
