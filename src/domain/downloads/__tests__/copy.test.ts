import { aBook, aLesson } from '@test/support/catalogFixture';

import { bookFilePaths } from '../../reading/bookFiles';
import { itemsOfSection } from '../copy';
import { bookToRead, bytesOnDevice, lacksPictures, lessonFiles } from '../rules';
import { aDevice, after, Device } from './device';

const FULL = { layoutUrl: '/media/layout.json', boxesUrl: '/media/boxes', downloadBytes: 9000 };
const FILES = { mapUrl: '/media/m.json', wordsUrl: '/media/w.json', soundUrl: '/media/s.json' };

async function withBook(fields = {}) {
  const started = await aDevice();
  started.device.server.publish({ books: [aBook('b1', { ...FULL, ...fields })] });
  await started.app.connection.check();
  return started;
}

test('a book opens whole offline, and its size is that of all its files', async () => {
  const { app, device, files, media } = await withBook();
  const percents = [];
  app.downloads.progress.subscribe(({ b1 }) => b1 !== undefined && percents.push(b1));
  await device.setNetwork('cellular');
  await app.add('book', ['b1']);
  expect(app.find('b1').sizeBytes).toBe(9000);

  await device.setNetwork('wifi');
  expect(media.asked.sort()).toEqual(bookFilePaths(app.book('b1')).sort());
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(percents.length).toBeGreaterThan(50);
  const stored = [...files.stored.values()].reduce((sum, { size }) => sum + size, 0);
  expect(bytesOnDevice([app.find('b1')])).toBe(stored);

  device.server.fault = 'drop';
  expect((await app.media.pictureOf('/media/b1-pages/120.webp')).local).toBe(true);
  expect(await app.media.readJson('/media/boxes/117.json')).toMatchObject({ v: 1 });
});

test('a book of 1,000 pages resumes after a cut and a kill, and is deleted by the folder', async () => {
  const { app, device, files, media } = await withBook({ pages: 1000 });
  media.fail('/media/b1-pages/900.webp', 'cut');
  await app.add('book', ['b1']);
  media.fail('/media/b1-pages/900.webp');
  const again = await device.start();
  expect(again.states('b1')).toEqual(['done']);
  expect(media.asked).toHaveLength(bookFilePaths(app.book('b1')).length + 1);
  expect(files.names).toHaveLength(7);
  expect(JSON.stringify(again.find('b1')).length).toBeLessThan(1000);

  await after(again.downloads.remove(['b1']));
  expect(files.stored.size).toBe(0);
});

test('a book stops when the device fills up, and gives the space back', async () => {
  const { app, files, media } = await withBook();
  const finish = media.hold('/media/b1-pages/9.webp');
  const others = [10, 11, 12].map((page) => media.hold(`/media/b1-pages/${page}.webp`));
  await app.add('book', ['b1']);
  files.freeBytes = 199e6;
  await after([finish, ...others].forEach((go) => go()));
  expect([app.find('b1').error, files.stored.size]).toEqual(['no-space', 0]);
});

test('a lesson comes with its map, words, sound and cover, which stay with its audio', async () => {
  const { app, device, files } = await aDevice();
  const section = { ...device.server.catalog.sections[0], coverUrl: '/media/c.webp' };
  device.server.publish({ sections: [section], lessons: [aLesson('l1', FILES)] });
  await app.connection.check();
  await app.add('lesson', ['l1', 'l2']);
  await app.add('video', ['v1']);
  expect(files.names.join(' ')).toBe('c.webp l1.mp3 l2.mp3 m.json s.json v1.jpg v1.mp4 w.json');

  await device.setNetwork('cellular');
  const recut = { ...FILES, audioUrl: '/media/new.mp3', mapUrl: '/media/new.json' };
  device.server.publish({ lessons: [aLesson('l1', recut)] });
  await after(app.connection.check());
  expect(lessonFiles(app.lesson('l1'), app.find('l1'))).toEqual(FILES);
  const source = await app.media.sourceOf(app.lesson('l1'));
  expect(source.path).toBe('/media/l1.mp3');
  source.release();

  await after(app.downloads.remove(['l1']));
  expect(files.names.join(' ')).toBe('c.webp l2.mp3 v1.jpg v1.mp4');
});

test('a section is its lessons, its book and its transcripts', async () => {
  const { app } = await aDevice();
  const idsOf = (id: string) => itemsOfSection(app.catalog.current, id).map((item) => item.id);
  expect([idsOf('s1'), idsOf('s2')]).toEqual([['l1', 'l2', 'b1', 'b3'], ['l3']]);
});

describe('a book that 1.0.0 downloaded', () => {
  async function upgrade({ streamsPdf }) {
    const device = new Device();
    const [book] = device.server.catalog.books;
    const extras = [book.coverUrl, book.outlineUrl, book.textUrl];
    const data = {
      ...{ itemId: 'b1', itemType: 'book', state: 'done', progress: 1, localPath: 'b1.pdf' },
      ...{ sizeBytes: 3000, error: null, title: book.title, order: 1, anyNetwork: false },
      edition: { path: book.pdfUrl, sizeBytes: 3000, extras, book },
    };
    device.disk.values.set('learner/downloads/b1', JSON.stringify({ v: 1, data }));
    for (const path of [book.pdfUrl, ...extras])
      device.files.put(path.replace('/media/', ''), Buffer.alloc(3000));
    device.server.publish({ books: [{ ...book, pagesUrl: '/media/sharper' }] });
    await device.setNetwork('cellular');
    return { device, app: await device.start({ streamsPdf }) };
  }

  test('stays usable on a phone, and on Wi-Fi fetches only its pictures', async () => {
    const { app, device } = await upgrade({ streamsPdf: false });
    expect([app.states('b1'), lacksPictures(app.find('b1'))]).toEqual([['queued'], true]);
    expect((await app.media.openPdf(app.book('b1'))).local).toBe(true);
    expect(bookToRead(app.book('b1'), app.find('b1'), true).pagesUrl).toBe('/media/sharper');

    await device.setNetwork('wifi');
    expect([app.states('b1'), lacksPictures(app.find('b1'))]).toEqual([['done'], false]);
    expect(device.media.asked).toHaveLength(120);
    expect(device.media.asked.filter((path) => !path.startsWith('/media/sharper/'))).toEqual([]);
  });

  test('gains its pictures at once in a browser', async () => {
    const { app } = await upgrade({ streamsPdf: true });
    expect([app.states('b1'), lacksPictures(app.find('b1'))]).toEqual([['done'], false]);
  });
});
