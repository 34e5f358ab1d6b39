import { groupBy } from '@/core/groupBy';
import type { Range } from '@/core/text/spelling';

import { gramsIn, gramsOf, likeliestWindows } from './grams';
import { matchPassage, rankFindings, type Finding } from './hits';
import type { Matcher } from './matching/matcher';
import { windowsOf, type PagePassage, type Passage } from './passages/passage';
import type { Steps } from './steps';

/** A window has fewer grams than this many bits can count. */
const SLOT_BITS = 8;
const SLOT_MASK = 2 ** SLOT_BITS - 1;
const NONE = -1;
const WINDOWS_TRIED = 60;

interface Window extends Range {
  passage: Passage;
  /** For each of its grams, the slot where that gram's bucket was last used before. */
  earlier: Int32Array;
}

/** One book or lesson in memory. Its grams are chained as in a compressor, at four bytes a letter. */
export class TextIndex {
  private readonly passages: Passage[] = [];
  private readonly windows: Window[] = [];
  private readonly latest: Int32Array;
  private readonly shift: number;
  /** The windows of the last query's grams, most of which the next keystroke asks for again. */
  private lastLooked = new Map<number, number[]>();

  private constructor(
    readonly id: string,
    letters: number,
  ) {
    const bucketBits = Math.min(18, Math.ceil(Math.log2(letters + 2)));
    this.latest = new Int32Array(2 ** bucketBits).fill(NONE);
    this.shift = 32 - bucketBits;
  }

  static *build(id: string, batches: Iterable<Passage[]>): Steps<TextIndex> {
    const passages: Passage[] = [];
    for (const batch of batches) {
      passages.push(...batch);
      yield;
    }
    const index = new TextIndex(
      id,
      passages.reduce((sum, { spelled }) => sum + spelled.length, 0),
    );
    for (const passage of passages) {
      index.add(passage);
      yield;
    }
    return index;
  }

  /** Best first: all that has the phrase or its words, and of the likeliest windows what comes near. */
  *find(matcher: Matcher): Steps<Finding[]> {
    const windowsByGram = new Map<number, number[]>();
    const [phrase, words] = [gramsOf(matcher.query), matcher.cores.flatMap(gramsOf)];
    for (const gram of new Set([...phrase, ...words])) {
      windowsByGram.set(gram, this.lastLooked.get(gram) ?? this.windowsWith(gram));
      yield;
    }
    this.lastLooked = windowsByGram;
    const listsOf = (grams: number[]) => grams.map((gram) => windowsByGram.get(gram) ?? []);
    const likeliest = likeliestWindows(listsOf(phrase), this.windows.length, WINDOWS_TRIED);
    const tried = groupBy(
      likeliest.map((n) => this.windows[n]!),
      ({ passage }) => passage,
    );
    yield;

    // Whatever has the phrase, or all of its words, has the rarest of their grams.
    const [rarest, rarestOfWords] = [phrase, words].map(
      (grams) => listsOf(grams).sort((a, b) => a.length - b.length)[0],
    );
    const candidates =
      rarest && rarestOfWords
        ? new Set([...likeliest, ...rarest, ...rarestOfWords].map((n) => this.windows[n]!.passage))
        : this.passages;
    const findings: Finding[] = [];
    for (const passage of candidates) {
      const windows = tried.get(passage);
      const match = matchPassage(matcher, passage, windows ?? []);
      if (match) findings.push({ id: this.id, passage, match });
      yield;
    }
    return rankFindings(findings);
  }

  /** How many pages of a book have any words, and how many of those have them in its own letters. */
  countPages(): { withText: number; quotable: number } {
    const pages = this.passages
      .filter((passage) => 'page' in passage)
      .filter(({ title, turn, spelled }) => !title && !turn && /[^ \d]/.test(spelled));
    const count = (some: PagePassage[]) => new Set(some.map(({ page }) => page)).size;
    return { withText: count(pages), quotable: count(pages.filter(({ quotable }) => quotable)) };
  }

  private add(passage: Passage): void {
    const { latest, shift } = this;
    this.passages.push(passage);
    for (const range of windowsOf(passage)) {
      const grams = gramsIn(passage.spelled.slice(range.start, range.end));
      const earlier = new Int32Array(grams.length);
      const first = this.windows.length << SLOT_BITS;
      for (let n = 0; n < grams.length; n++) {
        const bucket = bucketOf(grams[n]!, shift);
        earlier[n] = latest[bucket]!;
        latest[bucket] = first + n;
      }
      this.windows.push({ ...range, passage, earlier });
    }
  }

  private windowsWith(gram: number): number[] {
    const found: number[] = [];
    let last = NONE;
    for (let slot = this.latest[bucketOf(gram, this.shift)]!; slot !== NONE;) {
      const window = slot >> SLOT_BITS;
      if (window !== last) found.push((last = window));
      slot = this.windows[window]!.earlier[slot & SLOT_MASK]!;
    }
    return found;
  }
}

/** Fibonacci hashing. */
const bucketOf = (gram: number, shift: number) => Math.imul(gram, 0x9e3779b1) >>> shift;
