import { World } from '@test/rules/world';

import { BookmarkService } from '../../bookmarks/bookmarkService';
import { arrangeNotebook, marksIn } from '../arrange';
import { countMarks, filterNotebook, prepareSearch } from '../filter';
import { NotebookService } from '../notebookService';
import { scopeChoices } from '../scopes';

const LINE = { x: 0.1, y: 0.2, width: 0.8, height: 0.05 };

async function withNotes() {
  const world = new World();
  const app = await world.launch();
  const bookmarks = new BookmarkService(app);
  const add = (note: string, lessonId?: string, timeSec?: number, page?: number, more = {}) => {
    const moment = lessonId && { lessonId, timeSec, ...more };
    const { id } = bookmarks.add({ moment, page: page && { bookId: 'b1', page, ...more } });
    void bookmarks.setNote(id, note);
    return id;
  };
  add('حاشية', undefined, undefined, 12, { area: [LINE] });
  const question = add('أَعْمَالُ القلوب', 'l4', 5);
  bookmarks.setKind(question, 'question');
  add('الفرق بين التوكل والتواكل', 'l2', 730, 37);
  bookmarks.setKind(add('تعريف التَّوَكُّلِ لغةً', 'l2', 272, undefined, { endSec: 301.4 }), 'definition');
  add('', 'l1', 0);

  const files = {};
  const release = jest.fn();
  const media = {
    readJson: async (path) => files[path] ?? Promise.reject(new Error('offline')),
    fetchPicture: jest.fn(async (path) => ({ uri: `file:${path}`, release })),
  };
  const bookletPress = { print: jest.fn(), clear() {} };
  const notebook = new NotebookService({ ...app, bookmarks, media, bookletPress });
  const arrange = () => arrangeNotebook(bookmarks.index.get(), app.catalog.current);
  async function booklet(filter, order) {
    const printed = await notebook.printBooklet(filterNotebook(arrange(), filter), order);
    return { ...printed, ...bookletPress.print.mock.lastCall[0] };
  }
  async function nameTeacher() {
    const section = world.server.catalog.sections.find(({ id }) => id === 's1');
    world.server.publish({ sections: [{ ...section, teacher: 'اسم الشارح' }] });
    await app.connection.check();
  }
  return {
    ...app,
    world,
    bookmarks,
    notebook,
    media,
    files,
    release,
    question,
    arrange,
    booklet,
    nameTeacher,
  };
}

const seconds = (groups) => marksIn(groups).map(({ timeSec }) => timeSec);
const outline = (groups) => groups.map((g) => `${g.heading}/${g.title}/${g.marks.length}`);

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
  expect(outline(arrangeNotebook(bookmarks.index.get())).sort()).toEqual(before.sort());
});

test.each([
  ['التوكل', [272, 730]],
  ['اعمال', [5]],
  ['إِعمال', [5]],
  ['لغه  تعريف', [272]],
  ['.*', []],
  ['  ', [0, 272, 730, 5, null]],
])('«%s» is searched for ignoring harakat and alef forms', async (typed, expected) => {
  const { world, arrange } = await withNotes();
  const groups = arrange();
  prepareSearch(groups, world.clock);
  world.clock.advance(0);
  expect(seconds(filterNotebook(groups, { typed }))).toEqual(expected);
  expect(seconds(filterNotebook(groups, { typed }, 2))).toEqual(expected.slice(0, 2));
});

test.each([
  [{ sectionId: 's1' }, [0, 272, 730, null]],
  [{ lessonId: 'l2' }, [272, 730]],
  [{ bookId: 'b1' }, [730, null]],
  [{ kind: 'benefit' }, [0, 730, null]],
  [{ kind: 'definition', sectionId: 's3' }, []],
  [{ kind: 'question', unanswered: true }, [5]],
  [{ unwritten: true }, [0]],
  [{ bookId: 'b1', typed: 'توكل' }, [730]],
])('the filter %j', async (filter, expected) => {
  expect(seconds(filterNotebook((await withNotes()).arrange(), filter))).toEqual(expected);
});

