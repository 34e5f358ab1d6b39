import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { catalogReplySchema } from '@/domain/catalog/schema';
import { lessonMapSchema } from '@/domain/following/lessonMap';
import { bookOutlineSchema, bookTextSchema, pagePicturePath } from '@/domain/reading/bookFiles';
import { bookSearch } from '@test/support/bookSearch';

import { openCatalogReader } from '../../../db/catalogReader';

const SAMPLE = join(__dirname, '../../../../sample/catalog');
const reader = openCatalogReader(SAMPLE);
const { sample, tracks, sections, lessons, books, videos } = catalogReplySchema.parse(
  reader.read(),
);
reader.close();

const json = (url: string) => JSON.parse(readFileSync(join(SAMPLE, url), 'utf8'));

test('the sample is complete, and small', () => {
  assert.deepEqual([sample, tracks.length, sections.length], [true, 3, 9]);
  const urls = [
    ...lessons.map((lesson) => lesson.audioUrl),
    ...videos.flatMap((video) => [video.videoUrl, video.thumbUrl]),
    ...books.flatMap((book) => [
      ...[book.pdfUrl, book.coverUrl, book.outlineUrl, book.textUrl],
      ...Array.from({ length: book.pages }, (_, index) => pagePicturePath(book, index + 1)),
    ]),
  ];
  assert.deepEqual(
    urls.filter((url) => !existsSync(join(SAMPLE, url))),
    [],
  );

  const files = readdirSync(SAMPLE, { recursive: true, encoding: 'utf8' });
  assert.ok(files.reduce((sum, file) => sum + statSync(join(SAMPLE, file)).size, 0) < 12e6);
});

test('its ten-minute lesson has terms, a transcript, and a book whose chapters search finds', () => {
  const lesson = lessons.find(({ title }) => title === 'كيف تدرس درسًا');
  assert.equal(lesson.durationSec, 600);
  assert.ok(lesson.termIds.length > 0);
  assert.ok(books.some(({ lessonId }) => lessonId === lesson.id));

  const book = books.find(({ sectionId }) => sectionId === lesson.sectionId);
  const { chapters, labels } = bookOutlineSchema.parse(json(book.outlineUrl));
  assert.deepEqual([book.pages, ...labels.slice(3, 5)], [41, 'د', '1']);
  const find = bookSearch({ text: bookTextSchema.parse(json(book.textUrl)) });
  const unfound = chapters.filter(
    ({ title, page }) => !find(title).some((hit) => hit.page === page),
  );
  assert.deepEqual(unfound, []);
});

test('its first lesson marks lines and turns a page within a minute, and every lesson has words', () => {
  const { turns, lines, chapters } = lessonMapSchema.parse(json(lessons[0].mapUrl));
  assert.deepEqual(
    turns.filter(({ second }) => second < 60).map(({ page }) => page),
    [5, 7],
  );
  assert.ok(lines[0].second < 20);
  assert.equal(chapters.length, turns.length);
  assert.ok(lessons.every(({ wordsUrl }) => json(wordsUrl).cues.length > 0));
});
