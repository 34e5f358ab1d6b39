import { aCatalog, aLesson } from '@test/support/catalogFixture';

import { statusOf } from '../rules';
import { aDevice, after, Device } from './device';

const mp3 = (id: string) => `/media/${id}.mp3`;

test('downloads start in the order queued, two at a time', async () => {
  const { app, media, files } = await aDevice();
  const ids = ['l3', 'l1', 'l5', 'l2'];
  const [finishFirst, ...finishRest] = ids.map((id) => media.hold(mp3(id)));
  await app.add('lesson', ids.slice(0, 3));
  await app.add('lesson', ids.slice(2));
  expect(app.states(...ids)).toEqual(['downloading', 'downloading', 'queued', 'queued']);

  await after(finishFirst());
  expect(app.states(...ids)).toEqual(['done', 'downloading', 'downloading', 'queued']);
  await after(finishRest.forEach((finish) => finish()));
  expect(media.asked).toEqual(ids.map(mp3));
  expect(files.names).toEqual(['l1.mp3', 'l2.mp3', 'l3.mp3', 'l5.mp3']);
  expect(app.find('l1')).toMatchObject({ progress: 1, localPath: 'l1.mp3', sizeBytes: 2000 });
});

test('progress is told without a write, and 500 lessons are queued with one', async () => {
  const device = new Device();
  const lessons = Array.from({ length: 500 }, (_, i) => aLesson(`n${i}`));
  device.server.catalog = aCatalog({ lessons });
  const app = await device.start();
  const finish = ['n0', 'n1'].map((id) => device.media.hold(mp3(id)));
  const writes = jest.spyOn(app.store, 'change');
  await app.add(
    'lesson',
    lessons.map(({ id }) => id),
  );
  expect(app.downloads.progress.get()).toEqual({ n0: 25, n1: 25 });
  expect(writes.mock.calls.map(([keys]) => keys.length)).toEqual([500, 2]);

  await after(finish.forEach((go) => go()));
  expect(device.files.names).toHaveLength(500);
  expect(Object.values(app.downloads.progress.get()).filter(Boolean)).toEqual([]);
});

describe('Wi-Fi only', () => {
  test('items wait on cellular, until Wi-Fi, "download now" or the switch', async () => {
    const { app, device, media } = await aDevice();
    await device.setNetwork('cellular');
    await app.add('lesson', ['l1', 'l2']);
    expect(media.asked).toEqual([]);
    expect(statusOf(app.find('l1'), app.connection.state.get(), true)).toBe('wifi');

    await after(app.downloads.downloadNow(['l2']));
    expect(app.states('l1', 'l2')).toEqual(['queued', 'done']);
    await device.setNetwork('wifi');
    expect(app.states('l1')).toEqual(['done']);

    await device.setNetwork('cellular');
    await app.add('lesson', ['l3']);
    await after(app.records.settings.patch({ wifiOnly: false }));
    expect(app.states('l3')).toEqual(['done']);
  });

  test('a running download goes back to the queue on cellular, and resumes on Wi-Fi', async () => {
    const { app, device, media, files } = await aDevice();
    const finish = media.hold(mp3('l1'));
    await app.add('lesson', ['l1']);
    await device.setNetwork('cellular');
    await after(finish());
    expect([app.states('l1'), files.names]).toEqual([['queued'], ['l1.mp3.part']]);
    await device.setNetwork('wifi');
    expect([app.states('l1'), media.resumedAt]).toEqual([['done'], [500]]);
  });

  test('holds nothing back where the kind of network is unknown', async () => {
    const { app, device } = await aDevice();
    await device.setNetwork('unknown');
    await app.add('lesson', ['l1']);
    expect(app.states('l1')).toEqual(['done']);
  });
});

test('a download that would leave under 200 MB is refused, when asked for and at its turn', async () => {
  const { app, device, files, media } = await aDevice();
  files.freeBytes = 200e6 + 3999;
  expect(await app.add('lesson', ['l1', 'l2'])).toBe('no-space');
  expect(app.records.downloads.get().size).toBe(0);

  await device.setNetwork('cellular');
  expect(await app.add('lesson', ['l1'])).toBe('queued');
  files.freeBytes = 199e6;
  await device.setNetwork('wifi');
  expect(app.find('l1')).toMatchObject({ state: 'failed', error: 'no-space' });
  expect(media.asked).toEqual([]);

  files.freeBytes = undefined;
  await app.add('lesson', ['l1']);
  expect(app.states('l1')).toEqual(['done']);
});

