import {
  notificationId,
  type Locator,
  type Permission,
  type Coordinates,
  type ReminderMessage,
  type Scheduler,
} from '@/domain/reminders/ports';

/** The device's notifications. They outlive the app, so one of these serves every launch. */
export class MemoryScheduler implements Scheduler {
  readonly system = 'android';
  readonly held = new Map<string, ReminderMessage & { fireAt: number }>();
  status: Permission = 'granted';
  /** What the learner says when asked. */
  answer: Permission = 'granted';
  /** The most that were ever held at once. */
  peak = 0;
  /** Runs before each change. It may throw, or never resolve as when the app is killed. */
  beforeChange: () => Promise<void> | void = () => undefined;

  /** Soonest first. */
  get items() {
    return [...this.held.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  async schedule(reminder: ReminderMessage, fireAt: number) {
    await this.beforeChange();
    const id = notificationId(reminder, fireAt);
    this.held.set(id, { ...reminder, fireAt });
    this.peak = Math.max(this.peak, this.held.size);
    return id;
  }

  async cancel(id: string) {
    await this.beforeChange();
    this.held.delete(id);
  }

  pending = async () => [...this.held.keys()];

  permission = async () => this.status;

  async requestPermission() {
    if (this.status === 'unasked') this.status = this.answer;
  }
}

export class MemoryLocator implements Locator {
  locate = async (): Promise<Coordinates | 'denied'> => ({ lat: 21.427009, lng: 39.828685 });
}
