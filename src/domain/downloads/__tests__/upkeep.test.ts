import fc from 'fast-check';

import { aBook, aLesson } from '@test/support/catalogFixture';

import { fileNameOf, pathsOf } from '../copy';
import { bookToRead, copyOf } from '../rules';
import { aDevice, after } from './device';

const NEW_AUDIO = { audioUrl: '/media/new.mp3', sizeBytes: 4000 };

test('a file that the system removed is noticed at launch, on return and on opening', async () => {
  const { app, device, files } = await aDevice();
  await app.add('lesson', ['l1', 'l2', 'l3']);
  const lost = { state: 'failed', error: 'missing', localPath: null };

  files.stored.delete('l1.mp3');
  const again = await device.start();
  expect(again.find('l1')).toMatchObject(lost);

  files.stored.delete('l2.mp3');
  await device.goTo('foreground');
  expect(again.find('l2')).toMatchObject(lost);

  files.put('l3.mp3', Buffer.alloc(10));
  expect(await again.media.sourceOf(again.lesson('l3'))).toMatchObject({ local: false });
  expect(again.find('l3')).toMatchObject(lost);
});

test('a replaced lesson plays from the old copy until the new one is whole', async () => {
  const { app, device, media, files } = await aDevice();
  await app.add('lesson', ['l1']);
  await app.progress.savePosition(app.lesson('l1'), 272, { heard: true });
  media.fail(NEW_AUDIO.audioUrl, 'error');
  device.server.publish({ lessons: [aLesson('l1', NEW_AUDIO)] });
  await after(app.connection.check());
  expect(app.find('l1')).toMatchObject({ state: 'failed', localPath: 'l1.mp3' });
  const playing = await app.media.sourceOf(app.lesson('l1'));
  expect(playing.uri).toBe('memory:l1.mp3');

  media.fail(NEW_AUDIO.audioUrl);
  await after(app.downloads.retry(['l1']));
  expect((await app.media.sourceOf(app.lesson('l1'))).uri).toBe('memory:new.mp3');
  expect(files.names).toEqual(['l1.mp3', 'new.mp3']);
  await after(playing.release());
  expect(files.names).toEqual(['new.mp3']);
  expect(app.records.progress.find('l1').positionSec).toBe(272);
});

test('a new copy waits for Wi-Fi, and cancelling it keeps the old one', async () => {
  const { app, device } = await aDevice();
  await device.setNetwork('cellular');
  await app.add('book', ['b1'], { anyNetwork: true });
  const old = app.book('b1');
  device.server.publish({ books: [aBook('b1', { pdfUrl: '/media/new.pdf', pages: 90 })] });
  await after(app.connection.check());
  expect(app.states('b1')).toEqual(['queued']);
  expect(bookToRead(app.book('b1'), app.records.downloads.find('b1'), true)).toEqual(old);

  await after(app.downloads.cancel(['b1']));
  expect(app.find('b1')).toMatchObject({ state: 'done', localPath: 'b1.pdf' });
  await device.setNetwork('wifi');
  const again = await device.start();
  expect(bookToRead(again.book('b1'), again.records.downloads.find('b1'), true).pages).toBe(90);
});

test('only the files that changed are fetched, and a new title needs none', async () => {
  const { app, device, media, files } = await aDevice();
  await app.add('book', ['b1']);
  await app.add('lesson', ['l1']);
  media.asked.length = 0;
  device.server.publish({
    books: [aBook('b1', { textUrl: '/media/ocr.json' })],
    lessons: [aLesson('l1', { title: 'عنوان جديد' })],
  });
  await after(app.connection.check());
  expect(media.asked).toEqual(['/media/ocr.json']);
  expect(files.names).not.toContain('b1-text.json');
  expect(app.find('l1')).toMatchObject({ state: 'done', title: 'عنوان جديد' });
});

test('a download outlives an item that the catalog removes', async () => {
  const { app, device, files } = await aDevice();
  await app.add('lesson', ['l1']);
  device.server.publish({ removed: [{ kind: 'lesson', id: 'l1' }] });
  const again = await device.start();
  expect([again.find('l1').title, files.names]).toEqual(['مقدمة الكتاب', ['l1.mp3']]);
});

