import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, symlinkSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { blankPdf } from '../../testing/blankPdf';
import { wav } from '../../testing/recordings';
import { NEEDS_SHARED_DATA, sharedFile } from '../../testing/sharedData';
import { snapshotOf, TestSite } from '../../testing/testSite';
import { LIMITS } from '../limits';

const SECTION = 'tracks/1 العقيدة/1 كتاب التوكل';
const CLEAN = {
  'tracks/1 العقيدة/description.txt': 'أصول الاعتقاد',
  [`${SECTION}/2 أول "الكتاب".wav`]: wav(1),
  [`${SECTION}/2 أول "الكتاب".pdf`]: blankPdf(1),
  [`${SECTION}/10.wav`]: wav(2),
  [`${SECTION}/-i $(x) 'درس' %d.wav`]: wav(1),
  [`${SECTION}/1.pdf`]: blankPdf(2),
  [`${SECTION}/2.pdf`]: blankPdf(1),
  [`${SECTION}/تفريغ/10.pdf`]: blankPdf(2),
  [`${SECTION}/أسئلة/سؤال.wav`]: wav(2),
  'tracks/2 التزكية/مجلس.wav': wav(1),
  'books/أصول الإيمان.pdf': blankPdf(3),
  'glossary.csv': 'term,definition,lessons\nالإِخْلاص,تصفية العمل,مجلس|الدرس 10',
};

const untidy = (name: string) =>
  name
    .normalize('NFD')
    .replace(/^\w+/, (top) => top[0].toUpperCase() + top.slice(1))
    .replace(/\/(\d)/g, '/\u200F0$1')
    .replace(/\.\w+$/, (extension) => `\u200E${extension.toUpperCase()}`);

const withoutStamps = (site: TestSite) =>
  JSON.stringify(site.catalog(), (key, value) => (/At$|^catalogId$/.test(key) ? undefined : value));

test('a folder becomes its catalog', async (t) => {
  const site = new TestSite(t).write(CLEAN);
  const before = snapshotOf(site.folder);
  const printed = await site.publish();
  const { tracks, sections, lessons, books, terms, sample } = site.catalog();
  const titleOf = (id?: string) =>
    [...tracks, ...sections, ...lessons].find((it) => it.id === id)?.title;

  await t.test('tracks, sections and lessons have their titles and order', () => {
    assert.equal(sample, false);
    assert.deepEqual(
      tracks.map((it) => [it.order, it.title, it.description]),
      [
        [1, 'العقيدة', 'أصول الاعتقاد'],
        [2, 'التزكية', ''],
      ],
    );
    assert.deepEqual(
      sections.map((it) => [titleOf(it.trackId), it.order, it.title]),
      [
        ['العقيدة', 1, 'كتاب التوكل'],
        ['العقيدة', 2, 'كتاب التوكل – أسئلة'],
        ['التزكية', 1, 'التزكية'],
      ],
    );
    assert.deepEqual(
      lessons.map((it) => [titleOf(it.sectionId), it.order, it.title]),
      [
        ['كتاب التوكل', 1, 'أول "الكتاب"'],
        ['كتاب التوكل', 2, 'الدرس 10'],
        ['كتاب التوكل', 3, "-i $(x) 'درس' %d"],
        ['كتاب التوكل – أسئلة', 1, 'سؤال'],
        ['التزكية', 1, 'مجلس'],
      ],
    );
  });

  await t.test('PDFs are books, transcripts or the volumes of a section’s text', () => {
    assert.deepEqual(
      books.map((it) => [
        it.kind,
        it.order,
        it.title,
        it.pages,
        titleOf(it.lessonId ?? it.sectionId),
      ]),
      [
        ['book', 1, 'أصول الإيمان', 3, undefined],
        ['book', 2, 'كتاب التوكل – الجزء 1', 2, 'كتاب التوكل'],
        ['book', 3, 'كتاب التوكل – الجزء 2', 1, 'كتاب التوكل'],
        ['transcript', 1, 'أول "الكتاب"', 1, 'أول "الكتاب"'],
        ['transcript', 2, 'الدرس 10', 2, 'الدرس 10'],
      ],
    );
    assert.deepEqual(readFileSync(site.media(books[0].pdfUrl)), blankPdf(3));
    assert.match(printed, /no OCR text.*--no-ocr.*\n {2}books\/أصول الإيمان\.pdf/);
  });

  await t.test('terms are folded for search and linked to their lessons', () => {
    assert.deepEqual(
      terms.map((it) => it.normalized),
      ['الاخلاص'],
    );
    const linked = lessons.filter((it) => it.termIds.includes(terms[0].id));
    assert.deepEqual(
      linked.map((it) => it.title),
      ['الدرس 10', 'مجلس'],
    );
  });

  await t.test('identical files get their own ids, and share one conversion', () => {
    assert.equal(new Set(lessons.map((it) => it.id)).size, 5);
    assert.equal(printed.match(/^\[\d\/5\] .*\.wav$/gm)?.length, 2);
  });

  await t.test('the folder is not touched', () =>
    assert.deepEqual(snapshotOf(site.folder), before),
  );

  await t.test('an untidy copy gives a rebuilt server the same catalog and ids', async (t) => {
    const copy = new TestSite(t);
    copy.write(Object.fromEntries(Object.entries(CLEAN).map(([name, it]) => [untidy(name), it])));
    const litter = ['.DS_Store', '._10.wav', 'Thumbs.db', 'desktop.ini', '__MACOSX/._1.pdf'];
    for (const name of [...litter, 'غلاف.jpg', '11.mp3.part', 'notes.xyz']) {
      copy.write({ [`${untidy(SECTION)}/${name}`]: 'litter' });
    }
    copy.write({ 'Tracks/تائه.mp3': wav(3), 'Books/كتاب.docx': 'x', 'old/1.mp3': wav(3) });
    const skipped = /Skipped:\n([^]*?)\n\n/.exec(await copy.publish())![1].split('\n');
    assert.equal(withoutStamps(copy), withoutStamps(site));
    assert.deepEqual(skipped.map((line) => line.trim().split(':')[0].split('/').at(-1)).sort(), [
      '11.mp3.part',
      'notes.xyz',
      'old',
      'تائه.mp3',
      'غلاف.jpg',
      'كتاب.docx',
    ]);
  });
});

