import fc from 'fast-check';

import { caretAfterCut, fitNote, joinNotes, NOTE_LIMIT, noteLength } from '../note';

const FAMILY = '👨‍👩‍👧';
const CHARACTERS = ['ب', 'بَّ', 'لٌ', ' ', '\n', 'a', FAMILY, '👍🏽', '❤️'];
const characters = (maxLength: number) =>
  fc.array(fc.constantFrom(...CHARACTERS), { maxLength, size: 'max' });

// Hermes has none.
beforeAll(() => void Reflect.deleteProperty(Intl, 'Segmenter'));

test('a letter with its harakat counts once, and so does an emoji', () => {
  expect(noteLength('التَّوَكُّلُ')).toBe(6);
  expect(noteLength(`${FAMILY}🇸🇦`)).toBe(2);
});

test('the last character that fits keeps its harakat, and an emoji is whole or absent', () => {
  const start = 'ا'.repeat(199);
  expect(fitNote(start, `${start}بَّت`)).toBe(`${start}بَّ`);
  expect(fitNote(start, `${start}${FAMILY}${FAMILY}`)).toBe(start + FAMILY);
  expect(fitNote(`${start}ب`, `${start}بَ`)).toBe(`${start}بَ`);
});

test('an insertion anywhere is cut between characters, and takes nothing that was there', () => {
  fc.assert(
    fc.property(characters(130), characters(260), characters(130), (head, added, tail) => {
      const fitted = fitNote([...head, ...tail].join(''), [...head, ...added, ...tail].join(''));
      const room = Math.max(0, NOTE_LIMIT - head.length - tail.length);
      expect(noteLength(fitted)).toBe(head.length + Math.min(room, added.length) + tail.length);
      const wholeCharacters = new RegExp(`^(${CHARACTERS.join('|')})*$`, 'u');
      expect(fitted).toMatch(wholeCharacters);
      if (room === 0) expect(fitted).toBe([...head, ...tail].join(''));
    }),
  );
});

test('a paste in the middle of a note leaves its end alone', () => {
  expect(fitNote('أول آخر', `أول ${'س'.repeat(500)}آخر`)).toBe(`أول ${'س'.repeat(193)}آخر`);
});

test('a merged note over the limit can be corrected and shortened, but not lengthened', () => {
  const long = 'ب'.repeat(300);
  expect(fitNote(long, `ت${long.slice(1)}`)).toBe(`ت${long.slice(1)}`);
  expect(fitNote(long, long.slice(1))).toBe(long.slice(1));
  expect(fitNote(long, `${long}ت`)).toBe(long);
});

test.each([
  ['', 'فائدة', 'فائدة'],
  ['فائدة', 'فائدة ', 'فائدة'],
  ['حديث 1', 'حديث 12', 'حديث 1\n—\nحديث 12'],
  ['حديث 12', 'حديث 1', 'حديث 12\n—\nحديث 1'],
  ['يجوز', 'لا يجوز', 'يجوز\n—\nلا يجوز'],
  ['ثانيًا\n—\nأولًا', 'أولًا\n—\nآخرًا', 'ثانيًا\n—\nأولًا\n—\nآخرًا'],
])('«%s» and «%s» merge without loss, repetition or reordering', (a, b, merged) => {
  expect(joinNotes(a, b)).toBe(merged);
});

test('each merged note is a whole part of the result, in order, however often it is merged', () => {
  const note = characters(5).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(note, { minLength: 1, maxLength: 5 }), (notes) => {
      const all = notes.reduce(joinNotes);
      const distinct = [...new Set(notes.map((one) => one.trim()))].filter(Boolean);
      expect(all.trim()).toBe(distinct.join('\n—\n'));
      expect(notes.reduce(joinNotes, all)).toBe(all);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['another letter', 'ت', 50, 50],
  ['another letter, with the caret unknown', 'ت', 200, 50],
  ['the same letter', 'ب', 50, 50],
])('typing %s in the middle of a full note leaves the caret there', (_, typed, known, caret) => {
  const full = 'ب'.repeat(200);
  expect(caretAfterCut(full, full.slice(0, 50) + typed + full.slice(50), known)).toBe(caret);
});

test('after a paste that was cut, the caret follows what fitted', () => {
  expect(caretAfterCut('أول آخر', `أول ${'س'.repeat(500)}آخر`, 4)).toBe(197);
});
