import { groupBy } from '@/core/groupBy';

import type { Blot } from '../ink/blots';
import type { Block } from '../ink/columns';
import { gapX, holdsMiddleOf, middleY, rectAround } from '../ink/rect';
import { findTextLines } from '../ink/textLines';
import { inReadingOrder, levelOf, textOf, type PlacedLine } from './lines';
import { drawForOcr, isDrawing, isSlantedHaraka } from './ocrPicture';
import { recognise, type ReadWord } from './tesseract';

/** An upright sheet's print. */
export interface Sheet {
  print: Blot[];
  blocks: Block[];
  letter: number;
}

export interface Recognised {
  lines: PlacedLine[];
  /** The words of which OCR is all but certain. */
  sureWords: string[];
}

/** Blots of one block that are read together. */
interface Group {
  block: number;
  blots: Blot[];
}

interface ReadLine extends PlacedLine {
  words: ReadWord[];
  group: Group;
  by: Reading['by'];
  /** About how many letters of real words it has right. */
  worth: number;
}

/**
 * Each gets different words wrong. The first, without fathas and kasras, is the better; the second
 * copes with curved lines, and with dots that look like harakat. Letters are scaled to `letter` pixels.
 */
const READINGS = {
  first: { by: 'line', letter: 24, trust: 1 },
  second: { by: 'block', letter: 26, trust: 0.95 },
} as const;
type Reading = (typeof READINGS)[keyof typeof READINGS];

/** Confidences: of a word, and of a line on average. */
const SURE = 88;
const SETTLED = 80;
/** More blots than this are a photograph's grain, over which tesseract would take minutes. */
const MOST_BLOTS = 40_000;

const lettersIn = (text: string) => text.match(/[ء-ي]/g)?.length ?? 0;
const sum = <T>(items: T[], of: (item: T) => number) => items.reduce((all, it) => all + of(it), 0);

function worthOf(words: ReadWord[]): number {
  const letters = ({ text }: ReadWord) => (lettersIn(text) > 1 ? lettersIn(text) : 0);
  return sum(words, (word) => (letters(word) * (50 + word.confidence)) / 150);
}

/** A row of harakat is often read as a line of its own, made of stray letters and digits. */
function isText({ words }: ReadLine): boolean {
  const long = words.filter(({ text }) => lettersIn(text) >= 3);
  const clear = long.filter(({ confidence }) => confidence >= 70);
  if (clear.length >= words.length / 5) return true;
  if (words.length <= 3 && words.every(({ confidence }) => confidence >= SURE)) return true;
  const letters = sum(words, ({ text }) => lettersIn(text));
  return letters >= Math.max(5, 2.5 * words.length) && long.length > 0;
}

function rowsOf({ print, blocks, letter }: Sheet): Group[] {
  const letters = print.filter((blot) => !isDrawing(blot, letter));
  if (letters.length > MOST_BLOTS) return [];
  return blocks.flatMap((rect, block) => {
    const own = letters.filter((blot) => holdsMiddleOf(rect, blot));
    return findTextLines(own, letter).map((blots) => ({ block, blots }));
  });
}

async function read(groups: Group[], letter: number, reading: Reading): Promise<ReadLine[]> {
  if (groups.length === 0) return [];
  const { tiff, onSheet } = await drawForOcr(
    groups.map(({ blots }) => blots),
    { letter, scale: reading.letter / letter },
  );
  return (await recognise(tiff, reading.by))
    .map((words) => ({
      group: groups[words[0]!.page]!,
      by: reading.by,
      worth: worthOf(words) * reading.trust,
      words: words.map((word) => ({ ...word, ...onSheet(word, word.page) })),
    }))
    .filter(isText);
}

/** Reading these again would mostly cost time. */
function isSettled({ words }: ReadLine): boolean {
  const letters = sum(words, ({ text }) => lettersIn(text));
  return sum(words, (word) => lettersIn(word.text) * word.confidence) >= SETTLED * letters;
}

async function readLines(sheet: Sheet, twice: boolean): Promise<ReadLine[]> {
  const { letter } = sheet;
  const rows = rowsOf(sheet);
  const bare = rows.map(({ block, blots }) => ({
    block,
    blots: blots.filter((blot) => !isSlantedHaraka(blot, letter)),
  }));
  const first = await read(bare, letter, READINGS.first);
  if (!twice) return first;

  const settled = new Set(first.filter(isSettled).map(({ group }) => group));
  const doubtful = rows.filter((_, index) => !settled.has(bare[index]!));
  const blocks = [...groupBy(doubtful, ({ block }) => block)].map(([block, own]) => ({
    block,
    blots: own.flatMap(({ blots }) => blots),
  }));
  return [...first, ...(await read(blocks, letter, READINGS.second))];
}

/** Each line once: its better reading, with the other beside it. */
function bestOfEach(readings: ReadLine[], letter: number): ReadLine[] {
  const kept: ReadLine[] = [];
  for (const line of [...readings].sort((a, b) => b.worth - a.worth)) {
    const rect = rectAround(line.words);
    const keptWithin = (letters: number) =>
      kept.find(
        (other) =>
          other.group.block === line.group.block &&
          Math.abs(levelOf(other) - levelOf(line)) < letters * letter &&
          gapX(rectAround(other.words), rect) < 0,
      );
    const better = keptWithin(0.8);
    // Tesseract, left to find lines itself, makes one of the harakat above a real one.
    const isGhost = line.by === 'block' && !isSettled(line) && keptWithin(1.5);
    if (better && textOf(line) !== textOf(better)) better.second ??= textOf(line);
    if (!better && !isGhost) kept.push(line);
  }
  return kept;
}

/** Reads a sheet once, or `twice` where nothing else says what is on it. */
export async function recogniseSheet(sheet: Sheet, twice: boolean): Promise<Recognised> {
  const lines = bestOfEach(await readLines(sheet, twice), sheet.letter);
  const { blocks } = sheet;
  const linesOfEach = blocks.map((_, index) => lines.filter(({ group }) => group.block === index));
  const sure = lines.flatMap(({ words }) => words).filter(({ confidence }) => confidence >= SURE);
  return {
    lines: inReadingOrder(blocks, linesOfEach),
    sureWords: sure.map(({ text }) => text).filter((text) => lettersIn(text) >= 3),
  };
}

/** How well a few lines from the middle of the sheet read, which tells which way up it is. */
export async function legibility(sheet: Sheet): Promise<number> {
  const middle = middleY(rectAround(sheet.print));
  const print = sheet.print.filter((blot) => Math.abs(middleY(blot) - middle) < 3 * sheet.letter);
  return (await recogniseSheet({ ...sheet, print }, false)).sureWords.length;
}
