import fc from 'fast-check';

import { settle, World } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { BookmarkService } from '../bookmarkService';
import { placeKey } from '../mark';

const moment = (timeSec: number, lessonId = 'l1') => ({ lessonId, timeSec });
const LINE = { x: 0.1, y: 0.2, width: 0.8, height: 0.05 };
const PAGE = { bookId: 'b1', page: 37 };

async function launch(world = new World()) {
  const app = await world.launch();
  const bookmarks = new BookmarkService(app);
  const all = () => app.records.bookmarks.get().values();
  const add = (anchor, note = '') => {
    const { id } = bookmarks.add(anchor);
    void bookmarks.setNote(id, note);
    bookmarks.finishEditing(id);
    return id;
  };
  const notesBySecond = () => bookmarks.index.lessons.of('l1').map((b) => [b.timeSec, b.note]);
  const move = (id: string, bySec: number) => {
    bookmarks.nudge(id, bySec);
    return bookmarks.finishEditing(id)?.undo;
  };
  return { ...app, move, world, bookmarks, all, add, notesBySecond };
}

test('a tap is stored at once with a haptic, and typing later does not move it', async () => {
  const { world, bookmarks } = await launch();
  world.clock.timersFrozen = true;
  const { id, saved } = bookmarks.add({ moment: moment(272.9) });
  expect(await saved).toBe(true);
  expect(world.haptics).toBe(1);
  world.clock.advance(20_000);
  await bookmarks.setNote(id, 'تعريف');
  expect((await launch(world)).all()).toMatchObject([{ timeSec: 272, note: 'تعريف' }]);
});

test.each([
  [-3, 0],
  [NaN, 0],
  [9999, 600],
])('second %d is kept within the lesson', async (given, kept) => {
  const { add, all } = await launch();
  add({ moment: moment(given) });
  expect(all()[0].timeSec).toBe(kept);
});

test('two are the same only if lesson, second, end, book, page and area all match', async () => {
  const { bookmarks, add, all } = await launch();
  const id = add({ moment: moment(10) }, 'فائدة');
  expect(bookmarks.add({ moment: moment(10.7) })).toMatchObject({ id, isNew: false });
  add({ moment: moment(10, 'l2') });
  add({ moment: moment(10), page: PAGE });
  add({ moment: moment(10), page: { ...PAGE, page: 38 } });
  add({ moment: moment(10), page: { ...PAGE, bookId: 'b2' } });
  add({ page: PAGE });
  add({ page: PAGE });
  for (const endSec of [20.4, 20.4, 30]) add({ moment: { ...moment(10), endSec } });
  for (const y of [0.2, 0.2, 0.3]) add({ page: { ...PAGE, area: [{ ...LINE, y }] } });
  expect(all()).toHaveLength(10);
  expect(all()[0].note).toBe('فائدة');
});

test('one added before the rest have loaded joins its twin once they have', async () => {
  const { world, add } = await launch();
  add({ moment: moment(10) }, 'قديمة');
  await settle();
  jest
    .spyOn(Object.getPrototypeOf((await world.launch()).storage), 'catchUp')
    .mockResolvedValueOnce(undefined);
  const early = await launch(world);
  expect(early.records.bookmarks.get().loaded).toBe(false);
  early.add({ moment: moment(10) }, 'جديدة');
  await settle();
  expect(early.notesBySecond()).toEqual([[10, 'جديدة\n—\nقديمة']]);
});

test('a nudge onto another keeps both full notes, and can be undone', async () => {
  const { world, move, add, notesBySecond } = await launch();
  const [first, second] = ['ب'.repeat(200), 'ت'.repeat(200)];
  add({ moment: moment(10) }, first);
  const undo = move(add({ moment: moment(15) }, second), -5);
  await settle();
  expect((await launch(world)).notesBySecond()).toEqual([[10, `${second}\n—\n${first}`]]);
  undo();
  expect(notesBySecond()).toEqual([
    [10, first],
    [15, second],
  ]);
});

