import type { Foundation } from '../foundation';

export type ReminderDevices = object;

export function createReminderServices(deps: Foundation & ReminderDevices) {
  return { reminders: { cancelAll: (): Promise<void> => Promise.resolve() } };
}

export type ReminderServices = ReturnType<typeof createReminderServices>;
