import { bookBoxesSchema, bookLayoutSchema, boxesPath, secondTextSchema } from '../bookFiles';
import boxes from './fixtures/boxes-v1.json';
import layout from './fixtures/layout-v1.json';
import secondText from './fixtures/second-text-v1.json';

test('a layout and a second reading of version 1 open whole', () => {
  expect(bookLayoutSchema.parse(layout)).toEqual(layout);
  expect(secondTextSchema.parse(secondText)).toEqual(secondText);
});

test('boxes of version 1 open as lines in fractions of the sheet', () => {
  expect(bookBoxesSchema.parse(boxes).pages[0].lines[0]).toMatchObject({
    text: 'تحديد الغاية',
    second: 'تحديد العاية',
    box: { x: 0.25, y: 0.125, width: 0.5, height: 0.0625 },
  });
  expect([4, 5, 8, 9].map((page) => boxesPath('/b', page))).toEqual([
    '/b/1.json',
    '/b/5.json',
    '/b/5.json',
    '/b/9.json',
  ]);
});
