import fc from 'fast-check';

import { counted } from '../format/count';
import { formatSize } from '../format/size';
import { formatClock, formatDate, formatLength } from '../format/time';
import { parseWholeNumber, percentOf } from '../numbers';
import { nouns } from '../strings/nouns';

test('a noun agrees with its number', () => {
  expect([0, 1, 2, 3, 11, 100, 103].map((n) => counted(n, nouns.lesson))).toEqual([
    'لا دروس',
    'درس واحد',
    'درسان',
    '3 دروس',
    '11 درسًا',
    '100 درس',
    '103 دروس',
  ]);
  expect(counted(2, nouns.lesson, 'oblique')).toBe('درسين');
});

test('a clock reads back as the second that it shows', () => {
  expect([0, 272.9, 3600, 36_061].map(formatClock)).toEqual([
    '0:00',
    '4:32',
    '1:00:00',
    '10:01:01',
  ]);
  fc.assert(
    fc.property(fc.nat(400_000), (seconds) => {
      const parts = formatClock(seconds).split(':').map(Number);
      expect(parts.reduce((sum, part) => sum * 60 + part)).toBe(seconds);
    }),
  );
});

test('lengths, sizes and dates are put in words', () => {
  expect([40, 600, 3590, 7200, 26_400].map(formatLength)).toEqual([
    '40 ثانية',
    '10 دقائق',
    'ساعة',
    'ساعتان',
    '7 ساعات و20 دقيقة',
  ]);
  expect([1, 999_500, 3_440_000, 2e9].map(formatSize)).toEqual([
    '1 كيلوبايت',
    '1 ميغابايت',
    '3.4 ميغابايت',
    '2 غيغابايت',
  ]);
  expect(formatDate(new Date(2027, 0, 6))).toBe('6 يناير 2027');
});

test('a whole number is read in any of the three digit sets, and nothing else is', () => {
  fc.assert(
    fc.property(fc.nat(999_999), fc.constantFrom(0x30, 0x660, 0x6f0), (value, zero) => {
      const typed = String(value).replace(/\d/g, (d) => String.fromCharCode(zero + Number(d)));
      expect(parseWholeNumber(` ${typed} `)).toBe(value);
    }),
  );
  for (const text of ['', '-1', '1.5', '1e3', '12a', '9'.repeat(30)]) {
    expect(parseWholeNumber(text)).toBeUndefined();
  }
});

test('a share is 100 only when it is all', () => {
  expect(percentOf(0, 0)).toBe(0);
  expect(percentOf(29, 100)).toBe(29);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), fc.nat(50_000), (whole, part) => {
      const done = Math.min(part, whole);
      expect(percentOf(done, whole) === 100).toBe(done === whole);
    }),
  );
});
