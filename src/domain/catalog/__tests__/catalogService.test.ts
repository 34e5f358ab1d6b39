import fc from 'fast-check';

import { settle, World } from '@test/rules/world';
import { aCatalog, aLesson, aTerm, PUBLISHED_AT } from '@test/support/catalogFixture';
import { FakeServer } from '@test/support/fakeServer';

import { CACHE_BUDGET } from '../catalogCache';
import { packWaveform, unpackWaveform } from '../waveform';

const idsOf = (items) => items.map(({ id }) => id);
const lessonIds = ({ catalog }) => idsOf(catalog.current.lessonsOfTrack('t1'));

async function synced(catalog = aCatalog()) {
  const world = new World(new FakeServer(catalog));
  return { world, ...(await world.launch()) };
}

test('the cache shows with no server, waveforms and terms included', async () => {
  const { world } = await synced();
  world.server.fault = 'drop';
  const app = await world.launch();
  expect(app.connection.state.get().online).toBe(false);
  expect(lessonIds(app)).toEqual(['l1', 'l2', 'l3']);
  expect((await app.catalog.waveformOf('l2')).slice(0, 5)).toEqual([0, 0.25, 0.5, 0.75, 1]);
  await app.catalog.loadTerms();
  expect(app.catalog.state.get().terms.get('w1').normalized).toBe('التوكل');
});

test("a sync asks from the server's own stamp, and applies changes and removals", async () => {
  const app = await synced();
  await app.catalog.loadTerms();
  app.world.clock.set(new Date(2001, 0, 1));
  app.world.server.publish({
    lessons: [aLesson('l0', { order: 0 })],
    terms: [aTerm('w3', 'الورد')],
    removed: [
      { kind: 'lesson', id: 'l2' },
      { kind: 'term', id: 'w1' },
    ],
  });
  await app.catalog.sync();
  expect(app.world.server.asked).toEqual([undefined, PUBLISHED_AT]);
  expect(lessonIds(app)).toEqual(['l0', 'l1', 'l3']);
  expect([...app.catalog.state.get().terms.keys()].sort()).toEqual(['w2', 'w3']);
  expect(await app.catalog.waveformOf('l2')).toBeUndefined();
});

test.each([
  ['another catalog', { catalogId: 'other' }],
  ['a restored, older one', { syncedAt: '2026-01-01T00:00:00.000Z' }],
  [
    'one restored and then published to',
    { syncedAt: '2028-01-01T00:00:00.000Z', changesAfter: '2026-01-01T00:00:00.000Z' },
  ],
])('%s replaces the cache whole', async (_, stamp) => {
  const { world } = await synced();
  world.server.catalog = aCatalog({ ...stamp, lessons: [aLesson('n1')] });
  expect(lessonIds(await world.launch())).toEqual(['n1']);
  expect(lessonIds(await world.launch({ sync: false }))).toEqual(['n1']);
});

test('after any run of publishes, launches and failed writes, the app has what the server has', async () => {
  const id = fc.constantFrom('l1', 'l2', 'n1', 'n2', 'n3');
  const step = fc.record({
    id,
    order: fc.nat(99),
    remove: fc.boolean(),
    fails: fc.boolean(),
    relaunch: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const { world, ...first } = await synced();
      let app = first;
      for (const { id, order, remove, fails, relaunch } of steps) {
        world.server.publish(
          remove ? { removed: [{ kind: 'lesson', id }] } : { lessons: [aLesson(id, { order })] },
        );
        if (relaunch) app = await world.launch({ sync: false });
        world.disk.failWrites = fails;
        await app.catalog.sync();
        world.disk.failWrites = false;
      }
      const published = world.server.catalog.lessons.map(({ waveform, ...l }) => [l.id, l]);
      expect(app.catalog.current.items.lessons).toEqual(new Map(published));
      expect((await world.launch()).catalog.current.items.lessons).toEqual(new Map(published));
    }),
    { numRuns: 40 },
  );
});

test('any one damaged part of the cache is fetched again', async () => {
  const { world } = await synced();
  const intact = new Map(world.disk.values);
  const filled = [...intact].filter(([key, text]) => key.startsWith('catalog/') && text !== '[]');
  for (const [key, text] of filled) {
    world.disk.values.set(key, text.slice(0, 5));
    const app = await world.launch();
    await app.catalog.loadTerms();
    for (const { id } of world.server.catalog.lessons) await app.catalog.waveformOf(id);
    expect(world.disk.values).toEqual(intact);
  }
  expect(filled.length).toBeGreaterThan(10);
});

describe('at 5,000 lessons', () => {
  const lessons = Array.from({ length: 5000 }, (_, n) => aLesson(`n${n}`, { order: n }));

  test("the cache fits even Android's default 6 MB, in values under 2 MB", async () => {
    const { world } = await synced(aCatalog({ lessons }));
    const sizes = [...world.disk.values.values()].map((text) => Buffer.byteLength(text));
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3e6);
    expect(Math.max(...sizes)).toBeLessThan(200_000);
  });

  test("a full store gives up waveforms and terms to save a learner's place", async () => {
    const { world, progress } = await synced(aCatalog({ lessons }));
    world.disk.capacity = world.disk.used;
    expect(await progress.savePosition(lessons[0], 30, { heard: true })).toBe(true);
    const offline = await world.launch({ sync: false });
    expect(offline.catalog.current.lessonsOfTrack('t1')).toHaveLength(5000);
    expect(await offline.catalog.waveformOf('n7')).toHaveLength(200);
  });
});

