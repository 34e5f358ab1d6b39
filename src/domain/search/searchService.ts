import type { MediaService } from '../downloads/mediaService';
import type { Foundation } from '../foundation';
import type { SearchReply } from './hits';
import type { SearchDevices } from './ports';
import { runInSlices, type Pace, type Steps } from './steps';
import { TextShelf } from './textShelf';

type Deps = Pick<Foundation, 'clock' | 'connection'> & SearchDevices & { media: MediaService };

export type LibraryAnswer = SearchReply | 'busy' | 'unreachable';

/** Searches on the device a slice at a time, and asks the server only when told to. */
export class SearchService {
  readonly texts: TextShelf;
  private readonly pace: Pace;

  constructor(private readonly deps: Deps) {
    this.pace = { now: () => deps.clock.now(), breathe: deps.breathe };
    this.texts = new TextShelf((url) => deps.media.readJson(url), deps.clock, this.pace);
  }

  /** Rejects once `signal` is aborted. */
  run<T>(steps: Steps<T>, signal: AbortSignal): Promise<T> {
    return runInSlices(steps, this.pace, signal);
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
