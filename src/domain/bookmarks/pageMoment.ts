import type { Book } from '../catalog/schema';
import type { Foundation } from '../foundation';
import type { Moment } from '../moment';
import type { PlaybackService } from '../playback/playbackService';

/** Long enough to pause the teacher, find the line and mark it. */
const JUST_PAUSED_MS = 2 * 60_000;

type Deps = Pick<Foundation, 'catalog' | 'clock'> & {
  playback: Pick<PlaybackService, 'state' | 'moment'>;
};

/** Decides whether a page's mark takes the moment of the lesson in the player. */
export class PageMoment {
  private played?: { lessonId: string | null; untilMs: number };

  constructor(private readonly deps: Deps) {
    deps.playback.state.subscribe(({ lessonId, playing }) => {
      if (playing) this.played = { lessonId, untilMs: Infinity };
      else if (this.played?.untilMs === Infinity) this.played.untilMs = deps.clock.now();
    });
  }

  /** Whether the lesson in the player plays or has just been paused. */
  get isFresh(): boolean {
    const { playback, clock } = this.deps;
    const { played } = this;
    const isHeld = played?.lessonId === playback.state.get().lessonId;
    return isHeld && clock.now() - played.untilMs <= JUST_PAUSED_MS;
  }

  /** Tied only if it is fresh, and of a lesson about this book. Otherwise offered. */
  of(book: Book): { tied?: Moment; offered?: Moment } {
    const { playback, catalog } = this.deps;
    const moment = playback.moment();
    const lesson = moment && catalog.current?.lesson(moment.lessonId);
    if (!lesson) return {};
    const isTied = this.isFresh && catalog.current?.isTextOf(lesson, book);
    return isTied ? { tied: moment } : { offered: moment };
  }
}
