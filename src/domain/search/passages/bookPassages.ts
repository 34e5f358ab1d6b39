import { spell } from '@/core/text/spelling';

import type { BookText, SecondText } from '../../reading/bookFiles';
import type { Chapter } from '../../reading/chapters';
import { layerReadings } from './layerReadings';
import { hasWords, joinLines, linesOf, turnsAfter, type SpelledText } from './pageTurns';
import type { PagePassage, Passage } from './passage';
import { inspectLayer, layerMender, type InspectedLayer } from './textLayer';

export interface BookWords {
  text: BookText;
  second?: SecondText;
  chapters?: readonly Chapter[];
  /** What the book's layout says of its text layer; one published without a layout has no verdict. */
  soundText?: boolean;
}

const TOKEN = /[^\s\u064B-\u0652]+(?:[\u064B-\u0652]+[^\s\u064B-\u0652]*)*/g;
const LONG_WORD = /(?:[ء-ي][\u064B-\u0652]*){4}|[A-Za-z]{4}/;
const CRUMBS_IN_A_STRAY_LINE = 4;

/** OCR takes the harakat between two lines for a line of crumbs, which would part a phrase. */
function withoutStrayLines(ocr: string): string {
  const isStray = (line: string) =>
    !LONG_WORD.test(line) &&
    /[\d٠-٩]/.test(line) &&
    (line.match(TOKEN)?.length ?? 0) >= CRUMBS_IN_A_STRAY_LINE;
  return ocr
    .split('\n')
    .filter((line) => !isStray(line))
    .join('\n');
}

/** One source of text for every page, with the passages that run over its page turns. */
class Reading {
  private readonly pages: { lines: SpelledText[]; quotable: boolean }[] = [];

  /** `readingsOf` gives the ways in which the page's spelled text may have been printed. */
  add(text: string, quotable: boolean, readingsOf = (spelled: string) => [spelled]): PagePassage[] {
    const lines = linesOf(text);
    const page = this.pages.push({ lines: lines.filter(hasWords), quotable });
    return readingsOf(joinLines(lines).spelled)
      .filter((spelled) => spelled !== '')
      .map((spelled, n) => ({ page, text, spelled, quotable: quotable && n === 0 }));
  }

  turnsAfter(index: number): PagePassage[] {
    const quotable = this.pages.slice(index, index + 2).every((page) => page.quotable);
    return turnsAfter((n) => this.pages[n]?.lines ?? [], index).map(({ tail, head }) => ({
      page: index + 1,
      ...joinLines([tail, head]),
      quotable,
      turn: tail.spelled.length,
    }));
  }
}

/** Everything that is searched in a book, in steps that each take about a page's work. */
export function* bookPassages({
  text,
  second,
  chapters = [],
  soundText = true,
}: BookWords): Generator<Passage[]> {
  for (const { title, page } of chapters) {
    yield [{ page, text: title, spelled: spell(title), quotable: true, title: true }];
  }
  const layers: InspectedLayer[] = [];
  for (const page of text.pages) {
    layers.push(inspectLayer(page.layer));
    yield [];
  }
  const mend = layerMender(layers);
  const readings = { layer: new Reading(), ocr: new Reading(), second: new Reading() };
  for (const [index, inspected] of layers.entries()) {
    const layer = mend(inspected);
    const ocr = readings.ocr.add(withoutStrayLines(text.pages[index]?.ocr ?? ''), false);
    const own = readings.layer.add(layer.text, soundText && !layer.damaged, (spelled) =>
      layerReadings(layer, spelled, ocr[0]?.spelled ?? ''),
    );
    yield [...own, ...ocr.filter((read) => own.every(({ spelled }) => spelled !== read.spelled))];
    yield readings.second.add(withoutStrayLines(second?.pages[index] ?? ''), false);
  }
  for (const index of layers.keys()) {
    yield Object.values(readings).flatMap((reading) => reading.turnsAfter(index));
  }
}