test('a file that two lessons share is fetched once, and goes with the last of them', async () => {
  const { app, device, media, files } = await aDevice();
  device.server.publish({ lessons: [aLesson('l2', { audioUrl: '/media/l1.mp3' })] });
  await app.connection.check();
  await app.add('lesson', ['l1', 'l2']);
  await app.downloads.remove(['l1']);
  expect([media.asked, files.names]).toEqual([['/media/l1.mp3'], ['l1.mp3']]);
  await app.downloads.remove(['l2']);
  expect(files.names).toEqual([]);
});

test('deleting all empties the queue and the cache, and what is open goes when it is closed', async () => {
  const { app, media, files } = await aDevice();
  media.hold('/media/l2.mp3');
  await app.add('lesson', ['l1', 'l2', 'l3']);
  await app.media.readJson('/media/b1-text.json');
  const playing = await app.media.sourceOf(app.lesson('l1'));
  await after(app.downloads.removeAll());
  expect([app.records.downloads.get().size, files.names]).toEqual([0, ['l1.mp3']]);
  await after(playing.release());
  expect(files.names).toEqual([]);
});

test.each(['both', 'storage', 'another tab'])('erasing by %s leaves nothing', async (way) => {
  const { app, device, media, files } = await aDevice({ tab: true });
  const finish = ['l2.mp3', 'l3.mp3', 'b2.pdf'].map((name) => media.hold(`/media/${name}`));
  await app.add('lesson', ['l1', 'l2', 'l3', 'l4']);
  await app.media.sourceOf(app.lesson('l1'));
  await app.media.readJson('/media/b1-text.json');
  const opening = app.media.openPdf(app.book('b2')).catch(({ name }) => name);
  const eraser = way === 'another tab' ? await device.start({ tab: true }) : app;
  const late = eraser.downloads.add('lesson', ['l5']);

  await after(Promise.all([way === 'both' && app.downloads.eraseAll(), eraser.storage.erase()]));
  await late;
  await after(finish.forEach((go) => go()));
  expect(await opening).toBe('AbortError');
  expect(files.names).toEqual([]);
  expect([...device.disk.values.keys()].filter((key) => key.includes('downloads'))).toEqual([]);

  await app.add('lesson', ['l4']);
  expect(files.names).toEqual(['l4.mp3']);
});

test('whatever happens, the folder ends up holding just the finished downloads', async () => {
  const id = fc.constantFrom('l1', 'l2', 'l3');
  const kind = fc.constantFrom(
    ...'add add cancel remove retry hold cut replace cellular kill erase'.split(' '),
  );
  const steps = fc.array(fc.tuple(kind, id, fc.nat(40)), { maxLength: 25, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      let { app, device, media, files } = await aDevice();
      const cut = new Set<string>();
      const gates = new Map<string, () => void>();
      for (const [i, [kind, id, ticks]] of steps.entries()) {
        const { audioUrl } = device.server.catalog.lessons.find((lesson) => lesson.id === id);
        if (kind === 'add') void app.downloads.add('lesson', [id]);
        if (['cancel', 'remove', 'retry'].includes(kind)) void app.downloads[kind]([id]);
        if (kind === 'hold' && !gates.has(audioUrl)) gates.set(audioUrl, media.hold(audioUrl));
        if (kind === 'cut') media.fail(audioUrl, 'cut');
        if (kind === 'cut') cut.add(audioUrl);
        if (kind === 'cellular') await device.setNetwork('cellular');
        if (kind === 'erase') void Promise.all([app.downloads.eraseAll(), app.storage.erase()]);
        if (kind === 'kill') app = await device.start();
        if (kind === 'replace') {
          device.server.publish({ lessons: [aLesson(id, { audioUrl: `/media/${i}.mp3` })] });
          void app.connection.check();
        }
        for (let tick = 0; tick < ticks; tick++) await null;
      }
      gates.forEach((open) => open());
      for (const path of cut) media.fail(path);
      await device.setNetwork('wifi');
      await device.wait(10);

      const downloads = app.records.downloads.get().values();
      const copies = downloads.map(copyOf).flatMap(pathsOf).map(fileNameOf);
      expect(downloads.filter(({ state }) => state !== 'done')).toEqual([]);
      expect(files.names).toEqual(copies.sort());
    }),
    { numRuns: Number(process.env.RUNS ?? 100) },
  );
});
