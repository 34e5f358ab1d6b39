import { findBlots, holesIn, type Blot, type Grey } from './blots';
import { gap, heightOf, holdsMiddleOf, widthOf, type Size } from './rect';

/** The marks on a sheet. */
export interface Ink extends Size {
  blots: Blot[];
  /** The height of its usual letter, in pixels: the unit in which all else is judged. */
  letter: number;
}

const BLOCK = 48;
const SAMPLE_STEP = 3;
/** On paper made white, anything darker than this is a mark, however faint. */
const FAINTEST_MARK = 215;
const LETTERS_ACROSS_A_SHEET = { most: 130, usual: 45, fewest: 20 };

export const fillOf = (blot: Blot) => blot.area / (widthOf(blot) * heightOf(blot));

/** The tone of the paper around each block. */
function paperTones({ width, height, pixels }: Grey): (column: number, row: number) => number {
  const across = Math.ceil(width / BLOCK);
  const lightest = new Uint8Array(across * Math.ceil(height / BLOCK));
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    const row = Math.floor(y / BLOCK) * across;
    for (let x = 0; x + 3 < width; x += SAMPLE_STEP) {
      // Four pixels together, so that grain does not pass for lighter paper.
      const at = y * width + x;
      const tone = (pixels[at]! + pixels[at + 1]! + pixels[at + 2]! + pixels[at + 3]!) >> 2;
      const block = row + Math.floor(x / BLOCK);
      if (tone > lightest[block]!) lightest[block] = tone;
    }
  }
  return (column, row) => lightest[row * across + column]!;
}

/** As if on white paper: without its tint, and without the shadow of the binding. */
function whiten(grey: Grey): Grey {
  const { width, height } = grey;
  const paperAt = paperTones(grey);
  const pixels = new Uint8Array(grey.pixels);
  for (let top = 0; top < height; top += BLOCK) {
    for (let left = 0; left < width; left += BLOCK) {
      const paper = paperAt(left / BLOCK, top / BLOCK);
      if (paper === 255) continue;
      // What is dark all over is no paper, and stays dark.
      const gain = 255 / Math.max(paper, 140);
      for (let y = top; y < Math.min(height, top + BLOCK); y++) {
        const end = y * width + Math.min(width, left + BLOCK);
        for (let at = y * width + left; at < end; at++) {
          pixels[at] = Math.min(255, pixels[at]! * gain);
        }
      }
    }
  }
  return { width, height, pixels };
}

/** How often each tone of ink occurs in a sample of the pixels. */
function countTones({ pixels }: Grey): Uint32Array {
  const counts = new Uint32Array(FAINTEST_MARK);
  for (let at = 0; at < pixels.length; at += 7) {
    if (pixels[at]! < FAINTEST_MARK) counts[pixels[at]!]!++;
  }
  return counts;
}

/** Midway between the paper and the heart of the strokes, where letters keep their shape. */
function strokeThreshold(counts: Uint32Array): number {
  let rest = counts.reduce((sum, count) => sum + count, 0) / 4;
  const stroke = counts.findIndex((count) => (rest -= count) <= 0);
  return Math.max(150, (255 + stroke) >> 1);
}

/** Light letters on a dark ground take the place of that ground. */
function withLightLetters(blots: Blot[], { width }: Size): Blot[] {
  return blots
    .filter((blot) => widthOf(blot) > width / 10 && heightOf(blot) > width / 60)
    .filter((blot) => fillOf(blot) > 0.6)
    .reduce((all, ground) => {
      const letters = holesIn(ground).filter((hole) => heightOf(hole) > width / 200);
      if (letters.length < 4) return all;
      const isLoop = (blot: Blot) =>
        gap(ground, blot) < 0 && letters.some((letter) => holdsMiddleOf(letter, blot));
      return [...all.filter((blot) => blot === ground || !isLoop(blot)), ...holesIn(ground)];
    }, blots);
}

function letterHeight(blots: Blot[], { width, height }: Size): number {
  const side = Math.min(width, height);
  const { most, usual, fewest } = LETTERS_ACROSS_A_SHEET;
  const letters = blots
    .filter((blot) => heightOf(blot) < side / 8 && widthOf(blot) < side / 4)
    .sort((a, b) => heightOf(a) - heightOf(b));
  // By ink and not by count, since dots and harakat outnumber letters.
  let rest = letters.reduce((sum, { area }) => sum + area, 0) / 2;
  const middle = letters.find(({ area }) => (rest -= area) <= 0);
  const measured = middle ? heightOf(middle) : 0;
  return measured < side / most ? side / usual : Math.min(measured, side / fewest);
}

/** `marks` has all that can be seen, pencil too; `strokes` has the shapes of the letters. */
export function findInk(grey: Grey): { marks: Ink; strokes: Ink } {
  const white = whiten(grey);
  const size = { width: grey.width, height: grey.height };
  const inkDarkerThan = (threshold: number): Ink => {
    const blots = withLightLetters(findBlots(white, threshold), size);
    return { ...size, blots, letter: letterHeight(blots, size) };
  };
  const counts = countTones(white);
  const threshold = strokeThreshold(counts);
  const marks = inkDarkerThan(FAINTEST_MARK);
  const hasFaintMarks = counts.subarray(threshold).some((count) => count > 0);
  return { marks, strokes: hasFaintMarks ? inkDarkerThan(threshold) : marks };
}
