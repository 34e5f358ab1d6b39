import fc from 'fast-check';

import { foldArabic } from '@/core/text/fold';

import { bookOutlineSchema, bookTextSchema } from '../../bookFiles';
import { createBookSearch } from '../bookSearch';

type Page = string | { layer?: string; ocr?: string };

const bookOf = (...pages: Page[]) =>
  createBookSearch({
    v: 1,
    ocr: true,
    pages: pages.map((page) => ({
      layer: '',
      ocr: '',
      ...(typeof page === 'string' ? { layer: page } : page),
    })),
  });
const pagesWith = (query: string, ...pages: Page[]) =>
  bookOf(...pages)
    .find(query)
    .map((hit) => hit.page);
const snippet = (query: string, ...pages: Page[]) => {
  const [hit] = bookOf(...pages).find(query);
  return hit && `${hit.before}[${hit.match}]${hit.after}`;
};
const reversed = (text: string) => [...text].reverse().join('');

describe('spelling', () => {
  test.each([
    ['قبور', 'زيارة القبور سنة', 'زيارة [القبور] سنة'],
    ['العلم', 'طَلَبُ الْعِلْمِ', 'طَلَبُ [الْعِلْمِ]'],
    ['العِلْمُ', 'طلب العـــلم', 'طلب [العـــلم]'],
    ['الايمان', 'أصول ٱلإيمان', 'أصول [ٱلإيمان]'],
    ['فتوي', 'هذه فتوى', 'هذه [فتوى]'],
    ['الصلاه', 'باب الصلاة.', 'باب [الصلاة].'],
    ['الخطوط', 'اﻧﻮاع اﳋﻄﻮط اﻟﻌﺮﺑﻴﺔ', 'انواع [الخطوط] العربية'],
    ['1445', 'سنة ١٤٤٥', 'سنة [١٤٤٥]'],
    ['hadith', 'On ḤADĪTH', 'On [ḤADĪTH]'],
    ['طلب العلم', 'في طلب\n\u202Bالعلم\u202C', 'في [طلب العلم]'],
    ['«قال نعم»', 'ثم قال: نعم', 'ثم [قال: نعم]'],
    ['عبدالله', 'عن عبد الله قال', 'عن [عبد الله] قال'],
    ['عبد الله', 'عن عبدالله قال', 'عن [عبدالله] قال'],
    ['اختيارية', 'الخصائص الاختيار ية', 'الخصائص [الاختيار ية]'],
    ['علم', 'في ال َع ِل ُم نور', 'في ال [َع ِل ُم] نور'],
    ['ﷺ', 'النبي ﷺ في السيرة', 'النبي [صلى الله عليه وسلم] في السيرة'],
    ['صلى الله عليه وسلم', 'النبي ﷺ في السيرة', 'النبي [صلى الله عليه وسلم] في السيرة'],
  ])('finds %s in %s', (query, page, expected) => expect(snippet(query, page)).toBe(expected));

  test.each([
    ['قبور', 'يعقب ورد'],
    ['لمن', 'كل من حضر'],
    ['العذر', 'إلا لعذر'],
    ['كتابه', 'الكتاب هو'],
    ['من هم', 'منهما'],
    ['سلام', 'لا أعرف الأستاذ سالم'],
    ['ملعلا', 'طلب العلم فريضة'],
    ['حبر', 'ربح'],
    ['.*', 'نص (فيه) أقواس'],
    ['  َ ', 'نَص'],
  ])('does not find %s in %s', (query, page) => expect(pagesWith(query, page)).toEqual([]));
});

describe('swapped lam-alef', () => {
  const swapped = 'رأي الفالسفة في اإلنسان';

  test('is found, and shown the right way round', () => {
    expect(snippet('الفلاسفة', swapped)).toBe('رأي [الفلاسفة] في الإنسان');
    expect(snippet('الإسلام', 'أركان اإلسالم')).toBe('أركان [الإسلام]');
    expect(snippet('لا إله إلا الله', 'قول ال إله إال اهلل')).toBe('قول [لا إله إلا الله]');
    expect(snippet('الحمد لله', 'الحمد هلل، واهلل أعلم')).toBe('[الحمد لله]، والله أعلم');
  });

  test('is assumed of a short page in such a book, but not of a sound one', () => {
    expect(pagesWith('الصلاة', swapped, 'باب الصالة', 'لا تدخل الصالة')).toEqual([2]);
  });

  test('does not take the article for it', () => {
    const pages = [
      `${swapped} والكون عبر الزمن كالماء أعمال الرجال`,
      `${swapped} كالمه الزم وال شك عمال رجال`,
    ];
    for (const query of ['لازم', 'كلام', 'ولا', 'عملا', 'رجلا'])
      expect(pagesWith(query, ...pages)).toEqual([2]);
  });

  test('lets OCR tell two words apart, and give the snippet', () => {
    const layer = `${swapped} سالم`;
    const pages = [
      { layer, ocr: 'الإنسان سلام' },
      { layer, ocr: 'الإنسان سالم' },
    ];
    expect(pagesWith('سلام', ...pages)).toEqual([1]);
    expect(pagesWith('سالم', ...pages)).toEqual([2]);
    expect(bookOf(...pages).find('سلام')[0]).toMatchObject({ before: 'الإنسان ', fromOcr: true });
  });
});

