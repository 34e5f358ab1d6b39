import type { ReminderDevices } from '@/domain/reminders';

export function createReminderDevices(): ReminderDevices {
  return {};
}
