import fc from 'fast-check';

import { settle } from '@test/rules/world';
import { aBook, aLesson } from '@test/support/catalogFixture';

import { aDevice, VERSION_1 } from '../../backup/__tests__/device';
import { aListener } from '../../playback/__tests__/listener';
import { BookmarkService } from '../bookmarkService';
import { PageMoment } from '../pageMoment';
import { MARK_KINDS } from '../record';

const LINE = { x: 0.1, y: 0.2, width: 0.8, height: 0.05 };

/** Publishes l2 and b1 anew, each shifted by so much. Null is another recording or edition. */
async function republish({ world, connection }, sec: number | null, pages: number | null) {
  world.clock.advance(1000);
  const until = new Date(world.clock.now()).toISOString();
  world.clock.advance(1000);
  const { lessons, books } = world.server.catalog;
  const [lesson, book] = [
    lessons.find(({ id }) => id === 'l2'),
    books.find(({ id }) => id === 'b1'),
  ];
  const history = (item, version, length, start, by) => [
    ...(item.earlier ?? []),
    {
      version,
      length,
      until,
      kept: by === null ? [] : [{ first: start + Math.max(0, -by), last: length, by }],
    },
  ];
  const name = (lesson.earlier?.length ?? 0) + 1;
  world.server.publish({
    lessons: [
      aLesson('l2', {
        ...lesson,
        audioUrl: `/media/l2-${name}.mp3`,
        durationSec: lesson.durationSec + (sec ?? 0),
        earlier: history(lesson, lesson.audioUrl, lesson.durationSec, 0, sec),
      }),
    ],
    books: [
      aBook('b1', {
        ...book,
        pdfUrl: `/media/b1-${name}.pdf`,
        pages: book.pages + (pages ?? 0),
        earlier: history(book, book.pdfUrl, book.pages, 1, pages),
      }),
    ],
  });
  await connection.check();
  await settle();
}

test('ends, kinds and areas survive merges, shifts, backups and restores, in any order', async () => {
  const aMark = fc.record({
    tenths: fc.integer({ min: 3000, max: 20_000 }),
    length: fc.option(fc.integer({ min: 10, max: 900 }), { nil: undefined }),
    page: fc.integer({ min: 30, max: 90 }),
    marksLines: fc.boolean(),
    kind: fc.constantFrom(...MARK_KINDS),
    answered: fc.boolean(),
  });
  const step = fc.oneof(
    fc.record({ add: aMark }),
    fc.record({ sec: fc.integer({ min: -20, max: 20 }), pages: fc.integer({ min: -2, max: 4 }) }),
    fc.record({ mergeInto: fc.nat() }),
    fc.constantFrom('backUp', 'restore', 'newPhone'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      let phone = await aDevice();
      let backup = await phone.backUp();
      let expected = [];
      for (const [n, step] of steps.entries()) {
        const { bookmarks, world } = phone;
        if (step === 'backUp') backup = await phone.backUp();
        else if (step === 'restore') await phone.restore(backup);
        else if (step === 'newPhone') {
          const text = await phone.backUp();
          await phone.storage.erase();
          await (phone = await aDevice(world)).restore(text);
        } else if ('add' in step) {
          const { tenths, length, page, marksLines, kind, answered } = step.add;
          const timeSec = length ? tenths / 10 : Math.floor(tenths / 10);
          const endSec = length && (tenths + length) / 10;
          const area = marksLines ? [{ ...LINE, y: n / 20 }] : undefined;
          const moment = { lessonId: 'l2', timeSec, endSec };
          const { id, isNew } = bookmarks.add({ moment, page: { bookId: 'b1', page, area } });
          if (!isNew) continue;
          bookmarks.setKind(id, kind);
          bookmarks.setAnswered(id, answered);
          await bookmarks.setNote(id, `<${n}>`);
          const chosen = kind === 'benefit' ? {} : { kind, answered };
          expected.push({ timeSec, endSec, page, area, notes: [`<${n}>`], chosen });
        } else if ('mergeInto' in step && expected.length > 0) {
          const { timeSec, endSec, page, area, notes } = expected[step.mergeInto % expected.length];
          const { id } = bookmarks.add({ page: { bookId: 'b1', page, area } });
          await bookmarks.setNote(id, `<${n}>`);
          bookmarks.setMoment(id, { lessonId: 'l2', timeSec, endSec });
          expect(bookmarks.finishEditing(id).outcome).toBe('merged');
          notes.unshift(`<${n}>`);
        } else if ('sec' in step) {
          await republish(phone, step.sec, step.pages);
          const shifted = (sec) => sec && Math.round((sec + step.sec) * 10) / 10;
          expected = expected.map((mark) => ({
            ...mark,
            timeSec: shifted(mark.timeSec),
            endSec: shifted(mark.endSec),
            page: mark.page + step.pages,
          }));
        }
        world.clock.advance(1000);
      }
      await settle();
      const marks = (await aDevice(phone.world)).bookmarks.index.lessons.of('l2');
      expect(marks).toHaveLength(expected.length);
      for (const { notes, chosen, ...place } of expected) {
        const mark = marks.find(({ note }) => note === notes.join('\n—\n'));
        const { timeSec, endSec, page, area } = mark;
        expect({ timeSec, endSec, page, area }).toEqual(place);
        expect(mark).toMatchObject(chosen);
      }
    }),
    { numRuns: 60 },
  );
});

