import { World } from '@test/rules/world';

import { BookmarkService } from '../bookmarkService';
import { arrangeNotebook, prepareSearch, searchNotebook } from '../notebook';
import { notebookDocument } from '../notebookText';

async function withNotes() {
  const world = new World();
  const app = await world.launch();
  const bookmarks = new BookmarkService(app);
  const add = (note: string, lessonId?: string, timeSec?: number, page?: number) => {
    const moment = lessonId && { lessonId, timeSec };
    const { id } = bookmarks.add({ moment, page: page && { bookId: 'b1', page } });
    void bookmarks.setNote(id, note);
  };
  add('حاشية', undefined, undefined, 12);
  add('أَعْمَالُ القلوب', 'l4', 5);
  add('الفرق بين التوكل والتواكل', 'l2', 730, 37);
  add('تعريف التَّوَكُّلِ لغةً', 'l2', 272);
  add('', 'l1', 0);
  const arrange = () => arrangeNotebook(bookmarks.index, app.catalog.current);
  return { ...app, world, bookmarks, arrange };
}

const outline = (groups) => groups.map((g) => `${g.heading}/${g.title}/${g.bookmarks.length}`);

test('it gathers each bookmark once, by track and lesson, then by book', async () => {
  const { arrange } = await withNotes();
  expect(outline(arrange())).toEqual([
    'العقيدة والتوحيد/مقدمة الكتاب/1',
    'العقيدة والتوحيد/حقيقة التوكل/2',
    'التزكية والسلوك/حياة القلب/1',
    'الكتب/كتاب التوكل/1',
  ]);
});

test('a removed lesson stays under its track, and no catalog is needed', async () => {
  const { world, connection, bookmarks, arrange } = await withNotes();
  const before = outline(arrange());
  world.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
  await connection.check();
  expect(outline(arrange())).toEqual([before[1], before[0], before[2], before[3]]);
  expect(outline(arrangeNotebook(bookmarks.index)).sort()).toEqual(before.sort());
});

test.each([
  ['التوكل', [272, 730]],
  ['اعمال', [5]],
  ['إِعمال', [5]],
  ['لغه  تعريف', [272]],
  ['.*', []],
  ['  ', [0, 272, 730, 5, null]],
])('«%s» is searched for ignoring harakat and alef forms', async (typed, seconds) => {
  const { world, arrange } = await withNotes();
  const groups = arrange();
  prepareSearch(groups, world.clock);
  world.clock.advance(0);
  const found = (limit?: number) =>
    searchNotebook(groups, typed, limit).flatMap((g) => g.bookmarks.map((b) => b.timeSec));
  expect(found()).toEqual(seconds);
  expect(found(2)).toEqual(seconds.slice(0, 2));
});

test('it is shared as readable text with links', async () => {
  const { content, name } = notebookDocument((await withNotes()).arrange(), 'https://durus.test');
  expect(name).toBe('علاماتي.txt');
  expect(content).toContain(`■ حقيقة التوكل · كتاب التوكل · الدرس 2

• 4:32
تعريف التَّوَكُّلِ لغةً
https://durus.test/lesson/l2?t=272

• 12:10 · كتاب التوكل · صفحة 37
الفرق بين التوكل والتواكل
https://durus.test/lesson/l2?t=730
https://durus.test/read/b1?page=37

══ التزكية والسلوك ══`);
  expect(content).toContain('• 0:00\nhttps://durus.test/lesson/l1?t=0\n');
  expect(content).toContain('• صفحة 12\nحاشية\nhttps://durus.test/read/b1?page=12\n');
});
