import type { Reminder } from './record';

/** `unasked`: the learner has not yet answered the system's prompt, so nothing is scheduled. */
export type Permission = 'granted' | 'denied' | 'unasked';

/** A reminder as its notification shows it. */
export interface ReminderMessage extends Pick<Reminder, 'id' | 'kind'> {
  title: string;
  body: string;
}

export interface Scheduler {
  /** Resolves to `notificationId(reminder, fireAt)`, and replaces one that has that id already. */
  schedule(reminder: ReminderMessage, fireAt: number): Promise<string>;
  cancel(id: string): Promise<void>;
  /** The ids of all that have yet to fire. */
  pending(): Promise<string[]>;
  permission(): Promise<Permission>;
  /** Shows the system's prompt, unless it has been answered for good. */
  requestPermission(): Promise<void>;
  /** Absent in a browser, which has no link to its settings. */
  openSettings?(): Promise<void>;
  /** Whose notifications they are. A browser's fire only while the app is open. */
  system: 'android' | 'ios' | 'browser';
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Locator {
  /** Asks once for a coarse position. Rejects if it is allowed but cannot be found. */
  locate(): Promise<Coordinates | 'denied'>;
}

/** A notification that could not fire on time is still worth showing for this long. */
export const LATE_LIMIT_MS = 15 * 60_000;

/** The same in every launch and every tab, so that scheduling twice cannot ring twice. */
export function notificationId(reminder: Pick<Reminder, 'id'>, fireAt: number): string {
  return `${reminder.id}-${fireAt}`;
}
