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

  /** Tied only while a lesson about this book plays or has just been paused. Otherwise offered. */
  of(book: Book): { tied?: Moment; offered?: Moment } {
    const { playback, catalog, clock } = this.deps;
    const moment = playback.moment();
    const lesson = moment && catalog.current?.lesson(moment.lessonId);
    if (!lesson) return {};
    const isFresh =
      this.played?.lessonId === lesson.id && clock.now() - this.played.untilMs <= JUST_PAUSED_MS;
    return isFresh && catalog.current?.isTextOf(lesson, book)
      ? { tied: moment }
      : { offered: moment };
  }
}
