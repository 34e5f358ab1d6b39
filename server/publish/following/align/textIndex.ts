import type { Box } from '@/domain/reading/bookFiles';

import { gramAt, toLetters } from './letters';

export interface PrintedPage {
  /** Counted from 0. */
  volume: number;
  page: number;
  /** `second` is another reading of the same line. */
  lines: { text: string; second?: string; box: Box }[];
}

export interface IndexedLine {
  start: number;
  end: number;
  box: Box;
}

/** A gram in more places than this says nothing of where the teacher is. */
const MOST_PLACES = 12;

/** In a longer text, short grams are no longer rare. */
const gramLengthFor = (letters: number) => (letters < 4e5 ? 5 : letters < 3e6 ? 6 : 7);

/** All the volumes of a text as one row of letters, and where each short run of them occurs. */
export class TextIndex {
  readonly lines: IndexedLine[] = [];
  readonly gramLength: number;
  /** A hash table in flat arrays, as a long commentary has twenty million grams. */
  private readonly buckets: Int32Array;
  private readonly entries: { gram: Int32Array; place: Int32Array; next: Int32Array };
  private readonly sheets: Int32Array;
  private count = 0;

  constructor(readonly pages: readonly PrintedPage[]) {
    const readings = pages.map(({ lines }) =>
      lines.map(({ text, second }) => [toLetters(text), second ? toLetters(second) : ''] as const),
    );
    const lengthOf = (which: 0 | 1) =>
      readings.flat().reduce((sum, line) => sum + line[which].length, 0);
    const size = lengthOf(0) + lengthOf(1) + 1;
    this.gramLength = gramLengthFor(lengthOf(0));
    this.buckets = new Int32Array(2 ** Math.ceil(Math.log2(size)));
    const column = () => new Int32Array(size);
    this.entries = { gram: column(), place: column(), next: column() };
    this.sheets = new Int32Array(lengthOf(0));
    readings.forEach((lines, sheet) => this.addPage(sheet, lines));
  }

  /** None for a gram that is common. */
  placesOf(gram: number): number[] {
    const { entries } = this;
    const places: number[] = [];
    for (let at = this.buckets[this.bucketOf(gram)]!; at > 0; at = entries.next[at]!) {
      if (entries.gram[at] === gram && places.push(entries.place[at]!) > MOST_PLACES) return [];
    }
    return places;
  }

  /** The page's place in `pages`. */
  sheetAt(place: number): number {
    return this.sheets[place]!;
  }

  lineAt(place: number): IndexedLine {
    let [low, high] = [0, this.lines.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.lines[middle]!.end <= place) low = middle + 1;
      else high = middle;
    }
    return this.lines[low]!;
  }

  private addPage(sheet: number, lines: (readonly [string, string])[]): void {
    const { gramLength } = this;
    const pageStart = this.lines.at(-1)?.end ?? 0;
    const page = lines.map(([letters]) => letters).join('');
    this.sheets.fill(sheet, pageStart, pageStart + page.length);
    for (let at = 0; at + gramLength <= page.length; at++) {
      this.add(gramAt(page, at, gramLength), pageStart + at);
    }

    let start = pageStart;
    lines.forEach(([letters, second], line) => {
      if (letters === '') return;
      for (let at = 0; at + gramLength <= second.length; at++) {
        if (letters.includes(second.slice(at, at + gramLength))) continue;
        const place = start + Math.floor((at * letters.length) / second.length);
        this.add(gramAt(second, at, gramLength), place);
      }
      const { box } = this.pages[sheet]!.lines[line]!;
      this.lines.push({ start, end: start + letters.length, box });
      start += letters.length;
    });
  }

  private add(gram: number, place: number): void {
    const [at, bucket] = [++this.count, this.bucketOf(gram)];
    this.entries.gram[at] = gram;
    this.entries.place[at] = place;
    this.entries.next[at] = this.buckets[bucket]!;
    this.buckets[bucket] = at;
  }

  private bucketOf(gram: number): number {
    return gram & (this.buckets.length - 1);
  }
}
