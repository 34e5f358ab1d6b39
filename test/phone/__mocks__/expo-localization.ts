import { phone } from '../phone';

const HOME = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The phone's time zone. As under Hermes, `Date` does not follow when it changes. */
export const phoneRegion = { timeZone: HOME };
phone.onReset(() => (phoneRegion.timeZone = HOME));

export const getCalendars = () => [{ timeZone: phoneRegion.timeZone }];
