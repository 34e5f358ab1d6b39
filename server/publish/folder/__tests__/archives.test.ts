import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';

import { blankPdf } from '../../../testing/blankPdf';
import { makeWithFfmpeg, wav } from '../../../testing/recordings';
import { seededRandom } from '../../../testing/seededRandom';
import { TestSite } from '../../../testing/testSite';
import { titleOf } from '../../names/parseName';
import { unescapeName } from '../../names/readable';
import { EarlierPublish } from '../earlierPublish';
import { parseInfo, SECTION_KEYS } from '../parseInfo';
import { staysAVolume } from '../transcripts';

const AT = 'tracks/1 العقيدة/1 كتاب التوكل';
const inSection = (files: Record<string, string | Buffer>) =>
  Object.fromEntries(Object.entries(files).map(([name, content]) => [`${AT}/${name}`, content]));
const titles = (site: TestSite) => site.catalog().lessons.map(({ title }) => title);
const dryRun = (site: TestSite) => site.publish({ dryRun: true });

function record(site: TestSite, name: string, seed: number, { title = '', seconds = 1 } = {}) {
  const tag = title && ` -metadata title=${title.replaceAll(' ', '\u00A0')}`;
  makeWithFfmpeg(site.path(`${AT}/${name}`), `-i -${tag}`, wav(seed, seconds));
}

test('a name without Arabic takes its title tag, unless siblings share the tag', async (t) => {
  const site = new TestSite(t);
  record(site, '4_58843322.mp3', 1, { title: '09 - فضل العلم' });
  record(site, 'ar_7esn_086.ogg', 2, { title: 'آداب الطالب' });
  record(site, 'ar_7esn_087.mp3', 3, { title: 'موقع الدروس' });
  record(site, '1 مقدمة.mp3', 4, { title: 'موقع الدروس' });
  site.write(
    inSection({
      '2_شرح_باب_الصبر.wav': wav(5),
      [`${encodeURIComponent('3 باب الشكر')}.wav`]: wav(6),
    }),
  );
  site.write({
    'glossary.csv': 'term,definition,lessons\nوِرد,نصيب,58843322|آداب الطالب|شرح_باب_الصبر',
  });
  const printed = await site.publish();
  assert.deepEqual(
    site.catalog().lessons.map(({ title, termIds }) => [title, termIds.length]),
    [
      ['مقدمة', 0],
      ['شرح باب الصبر', 1],
      ['باب الشكر', 0],
      ['فضل العلم', 1],
      ['آداب الطالب', 1],
      ['ar_7esn_087', 0],
    ],
  );
  assert.deepEqual(printed.match(/(?<=its title «).*(?=» looks like a file name)/g), [
    'ar_7esn_087',
  ]);
});

test('any Arabic name reads the same with underscores or percent escapes', () => {
  const random = seededRandom(7);
  const words = ['شرح', 'باب', 'الصَّبر', 'آداب', 'مسألة', '(تتمة)'];
  for (let run = 0; run < 200; run++) {
    const some = Array.from({ length: 1 + random() * 4 }, () => words[Math.floor(random() * 6)]);
    const name = `${run} ${some.join(' ')}`;
    const escaped = encodeURIComponent(name);
    for (const saved of [name.replaceAll(' ', '_'), escaped, escaped.replaceAll('%20', '+')]) {
      assert.equal(titleOf(unescapeName(saved), 'الدرس'), some.join(' '));
    }
  }
  assert.equal(unescapeName('خصم 100%25 %ff'), 'خصم 100%25 %ff');
  assert.equal(titleOf('خطبة_1445_03_12', 'الدرس'), 'خطبة 1445-03-12');
});

