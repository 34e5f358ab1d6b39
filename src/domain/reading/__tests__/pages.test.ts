import fc from 'fast-check';

import { chapterAt } from '../chapters';
import { PrintedPages } from '../printedPages';
import { readablePage } from '../readablePage';

it('finds the chapter of a page, also in an outline that is out of order', () => {
  const chapters = [3, 3, 20, 9].map((page, index) => ({ title: `${index}`, page, depth: 0 }));
  const titles = [2, 3, 8, 9, 25].map((page) => chapterAt(chapters, page)?.title);
  expect(titles).toEqual([undefined, '1', '1', '3', '2']);
});

describe('printed pages', () => {
  const labels = ['أ', 'iv', '', '١', '2', '6'];
  const labelled = new PrintedPages(6, { labels, published: 1 });
  const labelsOf = (printed, pages = [1, 2, 3]) => pages.map((page) => printed.labelOf(page));

  it("uses the file's labels, and says where a number is only the file's", () => {
    const all = labelsOf(labelled, [1, 2, 3, 4, 5, 6]);
    expect(all).toEqual(['أ', 'iv', '3 من الملف', '1', '2', '6']);
  });

  it.each([
    [' ٤ ', 'file', 4],
    ['۲', 'printed', 5],
    ['IV', 'file', 2],
    ['ا', 'printed', 1],
    ...['0', '7', '', '-1', '2.5', '1e0'].map((typed) => [typed, 'file', undefined] as const),
    ['3', 'printed', undefined],
  ] as const)('takes "%s" by %s numbering as page %s', (typed, numbering, page) => {
    expect(labelled.find(typed, numbering)?.page).toBe(page);
  });

  it("takes the teacher's «70» by the publisher's offset, over a scanner's 1, 2, 3", () => {
    const scan = { labels: ['1', '2', '3'], published: 4 };
    expect(new PrintedPages(90, scan).find('70')).toEqual({ page: 74 });
    expect(new PrintedPages(90, { ...scan, numbering: 'file' }).find('70')).toEqual({ page: 70 });
    expect(labelsOf(new PrintedPages(90, { ...scan, numbering: 'file' }))).toEqual(['1', '2', '3']);
  });

  it('names a place in the numbering in use', () => {
    expect(new PrintedPages(90, { published: 4 }).placeOf(74)).toBe('صفحة 70');
    expect(new PrintedPages(90, { published: 4 }).placeOf(2)).toBe('صفحة 2 من الملف');
    expect(new PrintedPages(90).placeOf(74)).toBe('صفحة 74 من 90');
  });

  it("lets the learner's own setting win", () => {
    const printed = new PrintedPages(6, { labels, published: 1, learners: 10 });
    expect(labelsOf(printed)).toEqual(['11', '12', '13']);
    expect(new PrintedPages(90, { published: 4, learners: 0 }).find('70')).toEqual({ page: 70 });
  });

  it('counts two printed pages to a sheet that holds two', () => {
    const halves = [0.5, 0.125].map((x) => ({ x, y: 0.25, width: 0.25, height: 0.5 }));
    const sheets = [{}, { halves }, { halves }, { halves }] as any;
    const printed = new PrintedPages(4, { sheets, learners: 7, learnersPage: 3 });
    expect(labelsOf(printed, [1, 2, 3, 4])).toEqual(['7', '8–9', '10–11', '12–13']);
    expect(printed.find('12')).toEqual({ page: 4 });
    expect(printed.find('13')).toEqual({ page: 4, spot: { x: 0.375, y: 0.25 } });
  });

  it('finds every page by the label that it shows', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -50, max: 500 }),
        fc.integer({ min: 1, max: 90 }),
        (by, page) => {
          const printed = new PrintedPages(90, { learners: by });
          const label = printed.printedOn(page);
          if (label) expect(printed.find(label, 'printed')).toEqual({ page });
        },
      ),
    );
  });
});

it("reads a page from OCR only where its layer is damaged or a scan's", () => {
  const pages = [
    { layer: 'طلب العلم فضيلة', ocr: 'طلب العام فضيلة' },
    { layer: '12', ocr: 'طلب العلم' },
    { layer: 'خلق اإلنسان', ocr: 'خلق الإنسان.' },
    { layer: 'خلق اإلنسان', ocr: '' },
  ];
  expect([1, 2, 3, 4, 5].map((page) => readablePage({ v: 1, ocr: true, pages }, page))).toEqual([
    'طلب العلم فضيلة',
    'طلب العلم',
    'خلق الإنسان.',
    'خلق الإنسان',
    '',
  ]);
});
