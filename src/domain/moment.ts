import type { Version } from './catalog/versions';

/** A second of a lesson. */
export interface Moment {
  lessonId: string;
  timeSec: number;
  /** The recording that the second is of. Without it, the one in use. */
  version?: Version;
}
