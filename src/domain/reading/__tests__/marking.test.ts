import fc from 'fast-check';

import { aPageOfBoxes } from '@test/support/pageBoxes';

import { bookBoxesSchema, boxSchema, WHOLE_SHEET } from '../bookFiles';
import { citationText, citedPage } from '../citation';
import { markBetween, textWithin } from '../marking';

const [{ lines }] = bookBoxesSchema.parse({ v: 1, pages: [aPageOfBoxes(1, 'layer')] }).pages;
/** The middle of a word, counted from the right. */
const on = (line: number, word: number) => ({ x: 0.8 - word * 0.2, y: 0.12 + line * 0.05 });
const marked = (from, to) => textWithin(lines, markBetween(lines, WHOLE_SHEET, from, to).boxes);

it('marks from right to left across the ends of lines, whichever way the finger goes', () => {
  expect(marked(on(0, 2), on(2, 0))).toBe('سبيل الفهم والصبر على التوكل زاد ومن');
  expect(marked(on(2, 0), on(0, 2))).toBe(marked(on(0, 2), on(2, 0)));
  const { boxes } = markBetween(lines, WHOLE_SHEET, on(0, 2), on(2, 0));
  expect(boxes.map(({ x, width }) => [x, width])).toEqual([
    [0.11, 0.38],
    [0.11, 0.78],
    [0.71, 0.18],
  ]);
});

it('takes the whole line for a press alone, and knows its word', () => {
  expect(marked(on(1, 2), on(1, 2))).toBe('والصبر على التوكل زاد');
  const { text, at } = markBetween(lines, WHOLE_SHEET, on(1, 2), on(1, 2)).pressed;
  expect(text.slice(at)).toBe('التوكل زاد');
});

it('marks a band where no line was read', () => {
  const window = { x: 0.1, y: 0, width: 0.8, height: 1 };
  const band = { boxes: [{ x: 0.1, y: 0.58, width: 0.8, height: 0.14 }] };
  expect(markBetween(lines, window, { x: 0.5, y: 0.7 }, { x: 0.2, y: 0.6 })).toEqual(band);
  expect(markBetween([], window, { x: 0.5, y: 0.6 }, { x: 0.2, y: 0.7 })).toEqual(band);
});

it('always gives boxes that can be stored', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: share, y: share });
  fc.assert(
    fc.property(point, point, (from, to) => {
      const { boxes } = markBetween(lines, WHOLE_SHEET, from, to);
      expect(boxSchema.array().min(1).parse(boxes)).toEqual(boxes);
    }),
  );
});

it("never passes the file's page off as the printed one", () => {
  const source = { title: 'المتن', edition: 'الأولى', link: 'http://a/read/b1?page=37' };
  expect(citationText({ ...source, page: citedPage(37, '33') })).toBe(
    'المتن، الأولى، ص 33\nhttp://a/read/b1?page=37',
  );
  expect(citedPage(37, undefined)).toBe('ص 37 من الملف');
});
