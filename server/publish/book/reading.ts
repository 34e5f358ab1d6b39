import { createHash } from 'node:crypto';

import type { BookLayout, BookText, SecondText, StoredBoxes } from '@/domain/reading/bookFiles';
import { boxesPath, PAGES_IN_A_BOXES_FILE } from '@/domain/reading/bookFiles';
import { readLayers } from '@/domain/search/passages/textLayer';

import type { Workspace } from '../workspace/workspace';
import { cropBook } from './layout/crops';
import { findPrintedOffset, numbersAtEnds } from './layout/printedOffset';
import { nameFromHash, saveJson } from './mediaFiles';
import { RECIPE } from './recipe';
import type { PageStudy, StoredLine } from './studyPage';
import { readLayerTexts } from './words/layerText';
import { checkLayer, isQuotable, isSoundLayer, isUsable } from './words/soundness';

/** The files that say what is on a book's pages. */
export interface ReadingFiles {
  textUrl: string;
  secondTextUrl?: string;
  layoutUrl: string;
  boxesUrl: string;
}

export interface StudiedBook {
  pdf: string;
  aspects: number[];
  /** One page at a time, since all of a long book's would not fit in memory. */
  studyOf(page: number): Promise<PageStudy>;
  hasLightPicture(page: number): boolean;
}

type PageBoxes = StoredBoxes['pages'][number];

const textOf = ({ words }: StoredLine) => words.map(([text]) => text).join(' ');

function summaryOf({ print, spread, numberOutlines, layer, isOverScan, ocr }: PageStudy) {
  const read = ocr?.lines ?? [];
  const first = read.map(textOf).join('\n');
  const check = checkLayer(layer.map(textOf).join('\n'), isOverScan, ocr?.sureWords ?? [], first);
  const numbers = [layer, read].flatMap((lines) => numbersAtEnds(lines.map(textOf)));
  return {
    ...{ print, spread, check, wasRead: ocr !== undefined },
    signs: { numbers, outlines: numberOutlines },
    first,
    second: read.some(({ second }) => second)
      ? read.map((line) => line.second ?? textOf(line)).join('\n')
      : '',
  };
}

/** The lines with the letters of `mended`, if that has only put each word's letters in order. */
function respelled(lines: StoredLine[], mended: string): StoredLine[] {
  const mendedLines = mended.split('\n');
  return lines.map((line, index) => {
    const texts = mendedLines[index]?.split(' ') ?? [];
    const fits = line.words.every(([text], at) => texts[at]?.length === text.length);
    if (!fits) return line;
    return { words: line.words.map(([, ...box], at) => [texts[at]!, ...box]) };
  });
}

/** Gives each line of a damaged layer what OCR read in its place. */
function withOcrBeside(layer: StoredLine[], read: StoredLine[]): StoredLine[] {
  const words = read.flatMap((line) => line.words);
  return layer.map((line) => {
    const isOnLine = ([, x, y, width, height]: (typeof words)[number]) =>
      line.words.some(
        ([, left, top, across, down]) =>
          Math.abs(x + width / 2 - left - across / 2) < (across + width) / 2 &&
          Math.abs(y + height / 2 - top - down / 2) < down / 2,
      );
    const second = textOf({ words: words.filter(isOnLine) });
    return second === '' || second === textOf(line) ? line : { ...line, second };
  });
}

async function saveBoxes(
  workspace: Workspace,
  pages: number,
  boxesOf: (page: number) => Promise<PageBoxes>,
): Promise<string> {
  const files = new Map<number, string>();
  const hash = createHash('sha256');
  for (let first = 1; first <= pages; first += PAGES_IN_A_BOXES_FILE) {
    const length = Math.min(PAGES_IN_A_BOXES_FILE, pages - first + 1);
    const boxes = await Promise.all(Array.from({ length }, (_, index) => boxesOf(first + index)));
    const json = JSON.stringify({ v: 1, pages: boxes } satisfies StoredBoxes);
    hash.update(json);
    files.set(first, json);
  }
  const url = `/media/${nameFromHash(hash.digest('hex'))}-boxes-${RECIPE}`;
  for (const [first, json] of files) {
    await workspace.writeWhole(workspace.pathOf(boxesPath(url, first)), json);
  }
  return url;
}

/** Puts a book's text, layout and boxes together from the studies of its pages. */
export async function saveReading(workspace: Workspace, book: StudiedBook): Promise<ReadingFiles> {
  const { pdf, aspects, studyOf, hasLightPicture } = book;
  const pages: ReturnType<typeof summaryOf>[] = [];
  for (let page = 1; page <= aspects.length; page++) pages.push(summaryOf(await studyOf(page)));
  const ocr = pages.every(({ wasRead }) => wasRead);
  const checks = pages.map(({ check }) => check);
  const soundText = isSoundLayer(checks, ocr);
  const mended = readLayers(checks.map(({ text }) => text));

  const boxesOf = async (page: number): Promise<PageBoxes> => {
    const { layer, ocr: read } = await studyOf(page);
    const check = checks[page - 1]!;
    if (soundText && isQuotable(check)) return { page, source: 'layer', lines: layer };
    if (!isUsable(check) && read?.lines.length) return { page, source: 'ocr', lines: read.lines };
    const lines = withOcrBeside(respelled(layer, mended[page - 1]!.text), read?.lines ?? []);
    // In a sound book, `layer` is what lets a page be quoted.
    return { page, source: soundText || check.isOverScan ? 'ocr' : 'layer', lines };
  };

  const crops = cropBook(pages.map((page, index) => ({ ...page, aspect: aspects[index]! })));
  const layout: BookLayout = {
    v: 1,
    pages: crops.map((crop, index) => ({
      ...crop,
      light: hasLightPicture(index + 1) || undefined,
    })),
    printedOffset: crops.some(({ halves }) => halves)
      ? null
      : findPrintedOffset(pages.map(({ signs }) => signs)),
    soundText,
  };
  const layers = await readLayerTexts(pdf, 1, pages.length);
  const text: BookText = {
    v: 1,
    ocr,
    pages: pages.map(({ first }, index) => ({ layer: layers[index]!, ocr: first })),
  };
  const second: SecondText = { v: 1, pages: pages.map((page) => page.second) };

  return {
    textUrl: await saveJson(workspace, 'text', text),
    ...(ocr && { secondTextUrl: await saveJson(workspace, 'second', second) }),
    layoutUrl: await saveJson(workspace, 'layout', layout),
    boxesUrl: await saveBoxes(workspace, pages.length, boxesOf),
  };
}
