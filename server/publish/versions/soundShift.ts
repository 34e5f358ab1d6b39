import { toTenth } from '@/core/numbers';
import type { Stretch } from '@/domain/catalog/schema';

import { blockMeans, FRAMES_PER_SEC, meanOf, smoothed, type Energies } from '../media/sound/frames';
import { correlation, bestOffsets, spreadOf } from './correlation';

/** Frames of the older recording that lie `by` frames later in the newer. */
interface Match {
  start: number;
  end: number;
  by: number;
}

/** Sounds are compared a second at a time, starting from a seed of several that agree. */
const CELL = FRAMES_PER_SEC;
const SEED = 6 * CELL;
const SEED_AGREES = 0.75;
const CELL_AGREES = 0.65;
/** A match ends once it has lost about five seconds' worth: it outlasts a bleep or a cough. */
const GIVE_UP = 3;
/** A seed is sought through the whole recording at a fifth of the detail. */
const COARSE = 5;
const PLACES_TRIED = 6;
const LONGEST_SKIP = 120 * CELL;
/** A recording with more edits than this is another recording. */
const MOST_STRETCHES = 200;

/** The rise and fall of a voice, which outlasts any change of format, level or tone. */
class Contour {
  readonly values: Float32Array;
  readonly coarse: Float32Array;
  private readonly stillBelow: number;

  constructor(energies: Energies) {
    this.values = smoothed(energies).map((energy) => energy ** 0.25);
    this.coarse = blockMeans(this.values, COARSE);
    this.stillBelow = Math.max(spreadOf(this.values) * 0.15, meanOf(this.values) * 0.01);
  }

  get length(): number {
    return this.values.length;
  }

  part(start: number, length: number): Float32Array {
    return this.values.subarray(start, start + length);
  }

  isStill(start: number, length: number): boolean {
    return spreadOf(this.part(start, length)) <= this.stillBelow;
  }
}

class Comparison {
  constructor(
    private readonly older: Contour,
    private readonly newer: Contour,
  ) {}

  matches(): Match[] {
    const { older, newer } = this;
    const seed = Math.min(SEED, Math.ceil(Math.min(older.length, newer.length) / 2));
    const found: Match[] = [];
    let skip = seed / 2;
    for (let at = 0; seed > 0 && at + seed <= older.length;) {
      const match = this.longestFrom(at, seed, found.at(-1));
      if (match) found.push(match);
      // Each miss looks further on, so that two unrelated recordings are soon told apart.
      skip = match ? seed / 2 : Math.min(skip * 1.3, LONGEST_SKIP);
      at = match?.end ?? at + Math.ceil(skip);
    }
    return found;
  }

  /** A jingle or a refrain is heard in several places: the true one goes on matching. */
  private longestFrom(at: number, seed: number, last?: Match): Match | undefined {
    const { older, newer } = this;
    if (older.isStill(at, seed)) return undefined;
    const coarseAt = Math.floor(at / COARSE);
    const sought = older.coarse.subarray(coarseAt, coarseAt + Math.ceil(seed / COARSE));
    const places = bestOffsets(sought, newer.coarse, PLACES_TRIED);
    const guesses = [last?.by ?? 0, newer.length - older.length];

    let longest: Match | undefined;
    for (const guess of [...guesses, ...places.map((place) => (place - coarseAt) * COARSE)]) {
      const by = this.exactShift(at, seed, guess);
      if (by === undefined) continue;
      const start = this.extend(at, Math.max(last?.end ?? 0, -by), by);
      const end = this.extend(at + seed, Math.min(older.length, newer.length - by), by);
      // A seed that goes no further agreed by chance.
      if (end - start < 1.7 * seed) continue;
      if (!longest || end - start > longest.end - longest.start + CELL)
        longest = { start, end, by };
    }
    return longest;
  }