test('a catalog past the budget is stored without its terms, which still work from memory', async () => {
  const long = 'ب'.repeat(CACHE_BUDGET / 100);
  const terms = Array.from({ length: 101 }, (_, n) => aTerm(`w${n}`, `مصطلح ${n}`, long));
  const { world, catalog } = await synced(aCatalog({ terms }));
  await catalog.loadTerms();
  expect(catalog.state.get().terms.size).toBe(101);
  expect(world.disk.used).toBeLessThan(10_000);
  expect(lessonIds(await world.launch({ sync: false }))).toEqual(['l1', 'l2', 'l3']);
});

test('the catalog knows where a lesson stands, and what goes with it', async () => {
  const catalog = (await synced()).catalog.current;
  expect(catalog.locate('l2')).toMatchObject({ number: 2, count: 2, track: { id: 't1' } });
  expect(catalog.neighbourOf('l2', 1).id).toBe('l3');
  expect(catalog.neighbourOf('l3', 1)).toBeUndefined();
  expect(catalog.neighbourOf('l1', -1)).toBeUndefined();
  expect(idsOf(catalog.textsOf(catalog.lesson('l1')))).toEqual(['b1', 'b3']);
  expect(idsOf(catalog.lessonsOfBook(catalog.book('b1')))).toEqual(['l1', 'l2']);
  expect(idsOf(catalog.lessonsOfBook(catalog.book('b3')))).toEqual(['l1']);
  expect(catalog.lessonsOfBook(catalog.book('b2'))).toEqual([]);
  expect(idsOf(catalog.lessonsUsing('w1'))).toEqual(['l1']);
});

test('a packed peak comes back within 1%, at a byte each', () => {
  const peaks = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 200 });
  fc.assert(
    fc.property(peaks, (waveform) => {
      const packed = packWaveform(waveform);
      expect(JSON.stringify(packed)).toHaveLength(waveform.length + 2);
      unpackWaveform(packed).forEach((peak, i) =>
        expect(Math.abs(peak - waveform[i])).toBeLessThan(0.01),
      );
    }),
  );
});

test('the server is asked again when the network or the app comes back', async () => {
  const { world, connection } = await synced();
  await world.setNetwork('none');
  expect(connection.state.get()).toEqual({ network: 'none', online: false });
  await world.setNetwork('cellular');
  expect(connection.state.get()).toEqual({ network: 'cellular', online: true });
  world.server.fault = 'error';
  await world.goTo('foreground');
  expect(connection.state.get()).toEqual({ network: 'cellular', online: false });
});

test('after an upgrade, the app fetches the fields that its earlier release dropped', async () => {
  const { world } = await synced();
  const { schema, ...headOfRelease1 } = JSON.parse(world.disk.values.get('catalog/head'));
  world.server.catalog.sections[0].teacher = 'اسم الشارح';
  const teacher = async () => (await world.launch()).catalog.current.section('s1').teacher;
  expect(await teacher()).toBeUndefined();

  for (const head of [headOfRelease1, { ...headOfRelease1, schema: schema + 1 }]) {
    world.disk.values.set('catalog/head', JSON.stringify(head));
    world.server.asked.length = 0;
    expect([await teacher(), await teacher()]).toEqual(['اسم الشارح', 'اسم الشارح']);
    expect(world.server.asked).toEqual([undefined, PUBLISHED_AT]);
  }
});

describe('a first launch', () => {
  async function launchWithRestHeldUp() {
    const world = new World();
    const app = await world.launch({ sync: false });
    const rest = {} as { arrive(); fail() };
    app.catalogApi.fetchRest = () =>
      new Promise((resolve, fail) =>
        Object.assign(rest, { arrive: () => resolve(world.server.reply()), fail }),
      );
    void app.connection.check();
    await settle();
    return { world, app, rest };
  }

  test('lists the lessons before the glossary and waveforms arrive, which those wait for', async () => {
    const { app, rest } = await launchWithRestHeldUp();
    expect(lessonIds(app)).toEqual(['l1', 'l2', 'l3']);
    const waiting = Promise.all([app.catalog.waveformOf('l2'), app.catalog.loadTerms()]);
    await settle();
    expect(app.catalog.state.get().terms).toBeUndefined();
    rest.arrive();
    expect((await waiting)[0]).toHaveLength(200);
    expect(app.catalog.state.get().terms.size).toBe(2);
  });

  test('cut off in between keeps the lessons, and gets the rest at the next launch', async () => {
    const { world, rest } = await launchWithRestHeldUp();
    rest.fail();
    expect(lessonIds(await world.launch({ sync: false }))).toEqual(['l1', 'l2', 'l3']);
    await world.launch();
    world.server.fault = 'drop';
    expect(await (await world.launch()).catalog.waveformOf('l2')).toHaveLength(200);
  });

  test('takes the whole catalog that a server of release 1.0.0 sends in place of a brief one', async () => {
    const world = new World();
    world.server.briefReply = () => world.server.reply();
    expect(await (await world.launch()).catalog.waveformOf('l2')).toHaveLength(200);
    expect(world.server.asked).toHaveLength(1);
  });
});

test('a real catalog replaces the sample, and the sample never replaces a real one', async () => {
  const sample = aCatalog({ catalogId: 'sample', sample: true, lessons: [aLesson('n1')] });
  const { world } = await synced(sample);
  world.server.catalog = aCatalog();
  expect(lessonIds(await world.launch())).toEqual(['l1', 'l2', 'l3']);
  world.server.catalog = sample;
  const app = await world.launch();
  expect([lessonIds(app), app.connection.state.get().online]).toEqual([['l1', 'l2', 'l3'], false]);
});
