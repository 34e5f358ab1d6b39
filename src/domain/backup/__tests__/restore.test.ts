import fc from 'fast-check';

import { idsOf } from '../../bookmarks/merge';
import { aDevice, VERSION_1 } from './device';

type Device = Awaited<ReturnType<typeof aDevice>>;

const study = fc.array(
  fc.record({
    action: fc.constantFrom('note', 'nudge', 'listen', 'mark', 'read'),
    n: fc.nat(3),
    text: fc.constantFrom('أ', 'أب', 'ب ', 'ج\nد', 'ه'.repeat(200)),
  }),
  { maxLength: 12, size: 'max' },
);

/** Uses a device as a learner would, in few enough places that two devices often meet. */
async function use(device: Device, steps) {
  const { world, bookmarks, records, progress, activity, catalog } = device;
  for (const { action, n, text } of steps) {
    world.clock.advance(n * 1000);
    const now = world.clock.now();
    const lesson = catalog.current.lesson(n % 2 ? 'l1' : 'l2');
    if (action === 'note') {
      const { id } = bookmarks.add({ moment: { lessonId: 'l1', timeSec: n } });
      void bookmarks.setNote(id, text);
      bookmarks.finishEditing(id);
    } else if (action === 'nudge') {
      const id = records.bookmarks.get().values()[n]?.id;
      bookmarks.nudge(id, 1);
      bookmarks.finishEditing(id);
    } else if (action === 'listen') {
      activity.addListening(now - 60_100, now);
      void progress.savePosition(lesson, text.length + n, { heard: true });
    } else if (action === 'mark') {
      progress.toggleCompleted(lesson);
    } else {
      activity.addPage('b1', n + 1);
      void records.reading.update('b1', (state) => ({
        bookId: 'b1',
        lastPage: n + 1,
        pagesRead: [...new Set([...(state?.pagesRead ?? []), n + 1])],
        updatedAt: new Date(now).toISOString(),
      }));
    }
  }
  return device.backUp();
}

const partsOf = (note: string) => note.split('—').map((part) => part.trim());

/** What adds up. A place is one side's or the other's, and has tests of its own. */
function seen({ records }: Device) {
  const by = (collection, keyOf, shown) =>
    Object.fromEntries(
      collection
        .get()
        .values()
        .map((record) => [keyOf(record), shown(record)]),
    );
  const sorted = (pages: number[] = []) => [...pages].sort();
  return {
    notes: new Set(
      records.bookmarks
        .get()
        .values()
        .flatMap(({ note }) => partsOf(note)),
    ),
    progress: by(
      records.progress,
      (p) => p.lessonId,
      (p) => [p.maxPositionSec, p.completed, p.completedAt],
    ),
    reading: by(
      records.reading,
      (r) => r.bookId,
      (r) => sorted(r.pagesRead),
    ),
    days: by(
      records.days,
      (d) => d.date,
      (d) => [d.listenSec, sorted(d.pages.b1), d.lessonsCompleted],
    ),
  };
}

async function restoredFrom(...backups: string[]) {
  const device = await aDevice();
  for (const text of backups) await device.restore(text);
  return device;
}

/** An early and a late backup of one phone, and one of another. */
const overBackups = (check: (backups: string[], phones: Device[]) => Promise<void>) =>
  fc.assert(
    fc.asyncProperty(study, study, study, async (early, late, elsewhere) => {
      const [a, b] = [await aDevice(), await aDevice()];
      await check([await use(a, early), await use(a, late), await use(b, elsewhere)], [a, b]);
    }),
    { numRuns: 40 },
  );

test('restoring again changes nothing', () =>
  overBackups(async (backups, [phone]) => {
    const unchanged = { changed: false, newBookmarks: 0 };
    for (const text of backups) {
      await phone.restore(text);
      expect(await phone.restore(text)).toMatchObject(unchanged);
    }
    expect(await phone.restore(await phone.backUp())).toMatchObject(unchanged);
    const before = [seen(phone), phone.records.bookmarks.get().values()];
    for (const text of backups) await phone.restore(text);
    expect([seen(phone), phone.records.bookmarks.get().values()]).toEqual(before);
  }));

