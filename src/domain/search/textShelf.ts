import type { Unsubscribe } from '../observable';
import type { Clock } from '../ports';
import { readPassages, urlsOf, type TextSource } from './passages/readPassages';
import { runInSlices, type Pace } from './steps';
import { TextIndex } from './textIndex';

/** Long enough to open a hit and search again. A large book takes tens of megabytes. */
const KEPT_MS = 60_000;

interface Entry {
  index: Promise<TextIndex>;
  stop: AbortController;
  holders: number;
  cancelDrop?: Unsubscribe;
}

export interface HeldText {
  index: Promise<TextIndex>;
  release(): void;
}

/** The books and lessons that are ready to be searched, each for as long as a screen holds it. */
export class TextShelf {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly readJson: (url: string) => Promise<unknown>,
    private readonly clock: Clock,
    private readonly pace: Pace,
  ) {}

  /** Its reading begins once `after` has settled, so that many texts are not parsed at once. */
  hold(source: TextSource, after?: Promise<unknown>): HeldText {
    const key = `${source.id} ${urlsOf(source)}`;
    const entry = this.entries.get(key) ?? this.open(key, source, after);
    entry.holders++;
    entry.cancelDrop?.();
    const release = () => {
      if (--entry.holders === 0) entry.cancelDrop = this.clock.after(KEPT_MS, () => this.drop(key, entry));
    };
    return { index: entry.index, release };
  }

  private open(key: string, source: TextSource, after?: Promise<unknown>): Entry {
    const stop = new AbortController();
    const index = Promise.allSettled([after])
      .then(() => (stop.signal.aborted ? [] : readPassages(source, this.readJson)))
      .then((passages) => runInSlices(TextIndex.build(source.id, passages), this.pace, stop.signal));
    const entry = { index, stop, holders: 0 };
    this.entries.set(key, entry);
    // One that failed is read afresh for the next holder.
    index.catch(() => this.drop(key, entry));
    return entry;
  }

  private drop(key: string, entry: Entry): void {
    entry.stop.abort();
    if (this.entries.get(key) === entry) this.entries.delete(key);
  }
}
