import fc from 'fast-check';

import { chapterAt } from '../chapters';
import { PrintedPages } from '../printedPages';
import { readablePage } from '../readablePage';
import {
  AT_REST,
  fitPage,
  isPhoneOnItsSide,
  keepOnStage,
  pageAlongSlider,
  stepForSwipe,
  stepForTap,
  zoomAbout,
} from '../viewport';

it('finds the chapter of a page, also in an outline that is out of order', () => {
  const chapters = [3, 3, 20, 9].map((page, index) => ({ title: `${index}`, page, depth: 0 }));
  const titles = [2, 3, 8, 9, 25].map((page) => chapterAt(chapters, page)?.title);
  expect(titles).toEqual([undefined, '1', '1', '3', '2']);
});

describe('printed pages', () => {
  const labelled = new PrintedPages(6, ['أ', 'iv', '', '١', '2', '6'], 10);

  it("shows the file's labels where they differ from the page's number", () => {
    const labels = [1, 2, 3, 4, 5, 6].map((page) => labelled.labelOf(page));
    expect(labels).toEqual(['أ', 'iv', undefined, '1', '2', undefined]);
  });

  it.each([
    [' ٤ ', 'file', 4],
    ['۲', 'printed', 5],
    ['IV', 'file', 2],
    ['ا', 'printed', 1],
    ...['0', '7', '', '-1', '2.5', '1e0'].map((typed) => [typed, 'file', undefined] as const),
    ['3', 'printed', undefined],
  ] as const)('takes "%s" by %s numbering as page %s', (typed, numbering, page) => {
    expect(labelled.find(typed, numbering)).toBe(page);
  });

  it("lets the learner's offset stand over a scanner's 1, 2, 3", () => {
    const scan = new PrintedPages(3, ['1', '2', '3'], -2);
    expect([scan.fromFile, scan.differ]).toEqual([false, true]);
    expect([1, 2, 3].map((page) => scan.labelOf(page))).toEqual([undefined, undefined, '1']);
  });

  it('finds every page by the label that it shows', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -50, max: 500 }),
        fc.integer({ min: 1, max: 90 }),
        (by, page) => {
          const printed = new PrintedPages(90, null, by);
          const label = printed.labelOf(page);
          if (label) expect(printed.find(label, 'printed')).toBe(page);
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

describe('the page on the stage', () => {
  const side = fc.integer({ min: 100, max: 3000 });
  const stages = fc.record({ width: side, height: side });
  const aspects = fc.double({ min: 0.1, max: 10, noNaN: true });

  it('fits whole or fills the width, whatever its shape, and starts at its top', () => {
    fc.assert(
      fc.property(stages, aspects, (stage, aspect) => {
        const whole = fitPage(stage, aspect, 'page');
        expect(Math.max(whole.width / stage.width, whole.height / stage.height)).toBeCloseTo(1);
        const wide = fitPage(stage, aspect, 'width');
        expect(wide.width).toBe(stage.width);
        expect(keepOnStage(AT_REST, wide, stage).y).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('keeps the word under the fingers in place, and cannot be dragged off', () => {
    const stage = { width: 400, height: 600 };
    const zoomed = zoomAbout(AT_REST, 9, { x: 100, y: 300 });
    expect(zoomed).toEqual({ zoom: 4, x: -300, y: -900 });
    const dragged = keepOnStage({ zoom: 4, x: 50, y: -9999 }, stage, stage);
    expect(dragged).toEqual({ zoom: 4, x: 0, y: -1800 });
  });

  it('tells a phone on its side from one with its keyboard open, and from a laptop', () => {
    const windows = [
      [844, 390],
      [390, 330],
      [1280, 620],
    ];
    const onItsSide = windows.map(([width, height]) => isPhoneOnItsSide({ width, height }));
    expect(onItsSide).toEqual([true, false, false]);
  });

  it('goes on to the left', () => {
    expect([10, 200, 390].map((x) => stepForTap(x, 400))).toEqual([1, 0, -1]);
    expect([500, 300, 0, -20].map((x) => pageAlongSlider(x, 300, 41))).toEqual([1, 1, 41, 41]);
    expect(stepForSwipe(150, 0, 400)).toBe(1);
    expect(stepForSwipe(-30, -900, 400)).toBe(-1);
    expect(stepForSwipe(30, 0, 400)).toBe(0);
    expect(stepForSwipe(150, -2000, 400)).toBe(0);
  });
});
