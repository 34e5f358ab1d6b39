import { clamp, toTenth } from '@/core/numbers';

import type { Cue } from '../following/timedWords';
import type { Pause } from '../playback/soundFile';
import { SHORTEST_PASSAGE_SEC } from './anchor';

/** A pause further off than this is not the one that the learner meant. */
const REACH_SEC = 3;
/** The silence that a passage keeps around its words. */
const AIR_SEC = 0.3;
const FIRST_LENGTH_SEC = 20;
const NARROWEST_VIEW_SEC = 30;

export type End = 'timeSec' | 'endSec';
export type Ends = Record<End, number>;

/** Where a lesson has no sound file, its timed words tell where the teacher pauses. */
export function pausesBetween(cues: readonly Cue[]): Pause[] {
  const edges = [0, ...cues.flatMap(({ second, endSec }) => [second, endSec])];
  return edges.flatMap((startSec, at) =>
    at % 2 === 0 ? { startSec, endSec: edges[at + 1] ?? startSec } : [],
  );
}

/** Moves the ends of a passage within one recording. */
export class PassageEnds {
  constructor(
    private readonly pauses: readonly Pause[],
    private readonly lengthSec: number,
  ) {}

  /** A first passage for a plain mark. */
  from(timeSec: number): Ends {
    const start = this.settled('timeSec', Math.min(timeSec, this.lengthSec - SHORTEST_PASSAGE_SEC));
    return this.drop({ timeSec: start, endSec: start }, 'endSec', start + FIRST_LENGTH_SEC);
  }

  /** Puts one end on the pause nearest to `sec`. It stops short of the other end. */
  drop(ends: Ends, end: End, sec: number): Ends {
    const wanted = this.hold(ends, end, sec);
    const settled = this.settled(end, wanted[end]);
    return this.hold(ends, end, settled)[end] === settled ? { ...ends, [end]: settled } : wanted;
  }

  /** Puts one end exactly at `sec`, as while it is dragged. */
  hold(ends: Ends, end: End, sec: number): Ends {
    const [first, last] =
      end === 'timeSec'
        ? [0, ends.endSec - SHORTEST_PASSAGE_SEC]
        : [ends.timeSec + SHORTEST_PASSAGE_SEC, this.lengthSec];
    return { ...ends, [end]: toTenth(clamp(sec, first, last)) };
  }

  /** To the next pause that way, or by a second where none is near. */
  step(ends: Ends, end: End, way: 1 | -1): Ends {
    const now = ends[end];
    const ahead = this.pauses
      .map((pause) => restIn(pause, end))
      .filter((sec) => (sec - now) * way > 0);
    const next = ahead.at(way > 0 ? 0 : -1) ?? Infinity;
    return this.hold(ends, end, Math.abs(next - now) <= 4 * REACH_SEC ? next : now + way);
  }

  /** Starts or ends with these words. Words beyond the other end take the passage along. */
  toWords(ends: Ends, end: End, { second, endSec }: Cue): Ends {
    const whole = { timeSec: 0, endSec: this.lengthSec };
    const words = this.drop(this.drop(whole, 'timeSec', second), 'endSec', endSec);
    const moved = { ...ends, [end]: words[end] };
    return moved.endSec - moved.timeSec >= SHORTEST_PASSAGE_SEC ? moved : words;
  }

  private settled(end: End, sec: number): number {
    let best = { sec: toTenth(Math.max(0, sec)), distance: REACH_SEC };
    for (const pause of this.pauses) {
      const distance = Math.abs(sec - clamp(sec, pause.startSec, pause.endSec));
      if (distance < best.distance) best = { sec: restIn(pause, end), distance };
    }
    return best.sec;
  }
}

/** What the close-up shows. It holds still until an end nears its edge, or the passage is lost in it. */
export function closeUpOf({ timeSec, endSec }: Ends, shown?: Ends): Ends {
  const length = endSec - timeSec;
  const width = Math.max(NARROWEST_VIEW_SEC, length * 1.8);
  if (shown) {
    const shownWidth = shown.endSec - shown.timeSec;
    const room = Math.min(timeSec - shown.timeSec, shown.endSec - endSec);
    if (room >= shownWidth * 0.08 && shownWidth <= width * 2) return shown;
  }
  const first = timeSec - (width - length) / 2;
  return { timeSec: first, endSec: first + width };
}

/** A start rests just before the speech that follows, and an end just after the speech before it. */
function restIn({ startSec, endSec }: Pause, end: End): number {
  const air = Math.min(AIR_SEC, (endSec - startSec) / 2);
  return toTenth(end === 'timeSec' ? endSec - air : startSec + air);
}
