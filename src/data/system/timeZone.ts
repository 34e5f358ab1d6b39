import { getCalendars } from 'expo-localization';

import { followDeviceZone } from '@/domain/localTime';

export function followTimeZone(): void {
  followDeviceZone(() => getCalendars()[0].timeZone ?? undefined);
}
