import fc from 'fast-check';
import { z } from 'zod';

import { settle, World } from '@test/rules/world';

import { decodeRecord, encodeRecord, versionOf } from '../recordFormat';

const AT = '2027-01-06T09:00:00.000Z';
const KEY = 'learner/bookmarks/m1';

const mark = (id: string, note = 'فائدة') => ({
  id,
  lessonId: 'l1',
  timeSec: 272,
  bookId: null,
  page: null,
  note,
  titles: {},
  createdAt: AT,
  updatedAt: AT,
});

async function withBookmark() {
  const world = new World();
  const app = await world.launch();
  await app.records.bookmarks.put('m1', mark('m1'));
  return { world, ...app };
}

test('a save shows at once, and is confirmed only once it is stored', async () => {
  const world = new World();
  const { records } = await world.launch();
  const saving = records.bookmarks.put('m1', mark('m1'));
  expect(records.bookmarks.find('m1')).toEqual(mark('m1'));
  expect(world.disk.values.has(KEY)).toBe(false);
  expect(await saving).toBe(true);
  expect(JSON.parse(world.disk.values.get(KEY))).toEqual({
    v: versionOf(records.bookmarks.kind),
    data: mark('m1'),
  });
});

test('a failed save is reported, kept, and stored by the next one', async () => {
  const { world, records, storage } = await withBookmark();
  world.disk.failWrites = true;
  expect(await records.bookmarks.put('m2', mark('m2'))).toBe(false);
  expect(storage.health.get().unsaved).toBe(true);

  world.disk.failWrites = false;
  await records.settings.patch({ speed: 1.5 });
  expect(storage.health.get().unsaved).toBe(false);
  expect((await world.launch()).records.bookmarks.find('m2')).toEqual(mark('m2'));
});

test('a record that could not be read back is refused before it is stored', async () => {
  const { records } = await withBookmark();
  expect(() => records.bookmarks.put('m1', { ...mark('m1'), timeSec: NaN })).toThrow();
  expect(records.bookmarks.find('m1')).toEqual(mark('m1'));
});

test('a store that cannot be read stops the launch, and nothing is overwritten', async () => {
  const { world } = await withBookmark();
  const before = new Map(world.disk.values);
  world.disk.failReads = true;
  await expect(world.launch()).rejects.toThrow();
  expect(world.disk.values).toEqual(before);
});

describe.each([
  ['cut short', '{"v":1,"data":{"id":"m1","note":"فائ'],
  ['of the wrong shape', '{"v":1,"data":{"id":7}}'],
  ['of no version', JSON.stringify({ v: 0, data: mark('m1') })],
  ['empty', ''],
])('a record that is %s', (_, text) => {
  test('is set aside, reported once, and kept when its key is written again', async () => {
    const { world } = await withBookmark();
    world.disk.values.set(KEY, text);
    expect((await world.launch({ mirror: false })).storage.health.get().setAside).toBe(1);

    const { storage, records } = await world.launch({ mirror: false });
    expect(storage.health.get().setAside).toBe(0);
    await records.bookmarks.put('m1', mark('m1', 'أخرى'));
    expect((await storage.readSetAside()).map(([, kept]) => kept)).toEqual([text]);
  });

  test('is set aside by a save that finds it, which builds on the last good copy', async () => {
    const { world, records, storage } = await withBookmark();
    world.disk.values.set(KEY, text);
    await records.bookmarks.update('m1', (old) => ({ ...old, timeSec: 5 }));
    expect((await storage.readSetAside()).map(([, kept]) => kept)).toEqual([text]);
    expect((await world.launch()).records.bookmarks.find('m1').note).toBe('فائدة');
  });

  test("comes back from a phone's mirror", async () => {
    const { world } = await withBookmark();
    world.disk.values.set(KEY, text);
    expect((await world.launch()).records.bookmarks.find('m1')).toEqual(mark('m1'));
  });
});

test('a record passes through the migrations after its own version, and no others', () => {
  const format = {
    schema: z.string(),
    migrations: [(old: string) => `${old}+2`, (old: string) => `${old}+3`],
  };
  const opened = [1, 2, 3, 4].map((v) => decodeRecord(format, JSON.stringify({ v, data: 'x' })));
  expect(opened).toMatchObject([
    { record: 'x+2+3' },
    { record: 'x+3' },
    { record: 'x' },
    { problem: 'later' },
  ]);
  expect(JSON.parse(encodeRecord(format, 'x'))).toEqual({ v: 3, data: 'x' });
});

test("a later release's record is no damage, and outlasts this one's saves and deletes", async () => {
  const { world } = await withBookmark();
  const text = JSON.stringify({ v: 99, data: { words: 'فائدة' } });
  world.disk.values.set(KEY, text);
  const { storage, records } = await world.launch();
  expect(storage.health.get()).toMatchObject({ setAside: 0, later: true });
  expect((await storage.readSetAside()).map(([, kept]) => kept)).toEqual([text]);

  expect(await records.bookmarks.put('m1', mark('m1', 'أخرى'))).toBe(true);
  const again = (await world.launch()).records.bookmarks;
  expect(again.find('m1').note).toBe('أخرى');
  await again.remove('m1');
  expect([world.disk.values.get(KEY), world.disk.mirrored.get(KEY)]).toEqual([text, text]);
});

test('a wiped store is refilled from the mirror, without what had been deleted', async () => {
  const { world, records } = await withBookmark();
  await records.bookmarks.put('m2', mark('m2'));
  await records.bookmarks.remove('m2');
  world.disk.values.clear();
  const after = await world.launch();
  expect(after.records.bookmarks.get().values()).toEqual([mark('m1')]);
  expect(after.storage.health.get().recovered).toBe(true);
  after.storage.dismissNotices();
  expect(after.storage.health.get().recovered).toBe(false);
});

test('erasing leaves nothing in the store, the mirror or another tab', async () => {
  const { world, records, storage } = await withBookmark();
  const otherTab = await world.launch();
  const told = jest.fn();
  otherTab.storage.erasing.subscribe(told);
  void records.settings.patch({ theme: 'dark' });
  await storage.erase();
  await settle();
  expect([...world.disk.values.keys()].filter((key) => key.startsWith('learner/'))).toEqual([]);
  expect(world.disk.mirrored.size).toBe(0);
  expect(told).toHaveBeenCalledTimes(1);
  expect(otherTab.records.bookmarks.get().size).toBe(0);
  expect(records.settings.get().theme).toBe('system');
});

test("two tabs' changes all arrive, in any order and through failing writes", async () => {
  const step = fc.record({ tab: fc.nat(1), fails: fc.boolean(), waits: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 20 }), async (steps) => {
      const world = new World();
      const tabs = [await world.launch({ sync: false }), await world.launch({ sync: false })];
      for (const { tab, fails, waits } of steps) {
        world.disk.failWrites = fails;
        void tabs[tab].records.bookmarks.update('m1', (old = mark('m1', '')) => ({
          ...old,
          note: `${old.note}x`,
        }));
        if (waits) await settle();
      }
      world.disk.failWrites = false;
      await settle();
      for (const { storage } of tabs) await storage.save();
      await settle();
      for (const { records } of [...tabs, await world.launch({ sync: false })]) {
        expect(records.bookmarks.find('m1').note).toHaveLength(steps.length);
      }
    }),
    { numRuns: 50 },
  );
});
