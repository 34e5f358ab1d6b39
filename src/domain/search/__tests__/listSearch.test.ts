import fc from 'fast-check';

import { listSearch } from '../listSearch';
import { snippetOf } from '../snippet';

const search = (query: string, ...texts: string[]) => listSearch(texts, (text) => text)(query);
const marked = (query: string, ...texts: string[]) =>
  search(query, ...texts)?.map(({ item, match }) =>
    snippetOf(item, match)
      .map((run, n) => (n % 2 ? `[${run}]` : run))
      .join(''),
  );

test.each([
  ['الصبر', 'لا بد [للصبر] من نية'],
  ['الصبر', '[صبرٌ] جميل'],
  ['بالعلم', 'زاد [علمه]'],
  ['الصلاة', 'أتم [صلاته]'],
  ['الحج', 'من [حجّ] البيت'],
  ['المعلمون', 'حق [المعلمين]'],
  ['الحمد الله', '[الحمد لله]'],
  ['ابي هريرة', 'قال [أبو هريرة]'],
  ['ذو النورين', 'عن [ذي النورين]'],
  ['عمر ابن الخطاب', '[عمر بن الخطاب]'],
  ['الشرك الخوف', 'باب [الخوف] من [الشرك]'],
  ['شرح توح', '[شرح] كتاب [التوحيد]'],
  ['عبدالرح', 'عن [عبد الرحمن]'],
  ['رحمة الله', 'إن [رَحۡمَتَ ٱللَّهِ] قريب'],
])('%s finds %s', (query, expected) => {
  expect(marked(query, expected.replace(/[[\]]/g, ''))).toEqual([expected]);
});

test.each([
  ['الله', 'قال له'],
  ['الحج', 'حجر'],
  ['الاسم', 'اسمع'],
  ['ابي هريرة', 'أبيات هريرة'],
  ['علم علم', 'علم نافع'],
  ['الصبر', 'الضبر'],
])('%s does not find %s', (query, text) => expect(search(query, text)).toEqual([]));

test('the exact order comes first, then other forms, then words that stand apart', () => {
  const texts = ['باب الخوف من الشرك', 'شرك خوف', 'والشرك الخوف', 'الشرك: الخوف'];
  expect(search('الشرك الخوف', ...texts)?.map(({ item, match }) => [item, match.exact])).toEqual([
    [texts[3], true],
    [texts[2], true],
    [texts[1], false],
    [texts[0], false],
  ]);
});

test('a query of marks and punctuation is no query', () => {
  expect(search(' َ .* ', 'نَص')).toBeUndefined();
});

test('a long text is cut between words', () => {
  const filler = 'كلمات '.repeat(40);
  expect(marked('هدف', `${filler}هدف ${filler}`)?.[0]).toMatch(
    /^…(كلمات ){4,7}\[هدف\]( كلمات){8,12}…$/,
  );
});

test('any query is text, never a pattern, and finds itself', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const found = search(query, query);
      if (found) expect(found).toMatchObject([{ match: { exact: true } }]);
    }),
    { numRuns: 500 },
  );
});
