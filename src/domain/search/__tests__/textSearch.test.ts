import { runAtOnce } from '@test/support/runAtOnce';
import fc from 'fast-check';

import { spell } from '@/core/text/spelling';
import { bookSearch, searchOf } from '@test/support/bookSearch';

import { bookBoxesSchema, bookOutlineSchema, bookTextSchema } from '../../reading/bookFiles';
import { hitBoxes } from '../hitBoxes';
import type { SpokenHit } from '../hits';
import { spokenPassages } from '../passages/spokenPassages';
import { runInSlices } from '../steps';

type Page = string | { layer?: string; ocr?: string };

const textOf = (pages: Page[]) => ({
  v: 1 as const,
  ocr: true,
  pages: pages.map((page) => ({
    layer: '',
    ocr: '',
    ...(typeof page === 'string' ? { layer: page } : page),
  })),
});
const hitsOf = (query: string, ...pages: Page[]) => bookSearch({ text: textOf(pages) })(query);
/** A near hit's page is negative. */
const placesOf = (query: string, ...pages: Page[]) =>
  hitsOf(query, ...pages).map(({ page, exact }) => (exact ? page : -page));
const exactPages = (query: string, ...pages: Page[]) =>
  placesOf(query, ...pages).filter((page) => page > 0);
const marked = (runs?: string[]) => runs?.map((run, n) => (n % 2 ? `[${run}]` : run)).join('');
const snippet = (query: string, ...pages: Page[]) => marked(hitsOf(query, ...pages)[0]?.snippet);
const scan = (...pages: string[]) => pages.map((ocr) => ({ ocr }));
const reversed = (text: string) => [...text].reverse().join('');

describe('spelling', () => {
  test.each([
    ['قبور', 'زيارة القبور سنة', 'زيارة [القبور] سنة'],
    ['العلم', 'طَلَبُ الْعِلْمِ', 'طَلَبُ [الْعِلْمِ]'],
    ['العِلْمُ', 'طلب العـــلم', 'طلب [العـــلم]'],
    ['الايمان', 'أصول ٱلإيمان', 'أصول [ٱلإيمان]'],
    ['فتوي', 'هذه فتوى', 'هذه [فتوى]'],
    ['الكتاب', 'ذَٰلِكَ ٱلۡكِتَٰبُ', 'ذَٰلِكَ [ٱلۡكِتَٰبُ]'],
    ['طلب العلم', 'في طلب(12) العلم', 'في [طلب(12) العلم]'],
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
    ['العمر', 'إلا لعمرو'],
    ['كتابه', 'الكتاب هو'],
    ['من هم', 'منهما'],
    ['علم', 'غلم'],
    ['سنة 1445', 'سنة 1446'],
    ['سلام', 'لا أعرف الأستاذ سالم'],
    ['ملعلا', 'طلب العلم فريضة'],
    ['حبر', 'ربح'],
    ['.*', 'نص (فيه) أقواس'],
    ['  َ ', 'نَص'],
  ])('does not find %s in %s', (query, page) => expect(placesOf(query, page)).toEqual([]));
});

describe('near matches', () => {
  const phrase = 'قيد الفائدة في الحاشية';

  test('follow the exact ones, the slips of OCR before plain wrong letters', () => {
    const pages = scan(
      'قيد الكامدة في الحاشية',
      'قبد القائدة في الحاشية',
      phrase,
      'قيد الدرس في الدفتر',
    );
    expect(placesOf(phrase, ...pages)).toEqual([3, -2, -1]);
  });

  test('come from either reading of a page, which is listed once', () => {
    const second = { v: 1 as const, pages: ['قيد الفاندة في الحاشبة', phrase] };
    const hits = bookSearch({ text: textOf(scan('نص آخر', 'قبد الفائدة في الحاشية')), second })(
      phrase,
    );
    expect(hits).toMatchObject([
      { page: 2, exact: true },
      { page: 1, exact: false },
    ]);
  });

  test('include its words in another order, where they stand together', () => {
    const apart = `الخوف ${'كلمات '.repeat(20)} الشرك`;
    expect(placesOf('الشرك الخوف', 'باب الخوف من الشرك', 'الشرك الخوف', apart)).toEqual([2, -1]);
    const pages = ['فضل التوكل على الله.', 'التوكل باب من أبواب معرفة الله'];
    expect(placesOf('الله التوكل', ...pages)).toEqual([-1]);
  });

  test.each([
    ['قيد الفائدة في الحاشية', 'وقبد القائدةء في الحاشية'],
    ['مراجعة المحفوظ كل أسبوع', 'مراجعة الحفوظ كل أسوع'],
    ['المذاكرة', 'المداكرة'],
    ['قال ابن مسعود للطالب', 'قال ابن مسعود للطاب'],
  ])('find %s misread as %s', (query, page) =>
    expect(placesOf(query, ...scan(page))).toEqual([-1]),
  );

  test.each([
    ['عن سعيد قال قال', 'عن خالد قال قال'],
    ['مليكة قال قال رسول', 'أبي هريرة قال قال رسول الله'],
    ['عبد الله بن صفوان', 'عن عبدالله بن صالح'],
    ['علي بن أحمد بن', 'قال علي بن المديني'],
    ['بن إبراهيم بن أسباط', 'بن إبراهيم بن حبيب'],
    ['طلب العلم في الصغر', 'طلب العلم'],
    ['قالوا لا قال', 'قالوا فلا تتركه حتى قال'],
  ])('do not take %s for another phrase, %s', (query, page) =>
    expect(placesOf(query, ...scan(page))).toEqual([]),
  );

  test('never come of the stock words alone that two phrases share', () => {
    const nameOf = (letters: string) =>
      fc.string({ unit: fc.constantFrom(...letters), minLength: 4, maxLength: 6 });
    const formula = fc.constantFrom('عبد الله بن #', '# قال قال رسول الله', 'عن أبي # عن');
    fc.assert(
      fc.property(formula, nameOf('جسطع'), nameOf('كدرم'), (words, one, other) => {
        const page = words.replace('#', other);
        expect(hitsOf(words.replace('#', one), ...scan(page))).toEqual([]);
      }),
    );
  });

  test('are found wherever one letter of a phrase is wrong, lost or added', () => {
    const word = fc.string({
      unit: fc.constantFrom(...'بجدرسصطعفكلمن'),
      minLength: 4,
      maxLength: 6,
    });
    const words = fc.array(word, { minLength: 200, maxLength: 300 });
    fc.assert(
      fc.property(
        words,
        fc.nat(190),
        fc.nat(15),
        fc.nat(1),
        fc.constantFrom('', 'ظ'),
        (all, from, at, cut, put) => {
          const typed = all.slice(from, from + 4).join(' ');
          const misread = all
            .join(' ')
            .replace(typed, typed.slice(0, at) + put + typed.slice(at + cut));
          expect(hitsOf(typed, ...scan('نص آخر', misread))).toMatchObject([{ page: 2 }]);
        },
      ),
      { numRuns: 40 },
    );
  });
});

