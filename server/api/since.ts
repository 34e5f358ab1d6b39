import { z } from 'zod';

const isoTime = z.union([z.iso.datetime({ offset: true }), z.iso.date()]);
const BEFORE_EVERYTHING = new Date(0).toISOString();

/**
 * The latest change at or before `since`. Asking from there gives the same items, so any number
 * of different values share a few cached replies. Undefined if `since` is not an ISO time.
 */
export function roundDownSince(since: unknown, changeStamps: string[]): string | undefined {
  if (typeof since !== 'string') return undefined;
  // An offset's "+" arrives as a space unless the client escaped it.
  const iso = since.replace(/ (?=\d\d:\d\d$)/, '+');
  if (!isoTime.safeParse(iso).success) return undefined;
  const time = Date.parse(iso);
  return changeStamps.findLast((stamp) => Date.parse(stamp) <= time) ?? BEFORE_EVERYTHING;
}