test('an answered question leaves the open ones', async () => {
  const { bookmarks, question, arrange } = await withNotes();
  bookmarks.setAnswered(question, true);
  expect(filterNotebook(arrange(), { kind: 'question', unanswered: true })).toEqual([]);
});

test('each series, lesson and book on offer has as many marks as it says', async () => {
  const { bookmarks, catalog, arrange } = await withNotes();
  const offered = (['sectionId', 'lessonId', 'bookId'] as const).map((kind) =>
    scopeChoices(kind, arrange(), bookmarks.index.get(), catalog.current).map(({ id, count }) => {
      expect(countMarks(arrange(), { [kind]: id }).all).toBe(count);
      return id;
    }),
  );
  expect(offered).toEqual([['s1', 's3'], ['l1', 'l2', 'l4'], ['b1']]);
});

test('it is shared as readable text, with the teacher, printed pages and links', async () => {
  const { notebook, files, arrange, nameTeacher } = await withNotes();
  await nameTeacher();
  const labels = Array.from({ length: 120 }, (_, n) => `${n + 5}`);
  files['/media/b1-outline.json'] = { v: 1, chapters: [], labels, aspects: [] };
  const { content, name } = await notebook.text(arrange());
  expect(name).toBe('علاماتي.txt');
  expect(content).toContain(`■ حقيقة التوكل · كتاب التوكل · الدرس 2 · الشارح: اسم الشارح

• 4:32–5:01 · تعريف
تعريف التَّوَكُّلِ لغةً
http://server.test/lesson/l2?t=272&end=301.4

• 12:10 · كتاب التوكل · صفحة 41
الفرق بين التوكل والتواكل
http://server.test/lesson/l2?t=730
http://server.test/read/b1?page=37

══ التزكية والسلوك ══`);
  expect(content).toContain('• 0:00\nhttp://server.test/lesson/l1?t=0\n');
  expect(await notebook.message(marksIn(arrange())[1])).toBe(`تعريف التَّوَكُّلِ لغةً

فائدة قيّدتها من درس «حقيقة التوكل» · 4:32–5:01
كتاب التوكل · الشارح: اسم الشارح
http://server.test/lesson/l2?t=272&end=301.4`);
});

test("a series' booklet has its title and teacher, and every mark once in either order", async () => {
  const { booklet, nameTeacher, notebook, release } = await withNotes();
  await nameTeacher();
  const places = ({ chapters }) =>
    chapters.map(({ title, entries }) => [title, ...entries.map(({ time, page }) => time ?? page)]);
  const byLesson = await booklet({ sectionId: 's1' }, 'lesson');
  expect(byLesson).toMatchObject({ title: 'فوائد من كتاب التوكل', byline: 'الشارح: اسم الشارح' });
  expect(places(byLesson)).toEqual([
    ['مقدمة الكتاب', '0:00'],
    ['حقيقة التوكل', '4:32–5:01', '12:10'],
    ['كتاب التوكل', 'صفحة 12 من الملف'],
  ]);
  const byPage = await booklet({ sectionId: 's1' }, 'page');
  expect(places(byPage)).toEqual([
    ['كتاب التوكل', 'صفحة 12 من الملف', '12:10'],
    ['مقدمة الكتاب', '0:00'],
    ['حقيقة التوكل', '4:32–5:01'],
  ]);
  expect(byPage.chapters[0].entries[0].lines.uri).toBe('file:/media/b1-pages/12.webp');
  notebook.clearBooklet();
  expect(release).toHaveBeenCalledTimes(2);
});

test('a booklet of several series names no one teacher, and says when a picture is missing', async () => {
  const { booklet, nameTeacher, media } = await withNotes();
  await nameTeacher();
  media.fetchPicture.mockRejectedValue(new Error('offline'));
  const { title, byline, chapters, lacksPictures } = await booklet({}, 'lesson');
  expect([title, byline, lacksPictures]).toEqual(['فوائدي', undefined, true]);
  expect(chapters.map(({ caption }) => caption.includes('الشارح'))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
