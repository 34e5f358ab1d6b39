import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { searchReplySchema, type Hit } from '@/domain/search/hits';

import { day, lessonRows, writeCatalog } from '../../api/__tests__/dataFolder';
import { startServer } from '../../api/__tests__/testServer';
import { MOST_SEARCHES_AT_ONCE } from '../../api/searchRoute';
import { openIndexReader } from '../indexReader';
import { searchIndex } from '../searchIndex';
import { publishTexts } from './publishTexts';

const books = {
  first: ['من أراد الفائدة قيدها في الحاشية', 'الصبر على المراجعة\nسنة 1445'],
  second: ['وكان يقبدها فى الحاشبة دائما', 'لا بد للصبر من نية'],
};
const lessons = {
  talk: [
    { second: 10, endSec: 14, text: 'فإذا سمع الفائدة' },
    { second: 60, endSec: 64, text: 'قيدها في الحاشية' },
  ],
};

const placeOf = (hit: Hit) =>
  ('page' in hit ? `${hit.bookId} p${hit.page}` : `${hit.lessonId} ${hit.second}s`) +
  (hit.exact ? '' : ' near');

function placesIn(file: string, query: string) {
  const index = openIndexReader(file)!;
  const places = searchIndex(index, query).hits.map(placeOf);
  index.close();
  return places;
}

test('POST /search', async (t) => {
  const { app, origin, dataDir } = await startServer(t);
  const post = (body: string) => fetch(`${origin}/search`, { method: 'POST', body });
  const search = async (q: string) =>
    searchReplySchema.parse(await (await post(JSON.stringify({ q }))).json());
  const places = async (q: string) => (await search(q)).hits.map(placeOf);

  await t.test('says so where the catalog has no index yet', async () => {
    writeCatalog(dataDir, lessonRows(1, day(1)));
    assert.deepEqual(await search('الحاشية'), { hits: [], more: false, indexed: false });
  });

  await t.test('gives pages and moments, the exact ones first', async () => {
    await publishTexts(dataDir, { books, lessons });
    assert.deepEqual(await places('قيدها في الحاشية'), ['first p1', 'talk 59s', 'second p1 near']);
    assert.deepEqual(await places('الصبر'), ['first p2', 'second p2 near']);
    assert.deepEqual(await places('المراجعة الصبر'), ['first p2 near']);
    assert.deepEqual(await places('نية'), ['second p2']);
    assert.deepEqual(await places('١٤٤٥'), ['first p2']);
    assert.deepEqual(await places('شرب الماء البارد'), []);
  });

  await t.test('takes a query as text', async () => {
    for (const q of ['', '"', 'a* OR NEAR(b', "'; DROP TABLE passages; --", '\0\ud800', 'AND']) {
      assert.deepEqual(await search(q), { hits: [], more: false, indexed: true });
    }
    assert.deepEqual(await places('"الصبر" على*'), ['first p2']);
  });

  await t.test('refuses a bad request with its cause, and lets nothing be cached', async () => {
    const cases = [
      [JSON.stringify({ q: 'ب'.repeat(200) }), 200, /hits/],
      [JSON.stringify({ q: 'ب'.repeat(201) }), 400, /at most 200 characters/],
      [JSON.stringify({ q: 'ب'.repeat(9000) }), 413, /at most 200 characters/],
      ...['', '{', '{"q":1}', 'null'].map((body) => [body, 400, /Send JSON/] as const),
    ] as const;
    for (const [body, status, message] of cases) {
      const reply = await post(body);
      assert.deepEqual([reply.status, reply.headers.get('cache-control')], [status, 'no-store']);
      assert.match(await reply.text(), message);
    }
  });

  await t.test('refuses one too many at a time, and then answers again', async () => {
    const ask = () => app.inject({ method: 'POST', url: '/search', body: { q: 'الصبر' } });
    const replies = await Promise.all(Array.from({ length: MOST_SEARCHES_AT_ONCE * 3 }, ask));
    const refused = replies.filter(({ statusCode }) => statusCode === 429);
    assert.ok(refused.length > 0 && refused.length <= MOST_SEARCHES_AT_ONCE * 2);
    assert.equal(refused[0]?.headers['retry-after'], '1');
    assert.equal((await ask()).statusCode, 200);
  });

  await t.test('follows the catalog to its next index', async () => {
    await publishTexts(dataDir, { books: { second: books.second, third: ['الصبر جميل'] } });
    assert.deepEqual(await places('الصبر'), ['third p1', 'second p2 near']);
  });

  await t.test(
    'answers a common word from all over the library, and says there is more',
    async () => {
      const pages = Array.from({ length: 200 }, () => 'طلب العلم');
      await publishTexts(dataDir, {
        books: { a: pages, b: pages },
        lessons: { c: [{ second: 900, endSec: 902, text: 'طلب العلم' }] },
      });
      const { hits, more } = await search('العلم');
      const ids = new Set(hits.map((hit) => ('page' in hit ? hit.bookId : hit.lessonId)));
      assert.deepEqual([[...ids].sort(), more], [['a', 'b', 'c'], true]);
    },
  );
});

test('the index', async (t) => {
  const { dataDir } = await startServer(t);
  const first = await publishTexts(dataDir, { books, lessons });

  await t.test('is left alone while no text changes', async () => {
    const { mtimeMs } = statSync(first);
    assert.equal(await publishTexts(dataDir, { books, lessons }), first);
    assert.equal(statSync(first).mtimeMs, mtimeMs);
  });

  await t.test(
    'keeps no trace of a text that was withdrawn, while the last one stays whole',
    async () => {
      const next = await publishTexts(dataDir, { books: { ...books, first: ['نص جديد'] } });
      assert.deepEqual(placesIn(next, 'نص جديد'), ['first p1']);
      assert.equal(readFileSync(next).includes('المراجعة'), false);
      assert.deepEqual(placesIn(first, 'المراجعة'), ['first p2']);
    },
  );

  await t.test('is built anew if it has been damaged', async () => {
    writeFileSync(await publishTexts(dataDir, { books }), 'not a database');
    assert.deepEqual(placesIn(await publishTexts(dataDir, { books }), 'المراجعة'), ['first p2']);
  });
});

test('an index of format 1 still opens', () => {
  const file = path.join(__dirname, 'fixtures/index.v1.db');
  assert.deepEqual(placesIn(file, 'قيدها في الحاشية').sort(), ['first p1', 'talk 59s']);
});
