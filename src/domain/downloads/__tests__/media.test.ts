import { settle } from '@test/rules/world';
import { aBook } from '@test/support/catalogFixture';

import { aDevice, after } from './device';

const PDF = '/media/b1.pdf';

test('offline, only what is downloaded can be opened, also when just the server is down', async () => {
  const { app, device } = await aDevice();
  await app.add('lesson', ['l1']);
  expect(await app.media.sourceOf(app.lesson('l2'))).toMatchObject({
    uri: 'http://server.test/media/l2.mp3',
    local: false,
  });
  device.server.fault = 'error';
  await app.connection.check();
  expect(['l1', 'l2'].map((id) => app.media.canOpen(id))).toEqual([true, false]);
  expect(await app.media.sourceOf(app.lesson('l1'))).toMatchObject({ local: true });
});

test('a phone fetches a PDF once, and a download of it fetches only the rest', async () => {
  const { app, media } = await aDevice();
  const shares = [];
  expect(await app.media.hasPdf(app.book('b1'))).toBe(false);
  const open = await app.media.openPdf(app.book('b1'), { onProgress: (s) => shares.push(s) });
  expect([open.uri, shares]).toEqual(['memory:b1.pdf', [0.25, 1]]);
  await app.add('book', ['b1']);
  expect(app.states('b1')).toEqual(['done']);
  expect(media.asked.filter((path) => path === PDF)).toHaveLength(1);
  expect((await app.media.pictureOf('/media/b1-cover.webp')).local).toBe(true);
});

test('a browser is given the address of a PDF, unless it is downloaded', async () => {
  const { app, media } = await aDevice({ streamsPdf: true });
  expect((await app.media.openPdf(app.book('b1'))).uri).toBe(`http://server.test${PDF}`);
  expect(media.asked).toEqual([]);
  await app.add('book', ['b1']);
  expect((await app.media.openPdf(app.book('b1'))).local).toBe(true);
});

test('closing the reader stops its transfer, unless a download has joined it', async () => {
  const { app, media, files } = await aDevice();
  const finish = media.hold(PDF);
  async function openAndClose(meanwhile: () => Promise<unknown>) {
    const reader = new AbortController();
    const opening = app.media.openPdf(app.book('b1'), reader);
    await settle();
    await meanwhile();
    reader.abort();
    await after(expect(opening).rejects.toMatchObject({ name: 'AbortError' }));
  }
  await openAndClose(settle);
  expect(files.names).toEqual([]);

  await openAndClose(() => app.add('book', ['b1']));
  await after(finish());
  expect(app.states('b1')).toEqual(['done']);
  expect(media.asked.filter((path) => path === PDF)).toHaveLength(2);
});

test('a failed opening names its cause, and the app notices a server that is gone', async () => {
  const { app, device, files } = await aDevice();
  device.server.fault = 'captive-portal';
  const wrong = { failure: 'wrong-file' };
  await expect(app.media.openPdf(app.book('b1'))).rejects.toMatchObject(wrong);
  await after(expect(app.media.readJson('/media/b1-text.json')).rejects.toMatchObject(wrong));
  expect([files.names, app.connection.state.get().online]).toEqual([[], false]);
});

test('JSON is fetched once, and again if the copy is damaged', async () => {
  const { app, media, files } = await aDevice();
  media.serve('/media/a.json', { word: 'كلمة' });
  await app.media.readJson('/media/a.json');
  expect(await app.media.readJson('/media/a.json')).toEqual({ word: 'كلمة' });
  expect(media.asked).toHaveLength(1);
  files.put('a.json', Buffer.from('{"wo'));
  expect(await app.media.readJson('/media/a.json')).toEqual({ word: 'كلمة' });
});

test('the cache keeps the last 200 MB used, and never drops a download or an open book', async () => {
  const { app, device, files } = await aDevice();
  await app.add('book', ['b1']);
  const large = (id: string) => aBook(id, { sizeBytes: 90e6 });
  const pdfs = () => files.names.filter((name) => name.endsWith('.pdf')).join(' ');
  async function read(id: string) {
    device.clock.advance(1000);
    if (!files.stored.has(`${id}.pdf`)) files.put(`${id}.pdf`, Buffer.alloc(0), 90e6);
    return app.media.openPdf(large(id));
  }
  for (const id of ['x', 'y', 'x', 'z']) await after((await read(id)).release());
  expect(pdfs()).toBe('b1.pdf x.pdf z.pdf');

  const open = await read('x');
  for (const id of ['u', 'w']) await after((await read(id)).release());
  expect(pdfs()).toContain('x.pdf');
  await after(open.release());
  expect(pdfs().split(' ')).toHaveLength(3);
});

test('a damaged PDF is forgotten, but a download only where it can be fetched again', async () => {
  const { app, device, media } = await aDevice();
  (await app.media.openPdf(app.book('b2'))).release();
  await app.media.forgetCached(app.book('b2'));
  expect(await app.media.hasPdf(app.book('b2'))).toBe(false);

  await app.add('book', ['b1']);
  await device.setNetwork('none');
  await app.media.forgetCached(app.book('b1'));
  expect(await app.media.hasPdf(app.book('b1'))).toBe(true);
  await device.setNetwork('wifi');
  await after(app.media.forgetCached(app.book('b1')));
  expect(app.states('b1')).toEqual(['done']);
  expect(media.asked.filter((path) => path === PDF)).toHaveLength(2);
});