test('formats and copies of one recording are one lesson, unless they are published', async (t) => {
  const site = new TestSite(t);
  for (const name of ['1 أ.mp3', '1 أ_64kb.mp3', '1 أ.ogg', '1 أ.flac']) record(site, name, 1);
  copyFileSync(site.path(`${AT}/1 أ.ogg`), site.path(`${AT}/1 أ (1).ogg`));
  record(site, '2 ب.mp3', 2);
  record(site, '2 ب.ogg', 3, { seconds: 3 });
  site.write(inSection({ '3 ج.wav': wav(4), '3 ج (1).wav': wav(4), '3 ج (2).wav': wav(5) }));
  const printed = await site.publish();
  assert.deepEqual(titles(site), ['أ', 'ب', 'ب', 'ج', 'ج (2)']);
  assert.equal(printed.match(/another format of 1 أ\.flac, which is taken/g)?.length, 4);
  assert.match(printed, /3 ج \(1\)\.wav: an identical copy of 3 ج\.wav, which is taken/);

  // A better format that comes later does not take the published one's place.
  const before = site.catalog().lessons;
  record(site, '2 ب.flac', 2);
  assert.match(await site.publish(), /2 ب\.flac: another format of 2 ب\.mp3/);
  assert.deepEqual(site.catalog().lessons, before);

  site.move(`${AT}/1 أ.mp3`, `${AT}/4 د.mp3`);
  await site.publish();
  site.move(`${AT}/4 د.mp3`, `${AT}/1 أ.mp3`);
  await site.publish();
  assert.equal(titles(site).filter((title) => title === 'أ').length, 2);
});

test('a numbered PDF that may be a volume stops the publish, and says how to tell', async (t) => {
  const lessons = { '01.wav': wav(1), '02.wav': wav(2), '03.wav': wav(3), '04.wav': wav(4) };
  const pdfs = { '1.pdf': blankPdf(1), '02.pdf': blankPdf(90), '03.pdf': blankPdf(2) };
  const site = new TestSite(t).write(
    inSection({ ...lessons, ...pdfs, 'تفريغ/4.pdf': blankPdf(3) }),
  );
  await assert.rejects(
    dryRun(site),
    /^Error: 2 problems[^]*1\.pdf: may be a volume.*«الجزء 1\.pdf»[^]*02\.pdf: .*it has 90 pages/,
  );
  site.move(`${AT}/1.pdf`, `${AT}/الجزء 1.pdf`);
  site.move(`${AT}/02.pdf`, `${AT}/الجزء 2.pdf`);
  assert.match(await dryRun(site), /2 books, 2 transcripts/);
});

test('renumbering only the recordings stops, and renumbering everything goes through', async (t) => {
  const glossary = (lesson: number) => ({
    'glossary.csv': `term,definition,lessons\nوِرد,نصيب,الدرس ${lesson}`,
  });
  const site = new TestSite(t).write(glossary(1));
  site.write(
    inSection({
      '01.wav': wav(1),
      '02.wav': wav(2, 2),
      '01.pdf': blankPdf(1),
      '02.chapters.txt': '0:01 باب',
    }),
  );
  await site.publish();
  const before = site.catalog();
  site.move(`${AT}/02.wav`, `${AT}/03.wav`);
  site.move(`${AT}/01.wav`, `${AT}/02.wav`);
  site.write(inSection({ '01.wav': wav(3, 2) }));
  site.write(inSection({ '02.chapters.txt': '0:00 باب' }));
  await assert.rejects(
    site.publish(),
    /01\.wav → 02\.wav leaves behind its transcript 01\.pdf, its links in glossary\.csv\n.*03\.wav leaves behind its \.chapters\.txt/,
  );
  assert.deepEqual(site.catalog(), before);

  site.move(`${AT}/01.pdf`, `${AT}/02.pdf`);
  site.move(`${AT}/02.chapters.txt`, `${AT}/03.chapters.txt`);
  await site.write(glossary(2)).publish();
  const { lessons, books } = site.catalog();
  assert.deepEqual(
    [lessons[1].id, books[0].lessonId, lessons[1].termIds],
    [before.lessons[0].id, before.lessons[0].id, before.lessons[0].termIds],
  );
});

