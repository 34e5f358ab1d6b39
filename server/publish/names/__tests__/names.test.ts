import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { foldArabic } from '@/core/text/fold';

import { ordinalsToDigits } from '../ordinals';
import { parseName, splitExtension, tidyName, titleOf } from '../parseName';
import { sortByName } from '../sortByName';

const SEEDED = { seed: 1445, numRuns: 300 };
const sorted = (names: string[]) =>
  sortByName(names.map((name) => ({ name }))).map((it) => it.name);

test('a leading number is not part of the title, unless it begins a date', () => {
  const titles = {
    '01 مقدمة': 'مقدمة',
    '01-مقدمة': 'مقدمة',
    '01_مقدمة': 'مقدمة',
    '1. مقدمة': 'مقدمة',
    '1) مقدمة': 'مقدمة',
    '(1) مقدمة': 'مقدمة',
    '001 - مقدمة': 'مقدمة',
    '٠٢ مقدمة': 'مقدمة',
    '۰۲ مقدمة': 'مقدمة',
    '01 40 حديثًا': '40 حديثًا',
    '01 1445-03-12': '1445-03-12',
    '5.2 غزوة أحد': 'غزوة أحد',
    '1500 حديث': 'حديث',
    '007': 'الدرس 7',
    '١٢': 'الدرس 12',
    '3 -': 'الدرس 3',
    '0': 'الدرس 0',
  };
  for (const [name, title] of Object.entries(titles)) assert.equal(titleOf(name, 'الدرس'), title);
  const whole = ['1445-03-12 خطبة', '١٤٤٥-٠٣-١٢', '12-3-1445 خطبة', '2024.01.05', '20240105 خطبة'];
  for (const name of [...whole, '01أ مقدمة', 'شرح 12', '-i "درس"']) {
    assert.equal(titleOf(name, 'الدرس'), name);
  }
});

test('an extension is found in any case, and a dot in a title is none', () => {
  assert.deepEqual(splitExtension('1. درس .MP3'), { stem: '1. درس', extension: 'mp3' });
  assert.deepEqual(splitExtension('002.m4a.mp3.mp3'), { stem: '002', extension: 'mp3' });
  assert.deepEqual(splitExtension('a.b.3gp'), { stem: 'a.b', extension: '3gp' });
  assert.deepEqual(splitExtension('1445.03.12'), { stem: '1445.03.12', extension: '' });
  assert.deepEqual(splitExtension('1.درس'), { stem: '1.درس', extension: '' });
});

test('decomposed letters, direction marks and odd spaces give the clean name', () => {
  const untidy = `\u200F01\u200E\u00A0 ${'أصول الإيمان'.normalize('NFD')}\u202C `;
  assert.equal(tidyName(untidy), '01 أصول الإيمان');
});

test('ordinal words become their numbers', () => {
  const ordinals = {
    الأولى: 1,
    الثانية: 2,
    العَاشِر: 10,
    'الحادي عشر': 11,
    'الثانية عشرة': 12,
    العشرون: 20,
    'الحادي والعشرون': 21,
    'الخامس و الثلاثين': 35,
    الثمانون: 80,
    المائة: 100,
    'الثالث عشر بعد المئة': 113,
    'التاسع والتسعون بعد المائتين': 299,
    'الأول بعد الثلاثمائة': 301,
  };
  for (const [words, value] of Object.entries(ordinals)) {
    assert.equal(ordinalsToDigits(foldArabic(`الدرس ${words} منه`)), `الدرس ${value} منه`);
  }
  for (const words of ['ربيع الأول', 'الأولياء', 'الأصول الثلاثة', 'الأربعون النووية']) {
    assert.equal(ordinalsToDigits(foldArabic(words)), foldArabic(words));
  }
});

const ORDERS = {
  'leading numbers': ['1 ي', '٢ و', '03-ه', '10 ب', '100 أ', 'بلا رقم'],
  'numbers with parts': ['5 ي', '5.1 و', '5.2 ه', '5.10 ب', '6 أ'],
  'bare numbers': ['1', '2', '010', '11'],
  'parts of a lesson': ['01 شرح', '01أ شرح', '01ب شرح', '02 شرح', '10أ شرح'],
  'numbers anywhere': ['شرح 1', 'شرح ٢', 'شرح 12', 'شرح 100'],
  'one series under different words': ['معنى التوحيد (1)', 'أنواع الشرك (2)', 'الدعاء (10)'],
  'two series': ['شرح الأصول 1', 'شرح الأصول 2', 'شرح الأصول 10', 'شرح القواعد 1', 'شرح القواعد 2'],
  dates: ['1444-12-29 ي', '1445-3-2 ب', '1445-03-12 ج', '1445-10-01 أ'],
  'dates with the year last': ['خطبة 29-12-1444', 'خطبة 2-1-1445', 'خطبة 1-2-1445'],
  ordinals: [
    'الدرس الأول',
    'الدرس الثاني',
    'الدرس 3',
    'الدرس التاسع',
    'الدرس العاشر',
    'الدرس الحادي عشر',
    'الدرس العشرون',
    'الدرس الحادي والعشرون',
  ],
  'bare ordinals': ['الأول', 'الثاني', 'الثالث', 'العاشر', 'الحادي والعشرون'],
  'ordinals with underscores': ['المجلس_الثاني', 'المجلس_العاشر', 'المجلس_الحادي_عشر'],
  'an opening and a closing': ['مقدمة', 'المجلس الأول', 'المجلس الثاني', 'أسئلة', 'الخاتمة'],
  words: ['آداب', 'بر الوالدين', 'صلة الرحم', 'يوم الجمعة'],
};

for (const [kind, names] of Object.entries(ORDERS)) {
  test(`sorts ${kind} as a person would`, () => {
    const shuffled = fc.shuffledSubarray(names, { minLength: names.length });
    const property = fc.property(shuffled, (given) => assert.deepEqual(sorted(given), names));
    fc.assert(property, { ...SEEDED, numRuns: 20 });
  });
}

const pieces = fc.constantFrom(
  ...'0 1 12 ٣ ۴ 1445 ² - _ . ) ( " أ درس الأول عشر و العشرون بعد المئة \u0654 \u200F'.split(' '),
  ' ',
);
const anyName = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' }));

test('any name gives a title that ends as the name does', () => {
  const property = fc.property(anyName.map(tidyName), (name) => {
    assert.equal(tidyName(name), name);
    assert.ok(name.endsWith(parseName(name).title));
    assert.notEqual(titleOf(name, 'الدرس').trim(), '');
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});

test('any names sort the same, in whatever order the disk lists them', () => {
  const property = fc.property(fc.array(anyName.map(tidyName)), (names) => {
    assert.deepEqual(sorted(names), sorted([...names].reverse()));
    assert.deepEqual(sorted(names).sort(), [...names].sort());
  });
  fc.assert(property, SEEDED);
});

test('leading numbers decide the order, whatever follows them', () => {
  const entry = fc.tuple(fc.nat(1200), fc.constantFrom(' ', '-', '_', '. ', ') '), anyName);
  const property = fc.property(fc.uniqueArray(entry, { selector: ([n]) => n }), (entries) => {
    const named = entries.map(([n, gap, rest]) => ({ n, name: tidyName(`${n}${gap}د${rest}`) }));
    const numbers = sortByName(named).map(({ n }) => n);
    assert.deepEqual(
      numbers,
      [...numbers].sort((a, b) => a - b),
    );
  });
  fc.assert(property, SEEDED);
});
