import { z } from 'zod';

/** The id of the one reminder whose kind is `fajr`. */
export const FAJR_ID = 'fajr';
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MAX_LABEL_LENGTH = 40;
export const MAX_OFFSET_MIN = 30;

/** By their names in adhan. */
export const FAJR_METHODS = [
  'UmmAlQura',
  'MuslimWorldLeague',
  'Egyptian',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Turkey',
  'Singapore',
  'NorthAmerica',
  'MoonsightingCommittee',
  'Tehran',
] as const;

export const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(['fajr', 'study']),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** Sunday is 0. */
  weekdays: z.array(z.int().min(0).max(6)),
  label: z.string(),
  enabled: z.boolean(),
  /** Disabled only because notifications are off, and enabled again once they are allowed. */
  awaitsPermission: z.boolean().optional(),
  notificationIds: z.array(z.string()),
});

export const fajrSettingsSchema = z.object({
  mode: z.enum(['manual', 'calculated']),
  method: z.enum(FAJR_METHODS),
  /** The learner chose the method, so it no longer follows the time zone. */
  methodChosen: z.boolean().optional(),
  offsetMin: z.int().min(-MAX_OFFSET_MIN).max(MAX_OFFSET_MIN),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  /** The time zone that the device was in when the position was taken. */
  timeZone: z.string().optional(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type FajrSettings = z.infer<typeof fajrSettingsSchema>;
export type FajrMethod = FajrSettings['method'];

export const DEFAULT_FAJR: FajrSettings = {
  mode: 'manual',
  method: 'UmmAlQura',
  offsetMin: 0,
  lat: null,
  lng: null,
};

/** Version 1 does not say whether its method was chosen, so one that was in use is kept. */
export function fajrFromVersion1(old: FajrSettings): FajrSettings {
  const chosen = old.mode === 'calculated' || old.method !== DEFAULT_FAJR.method;
  return chosen ? { ...old, methodChosen: true } : old;
}

export const DEFAULT_FAJR_REMINDER: Reminder = {
  id: FAJR_ID,
  kind: 'fajr',
  time: '05:00',
  weekdays: EVERY_DAY,
  label: '',
  enabled: false,
  notificationIds: [],
};

/** Whether the learner has switched it on, whatever the system allows. */
export function isWanted({ enabled, awaitsPermission }: Reminder): boolean {
  return enabled || awaitsPermission === true;
}

export function switchedTo(wanted: boolean, allowed: boolean) {
  return { enabled: wanted && allowed, awaitsPermission: wanted && !allowed };
}
