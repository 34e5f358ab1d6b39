import { gregorianToHijri } from '@tabby_ai/hijri-converter';

/** The years that Umm al-Qura's tables cover whole. A device's clock may be set to any other. */
const YEARS = { first: 1925, last: 2076 };

/** The Umm al-Qura date of a local day. Its month counts from 1. */
export function hijriDate(day: Date): { year: number; month: number; day: number } | undefined {
  const year = day.getFullYear();
  if (year < YEARS.first || year > YEARS.last) return undefined;
  return gregorianToHijri({ year, month: day.getMonth() + 1, day: day.getDate() });
}