test('the order of restores does not matter, nor which phone restores which', () =>
  overBackups(async ([early, late, elsewhere], [a, b]) => {
    const expected = seen(await restoredFrom(early, late, elsewhere));
    expect(seen(await restoredFrom(elsewhere, late, early))).toEqual(expected);
    await a.restore(elsewhere);
    await a.restore(early);
    await b.restore(await a.backUp());
    expect([seen(a), seen(b)]).toEqual([expected, expected]);
  }));

test('nothing of either side is lost, and each minute counts once', () =>
  overBackups(async (backups, [a, b]) => {
    const listened = (device: Device) => device.records.days.find('2027-01-06')?.listenSec ?? 0;
    const total = listened(a) + listened(b);
    for (const text of backups) await a.restore(text);
    expect(listened(a)).toBeCloseTo(total);
    const reopened = await aDevice(a.world);
    const [kept, marks] = [seen(reopened), reopened.records.bookmarks.get().values()];
    for (const side of backups.map((text) => JSON.parse(text))) {
      for (const bookmark of side.bookmarks) {
        const { note } = marks.find((mark) => idsOf(mark).includes(bookmark.id));
        expect(partsOf(note)).toEqual(expect.arrayContaining(partsOf(bookmark.note)));
      }
      for (const { lessonId, completed, maxPositionSec } of side.progress) {
        const progress = reopened.records.progress.find(lessonId);
        expect(progress.completed || !completed).toBe(true);
        expect(progress.maxPositionSec).toBeGreaterThanOrEqual(maxPositionSec);
      }
      for (const { pagesRead } of side.reading) {
        expect(kept.reading.b1).toEqual(expect.arrayContaining(pagesRead));
      }
    }
  }));

test('a mark moved and shortened since the backup stays one, where it is, with both notes', async () => {
  const { bookmarks, records, restore, backUp } = await aDevice();
  const { id } = bookmarks.add({ moment: { lessonId: 'l1', timeSec: 200 } });
  await bookmarks.setNote(id, 'حديث 12');
  const text = await backUp();
  bookmarks.nudge(id, 5);
  await bookmarks.setNote(id, 'حديث 1');
  expect(await restore(text)).toMatchObject({ newBookmarks: 0 });
  expect(records.bookmarks.get().values()).toMatchObject([
    { id, timeSec: 205, note: 'حديث 1\n—\nحديث 12' },
  ]);
});

test('a mark merged into another since the backup does not come back beside it', async () => {
  const { bookmarks, restore, backUp } = await aDevice();
  const [id] = [200, 205].map(
    (timeSec) => bookmarks.add({ moment: { lessonId: 'l1', timeSec } }).id,
  );
  const text = await backUp();
  for (const bySec of [5, 5]) {
    bookmarks.nudge(id, bySec);
    bookmarks.finishEditing(id);
  }
  expect(await restore(text)).toMatchObject({ changed: false });
});

test('a reminder set up again by hand is not doubled, and choices made here stand', async () => {
  const { records, restore } = await aDevice();
  const [fajr, evening] = JSON.parse(VERSION_1).reminders;
  await records.reminders.put('fajr', { ...fajr, time: '05:15' });
  await records.reminders.put('again', { ...evening, id: 'again' });
  await records.settings.patch({ theme: 'light' });
  await restore(VERSION_1);
  await restore(VERSION_1);
  expect(records.reminders.get().values()).toMatchObject([{ time: '05:15' }, { id: 'again' }]);
  expect(records.settings.get()).toMatchObject({ theme: 'light', dailyGoalMin: 30 });
  expect(records.fajr.get().offsetMin).toBe(0);
});

test('coordinates stay behind, so a calculated Fajr arrives switched off and the learner is told', async () => {
  const old = await restoredFrom(VERSION_1);
  await old.records.fajr.patch({ mode: 'calculated', lat: 30.04, lng: 31.24 });
  const text = await old.backUp();
  expect(text).not.toMatch(/30\.04|31\.24/);
  expect(await old.restore(text)).toMatchObject({ changed: false, fajrOff: false });

  const { records, restore } = await aDevice();
  expect(await restore(text)).toMatchObject({ fajrOff: true });
  expect(records.reminders.find('fajr').enabled).toBe(false);
  expect(records.reminders.find('r1').enabled).toBe(true);
  expect(records.fajr.get()).toMatchObject({ mode: 'manual', method: 'Egyptian', offsetMin: 10 });
});
