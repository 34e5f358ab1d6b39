import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seededRandom } from '../../../testing/seededRandom';
import { TestSite } from '../../../testing/testSite';
import { readSubtitles } from '../subtitles';
import { tidyCues } from '../tidyCues';

const read = async (t, name, content) =>
  tidyCues(await readSubtitles(new TestSite(t).write({ [name]: content }).path(name)));
const evenly = (texts) => texts.map((text, at) => ({ second: at * 2, endSec: at * 2 + 2, text }));
const textsOf = (cues) => cues.map(({ text }) => text);

const SRT = `1
00:00:01,000 --> 00:00:04,500
<i>افتح الكتاب</i>
أمامك

2
01:00:04,500 --> 01:00:08,000
وتابع بعينك
`;
const CUES = [
  { second: 1, endSec: 4.5, text: 'افتح الكتاب أمامك' },
  { second: 3604.5, endSec: 3608, text: 'وتابع بعينك' },
];

test('reads .srt and .vtt as recognisers and Windows write them', async (t) => {
  const vtt = `WEBVTT\n\n${SRT.replace(/,/g, '.')
    .replace(/^\d\n/gm, '')
    .replace(/00:00:/g, '00:')}`;
  assert.deepEqual(await read(t, 'a.srt', SRT), CUES);
  assert.deepEqual(await read(t, 'a.vtt', vtt), CUES);
  assert.deepEqual(await read(t, 'a.vtt', vtt.replace(/\n/g, '\r')), CUES);
  const styled = vtt.replace('\n\n', '\n\nSTYLE\n::cue { color: red }\n\n');
  assert.deepEqual(await read(t, 'a.vtt', styled), CUES);
  const windows = `\uFEFF${SRT.replace(/\n/g, '\r\n')}`;
  assert.deepEqual(await read(t, 'a.srt', windows), CUES);
  assert.deepEqual(await read(t, 'a.srt', Buffer.from(windows, 'utf16le')), CUES);
  assert.deepEqual(await read(t, 'a.vtt', 'WEBVTT\n\n'), []);
});

test("says each line of YouTube's rolling captions once, at its own time", async (t) => {
  const cue = (from, to, ...lines) =>
    `00:00:${from} --> 00:00:${to} align:start position:0%\n${lines.join('\n')}\n`;
  const vtt = [
    'WEBVTT\nKind: captions\nLanguage: ar\n',
    cue('01.000', '03.990', ' ', 'افتح<00:00:01.400><c> الكتاب</c>'),
    cue('03.990', '04.000', 'افتح الكتاب', ' '),
    cue('04.000', '06.990', 'افتح الكتاب', 'وتابع<00:00:04.500><c> بعينك</c>'),
    cue('06.990', '07.000', 'وتابع بعينك', ' '),
    cue('07.000', '09.000', 'وتابع بعينك', 'ما<00:00:07.500><c> يقرأ</c>'),
  ].join('\n');
  assert.deepEqual(await read(t, 'a.ar.vtt', vtt), [
    { second: 1, endSec: 3.99, text: 'افتح الكتاب' },
    { second: 4, endSec: 6.99, text: 'وتابع بعينك' },
    { second: 7, endSec: 9, text: 'ما يقرأ' },
  ]);
});

test('names why a file cannot be read', async (t) => {
  const windows1256 = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n\xC7\xDD\xCA\xCD\n', 'latin1');
  await assert.rejects(read(t, 'a.srt', windows1256), /is not UTF-8/);
  await assert.rejects(read(t, 'a.srt', 'كلام بلا توقيت'), /not an \.srt or \.vtt file/);
  await assert.rejects(read(t, 'a.srt', '#EXTM3U\n#EXTINF:1,\nb.mp3\n'), /not an \.srt/);
});

test("removes a recogniser's loops, and keeps what a teacher says three times", () => {
  const tidy = (texts) => textsOf(tidyCues(evenly(texts)));
  const around = (middle) => ['بدأ الدرس', 'ثم قرأ', ...middle, 'ثم شرح', 'وختم المجلس'];
  assert.deepEqual(tidy(around(Array(9).fill('نعم.'))), around(['نعم.']));
  assert.deepEqual(tidy(around(Array(5).fill(['قال', 'نعم']).flat())), around(['قال', 'نعم']));
  assert.deepEqual(tidy([`ثم ${'في هذا '.repeat(30)}الباب`]), ['ثم في هذا الباب']);
  const thrice = around(Array(3).fill('راجع درسك'));
  assert.deepEqual(tidy(thrice), thrice);
});

test('keeps every word of speech that does not repeat, in cues that never overlap', () => {
  const random = seededRandom(13);
  for (let round = 0; round < 50; round++) {
    let word = 0;
    const cues = Array.from({ length: 20 }, (_, at) => ({
      second: at * 5,
      endSec: at * 5 + random() * 12,
      text: Array.from({ length: 1 + random() * 100 }, () => `ك${word++}`).join(' '),
    }));
    const tidy = tidyCues([...cues].reverse());
    assert.equal(textsOf(tidy).join(' '), textsOf(cues).join(' '));
    assert.ok(tidy.every((cue, at) => cue.endSec <= (tidy[at + 1]?.second ?? Infinity)));
  }
});
