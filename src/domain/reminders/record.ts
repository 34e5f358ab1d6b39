import { z } from 'zod';

export const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(['fajr', 'study']),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  weekdays: z.array(z.int().min(0).max(6)),
  label: z.string(),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});

export const fajrSettingsSchema = z.object({
  mode: z.enum(['manual', 'calculated']),
  method: z.string(),
  offsetMin: z.int().min(-30).max(30),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type FajrSettings = z.infer<typeof fajrSettingsSchema>;

export const DEFAULT_FAJR: FajrSettings = {
  mode: 'manual',
  method: 'UmmAlQura',
  offsetMin: 0,
  lat: null,
  lng: null,
};