test('a series and a book are described by the files beside them', async (t) => {
  const picture = sharp({ create: { width: 30, height: 60, channels: 3, background: 'navy' } });
  const site = new TestSite(t).write({
    ...inSection({
      '1 أ.wav': wav(1),
      'أسئلة/1 ب.wav': wav(2),
      'Info.TXT': '\uFEFFبيانات السلسلة\r\n\r\nالشارح : اسم الشارح\r\nStatus: مستمرة\r\n',
      'description.txt': ' وصف السلسلة\n',
      'Cover.PNG': await picture.png().toBuffer(),
    }),
    'tracks/1 العقيدة/info.txt': 'الشارح: غيره',
    'tracks/1 العقيدة/2 أخرى/1 ج.wav': wav(3),
    'books/أصول.pdf': blankPdf(1),
    'books/أصول.pdf.info.txt': 'المؤلف: اسم المؤلف\nedition: الثانية: 1440',
  });
  assert.match(await site.publish(), /العقيدة\/info\.txt: it belongs in a section's folder/);
  const { sections, books } = site.catalog();
  const described = ['اسم الشارح', true, 'وصف السلسلة'];
  assert.deepEqual(
    sections.map(({ teacher, ongoing, description }) => [teacher, ongoing, description]),
    [described, described, [undefined, undefined, undefined]],
  );
  assert.deepEqual([books[0].author, books[0].edition], ['اسم المؤلف', 'الثانية: 1440']);
  const cover = await sharp(readFileSync(site.media(sections[0].coverUrl!))).metadata();
  assert.deepEqual([cover.format, cover.width, cover.height], ['jpeg', 640, 640]);

  // Losing a name stops a publish. A file that was never read does not.
  site.write({ 'tracks/1 العقيدة/2 أخرى/cover.jpg': 'a web page' });
  assert.match(await site.publish(), /Skipped:[^]*cover\.jpg: is not a picture/);
  site.write(inSection({ 'Info.TXT': 'الشارح: اسم\nالحالة: ربما' }));
  await assert.rejects(site.publish(), /Info\.TXT: the status «ربما» is neither/);
});

test('an info.txt that is ambiguous names its line', () => {
  const read = (text: string) => parseInfo(text, SECTION_KEYS).values;
  assert.deepEqual(read('- الشَّارِح： "اسم"\nالحالة:\nteacher = اسم'), { teacher: 'اسم' });
  assert.throws(() => read('الشارح: أ\n\nteacher: ب'), /line 3: «teacher» is given twice/);
  assert.throws(() => read('الشارح\nاسم'), /line 1: «الشارح» needs a colon/);
});

test('unreadable files in the folders around a published series do not stop it', async (t) => {
  const site = new TestSite(t).write(inSection({ 'أ/ب/1.wav': wav(1, 1) }));
  await site.publish();
  site.write(
    inSection({
      'info.txt': 'الشارح: فلان',
      'cover.jpg': 'not a picture',
      'أ/ب/info.txt': 'الشارح: الأول\nالشارح: الثاني',
      'صور/cover.png': 'not a picture',
    }),
  );
  assert.match(await site.publish(), /Skipped:(\s+.*(cover|info)\..*){3}[^]*Nothing had changed/);
});

test('a volume stays one when a recording published beside it has its number', () => {
  const file = (name: string) => ({ file: name, shown: name, name, title: name });
  const row = (kind: string, shown: string, fields = {}) => ({
    kind,
    fields: JSON.stringify(fields),
    origin: JSON.stringify({ shown, contents: [shown] }),
  });
  const stays = (...rows: any[]) =>
    staysAVolume(file('1'), file('01_64kb'), new EarlierPublish(rows, undefined as any));
  const lesson = row('lesson', '01_64kb');
  assert.equal(stays(lesson, row('book', '1', { kind: 'book' })), true);
  assert.equal(stays(lesson, row('book', '1', { kind: 'transcript' })), false);
  assert.equal(stays(row('book', '1', { kind: 'book' })), false);
});
