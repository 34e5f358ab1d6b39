import fc from 'fast-check';

import { hijriDate } from '@/core/format/hijri';
import { strings } from '@/core/strings';
import { World } from '@test/rules/world';
import { aCatalog, aLesson } from '@test/support/catalogFixture';

import { isNew } from '../rules';
import { coverWords } from '../titles';

const DAY_MS = 24 * 3600_000;

function newLessons({ catalog, records, clock }) {
  const { arrivals } = catalog.state.get();
  return [...catalog.current.items.lessons.keys()].filter((id) =>
    isNew(id, arrivals, records.progress.get(), clock.now()),
  );
}

test('a lesson is new from the sync that first brings it, for a week, and an edit is not', async () => {
  const world = new World();
  expect(newLessons(await world.launch())).toEqual([]);
  world.server.publish({ lessons: [aLesson('n1'), aLesson('l2', { title: 'عنوان مصحَّح' })] });
  world.clock.advance(30 * DAY_MS);
  expect(newLessons(await world.launch())).toEqual(['n1']);

  world.clock.advance(6 * DAY_MS);
  world.server.publish({ lessons: [aLesson('n2')] });
  expect(newLessons(await world.launch()).sort()).toEqual(['n1', 'n2']);
  world.clock.advance(2 * DAY_MS);
  expect(newLessons(await world.launch({ sync: false }))).toEqual(['n2']);
});

test('nothing is new in another catalog', async () => {
  const world = new World();
  await world.launch();
  world.server.catalog = aCatalog({ catalogId: 'other', lessons: [aLesson('n1')] });
  expect(newLessons(await world.launch())).toEqual([]);
});

test.each([
  ['الدرس 3', 'الدرس 3'],
  ['الدرس ٧ باب الصبر', 'الدرس ٧ باب الصبر'],
  ['المجلس الثالث', 'المجلس الثالث'],
  ['الدرس المستفاد', '3. الدرس المستفاد'],
  ['معنى التوكل', '3. معنى التوكل'],
])('the third lesson, «%s», is shown as «%s»', (title, shown) => {
  expect(strings.tracks.numbered(3, title)).toBe(shown);
});

test.each([
  ['شرح كتاب التوكل', 'التوكل'],
  ['كتاب', 'كتاب'],
  ['إصلاح القلوب', 'إصلاح القلوب'],
  ['الفوائد المنتقاة من صحيح البخاري', 'الفوائد المنتقاة'],
  ['الأربعون – الجزء 1', 'الأربعون'],
])('the cover of «%s» says «%s»', (title, words) => {
  expect(coverWords(title)).toBe(words);
});

test('the Hijri date follows Umm al-Qura, as ICU has it, by the local day', () => {
  const icu = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    day: 'numeric',
    month: 'numeric',
  });
  expect(hijriDate(new Date(2027, 0, 6, 23, 59))).toEqual({ year: 1448, month: 7, day: 28 });
  expect(hijriDate(new Date(2100, 0, 1))).toBeUndefined();
  fc.assert(
    fc.property(fc.nat(3 * 365), fc.nat(23), (days, hour) => {
      const date = new Date(2026, 0, 1 + days, hour);
      const { month, day } = hijriDate(date);
      expect(`${month}/${day}`).toBe(icu.format(date));
    }),
  );
});