  private exactShift(at: number, seed: number, guess: number): number | undefined {
    let best: { by?: number; agreement: number } = { agreement: SEED_AGREES };
    for (let by = guess - COARSE; by <= guess + COARSE; by++) {
      if (at + by < 0 || at + by + seed > this.newer.length) continue;
      const agreement = correlation(this.older.part(at, seed), this.newer.part(at + by, seed));
      if (agreement > best.agreement) best = { by, agreement };
    }
    return best.by;
  }

  /** How far from `from` towards `bound` the two go on agreeing. */
  private extend(from: number, bound: number, by: number): number {
    const step = bound < from ? -CELL : CELL;
    let best = { at: from, score: 0 };
    for (let at = from, score = 0; Math.abs(bound - at) >= CELL; at += step) {
      score += this.scoreOf(Math.min(at, at + step), by);
      if (score >= best.score) best = { at: at + step, score };
      else if (score < best.score - GIVE_UP) break;
    }
    return Math.abs(bound - best.at) < CELL ? bound : best.at;
  }

  /** Silence in both says nothing either way. */
  private scoreOf(start: number, by: number): number {
    const { older, newer } = this;
    if (older.isStill(start, CELL) && newer.isStill(start + by, CELL)) return 0;
    return correlation(older.part(start, CELL), newer.part(start + by, CELL)) - CELL_AGREES;
  }
}

/** Shifts too close to hear are one: a recorder's clock drifts, and a long bleep ends a match. */
function joined(matches: Match[]): Match[] {
  const result: Match[] = [];
  for (const match of matches) {
    const last = result.at(-1);
    const isSame = last && Math.abs(last.by - match.by) < 0.4 * CELL;
    if (isSame && match.start - last.end < 2 * SEED) last.end = match.end;
    else result.push({ ...match });
  }
  return result;
}

/** A jingle that was cut from the start must not take its marks to its echo at the end. */
function withoutEchoes(matches: Match[]): Match[] {
  const lengthOf = ({ start, end }: Match) => end - start;
  const overlap = (a: Match, b: Match) =>
    Math.min(a.end + a.by, b.end + b.by) - Math.max(a.start + a.by, b.start + b.by);
  return matches.filter((match) =>
    matches.every(
      (it) => lengthOf(it) <= lengthOf(match) || overlap(it, match) < lengthOf(match) / 2,
    ),
  );
}

/** Little enough of a recording to hold those of a whole series. */
export const sketchOf = (energies: Energies) => new Contour(energies).coarse;

/** How well the longer has a part of the shorter: a quick guide to which pairs to compare. */
export function likenessOf(a: Float32Array, b: Float32Array): number {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  const length = Math.min((2 * SEED) / COARSE, shorter.length);
  const likenesses = [1 / 3, 2 / 3].map((share) => {
    const start = Math.floor((shorter.length - length) * share);
    const part = shorter.subarray(start, start + length);
    const [at = 0] = bestOffsets(part, longer, 1);
    return correlation(part, longer.subarray(at, at + length));
  });
  return Math.max(...likenesses);
}

/** An MP3 without a Xing frame starts this late, and the newer recording will be made one too. */
const ENCODER_DELAY_SEC = 0.046;

/** Adding 0 turns -0 into 0, which is what JSON gives back. */
const tenths = (seconds: number) => toTenth(seconds) + 0;

export const secondsIn = (kept: Stretch[]) =>
  kept.reduce((sum, { first, last }) => sum + last - first, 0);

/**
 * Where the parts of a published recording lie in a new source. Empty if they share less than
 * half of the shorter one: the same opening does not make the same lesson.
 */
export function findSoundShift(published: Energies, source: Energies): Stretch[] {
  const matches = new Comparison(new Contour(published), new Contour(source)).matches();
  const kept = withoutEchoes(joined(matches)).map(({ start, end, by }) => ({
    first: tenths(start / FRAMES_PER_SEC),
    last: tenths(end / FRAMES_PER_SEC),
    by: tenths(by / FRAMES_PER_SEC + ENCODER_DELAY_SEC),
  }));
  const shorter = Math.min(published.length, source.length) / FRAMES_PER_SEC;
  return secondsIn(kept) * 2 >= shorter && kept.length <= MOST_STRETCHES ? kept : [];
}
