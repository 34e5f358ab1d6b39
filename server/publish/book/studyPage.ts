import sharp, { type Sharp } from 'sharp';

import type { Box, StoredBoxes } from '@/domain/reading/bookFiles';

import { findBlocks, findFold } from './ink/columns';
import { findInk } from './ink/ink';
import { numberOutlines } from './ink/numerals';
import { extentOf, printOf } from './ink/print';
import { heightOf, middleX, toBox, toParts, turned, undoing, widthOf } from './ink/rect';
import type { Size, Turn } from './ink/rect';
import { layerLines, piecesOn, turnOf, type Layer } from './words/layer';
import { fitToInk, type PlacedLine } from './words/lines';
import { legibility, recogniseSheet, type Recognised } from './words/ocr';

export type StoredLine = StoredBoxes['pages'][number]['lines'][number];

/** All that is learnt from one sheet alone. The book's files are put together from these. */
export interface PageStudy {
  /** Around all its print; absent on a blank sheet. */
  print?: Box;
  /** Where it could be two pages: the fold, and the print to its right and to its left. */
  spread?: { fold: number; right?: Box; left?: Box };
  numberOutlines: string[];
  layer: StoredLine[];
  isOverScan: boolean;
  ocr?: { lines: StoredLine[]; sureWords: string[] };
}

/** With fewer sure words than one to this many blots, a sheet may lie on its side or head. */
const BLOTS_A_SURE_WORD = 100;

export async function lookAt(picture: Sharp, turn: Turn = 0) {
  const { data, info } = await picture
    .rotate(turn)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { marks, strokes } = findInk({ width: info.width, height: info.height, pixels: data });
  const print = printOf(strokes);
  return { turn, marks, print, letter: strokes.letter, blocks: findBlocks(print, strokes) };
}

type View = Awaited<ReturnType<typeof lookAt>>;

export function printAndSpread({ marks }: View): Pick<PageStudy, 'print' | 'spread'> {
  const print = printOf(marks);
  const boxOf = (blots: typeof print) => {
    const extent = extentOf(blots);
    return extent && toBox(extent, marks);
  };
  const fold = findFold(print, marks);
  if (fold === undefined) return { print: boxOf(print) };
  const right = boxOf(print.filter((blot) => middleX(blot) > fold));
  const left = boxOf(print.filter((blot) => middleX(blot) <= fold));
  return { print: boxOf(print), spread: { fold: fold / marks.width, right, left } };
}

/** The turns worth trying: Arabic's joined letters are wider than they are tall. */
function otherTurns({ print }: View): Turn[] {
  const lead = print.reduce((sum, it) => sum + Math.sign(widthOf(it) - heightOf(it)) * it.area, 0);
  return lead < 0 ? [90, 270, 180] : [180];
}

async function recogniseScan(picture: Buffer, view: View): Promise<[View, Recognised]> {
  const reading = await recogniseSheet(view, true);
  if (reading.sureWords.length >= Math.floor(view.print.length / BLOTS_A_SURE_WORD)) {
    return [view, reading];
  }
  for (const turn of otherTurns(view)) {
    const other = await lookAt(sharp(picture), turn);
    if ((await legibility(other)) < 3) continue;
    const otherReading = await recogniseSheet(other, true);
    if (otherReading.sureWords.length > reading.sureWords.length) return [other, otherReading];
  }
  return [view, reading];
}

function stored(lines: PlacedLine[], { print, letter, turn, marks }: View, sheet: Size) {
  return fitToInk(lines, print, letter).map(({ words, second }): StoredLine => ({
    words: words.map((it) => [it.text, ...toParts(turned(it, undoing(turn), marks), sheet)]),
    second,
  }));
}

export async function studyPage(picture: Buffer, layer: Layer, ocr: boolean): Promise<PageStudy> {
  const asShown = await lookAt(sharp(picture));
  const sheet = asShown.marks;
  const pieces = piecesOn(sheet, layer);
  const turn = turnOf(pieces);
  const view = turn === 0 ? asShown : await lookAt(sharp(picture), turn);
  const upright = pieces.map((words) => words.map((it) => ({ ...it, ...turned(it, turn, sheet) })));
  const study = {
    ...printAndSpread(asShown),
    numberOutlines: numberOutlines(view.print, view.letter),
    layer: stored(layerLines(upright, view.blocks), view, sheet),
    isOverScan: layer.isOverScan,
  };
  if (!ocr) return study;

  // A layer of a few words is only a stamp on a scan.
  const isTypeset = !layer.isOverScan && pieces.flat().length > view.print.length / 30;
  const [read, { lines, sureWords }] = isTypeset
    ? [view, await recogniseSheet(view, false)]
    : await recogniseScan(picture, view);
  return { ...study, ocr: { lines: stored(lines, read, sheet), sureWords } };
}