test("1.0.0's marks are dated by their stamps, and keep their own second in storage", async () => {
  const phone = await aDevice();
  await phone.restore(VERSION_1);
  await republish(phone, -17, 4);
  await phone.bookmarks.setNote('m2', 'عُدّلت بعد القص');
  expect(phone.bookmarks.index.find('m2')).toMatchObject({ timeSec: 713, page: 41 });
  expect(phone.records.bookmarks.find('m2')).toMatchObject({ timeSec: 730, page: 37 });
  const again = phone.bookmarks.add({ moment: { lessonId: 'l2', timeSec: 255 } });
  expect(again).toMatchObject({ id: 'm1', isNew: false });
  phone.bookmarks.nudge('m2', 5);
  expect(phone.bookmarks.index.find('m2')).toMatchObject({ timeSec: 718, page: 41 });
});

test('where no shift fits, a mark says so, shows no lines, and merges with nothing', async () => {
  const phone = await aDevice();
  const place = {
    moment: { lessonId: 'l2', timeSec: 100 },
    page: { bookId: 'b1', page: 9, area: [LINE] },
  };
  const { id } = phone.bookmarks.add(place);
  await republish(phone, null, null);
  expect(phone.bookmarks.index.find(id)).toMatchObject({
    momentIsEarlier: true,
    pageIsEarlier: true,
    area: undefined,
  });
  expect(phone.records.bookmarks.find(id).area).toEqual([LINE]);
  expect(phone.bookmarks.add({ ...place, page: { bookId: 'b1', page: 9 } }).isNew).toBe(true);
});

test('marks stay in step with a downloaded older copy, and follow when it goes', async () => {
  const app = await aListener();
  const bookmarks = new BookmarkService(app);
  await app.downloads.add('lesson', ['l2']);
  await settle();
  await app.world.setNetwork('cellular');
  bookmarks.add({ moment: { lessonId: 'l2', timeSec: 100 } });
  await republish(app, -17, 0);
  bookmarks.add({ moment: { lessonId: 'l2', timeSec: 200 } });
  const seconds = () => bookmarks.index.lessons.of('l2').map(({ timeSec }) => timeSec);
  expect(seconds()).toEqual([100, 200]);
  await app.downloads.remove(['l2']);
  expect(seconds()).toEqual([83, 183]);
});

test("a page takes its lesson's moment only while that plays or has just been paused", async () => {
  const app = await aListener();
  const pageMoment = new PageMoment(app);
  const how = (bookId = 'b1') => Object.keys(pageMoment.of(app.catalog.current.book(bookId)));
  expect(how()).toEqual([]);
  await app.listenAt('l2', 300);
  await app.engine.run(200);
  expect([how(), how('b2')]).toEqual([['tied'], ['offered']]);
  app.playback.pause();
  app.world.clock.advance(60_000);
  expect(how()).toEqual(['tied']);
  app.world.clock.advance(10 * 60_000);
  expect(how()).toEqual(['offered']);

  const nextMorning = await app.world.start();
  const book = nextMorning.catalog.current.book('b1');
  expect(new PageMoment(nextMorning).of(book)).toMatchObject({ offered: { lessonId: 'l2' } });
});
