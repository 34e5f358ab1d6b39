import type { Recording } from './recording';

/** Why the playhead moved, other than by playing. */
export type MoveReason =
  /** To the place that the lesson already had: at launch, or in a new recording of it. */
  | 'resume'
  /** The learner opened another lesson, at its own place. */
  | 'switch'
  /** The lesson before it ended. */
  | 'advance'
  | 'skip'
  | 'silence'
  | 'scrub'
  /** To a note, a search hit or a link. */
  | 'jump'
  /** By the way back. */
  | 'return'
  /** By the lock screen, which may have been its scrubber or its skip button. */
  | 'outside'
  | 'passage';

export interface Move {
  reason: MoveReason;
  recording: Recording;
  toSec: number;
  /** Undefined where the lesson is being opened. */
  fromSec?: number;
}

export function goesToOwnPlace(reason: MoveReason): boolean {
  return reason === 'resume' || reason === 'switch' || reason === 'advance';
}

/** The lock screen's seeks stay within a held passage. Any other move leaves it. */
export function revisesAfter(reason: MoveReason, revising: boolean): boolean {
  return reason === 'passage' || (revising && reason === 'outside');
}
