import type { Foundation } from '../foundation';
import type { Locator, Scheduler } from './ports';
import { ReminderService } from './reminderService';

export interface ReminderDevices {
  scheduler: Scheduler;
  locator: Locator;
}

export function createReminderServices(deps: Foundation & ReminderDevices) {
  return { reminders: new ReminderService(deps) };
}