test.each([
  ['b1.pdf', 'cut-silently', 'wrong-file'],
  ['b1.pdf', 'error', 'server'],
  ['b1.pdf', 'captive-portal', 'wrong-file'],
  ['b1-text.json', 'cut-silently', 'wrong-file'],
  ['b1-outline.json', 'captive-portal', 'wrong-file'],
  ['b1-cover.webp', 'captive-portal', 'wrong-file'],
] as const)(
  '%s, %s: fails as %s, leaves no bad file and can be retried',
  async (name, fault, error) => {
    const { app, device, media, files } = await aDevice();
    media.fail(`/media/${name}`, fault);
    await app.add('book', ['b1']);
    expect(files.names.filter((each) => each.startsWith(name))).toEqual([]);

    const again = await device.start();
    expect(again.find('b1')).toMatchObject({ state: 'failed', error, localPath: null });
    media.fail(`/media/${name}`);
    await after(again.downloads.retry(['b1']));
    expect(again.find('b1')).toMatchObject({ state: 'done', error: null });
  },
);

test('a store that cannot be written fails the download with that cause', async () => {
  const { app, files } = await aDevice();
  jest.spyOn(files.stored, 'get').mockImplementation(() => {
    throw new Error('blocked');
  });
  await app.add('lesson', ['l1']);
  expect(app.find('l1').error).toBe('storage');
});

describe('a link that breaks', () => {
  test('leaves no hole in a section once the server is back, with no event to say so', async () => {
    const { app, device, media } = await aDevice();
    const ids = ['l1', 'l2', 'l3', 'l4'];
    const finish = media.hold(mp3('l1'));
    media.fail(mp3('l1'), 'cut');
    await app.add('lesson', ['l1']);
    device.server.fault = 'drop';
    await after(finish());
    await app.add('lesson', ids);
    await device.wait(3);
    expect(app.states(...ids)).toEqual(['queued', 'queued', 'queued', 'queued']);
    expect(statusOf(app.find('l1'), app.connection.state.get(), true)).toBe('connection');

    device.server.fault = undefined;
    media.fail(mp3('l1'));
    await device.wait(4);
    expect(app.states(...ids)).toEqual(['done', 'done', 'done', 'done']);
    expect(media.resumedAt).toEqual([500]);
  });

  test('at the same byte each time fails after three more tries, until the next link', async () => {
    const { app, device, media } = await aDevice();
    media.fail(mp3('l1'), 'cut');
    await app.add('lesson', ['l1']);
    await device.wait(60);
    expect([app.find('l1').error, media.asked.length]).toEqual(['connection', 4]);

    media.fail(mp3('l1'));
    await device.setNetwork('none');
    await device.setNetwork('wifi');
    expect(app.states('l1')).toEqual(['done']);
  });

  test.each(['cut', 'error'] as const)('in the background (%s) only queues it', async (fault) => {
    const { app, device, media } = await aDevice();
    await device.goTo('background');
    media.fail(mp3('l1'), fault);
    await app.add('lesson', ['l1', 'l2']);
    await device.wait(60);
    expect([app.states('l1', 'l2'), media.asked.length]).toEqual([['queued', 'done'], 5]);

    media.fail(mp3('l1'));
    await device.goTo('foreground');
    expect(app.states('l1')).toEqual(['done']);
  });
});

test('cancelling frees the slot and leaves no part', async () => {
  const { app, media, files } = await aDevice();
  for (const id of ['l1', 'l2']) media.hold(mp3(id));
  await app.add('lesson', ['l1', 'l2', 'l3']);
  await after(app.downloads.cancel(['l1', 'l2']));
  expect([app.states('l1', 'l2', 'l3'), files.names]).toEqual([
    [undefined, undefined, 'done'],
    ['l3.mp3'],
  ]);
});

test('after a kill the queue carries on from the bytes that it held', async () => {
  const { app, device, media, files } = await aDevice();
  const finish = ['l1', 'l2'].map((id) => media.hold(mp3(id)));
  await app.add('lesson', ['l1', 'l2', 'l3']);
  expect(files.names).toHaveLength(2);

  const again = await device.start();
  await after(finish.forEach((go) => go()));
  expect(again.states('l1', 'l2', 'l3')).toEqual(['done', 'done', 'done']);
  expect(files.names).toEqual(['l1.mp3', 'l2.mp3', 'l3.mp3']);
  expect(media.resumedAt).toEqual([500, 500]);
});

test('two tabs fetch an item once, and a tab that opens leaves the other’s part alone', async () => {
  const { app, device, media, files } = await aDevice({ tab: true });
  const other = await device.start({ tab: true });
  const finish = media.hold(mp3('l1'));
  await Promise.all([app.add('lesson', ['l1']), other.add('lesson', ['l1', 'l2'])]);
  const third = await device.start({ tab: true });
  expect([app, other].map((tab) => tab.downloads.progress.get().l1)).toEqual([25, 25]);

  await after(finish());
  expect(third.states('l1', 'l2')).toEqual(['done', 'done']);
  expect(media.asked.sort()).toEqual([mp3('l1'), mp3('l2')]);
  expect(files.names).toEqual(['l1.mp3', 'l2.mp3']);
});
