import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { lessonMapSchema } from '@/domain/following/lessonMap';
import { timedWordsSchema } from '@/domain/following/timedWords';
import { bookOutlineSchema } from '@/domain/reading/bookFiles';

import { blankPdf } from '../../../testing/blankPdf';
import { garbled, spoken } from '../../../testing/lectures';
import { makeWithFfmpeg, wav } from '../../../testing/recordings';
import {
  CHAPTERS,
  FIRST_CHAPTERS_PAGE,
  OTHER_PROSE,
  sampleBookFile,
} from '../../../testing/sampleProse';
import { seededRandom } from '../../../testing/seededRandom';
import { toSrt } from '../../../testing/subtitles';
import { TestSite } from '../../../testing/testSite';
import { headingsPassed } from '../headings';

const IN = 'tracks/مسار/قسم/';
const json = (site, url) => JSON.parse(readFileSync(site.media(url), 'utf8'));
const mapOf = (site, { mapUrl }) => lessonMapSchema.parse(json(site, mapUrl));

/** Two of the sample's chapters, as a PDF with no outline. */
function cutVolume(site, name, firstChapter) {
  const first = FIRST_CHAPTERS_PAGE + firstChapter;
  const page = path.join(site.root, 'page-%d.pdf');
  execFileSync('pdfseparate', ['-f', `${first}`, '-l', `${first + 1}`, sampleBookFile(), page], {
    stdio: 'ignore',
  });
  const pages = [first, first + 1].map((number) => page.replace('%d', `${number}`));
  execFileSync('pdfunite', [...pages, site.path(name)], { stdio: 'ignore' });
}

