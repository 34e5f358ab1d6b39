import { MemoryDocuments } from '@test/rules/memoryDocuments';
import { settle } from '@test/rules/world';

import { lastRead } from '../../library/shelf';
import { Listener } from '../../playback/__tests__/listener';
import { ReadingService } from '../../reading/readingService';
import { BackupService } from '../backupService';
import { VERSION_1 } from './device';

const HOUR = 3_600_000;

async function aPhone(hoursLater = 0) {
  const world = new Listener();
  world.clock.advance(hoursLater * HOUR);
  const app = await world.start();
  const documents = new MemoryDocuments();
  const backup = new BackupService({ ...app, documents });
  const reading = new ReadingService(app);
  const book = (id: string) => app.catalog.current.book(id);
  return {
    ...app,
    async hear(id: string, fromSec: number, sec: number) {
      await app.listenAt(id, fromSec);
      await app.engine.run(sec);
    },
    async read(id: string, ...pages: number[]) {
      for (const page of pages) {
        await reading.turnTo(book(id), { page });
        const stop = reading.watchPage(book(id), page);
        world.clock.advance(3000);
        stop();
      }
    },
    async backUp() {
      app.playback.pause();
      return (await backup.create()).content as string;
    },
    async restore(text: string) {
      documents.picked = text;
      const outcome = await backup.restore();
      await settle();
      return outcome;
    },
    place: () => [app.state().lessonId, app.saved(app.state().lessonId).positionSec],
    page() {
      const { book, page } = lastRead(app.catalog.current, app.records.reading.get().values());
      return [book.id, page];
    },
  };
}

/** At 8:08 and page 22. */
async function aBackup(hoursLater = 0) {
  const old = await aPhone(hoursLater);
  await old.hear('l2', 400, 88);
  await old.read('b1', 20, 21, 22);
  return old.backUp();
}

test.each([
  ['the same lesson and book', 'l2', 'b1'],
  ['another lesson and book', 'l1', 'b2'],
])("after a glance at %s, the backup's places and Continue win", async (_, lessonId, bookId) => {
  const [text, phone] = [await aBackup(), await aPhone(1)];
  await phone.read(bookId, 1, 2);
  await phone.hear(lessonId, 0, 55);
  await phone.restore(text);
  await phone.engine.run(10);
  expect([phone.place(), phone.page()]).toEqual([
    ['l2', 488],
    ['b1', 22],
  ]);
  expect(Math.abs(phone.playback.positionSec() - 488)).toBeLessThanOrEqual(3);
  expect(await phone.restore(text)).toMatchObject({ changed: false });
});

test.each([
  ['the same lesson and book', 'l2', 'b1'],
  ['another lesson and book', 'l1', 'b2'],
])("after 60 s and 3 pages of %s, the device's stand", async (_, lessonId, bookId) => {
  const [text, phone] = [await aBackup(), await aPhone(1)];
  await phone.read(bookId, 1, 2, 3);
  await phone.hear(lessonId, 0, 62);
  await phone.restore(text);
  expect([phone.place(), phone.page()]).toEqual([
    [lessonId, 62],
    [bookId, 3],
  ]);
  expect(phone.saved('l2').maxPositionSec).toBe(488);
});

test('study from before the backup does not count, even with a glance after it', async () => {
  const phone = await aPhone();
  await phone.hear('l2', 0, 100);
  await phone.read('b1', 1, 2, 3);
  phone.playback.pause();
  phone.world.clock.advance(2 * HOUR);
  await phone.hear('l2', 100, 2);
  await phone.read('b1', 4);
  await phone.restore(await aBackup(1));
  expect([phone.place(), phone.page()]).toEqual([
    ['l2', 488],
    ['b1', 22],
  ]);
});

test('a glance in the backup does not displace study here', async () => {
  const [phone, other] = [await aPhone(), await aPhone(1)];
  await phone.hear('l2', 400, 88);
  await other.hear('l2', 0, 2);
  await phone.restore(await other.backUp());
  expect(phone.place()).toEqual(['l2', 488]);
});

test("of two backups the later one's places stay, whichever is restored last", async () => {
  const late = await aBackup();
  for (const order of [
    [VERSION_1, late],
    [late, VERSION_1],
  ]) {
    const phone = await aPhone(1);
    for (const text of order) await phone.restore(text);
    expect([phone.place(), phone.page()]).toEqual([
      ['l2', 488],
      ['b1', 22],
    ]);
  }
});
