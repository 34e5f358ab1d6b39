import fc from 'fast-check';

import { spell, wordRanges } from '../text/spelling';

const pairs = (list: string) => list.split('،').map((pair) => pair.trim().split(' = '));

describe.each([
  [
    'an alef written as a mark',
    'الكتاب = ٱلۡكِتَٰبُ، العالمين = ٱلۡعَٰلَمِينَ، السماوات = ٱلسَّمَٰوَٰتِ، أمواتا = أَمۡوَٰتٗا، الصالحات = ٱلصَّٰلِحَٰتِ، أدراك = أَدۡرَىٰكَ، التوراة = ٱلتَّوۡرَىٰةَ، صلوات = صَلَوَٰتٞ',
  ],
  [
    'an alef that nobody writes',
    'الرحمن = ٱلرَّحۡمَٰنِ، الرحمن = الرحمان، هذا = هَٰذَا، بهذه = بِهَٰذِهِۦ، كذلك = كَذَٰلِكَ، ولكن = وَلَٰكِنَّ، إله = إِلَٰهَ، وإلهكم = وَإِلَٰهُكُمۡ، الله = اللّٰه، لله = لِلّٰهِ، أولئك = أُوْلَٰٓئِكَ، هؤلاء = هَٰٓؤُلَآءِ، موسى = مُوسَىٰٓ، على = عَلٰى، السموات = السماوات، إسحق = إِسۡحَٰقَ',
  ],
  [
    'a waw for an alef',
    'الصلاة = ٱلصَّلَوٰةَ، الزكاة = ٱلزَّكَوٰةَ، الحياه = ٱلۡحَيَوٰةِ، الربا = ٱلرِّبَوٰاْ، بالغداة = بِٱلۡغَدَوٰةِ، الصلاة = الصلوة، الصلاة = الصَّلٰوةَ',
  ],
  ['an open ta', 'رحمة الله = رَحۡمَتَ ٱللَّهِ، بنعمه = بِنِعۡمَتِ، امرأة = ٱمۡرَأَتُ، لسنة = لِسُنَّتِ'],
  [
    'small letters',
    'إبراهيم = إِبۡرَٰهِـۧمَ، النبيين = ٱلنَّبِيِّـۧنَ، يحيي = يُحۡيِۦ، له = لَهُۥ، داوود = دَاوُۥدَ، والليل = وَٱلَّيۡلِ',
  ],
  [
    'the seat of a hamza',
    'مسألة = مسئلة، المساله = المسئلة، يسألونك = يَسۡـَٔلُونَكَ، النشأة = النشئة، مسؤول = مسئول، رؤوف = رَءُوفٞ، يقرأون = يقرؤون، شيء = شئ، شيئا = شَيۡـٔٗا، مئة = مائة، هيئة = هيأة، آمنوا = ءَامَنُواْ، القرآن = ٱلۡقُرۡءَانُ، بآياتنا = بِـَٔايَٰتِنَا، الآخرة = ٱلۡأٓخِرَةِ، إسرائيل = إِسۡرَٰٓءِيلَ، الرؤيا = ٱلرُّءۡيَا، أرأيت = أَرَءَيۡتَ، الأفئدة = ٱلۡأَفۡـِٔدَةَ، المومن = المؤمن، فايده = فائدة',
  ],
  [
    'keyboards and fonts',
    'العلم = العـــلم، الخطوط = اﳋﻄﻮط، 1445 = ١٤٤٥، hadith = ḤADĪTH، كريم = کریم، قال نعم = «قال: نعم»، صلى الله عليه وسلم = ﷺ',
  ],
])('%s', (_, list) => {
  test.each(pairs(list))('%s is %s', (typed, written) => expect(spell(written)).toBe(spell(typed)));
});

test.each(pairs('الكتب = ٱلۡكِتَٰبُ، علم = عالم، ماء = ما، سئل = سأل، قالت = قالة، مئات = مات'))(
  '%s is not %s',
  (one, other) => expect(spell(one)).not.toBe(spell(other)),
);

test('each spelled word is found again in its text', () => {
  const unit = fc.constantFrom(...'ابوءئلهىةﷺ1٢a .،\n\u064E\u0670\u0654\u0640\u200F\u06E6ﹰ😀');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit }), fc.string({ unit: 'binary' })), (text) => {
      const words = spell(text).split(' ').filter(Boolean);
      const ranges = wordRanges(text);
      expect(words.join(' ')).toBe(spell(text));
      expect(ranges).toHaveLength(words.length);
      ranges.forEach(({ start, end }, n) =>
        expect(spell(text.slice(start, end)).split(' ')).toContain(words[n]),
      );
    }),
    { numRuns: 500 },
  );
});