test('a mark that passes over another leaves it alone', async () => {
  const { bookmarks, add, notesBySecond } = await launch();
  const id = add({ moment: moment(200) }, 'أ');
  add({ moment: moment(205) }, 'ب');
  bookmarks.nudge(id, 5);
  bookmarks.nudge(id, 5);
  expect(bookmarks.finishEditing(id)).toBeUndefined();
  expect(notesBySecond()).toEqual([
    [205, 'ب'],
    [210, 'أ'],
  ]);
});

test('a merge keeps a kind, and an open question above any other', async () => {
  const { bookmarks, add, move, all } = await launch();
  bookmarks.setKind(add({ moment: moment(10) }), 'evidence');
  move(add({ moment: moment(11) }), -1);
  expect(all()).toMatchObject([{ kind: 'evidence' }]);
  bookmarks.setKind(add({ moment: moment(11) }), 'question');
  move(all()[0].id, 1);
  expect(all()).toMatchObject([{ kind: 'question' }]);
});

test('an overwritten note comes back by undo or after a kill, until the edit is confirmed', async () => {
  const { world, bookmarks, add, all } = await launch();
  const id = add({ moment: moment(10) }, 'الأصل');
  for (const typed of ['', 'خ', 'خطأ']) await bookmarks.setNote(id, typed);
  expect((await launch(world)).all()).toMatchObject([{ note: 'خطأ', previousNote: 'الأصل' }]);
  bookmarks.finishEditing(id).undo();
  expect(all()[0].note).toBe('الأصل');

  await bookmarks.setNote(id, 'الأصل وزيادة');
  expect(bookmarks.finishEditing(id)).toBeUndefined();
  await bookmarks.setNote(id, 'غيره');
  expect(bookmarks.finishEditing(id, { confirmed: true })).toBeUndefined();
  expect(all()[0].previousNote).toBeUndefined();
});

test('every deleted mark can be put back for 30 days, after a restart too', async () => {
  const { world, bookmarks, add } = await launch();
  const ids = ['أ', 'ب', 'ج'].map((note, second) => add({ moment: moment(second) }, note));
  for (const id of ids) bookmarks.remove(id);
  await settle();
  world.clock.advance(29.9 * 86_400_000);
  const later = await launch(world);
  later.bookmarks.putBack(ids[0]);
  expect(later.notesBySecond()).toEqual([[0, 'أ']]);
  expect(later.records.deletedMarks.get().size).toBe(2);
  world.clock.advance(0.2 * 86_400_000);
  await world.goTo('foreground');
  expect([...world.disk.values.keys()].filter((key) => key.includes('deletedMarks'))).toEqual([]);
});

test('undoing a merge keeps what was typed after it', async () => {
  const { bookmarks, move, add, notesBySecond } = await launch();
  add({ moment: moment(10) }, 'أ');
  const id = add({ moment: moment(11) }, 'ب');
  const undo = move(id, -1);
  void bookmarks.setNote(id, 'زيادة');
  undo();
  expect(notesBySecond()).toEqual([
    [10, 'أ'],
    [11, 'زيادة'],
  ]);
});

test('a nudge stops at the ends, and a shortened lesson leaves the stored second alone', async () => {
  const { world, connection, bookmarks, add, notesBySecond } = await launch();
  bookmarks.nudge(add({ moment: moment(2) }), -5);
  const late = add({ moment: moment(598) });
  bookmarks.nudge(late, 5);
  world.server.publish({ lessons: [aLesson('l1', { durationSec: 300 })] });
  await connection.check();
  bookmarks.nudge(late, 1);
  expect(notesBySecond().map(([second]) => second)).toEqual([0, 600]);
});

