import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { groupBy } from '@/core/groupBy';

import type { StoredCatalog } from '../../../db/catalogStore';
import { reviseCatalog } from '../../../db/reviseCatalog';
import type { Source } from '../../folder/source';
import { titleOf } from '../../names/parseName';
import { Identities } from '../identities';

/** `track/section/lesson` to content. */
type Folder = Record<string, string>;

function sourceOf(folder: Folder, terms: string[][]): Source {
  const placed = (shown: string) => {
    const name = shown.split('/').at(-1)!;
    return { shown, name, title: titleOf(name, 'n') };
  };
  const under = (paths: string[], depth: number) => [
    ...groupBy(paths, (path) => path.split('/', depth).join('/')),
  ];
  const tracks = under(Object.keys(folder), 1).map(([track, paths]) => ({
    ...placed(track),
    description: '',
    sections: under(paths, 2).map(([section, lessons]) => ({
      ...placed(section),
      lessons: lessons.map((lesson) => ({ ...placed(lesson), file: folder[lesson] })),
    })),
  }));
  const glossary = terms.map(([term, definition]) => ({ term, definition, lessons: [] }));
  return { tracks, books: [], videos: [], terms: glossary };
}

/** A server's successive publishes, each giving the ids by path. */
function server() {
  let catalog: StoredCatalog | undefined;
  return (folder: Folder, terms: string[][] = []): Record<string, string> => {
    const all = new Identities(sourceOf(folder, terms), (it) => it.file, catalog?.rows ?? []).all();
    const items = all.map((it) => ({ ...it, fields: '{}', origin: JSON.stringify(it.origin) }));
    catalog = reviseCatalog(catalog, items, { sample: false, now: 0 }).catalog;
    assert.equal(new Set(catalog.rows.map(({ id }) => id)).size, catalog.rows.length);
    return Object.fromEntries(all.map(({ origin, id }) => [origin.shown, id]));
  };
}

/** Each case: two folders, and for paths of the second, the path whose id each has (null: new). */
const CASES: Record<string, [Folder, Folder, Record<string, string | null>]> = {
  'a lesson is renamed and moved to another track': [
    { 't/s/1 a': 'A', 't/s/2 b': 'B', 'u/v/1 c': 'C' },
    { 't/s/1 a': 'A', 'u/v/1 c': 'C', 'u/v/2 z': 'B' },
    { 'u/v/2 z': 't/s/2 b', t: 't', u: 'u', 't/s': 't/s', 'u/v': 'u/v' },
  ],
  'two lessons trade names, and content comes before place': [
    { 't/s/1': 'A', 't/s/2': 'B' },
    { 't/s/1': 'B', 't/s/2': 'A' },
    { 't/s/1': 't/s/2', 't/s/2': 't/s/1' },
  ],
  'a lesson is inserted among sixty of one title': [
    { 't/s/1 x': 'A', 't/s/2 x': 'B' },
    { 't/s/1 x': 'N', 't/s/2 x': 'A', 't/s/3 x': 'B' },
    { 't/s/1 x': null, 't/s/2 x': 't/s/1 x', 't/s/3 x': 't/s/2 x' },
  ],
  'every lesson is recorded again': [
    { 't/s/1 a': 'A', 't/s/2 b': 'B' },
    { 't/s/1 a': 'X', 't/s/02 b': 'Y' },
    { t: 't', 't/s': 't/s', 't/s/1 a': 't/s/1 a', 't/s/02 b': 't/s/2 b' },
  ],
  'one is recorded again while its track and section are renamed': [
    { 't/s/1 a': 'A', 't/s/2 b': 'B' },
    { 'u/v/1 a': 'A', 'u/v/2 b': 'Y' },
    { u: 't', 'u/v': 't/s', 'u/v/2 b': 't/s/2 b' },
  ],
  'one of a shared title goes and another comes': [
    { 't/s/1 x': 'A', 't/s/2 x': 'B' },
    { 't/s/2 x': 'B', 't/s/3 x': 'C' },
    { 't/s/3 x': null },
  ],
  'a copy is put before the original': [
    { 't/s/2 a': 'A' },
    { 't/r/1 a': 'A', 't/s/2 a': 'A' },
    { 't/r': null, 't/r/1 a': null, 't/s': 't/s', 't/s/2 a': 't/s/2 a' },
  ],
  'the first of two copies is recorded again': [
    { 't/s/1 a': 'A', 't/s/2 b': 'A' },
    { 't/s/1 a': 'X', 't/s/2 b': 'A' },
    { 't/s/1 a': 't/s/1 a', 't/s/2 b': 't/s/2 b' },
  ],
  'sections that share an opening trade names': [
    { 't/r/1': 'O', 't/r/2': 'A', 't/s/1': 'O', 't/s/2': 'B' },
    { 't/r/1': 'O', 't/r/2': 'B', 't/s/1': 'O', 't/s/2': 'A' },
    { 't/r': 't/s', 't/s': 't/r', 't/r/1': 't/s/1', 't/s/1': 't/r/1' },
  ],
  'most of a track moves to a new one': [
    { 't/r/1': 'A', 't/s/1': 'B', 't/s/2': 'C' },
    { 't/r/1': 'A', 'u/s/1': 'B', 'u/s/2': 'C' },
    { t: 't', u: null, 'u/s': 't/s' },
  ],
};

