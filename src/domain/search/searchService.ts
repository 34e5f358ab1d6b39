import type { MediaService } from '../downloads/mediaService';
import type { Foundation } from '../foundation';
import { State } from '../observable';
import { DrawingQueue } from './drawingQueue';
import type { SearchReply } from './hits';
import { readPassages, type TextSource } from './passages/readPassages';
import type { SearchDevices } from './ports';
import type { PageResult } from './results';
import { runInSlices, type Steps } from './steps';
import { TextIndex } from './textIndex';

type Deps = Pick<Foundation, 'clock' | 'connection'> & SearchDevices & { media: MediaService };

export type LibraryAnswer = SearchReply | 'busy' | 'unreachable';

/** The hits in one book that the reader steps through, and the one that it is on. */
export interface HitTrail {
  results: readonly PageResult[];
  current?: PageResult;
}

/** Searches on the device a slice at a time, and asks the server only when told to. */
export class SearchService {
  /** These two are held here because a link may not carry what the learner searched for. */
  readonly trail = new State<HitTrail>({ results: [] });
  /** What another field had in it, for the search screen to begin with. */
  carriedQuery = '';
  readonly drawing: DrawingQueue;
  private lastInTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly deps: Deps) {
    this.drawing = new DrawingQueue(deps.clock);
  }

  /** Rejects once `signal` is aborted. */
  run<T>(steps: Steps<T>, signal: AbortSignal): Promise<T> {
    const { clock, breathe } = this.deps;
    return runInSlices(steps, { now: () => clock.now(), breathe }, signal);
  }

  async openText(source: TextSource, signal: AbortSignal): Promise<TextIndex> {
    const passages = signal.aborted
      ? []
      : await readPassages(source, (url) => this.deps.media.readJson(url));
    return this.run(TextIndex.build(source.id, passages), signal);
  }

  /** For one of many, whose slices would add up to more than a frame. */
  openTextInTurn(source: TextSource, signal: AbortSignal): Promise<TextIndex> {
    const opened = this.lastInTurn.then(() => this.openText(source, signal));
    this.lastInTurn = opened.then(
      () => undefined,
      () => undefined,
    );
    return opened;
  }

  carry(query: string): void {
    this.carriedQuery = query;
  }

  stepThrough(results: readonly PageResult[], current?: PageResult): void {
    this.trail.patch({ results, current });
  }

  async askLibrary(query: string): Promise<LibraryAnswer> {
    try {
      return await this.deps.searchApi.search(query);
    } catch {
      void this.deps.connection.check();
      return 'unreachable';
    }
  }
}
