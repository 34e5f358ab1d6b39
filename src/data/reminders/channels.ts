/** Android freezes a channel's sound once it exists, so a change needs a new id. */
export const CHANNEL_IDS = { fajr: 'fajr-alarm-1', study: 'study-1' };
