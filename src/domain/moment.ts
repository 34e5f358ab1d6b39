/** A second of a lesson. */
export interface Moment {
  lessonId: string;
  timeSec: number;
}
