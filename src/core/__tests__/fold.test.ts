import fc from 'fast-check';

import { foldArabic } from '../text/fold';

test.each([
  ['التَّوَكُّل', 'التوكل'],
  ['إيمان أ آ ٱ', 'ايمان ا ا ا'],
  ['الصــلاة', 'الصلاه'],
  ['على', 'علي'],
  ['ﺍﻟﺨﻄﻮﻁ ﻻ', 'الخطوط لا'],
  ['\u200f درس\n١٢ ', 'درس 12'],
])('%s folds to %s', (text, folded) => {
  expect(foldArabic(text)).toBe(folded);
});

test('harakat and the way that a hamza is stored make no difference', () => {
  const letter = fc.constantFrom(...'اأإآبتةىيؤئلمن');
  const harakah = fc.constantFrom('', ...'\u064b\u064e\u064f\u0650\u0651\u0652\u0640');
  fc.assert(
    fc.property(fc.array(fc.tuple(letter, harakah)), (letters) => {
      const folded = foldArabic(letters.map(([bare]) => bare).join(''));
      const vocalised = letters.flat().join('');
      expect(foldArabic(vocalised)).toBe(folded);
      expect(foldArabic(vocalised.normalize('NFD'))).toBe(folded);
      expect(foldArabic(folded)).toBe(folded);
    }),
  );
});
