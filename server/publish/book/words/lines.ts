import type { Blot } from '../ink/blots';
import type { Block } from '../ink/columns';
import { heightOf, middleX, middleY, rectAround, type Rect } from '../ink/rect';
import { median } from '../quantile';

export interface PlacedWord extends Rect {
  text: string;
}

export interface PlacedLine {
  /** In reading order. */
  words: PlacedWord[];
  second?: string;
}

const MOST_WORDS_IN_HALF_A_VERSE = 5;

export const textOf = ({ words }: PlacedLine) => words.map(({ text }) => text).join(' ');
export const levelOf = ({ words }: PlacedLine) => median(words.map(middleY));

const wordsALine = (lines: PlacedLine[]) => median(lines.map(({ words }) => words.length));

function joined(first: PlacedLine, last: PlacedLine): PlacedLine {
  const words = [...first.words, ...last.words];
  if (!first.second && !last.second) return { words };
  return { words, second: [first, last].map((half) => half.second ?? textOf(half)).join(' ') };
}

/** Two columns as lines that run across both, or undefined unless they are the halves of verses. */
function asVerses(right: PlacedLine[], left: PlacedLine[]): PlacedLine[] | undefined {
  if (!(wordsALine([...right, ...left]) <= MOST_WORDS_IN_HALF_A_VERSE)) return undefined;
  const unpaired = new Set(left);
  const verses = right.map((half) => {
    const reach = heightOf(rectAround(half.words)) / 2;
    const other = [...unpaired].find((it) => Math.abs(levelOf(it) - levelOf(half)) < reach);
    return other && unpaired.delete(other) ? joined(half, other) : half;
  });
  if (unpaired.size > left.length / 4) return undefined;
  return [...verses, ...unpaired].sort((a, b) => levelOf(a) - levelOf(b));
}

/** The lines of each block, one block after another. */
export function inReadingOrder(blocks: Block[], linesOfEach: PlacedLine[][]): PlacedLine[] {
  const parts = linesOfEach.map((lines) => [...lines].sort((a, b) => levelOf(a) - levelOf(b)));
  blocks.forEach(({ isLeftColumn }, index) => {
    const verses = isLeftColumn && asVerses(parts[index - 1]!, parts[index]!);
    if (verses) parts.splice(index - 1, 2, verses, []);
  });
  return parts.flat();
}

/**
 * Gives each word the height of its own ink. A font's box reaches into the lines above and below,
 * and OCR's leaves out harakat.
 */
export function fitToInk(lines: PlacedLine[], print: Blot[], letter: number): PlacedLine[] {
  const words = lines.flatMap((line) => line.words);
  const inkOf = new Map<PlacedWord, Blot[]>(words.map((word) => [word, []]));
  for (const blot of print) {
    const [x, y] = [middleX(blot), middleY(blot)];
    let [nearest, least] = [undefined as PlacedWord | undefined, Infinity];
    for (const word of words) {
      if (x < word.left || x > word.right) continue;
      const distance = Math.abs(y - middleY(word));
      const reach = Math.max(1.1 * letter, heightOf(word) / 2);
      if (distance < Math.min(least, reach) && heightOf(blot) < 2.5 * reach) {
        [nearest, least] = [word, distance];
      }
    }
    if (nearest) inkOf.get(nearest)!.push(blot);
  }
  const fitted = (word: PlacedWord) => {
    const ink = inkOf.get(word)!;
    const { top, bottom } = ink.length > 0 ? rectAround(ink) : word;
    return { ...word, top, bottom };
  };
  return lines.map((line) => ({ ...line, words: line.words.map(fitted) }));
}
