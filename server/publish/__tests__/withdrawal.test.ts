import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';

import { createServer } from '../../api/createServer';
import { loadCatalog } from '../../db/catalogStore';
import { blankPdf } from '../../testing/blankPdf';
import { wav } from '../../testing/recordings';
import { TestSite } from '../../testing/testSite';
import { GRACE_DAYS } from '../workspace/withdrawal';

const DAY_MS = 86_400_000;
const onDay = (day: number) => ({ allowRemovals: true, now: () => day * DAY_MS });

/** Two published lessons and a book, of which the folder now has only the first lesson. */
async function afterRemovals(t: TestContext) {
  const site = new TestSite(t);
  site.write({ 'tracks/t/1.wav': wav(1), 'tracks/t/2.wav': wav(2), 'books/b.pdf': blankPdf() });
  await site.publish(onDay(0));
  const { lessons, books } = site.catalog();
  site.remove('tracks/t/2.wav');
  site.remove('books');
  const gone = [lessons[1].audioUrl, books[0].textUrl, `${books[0].pagesUrl}/1.webp`];
  const inData = (folder: string) => fs.readdirSync(path.join(site.dataDir, folder)).sort();
  return { site, kept: lessons[0].audioUrl, gone, inData };
}

test('withdrawn media is served until it expires, and the next publish deletes it', async (t) => {
  const { site, kept, gone, inData } = await afterRemovals(t);
  fs.writeFileSync(site.media('/media/logo.png'), 'not ours');
  const app = createServer({ dataDir: site.dataDir, webDir: site.root, sampleDir: site.root });
  t.after(() => app.close());
  const statusesOn = async (day: number) => {
    const { mock } = t.mock.method(Date, 'now', () => day * DAY_MS);
    const replies = await Promise.all([kept, ...gone].map((url) => app.inject(url)));
    mock.restore();
    return replies.map((reply) => reply.statusCode);
  };

  // The period runs from the removal, however old the file is, and outlasts the cache.
  await site.publish(onDay(100));
  fs.rmSync(path.join(site.dataDir, '.publisher/unused.json'));
  await site.publish(onDay(100 + GRACE_DAYS - 0.1));
  assert.deepEqual(await statusesOn(100 + GRACE_DAYS - 0.1), [200, 200, 200, 200]);
  assert.deepEqual(await statusesOn(100 + GRACE_DAYS), [200, 404, 404, 404]);
  const exists = (url: string) => fs.existsSync(site.media(url));
  assert.deepEqual(gone.filter(exists), gone);

  await site.publish(onDay(100 + 2 * GRACE_DAYS));
  assert.deepEqual([kept, '/media/logo.png', ...gone].filter(exists), [kept, '/media/logo.png']);
  assert.equal(inData('.publisher/cache').length, 1);

  // A server that the folder is copied to may still have the file.
  assert.doesNotMatch(await site.publish(onDay(200)), /Deleted/);
  fs.writeFileSync(site.media(gone[0]), 'still there');
  assert.deepEqual(await statusesOn(200), [200, 404, 404, 404]);
});

test('--purge deletes withdrawn media at once, and prints its URLs', async (t) => {
  const { site, kept, gone, inData } = await afterRemovals(t);
  const foretold = await site.publish({ dryRun: true, purge: true });
  assert.ok(foretold.includes(gone[0]) && !foretold.includes(kept));
  await site.publish(onDay(1));
  const printed = await site.publish({ ...onDay(1), purge: true });
  for (const url of gone) assert.ok(printed.includes(url) && !fs.existsSync(site.media(url)), url);
  assert.ok(!printed.includes(kept) && fs.existsSync(site.media(kept)));
  assert.equal(inData('.publisher/cache').length, 1);
});

test('media that 1.0.0 withdrew keeps its date, and one that is put back has none', async (t) => {
  const { site, gone } = await afterRemovals(t);
  const old = `${'a'.repeat(32)}.mp3`;
  fs.writeFileSync(site.media(`/media/${old}`), '');
  const record = JSON.stringify({ v: 1, data: { [`media/${old}`]: DAY_MS } });
  fs.writeFileSync(path.join(site.dataDir, '.publisher/unused.json'), record);
  await site.publish(onDay(3));
  await site.write({ 'tracks/t/2.wav': wav(2) }).publish(onDay(4));
  const { withdrawn } = loadCatalog(site.dataDir)!;
  assert.equal(withdrawn[old], (1 + GRACE_DAYS) * DAY_MS);
  assert.equal(withdrawn[path.basename(gone[0])], undefined);
});
