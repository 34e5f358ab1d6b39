import type { ReminderDevices } from '@/domain/reminders';

import { locator } from './locator';
import { createScheduler } from './scheduler';

export function createReminderDevices(): ReminderDevices {
  return { scheduler: createScheduler(), locator };
}
