import type { Services } from '@/domain/services';

export const reminderSources = ({ records, reminders }: Services) => ({
  reminders: records.reminders,
  fajr: records.fajr,
  notifications: reminders.state,
});
