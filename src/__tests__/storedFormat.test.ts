import { parseBackup } from '@/domain/backup/format';
import { collectionOf, KIND_NAMES, kindNamed } from '@/domain/learnerRecords';
import { versionOf } from '@/domain/storage/recordFormat';
import { World } from '@test/rules/world';

// What each release's own code wrote. It must open whole in every later release.
import BACKUP_V1 from './fixtures/backup-v1.json';
import BACKUP_V2 from './fixtures/backup-v2.json';
import MIRROR_V1 from './fixtures/mirror-v1.json';
import RECORDS_V1 from './fixtures/records-v1.json';
import RECORDS_V2 from './fixtures/records-v2.json';
import STORE_V1 from './fixtures/store-v1.json';

const MIRRORED_V1 = Object.fromEntries(
  Object.entries(MIRROR_V1).map(([file, text]) => [file.replaceAll('+', '/'), text]),
);
/** Damaged before the fixture was saved. */
const CUT_SHORT = 'learner/bookmarks/m7';

async function openFixture(fixture: object = STORE_V1, place: 'values' | 'mirrored' = 'values') {
  const world = new World();
  for (const [key, text] of Object.entries(fixture)) world.disk[place].set(key, text);
  world.server.fault = 'drop';
  return world.launch();
}

/** A field that a migration has renamed or reshaped is put back here as it was stored. */
const asVersion1 = { downloads: (download) => ({ ...download, edition: download.wanted }) };
/** Version 2 keeps the places of `listening` in two lists, and without their reasons. */
function placesOf({ lessonId, detours = [], returnPoints }) {
  const places = [...returnPoints, ...detours.map(({ from }) => from)];
  return {
    lessonId,
    places: places.map((p) => `${p.lessonId} ${p.timeSec ?? p.positionSec}`).sort(),
  };
}
const comparable = (name: string, record) => (name === 'listening' ? placesOf(record) : record);
const inFirstShape = (name: string, record: object) =>
  comparable(name, asVersion1[name]?.(record) ?? record);

test.each([
  ['store', STORE_V1, 'values'],
  ['store with every optional field', RECORDS_V1, 'values'],
  ['mirror', MIRRORED_V1, 'mirrored'],
] as const)("each record of 1.0.0's %s opens with all that it held", async (_, fixture, place) => {
  const { records, storage } = await openFixture(fixture, place);
  expect(storage.health.get()).toMatchObject({ setAside: 0, later: false });
  const saved = Object.entries(fixture).filter(
    ([key]) => /^learner\/(?!aside)/.test(key) && key !== CUT_SHORT,
  );
  expect(saved.length).toBeGreaterThan(10);
  for (const [key, text] of saved) {
    const [, name, id] = key.split('/');
    const opened = inFirstShape(name, collectionOf(records, name).find(id));
    expect({ [key]: opened }).toMatchObject({ [key]: comparable(name, JSON.parse(text).data) });
  }
});

test("1.0.0's backup opens with all that it held", () => {
  const opened = parseBackup(JSON.stringify(BACKUP_V1));
  for (const name of KIND_NAMES.filter((name) => name in BACKUP_V1)) {
    const saved = kindNamed(name).defaults ? [BACKUP_V1[name]] : BACKUP_V1[name];
    expect(opened[name].map((record) => inFirstShape(name, record))).toMatchObject(
      saved.map((record) => comparable(name, record)),
    );
  }
  expect(opened).toMatchObject({ setAside: BACKUP_V1.setAside });
});

test('the second formats open with all that they held, and none is newer than its fixture', async () => {
  const { records } = await openFixture(RECORDS_V2);
  const versions = {};
  for (const [key, text] of Object.entries(RECORDS_V2)) {
    const [, name, id] = key.split('/');
    const { v, data } = JSON.parse(text);
    versions[name] = v;
    expect({ [key]: collectionOf(records, name).find(id) }).toMatchObject({ [key]: data });
  }
  expect(versions).toEqual(
    Object.fromEntries(KIND_NAMES.map((name) => [name, versionOf(kindNamed(name))])),
  );

  const opened = parseBackup(JSON.stringify(BACKUP_V2));
  for (const name of Object.keys(BACKUP_V2.versions)) {
    expect(opened[name]).toMatchObject([BACKUP_V2[name]].flat());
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
