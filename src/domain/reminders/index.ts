import type { Foundation } from '../foundation';

export type ReminderDevices = object;

export function createReminderServices(deps: Foundation & ReminderDevices) {
  return {};
}

export type ReminderServices = ReturnType<typeof createReminderServices>;
