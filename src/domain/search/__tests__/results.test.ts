import { World } from '@test/rules/world';
import { aBook, aCatalog, aLesson } from '@test/support/catalogFixture';
import { FakeServer } from '@test/support/fakeServer';
import { runAtOnce } from '@test/support/runAtOnce';

import { entriesOf, findEntries, textsLeftOut, textsOnDevice } from '../entries';
import { groupResults, seriesAmong, type Narrowing } from '../grouping';
import { createMatcher } from '../matching/matcher';
import { resultsOfHits } from '../results';

const EARLIER = { version: '/media/old.mp3', length: 580, until: '2027-01-01T00:00:00.000Z' };
const published = aCatalog({
  books: [aBook('b1', { title: 'أصول الطلب', author: 'أبو سعيد', sectionId: 's3' })],
  lessons: [
    aLesson('l1', { title: 'حقيقة التوكل', wordsUrl: '/media/words.json' }),
    // Twenty seconds were put before it.
    aLesson('l4', {
      sectionId: 's3',
      earlier: [{ ...EARLIER, kept: [{ first: 0, last: 580, by: 20 }] }],
    }),
  ],
});
published.sections[2].teacher = 'أبي سعيد';

const spoken = (lessonId: string, second: number) => ({
  lessonId,
  second,
  exact: true,
  distance: 0,
  snippet: [],
});
const noDownloads = new Map() as never;
const openCatalog = async () =>
  (await new World(new FakeServer(published)).launch()).catalog.current;

test('names and hits are grouped, the exact first, and narrowed by kind and by series', async () => {
  const catalog = await openCatalog();
  const note = { id: 'n', note: 'لا بد للتوكل من سبب', lessonId: 'l4' } as never;
  const entries = entriesOf(catalog, [note], published.terms);
  const named = (typed: string) => runAtOnce(findEntries(entries, createMatcher(typed)));
  const results = [
    ...named('التوكل'),
    ...resultsOfHits(catalog, [spoken('l4', 30), spoken('gone', 1)], '', noDownloads),
  ];
  const shown = (narrowing: Narrowing) =>
    groupResults(catalog, results, narrowing).map(
      ({ name, results }) => `${name}: ${results.map(({ item }) => item.id)}`,
    );

  expect(shown({})).toEqual(['lessons: s1,l1', 'speech: l4', 'terms: w1', 'notes: n']);
  expect(shown({ kind: 'lessons' })).toEqual(['lessons: s1,l1', 'speech: l4']);
  expect(shown({ sectionId: 's3' })).toEqual(['speech: l4', 'notes: n']);
  expect(seriesAmong(catalog, results).map(({ id }) => id)).toEqual(['s1', 's3']);
  expect(named('ابي سعيد').map(({ item }) => item.id)).toEqual(['s3', 'b1']);
  expect(textsLeftOut(catalog, new Set(['b1']))).toEqual({ books: 0, lessons: 1 });
});

test("the server's hit is carried to the recording that was downloaded, if that has it", async () => {
  const downloads = new Map([
    ['l4', { state: 'done', wanted: { path: EARLIER.version } }],
  ]) as never;
  const results = resultsOfHits(
    await openCatalog(),
    [spoken('l4', 5), spoken('l4', 120)],
    '',
    downloads,
  );
  expect(results.map((result) => result.hit())).toMatchObject([{ second: 100 }]);
});

test('the latest downloads are searched, as far as memory allows', () => {
  const done = (itemId: string, order: number, wanted: object) => ({
    itemId,
    order,
    state: 'done',
    wanted,
  });
  const book = (id: string, order: number) => done(id, order, { book: aBook(id, { pages: 2000 }) });
  const downloads = [
    done('words', 0, { lessonFiles: { wordsUrl: '/media/words.json' } }),
    done('silent', 1, { lessonFiles: {} }),
    ...['old', 'later', 'last'].map((id, n) => book(id, n + 2)),
  ];
  const ids = Object.values(textsOnDevice(downloads as never)).map((texts) =>
    texts.map(({ id }) => id),
  );
  expect(ids).toEqual([['last', 'later', 'words'], ['old']]);
});
