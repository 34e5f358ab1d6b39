import { clamp } from '@/core/numbers';

import type { Book, EarlierVersion, Lesson, Stretch } from './schema';

/** A lesson or a book: what a publisher may cut, add to or replace under the same id. */
export type Versioned =
  Pick<Lesson, 'audioUrl' | 'durationSec' | 'earlier'> | Pick<Book, 'pdfUrl' | 'pages' | 'earlier'>;

/** The media path of an item's audio or PDF, so a downloaded file's path is its version too. */
export type Version = string;

/** What a record says of when it was made. Those of 1.0.0 have a stamp alone. */
export interface MadeOn {
  version?: Version;
  stamp?: string;
}

export interface Carried {
  /** The second or page. Where it does not fit, the best place to open. */
  at: number;
  /** False if that part was cut, or no shift fits: the mark was made on an earlier version. */
  fits: boolean;
}

type Entry = Pick<EarlierVersion, 'version' | 'length' | 'kept'>;

export function currentVersion(item: Versioned): Version {
  return 'audioUrl' in item ? item.audioUrl : item.pdfUrl;
}

function historyOf(item: Versioned): Entry[] {
  const length = 'audioUrl' in item ? item.durationSec : item.pages;
  return [...(item.earlier ?? []), { version: currentVersion(item), length, kept: [] }];
}

/**
 * The version that was published at `stamp`. Store it in a record of 1.0.0 before changing that
 * record's stamp for any reason other than a new second or page.
 */
export function versionAt(item: Versioned, stamp: string): Version {
  const time = Date.parse(stamp);
  const then = item.earlier?.find(({ until }) => time < Date.parse(until));
  return then?.version ?? currentVersion(item);
}

/** The seconds or pages of a version, such as a downloaded copy's. */
export function lengthOf(item: Versioned, version: Version): number {
  const history = historyOf(item);
  return history[indexIn(history, version)]!.length;
}

/** A file that the history lacks was published from a data folder that came before this one. */
function indexIn(history: Entry[], version: Version): number {
  return Math.max(0, history.map((entry) => entry.version).lastIndexOf(version));
}

const reversed = ({ first, last, by }: Stretch) => ({
  first: first + by,
  last: last + by,
  by: -by,
});

/** The stretches to pass through, one list a step. A version that came back needs no detour. */
function stepsBetween(history: Entry[], from: number, to: number): Stretch[][] {
  const versions = history.map((entry) => entry.version);
  const [oldest, newest] = from < to ? [from, to] : [to, from];
  const steps: Stretch[][] = [];
  for (let index = oldest; ; index++) {
    index = versions.lastIndexOf(versions[index]!, newest);
    if (index === newest) break;
    steps.push(history[index]!.kept);
  }
  return from < to ? steps : steps.reverse().map((kept) => kept.map(reversed));
}

/** What was cut goes to the nearest edge of what was kept. */
function step({ at, fits }: Carried, kept: Stretch[]): Carried {
  let best = { at, distance: Infinity };
  for (const { first, last, by } of kept) {
    const nearest = clamp(at, first, last);
    const distance = Math.abs(at - nearest);
    if (distance < best.distance) best = { at: nearest + by, distance };
  }
  // Records hold whole seconds, so one at the very edge may lie just outside.
  return { at: best.at, fits: fits && best.distance < 1 };
}

/**
 * Maps a record's second or page from the version that it was made on to `to`, older or newer.
 * Whole numbers stay whole. Never store the result in place of the record's own.
 */
export function carry(
  item: Versioned,
  at: number,
  { version, stamp }: MadeOn,
  to: Version = currentVersion(item),
): Carried {
  if (!item.earlier || version === to) return { at, fits: true };
  const history = historyOf(item);
  const isKnown = history.some((entry) => entry.version === version);
  const from = !isKnown && stamp ? versionAt(item, stamp) : (version ?? currentVersion(item));
  const steps = stepsBetween(history, indexIn(history, from), indexIn(history, to));
  const carried = steps.reduce(step, { at, fits: true });

  // Rounded once, so that fractions of a second do not add up over many versions.
  const exact = Number((carried.at - at).toFixed(3));
  const shift = Math.sign(exact) * Math.round(Math.abs(exact));
  const start = 'audioUrl' in item ? 0 : 1;
  return { at: Math.max(start, Math.min(at + shift, lengthOf(item, to))), fits: carried.fits };
}
