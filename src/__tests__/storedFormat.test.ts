import { Collection } from '@/domain/storage/collection';
import { World } from '@test/rules/world';

// A phone's whole store, as the first release wrote it. It must open whole in every later one.
import STORE_V1 from './fixtures/store-v1.json';

async function openFixture() {
  const world = new World();
  for (const [key, text] of Object.entries(STORE_V1)) world.disk.values.set(key, text);
  world.server.fault = 'drop';
  return world.launch();
}

test("every kind of learner's record at version 1 opens with all that it held", async () => {
  const { records, storage } = await openFixture();
  expect(storage.health.get().setAside).toBe(0);
  for (const [kind, opened] of Object.entries(records)) {
    const saved = Object.entries(STORE_V1)
      .filter(([key]) => key.startsWith(`learner/${kind}/`))
      .map(([, text]) => JSON.parse(text).data);
    expect([kind, saved.length > 0]).toEqual([kind, true]);
    expect(opened instanceof Collection ? opened.get().values() : [opened.get()]).toMatchObject(
      saved,
    );
  }
});

test("the catalog's cache at version 1 opens with no server", async () => {
  const { catalog } = await openFixture();
  await catalog.loadTerms();
  expect(catalog.current.locate('l2')).toMatchObject({
    lesson: { title: 'حقيقة التوكل', durationSec: 2710 },
    track: { title: 'العقيدة والتوحيد' },
  });
  expect(catalog.current.book('b1').pages).toBe(120);
  expect(catalog.state.get().terms.get('w1').term).toBe('التَّوَكُّل');
  expect((await catalog.waveformOf('l2')).slice(0, 5)).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
