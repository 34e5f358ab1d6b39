import fc from 'fast-check';

import { BACKED_UP, BACKUP_LIMIT_BYTES, parseBackup } from '../format';
import { aDevice, VERSION_1 } from './device';

const saved = JSON.parse(VERSION_1);
const first = Object.fromEntries(
  BACKED_UP.filter((name) => name in saved).map((name) => [name, 1]),
);
const edited = (fields: object) => JSON.stringify({ ...saved, ...fields });

test('a version 1 backup opens whole, and lasts', async () => {
  const phone = await aDevice();
  expect(await phone.restore(VERSION_1)).toMatchObject({ changed: true, newBookmarks: 3 });
  const { createdAt, version, days, ...rest } = saved;
  const listening = { lessonId: 'l2', detours: [{ from: { lessonId: 'l2', timeSec: 1865 } }] };
  const { origin, ...day } = days[0];
  const again = await (await aDevice(phone.world)).backUp();
  expect(JSON.parse(again)).toMatchObject({ ...rest, days: [day], listening });
  expect(await phone.restore(VERSION_1)).toMatchObject({ changed: false, newBookmarks: 0 });
});

test('it holds every kind of record but downloads and deleted marks, and nothing of the device', async () => {
  const { records, restore, backup } = await aDevice();
  await restore(VERSION_1);
  await records.reminders.update('r1', (r) => ({ ...r, notificationIds: ['device-only'] }));
  await records.certificates.update('c1', (c) => ({ ...c, filePath: 'device-only' }));
  await records.settings.patch({ sleepTimer: { endsAt: null, endOfLesson: true } });
  const { name, content } = await backup.create();
  expect(name).toBe('durus-backup-2027-01-06.json');
  expect(content).not.toMatch(/device-only|"endOfLesson":true/);
  const held = JSON.parse(content as string);
  expect(Object.keys(records).filter((kind) => !(kind in held))).toEqual([
    'deletedMarks',
    'downloads',
  ]);
});

test('a record that was set aside as unreadable is in the backup', async () => {
  const { world } = await aDevice();
  world.disk.values.set('learner/bookmarks/m7', '{"v":1,"data":{"note":"فائدة مقطو');
  const { setAside } = JSON.parse(await (await aDevice(world)).backUp());
  expect(setAside).toMatchObject([{ text: expect.stringContaining('فائدة مقطو') }]);
});

test('no backup is made from a store that cannot be read', async () => {
  const { world, backup } = await aDevice();
  world.disk.failReads = true;
  await expect(backup.create()).rejects.toThrow();
});

test('one that an editor saved again gives the same result', () => {
  const resaved = `\uFEFF${VERSION_1.replaceAll('\n', '\r\n')}\r\n`;
  expect(parseBackup(resaved)).toEqual(parseBackup(VERSION_1));
});

test.each([
  ['empty', '', 'not-a-backup'],
  ['a PDF', '%PDF-1.7 …', 'not-a-backup'],
  ["another app's", '{"version":1,"bookmarks":[]}', 'not-a-backup'],
  ['null', 'null', 'not-a-backup'],
  ['cut short', VERSION_1.slice(0, 900), 'damaged'],
  ['missing a part', edited({ days: undefined }), 'damaged'],
  ['wrong in one record', edited({ progress: [...saved.progress, { lessonId: 'l3' }] }), 'damaged'],
  ['naming a path', edited({ bookmarks: [{ ...saved.bookmarks[0], id: '../x' }] }), 'damaged'],
  ['aimed at another key', edited({ setAside: [{ key: 'catalog/x', text: '' }] }), 'damaged'],
  ['past counting', edited({ days: [{ ...saved.days[0], listenSec: 1e308 }] }), 'damaged'],
  ['of no version', edited({ version: '1' }), 'damaged'],
  ['from a later release', edited({ version: 3, bookmarks: 'other' }), 'newer'],
  ['holding a later kind', edited({ version: 2, versions: { ...first, quizzes: 1 } }), 'newer'],
  ['holding a later version', edited({ version: 2, versions: { ...first, days: 99 } }), 'newer'],
  ['naming no kinds', edited({ version: 2, versions: {} }), 'damaged'],
])('a file that is %s changes nothing, and says why', async (_, text, problem) => {
  const { world, restore, storage } = await aDevice();
  const before = new Map(world.disk.values);
  expect(await restore(text)).toEqual({ problem });
  await storage.save();
  expect(world.disk.values).toEqual(before);
});

test('an oversized file is refused unread, an unreadable one named, a cancelled pick ignored', async () => {
  const { documents, backup } = await aDevice();
  expect(await backup.restore()).toBeUndefined();
  const text = jest.fn().mockRejectedValue(new Error('gone'));
  documents.pick = async () => ({ sizeBytes: BACKUP_LIMIT_BYTES + 1, text });
  expect(await backup.restore()).toEqual({ problem: 'too-large' });
  expect(text).not.toHaveBeenCalled();
  documents.pick = async () => ({ sizeBytes: BACKUP_LIMIT_BYTES, text });
  expect(await backup.restore()).toEqual({ problem: 'unreadable' });
});

test('a restore that cannot be stored says so, and a second try completes it', async () => {
  const { world, restore } = await aDevice();
  world.disk.failWrites = true;
  expect(await restore(VERSION_1)).toEqual({ problem: 'unsaved' });
  world.disk.failWrites = false;
  expect(await restore(VERSION_1)).not.toHaveProperty('problem');
  expect((await aDevice(world)).records.bookmarks.get().size).toBe(3);
});

test('a restore overtaken by an erase writes nothing', async () => {
  const { documents, backup, storage, records } = await aDevice();
  documents.picked = VERSION_1;
  expect(await backup.restore(() => void storage.erase())).toBeUndefined();
  expect(records.bookmarks.get().size).toBe(0);
});

describe('generated input is refused with nothing changed, or restored readably', () => {
  const paths = (value, path = []) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [[...path, key], ...paths(value[key], [...path, key])])
      : [];
  const odd = fc.constantFrom('__proto__', 'constructor', '', 1e308, Number.MAX_SAFE_INTEGER, 0);
  const replaced = fc
    .tuple(fc.constantFrom(...paths(saved)), fc.oneof(odd, fc.jsonValue({ maxDepth: 1 })))
    .map(([path, value]) => {
      const copy = JSON.parse(VERSION_1);
      path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)] = value;
      return JSON.stringify(copy);
    });
  const spliced = fc
    .tuple(fc.nat(VERSION_1.length), fc.nat(20), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([at, cut, put]) => VERSION_1.slice(0, at) + put + VERSION_1.slice(at + cut));

  test.each([
    ['any text', fc.oneof(fc.json(), fc.string({ unit: 'binary' })), 50],
    ['one value replaced', replaced, 300],
    ['characters lost or added', spliced, 100],
  ])('%s', async (_, texts, numRuns) => {
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        const { world, restore, backUp } = await aDevice();
        await restore(VERSION_1);
        const before = new Map(world.disk.values);
        if ('problem' in (await restore(text))) expect(world.disk.values).toEqual(before);
        else expect(typeof parseBackup(await backUp())).toBe('object');
      }),
      { numRuns },
    );
  });
});
