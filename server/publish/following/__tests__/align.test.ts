import assert from 'node:assert/strict';
import { test } from 'node:test';

import { entryAt } from '@/domain/following/timeline';

import { garbled, printedPage, spoken, talk } from '../../../testing/lectures';
import { seededRandom } from '../../../testing/seededRandom';
import { alignLesson } from '../align/alignLesson';
import { believedVisits } from '../align/believedVisits';
import { toSpeech } from '../align/speech';
import { TextIndex } from '../align/textIndex';
import { CHAPTERS, OTHER_PROSE } from '../../../testing/sampleProse';

const PAGES_A_VOLUME = 15;

/** The sample's book as a scan in two volumes, and a teacher whom a recogniser mishears. */
function classroom(seed) {
  const random = seededRandom(seed);
  const index = new TextIndex(
    CHAPTERS.map((words, at) =>
      printedPage(
        garbled(words, 0.12, random),
        (at % PAGES_A_VOLUME) + 1,
        Math.floor(at / PAGES_A_VOLUME),
      ),
    ),
  );
  const reads = (sheet, from = 0, to = Infinity) =>
    garbled(CHAPTERS[sheet].slice(from, to), 0.2, random);
  const talks = (count) => talk(OTHER_PROSE, count, random);
  const explains = (sheet) =>
    [0, 20, 40].flatMap((at) => [...reads(sheet, at, at + 20), ...talks(90)]);
  const align = (...lessons) =>
    believedVisits(lessons.map((parts) => alignLesson(index, toSpeech(spoken(parts).cues))));
  return { reads, talks, explains, align };
}

const turnsOf = (visits) => visits.flatMap(({ turns }) => turns);
const sheetOf = (turn) => turn && turn.volume * PAGES_A_VOLUME + turn.page - 1;

test('follows a teacher who reads a chapter through, goes back, and crosses into a new volume', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const { reads, talks, explains, align } = classroom(seed);
    const sheets = [undefined, 13, 14, 15, 13, 14, 15, 16];
    const parts = [
      talks(150),
      ...[13, 14, 15].map((at) => reads(at)),
      ...[13, 14, 15, 16].map(explains),
    ];
    const turns = turnsOf(align(parts)[0]);
    const { starts, endSec } = spoken(parts);
    const truth = starts.map((second, at) => ({ second, sheet: sheets[at] }));
    let right = 0;
    for (let second = 0; second < endSec; second++) {
      right += Number(sheetOf(entryAt(turns, second)) === entryAt(truth, second).sheet);
    }
    assert.deepEqual(turns.map(sheetOf), sheets.slice(1), `seed ${seed}`);
    assert.ok(right / endSec > 0.92, `seed ${seed}: ${right} of ${endSec}`);
  }
});

test('marks lines in the order in which they are read, and none while the teacher talks', () => {
  const { reads, talks, align } = classroom(1);
  const parts = [reads(3), talks(300), reads(4), reads(5)];
  const [, talkStarts, talkEnds] = spoken(parts).starts;
  const { lines } = align(parts)[0][0];
  const tops = lines.filter(({ page }) => page === 4).map(({ box }) => box.y);
  assert.ok(tops.length >= 6);
  assert.deepEqual(tops, [...tops].sort());
  assert.deepEqual(
    lines.filter(({ second }) => second > talkStarts + 2 && second < talkEnds - 2),
    [],
  );
});

test('stays on its page when the teacher quotes another', () => {
  const { reads, talks, explains, align } = classroom(2);
  const parts = [explains(3), reads(25, 0, 18), talks(200), explains(4), explains(5)];
  assert.deepEqual(turnsOf(align(parts)[0]).map(sheetOf), [3, 4, 5]);
});

test('finds no page in an introduction, or in a lesson on another book with the same quotations', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const { reads, talks, explains, align } = classroom(seed);
    const quoting = (...sheets) => sheets.flatMap((at) => [talks(400), reads(at, 5, 30)]);
    const found = align(
      quoting(0, 1),
      [0, 1, 2, 3].map(explains),
      quoting(20, 27, 11, 21),
      [4, 5, 6, 7].map(explains),
    );
    assert.deepEqual(
      found.map((visits) => turnsOf(visits).map(sheetOf)),
      [[], [0, 1, 2, 3], [], [4, 5, 6, 7]],
    );
  }
});

test("the lessons' order lets a little reading count, but only where the last lesson stopped", () => {
  const { reads, talks, explains, align } = classroom(3);
  const brief = (sheet) => [reads(sheet, 0, 45), talks(2000)];
  const pagesWith = (sheet) =>
    turnsOf(align([0, 1, 2, 3].map(explains), brief(sheet), [5, 6, 7, 8].map(explains))[1]).map(
      sheetOf,
    );
  assert.deepEqual(pagesWith(4), [4]);
  assert.deepEqual(pagesWith(20), []);
});