test('an offered moment is linked and unlinked, and unlinking onto a page merges', async () => {
  const { bookmarks, add, all } = await launch();
  const id = add({ page: PAGE }, 'أ');
  bookmarks.setMoment(id, moment(70.5, 'l4'));
  expect(all()).toMatchObject([{ ...PAGE, ...moment(70, 'l4'), titles: { lesson: 'حياة القلب' } }]);
  add({ page: PAGE }, 'ب');
  bookmarks.setMoment(id, undefined);
  bookmarks.finishEditing(id);
  expect(all()).toMatchObject([{ ...PAGE, lessonId: null, timeSec: null, note: 'أ\n—\nب' }]);
  expect(all()[0].titles).toEqual({ book: 'كتاب التوكل' });
});

test('undoing a delete brings the note back, beside one written there since', async () => {
  const { bookmarks, add, notesBySecond } = await launch();
  const undo = bookmarks.remove(add({ moment: moment(10) }, 'أ'));
  expect(notesBySecond()).toEqual([]);
  add({ moment: moment(10) }, 'ب');
  undo();
  expect(notesBySecond()).toEqual([[10, 'أ\n—\nب']]);
});

test('neither an undo nor a late keystroke writes back after an erase', async () => {
  const { storage, bookmarks, add, all } = await launch();
  const open = add({ moment: moment(5) });
  const undo = bookmarks.remove(add({ moment: moment(10) }));
  await storage.erase();
  undo();
  await bookmarks.setNote(open, 'متأخرة');
  expect(all()).toEqual([]);
});

test('it outlives its lesson and its book, under their last titles', async () => {
  const { world, connection, add } = await launch();
  add({ moment: moment(10), page: PAGE });
  world.server.publish({ lessons: [aLesson('l1', { title: 'المقدمة' })] });
  await connection.check();
  await settle();
  world.server.publish({
    removed: [
      { kind: 'lesson', id: 'l1' },
      { kind: 'book', id: 'b1' },
    ],
  });
  await connection.check();
  await settle();
  expect((await launch(world)).all()[0].titles).toEqual({
    track: 'العقيدة والتوحيد',
    section: 'كتاب التوكل',
    lesson: 'المقدمة',
    book: 'كتاب التوكل',
  });
});

test("a lesson's list is by time, and keeps its identity while others change", async () => {
  const { bookmarks, add } = await launch();
  for (const second of [30, 10, 20]) add({ moment: moment(second) });
  const list = bookmarks.index.lessons.of('l1');
  expect(list.map(({ timeSec }) => timeSec)).toEqual([10, 20, 30]);
  add({ moment: moment(1, 'l2'), page: PAGE }, 'أخرى');
  await settle();
  expect(bookmarks.index.lessons.of('l1')).toBe(list);
});

test('no run of nudges, links and undos drops a note or leaves twins, through failing writes', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'nudge', 'link', 'unlink', 'delete', 'undo'),
    target: fc.nat(9),
    second: fc.integer({ min: -2, max: 3 }),
    onPage: fc.boolean(),
    fails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const { world, storage, bookmarks, all } = await launch();
      const written: string[] = [];
      let undo: (() => void) | undefined;
      for (const [n, { action, target, second, onPage, fails }] of steps.entries()) {
        world.disk.failWrites = fails;
        const id = all()[target % all().length]?.id ?? 'none';
        if (action === 'add') {
          const added = bookmarks.add({ moment: moment(second), page: onPage ? PAGE : undefined });
          if (added.isNew) void bookmarks.setNote(added.id, written[written.push(`<${n}>`) - 1]);
        } else if (action === 'nudge') bookmarks.nudge(id, second);
        else if (action === 'link') bookmarks.setMoment(id, moment(second));
        else if (action === 'unlink') bookmarks.setMoment(id, undefined);
        else if (action === 'delete') bookmarks.remove(id)();
        else [undo] = [void undo?.()];
        for (const mark of all()) undo = bookmarks.finishEditing(mark.id)?.undo ?? undo;
        await settle();
      }
      world.disk.failWrites = false;
      await storage.save();
      const kept = (await launch(world)).all();
      for (const note of written) expect(kept.map((b) => b.note).join()).toContain(note);
      expect(new Set(kept.map(placeKey)).size).toBe(kept.length);
    }),
    { numRuns: 150 },
  );
});