for (const [story, [first, second, expected]] of Object.entries(CASES)) {
  test(`ids hold when ${story}`, () => {
    const publish = server();
    const [before, after] = [publish(first), publish(second)];
    const pathOfId = new Map(Object.entries(before).map(([path, id]) => [id, path]));
    const found = Object.keys(expected).map((path) => [path, pathOfId.get(after[path]) ?? null]);
    assert.deepEqual(Object.fromEntries(found), expected);
  });
}

test('what was removed by mistake gets its ids back, even after a new recording', () => {
  const publish = server();
  const original = publish({ 't/s/1 a': 'A', 'u/v/1 b': 'B' });
  publish({ 't/s/1 a': 'X', 'u/v/1 b': 'B' });
  publish({ 'u/v/1 b': 'B' });
  assert.deepEqual(publish({ 't/s/1 a': 'X', 'u/v/1 b': 'B' }), original);
});

test('a term keeps its id when its definition or its spelling is corrected', () => {
  const publish = server();
  const before = publish({}, [
    ['سند', 'أ'],
    ['متن', 'ب'],
    ['علة', 'ج'],
  ]);
  const after = publish({}, [
    ['سند', 'جديد'],
    ['المتن', 'ب'],
    ['عِلّة', 'آخر'],
  ]);
  assert.deepEqual(Object.values(after), Object.values(before));
});

const anyFolder = (content: fc.Arbitrary<string>) =>
  fc.dictionary(fc.stringMatching(/^[tuv]\/[pqr]\/[1-3] [ab]$/), content, { minKeys: 1 });
const SEEDED = { seed: 1445, numRuns: 300 };

test('after any history, publishing the same folder again changes no id', () => {
  const history = fc.array(anyFolder(fc.constantFrom(...'ABCDE')), { minLength: 1, maxLength: 5 });
  const property = fc.property(history, (folders) => {
    const publish = server();
    const last = folders.map((folder) => publish(folder)).at(-1);
    assert.deepEqual(publish(folders.at(-1)!), last);
  });
  fc.assert(property, SEEDED);
});

test('however distinct lessons are rearranged, each keeps its id, on a rebuilt server too', () => {
  const property = fc.property(anyFolder(fc.constant('')), anyFolder(fc.constant('')), (a, b) => {
    const filled = (folder: Folder) =>
      Object.fromEntries(Object.keys(folder).map((path, index) => [path, `content ${index}`]));
    const publish = server();
    const [before, after, rebuilt] = [publish(filled(a)), publish(filled(b)), server()(filled(b))];
    const [oldPaths, newPaths] = [Object.keys(a), Object.keys(b)];
    newPaths.slice(0, oldPaths.length).forEach((path, index) => {
      assert.equal(after[path], before[oldPaths[index]]);
      assert.equal(rebuilt[path], after[path]);
    });
  });
  fc.assert(property, SEEDED);
});