describe('a phrase crosses', () => {
  test('a line of harakat that OCR took for words', () => {
    expect(
      placesOf('قيد الفائدة في الحاشية', { ocr: 'قيد الفائدة\n7 و ل 5 مس 2\nفي الحاشية' }),
    ).toEqual([1]);
  });

  test('a page, past its footnotes and the running head of the next', () => {
    const pages = scan(
      'كتاب الطالب 7\nمن أراد العلم قيد الفائدة\n(1) انظر الفصل الثاني\nمن هذا الكتاب',
      '8 كتاب الطالب\nفي الحاشية ثم راجعها',
    );
    expect(hitsOf('قيد الفائدة في الحاشية', ...pages)).toMatchObject([
      { page: 1, exact: true, letters: ['قيد الفايده', 'في الحاشيه'] },
    ]);
    expect(placesOf('ثم راجعها', ...pages)).toEqual([2]);
  });
});

describe('swapped lam-alef', () => {
  const swapped = 'رأي الفالسفة في اإلنسان';

  test.each([
    ['الفلاسفة', swapped],
    ['الإسلام', 'أركان اإلسالم'],
    ['لا إله إلا الله', 'قول ال إله إال اهلل'],
    ['الحمد لله', 'الحمد هلل، واهلل أعلم'],
  ])('gives %s, and is not quoted', (query, page) => {
    const [hit] = hitsOf(query, page);
    expect([hit.exact, hit.snippet]).toEqual([true, undefined]);
  });

  test('is assumed of a short page in such a book, but not of a sound one', () => {
    expect(exactPages('الصلاة', swapped, 'باب الصالة', 'لا تدخل الصالة')).toEqual([2]);
  });

  test('does not take the article for it', () => {
    const pages = [
      `${swapped} والكون عبر الزمن كالماء أعمال الرجال`,
      `${swapped} كالمه الزم وال شك رجال`,
    ];
    for (const query of ['لازم', 'كلام', 'ولا', 'رجلا'])
      expect(exactPages(query, ...pages)).toEqual([2]);
  });

  test('lets OCR tell two words apart', () => {
    const layer = `${swapped} سالم`;
    const pages = [
      { layer, ocr: 'الإنسان سلام' },
      { layer, ocr: 'الإنسان سالم' },
    ];
    expect(exactPages('سلام', ...pages)).toEqual([1]);
    expect(exactPages('سالم', ...pages)).toEqual([2]);
  });
});

describe('reversed text', () => {
  const line = 'بدأت الدراسة في المدينة سنة 1445 بقراءة الكتاب.';

  test.each([
    ['lines', reversed(line).replace('5441', '1445')],
    ['words', line.replace(/[^\s\d]+/g, reversed)],
  ])('is turned round where its %s are reversed', (_, page) => {
    expect(placesOf('في المدينة سنة 1445', page)).toEqual([1]);
  });

  test('is found where the page is too short to tell', () => {
    expect(placesOf('حبيبي', '\u202B\u202A habibi\u202Cيبيبَح\u202C')).toEqual([1]);
  });

  test('is not suspected of words that end as it does', () => {
    expect(snippet('قليلا', 'كان عملا قليلا مقبولا جميلا')).toBe('كان عملا [قليلا] مقبولا جميلا');
  });
});

