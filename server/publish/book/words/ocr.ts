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

interface ReadLine extends PlacedLine {
  words: ReadWord[];
  block: number;
  /** About how many letters of real words it has right. */
  worth: number;
}

/**
 * Each gets different words wrong. The first is the better; the second copes with curved lines, and
 * with typefaces whose dots look like harakat. Letters are scaled to `letter` pixels.
 */
const READINGS = {
  first: { by: 'line', letter: 24, withHarakat: false, trust: 1 },
  second: { by: 'block', letter: 26, withHarakat: true, trust: 0.95 },
} as const;
type Reading = (typeof READINGS)[keyof typeof READINGS];

const SURE = 88;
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

async function read(sheet: Sheet, reading: Reading): Promise<ReadLine[]> {
  const { print, blocks, letter } = sheet;
  const isWanted = (blot: Blot) =>
    !isDrawing(blot, letter) && (reading.withHarakat || !isSlantedHaraka(blot, letter));
  const wanted = print.filter(isWanted);
  if (wanted.length === 0 || wanted.length > MOST_BLOTS) return [];
  const groups = blocks.flatMap((rect, block) => {
    const blots = wanted.filter((blot) => holdsMiddleOf(rect, blot));
    const parts = reading.by === 'line' ? findTextLines(blots, letter) : [blots];
    return parts.filter((part) => part.length > 0).map((part) => ({ block, blots: part }));
  });
  if (groups.length === 0) return [];
  const { tiff, onSheet } = await drawForOcr(
    groups.map(({ blots }) => blots),
    { letter, scale: reading.letter / letter },
  );
  return (await recognise(tiff, reading.by))
    .map((words) => ({
      worth: worthOf(words) * reading.trust,
      block: groups[words[0]!.page]!.block,
      words: words.map((word) => ({ ...word, ...onSheet(word, word.page) })),
    }))
    .filter(isText);
}

/** Each line once: its better reading, with the other beside it. */
function bestOfEach(readings: ReadLine[][], letter: number): ReadLine[] {
  const kept: ReadLine[] = [];
  for (const line of readings.flat().sort((a, b) => b.worth - a.worth)) {
    const rect = rectAround(line.words);
    const better = kept.find(
      (other) =>
        other.block === line.block &&
        Math.abs(levelOf(other) - levelOf(line)) < 0.8 * letter &&
        gapX(rectAround(other.words), rect) < 0,
    );
    if (!better) kept.push(line);
    else if (textOf(line) !== textOf(better)) better.second ??= textOf(line);
  }
  return kept;
}

/** Reads a sheet once, or `twice` where nothing else says what is on it. */
export async function recogniseSheet(sheet: Sheet, twice: boolean): Promise<Recognised> {
  const readings = [await read(sheet, READINGS.first)];
  if (twice) readings.push(await read(sheet, READINGS.second));
  const lines = bestOfEach(readings, sheet.letter);
  const { blocks } = sheet;
  const linesOfEach = blocks.map((_, index) => lines.filter(({ block }) => block === index));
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