test('aligns lessons with both volumes, says so, and aligns again only what changed', async (t) => {
  const random = seededRandom(1);
  const reading = (...chapters) =>
    spoken(chapters.map((at) => garbled(CHAPTERS[at], 0.15, random)));
  const site = new TestSite(t).write({
    [`${IN}1 تمهيد.wav`]: wav(1, 40),
    [`${IN}1 تمهيد.srt`]: toSrt(spoken([OTHER_PROSE.slice(0, 70)]).cues),
    [`${IN}2 الغاية.wav`]: wav(2, 110),
    [`${IN}2 الغاية.ar.srt`]: toSrt(reading(0, 1, 2).cues),
    [`${IN}2 الغاية.vtt`]: 'never read',
    'glossary.csv': 'term,definition\nالمختصرات,كتب موجزة\nالمغازي,أخبار الغزوات',
  });
  cutVolume(site, `${IN}الدليل ج1.pdf`, 0);
  cutVolume(site, `${IN}الدليل ج2.pdf`, 2);

  const printed = await site.publish();
  assert.match(printed, /2 الغاية\.vtt: .*2 الغاية\.ar\.srt is used instead/);
  assert.match(printed, /\(2 lessons aligned/);
  assert.match(printed, /1 تمهيد\.wav: no pages were found/);
  assert.match(printed, /2 الغاية\.wav: volume 1, pages 1–2; volume 2, page 1/);
  const { lessons, books, terms } = site.catalog();
  assert.equal(lessons[0].mapUrl, undefined);
  assert.equal(timedWordsSchema.parse(json(site, lessons[0].wordsUrl)).cues.length, 6);
  const { turns, lines } = mapOf(site, lessons[1]);
  assert.deepEqual(
    turns.map(({ bookId, page }) => [bookId, page]),
    [
      [books[0].id, 1],
      [books[0].id, 2],
      [books[1].id, 1],
    ],
  );
  assert.ok(lines.length > 12);
  assert.deepEqual(lessons[1].termIds, [terms.find(({ term }) => term === 'المختصرات').id]);

  assert.match(await site.publish(), /\(0 lessons aligned[^]*Nothing had changed/);
  site.write({ [`${IN}2 الغاية.ar.srt`]: toSrt(reading(2, 3).cues) });
  assert.match(await site.publish(), /\(1 lesson aligned[^]*volume 2, pages 1–2/);
});

test('typed chapters win over embedded ones, and a poor outline gains those with a page', async (t) => {
  const site = new TestSite(t).write({
    [`${IN}كتاب.pdf`]: blankPdf(3),
    [`${IN}2 ثان.chapters.txt`]: 'الفصول\n\n٠:٠٢ - باب الطهارة ص ٢\n0:05 ص 3\n0:07 أسئلة\n',
  });
  const tags = path.join(site.root, 'tags.txt');
  const chapter = (start, title) =>
    `[CHAPTER]\nTIMEBASE=1/1\nSTART=${start}\nEND=${start + 4}\ntitle=${title}\n`;
  writeFileSync(tags, `;FFMETADATA1\n${chapter(0, 'المقدمة')}${chapter(4, 'الباب الأول')}`);
  makeWithFfmpeg(site.path(`${IN}1 أول.m4a`), `-i - -i ${tags} -map_chapters 1`, wav(1, 8));
  makeWithFfmpeg(site.path(`${IN}2 ثان.mp3`), `-i - -i ${tags} -map_chapters 1`, wav(2, 8));
  await site.publish();

  const {
    lessons,
    books: [book],
  } = site.catalog();
  const [embedded, typed] = lessons.map((lesson) => mapOf(site, lesson));
  assert.deepEqual(embedded.chapters, [
    { second: 0, title: 'المقدمة' },
    { second: 4, title: 'الباب الأول' },
  ]);
  assert.deepEqual(typed.chapters, [
    { second: 2, title: 'باب الطهارة' },
    { second: 7, title: 'أسئلة' },
  ]);
  assert.deepEqual(typed.turns, [
    { second: 2, page: 2, bookId: book.id },
    { second: 5, page: 3, bookId: book.id },
  ]);
  assert.deepEqual(lessons[1].pageRanges, [{ bookId: book.id, first: 2, last: 3 }]);
  assert.deepEqual(bookOutlineSchema.parse(json(site, book.outlineUrl)).chapters, [
    { title: 'باب الطهارة', page: 2, depth: 0, lastPage: 3 },
  ]);
});

test('names each file beside a lesson that cannot be used, in a dry run too', async (t) => {
  const site = new TestSite(t).write({
    [`${IN}كتاب.pdf`]: blankPdf(3),
    [`${IN}1 أول.wav`]: wav(1, 5),
    [`${IN}1 أول.srt`]: toSrt([{ second: 600, endSec: 604, text: 'من درس آخر' }]),
    [`${IN}1 أول.chapters.txt`]: '0:01 ص 9\n3:00 باب',
    [`${IN}2 ثان.wav`]: wav(2, 5),
    [`${IN}2 ثان.vtt`]: '<html>Not found</html>',
  });
  await assert.rejects(site.publish({ dryRun: true }), ({ message }) => {
    assert.match(message, /1 أول\.srt: is far longer than its recording: .*10:04.*0:05/);
    assert.match(message, /chapters\.txt: line 1 names page 9, but the PDF has 3/);
    assert.match(message, /chapters\.txt: line 2 is at 3:00/);
    assert.match(message, /2 ثان\.vtt: is not an \.srt or \.vtt file/);
    return true;
  });
});

test('a broken file stops a publish only where its lesson would lose by it', async (t) => {
  const site = new TestSite(t).write({
    [`${IN}1 أول.wav`]: wav(1, 3),
    [`${IN}2 ثان.wav`]: wav(2, 3),
    [`${IN}2 ثان.srt`]: toSrt([{ second: 0, endSec: 2, text: 'كلام' }]),
  });
  await site.publish();
  site.write({
    [`${IN}1 أول.srt`]: toSrt([{ second: 600, endSec: 604, text: 'من درس آخر' }]),
    [`${IN}1 أول.chapters.txt`]: '0:01 باب\n3:00 باب',
  });
  assert.match(
    await site.publish(),
    /Skipped:[^]*chapters\.txt: line 2 is at 3:00[^]*srt: is far longer[^]*Nothing had changed/,
  );
  site.write({ [`${IN}2 ثان.srt`]: '<html>Not found</html>' });
  await assert.rejects(site.publish(), /1 problem to fix:\s+.*2 ثان\.srt/);
});

test('a heading in the middle of a page is passed only when the teacher reads on below it', () => {
  const turns = [10, 100].map((second, at) => ({ second, bookId: 'b', page: 4 + at }));
  const line = (second, page, y) => ({ second, bookId: 'b', page, box: { y, height: 0.04 } });
  const lines = [line(11, 4, 0.2), line(60, 4, 0.6), line(101, 5, 0.2)];
  const headings = [
    { title: 'قبل الدرس', page: 2 },
    { title: 'في أعلى الصفحة', page: 4 },
    { title: 'في وسطها', page: 4, top: 0.5 },
    { title: 'للدرس التالي', page: 5, top: 0.5 },
  ];
  assert.deepEqual(headingsPassed({ turns, lines }, 'b', headings), [
    { second: 10, title: 'في أعلى الصفحة' },
    { second: 60, title: 'في وسطها' },
  ]);
});
