import fc from 'fast-check';

import { aBook, aLesson } from '../../../../test/support/catalogFixture';
import { chapterAt } from '../../reading/chapters';
import { explanationOfLine, explanationsOf, lessonsNear, mainExplanation } from '../explanations';
import { mapInCopies, wordsInCopy } from '../inCopies';
import { lessonMapSchema, linesAt, pageRangesOf, turnAt } from '../lessonMap';
import { openingOf } from '../opening';
import { TermFinder } from '../termFinder';
import { timedWordsSchema, wordsAround } from '../timedWords';
import { indexAt } from '../timeline';
import savedMap from './fixtures/map-v1.json';
import savedWords from './fixtures/words-v1.json';

// Pages 7 and 8 are read through, then each is explained.
const map = lessonMapSchema.parse(savedMap);
const words = timedWordsSchema.parse(savedWords);
const lesson = aLesson('l1', { pageRanges: pageRangesOf(map.turns) });
const book = aBook('b1');
const lessons = [{ lesson, map }];

test('the entry at a moment is the last that has begun', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50)), fc.nat(60), (seconds, at) => {
      const entries = seconds.sort((a, b) => a - b).map((second) => ({ second }));
      expect(indexAt(entries, at)).toBe(entries.filter(({ second }) => second <= at).length - 1);
    }),
  );
});

test('a map gives the page at each moment, and lines only while they are read', () => {
  expect([0, 10, 39, 40, 70, 599].map((at) => turnAt(map, at)?.page)).toEqual([
    undefined,
    7,
    7,
    8,
    7,
    8,
  ]);
  const topsAt = (at) => linesAt(map, at).map(({ box }) => box.y);
  expect([12, 16, 30, 72].map(topsAt)).toEqual([[0.2], [0.2, 0.6], [], [0.2]]);
  expect(lessonMapSchema.parse({ v: 1, turns: [], chapters: [] }).lines).toEqual([]);
});

test('a page plays from where it is explained, and a line from where it is read', () => {
  const at = (page) => ({ bookId: 'b1', page });
  expect(explanationsOf(lessons, at(7)).map(({ second }) => second)).toEqual([10, 70]);
  expect(mainExplanation(explanationsOf(lessons, at(7)))).toMatchObject({
    second: 70,
    endSec: 300,
  });
  expect(mainExplanation(explanationsOf(lessons, at(9)))).toBeUndefined();
  const lineAt = (page, y) => explanationOfLine(lessons, { ...at(page), y }).second;
  expect([lineAt(7, 0.1), lineAt(7, 0.7), lineAt(8, 0.5)]).toEqual([70, 199, 300]);
  const near = (page) => lessonsNear([lesson], book, { page, version: book.pdfUrl });
  expect([near(8), near(9)]).toEqual([[lesson], []]);
});

test('the book opens at the teacher, or else at the nearest bookmark', () => {
  const marks = [
    { timeSec: 20, bookId: 'b1', page: 3 },
    { timeSec: 95, bookId: null, page: null },
    { timeSec: 96, bookId: 'other', page: 50 },
    { timeSec: 130, bookId: 'b1', page: 5 },
  ];
  expect(openingOf([book], 0, { turns: map.turns, marks })).toMatchObject({
    page: 7,
    guided: true,
  });
  expect(openingOf([book], 50, { turns: map.turns, marks })).toMatchObject({ page: 8 });
  expect(openingOf([book], 90, { marks })).toEqual({ bookId: 'b1', page: 5, guided: false });
  expect(openingOf([book], 90, { marks: [] })).toBeUndefined();
});

describe('with an older downloaded copy', () => {
  const until = '2027-01-02T00:00:00.000Z';
  const earlier = (version, length, kept) => [{ version, length, until, kept }];
  // Since then 17 s were cut from the recording's start, and page 8 was put into the book.
  const cut = {
    ...lesson,
    earlier: earlier('/media/old.mp3', 617, [{ first: 17, last: 617, by: -17 }]),
  };
  const kept = [
    { first: 1, last: 7, by: 0 },
    { first: 8, last: 119, by: 1 },
  ];
  const grown = { ...book, earlier: earlier('/media/old.pdf', 119, kept) };

  test('seconds are those of the recording that plays', () => {
    const recording = { item: cut, version: '/media/old.mp3' };
    const carried = mapInCopies(map, recording, [{ item: book, version: book.pdfUrl }]);
    expect(carried.turns.map(({ second }) => second)).toEqual([27, 57, 87, 317]);
    expect(carried.lines[0]).toMatchObject({ second: 28, endSec: 32 });
    expect(wordsInCopy(words, recording).cues[0]).toMatchObject({ second: 17, endSec: 21 });
  });

  test('a page that the copy lacks is no page, and never its neighbour', () => {
    const recording = { item: lesson, version: lesson.audioUrl };
    const carried = mapInCopies(map, recording, [{ item: grown, version: '/media/old.pdf' }]);
    expect([20, 50].map((at) => turnAt(carried, at)?.page)).toEqual([7, undefined]);
    expect(explanationsOf([{ lesson, map: carried }], { bookId: 'b1', page: 7 })).toHaveLength(2);
  });

  test('another recording has no map at all', () => {
    const recorded = { ...lesson, earlier: earlier('/media/old.mp3', 500, []) };
    const carried = mapInCopies(map, { item: recorded, version: '/media/old.mp3' }, []);
    expect(carried).toMatchObject({ turns: [], chapters: [], lines: [] });
  });
});

test('a bookmark shows the words around it, and none in a silence', () => {
  expect(wordsAround(words.cues, 7)).toBe('نبدأ بمعنى التوكل ثم نقرأ الباب');
  expect(wordsAround(words.cues, 200)).toBe('');
});

test('terms are found as whole words, with what is joined to them', () => {
  const terms = ['التَّوَكُّل', 'الورد', 'سَنَد', 'حسن الظن', 'حسن', 'ما'].map((term) => ({ term }));
  const found = (text) =>
    new TermFinder(terms).find(text).map(({ start, end }) => text.slice(start, end));
  expect(found('وبالتوكل، وللتوكّلِ حسن الظن')).toEqual(['وبالتوكل', 'وللتوكّلِ', 'حسن الظن']);
  expect(found('ما ورد عن المتوكل في مسند، والسند')).toEqual(['والسند']);
});

test("a chapter that a lesson names does not reach past that lesson's pages", () => {
  const chapters = [
    { title: 'بداية الكتاب', page: 9, depth: 0 },
    { title: 'باب العلم', page: 34, depth: 0, lastPage: 37 },
  ];
  expect([37, 38].map((page) => chapterAt(chapters, page).title)).toEqual([
    'باب العلم',
    'بداية الكتاب',
  ]);
});
