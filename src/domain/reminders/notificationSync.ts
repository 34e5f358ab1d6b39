import { addTo } from '@/core/groupBy';
import { reminders as words } from '@/core/strings/reminders';

import type { Foundation } from '../foundation';
import { State, type Unsubscribe } from '../observable';
import { planNotifications, upcoming } from './plan';
import { LATE_LIMIT_MS, notificationId, type Permission, type Scheduler } from './ports';
import { isWanted, switchedTo, type Reminder } from './record';

/** No event tells of a new time zone or date, so an open app looks this often. */
const RECHECK_MS = 60_000;
/** iOS refuses an instant that has passed by the time it is handed over. */
const LEAD_MS = 2000;
/** Long enough to lock the screen. */
export const TRIAL_DELAY_SEC = 10;
const TRIAL = { id: 'trial', kind: 'fajr', ...words.notification.trial } as const;

export type SyncDeps = Pick<Foundation, 'records' | 'storage' | 'clock' | 'lifecycle'> & {
  scheduler: Scheduler;
};

/**
 * Makes the device's notifications match the records. Each pass compares the records with what the
 * device really holds, so whatever a kill or a failure left half done is put right by the next.
 */
export class NotificationSync {
  readonly state = new State({ permission: 'unasked' as Permission, failed: false });
  /** The text of each notification handed over since the app last came to the foreground. */
  private readonly handedOver = new Map<string, string>();
  private queue = Promise.resolve();
  private nextPass?: Promise<void>;
  private cancellations = 0;
  private lastInputs?: string;
  private stopTimer?: Unsubscribe;
  private trialId?: string;

  constructor(private readonly deps: SyncDeps) {
    const { records, storage, lifecycle } = deps;
    const follow = () => {
      if (this.inputs() !== this.lastInputs) void this.refresh();
    };
    records.reminders.subscribe(follow);
    records.fajr.subscribe(follow);
    storage.erasing.subscribe(() => void this.cancelAll());
    lifecycle.onChange((state) => {
      if (state !== 'foreground') return;
      // All are set again: Android may have dropped one, or set it before exact alarms were allowed.
      this.handedOver.clear();
      void this.refresh();
    });
    void this.refresh();
  }

  /** Calls that come while a pass is still waiting to start share that pass. */
  refresh(): Promise<void> {
    const { cancellations } = this;
    this.lastInputs = this.inputs();
    this.nextPass ??= this.inTurn(() => {
      this.nextPass = undefined;
      return this.pass(() => cancellations !== this.cancellations);
    });
    return this.nextPass;
  }

  /** Sets the alarm to ring once in a few seconds, in place of any earlier trial. */
  setTrial(): Promise<void> {
    const { scheduler, clock } = this.deps;
    return this.inTurn(async () => {
      if (this.trialId) await scheduler.cancel(this.trialId);
      this.trialId = await scheduler.schedule(TRIAL, clock.now() + TRIAL_DELAY_SEC * 1000);
    });
  }

  cancelAll(): Promise<void> {
    this.cancellations++;
    this.nextPass = undefined;
    this.stopTimer?.();
    return this.inTurn(() => this.cancelAllBut(new Set()));
  }

  private async pass(cancelled: () => boolean): Promise<void> {
    const { records, scheduler, clock } = this.deps;
    if (cancelled()) return;
    this.stopTimer?.();
    if (this.reminders().some(isWanted)) {
      this.stopTimer = clock.after(RECHECK_MS, () => void this.refresh());
    }
    const permission = await scheduler.permission();
    if (cancelled()) return;
    const allowed = permission === 'granted';
    this.state.patch({ permission });
    this.amend((reminder) => switchedTo(isWanted(reminder), allowed));

    const after = (ms: number) => upcoming(this.reminders(), records.fajr.get(), ms);
    const from = clock.now() + LEAD_MS;
    const planned = planNotifications(after(from), records.fajr.get());
    // Opening the app must not cancel one that is about to fire, or that the system is late with.
    const due = after(from - LATE_LIMIT_MS).filter(({ fireAt }) => fireAt <= from);
    await this.cancelAllBut(
      new Set([
        ...planned.map(({ message, fireAt }) => notificationId(message, fireAt)),
        ...due.map(({ reminder, fireAt }) => notificationId(reminder, fireAt)),
        ...(this.trialId ? [this.trialId] : []),
      ]),
    );

    const ids = new Map<string, string[]>();
    for (const { message, fireAt } of planned) {
      if (cancelled()) return;
      let id = notificationId(message, fireAt);
      const text = JSON.stringify(message);
      if (this.handedOver.get(id) !== text) id = await scheduler.schedule(message, fireAt);
      this.handedOver.set(id, text);
      addTo(ids, message.id, id);
    }
    if (!cancelled()) this.amend(({ id }) => ({ notificationIds: ids.get(id) ?? [] }));
  }

  private async cancelAllBut(kept: Set<string>): Promise<void> {
    const pending = await this.deps.scheduler.pending();
    for (const id of [...this.handedOver.keys()]) {
      if (!kept.has(id) || !pending.includes(id)) this.handedOver.delete(id);
    }
    for (const id of pending) if (!kept.has(id)) await this.deps.scheduler.cancel(id);
  }

  /** Writes only to reminders that it changes, and brings back none that is gone. */
  private amend(fields: (reminder: Reminder) => Partial<Reminder>): void {
    const amended = (reminder: Reminder) => ({ ...reminder, ...fields(reminder) });
    const changes = (reminder: Reminder) =>
      JSON.stringify(amended(reminder)) !== JSON.stringify(reminder);
    for (const { id } of this.reminders().filter(changes)) {
      void this.deps.records.reminders.update(id, (stored) => stored && amended(stored));
    }
  }

  /** What a pass depends on. Not the ids that it writes, or two tabs would set each other off. */
  private inputs(): string {
    const reminders = this.reminders().map((reminder) => ({ ...reminder, notificationIds: [] }));
    return JSON.stringify([reminders, this.deps.records.fajr.get()]);
  }

  private reminders(): Reminder[] {
    return this.deps.records.reminders.get().values();
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(job).then(
      () => this.state.patch({ failed: false }),
      () => this.state.patch({ failed: true }),
    );
    return this.queue;
  }
}