describe('reversed text', () => {
  const line = 'بدأت الدراسة في المدينة سنة 1445 بقراءة الكتاب.';

  test.each([
    ['lines', reversed(line).replace('5441', '1445')],
    ['words', line.replace(/[^\s\d]+/g, reversed)],
  ])('is turned round where its %s are reversed', (_, page) => {
    expect(snippet('في المدينة', page)).toBe(line.replace('في المدينة', '[$&]'));
  });

  test('is found as a whole word where the page is too short to tell', () => {
    expect(snippet('حبيبي', 'habibi يبيبَح')).toBe('[حَبيبي]');
    expect(snippet('حبيبي', '\u202B\u202A habibi\u202Cيبيبَح\u202C')).toBe('[حَبيبي]');
  });

  test('is not suspected of words that end as it does', () => {
    expect(pagesWith('قليلا', 'كان عملا قليلا مقبولا جميلا طويلا')).toEqual([1]);
  });
});

describe('results', () => {
  test('list each page once, from the sound layer before OCR', () => {
    const hits = bookOf({ layer: 'علم وعلم', ocr: 'علم' }, 'أدب', { ocr: 'علم' }).find('علم');
    expect(hits).toMatchObject([
      { page: 1, fromOcr: false },
      { page: 3, fromOcr: true },
    ]);
  });

  test('cut a long page between words', () => {
    const filler = 'كلمات '.repeat(40);
    expect(snippet('هدف', `${filler}هدف ${filler}`)).toMatch(
      /^…(كلمات ){4,7}\[هدف\]( كلمات){8,12}…$/,
    );
  });

  test.each([
    [['نص', '12'], 'layer', 1],
    [[{ layer: '1', ocr: 'نص' }], 'ocr', 0],
    [['نص', { ocr: 'نص' }, ''], 'both', 1],
    [['', ' '], 'none', 2],
  ])('come with what was searched: %j', (pages, source, pagesWithoutText) => {
    expect(bookOf(...pages).coverage).toEqual({ source, pagesWithoutText });
  });
});

describe('properties', () => {
  const textOf = (letters: string, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength, size: 'max' });

  test('what was typed earlier never changes the results', () => {
    const page = fc.record({ layer: textOf('اللاإمة َ', 20), ocr: textOf('الم ', 8) });
    fc.assert(
      fc.property(fc.array(page), fc.array(textOf('الم ', 6)), (pages, queries) => {
        const typing = bookOf(...pages);
        for (const query of queries.flatMap((text) =>
          [...text].map((_, n) => text.slice(0, n + 1)),
        )) {
          expect(typing.find(query)).toEqual(bookOf(...pages).find(query));
        }
      }),
    );
  });

  test('in sound text, every page that holds the folded word is found', () => {
    const word = textOf('بتمنأإئؤيَِّـ', 6);
    fc.assert(
      fc.property(fc.array(fc.array(word)), textOf('بتمايو', 2), (words, query) => {
        const pages = words.map((page) => page.join(' '));
        const holding = pages.flatMap((page, n) =>
          foldArabic(page).includes(query) ? [n + 1] : [],
        );
        expect(pagesWith(query, ...pages)).toEqual(expect.arrayContaining(holding));
      }),
    );
  });

  test('any query is text, never a pattern', () => {
    const anything = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anything, anything, (query, page) => {
        for (const hit of bookOf(page, query).find(query)) expect(hit.match).not.toBe('');
      }),
      { numRuns: 500 },
    );
  });
});

test('files of version 1 still open', () => {
  const text = bookTextSchema.parse(require('./fixtures/text.v1.json'));
  expect(createBookSearch(text).find('المذاكرة')).toMatchObject([{ page: 2, fromOcr: true }]);
  const outline = require('./fixtures/outline.v1.json');
  expect(bookOutlineSchema.parse(outline)).toEqual(outline);
});