describe('a hit', () => {
  test('quotes a sound layer and a chapter title, and never OCR', () => {
    const text = textOf([
      { layer: 'علم وأدب', ocr: 'علم وادب كثير' },
      { ocr: 'علم' },
      { ocr: 'باب علم' },
    ]);
    const chapters = [{ title: 'علم الحديث', page: 3, depth: 0 }];
    const quotes = (soundText: boolean) =>
      bookSearch({ text, chapters, soundText })('علم').map((hit) => [
        hit.page,
        marked(hit.snippet),
      ]);
    expect(quotes(true)).toEqual([
      [3, '[علم] الحديث'],
      [1, '[علم] وأدب'],
      [2, undefined],
    ]);
    expect(quotes(false)[1]).toEqual([1, undefined]);
  });

  describe('is marked', () => {
    const line = (y: number, text: string, second?: string) => ({
      words: text.split(' ').map((word, n) => [word, 8000 - n * 1000, y, 1000, 500]),
      second,
    });
    const lines = [
      line(1000, 'من أراد قيد الفائدة'),
      line(2000, 'فى الحاشبة ثم'),
      line(3000, 'ظظ ظظظ', 'راجعها كل يوم'),
    ];
    const [page] = bookBoxesSchema.parse({
      v: 1,
      pages: [{ page: 1, source: 'ocr', lines }],
    }).pages;
    const second = { v: 1 as const, pages: ['راجعها كل يوم\nكلام غير مقروء'] };
    const find = bookSearch({
      text: textOf(scan(page.lines.map(({ text }) => text).join('\n'))),
      second,
    });
    const boxesOf = (query: string) =>
      runAtOnce(hitBoxes(page, find(query)[0], query)).boxes.map(({ x, y, width }) =>
        [x, y, width].map((part) => Math.round(part * 10)),
      );

    test('on its own words, line by line', () => {
      expect(boxesOf('قيد الفائدة في الحاشية')).toEqual([
        [5, 1, 2],
        [7, 2, 2],
      ]);
    });
    test('on the whole line where only the second reading has it', () => {
      expect(boxesOf('راجعها كل يوم')).toEqual([[7, 3, 2]]);
    });
    test('nowhere, rather than by a guess', () => expect(boxesOf('كلام غير مقروء')).toEqual([]));
  });
});

describe('speech', () => {
  const cues = Array.from({ length: 400 }, (_, n) => ({
    second: n * 5,
    endSec: n * 5 + 4,
    text: `قال في الموضع ${n} فائدة`,
  }));
  const find = searchOf<SpokenHit>(spokenPassages(cues, [{ second: 600, title: 'باب الصبر' }]));

  test('gives each place once, just before its words, also across cues', () => {
    for (let n = 1; n < 399; n += 3) {
      const hits = find(`${n} فائدة قال في الموضع ${n + 1}`);
      expect(hits.filter(({ distance }) => distance === 0)).toHaveLength(1);
      expect(hits[0].second).toBeGreaterThanOrEqual(n * 5 - 1);
      expect(hits[0].second).toBeLessThanOrEqual(n * 5 + 1);
    }
  });

  test('gives a chapter at its own second', () => {
    expect(find('الصبر')).toMatchObject([
      { second: 600, title: true, snippet: ['باب ', 'الصبر', ''] },
    ]);
  });
});

test('in sound text, every page that holds the word is found', () => {
  const lettersOf = (letters: string, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength, size: 'max' });
  fc.assert(
    fc.property(
      fc.array(fc.array(lettersOf('بتمنأإئؤيَِّـ', 6))),
      lettersOf('بتماي', 3),
      (words, query) => {
        const pages = words.map((page) => page.join(' '));
        const holding = pages.flatMap((page, n) => (spell(page).includes(query) ? [n + 1] : []));
        expect(exactPages(query, ...scan(...pages))).toEqual(expect.arrayContaining(holding));
      },
    ),
  );
});

test('any query is text, never a pattern', () => {
  const anything = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anything, anything, (query, page) => {
      for (const hit of hitsOf(query, page, query)) expect(hit.letters[0]).not.toBe('');
    }),
    { numRuns: 300 },
  );
});

test('sliced work pauses every few milliseconds, and stops when it is no longer wanted', async () => {
  let [now, pauses] = [0, 0];
  const stop = new AbortController();
  function* endless() {
    for (; ; now++) yield;
  }
  const breathe = async () => void (++pauses === 10 && stop.abort());
  await expect(runInSlices(endless(), { now: () => now, breathe }, stop.signal)).rejects.toThrow();
  expect(now).toBeLessThanOrEqual(45);
});

test('files of version 1 still open', () => {
  const text = bookTextSchema.parse(require('./fixtures/text.v1.json'));
  expect(bookSearch({ text })('المذاكرة')).toMatchObject([{ page: 2, exact: true }]);
  const outline = require('./fixtures/outline.v1.json');
  expect(bookOutlineSchema.parse(outline)).toEqual(outline);
});