test('a dry run prints the order and writes nothing', async (t) => {
  const lessons = { 'tracks/t/10 شرح.wav': wav(1), 'tracks/t/2 شرح.wav': wav(1) };
  const site = new TestSite(t).write({ ...lessons, 'tracks/t/1 مقدمة.wav': wav(1) });
  const printed = await site.publish({ dryRun: true });
  assert.match(printed, /1\. مقدمة\n +2\. شرح {2}\(2 شرح\.wav\)\n +3\. شرح {2}\(10 شرح\.wav\)/);
  assert.equal(existsSync(site.dataDir), false);
});

test('every problem is listed at once, before anything is converted', async (t) => {
  const site = new TestSite(t).write({
    'tracks/t/1 good.wav': wav(1),
    'tracks/t/2 text.mp3': 'This is a web page that was saved in place of the lesson.',
    'tracks/t/3 empty.mp3': '',
    'tracks/t/4 list.mp3': "ffconcat version 1.0\nfile 'good.wav'\n",
    'tracks/t/good.wav': wav(1),
    'tracks/t/description.txt': Buffer.from([0xe6, 0xd5, 0xdd]),
    'tracks/u/description.txt': 'x'.repeat(LIMITS.descriptionBytes + 1),
    [`tracks/u/${'d/'.repeat(LIMITS.folderDepth)}1.wav`]: wav(1),
    'books/fake.pdf': 'text',
    'videos/sound.mp4': wav(1),
    'glossary.csv': 'term,definition,lessons\nسند,طريق,غائب',
  });
  symlinkSync(site.path('nowhere.mp3'), site.path('tracks/t/5 link.mp3'));
  symlinkSync(site.path('tracks'), site.path('tracks/t/loop'));
  await assert.rejects(site.publish(), ({ message }: Error) => {
    for (const expected of [
      /^11 problems/,
      /2 text\.mp3: is not audio/,
      /3 empty\.mp3: is empty/,
      /4 list\.mp3: is not audio/,
      /5 link\.mp3: cannot be found/,
      /loop: is a link to a folder that contains it/,
      /t\/description\.txt: is not UTF-8 text\. In Notepad/,
      /u\/description\.txt: is larger than the limit of 20,000 bytes/,
      /d: lies more than 10 folders deep/,
      /fake\.pdf: .*not a PDF/,
      /sound\.mp4: is not video/,
      /glossary\.csv: row 2: no lesson is called «غائب»/,
    ]) {
      assert.match(message, expected);
    }
    return true;
  });
  assert.equal(existsSync(site.dataDir), false);
});

test('a PDF that needs a password is named', NEEDS_SHARED_DATA, async (t) => {
  const locked = readFileSync(sharedFile('pdf/password-protected.pdf'));
  const site = new TestSite(t).write({ 'books/locked.pdf': locked });
  await assert.rejects(site.publish(), /books\/locked\.pdf: .*password/);
});

test('too large a glossary, or too many files, are refused unread', async (t) => {
  const site = new TestSite(t).write({ 'glossary.csv': '', a: '', b: '' });
  truncateSync(site.path('glossary.csv'), LIMITS.glossaryBytes + 1);
  await assert.rejects(site.publish(), /glossary\.csv: is larger than the limit of 64,000,000/);
  const { entries } = LIMITS;
  t.after(() => (LIMITS.entries = entries));
  LIMITS.entries = 2;
  await assert.rejects(site.publish(), /more than 2 files/);
});

test('a wrong or empty folder is explained, and never written into', async (t) => {
  const site = new TestSite(t).write({ 'العقيدة/1.wav': wav(1) });
  await assert.rejects(site.publish({ allowRemovals: true }), /nothing to publish[^]*tracks\//);
  await assert.rejects(site.publish({ folder: site.path('absent') }), /There is no folder/);
  await assert.rejects(site.publish({ folder: site.path('العقيدة/1.wav') }), /is a file/);
  await assert.rejects(site.publish({ dataDir: site.path('data') }), /overlaps/);
  symlinkSync(site.folder, path.join(site.root, 'link'));
  await assert.rejects(site.publish({ dataDir: path.join(site.root, 'link/data') }), /overlaps/);
  mkdirSync(path.join(site.dataDir, 'media'), { recursive: true });
  await assert.rejects(site.publish({ folder: path.join(site.dataDir, 'media') }), /overlaps/);
});
