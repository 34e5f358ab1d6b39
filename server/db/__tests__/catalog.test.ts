import Database from 'better-sqlite3';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { blankPdf } from '../../testing/blankPdf';
import { snapshotOf, TestSite } from '../../testing/testSite';
import { catalogPath } from '../catalogFile';
import { openCatalogReader } from '../catalogReader';
import { loadCatalog, serializeCatalog, type StoredCatalog } from '../catalogStore';
import { reviseCatalog } from '../reviseCatalog';

const FIXTURE = path.join(__dirname, 'fixtures/v1');
const glossary = (...terms: string[]) => ({
  'glossary.csv': `term,definition\n${terms.map((term) => `${term},${term}`).join('\n')}`,
});

test('a folder without a catalog has no reader, and is not created', (t) => {
  const { dataDir } = new TestSite(t);
  assert.equal(openCatalogReader(dataDir), undefined);
  assert.equal(fs.existsSync(dataDir), false);
});

test('an open reader follows each publish, even when the clock goes back', async (t) => {
  const site = new TestSite(t).write(glossary('aa'));
  await site.publish({ now: () => 5000 });
  const reader = openCatalogReader(site.dataDir)!;
  const first = reader.stamp();
  await site.publish({ now: () => 9000 });
  assert.deepEqual(reader.stamp(), first);

  await site.write(glossary('aa', 'bb')).publish({ now: () => 1000 });
  assert.deepEqual(reader.stamp(), { ...first, syncedAt: '1970-01-01T00:00:05.001Z' });
  assert.deepEqual(reader.changeStamps(), [first.syncedAt, reader.stamp().syncedAt]);
  for (const since of [first.syncedAt, '1970-01-01T03:00:05+03:00']) {
    assert.deepEqual(
      reader.read(since).terms.map(({ term }) => term),
      ['bb'],
    );
  }
});

test('whenever an app last synced, the changes since then give it the whole catalog', (t) => {
  const { root } = new TestSite(t);
  const state = fc.dictionary(fc.constantFrom(...'abcd'), fc.constantFrom('x', 'y'));
  const publishes = fc.array(fc.record({ state, now: fc.nat(5), syncs: fc.boolean() }));
  const property = fc.property(publishes, (history) => {
    let catalog: StoredCatalog | undefined;
    let since: string | undefined;
    const cache: Record<string, string> = {};
    for (const { state, now, syncs } of history) {
      const wanted = Object.entries(state).map(([id, term]) => ({
        ...{ kind: 'term' as const, id, origin: '{}' },
        fields: JSON.stringify({ term }),
      }));
      catalog = reviseCatalog(catalog, wanted, { sample: false, now }).catalog;
      if (!syncs) continue;
      fs.writeFileSync(catalogPath(root), serializeCatalog(catalog));
      const reply = openCatalogReader(root)!.read(since);
      for (const { id, term } of reply.terms) cache[id] = term;
      for (const { id } of reply.removed) delete cache[id];
      since = reply.syncedAt;
      assert.deepEqual(cache, { ...state });
    }
  });
  fc.assert(property, { seed: 1445, numRuns: 100 });
});

test('a version 1 catalog is read whole, without writing beside it', () => {
  const before = snapshotOf(FIXTURE);
  const expected = JSON.parse(fs.readFileSync(path.join(FIXTURE, 'reply.json'), 'utf8'));
  assert.deepEqual(openCatalogReader(FIXTURE)!.read('2000-01-01T00:00:00Z'), expected);
  assert.deepEqual(snapshotOf(FIXTURE), before);
});

test('a publish over a version 1 catalog keeps its ids', async (t) => {
  const site = new TestSite(t).write({ 'books/أصول الإيمان.pdf': blankPdf(5) });
  fs.cpSync(FIXTURE, site.dataDir, { recursive: true });
  const { catalogId, books } = site.catalog();
  await site.publish({ allowRemovals: true });
  const after = site.catalog();
  assert.deepEqual(
    [after.catalogId, after.books[0].id, after.books[0].pages],
    [catalogId, books[0].id, 5],
  );
});

test('a version 2 catalog is read whole, with its own files and its withdrawn media', () => {
  const { rows, files, withdrawn } = loadCatalog(path.join(__dirname, 'fixtures/v2'))!;
  assert.deepEqual(rows, loadCatalog(FIXTURE)!.rows);
  assert.deepEqual(files, { searchUrl: '/media/0123456789abcdef01234567-search' });
  assert.deepEqual(withdrawn, { '0123456789abcdef0123456789abcdef.mp3': 1_800_000_000_000 });
});

test('a newer or damaged catalog is reported, and never overwritten', async (t) => {
  const site = new TestSite(t).write(glossary('aa'));
  await site.publish();
  const db = new Database(catalogPath(site.dataDir));
  db.pragma('user_version = 3');
  db.close();
  assert.throws(() => loadCatalog(site.dataDir), /newer version of durus/);

  for (const damage of ['', 'not a database'.repeat(100)]) {
    fs.writeFileSync(catalogPath(site.dataDir), damage);
    assert.throws(() => openCatalogReader(site.dataDir), /restore it from a backup/);
    await assert.rejects(site.publish({ allowRemovals: true }), /restore it from a backup/);
    assert.equal(fs.readFileSync(catalogPath(site.dataDir), 'utf8'), damage);
  }
});
