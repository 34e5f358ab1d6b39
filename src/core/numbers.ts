import { toWesternDigits } from './text/fold';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export const toTenth = (value: number) => Math.round(value * 10) / 10;

/** Rounded down, so that 100 means all of it. Nothing out of nothing is 0. */
export function percentOf(part: number, whole: number): number {
  return whole > 0 ? Math.floor((part * 100) / whole) : 0;
}

/** A whole number as typed or linked, in any of the three digit sets. */
export function parseWholeNumber(text: string): number | undefined {
  const digits = toWesternDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}
