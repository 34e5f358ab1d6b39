const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

type ZoneReader = () => string | undefined;

let device: { readZone: ZoneReader; zoneAtLaunch?: string } | undefined;
const formats = new Map<string, Intl.DateTimeFormat>();

/**
 * For an engine whose `Date` keeps the time zone that the app started in, as Hermes does. Local
 * time then follows `readZone`, so take it from this module and not from `Date` or dayjs.
 */
export function followDeviceZone(readZone: ZoneReader): void {
  device = { readZone, zoneAtLaunch: readZone() };
}

/** Such as `Asia/Riyadh`. */
export function timeZoneName(): string {
  return device?.readZone() ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function offsetIn(timeZone: string, instant: number): number {
  const fields = { day: 'numeric', hour: '2-digit', minute: '2-digit', hour12: false } as const;
  const format = formats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  formats.set(timeZone, format);
  const [day, hour = NaN, minute = NaN] = format.format(instant).match(/\d+/g)?.map(Number) ?? [];
  const utc = new Date(instant);
  // Some engines call the first hour of the day 24.
  const ahead = ((hour % 24) - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes();
  return day === utc.getUTCDate() ? ahead : ahead - Math.sign(ahead) * 24 * 60;
}

/** The minutes by which the learner's clock is ahead of UTC at that instant. */
export function utcOffsetMin(instant: number): number {
  const zone = device?.readZone();
  const byDate = 0 - new Date(instant).getTimezoneOffset();
  if (zone === undefined || zone === device?.zoneAtLaunch) return byDate;
  try {
    const offset = offsetIn(zone, instant);
    return Number.isNaN(offset) ? byDate : offset;
  } catch {
    // A zone that the engine does not know.
    return byDate;
  }
}

/** YYYY-MM-DDTHH:mm on the learner's clock. */
export function wallClock(instant: number): string {
  return new Date(instant + utcOffsetMin(instant) * MINUTE_MS).toISOString().slice(0, 16);
}

/**
 * When the learner's clock shows `time` (HH:mm) on `date`. A time that daylight saving skips comes
 * an hour later; one that it repeats, the first time.
 */
export function instantAt(date: string, time: string): number {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const byOffsetAt = (instant: number) => asUtc - utcOffsetMin(instant) * MINUTE_MS;
  const [before, after] = [byOffsetAt(asUtc - DAY_MS), byOffsetAt(asUtc + DAY_MS)];
  return [before, after].find((instant) => byOffsetAt(instant) === instant) ?? before;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Sunday is 0. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
