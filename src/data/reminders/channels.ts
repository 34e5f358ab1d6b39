/** Android freezes a channel's sound once it exists, so a change needs a new id. */
export const CHANNEL_IDS = { fajr: 'fajr-alarm-2', study: 'study-1' };
export const RETIRED_CHANNEL_ID = 'fajr-alarm-1';

/** Bundled by app.config.ts. */
export const ALARM_SOUND = 'fajr_alarm.wav';
