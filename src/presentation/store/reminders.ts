import type { Services } from '@/domain/services';

export const reminderSources = ({ records }: Services) => ({
  reminders: records.reminders,
  fajr: records.fajr,
});
