import { World } from '@test/rules/world';
import { aBook } from '@test/support/catalogFixture';

import { lastRead, shareRead, titleSearch } from '../shelf';

test('a title is found by its words, in any order and spelling', () => {
  const search = titleSearch([{ title: 'أُصُولُ الإِيمَانِ' }, { title: 'إصلاح القلوب' }]);
  expect(search('ايمان اصول')).toEqual([{ title: 'أُصُولُ الإِيمَانِ' }]);
  expect(search('اص')).toHaveLength(2);
  expect(search(' ')).toHaveLength(2);
  expect(search('السيرة')).toEqual([]);
});

test('the share read leaves out pages that a shorter edition has lost', () => {
  expect(shareRead(aBook('b', { pages: 4 }), { pagesRead: [1, 2, 9, 10] })).toBe(50);
  expect(shareRead(aBook('b'), undefined)).toBe(0);
});

test('the book to continue is the latest one that still exists, at a page that does', async () => {
  const { catalog } = await new World().launch();
  const last = lastRead(catalog.current, [
    { bookId: 'b2', lastPage: 500, updatedAt: '2027-01-02' },
    { bookId: 'b1', lastPage: 3, updatedAt: '2027-01-01' },
    { bookId: 'gone', lastPage: 3, updatedAt: '2027-01-03' },
  ]);
  expect([last.book.id, last.page]).toEqual(['b2', 84]);
});

test('a book that only a lesson has led through is not offered at its cover', async () => {
  const { catalog } = await new World().launch();
  const own = { bookId: 'b1', lastPage: 3, updatedAt: '2027-01-01' };
  const followed = { bookId: 'b2', lastPage: 1, lastStudied: 34, updatedAt: '2027-01-02' };
  const offered = (reading) => lastRead(catalog.current, [own, reading]).book.id;
  expect(offered(followed)).toBe('b1');
  expect(offered({ ...followed, readSinceJump: [1] })).toBe('b2');
  expect(offered({ ...followed, lastPage: 35 })).toBe('b2');
});
