import fc from 'fast-check';

import { fitNote, joinNotes, NOTE_LIMIT, noteLength } from '../note';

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
  ['تعريف', 'تعريف التوكل', 'تعريف التوكل'],
  ['يجوز', 'لا يجوز', 'لا يجوز\n—\nيجوز'],
])('«%s» and «%s» merge without loss or repetition', (a, b, merged) => {
  expect(joinNotes(a, b)).toBe(merged);
});

test('merging drops no note, and neither order nor repetition changes the result', () => {
  const note = characters(5).map((parts) => parts.join(''));
  fc.assert(
    fc.property(note, note, note, (a, b, c) => {
      const all = joinNotes(joinNotes(a, b), c);
      for (const one of [a, b, c]) expect(all).toContain(one.trim());
      expect(joinNotes(joinNotes(c, a), b)).toBe(all);
      expect(joinNotes(all, b)).toBe(all);
    }),
    { numRuns: 500 },
  );
});
